import { countDaysBetween, toLocalDate } from './dates';
import type { HomeTask, LocalDate, LocalDay } from './types';

const HOME_TASK_LIFETIME_DAYS = 7;

type HomeTaskStatus = 'pending' | 'confirmed' | 'expired';

export interface HomeTaskWithStatus extends HomeTask {
  status: HomeTaskStatus;
  /** From 7 on the day of the resolve to 1 on its last day; 0 unless pending. */
  remainingDays: number;
}

function isPendingOn(task: HomeTask, date: LocalDate, utcOffsetMinutes: number): boolean {
  if (countDaysBetween(task.createdAt, date) >= HOME_TASK_LIFETIME_DAYS) return false;
  return !task.confirmedAt || toLocalDate(Date.parse(task.confirmedAt), utcOffsetMinutes) > date;
}

/**
 * Computes the status of one child's tasks, and orders them newest first. Two offline phones can
 * each create a task for a lesson; the later one is then expired, so that only one is pending.
 */
export function computeHomeTaskStatuses(
  tasks: readonly HomeTask[],
  today: LocalDay,
): HomeTaskWithStatus[] {
  const oldestFirst = [...tasks].sort((a, b) => countDaysBetween(b.createdAt, a.createdAt));
  const previousTaskByLesson = new Map<string, HomeTask>();

  const tasksWithStatus = oldestFirst.map((task): HomeTaskWithStatus => {
    const previousTask = previousTaskByLesson.get(task.lessonId);
    const isDuplicate =
      previousTask !== undefined &&
      isPendingOn(previousTask, task.createdAt, today.utcOffsetMinutes);
    if (!isDuplicate) previousTaskByLesson.set(task.lessonId, task);

    if (task.state === 'confirmed') return { ...task, status: 'confirmed', remainingDays: 0 };
    const ageDays = Math.max(0, countDaysBetween(task.createdAt, today.date));
    const remainingDays = isDuplicate ? 0 : Math.max(0, HOME_TASK_LIFETIME_DAYS - ageDays);
    return { ...task, status: remainingDays > 0 ? 'pending' : 'expired', remainingDays };
  });
  return tasksWithStatus.reverse();
}

/** The task that prevents a new resolve: a lesson has one pending task, and one task per date. */
export function findCurrentHomeTask(
  tasks: readonly HomeTaskWithStatus[],
  lessonId: string,
  today: LocalDate,
): HomeTaskWithStatus | undefined {
  const lessonTasks = tasks.filter((task) => task.lessonId === lessonId);
  return (
    lessonTasks.find((task) => task.status === 'pending') ??
    lessonTasks.find((task) => task.createdAt === today)
  );
}
