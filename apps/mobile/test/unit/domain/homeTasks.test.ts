import { computeHomeTaskStatuses } from '../../../src/domain/homeTasks';
import { buildConfirmedTask, buildHomeTask } from '../../support/builders';

const computeStatuses = (date, tasks) =>
  computeHomeTaskStatuses(tasks, { date, utcOffsetMinutes: 330 });
const listStatuses = (date, tasks) => computeStatuses(date, tasks).map(({ status }) => status);

test.each([
  ['2027-01-10', 'pending', 7],
  ['2027-01-11', 'pending', 7],
  ['2027-01-17', 'pending', 1],
  ['2027-01-18', 'expired', 0],
])('on %s a task of 11 January is %s with %i days left', (date, status, remainingDays) => {
  expect(computeStatuses(date, [buildHomeTask()])).toMatchObject([{ status, remainingDays }]);
});

test('a confirmed task never expires', () => {
  expect(listStatuses('2030-01-01', [buildConfirmedTask()])).toEqual(['confirmed']);
});

test('a task created while an earlier one of its lesson was pending is expired', () => {
  const tasks = [buildHomeTask(), buildHomeTask({ createdAt: '2027-01-12' })];

  expect(listStatuses('2027-01-12', tasks)).toEqual(['expired', 'pending']);
});

test('a task created on the day that the earlier one was confirmed is pending', () => {
  const tasks = [
    buildConfirmedTask({ confirmedAt: '2027-01-12T03:00:00Z' }),
    buildHomeTask({ createdAt: '2027-01-12' }),
  ];

  expect(listStatuses('2027-01-12', tasks)).toEqual(['pending', 'confirmed']);
});

test('tasks of different lessons are pending together', () => {
  const tasks = [buildHomeTask(), buildHomeTask({ lessonId: 'other', createdAt: '2027-01-12' })];

  expect(listStatuses('2027-01-12', tasks)).toEqual(['pending', 'pending']);
});
