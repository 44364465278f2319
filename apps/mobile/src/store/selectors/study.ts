import { createSelector } from '@reduxjs/toolkit';
import { getDownloadStatus, type DownloadStatus } from '../../domain/downloadStatus';
import type { Child, LessonSummary } from '../../domain/types';
import { listLessonIdsToReview } from '../../domain/verseReview';
import type { RootState } from '../store';
import { selectLessonSummary, selectStageLessons } from './content';
import { selectDownload } from './downloads';
import { selectCompletedLessonIds } from './progress';
import { selectRecords } from './records';
import { selectIsOffline, selectToday } from './session';

/** The first incomplete lesson of the child's stage, or of one of its topics. */
export function selectNextLesson(
  state: RootState,
  child: Child,
  topicId?: number,
): LessonSummary | undefined {
  const completedLessonIds = selectCompletedLessonIds(state, child.id);
  return selectStageLessons(state, child.stage).find(
    (lesson) =>
      (topicId === undefined || lesson.topicId === topicId) && !completedLessonIds.has(lesson.id),
  );
}

const selectLessonIdsToReview = createSelector(
  [
    (state: RootState, childId: string) => selectRecords(state, 'lessonProgress', childId),
    selectToday,
  ],
  listLessonIdsToReview,
);

export function selectLessonToReview(state: RootState, childId: string): LessonSummary | undefined {
  return selectLessonIdsToReview(state, childId)
    .map((lessonId) => selectLessonSummary(state, lessonId))
    .find((lesson) => lesson?.isPublished);
}

export function selectDownloadStatus(state: RootState, lessonId: string): DownloadStatus {
  return getDownloadStatus(selectDownload(state, lessonId), {
    isOffline: selectIsOffline(state),
    isTransferring: state.media.percentByLessonId[lessonId] !== undefined,
  });
}

/** Those of `lessons` that are neither on the phone nor queued. */
export function selectMissingLessons(
  state: RootState,
  lessons: readonly LessonSummary[],
): LessonSummary[] {
  return lessons.filter(({ id }) => {
    const download = selectDownload(state, id);
    return !download || download.state === 'failed';
  });
}
