import { findUnlockedCards } from '../../../src/domain/cards';
import {
  buildCard,
  buildConfirmedTask,
  buildContestEntry,
  buildHomeTask,
  buildLessonSummary,
  buildProgress,
} from '../../support/builders';

function isUnlocked(unlockRule, facts) {
  const noFacts = {
    progress: [],
    homeTasks: [],
    contestEntries: [],
    lessons: [],
    longestStreakDays: 0,
  };
  return findUnlockedCards([buildCard({ unlockRule })], { ...noFacts, ...facts }).length === 1;
}

const buildEntries = (entryCount) => Array(entryCount).fill(buildContestEntry());
const lessons = [buildLessonSummary({ id: 'a' }), buildLessonSummary({ id: 'b' })];
const [taskA, taskB] = ['a', 'b'].map((lessonId) => buildConfirmedTask({ lessonId }));

test.each([
  ['level:Jigyasu', {}, { contestEntries: buildEntries(1) }],
  ['level:Sadhak', { contestEntries: buildEntries(19) }, { contestEntries: buildEntries(20) }],
  ['streak:7', { longestStreakDays: 6 }, { longestStreakDays: 7 }],
  ['first-task', { homeTasks: [buildHomeTask()] }, { homeTasks: [taskA] }],
  [
    'first-verse',
    { progress: [buildProgress({ sayItBest: 69 })] },
    { progress: [buildProgress({ sayItBest: 70 })] },
  ],
  ['first-contest', {}, { contestEntries: buildEntries(1) }],
  ['topic:1', { lessons, homeTasks: [taskA] }, { lessons, homeTasks: [taskA, taskB] }],
])('%s unlocks exactly at its threshold', (rule, factsBelow, factsAtThreshold) => {
  expect(isUnlocked(rule, factsBelow)).toBe(false);
  expect(isUnlocked(rule, factsAtThreshold)).toBe(true);
});

test('a topic without lessons unlocks nothing', () => {
  expect(isUnlocked('topic:2', { lessons, homeTasks: [taskA, taskB] })).toBe(false);
});

test('an unpublished lesson does not block the card of its topic', () => {
  const withUnpublished = [lessons[0], { ...lessons[1], isPublished: false }];

  expect(isUnlocked('topic:1', { lessons: withUnpublished, homeTasks: [taskA] })).toBe(true);
});

test('a rule from a later version stays locked', () => {
  expect(isUnlocked('festival:diwali', { homeTasks: [taskA] })).toBe(false);
});
