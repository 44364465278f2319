import type { Clock } from '../../src/services';

/** Advances only when a test changes it. It starts on Monday 11 January 2027, 09:00 in India. */
export class FakeClock implements Clock {
  private timeMs = Date.parse('2027-01-11T09:00:00+05:30');
  private utcOffsetMinutes = 330;

  getTimeMs(): number {
    return this.timeMs;
  }

  getUtcOffsetMinutes(): number {
    return this.utcOffsetMinutes;
  }

  /** `time` is an ISO 8601 instant or milliseconds since the Unix epoch. */
  setTime(time: string | number): void {
    this.timeMs = new Date(time).getTime();
  }

  advanceTime(durationMs: number): void {
    this.timeMs += durationMs;
  }

  setUtcOffsetMinutes(utcOffsetMinutes: number): void {
    this.utcOffsetMinutes = utcOffsetMinutes;
  }
}
