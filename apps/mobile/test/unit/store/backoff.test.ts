import { Backoff, MAX_RETRY_DELAY_MS } from '../../../src/sync/backoff';
import { FakeClock } from '../../fakes';

function recordFailures(failureCount, maxDelayMs) {
  const clock = new FakeClock();
  const backoff = new Backoff(clock);
  for (let index = 0; index < failureCount; index++) {
    backoff.recordFailure('row', new Error('failure'), maxDelayMs);
  }
  const delayMs = backoff.getNextRetryTimeMs(clock.getTimeMs()) - clock.getTimeMs();
  return { clock, backoff, delayMs };
}

test('the delay grows with each failure', () => {
  expect(recordFailures(3).delayMs).toBeGreaterThan(recordFailures(2).delayMs);
});

test('the delay is capped at 5 minutes', () => {
  expect(recordFailures(50).delayMs).toBeLessThanOrEqual(MAX_RETRY_DELAY_MS);
});

test('a lower cap keeps the retries of a contest entry frequent', () => {
  expect(recordFailures(50, 5000).delayMs).toBeLessThanOrEqual(5000);
});

test('a failure delays only its own key', () => {
  const { backoff } = recordFailures(1);

  expect([backoff.isDue('row'), backoff.isDue('other')]).toEqual([false, true]);
});

test('a clock that moves back a day does not postpone the retry by a day', () => {
  const { clock, backoff } = recordFailures(1);

  clock.advanceTime(-86_400_000);

  expect(backoff.isDue('row')).toBe(true);
});
