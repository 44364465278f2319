import { createSelector } from '@reduxjs/toolkit';
import type { LessonDownload } from '../../domain/localRecords';
import type { RootState } from '../store';
import { selectLessonSummary } from './content';
import { selectRecord, selectRecords } from './records';

export function selectHasFile(state: RootState, fileName: string): boolean {
  return state.media.sizeByFileName[fileName] !== undefined;
}

/** Undefined for a lesson that is not downloaded. */
export function selectDownload(state: RootState, lessonId: string): LessonDownload | undefined {
  return selectRecord(state, 'downloads', lessonId);
}

export function selectIsLessonPlayable(state: RootState, lessonId: string): boolean {
  return selectDownload(state, lessonId)?.readyVersion !== undefined;
}

export function selectDownloadPercent(state: RootState, lessonId: string): number {
  return state.media.percentByLessonId[lessonId] ?? 0;
}

export function selectOutdatedLessonIds(state: RootState): string[] {
  return selectRecords(state, 'downloads')
    .filter(({ lessonId, state: downloadState, readyVersion = 0 }) => {
      const lesson = selectLessonSummary(state, lessonId);
      return downloadState === 'ready' && lesson?.isPublished && lesson.version > readyVersion;
    })
    .map(({ lessonId }) => lessonId);
}

export const selectStoredBytes = createSelector(
  [(state: RootState) => state.media.sizeByFileName],
  (sizeByFileName): number =>
    Object.values(sizeByFileName).reduce((sum: number, sizeBytes = 0) => sum + sizeBytes, 0),
);
