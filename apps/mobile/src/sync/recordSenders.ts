import type { ApiCall } from '../api/apiClient';
import type { RecordTypes } from '../database/tables';
import type { ContestEntry } from '../domain/types';
import type { SyncedTableName } from './outbox';

type Reply<Name extends SyncedTableName> = Name extends 'contestAttempts'
  ? ContestEntry
  : Name extends 'account'
    ? unknown
    : RecordTypes[Name];

/** The request that sends a record of each table. The reply is the server's merged copy. */
export const RECORD_SENDERS: {
  [Name in SyncedTableName]: (record: RecordTypes[Name]) => ApiCall<Reply<Name>>;
} = {
  account:
    ({ uiLanguage, consentVersion }) =>
    (http) =>
      http.PATCH('/me', { body: { uiLanguage, consentVersion } }),
  children:
    ({ id, displayName, classNumber, avatar, updatedAt }) =>
    (http) =>
      http.PUT('/children/{id}', {
        params: { path: { id } },
        body: { id, displayName, classNumber, avatar, updatedAt },
      }),
  contestAttempts:
    ({ contestId, childId, answers, durationMs, utcOffsetMinutes }) =>
    (http) =>
      http.POST('/contests/{id}/entries', {
        params: { path: { id: contestId } },
        body: { childId, answers, durationMs, utcOffsetMinutes },
      }),
  lessonProgress: (progress) => (http) => http.PUT('/progress', { body: progress }),
  homeTasks:
    ({ childId, lessonId, createdAt, state, confirmedAt }) =>
    (http) =>
      http.POST('/home-tasks', { body: { childId, lessonId, createdAt, state, confirmedAt } }),
  lampDates:
    ({ childId, date }) =>
    (http) =>
      http.PUT('/children/{id}/lamp-dates/{date}', { params: { path: { id: childId, date } } }),
  childCards:
    ({ childId, cardId, earnedAt, isRevealed }) =>
    (http) =>
      http.PUT('/children/{id}/cards/{cardId}', {
        params: { path: { id: childId, cardId } },
        body: { earnedAt, isRevealed },
      }),
};
