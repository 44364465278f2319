import { createSelector } from '@reduxjs/toolkit';
import type { Child } from '../../domain/types';
import type { RootState } from '../store';
import { selectRecord, selectRecords } from './records';

export const selectChildren = createSelector(
  [(state: RootState) => selectRecords(state, 'children')],
  (children): Child[] =>
    [...children].sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt)),
);

export function selectChild(state: RootState, childId: string): Child | undefined {
  return selectRecord(state, 'children', childId);
}

/** Undefined if no profile is chosen, or if another phone has deleted it. */
export function selectActiveChild(state: RootState): Child | undefined {
  const { activeChildId } = state.profile;
  return activeChildId === null ? undefined : selectChild(state, activeChildId);
}
