import type {
  Card,
  Contest,
  ContestKind,
  ContestQuestion,
  JoinedClass,
  Language,
  LocalDate,
  ProblemCode,
  Question,
  Stage,
  Topic,
  User,
} from './types';

/** Belongs to the installation, and outlives an account. */
export interface Preferences {
  /** Absent until the user chooses one or signs in. */
  language?: Language;
  areSoundEffectsEnabled: boolean;
  isReminderEnabled: boolean;
  reminderMinuteOfDay: number;
}

export interface Account extends User {
  /** The server no longer accepts the tokens. The data stays until the next sign-in. */
  isSessionExpired: boolean;
}

export interface SyncState {
  /** Server time minus device time. */
  serverOffsetMs: number;
  /** Absent until the first pull has completed. */
  progressCursor?: string;
  homeTaskCursor?: string;
}

export interface Catalog {
  topics: Topic[];
  cards: Card[];
}

export interface StageManifest {
  stage: Stage;
  revision: number;
  urlsExpireAt: string;
}

export interface Booklet {
  stage: Stage;
  questions: Question[];
}

export type DownloadFailure = 'transfer' | 'storageFull';

export interface LessonDownload {
  lessonId: string;
  state: 'downloading' | 'ready' | 'failed';
  failure?: DownloadFailure;
  /** The version that can be played. It stays set while a newer one downloads or has failed. */
  readyVersion?: number;
  /** The files of `readyVersion`, including videos that may not be downloaded yet. */
  fileNames: string[];
  /** The files of the version that is incomplete, which are kept for the next attempt. */
  pendingFileNames: string[];
}

/** The last contest list that the server sent for a child. */
export interface ContestSchedule {
  childId: string;
  contests: Contest[];
  classes: JoinedClass[];
}

export interface ContestAttempt {
  contestId: string;
  childId: string;
  kind: ContestKind;
  date: LocalDate;
  endsAt: string;
  utcOffsetMinutes: number;
  questions: ContestQuestion[];
  /** One option index, or -1, per question that has ended. */
  answers: number[];
  /** The total time spent on the questions that have ended. */
  durationMs: number;
  questionStartedAtMs: number;
  /** The option of the current question that is chosen but not confirmed. */
  selectedOptionIndex?: number;
  /**
   * `submitted` means queued. A ContestEntry replaces a ranked attempt once the server accepts it.
   * A daily attempt stays as `accepted`, so that its answers can be reviewed offline.
   */
  state: 'running' | 'submitted' | 'accepted' | 'refused';
  refusal?: { code: ProblemCode; nextStartsAt?: string };
}

export type OutboxKind =
  | 'account'
  | 'children'
  | 'childDeletion'
  | 'contestAttempts'
  | 'lessonProgress'
  | 'homeTasks'
  | 'lampDates'
  | 'childCards';

/** Marks a record as changed. The record itself is read from its table when it is sent. */
export interface OutboxRow {
  kind: OutboxKind;
  recordKey: string;
  /** Empty for the account. */
  childId: string;
  /** Increases with each edit, which reveals an edit made while a request was in flight. */
  revision: number;
  /** The last known server copy, which replaces the record if the server refuses the change. */
  serverRecord?: unknown;
}
