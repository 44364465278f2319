export type SqlValue = string | number | null;

export interface SqlExecutor {
  /** Runs exactly one SQL statement and returns its rows. */
  execute<Row = never>(statement: string, parameters?: SqlValue[]): Promise<Row[]>;
}

/** One open SQLite database with foreign keys enabled. Calls run in the order they were made. */
export interface Database extends SqlExecutor {
  /**
   * Commits when `work` resolves; otherwise rolls back and rethrows the original error.
   * Inside `work`, use only `transaction`: a call on the database itself waits forever.
   */
  runInTransaction<Result>(work: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
}
