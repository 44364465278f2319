import { joinKey } from '../../database/tables';
import type { ContestSchedule } from '../../domain/localRecords';
import type { JoinedClass } from '../../domain/types';
import { selectRecord } from '../selectors/records';
import type { AppThunk } from '../store';

/** The server knows a new child, or a new class number, only once the outbox has sent it. */
function sendQueuedChild(childId: string): AppThunk {
  return async (_dispatch, getState, { syncLoop }) => {
    if (selectRecord(getState(), 'outbox', joinKey('children', childId))) await syncLoop.refresh();
  };
}

function updateContestSchedule(
  childId: string,
  update: (schedule: ContestSchedule) => Partial<ContestSchedule>,
): AppThunk {
  return (_dispatch, _getState, { localData }) =>
    localData.runInTransaction(async (tables) => {
      const schedule = await tables.contestSchedules.get(childId);
      if (schedule) await tables.contestSchedules.put({ ...schedule, ...update(schedule) });
    });
}

/** Replaces the stored contests and classes of a child with those on the server. */
export function refreshContestSchedule(childId: string): AppThunk {
  return async (dispatch, _getState, { api, localData, clock }) => {
    await dispatch(sendQueuedChild(childId));
    const { contests, classes, serverTime } = await api.request((http) =>
      http.GET('/contests', { params: { query: { childId } } }),
    );
    const serverOffsetMs = clock.measureOffsetMs(serverTime);
    await localData.runInTransaction(async (tables) => {
      if (!(await tables.children.get(childId))) return;
      await tables.contestSchedules.put({ childId, contests, classes });
      await tables.syncState.put({ ...(await tables.syncState.get()), serverOffsetMs });
    });
  };
}

export function joinClass(childId: string, code: string): AppThunk<JoinedClass> {
  return async (dispatch, _getState, { api }) => {
    await dispatch(sendQueuedChild(childId));
    const joinedClass = await api.request((http) =>
      http.POST('/classes/join', { body: { code, childId } }),
    );
    await dispatch(
      updateContestSchedule(childId, ({ classes }) => ({
        classes: [...classes.filter(({ id }) => id !== joinedClass.id), joinedClass],
      })),
    );
    return joinedClass;
  };
}

export function registerForContest(childId: string, contestId: string): AppThunk {
  return async (dispatch, _getState, { api }) => {
    await api.request((http) =>
      http.POST('/contests/{id}/registrations', {
        params: { path: { id: contestId } },
        body: { childId },
      }),
    );
    await dispatch(
      updateContestSchedule(childId, ({ contests }) => ({
        contests: contests.map((contest) =>
          contest.id === contestId ? { ...contest, isRegistered: true } : contest,
        ),
      })),
    );
  };
}
