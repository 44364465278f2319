import fc from 'fast-check';
import {
  advanceAttempt,
  confirmAnswer,
  createDailyAttempt,
  getQuestionDeadlineMs,
  selectOption,
} from '../../../src/domain/contestAttempt';
import { buildAttempt, buildDailyContest, NOW_MS } from '../../support/contestBuilders';

function answerCurrentQuestion(attempt, optionIndex, timeMs) {
  const questionIndex = attempt.answers.length;
  const selected = selectOption(attempt, questionIndex, optionIndex, timeMs);
  return confirmAnswer(selected, questionIndex, timeMs);
}

test('the duration is the sum of the question times', () => {
  const first = answerCurrentQuestion(buildAttempt(), 1, NOW_MS + 4000);

  const second = answerCurrentQuestion(first, 0, NOW_MS + 11_000);

  expect(second).toMatchObject({ answers: [1, 0], durationMs: 11_000, state: 'running' });
});

test.each([
  [29_999, []],
  [30_000, [-1]],
  [75_000, [-1, -1]],
])('after %i ms without an answer the answers are %j', (elapsedMs, expected) => {
  expect(advanceAttempt(buildAttempt(), NOW_MS + elapsedMs).answers).toEqual(expected);
});

test('an option that is selected but not confirmed counts at the timeout', () => {
  const attempt = selectOption(buildAttempt(), 0, 1, NOW_MS + 5000);

  expect(advanceAttempt(attempt, NOW_MS + 60_000).answers).toEqual([1, -1]);
});

test('a selection that arrives after the timeout answers neither question', () => {
  const attempt = selectOption(buildAttempt(), 0, 1, NOW_MS + 30_000);

  expect(advanceAttempt(attempt, NOW_MS + 60_000).answers).toEqual([-1, -1]);
});

test('confirming a question twice does not skip the next one', () => {
  const attempt = answerCurrentQuestion(buildAttempt(), 1, NOW_MS + 4000);

  expect(confirmAnswer(attempt, 0, NOW_MS + 4100).answers).toEqual([1]);
});

test('the end of the window submits the attempt with one answer per question', () => {
  const attempt = buildAttempt({ endsAt: new Date(NOW_MS + 10_000).toISOString() });

  expect(advanceAttempt(attempt, NOW_MS + 10_000)).toMatchObject({
    state: 'submitted',
    answers: [-1, -1, -1],
    durationMs: 10_000,
  });
});

test('a clock that moved backward leaves at most 30 s for the question', () => {
  const timeMs = NOW_MS - 3_600_000;

  expect(getQuestionDeadlineMs(advanceAttempt(buildAttempt(), timeMs))).toBe(timeMs + 30_000);
});

test('a daily attempt ends shortly before local midnight', () => {
  const attempt = createDailyAttempt(buildDailyContest(), 'child-1', 330, NOW_MS);

  expect(Date.parse(attempt.endsAt)).toBe(Date.parse('2027-01-11T23:59:45+05:30'));
});

describe('for any sequence of taps', () => {
  const tapArbitrary = fc.record({
    delayMs: fc.nat(45_000),
    optionIndex: fc.nat(1),
    isConfirmed: fc.boolean(),
  });

  function checkScenarios(check) {
    const windowArbitrary = fc.integer({ min: 1, max: 120_000 });
    fc.assert(fc.property(fc.array(tapArbitrary, { maxLength: 8 }), windowArbitrary, check), {
      seed: 2027,
      numRuns: 300,
    });
  }

  /** With `tickMs`, the timers also advance between taps, as they do while the runner is open. */
  function playAttempt(taps, windowMs, tickMs = Infinity) {
    let attempt = buildAttempt({ endsAt: new Date(NOW_MS + windowMs).toISOString() });
    let timeMs = NOW_MS;
    for (const { delayMs, optionIndex, isConfirmed } of taps) {
      for (let elapsedMs = tickMs; elapsedMs < delayMs; elapsedMs += tickMs) {
        attempt = advanceAttempt(attempt, timeMs + elapsedMs);
      }
      timeMs += delayMs;
      const questionIndex = advanceAttempt(attempt, timeMs).answers.length;
      attempt = selectOption(attempt, questionIndex, optionIndex, timeMs);
      if (isConfirmed) attempt = confirmAnswer(attempt, questionIndex, timeMs);
    }
    return advanceAttempt(attempt, timeMs + windowMs);
  }

  test('the attempt ends submitted, with one answer per question', () => {
    checkScenarios((taps, windowMs) => {
      const { state, answers } = playAttempt(taps, windowMs);

      expect([state, answers.length]).toEqual(['submitted', 3]);
    });
  });

  test('the duration exceeds neither the window nor 30 s a question', () => {
    checkScenarios((taps, windowMs) => {
      expect(playAttempt(taps, windowMs).durationMs).toBeLessThanOrEqual(
        Math.min(windowMs, 90_000),
      );
    });
  });

  test('closing the app between taps changes nothing', () => {
    checkScenarios((taps, windowMs) => {
      expect(playAttempt(taps, windowMs)).toEqual(playAttempt(taps, windowMs, 1000));
    });
  });
});
