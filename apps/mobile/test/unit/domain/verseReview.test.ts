import { listLessonIdsToReview } from '../../../src/domain/verseReview';
import { buildProgress } from '../../support/builders';

const COMPLETED_AT = '2027-01-01T06:00:00Z';

function listDueLessonIds(progress, date) {
  return listLessonIdsToReview(progress, { date, utcOffsetMinutes: 330 });
}

test('a verse that is reviewed on time is due 1, 3, 7 and 21 days after completion', () => {
  const progress = buildProgress({ completedAt: COMPLETED_AT });
  const dueDays = [];

  for (let day = 1; day <= 31; day++) {
    const date = `2027-01-${String(day).padStart(2, '0')}`;
    if (listDueLessonIds([progress], date).length === 0) continue;
    dueDays.push(day);
    progress.verseReviewedOn = date;
  }

  expect(dueDays).toEqual([2, 4, 8, 22]);
});

test('a missed review stays due', () => {
  const progress = buildProgress({ completedAt: COMPLETED_AT, verseReviewedOn: '2027-01-02' });

  expect(listDueLessonIds([progress], '2027-01-06')).toEqual(['lesson-1']);
});

test('one late review covers every review date before it', () => {
  const progress = buildProgress({ completedAt: COMPLETED_AT, verseReviewedOn: '2027-01-10' });

  expect(listDueLessonIds([progress], '2027-01-11')).toEqual([]);
});

test('an incomplete lesson is never due', () => {
  expect(listDueLessonIds([buildProgress()], '2027-02-01')).toEqual([]);
});

test('the days count from the local date of completion', () => {
  const progress = buildProgress({ completedAt: '2027-01-01T19:00:00Z' });

  expect(listDueLessonIds([progress], '2027-01-02')).toEqual([]);
});

test('the most overdue verse comes first', () => {
  const progress = [
    buildProgress({ lessonId: 'recent', completedAt: '2027-01-05T06:00:00Z' }),
    buildProgress({ lessonId: 'overdue', completedAt: COMPLETED_AT }),
  ];

  expect(listDueLessonIds(progress, '2027-01-06')).toEqual(['overdue', 'recent']);
});
