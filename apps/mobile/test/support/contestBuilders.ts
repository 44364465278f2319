import { createAttempt } from '../../src/domain/contestAttempt';
import { buildQuestion, NOW, TODAY } from './builders';

export const NOW_MS = Date.parse(NOW);

/** The instant `minuteCount` minutes after NOW. */
export function addMinutes(minuteCount) {
  return new Date(NOW_MS + minuteCount * 60_000).toISOString();
}

export function buildQuestions(questionCount) {
  return Array.from({ length: questionCount }, (_, index) => buildQuestion(index + 1));
}

export function buildDailyContest({ date = TODAY, stage = 'bal', ...overrides } = {}) {
  return { id: `daily-${stage}-${date}`, stage, date, questions: buildQuestions(5), ...overrides };
}

/** A monthly contest that opened 5 minutes before NOW. */
export function buildContest(overrides = {}) {
  return {
    id: 'contest-1',
    kind: 'monthly',
    stage: 'bal',
    date: TODAY,
    startsAt: addMinutes(-5),
    endsAt: addMinutes(25),
    state: 'open',
    questionCount: 3,
    isRegistered: false,
    ...overrides,
  };
}

export function buildSchedule(contests = [], classes = []) {
  return { childId: 'child-1', contests, classes };
}

/** An attempt at buildContest() that started at NOW. */
export function buildAttempt(overrides = {}) {
  const { id: contestId, kind, date, endsAt } = buildContest();
  const setup = { contestId, childId: 'child-1', kind, date, endsAt, utcOffsetMinutes: 330 };
  return { ...createAttempt({ ...setup, questions: buildQuestions(3) }, NOW_MS), ...overrides };
}

/** `ownRank` marks the row of the child who is viewing. */
export function buildStandings({ entryCount = 2, ownRank = 1, ...overrides } = {}) {
  const top = Array.from({ length: Math.min(entryCount, 100) }, (_, index) => ({
    rank: index + 1,
    entrantId: `entrant-${index + 1}`,
    avatar: 'avatar-02',
    classNumber: 6,
    score: 4,
    durationMs: 30_000 + index * 1000,
  }));
  const own = { entrantId: `entrant-${ownRank}`, score: 4, durationMs: 40_000 };
  return { contestId: 'contest-1', isFinal: false, entryCount, top, own, ...overrides };
}
