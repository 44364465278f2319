import { addDays, countDaysBetween } from './dates';
import type { LocalDate } from './types';

export interface Lamp {
  isLitToday: boolean;
  streakDays: number;
  longestStreakDays: number;
  /** The seven days that end today. */
  week: { date: LocalDate; isLit: boolean }[];
}

const DAYS_PER_WEEK = 7;

/**
 * Tomorrow counts, because a phone that travels west returns to the previous date.
 * Later dates can only come from a wrong clock, and are ignored.
 */
export function computeLamp(litDates: readonly LocalDate[], today: LocalDate): Lamp {
  const tomorrow = addDays(today, 1);
  const dates = new Set(litDates.filter((date) => date <= tomorrow).sort());

  let runLength = 0;
  let longestStreakDays = 0;
  let latestDate: LocalDate | undefined;
  for (const date of dates) {
    runLength = latestDate && countDaysBetween(latestDate, date) === 1 ? runLength + 1 : 1;
    longestStreakDays = Math.max(longestStreakDays, runLength);
    latestDate = date;
  }

  const isRunCurrent = latestDate !== undefined && latestDate >= addDays(today, -1);
  const week = Array.from({ length: DAYS_PER_WEEK }, (_, index) => {
    const date = addDays(today, index + 1 - DAYS_PER_WEEK);
    return { date, isLit: dates.has(date) };
  });
  return {
    isLitToday: dates.has(today),
    streakDays: isRunCurrent ? runLength : 0,
    longestStreakDays,
    week,
  };
}
