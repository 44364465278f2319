import { useState } from 'react';
import { getErrorCode, type ErrorCode } from '../../api/errors';
import type { ContestSchedule } from '../../domain/localRecords';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectContestSchedule } from '../../store/selectors/contests';
import { selectSyncErrorCode, selectToday } from '../../store/selectors/session';
import type { AppThunk } from '../../store/store';
import { refreshContestSchedule } from '../../store/thunks/contests';
import { refreshData } from '../../store/thunks/session';
import { useActiveChild } from '../shared/useActiveChild';
import { useTimeAtDeadlines } from '../shared/useClockValue';
import { useRefreshOnFocus } from '../shared/useRefreshOnFocus';

interface ScheduleState {
  schedule: ContestSchedule | undefined;
  /** Current as of the last start or end of a contest in `schedule`. */
  timeMs: number;
  errorCode: ErrorCode | undefined;
  /** Also syncs, which fetches the daily contests. It never rejects. */
  refreshAll(): Promise<unknown>;
}

export function useContestSchedule(): ScheduleState {
  const dispatch = useAppDispatch();
  const child = useActiveChild();
  const schedule = useAppSelector((state) => selectContestSchedule(state, child.id));
  const syncErrorCode = useAppSelector(selectSyncErrorCode);
  const today = useAppSelector(selectToday).date;
  const isConnected = useAppSelector((state) => state.status.connection.isConnected);
  const [requestErrorCode, setRequestErrorCode] = useState<ErrorCode>();
  const contests = schedule?.contests ?? [];
  const timeMs = useTimeAtDeadlines(
    contests.flatMap(({ startsAt, endsAt }) => [Date.parse(startsAt), Date.parse(endsAt)]),
  );

  const refreshSchedule: AppThunk = async () => {
    setRequestErrorCode(undefined);
    await dispatch(refreshContestSchedule(child.id)).catch((error: unknown) =>
      setRequestErrorCode(getErrorCode(error)),
    );
  };
  // A contest that has closed since it was stored is followed by one that the schedule may lack.
  const isOutdated = contests.some(
    ({ state, endsAt }) => state !== 'closed' && Date.parse(endsAt) <= timeMs,
  );
  useRefreshOnFocus(refreshSchedule, [child.stage, today, isOutdated, syncErrorCode].join());

  return {
    schedule,
    timeMs,
    errorCode: isConnected ? requestErrorCode : 'network',
    refreshAll: () => Promise.all([dispatch(refreshSchedule), dispatch(refreshData())]),
  };
}
