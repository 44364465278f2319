import { migrateDatabase } from '../../src/database/migrations';
import { createTestDatabase } from '../fakes/database';

const TEMP_STORE_MEMORY = 2;

test('the database needs no directory for temporary files', async () => {
  const database = await createTestDatabase();

  await migrateDatabase(database);

  expect(await database.execute('PRAGMA temp_store')).toEqual([{ temp_store: TEMP_STORE_MEMORY }]);
});
