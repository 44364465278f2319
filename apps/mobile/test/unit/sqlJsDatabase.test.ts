import initSqlJs from 'sql.js';
import { SqlJsDatabase } from '../../dev/shared/sqlJsDatabase';
import { createTestDatabase } from '../fakes';

async function createPersistentDatabase() {
  const persist = jest.fn(async (_bytes) => {});
  const database = new SqlJsDatabase(await initSqlJs(), { persist });
  await database.execute('CREATE TABLE notes (text TEXT)');
  persist.mockClear();
  return { database, persist };
}

test('a failed transaction leaves no row', async () => {
  const { database } = await createPersistentDatabase();

  const completion = database.runInTransaction(async (transaction) => {
    await transaction.execute("INSERT INTO notes VALUES ('a')");
    throw new RangeError('text is invalid');
  });

  await expect(completion).rejects.toBeInstanceOf(RangeError);
  expect(await database.execute('SELECT * FROM notes')).toEqual([]);
});

test('a transaction is persisted before it resolves', async () => {
  const { database, persist } = await createPersistentDatabase();

  await database.runInTransaction((transaction) =>
    transaction.execute("INSERT INTO notes VALUES ('a')"),
  );

  const copy = await createTestDatabase(persist.mock.lastCall[0]);
  expect(await copy.execute('SELECT * FROM notes')).toEqual([{ text: 'a' }]);
});

test('a read persists nothing', async () => {
  const { database, persist } = await createPersistentDatabase();

  await database.execute('SELECT * FROM notes');

  expect(persist).not.toHaveBeenCalled();
});

test('the pragmas of the connection survive persisting', async () => {
  const { database } = await createPersistentDatabase();
  await database.execute('PRAGMA secure_delete = ON');

  await database.execute("INSERT INTO notes VALUES ('a')");

  expect(await database.execute('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
  expect(await database.execute('PRAGMA secure_delete')).toEqual([{ secure_delete: 1 }]);
});
