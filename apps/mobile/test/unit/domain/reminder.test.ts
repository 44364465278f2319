import { getNextReminderTimeMs } from '../../../src/domain/reminder';

test.each([
  ['before the reminder time', '2027-01-11T18:59+05:30', '2027-01-11T19:00+05:30'],
  ['at the reminder time', '2027-01-11T19:00+05:30', '2027-01-12T19:00+05:30'],
  ['just after local midnight', '2027-01-12T00:10+05:30', '2027-01-12T19:00+05:30'],
])('%s, the next 7 pm reminder is in the future', (_, now, expected) => {
  expect(getNextReminderTimeMs(19 * 60, Date.parse(now), 330)).toBe(Date.parse(expected));
});
