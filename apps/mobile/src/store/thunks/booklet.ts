import type { Stage } from '../../domain/types';
import { pullStage } from '../../sync/pullContent';
import type { AppThunk } from '../store';

/** Stores the booklet of a stage that no child of the family is in, and then its pictures. */
export function fetchBooklet(stage: Stage): AppThunk {
  return async (_dispatch, _getState, dependencies) => {
    await pullStage(dependencies, stage);
    await dependencies.downloadQueue.prefetchMedia();
  };
}
