import { toLocalDate } from '../domain/dates';
import type { LocalDay } from '../domain/types';
import type { Clock } from '../services';

// Smaller differences are network delay, and following them would make timers jitter.
const OFFSET_TOLERANCE_MS = 1000;

/** The device clock, corrected by the last known offset of the server. */
export class ServerClock implements Clock {
  constructor(
    private readonly deviceClock: Clock,
    private readonly getOffsetMs: () => number,
  ) {}

  getTimeMs(): number {
    return this.deviceClock.getTimeMs() + this.getOffsetMs();
  }

  getUtcOffsetMinutes(): number {
    return this.deviceClock.getUtcOffsetMinutes();
  }

  getToday(): LocalDay {
    const utcOffsetMinutes = this.getUtcOffsetMinutes();
    return { date: toLocalDate(this.getTimeMs(), utcOffsetMinutes), utcOffsetMinutes };
  }

  /** Call it as soon as the response that carries `serverTime` has arrived. */
  measureOffsetMs(serverTime: string): number {
    const offsetMs = Date.parse(serverTime) - this.deviceClock.getTimeMs();
    const previousOffsetMs = this.getOffsetMs();
    return Math.abs(offsetMs - previousOffsetMs) < OFFSET_TOLERANCE_MS
      ? previousOffsetMs
      : offsetMs;
  }
}
