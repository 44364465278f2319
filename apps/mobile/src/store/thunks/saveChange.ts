import type { Repositories } from '../../database/localData';
import type { AppThunk } from '../store';

/** Commits a change together with its outbox rows, then starts a sync without waiting for it. */
export function saveChange<Result>(
  write: (tables: Repositories) => Promise<Result>,
): AppThunk<Result> {
  return async (_dispatch, _getState, { localData, syncLoop }) => {
    const result = await localData.runInTransaction(write);
    syncLoop.requestCycle();
    return result;
  };
}

/** Like saveChange, for a record of a child. It rejects if a sync has just removed the child. */
export function saveChildChange<Result>(
  childId: string,
  write: (tables: Repositories) => Promise<Result>,
): AppThunk<Result> {
  return saveChange(async (tables) => {
    if (!(await tables.children.get(childId))) throw new Error(`child ${childId} does not exist`);
    return write(tables);
  });
}
