import { addDays, MS_PER_DAY, MS_PER_MINUTE } from './dates';
import type { ContestAttempt } from './localRecords';
import type { Contest, ContestEntry, ContestKind, LocalDate } from './types';

/** Weekly contests are scheduled by their date in Asia/Kolkata, wherever the phone is. */
export const CONTEST_UTC_OFFSET_MINUTES = 330;

const ENTRY_GRACE_MS = 30_000;
const MS_PER_HOUR = 60 * MS_PER_MINUTE;

export interface ContestHistory {
  attempts: readonly ContestAttempt[];
  entries: readonly ContestEntry[];
}

type AttemptStatus = 'running' | 'waiting' | 'notCounted';

/** A child's part in one contest: an entry on the server, or an attempt that is not one yet. */
export type Participation = { contestId: string; kind: ContestKind; date: LocalDate } & (
  { status: 'counted'; entry: ContestEntry } | { status: AttemptStatus; attempt: ContestAttempt }
);

/** The server accepts the entry of an attempt until this time. */
export function getEntryDeadlineMs({ endsAt }: Pick<Contest, 'endsAt'>): number {
  return Date.parse(endsAt) + ENTRY_GRACE_MS;
}

function getAttemptStatus(attempt: ContestAttempt, timeMs: number): AttemptStatus {
  if (attempt.state === 'running') return 'running';
  const canArrive = attempt.state === 'submitted' && timeMs < getEntryDeadlineMs(attempt);
  return canArrive ? 'waiting' : 'notCounted';
}

/** Entries come first, so that a search finds an entry before an attempt of the same round. */
export function listParticipations(
  { attempts, entries }: ContestHistory,
  timeMs: number,
): Participation[] {
  const countedIds = new Set(entries.map(({ contestId }) => contestId));
  return [
    ...entries.map((entry): Participation => {
      const { contestId, kind, date } = entry;
      return { status: 'counted', contestId, kind, date, entry };
    }),
    ...attempts
      .filter(({ contestId }) => !countedIds.has(contestId))
      .map((attempt): Participation => {
        const { contestId, kind, date } = attempt;
        return { status: getAttemptStatus(attempt, timeMs), contestId, kind, date, attempt };
      }),
  ];
}

/** Tomorrow counts too: moving the phone west must not offer a second attempt. */
export function findDailyParticipation(
  participations: Participation[],
  today: LocalDate,
): Participation | undefined {
  const tomorrow = addDays(today, 1);
  return participations.find(
    ({ kind, date, status }) =>
      kind === 'daily' && (date === today || (date === tomorrow && status !== 'notCounted')),
  );
}

/** The national contests of one kind and date are one round, whatever their stage. */
function findParticipation(
  participations: Participation[],
  contest: Contest,
): Participation | undefined {
  return participations.find(({ contestId, kind, date }) =>
    contest.kind === 'weekly'
      ? contestId === contest.id
      : kind === contest.kind && date === contest.date,
  );
}

/** The contests of one national kind, or of one class, as a child sees them at one time. */
export interface ContestSeries {
  open?: Contest;
  next?: Contest;
  /** In `open` if there is one, and otherwise in the contest that closed last. */
  participation?: Participation;
  /** A contest closed within the last day, and the child did not take part. */
  isRecentlyMissed: boolean;
}

/** `contests` are ordered by start. Their stored `state` is ignored, because it ages. */
export function getContestSeries(
  contests: Contest[],
  participations: Participation[],
  timeMs: number,
): ContestSeries {
  const started = contests.filter(({ startsAt }) => Date.parse(startsAt) <= timeMs);
  const next = contests.find(({ startsAt }) => Date.parse(startsAt) > timeMs);
  const openContests = started.filter(({ endsAt }) => Date.parse(endsAt) > timeMs);
  const isPlayable = (contest: Contest): boolean =>
    (findParticipation(participations, contest)?.status ?? 'running') === 'running';
  const open = openContests.find(isPlayable) ?? openContests.at(-1);
  const latest = open ?? started.sort((a, b) => Date.parse(a.endsAt) - Date.parse(b.endsAt)).at(-1);
  const participation = latest && findParticipation(participations, latest);
  const hasJustClosed = !open && !!latest && timeMs - Date.parse(latest.endsAt) < MS_PER_DAY;
  return { open, next, participation, isRecentlyMissed: hasJustClosed && !participation };
}

interface CountdownPart {
  unit: 'days' | 'hours' | 'minutes' | 'seconds';
  count: number;
}

/** The three largest units: seconds replace days on the last day. */
export function splitCountdown(remainingMs: number): CountdownPart[] {
  const parts: CountdownPart[] = [
    { unit: 'days', count: Math.floor(remainingMs / MS_PER_DAY) },
    { unit: 'hours', count: Math.floor(remainingMs / MS_PER_HOUR) % 24 },
    { unit: 'minutes', count: Math.floor(remainingMs / MS_PER_MINUTE) % 60 },
    { unit: 'seconds', count: Math.floor(remainingMs / 1000) % 60 },
  ];
  return remainingMs >= MS_PER_DAY ? parts.slice(0, 3) : parts.slice(1);
}
