import type { Repositories } from '../../database/localData';
import { joinKey, TABLES } from '../../database/tables';
import { getNextUpdatedAt, toInstant } from '../../domain/dates';
import { computeHomeTaskStatuses, findCurrentHomeTask } from '../../domain/homeTasks';
import { computeLessonPoints } from '../../domain/points';
import type { HomeTask, LessonProgress, LocalDate } from '../../domain/types';
import { putAndEnqueue } from '../../sync/outbox';
import { selectIsParentGateOpen } from '../selectors/session';
import type { AppThunk } from '../store';
import { saveChildChange } from './saveChange';

export const LESSON_STEP_COUNT = 5;

interface LessonReference {
  childId: string;
  lessonId: string;
}

interface RewardOutcome {
  earnedPoints: number;
  /** False if today's lamp was already lit. */
  hasLitLamp: boolean;
}

/** Resolves with the points that the change earned. */
async function writeProgress(
  tables: Repositories,
  { childId, lessonId }: LessonReference,
  timeMs: number,
  getChanges: (progress: LessonProgress) => Partial<LessonProgress>,
): Promise<number> {
  const stored = await tables.lessonProgress.get(joinKey(childId, lessonId));
  const updatedAt = getNextUpdatedAt(timeMs, stored?.updatedAt);
  const previous = stored ?? {
    childId,
    lessonId,
    stepReached: 1,
    quizScore: 0,
    sayItBest: 0,
    updatedAt,
  };
  const progress = { ...previous, ...getChanges(previous), updatedAt };
  await putAndEnqueue(tables, 'lessonProgress', progress);
  return computeLessonPoints(progress) - computeLessonPoints(previous);
}

function updateProgress(
  reference: LessonReference,
  getChanges: (progress: LessonProgress) => Partial<LessonProgress>,
): AppThunk<number> {
  return (dispatch, _getState, { clock }) =>
    dispatch(
      saveChildChange(reference.childId, (tables) =>
        writeProgress(tables, reference, clock.getTimeMs(), getChanges),
      ),
    );
}

async function lightLamp(tables: Repositories, childId: string, date: LocalDate): Promise<boolean> {
  if (await tables.lampDates.get(joinKey(childId, date))) return false;
  await putAndEnqueue(tables, 'lampDates', { childId, date });
  return true;
}

export function saveStepReached(reference: LessonReference, step: number): AppThunk<number> {
  return updateProgress(reference, ({ stepReached }) => ({
    stepReached: Math.max(stepReached, step),
  }));
}

/** Resolves with the points that the attempt earned. */
export function saveSayItScore(reference: LessonReference, score: number): AppThunk<number> {
  return updateProgress(reference, ({ sayItBest }) => ({ sayItBest: Math.max(sayItBest, score) }));
}

export function saveVerseReview(reference: LessonReference): AppThunk<number> {
  return (dispatch, _getState, { clock }) =>
    dispatch(updateProgress(reference, () => ({ verseReviewedOn: clock.getToday().date })));
}

export function completeLesson(
  reference: LessonReference,
  quizScore: number,
): AppThunk<RewardOutcome> {
  return (dispatch, _getState, { clock }) =>
    dispatch(
      saveChildChange(reference.childId, async (tables) => {
        const timeMs = clock.getTimeMs();
        const earnedPoints = await writeProgress(tables, reference, timeMs, (progress) => ({
          stepReached: LESSON_STEP_COUNT,
          completedAt: progress.completedAt ?? toInstant(timeMs),
          quizScore: Math.max(progress.quizScore, quizScore),
        }));
        const hasLitLamp = await lightLamp(tables, reference.childId, clock.getToday().date);
        return { earnedPoints, hasLitLamp };
      }),
    );
}

/** Does nothing if the lesson already has a pending task, or a task from today. */
export function createHomeTask({ childId, lessonId }: LessonReference): AppThunk {
  return (dispatch, _getState, { clock }) =>
    dispatch(
      saveChildChange(childId, async (tables) => {
        const today = clock.getToday();
        const tasks = computeHomeTaskStatuses(await tables.homeTasks.list(childId), today);
        if (findCurrentHomeTask(tasks, lessonId, today.date)) return;
        const task: HomeTask = { childId, lessonId, createdAt: today.date, state: 'pending' };
        await putAndEnqueue(tables, 'homeTasks', task);
      }),
    );
}

/** Resolves false, and changes nothing, if the task is no longer pending. */
export function confirmHomeTask({ childId, lessonId, createdAt }: HomeTask): AppThunk<boolean> {
  return async (dispatch, getState, { clock }) => {
    if (!selectIsParentGateOpen(getState())) {
      throw new Error('confirmHomeTask requires the parent gate to be open');
    }
    return dispatch(
      saveChildChange(childId, async (tables) => {
        const today = clock.getToday();
        const confirmedAt = toInstant(clock.getTimeMs());
        const task: HomeTask = { childId, lessonId, createdAt, state: 'confirmed', confirmedAt };
        const { getKey } = TABLES.homeTasks;
        const isPending = computeHomeTaskStatuses(await tables.homeTasks.list(childId), today).some(
          (stored) => stored.status === 'pending' && getKey(stored) === getKey(task),
        );
        if (!isPending) return false;
        await putAndEnqueue(tables, 'homeTasks', task);
        await lightLamp(tables, childId, today.date);
        return true;
      }),
    );
  };
}
