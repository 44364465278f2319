import { findCurrentHomeTask, type HomeTaskWithStatus } from '../../domain/homeTasks';
import { useAppSelector } from '../../store/hooks';
import { selectHomeTasks } from '../../store/selectors/progress';
import { selectToday } from '../../store/selectors/session';
import { useActiveChild } from '../shared/useActiveChild';

/** The active child's task for the lesson that is pending or was made today. */
export function useCurrentHomeTask(lessonId: string): HomeTaskWithStatus | undefined {
  const childId = useActiveChild().id;
  return useAppSelector((state) =>
    findCurrentHomeTask(selectHomeTasks(state, childId), lessonId, selectToday(state).date),
  );
}
