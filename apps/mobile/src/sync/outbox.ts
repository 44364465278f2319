import type { Repositories } from '../database/localData';
import type { Repository } from '../database/repository';
import { joinKey, TABLE_NAMES, TABLES, type RecordTypes } from '../database/tables';
import type { OutboxKind } from '../domain/localRecords';

export type SyncedTableName = Exclude<OutboxKind, 'childDeletion'>;

export function getRepository<Name extends SyncedTableName>(
  tables: Repositories,
  table: Name,
): Repository<Name> {
  return (tables as { [Key in SyncedTableName]: Repository<Key> })[table];
}

function getChildId<Name extends SyncedTableName>(table: Name, record: RecordTypes[Name]): string {
  const { getKey, getScope } = TABLES[table];
  return table === 'children' ? getKey(record) : getScope(record);
}

/** Writes `record` and its outbox row. */
export async function putAndEnqueue<Name extends SyncedTableName>(
  tables: Repositories,
  table: Name,
  record: RecordTypes[Name],
): Promise<void> {
  const repository = getRepository(tables, table);
  const recordKey = TABLES[table].getKey(record);
  const row = await tables.outbox.get(joinKey(table, recordKey));
  await tables.outbox.put({
    kind: table,
    recordKey,
    childId: getChildId(table, record),
    revision: (row?.revision ?? 0) + 1,
    serverRecord: row ? row.serverRecord : await repository.get(recordKey),
  });
  await repository.put(record);
}

/** Removes a child with all of its records and outbox rows. */
export async function removeChild(tables: Repositories, childId: string): Promise<void> {
  await tables.children.remove(childId);
  for (const table of TABLE_NAMES) await tables[table].removeAll(childId);
  for (const row of await tables.outbox.list()) {
    if (row.childId === childId) await tables.outbox.remove(TABLES.outbox.getKey(row));
  }
}

export async function removeChildAndEnqueue(tables: Repositories, childId: string): Promise<void> {
  await removeChild(tables, childId);
  await tables.outbox.put({ kind: 'childDeletion', recordKey: childId, childId, revision: 1 });
}
