import type { SqlExecutor, SqlValue } from '../services';
import { SINGLETON_KEY, TABLES, type RecordTypes, type TableName } from './tables';

/** A change without `record` is a removal. */
export interface RecordChange {
  table: TableName;
  scope: string;
  key: string;
  record?: unknown;
}

/** Reads and writes one table inside a transaction, and reports each write to `onChange`. */
export class Repository<Name extends TableName> {
  private readonly sqlName: string;

  constructor(
    private readonly table: Name,
    private readonly executor: SqlExecutor,
    private readonly onChange: (change: RecordChange) => void,
  ) {
    this.sqlName = TABLES[table].sqlName;
  }

  async get(key: string = SINGLETON_KEY): Promise<RecordTypes[Name] | undefined> {
    const [record] = await this.selectWhere('key = ?', [key]);
    return record;
  }

  list(scope?: string): Promise<RecordTypes[Name][]> {
    return scope === undefined ? this.selectWhere('1', []) : this.selectWhere('scope = ?', [scope]);
  }

  /** Whether the `field` of some record is not a key of `targetTable`. */
  async hasReferenceMissingFrom(
    field: keyof RecordTypes[Name] & string,
    targetTable: TableName,
  ): Promise<boolean> {
    const rows = await this.executor.execute(
      `SELECT 1 FROM ${this.sqlName}
       WHERE record ->> ? NOT IN (SELECT key FROM ${TABLES[targetTable].sqlName}) LIMIT 1`,
      [field],
    );
    return rows.length > 0;
  }

  put(record: RecordTypes[Name]): Promise<void> {
    return this.putAll([record]);
  }

  async putAll(records: readonly RecordTypes[Name][]): Promise<void> {
    if (records.length === 0) return;
    const { getKey, getScope } = TABLES[this.table];
    const rows = records.map((record) => ({
      key: getKey(record),
      scope: getScope(record),
      record,
    }));
    // One statement for any number of records: each call crosses to a native thread.
    const changedRows = await this.executor.execute<{ key: string }>(
      `INSERT INTO ${this.sqlName} (key, scope, record)
       SELECT value ->> 'key', value ->> 'scope', value -> 'record' FROM json_each(?) WHERE true
       ON CONFLICT (key) DO UPDATE SET record = excluded.record WHERE record <> excluded.record
       RETURNING key`,
      [JSON.stringify(rows)],
    );
    const changedKeys = new Set(changedRows.map(({ key }) => key));
    rows
      .filter(({ key }) => changedKeys.has(key))
      .forEach((row) => this.onChange({ table: this.table, ...row }));
  }

  remove(key: string): Promise<void> {
    return this.deleteWhere('key = ?', [key]);
  }

  removeAll(scope?: string): Promise<void> {
    return scope === undefined ? this.deleteWhere('1', []) : this.deleteWhere('scope = ?', [scope]);
  }

  private async selectWhere(
    condition: string,
    parameters: SqlValue[],
  ): Promise<RecordTypes[Name][]> {
    const rows = await this.executor.execute<{ record: string }>(
      `SELECT record FROM ${this.sqlName} WHERE ${condition} ORDER BY rowid`,
      parameters,
    );
    return rows.map(({ record }) => JSON.parse(record));
  }

  private async deleteWhere(condition: string, parameters: SqlValue[]): Promise<void> {
    const rows = await this.executor.execute<{ key: string; scope: string }>(
      `DELETE FROM ${this.sqlName} WHERE ${condition} RETURNING key, scope`,
      parameters,
    );
    rows.forEach(({ key, scope }) => this.onChange({ table: this.table, key, scope }));
  }
}
