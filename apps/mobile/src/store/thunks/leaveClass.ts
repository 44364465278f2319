import type { AppThunk } from '../store';
import { refreshContestSchedule } from './contests';

/** Needs a connection. */
export function leaveClass(childId: string, classId: string): AppThunk {
  return async (dispatch, _getState, { api }) => {
    await api.request((http) =>
      http.DELETE('/classes/{id}/members/{childId}', {
        params: { path: { id: classId, childId } },
      }),
    );
    await dispatch(refreshContestSchedule(childId));
  };
}
