import {
  formatByteSize,
  formatDate,
  formatDateTime,
  formatDateWithYear,
  formatDuration,
  formatTime,
} from '../../../src/i18n/formatters';

test.each([
  ['en', 'Saturday 16 January'],
  ['hi', 'शनिवार, 16 जनवरी'],
])('formatDate in %s returns %s', (language, expected) => {
  expect(formatDate('2027-01-16', language)).toBe(expected);
});

test('formatDateWithYear omits the weekday', () => {
  expect(formatDateWithYear('2026-11-14', 'en')).toBe('14 November 2026');
});

test.each([
  [0, 'en', '12:00 am'],
  [12 * 60, 'en', '12:00 pm'],
  [18 * 60, 'en', '6:00 pm'],
  [0, 'hi', 'रात 12 बजे'],
  [7 * 60 + 5, 'hi', 'सुबह 7:05 बजे'],
  [12 * 60, 'hi', 'दोपहर 12 बजे'],
  [18 * 60, 'hi', 'शाम 6 बजे'],
  [20 * 60 + 30, 'hi', 'रात 8:30 बजे'],
])('formatTime of minute %i in %s returns %s', (minuteOfDay, language, expected) => {
  expect(formatTime(minuteOfDay, language)).toBe(expected);
});

test.each([
  ['2027-01-31T12:30:00Z', 330, 'Sunday 31 January, 6:00 pm'],
  ['2027-01-31T19:00:00Z', 330, 'Monday 1 February, 12:30 am'],
  ['2027-02-01T03:00:00Z', -480, 'Sunday 31 January, 7:00 pm'],
])('formatDateTime of %s at offset %i returns %s', (instant, utcOffsetMinutes, expected) => {
  expect(formatDateTime(Date.parse(instant), utcOffsetMinutes, 'en')).toBe(expected);
});

test.each([
  [-1, '0:00'],
  [59_999, '0:59'],
  [125_000, '2:05'],
])('formatDuration of %i ms returns %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test.each([
  [0, '0 KB'],
  [1, '1 KB'],
  [999_600, '1 MB'],
  [4_230_000, '4.2 MB'],
  [86_400_000, '86 MB'],
  [1_250_000_000, '1.3 GB'],
])('formatByteSize of %i bytes returns %s', (byteCount, expected) => {
  expect(formatByteSize(byteCount)).toBe(expected);
});
