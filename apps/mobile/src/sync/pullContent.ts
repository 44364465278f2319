import type { Repositories } from '../database/localData';
import { joinKey, TABLES } from '../database/tables';
import { addDays, MS_PER_DAY } from '../domain/dates';
import type { StageManifest } from '../domain/localRecords';
import { STAGES } from '../domain/stage';
import type { Stage } from '../domain/types';
import type { SyncContext } from './syncContext';

const CACHED_DAILY_CONTEST_COUNT = 7;

/** Stores what was published for `stage` after `storedManifest`. */
export async function pullStage(
  { api, localData, clock }: SyncContext,
  stage: Stage,
  storedManifest?: StageManifest,
): Promise<void> {
  // Pictures of lessons that are not downloaded load from signed URLs, which a full pull renews.
  const areUrlsValid =
    storedManifest && Date.parse(storedManifest.urlsExpireAt) > clock.getTimeMs() + MS_PER_DAY;
  const baseManifest = areUrlsValid ? storedManifest : undefined;
  const { revision, urlsExpireAt, lessons } = await api.request((http) =>
    http.GET('/lessons', { params: { query: { stage, since: baseManifest?.revision } } }),
  );
  if (revision === baseManifest?.revision) return;

  const [{ topics }, { cards }, { questions }] = await Promise.all([
    api.request((http) => http.GET('/topics')),
    api.request((http) => http.GET('/cards')),
    api.request((http) => http.GET('/booklet', { params: { query: { stage } } })),
  ]);
  await localData.runInTransaction(async (tables) => {
    await tables.lessonSummaries.putAll(lessons);
    await tables.catalog.put({ topics, cards });
    await tables.booklets.put({ stage, questions });
    await tables.manifests.put({
      stage,
      revision,
      urlsExpireAt: baseManifest?.urlsExpireAt ?? urlsExpireAt,
    });
  });
}

async function listChildStages(tables: Repositories): Promise<Stage[]> {
  return [...new Set((await tables.children.list()).map(({ stage }) => stage))];
}

/**
 * Pulls the stages that the family needs. Stages that are already stored are checked only if
 * `shouldCheckForUpdates` is set, so that the sync after each tap stays small.
 */
export async function pullContent(
  context: SyncContext,
  shouldCheckForUpdates: boolean,
): Promise<void> {
  const { childStages, manifests } = await context.localData.runInTransaction(async (tables) => ({
    childStages: await listChildStages(tables),
    manifests: await tables.manifests.list(),
  }));
  const findManifest = (stage: Stage): StageManifest | undefined =>
    manifests.find((manifest) => manifest.stage === stage);
  const dueStages = STAGES.filter((stage) =>
    findManifest(stage) ? shouldCheckForUpdates : childStages.includes(stage),
  );
  for (const stage of dueStages) await pullStage(context, stage, findManifest(stage));

  // After a change of class, a new phone receives tasks whose lessons are in another stage.
  for (const stage of STAGES.filter((candidate) => !dueStages.includes(candidate))) {
    const hasUnknownLesson = await context.localData.runInTransaction((tables) =>
      tables.homeTasks.hasReferenceMissingFrom('lessonId', 'lessonSummaries'),
    );
    if (!hasUnknownLesson) return;
    await pullStage(context, stage, findManifest(stage));
  }
}

/** Keeps the daily contests of today and the next six days, for each stage of the family. */
export async function pullDailyContests({ api, localData, clock }: SyncContext): Promise<void> {
  const today = clock.getToday().date;
  const dates = Array.from({ length: CACHED_DAILY_CONTEST_COUNT }, (_, index) =>
    addDays(today, index),
  );
  const { childStages, storedKeys } = await localData.runInTransaction(async (tables) => {
    const contests = await tables.dailyContests.list();
    const keys = contests.map(TABLES.dailyContests.getKey);
    for (const [index, { date }] of contests.entries()) {
      if (date < addDays(today, -1)) await tables.dailyContests.remove(keys[index]);
    }
    return { childStages: await listChildStages(tables), storedKeys: keys };
  });

  for (const stage of childStages) {
    const missingDates = dates.filter((date) => !storedKeys.includes(joinKey(stage, date)));
    if (missingDates.length === 0) continue;
    const query = { stage, from: missingDates[0], to: missingDates[missingDates.length - 1] };
    const { contests } = await api.request((http) =>
      http.GET('/daily-contests', { params: { query } }),
    );
    await localData.runInTransaction((tables) => tables.dailyContests.putAll(contests));
  }
}
