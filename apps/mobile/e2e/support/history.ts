import { addDays, toLocalDate } from '../../src/domain/dates';
import type { Child, LessonSummary } from '../../src/domain/types';
import type { TestAccount } from './api';

const INDIA_UTC_OFFSET_MINUTES = 330;

/** The published lessons of the child's stage, in study order. */
export async function listStageLessons(
  { http }: TestAccount,
  { stage }: Child,
): Promise<LessonSummary[]> {
  const { data } = await http.GET('/lessons', { params: { query: { stage } } });
  return data!.lessons
    .filter(({ isPublished }) => isPublished)
    .sort((a, b) => a.order - b.order || a.topicId - b.topicId);
}

interface StudyRecord {
  child: Child;
  lesson: LessonSummary;
  ageDays?: number;
}

function getPastDate(ageDays: number): string {
  return addDays(toLocalDate(Date.now(), INDIA_UTC_OFFSET_MINUTES), -ageDays);
}

export async function createPendingTask(
  { http }: TestAccount,
  { child, lesson, ageDays = 0 }: StudyRecord,
): Promise<void> {
  const createdAt = getPastDate(ageDays);
  await http.POST('/home-tasks', {
    body: { childId: child.id, lessonId: lesson.id, createdAt, state: 'pending' },
  });
}

/** A completed lesson with a passed quiz, a confirmed task and a lit lamp: 13 points. */
export async function createStudyDay(
  { http }: TestAccount,
  { child, lesson, ageDays = 0 }: StudyRecord,
): Promise<void> {
  const date = getPastDate(ageDays);
  const instant = `${date}T00:00:00+05:30`;
  const reference = { childId: child.id, lessonId: lesson.id };
  const scores = { stepReached: 5, quizScore: 100, sayItBest: 0 };
  await http.PUT('/progress', {
    body: { ...reference, ...scores, completedAt: instant, updatedAt: instant },
  });
  await http.POST('/home-tasks', {
    body: { ...reference, createdAt: date, state: 'confirmed', confirmedAt: instant },
  });
  await http.PUT('/children/{id}/lamp-dates/{date}', { params: { path: { id: child.id, date } } });
}
