import { createSelector } from '@reduxjs/toolkit';
import { joinKey } from '../../database/tables';
import { computeHomeTaskStatuses, type HomeTaskWithStatus } from '../../domain/homeTasks';
import { computeLamp, type Lamp } from '../../domain/lamp';
import { computePoints, type PointSources } from '../../domain/points';
import type { Child, LessonProgress, LessonSummary, Topic } from '../../domain/types';
import type { RootState } from '../store';
import { selectStageLessons, selectTopics } from './content';
import { selectRecord, selectRecords } from './records';
import { selectToday } from './session';

export function selectLessonProgress(
  state: RootState,
  childId: string,
  lessonId: string,
): LessonProgress | undefined {
  return selectRecord(state, 'lessonProgress', joinKey(childId, lessonId), childId);
}

export const selectPointSources = createSelector(
  [
    (state: RootState, childId: string) => selectRecords(state, 'lessonProgress', childId),
    (state: RootState, childId: string) => selectRecords(state, 'homeTasks', childId),
    (state: RootState, childId: string) => selectRecords(state, 'contestEntries', childId),
  ],
  (progress, homeTasks, contestEntries): PointSources => ({ progress, homeTasks, contestEntries }),
);

export const selectPoints = createSelector([selectPointSources], computePoints);

export const selectLamp = createSelector(
  [(state: RootState, childId: string) => selectRecords(state, 'lampDates', childId), selectToday],
  (lampDates, today): Lamp =>
    computeLamp(
      lampDates.map(({ date }) => date),
      today.date,
    ),
);

/** Newest first. */
export const selectHomeTasks = createSelector(
  [(state: RootState, childId: string) => selectRecords(state, 'homeTasks', childId), selectToday],
  computeHomeTaskStatuses,
);

export const selectPendingHomeTasks = createSelector(
  [selectHomeTasks],
  (tasks): HomeTaskWithStatus[] => tasks.filter(({ status }) => status === 'pending'),
);

export const selectCompletedLessonIds = createSelector(
  [(state: RootState, childId: string) => selectRecords(state, 'lessonProgress', childId)],
  (progress): Set<string> =>
    new Set(progress.filter(({ completedAt }) => completedAt).map(({ lessonId }) => lessonId)),
);

export interface TopicProgress {
  topic: Topic;
  lessons: LessonSummary[];
  completedCount: number;
}

export const selectTopicProgress = createSelector(
  [
    selectTopics,
    (state: RootState, child: Child) => selectStageLessons(state, child.stage),
    (state: RootState, child: Child) => selectCompletedLessonIds(state, child.id),
  ],
  (topics, stageLessons, completedLessonIds): TopicProgress[] =>
    topics.map((topic) => {
      const lessons = stageLessons.filter(({ topicId }) => topicId === topic.id);
      const completedCount = lessons.filter(({ id }) => completedLessonIds.has(id)).length;
      return { topic, lessons, completedCount };
    }),
);
