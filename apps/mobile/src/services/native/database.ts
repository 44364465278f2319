import BlobUtil from 'react-native-blob-util';
import { open, type NitroSQLiteConnection, type Transaction } from 'react-native-nitro-sqlite';
import type { Database, SqlExecutor, SqlValue } from '../database';
import { ensurePrivateDirectory } from './directories';

const DIRECTORY_NAME = 'database';

async function openConnection(): Promise<NitroSQLiteConnection> {
  await ensurePrivateDirectory(`${BlobUtil.fs.dirs.DocumentDir}/${DIRECTORY_NAME}`);
  const connection = open({ name: 'sankalp.sqlite', location: DIRECTORY_NAME });
  await connection.executeAsync('PRAGMA foreign_keys = ON');
  return connection;
}

function createExecutor(target: Pick<Transaction, 'executeAsync'>): SqlExecutor {
  return {
    async execute<Row>(statement: string, parameters?: SqlValue[]) {
      const { rows } = await target.executeAsync(statement, parameters);
      return rows._array as Row[];
    },
  };
}

/** Opens on first use, so that the app can show a failure and try again. */
export class NativeDatabase implements Database {
  private connection?: Promise<NitroSQLiteConnection>;

  async execute<Row = never>(statement: string, parameters?: SqlValue[]): Promise<Row[]> {
    return createExecutor(await this.getConnection()).execute<Row>(statement, parameters);
  }

  async runInTransaction<Result>(
    work: (transaction: SqlExecutor) => Promise<Result>,
  ): Promise<Result> {
    const connection = await this.getConnection();
    let workFailure: { error: unknown } | undefined;
    try {
      return await connection.transaction(async (transaction) => {
        try {
          return await work(createExecutor(transaction));
        } catch (error) {
          workFailure = { error };
          throw error;
        }
      });
    } catch (error) {
      // The library replaces the error of `work` with its own class.
      if (workFailure) throw workFailure.error;
      // The library leaves a failed COMMIT open. ROLLBACK fails if SQLite has already rolled back.
      await connection.executeAsync('ROLLBACK').catch(() => {});
      throw error;
    }
  }

  private getConnection(): Promise<NitroSQLiteConnection> {
    this.connection ??= openConnection().catch((error: unknown) => {
      this.connection = undefined;
      throw error;
    });
    return this.connection;
  }
}
