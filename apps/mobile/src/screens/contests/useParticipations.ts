import { getEntryDeadlineMs, listParticipations, type Participation } from '../../domain/contests';
import { useAppSelector } from '../../store/hooks';
import { selectContestHistory } from '../../store/selectors/contests';
import { useActiveChild } from '../shared/useActiveChild';
import { useTimeAtDeadlines } from '../shared/useClockValue';

/** The attempts and entries of the active child. */
export function useParticipations(): Participation[] {
  const child = useActiveChild();
  const history = useAppSelector((state) => selectContestHistory(state, child.id));
  return listParticipations(history, useTimeAtDeadlines(history.attempts.map(getEntryDeadlineMs)));
}
