import { CONTEST_UTC_OFFSET_MINUTES } from './contests';
import { addDays, toLocalDate } from './dates';
import type { LocalDate } from './types';

export const MAX_CLASS_NAME_LENGTH = 40;

const MAX_DAYS_AHEAD = 60;

export interface ClassContestReference {
  classId: string;
  contestId: string;
}

/** The dates on which a weekly contest can be scheduled, starting with today in India. */
export function listSchedulableDates(timeMs: number): LocalDate[] {
  const today = toLocalDate(timeMs, CONTEST_UTC_OFFSET_MINUTES);
  return Array.from({ length: MAX_DAYS_AHEAD + 1 }, (_, index) => addDays(today, index));
}
