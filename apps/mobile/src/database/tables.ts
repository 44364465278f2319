import type {
  Account,
  Booklet,
  Catalog,
  ContestAttempt,
  ContestSchedule,
  LessonDownload,
  OutboxRow,
  Preferences,
  StageManifest,
  SyncState,
} from '../domain/localRecords';
import type {
  Certificate,
  Child,
  ChildCard,
  ContestEntry,
  DailyContest,
  HomeTask,
  LampDate,
  Lesson,
  LessonProgress,
  LessonSummary,
} from '../domain/types';

export interface RecordTypes {
  preferences: Preferences;
  account: Account;
  syncState: SyncState;
  outbox: OutboxRow;
  children: Child;
  lessonProgress: LessonProgress;
  homeTasks: HomeTask;
  lampDates: LampDate;
  childCards: ChildCard;
  contestEntries: ContestEntry;
  contestAttempts: ContestAttempt;
  contestSchedules: ContestSchedule;
  certificates: Certificate;
  catalog: Catalog;
  manifests: StageManifest;
  lessonSummaries: LessonSummary;
  lessons: Lesson;
  downloads: LessonDownload;
  booklets: Booklet;
  dailyContests: DailyContest;
}

export type TableName = keyof RecordTypes;

interface TableDefinition<Row> {
  sqlName: string;
  getKey(record: Row): string;
  /** The child that a record belongs to, or NO_SCOPE. */
  getScope(record: Row): string;
}

export const NO_SCOPE = '';
export const SINGLETON_KEY = 'singleton';

export function joinKey(...parts: string[]): string {
  return parts.join('/');
}

function defineTable<Row>(
  sqlName: string,
  getKey: (record: Row) => string = () => SINGLETON_KEY,
): TableDefinition<Row> {
  return { sqlName, getKey, getScope: () => NO_SCOPE };
}

function defineChildTable<Row extends { childId: string }>(
  sqlName: string,
  getKeyParts: (record: Row) => string[],
): TableDefinition<Row> {
  return {
    sqlName,
    getKey: (record) => joinKey(record.childId, ...getKeyParts(record)),
    getScope: (record) => record.childId,
  };
}

export const TABLES: { [Name in TableName]: TableDefinition<RecordTypes[Name]> } = {
  preferences: defineTable('preferences'),
  account: defineTable('account'),
  syncState: defineTable('sync_state'),
  outbox: defineTable('outbox', (row) => joinKey(row.kind, row.recordKey)),
  children: defineTable('children', (child) => child.id),
  lessonProgress: defineChildTable('lesson_progress', (progress) => [progress.lessonId]),
  homeTasks: defineChildTable('home_tasks', (task) => [task.lessonId, task.createdAt]),
  lampDates: defineChildTable('lamp_dates', (lampDate) => [lampDate.date]),
  childCards: defineChildTable('child_cards', (card) => [card.cardId]),
  contestEntries: defineChildTable('contest_entries', (entry) => [entry.contestId]),
  contestAttempts: defineChildTable('contest_attempts', (attempt) => [attempt.contestId]),
  contestSchedules: defineChildTable('contest_schedules', () => []),
  certificates: defineChildTable('certificates', (certificate) => [certificate.id]),
  catalog: defineTable('catalog'),
  manifests: defineTable('manifests', (manifest) => manifest.stage),
  lessonSummaries: defineTable('lesson_summaries', (lesson) => lesson.id),
  lessons: defineTable('lessons', (lesson) => lesson.id),
  downloads: defineTable('downloads', (download) => download.lessonId),
  booklets: defineTable('booklets', (booklet) => booklet.stage),
  dailyContests: defineTable('daily_contests', (contest) => joinKey(contest.stage, contest.date)),
};

export const TABLE_NAMES = Object.keys(TABLES) as TableName[];
