import { createSelector } from '@reduxjs/toolkit';
import { joinKey } from '../../database/tables';
import type { ContestHistory } from '../../domain/contests';
import type { ContestAttempt, ContestSchedule } from '../../domain/localRecords';
import type { ContestReview, DailyContest, Stage } from '../../domain/types';
import type { RootState } from '../store';
import { selectRecord, selectRecords } from './records';
import { selectToday } from './session';

export function selectContestSchedule(
  state: RootState,
  childId: string,
): ContestSchedule | undefined {
  return selectRecord(state, 'contestSchedules', childId, childId);
}

export function selectContestAttempt(
  state: RootState,
  childId: string,
  contestId: string,
): ContestAttempt | undefined {
  return selectRecord(state, 'contestAttempts', joinKey(childId, contestId), childId);
}

export const selectContestHistory = createSelector(
  [
    (state: RootState, childId: string) => selectRecords(state, 'contestAttempts', childId),
    (state: RootState, childId: string) => selectRecords(state, 'contestEntries', childId),
  ],
  (attempts, entries): ContestHistory => ({ attempts, entries }),
);

export function selectTodayContest(state: RootState, stage: Stage): DailyContest | undefined {
  return selectRecord(state, 'dailyContests', joinKey(stage, selectToday(state).date));
}

/** The review of a daily contest that was played on this phone. */
export const selectCachedReview = createSelector(
  [
    selectContestAttempt,
    (state: RootState, _childId: string, contestId: string) =>
      selectRecords(state, 'dailyContests').find(({ id }) => id === contestId),
  ],
  (attempt, contest): ContestReview | undefined =>
    attempt && contest && { questions: contest.questions, answers: attempt.answers },
);

/** Undefined for a national contest, and for one that has left the stored schedule. */
export function selectContestClassName(
  state: RootState,
  childId: string,
  contestId: string,
): string | undefined {
  const schedule = selectContestSchedule(state, childId);
  const classId = schedule?.contests.find(({ id }) => id === contestId)?.classId;
  return schedule?.classes.find(({ id }) => id === classId)?.name;
}
