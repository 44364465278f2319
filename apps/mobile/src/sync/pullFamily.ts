import type { Repositories } from '../database/localData';
import { joinKey, TABLES, type RecordTypes } from '../database/tables';
import type { OutboxRow } from '../domain/localRecords';
import { correctFutureDates } from './futureDates';
import { getRepository, removeChild, type SyncedTableName } from './outbox';
import type { SyncContext } from './syncContext';

type QueuedRows = Map<string, OutboxRow>;

/** A queued record is not overwritten: the reply to its request brings the merged copy. */
async function storeServerRecords<Name extends SyncedTableName>(
  tables: Repositories,
  queuedRows: QueuedRows,
  table: Name,
  records: RecordTypes[Name][],
): Promise<void> {
  const unqueuedRecords: RecordTypes[Name][] = [];
  for (const record of records) {
    const row = queuedRows.get(joinKey(table, TABLES[table].getKey(record)));
    if (row) await tables.outbox.put({ ...row, serverRecord: record });
    else unqueuedRecords.push(record);
  }
  await getRepository(tables, table).putAll(unqueuedRecords);
}

/** Stores the family's records that changed on the server since the previous pull. */
export async function pullFamily({ api, localData, clock }: SyncContext): Promise<void> {
  const syncState = await localData.runInTransaction((tables) => tables.syncState.get());
  const { homeTasks, cursor: homeTaskCursor } = await api.request((http) =>
    http.GET('/home-tasks', { params: { query: { since: syncState?.homeTaskCursor } } }),
  );
  const family = await api.request((http) =>
    http.GET('/progress', { params: { query: { since: syncState?.progressCursor } } }),
  );
  const serverOffsetMs = clock.measureOffsetMs(family.serverTime);
  // The children are read last, so that the list includes the owner of every record above.
  const { children, deletedChildIds } = await api.request((http) => http.GET('/children'));

  await localData.runInTransaction(async (tables) => {
    for (const { id } of await tables.children.list()) {
      if (deletedChildIds.includes(id)) await removeChild(tables, id);
    }
    const rows = await tables.outbox.list();
    const queuedRows = new Map(rows.map((row) => [TABLES.outbox.getKey(row), row]));
    const liveChildren = children.filter(({ id }) => !queuedRows.has(joinKey('childDeletion', id)));
    const liveChildIds = new Set(liveChildren.map(({ id }) => id));
    const filterLive = <Row extends { childId: string }>(records: Row[]): Row[] =>
      records.filter(({ childId }) => liveChildIds.has(childId));

    await storeServerRecords(tables, queuedRows, 'children', liveChildren);
    await storeServerRecords(tables, queuedRows, 'lessonProgress', filterLive(family.progress));
    await storeServerRecords(tables, queuedRows, 'homeTasks', filterLive(homeTasks));
    await storeServerRecords(tables, queuedRows, 'lampDates', filterLive(family.lampDates));
    await storeServerRecords(tables, queuedRows, 'childCards', filterLive(family.cards));
    await tables.contestEntries.putAll(filterLive(family.contestEntries));
    await correctFutureDates(tables, family.serverTime, clock.getUtcOffsetMinutes());
    await tables.syncState.put({ serverOffsetMs, progressCursor: family.cursor, homeTaskCursor });
  });
}
