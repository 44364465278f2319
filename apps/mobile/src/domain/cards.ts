import { LEVELS, type Level } from './level';
import { computePoints, SAY_IT_PASS_SCORE, type PointSources } from './points';
import { STAGES } from './stage';
import type { Card, LessonSummary } from './types';

type UnlockRule =
  | { kind: 'level'; level: Level }
  | { kind: 'streak'; dayCount: number }
  | { kind: 'topic'; topicId: number }
  | { kind: 'first-task' | 'first-verse' | 'first-contest' };

interface CardFacts extends PointSources {
  longestStreakDays: number;
  lessons: readonly LessonSummary[];
}

/** Returns null for a rule that this version of the app does not know. */
export function parseUnlockRule(unlockRule: string): UnlockRule | null {
  const [kind, argument] = unlockRule.split(':');
  switch (kind) {
    case 'level': {
      const level = LEVELS.find(({ name }) => name === argument);
      return level ? { kind, level } : null;
    }
    case 'streak':
      return { kind, dayCount: Number(argument) };
    case 'topic':
      return { kind, topicId: Number(argument) };
    case 'first-task':
    case 'first-verse':
    case 'first-contest':
      return { kind };
    default:
      return null;
  }
}

function areTopicTasksConfirmed(topicId: number, { homeTasks, lessons }: CardFacts): boolean {
  const confirmedLessonIds = new Set(
    homeTasks.filter((task) => task.state === 'confirmed').map((task) => task.lessonId),
  );
  return STAGES.some((stage) => {
    const topicLessons = lessons.filter(
      (lesson) => lesson.isPublished && lesson.stage === stage && lesson.topicId === topicId,
    );
    return topicLessons.length > 0 && topicLessons.every(({ id }) => confirmedLessonIds.has(id));
  });
}

function isRuleSatisfied(rule: UnlockRule, facts: CardFacts): boolean {
  switch (rule.kind) {
    case 'level':
      // Every child starts at the first level, whose card still takes a first point to earn.
      return computePoints(facts) >= Math.max(1, rule.level.minPoints);
    case 'streak':
      return facts.longestStreakDays >= rule.dayCount;
    case 'topic':
      return areTopicTasksConfirmed(rule.topicId, facts);
    case 'first-task':
      return facts.homeTasks.some((task) => task.state === 'confirmed');
    case 'first-verse':
      return facts.progress.some(({ sayItBest }) => sayItBest >= SAY_IT_PASS_SCORE);
    case 'first-contest':
      return facts.contestEntries.length > 0;
  }
}

export function findUnlockedCards(cards: readonly Card[], facts: CardFacts): Card[] {
  return cards.filter(({ unlockRule }) => {
    const rule = parseUnlockRule(unlockRule);
    return rule !== null && isRuleSatisfied(rule, facts);
  });
}
