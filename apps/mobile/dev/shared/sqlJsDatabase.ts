import type { Database as Connection, SqlJsStatic } from 'sql.js';
import type { Database, SqlExecutor, SqlValue } from '../../src/services';

interface SqlJsDatabaseOptions {
  /** A database file to open. The default is an empty database. */
  bytes?: Uint8Array;
  /** Receives the database file after each write, and delays that write's result until it resolves. */
  persist?(bytes: Uint8Array): Promise<void>;
}

/** SQLite in WebAssembly, with the single queue that react-native-nitro-sqlite has. */
export class SqlJsDatabase implements Database {
  private readonly connection: Connection;
  private queue: Promise<unknown> = Promise.resolve();
  private persistedRevision: string;

  constructor(
    sqlJs: SqlJsStatic,
    private readonly options: SqlJsDatabaseOptions = {},
  ) {
    this.connection = new sqlJs.Database(options.bytes);
    this.connection.run('PRAGMA foreign_keys = ON');
    this.persistedRevision = this.readRevision();
  }

  execute<Row = never>(statement: string, parameters?: SqlValue[]): Promise<Row[]> {
    return this.enqueue(async () => this.runStatement<Row>(statement, parameters));
  }

  runInTransaction<Result>(work: (transaction: SqlExecutor) => Promise<Result>): Promise<Result> {
    return this.enqueue(async () => {
      let isOpen = true;
      this.connection.run('BEGIN');
      try {
        const result = await work({
          execute: async (statement, parameters) => {
            if (!isOpen) throw new Error(`transaction has ended, cannot execute: ${statement}`);
            return this.runStatement(statement, parameters);
          },
        });
        this.connection.run('COMMIT');
        return result;
      } catch (error) {
        this.connection.run('ROLLBACK');
        throw error;
      } finally {
        isOpen = false;
      }
    });
  }

  /** The database file, after all queued calls. */
  exportBytes(): Promise<Uint8Array> {
    return this.enqueue(async () => this.serialize());
  }

  /** Frees the WebAssembly memory, after all queued calls. */
  async close(): Promise<void> {
    await this.queue;
    this.connection.close();
  }

  private enqueue<Result>(operation: () => Promise<Result>): Promise<Result> {
    const completion = this.queue.then(async () => {
      const result = await operation();
      if (this.options.persist && this.readRevision() !== this.persistedRevision) {
        await this.options.persist(this.serialize());
      }
      return result;
    });
    this.queue = completion.catch(() => {});
    return completion;
  }

  // As on the phone, only the first statement of the string runs.
  private runStatement<Row>(statement: string, parameters: SqlValue[] = []): Row[] {
    const prepared = this.connection.prepare(statement);
    try {
      prepared.bind(parameters);
      const rows: Row[] = [];
      while (prepared.step()) rows.push(prepared.getAsObject() as Row);
      return rows;
    } finally {
      prepared.free();
    }
  }

  /** A value that changes with every write to a row, the schema or the user version. */
  private readRevision(): string {
    return JSON.stringify(
      this.runStatement(
        'SELECT total_changes(), * FROM pragma_schema_version, pragma_user_version',
      ),
    );
  }

  // export() reopens the connection, which resets its pragmas and its change counter.
  private serialize(): Uint8Array {
    const [{ secure_delete: secureDelete }] = this.runStatement<{ secure_delete: number }>(
      'PRAGMA secure_delete',
    );
    const bytes = this.connection.export();
    this.connection.run(`PRAGMA foreign_keys = ON; PRAGMA secure_delete = ${secureDelete}`);
    this.persistedRevision = this.readRevision();
    return bytes;
  }
}
