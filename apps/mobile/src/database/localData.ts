import type { Database } from '../services';
import { Repository, type RecordChange } from './repository';
import { TABLE_NAMES, TABLES, type RecordTypes, type TableName } from './tables';

export type Repositories = { [Name in TableName]: Repository<Name> };

/** Lesson bodies are large, so they are read one at a time and are not part of the snapshot. */
export type SnapshotTableName = Exclude<TableName, 'lessons'>;

/** Records by table, then scope, then key. */
export type Snapshot = {
  [Name in SnapshotTableName]: Record<string, Record<string, RecordTypes[Name]> | undefined>;
};

export const SNAPSHOT_TABLE_NAMES = TABLE_NAMES.filter((name) => name !== 'lessons');

/** The only access to SQLite. Every committed change is reported, in order, to `onRecordsChanged`. */
export class LocalData {
  constructor(
    private readonly database: Database,
    private readonly onRecordsChanged: (changes: RecordChange[]) => void,
  ) {}

  /** `work` must not wait for the network or start another transaction. */
  async runInTransaction<Result>(work: (tables: Repositories) => Promise<Result>): Promise<Result> {
    const changes: RecordChange[] = [];
    const result = await this.database.runInTransaction((executor) => {
      const entries = TABLE_NAMES.map((name) => [
        name,
        new Repository(name, executor, (change) => changes.push(change)),
      ]);
      return work(Object.fromEntries(entries));
    });
    if (changes.length > 0) this.onRecordsChanged(changes);
    return result;
  }

  readSnapshot(): Promise<Snapshot> {
    return this.database.runInTransaction(async (executor) => {
      const snapshot = {} as Snapshot;
      for (const name of SNAPSHOT_TABLE_NAMES) {
        const rows = await executor.execute<{ scope: string; records: string }>(
          `SELECT scope, json_group_object(key, json(record)) AS records
           FROM ${TABLES[name].sqlName} GROUP BY scope`,
        );
        snapshot[name] = Object.fromEntries(
          rows.map(({ scope, records }) => [scope, JSON.parse(records)]),
        );
      }
      return snapshot;
    });
  }
}
