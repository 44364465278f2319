import { HttpError } from '../api/errors';
import type { Clock } from '../services';

const INITIAL_DELAY_MS = 2000;
export const MAX_RETRY_DELAY_MS = 5 * 60_000;

interface RetryState {
  failureCount: number;
  retryAtMs: number;
  /** The server's Retry-After, which reset() does not shorten. */
  notBeforeMs: number;
}

/** Exponential backoff with jitter, per key. */
export class Backoff {
  private readonly states = new Map<string, RetryState>();

  constructor(private readonly clock: Clock) {}

  isDue(key: string): boolean {
    const remainingMs = (this.states.get(key)?.retryAtMs ?? 0) - this.clock.getTimeMs();
    // A longer wait than any that is scheduled means that the clock moved backward.
    return remainingMs <= 0 || remainingMs > MAX_RETRY_DELAY_MS;
  }

  recordFailure(key: string, error: unknown, maxDelayMs: number = MAX_RETRY_DELAY_MS): void {
    const failureCount = (this.states.get(key)?.failureCount ?? 0) + 1;
    const delayMs = Math.min(maxDelayMs, INITIAL_DELAY_MS * 2 ** (failureCount - 1));
    const jitteredDelayMs = delayMs * (0.75 + Math.random() * 0.25);
    const retryAfterMs = error instanceof HttpError ? error.retryAfterMs : 0;
    const timeMs = this.clock.getTimeMs();
    this.states.set(key, {
      failureCount,
      retryAtMs: timeMs + Math.min(MAX_RETRY_DELAY_MS, retryAfterMs + jitteredDelayMs),
      notBeforeMs: timeMs + Math.min(MAX_RETRY_DELAY_MS, retryAfterMs),
    });
  }

  recordSuccess(key: string): void {
    this.states.delete(key);
  }

  /** Makes every key due, as far as the server allows. */
  reset(): void {
    this.states.forEach((state) => {
      state.retryAtMs = state.notBeforeMs;
    });
  }

  /** The earliest retry time after `timeMs`, or Infinity. */
  getNextRetryTimeMs(timeMs: number): number {
    const retryTimes = [...this.states.values()].map(({ retryAtMs }) => retryAtMs);
    return Math.min(...retryTimes.filter((retryAtMs) => retryAtMs > timeMs));
  }
}
