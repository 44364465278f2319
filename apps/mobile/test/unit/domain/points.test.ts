import fc from 'fast-check';
import { computeLevelProgress } from '../../../src/domain/level';
import { computePoints, computeQuizScore } from '../../../src/domain/points';
import {
  buildConfirmedTask,
  buildContestEntry,
  buildHomeTask,
  buildProgress,
  NOW,
} from '../../support/builders';

const NO_FACTS = { progress: [], homeTasks: [], contestEntries: [] };

test.each([
  ['a confirmed home task', 10, { homeTasks: [buildConfirmedTask()] }],
  ['a pending home task', 0, { homeTasks: [buildHomeTask()] }],
  ['a quiz at 60', 3, { progress: [buildProgress({ quizScore: 60 })] }],
  ['a quiz at 59', 0, { progress: [buildProgress({ quizScore: 59 })] }],
  ['a say-it at 70', 2, { progress: [buildProgress({ sayItBest: 70 })] }],
  ['a say-it at 69', 0, { progress: [buildProgress({ sayItBest: 69 })] }],
  [
    'a contest entry with no right answer',
    5,
    { contestEntries: [buildContestEntry({ score: 0 })] },
  ],
  ['paging to the end', 0, { progress: [buildProgress({ stepReached: 5, completedAt: NOW })] }],
])('%s gives %i points', (_, expectedPoints, facts) => {
  expect(computePoints({ ...NO_FACTS, ...facts })).toBe(expectedPoints);
});

test('three right answers of five are a quiz score of 60', () => {
  expect(computeQuizScore(3, 5)).toBe(60);
});

const factsArbitrary = fc.record({
  progress: fc.array(
    fc.record({ quizScore: fc.nat(100), sayItBest: fc.nat(100) }).map(buildProgress),
  ),
  homeTasks: fc.array(fc.constantFrom(buildHomeTask(), buildConfirmedTask())),
  contestEntries: fc.array(fc.constant(buildContestEntry())),
});

test('the points of two histories add up, so a further record never lowers them', () => {
  fc.assert(
    fc.property(factsArbitrary, factsArbitrary, (first, second) => {
      const combined = Object.fromEntries(
        Object.keys(first).map((key) => [key, [...first[key], ...second[key]]]),
      );
      expect(computePoints(combined)).toBe(computePoints(first) + computePoints(second));
      expect(computePoints(second)).toBeGreaterThanOrEqual(0);
    }),
    { seed: 1 },
  );
});

test.each([
  [0, 'Jigyasu'],
  [99, 'Jigyasu'],
  [100, 'Sadhak'],
  [299, 'Sadhak'],
  [300, 'Abhyasi'],
  [699, 'Abhyasi'],
  [700, 'Gyani'],
  [1499, 'Gyani'],
  [1500, 'Acharya'],
])('%i points are the level %s', (points, expectedName) => {
  expect(computeLevelProgress(points).level.name).toBe(expectedName);
});

test('progress towards the next level is measured from the current one', () => {
  expect(computeLevelProgress(200).fraction).toBe(0.5);
});
