import initSqlJs from 'sql.js';
import { SqlJsDatabase } from '../shared/sqlJsDatabase';

const DATABASE_PATH = '/sankalp.sqlite';

export async function openBrowserDatabase(): Promise<SqlJsDatabase> {
  const sqlJs = await initSqlJs({ locateFile: (fileName) => `/${fileName}` });
  const cache = await caches.open('sankalp-database');
  const storedFile = await cache.match(DATABASE_PATH);
  return new SqlJsDatabase(sqlJs, {
    bytes: storedFile && new Uint8Array(await storedFile.arrayBuffer()),
    persist: (bytes) => cache.put(DATABASE_PATH, new Response(bytes as Uint8Array<ArrayBuffer>)),
  });
}
