import { addDays, toLocalDate } from './dates';
import type { LessonProgress, LocalDate, LocalDay } from './types';

const REVIEW_INTERVALS_DAYS = [1, 3, 7, 21];

/** The first review date that has come and has no review on or after it. */
function findDueDate(
  { completedAt, verseReviewedOn = '' }: LessonProgress,
  today: LocalDay,
): LocalDate | undefined {
  if (!completedAt) return undefined;
  const completedOn = toLocalDate(Date.parse(completedAt), today.utcOffsetMinutes);
  return REVIEW_INTERVALS_DAYS.map((dayCount) => addDays(completedOn, dayCount)).find(
    (date) => date > verseReviewedOn && date <= today.date,
  );
}

/** The lessons whose verse is due for review, the most overdue first. */
export function listLessonIdsToReview(
  progress: readonly LessonProgress[],
  today: LocalDay,
): string[] {
  return progress
    .flatMap((record) => {
      const dueDate = findDueDate(record, today);
      return dueDate ? { lessonId: record.lessonId, dueTimeMs: Date.parse(dueDate) } : [];
    })
    .sort((a, b) => a.dueTimeMs - b.dueTimeMs)
    .map(({ lessonId }) => lessonId);
}
