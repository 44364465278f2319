import { TABLES } from '../../database/tables';
import { advanceAttempt, createAttempt, createDailyAttempt } from '../../domain/contestAttempt';
import { findDailyParticipation, listParticipations } from '../../domain/contests';
import type { ContestAttempt } from '../../domain/localRecords';
import { listQuestionFiles } from '../../domain/media';
import type { Contest, ContestQuestion, DailyContest } from '../../domain/types';
import { putAndEnqueue } from '../../sync/outbox';
import { selectChildren } from '../selectors/children';
import { selectRecords } from '../selectors/records';
import type { AppThunk } from '../store';
import { saveChildChange } from './saveChange';

const getAttemptKey = TABLES.contestAttempts.getKey;

/** Works offline. Resolves false if the child has already had the attempt of that date. */
export function startDailyAttempt(childId: string, contest: DailyContest): AppThunk<boolean> {
  return (dispatch, _getState, { clock }) =>
    dispatch(
      saveChildChange(childId, async (tables) => {
        const timeMs = clock.getTimeMs();
        const attempts = await tables.contestAttempts.list(childId);
        const entries = await tables.contestEntries.list(childId);
        const participations = listParticipations({ attempts, entries }, timeMs);
        if (findDailyParticipation(participations, contest.date)) return false;

        for (const attempt of attempts) {
          const hasReply = attempt.state === 'accepted' || attempt.state === 'refused';
          if (attempt.kind === 'daily' && hasReply) {
            await tables.contestAttempts.remove(getAttemptKey(attempt));
          }
        }
        await tables.contestAttempts.put(
          createDailyAttempt(contest, childId, clock.getUtcOffsetMinutes(), timeMs),
        );
        return true;
      }),
    );
}

/** Needs a connection. Outside the window it rejects with a problem that has `nextStartsAt`. */
export function startRankedAttempt(childId: string, { id, kind, date }: Contest): AppThunk {
  return async (dispatch, _getState, { api, clock }) => {
    const { endsAt, questions } = await api.request((http) =>
      http.POST('/contests/{id}/attempts', { params: { path: { id } }, body: { childId } }),
    );
    const utcOffsetMinutes = clock.getUtcOffsetMinutes();
    const setup = { contestId: id, childId, kind, date, endsAt, utcOffsetMinutes, questions };
    const attempt = createAttempt(setup, clock.getTimeMs());
    await dispatch(
      saveChildChange(childId, async (tables) => {
        if (await tables.contestAttempts.get(getAttemptKey(attempt))) return;
        await tables.contestAttempts.put(attempt);
      }),
    );
  };
}

/** Applies `update` to the stored copy of a running attempt, and queues it if that submits it. */
export function updateAttempt(
  attempt: ContestAttempt,
  update: (stored: ContestAttempt, timeMs: number) => ContestAttempt,
): AppThunk {
  return async (_dispatch, _getState, { localData, clock, syncLoop }) => {
    const isSubmitted = await localData.runInTransaction(async (tables) => {
      const stored = await tables.contestAttempts.get(getAttemptKey(attempt));
      if (stored?.state !== 'running') return false;
      const updated = update(stored, clock.getTimeMs());
      if (updated.state === 'submitted') await putAndEnqueue(tables, 'contestAttempts', updated);
      else await tables.contestAttempts.put(updated);
      return updated.state === 'submitted';
    });
    if (isSubmitted) syncLoop.requestCycle();
  };
}

/** Runs the timers of every child's attempts, so that one left half done is still submitted. */
export function advanceOverdueAttempts(): AppThunk {
  return async (dispatch, getState, { clock }) => {
    const state = getState();
    const overdueAttempts = selectChildren(state)
      .flatMap(({ id }) => selectRecords(state, 'contestAttempts', id))
      .filter((attempt) => advanceAttempt(attempt, clock.getTimeMs()) !== attempt);
    for (const attempt of overdueAttempts) await dispatch(updateAttempt(attempt, advanceAttempt));
  };
}

/** One question at a time, so that the first prompt is spoken without waiting for the last. */
export function downloadQuestionMedia(questions: ContestQuestion[], signal: AbortSignal): AppThunk {
  return async (_dispatch, _getState, { downloadQueue }) => {
    for (const question of questions) {
      if (signal.aborted) return;
      // Without its files a question still has its text, and its pictures load from their URLs.
      await downloadQueue.downloadMedia(listQuestionFiles([question]), { signal }).catch(() => {});
    }
  };
}
