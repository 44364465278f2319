import type { LocalDate } from './types';

export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 86_400_000;

export function toLocalDate(timeMs: number, utcOffsetMinutes: number): LocalDate {
  return toInstant(timeMs + utcOffsetMinutes * MS_PER_MINUTE).slice(0, 10);
}

export function toInstant(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(Date.parse(date) + dayCount * MS_PER_DAY, 0);
}

export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
}

export function getStartOfDateMs(date: LocalDate, utcOffsetMinutes: number): number {
  return Date.parse(date) - utcOffsetMinutes * MS_PER_MINUTE;
}

/** Later than `previousUpdatedAt` even if the clock moved backward, so that the new write wins. */
export function getNextUpdatedAt(timeMs: number, previousUpdatedAt?: string): string {
  return toInstant(
    previousUpdatedAt ? Math.max(timeMs, Date.parse(previousUpdatedAt) + 1) : timeMs,
  );
}
