import { createSelector } from '@reduxjs/toolkit';
import type { Catalog } from '../../domain/localRecords';
import type { Card, LessonSummary, Stage, Topic } from '../../domain/types';
import type { RootState } from '../store';
import { selectRecord, selectRecords } from './records';

const EMPTY_CATALOG: Catalog = { topics: [], cards: [] };

export function selectTopics(state: RootState): Topic[] {
  return (selectRecord(state, 'catalog') ?? EMPTY_CATALOG).topics;
}

export function selectTopic(state: RootState, topicId: number): Topic | undefined {
  return selectTopics(state).find(({ id }) => id === topicId);
}

export function selectCards(state: RootState): Card[] {
  return (selectRecord(state, 'catalog') ?? EMPTY_CATALOG).cards;
}

export function selectHasStageContent(state: RootState, stage: Stage): boolean {
  return selectRecord(state, 'manifests', stage) !== undefined;
}

/** Also finds an unpublished lesson. */
export function selectLessonSummary(state: RootState, lessonId: string): LessonSummary | undefined {
  return selectRecord(state, 'lessonSummaries', lessonId);
}

/** The published lessons of `stage` in study order: the first of each topic, then the second. */
export const selectStageLessons = createSelector(
  [(state: RootState) => selectRecords(state, 'lessonSummaries'), (_, stage: Stage) => stage],
  (lessons, stage): LessonSummary[] =>
    lessons
      .filter((lesson) => lesson.isPublished && lesson.stage === stage)
      .sort((a, b) => a.order - b.order || a.topicId - b.topicId),
);
