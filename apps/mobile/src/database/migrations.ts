import type { Database } from '../services';

function buildRecordTableStatements(tableName: string): string[] {
  return [
    `CREATE TABLE ${tableName} (key TEXT PRIMARY KEY, scope TEXT NOT NULL, record TEXT NOT NULL)`,
    `CREATE INDEX ${tableName}_scope ON ${tableName} (scope)`,
  ];
}

/**
 * Append only: a released migration never changes. Each is a list of single statements, because
 * react-native-nitro-sqlite runs only the first statement of a string.
 */
const MIGRATIONS: string[][] = [
  [
    'preferences',
    'account',
    'sync_state',
    'outbox',
    'children',
    'lesson_progress',
    'home_tasks',
    'lamp_dates',
    'child_cards',
    'contest_entries',
    'contest_attempts',
    'contest_schedules',
    'certificates',
    'catalog',
    'manifests',
    'lesson_summaries',
    'lessons',
    'downloads',
    'booklets',
    'daily_contests',
  ].flatMap(buildRecordTableStatements),
];

export async function migrateDatabase(database: Database): Promise<void> {
  // Without secure_delete, the text of a deleted profile stays in the free pages of the file.
  await database.execute('PRAGMA secure_delete = ON');
  // Large statements and sorts spill to a temporary file, for which older Android has no directory.
  await database.execute('PRAGMA temp_store = MEMORY');
  await database.runInTransaction(async (transaction) => {
    const [{ user_version: version }] = await transaction.execute<{ user_version: number }>(
      'PRAGMA user_version',
    );
    if (version > MIGRATIONS.length) {
      throw new Error(`database version is ${version}, expected at most ${MIGRATIONS.length}`);
    }
    if (version === MIGRATIONS.length) return;
    for (const statement of MIGRATIONS.slice(version).flat()) {
      await transaction.execute(statement);
    }
    await transaction.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
