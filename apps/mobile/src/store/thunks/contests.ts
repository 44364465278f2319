import type { AppThunk } from '../store';

/** Replaces the stored contests and classes of a child with those on the server. */
export function refreshContestSchedule(childId: string): AppThunk {
  return async (_dispatch, _getState, { api, localData }) => {
    const { contests, classes } = await api.request((http) =>
      http.GET('/contests', { params: { query: { childId } } }),
    );
    await localData.runInTransaction(async (tables) => {
      if (!(await tables.children.get(childId))) return;
      await tables.contestSchedules.put({ childId, contests, classes });
    });
  };
}
