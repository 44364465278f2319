import { addDays, getStartOfDateMs, toInstant } from './dates';
import type { ContestAttempt } from './localRecords';
import type { DailyContest, Question } from './types';

export const QUESTION_DURATION_MS = 30_000;
export const NO_ANSWER = -1;

// The server gives a daily entry no grace, so the attempt ends early enough to be sent that day.
const DAILY_SEND_MARGIN_MS = 15_000;

type AttemptSetup = Pick<
  ContestAttempt,
  'contestId' | 'childId' | 'kind' | 'date' | 'endsAt' | 'utcOffsetMinutes' | 'questions'
>;

export function createAttempt(setup: AttemptSetup, timeMs: number): ContestAttempt {
  return { ...setup, answers: [], durationMs: 0, questionStartedAtMs: timeMs, state: 'running' };
}

export function createDailyAttempt(
  { id: contestId, date, questions }: DailyContest,
  childId: string,
  utcOffsetMinutes: number,
  timeMs: number,
): ContestAttempt {
  const midnightMs = getStartOfDateMs(addDays(date, 1), utcOffsetMinutes);
  const endsAt = toInstant(midnightMs - DAILY_SEND_MARGIN_MS);
  return createAttempt(
    { contestId, childId, kind: 'daily', date, endsAt, utcOffsetMinutes, questions },
    timeMs,
  );
}

export function getQuestionDeadlineMs({ questionStartedAtMs, endsAt }: ContestAttempt): number {
  return Math.min(questionStartedAtMs + QUESTION_DURATION_MS, Date.parse(endsAt));
}

function endQuestion(
  { selectedOptionIndex, ...attempt }: ContestAttempt,
  timeMs: number,
): ContestAttempt {
  const answers = [...attempt.answers, selectedOptionIndex ?? NO_ANSWER];
  return {
    ...attempt,
    answers,
    durationMs: attempt.durationMs + Math.max(0, Math.round(timeMs - attempt.questionStartedAtMs)),
    questionStartedAtMs: timeMs,
    state: answers.length === attempt.questions.length ? 'submitted' : 'running',
  };
}

/**
 * Ends every question whose deadline has passed at `timeMs`, with its selected option if it has one.
 * Returns `attempt` itself if nothing changes.
 */
export function advanceAttempt(attempt: ContestAttempt, timeMs: number): ContestAttempt {
  let current = attempt;
  while (current.state === 'running' && timeMs >= getQuestionDeadlineMs(current)) {
    current = endQuestion(current, getQuestionDeadlineMs(current));
  }
  const hasClockMovedBackward = current.state === 'running' && timeMs < current.questionStartedAtMs;
  return hasClockMovedBackward ? { ...current, questionStartedAtMs: timeMs } : current;
}

function isCurrentQuestion({ state, answers }: ContestAttempt, questionIndex: number): boolean {
  return state === 'running' && answers.length === questionIndex;
}

/** The selection is ignored if the question at `questionIndex` has ended. */
export function selectOption(
  attempt: ContestAttempt,
  questionIndex: number,
  selectedOptionIndex: number,
  timeMs: number,
): ContestAttempt {
  const current = advanceAttempt(attempt, timeMs);
  return isCurrentQuestion(current, questionIndex) ? { ...current, selectedOptionIndex } : current;
}

/** Ends the question at `questionIndex` unless it has ended, so a double tap skips nothing. */
export function confirmAnswer(
  attempt: ContestAttempt,
  questionIndex: number,
  timeMs: number,
): ContestAttempt {
  const current = advanceAttempt(attempt, timeMs);
  return isCurrentQuestion(current, questionIndex) ? endQuestion(current, timeMs) : current;
}

export function countCorrectAnswers(questions: Question[], answers: number[]): number {
  return questions.filter(({ correctIndex }, index) => answers[index] === correctIndex).length;
}
