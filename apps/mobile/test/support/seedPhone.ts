import { LocalData } from '../../src/database/localData';
import { migrateDatabase } from '../../src/database/migrations';
import { getMediaFileName, listLessonFiles } from '../../src/domain/media';
import { STAGES } from '../../src/domain/stage';
import { buildAccount, buildChild, buildLessonSummary, buildTopics } from './builders';

/**
 * Stores a signed-in parent with Asha and one Bal lesson that is not downloaded.
 * Each table named in `records` replaces that default. `downloadedLessons` are stored with their files.
 */
export async function seedPhone(services, { downloadedLessons = [], ...records } = {}) {
  const recordsByTable = {
    account: [buildAccount()],
    syncState: [{ serverOffsetMs: 0, progressCursor: '0.0', homeTaskCursor: '0.0' }],
    children: [buildChild()],
    catalog: [{ topics: buildTopics(), cards: [] }],
    manifests: STAGES.map((stage) => ({
      stage,
      revision: 1,
      urlsExpireAt: '2099-01-01T00:00:00Z',
    })),
    lessonSummaries: (downloadedLessons.length > 0 ? downloadedLessons : [{}]).map((lesson) =>
      buildLessonSummary(lesson),
    ),
    lessons: downloadedLessons,
    downloads: downloadedLessons.map((lesson) => ({
      lessonId: lesson.id,
      state: 'ready',
      readyVersion: lesson.version,
      fileNames: listLessonFiles(lesson).map(getMediaFileName),
      pendingFileNames: [],
    })),
    ...records,
  };
  await migrateDatabase(services.database);
  await new LocalData(services.database, () => {}).runInTransaction(async (tables) => {
    for (const [table, rows] of Object.entries(recordsByTable)) await tables[table].putAll(rows);
  });
  for (const file of downloadedLessons.flatMap(listLessonFiles)) {
    services.fileStore.writeFile(getMediaFileName(file), new TextEncoder().encode(file.url));
  }
  await services.tokenStore.write({ accessToken: 'access', refreshToken: 'refresh' });
}
