import fc from 'fast-check';
import { addDays } from '../../../src/domain/dates';
import { computeLamp } from '../../../src/domain/lamp';

const TODAY = '2028-03-01';

const computeFromOffsets = (dayOffsets) =>
  computeLamp(
    dayOffsets.map((offset) => addDays(TODAY, offset)),
    TODAY,
  );

test.each([
  ['no lit date', [], 0],
  ['consecutive dates across a leap day', [-2, -1, 0], 3],
  ['a run that ended yesterday', [-2, -1], 2],
  ['a run that ended before yesterday', [-3, -2], 0],
  ['a gap of one day', [-3, -2, 0], 1],
  ['a run that includes tomorrow', [-1, 0, 1], 3],
  ['a date after tomorrow', [-1, 0, 2], 2],
])('the streak with %s', (_, dayOffsets, expectedDays) => {
  expect(computeFromOffsets(dayOffsets).streakDays).toBe(expectedDays);
});

test('the longest streak includes a run that has ended', () => {
  expect(computeFromOffsets([-9, -8, -7, 0]).longestStreakDays).toBe(3);
});

test('the week is the seven days that end today', () => {
  const { week } = computeFromOffsets([-7, -6, 0]);

  expect(week.map(({ isLit }) => Number(isLit))).toEqual([1, 0, 0, 0, 0, 0, 1]);
});

test('the streak equals that of counting day by day, whatever the order of the dates', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: -12, max: 0 }), { maxLength: 25, size: 'max' }),
      (offsets) => {
        let expectedDays = 0;
        for (let day = offsets.includes(0) ? 0 : -1; offsets.includes(day); day--) expectedDays++;

        expect(computeFromOffsets(offsets).streakDays).toBe(expectedDays);
      },
    ),
    { seed: 1 },
  );
});
