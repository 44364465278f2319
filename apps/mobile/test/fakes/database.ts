import initSqlJs from 'sql.js';
import { SqlJsDatabase } from '../../dev/shared/sqlJsDatabase';

/** Real SQLite in memory. `bytes`, from exportBytes(), opens a copy of another database. */
export async function createTestDatabase(bytes?: Uint8Array): Promise<SqlJsDatabase> {
  return new SqlJsDatabase(await initSqlJs(), { bytes });
}
