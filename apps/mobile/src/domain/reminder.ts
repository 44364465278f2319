import { getStartOfDateMs, MS_PER_DAY, MS_PER_MINUTE, toLocalDate } from './dates';

/** The first instant after `timeMs` at which the local time is `minuteOfDay`. */
export function getNextReminderTimeMs(
  minuteOfDay: number,
  timeMs: number,
  utcOffsetMinutes: number,
): number {
  const startOfDateMs = getStartOfDateMs(toLocalDate(timeMs, utcOffsetMinutes), utcOffsetMinutes);
  const todayTimeMs = startOfDateMs + minuteOfDay * MS_PER_MINUTE;
  return todayTimeMs > timeMs ? todayTimeMs : todayTimeMs + MS_PER_DAY;
}
