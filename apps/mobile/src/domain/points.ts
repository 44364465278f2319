import type { ContestEntry, HomeTask, LessonProgress } from './types';

export const POINTS = { homeTask: 10, quiz: 3, sayIt: 2, contest: 5 } as const;
const QUIZ_PASS_SCORE = 60;
export const SAY_IT_PASS_SCORE = 70;

export interface PointSources {
  progress: readonly LessonProgress[];
  homeTasks: readonly HomeTask[];
  contestEntries: readonly ContestEntry[];
}

export function computeQuizScore(correctCount: number, questionCount: number): number {
  return Math.round((100 * correctCount) / questionCount);
}

export function computeLessonPoints({
  quizScore,
  sayItBest,
}: Pick<LessonProgress, 'quizScore' | 'sayItBest'>): number {
  const quizPoints = quizScore >= QUIZ_PASS_SCORE ? POINTS.quiz : 0;
  const sayItPoints = sayItBest >= SAY_IT_PASS_SCORE ? POINTS.sayIt : 0;
  return quizPoints + sayItPoints;
}

/** Points are derived and never stored, so they cannot be awarded twice. */
export function computePoints({ progress, homeTasks, contestEntries }: PointSources): number {
  const lessonPoints = progress.reduce((sum, record) => sum + computeLessonPoints(record), 0);
  const confirmedCount = homeTasks.filter((task) => task.state === 'confirmed').length;
  return lessonPoints + confirmedCount * POINTS.homeTask + contestEntries.length * POINTS.contest;
}
