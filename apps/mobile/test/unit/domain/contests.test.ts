import { normalizeClassCode } from '../../../src/domain/classCode';
import { listSchedulableDates } from '../../../src/domain/classroom';
import {
  findDailyParticipation,
  getContestSeries,
  listParticipations,
  splitCountdown,
} from '../../../src/domain/contests';
import { buildContestEntry } from '../../support/builders';
import { addMinutes, buildAttempt, buildContest, NOW_MS } from '../../support/contestBuilders';

function getSeries(contests, entries = []) {
  return getContestSeries(contests, listParticipations({ attempts: [], entries }, NOW_MS), NOW_MS);
}

test.each([
  [29_999, 'waiting'],
  [30_000, 'notCounted'],
])('%i ms after the window a queued attempt is %s', (delayMs, expected) => {
  const attempt = buildAttempt({ state: 'submitted' });
  const timeMs = Date.parse(attempt.endsAt) + delayMs;

  expect(listParticipations({ attempts: [attempt], entries: [] }, timeMs)[0].status).toBe(expected);
});

test('an entry from another phone replaces a refused attempt', () => {
  const history = {
    attempts: [buildAttempt({ state: 'refused' })],
    entries: [buildContestEntry()],
  };

  expect(listParticipations(history, NOW_MS)).toMatchObject([{ status: 'counted' }]);
});

test('a contest is open by its timestamps, whatever state was stored', () => {
  expect(getSeries([buildContest({ state: 'scheduled' })]).open.id).toBe('contest-1');
});

test('an entry in another stage counts for the national contest of that date', () => {
  const entry = buildContestEntry({ contestId: 'other-stage', kind: 'monthly' });

  expect(getSeries([buildContest()], [entry]).participation.contestId).toBe('other-stage');
});

test('an entry in another class does not count for a weekly contest of that date', () => {
  const entry = buildContestEntry({ contestId: 'other-class', kind: 'weekly' });

  expect(getSeries([buildContest({ kind: 'weekly' })], [entry]).participation).toBeUndefined();
});

test.each([
  [1, true],
  [24 * 60, false],
])('%i minutes after a missed contest isRecentlyMissed is %s', (minuteCount, expected) => {
  const contest = buildContest({
    startsAt: addMinutes(-minuteCount - 30),
    endsAt: addMinutes(-minuteCount),
  });

  expect(getSeries([contest]).isRecentlyMissed).toBe(expected);
});

test.each([
  [86_400_000, '1 days 0 hours 0 minutes'],
  [86_399_000, '23 hours 59 minutes 59 seconds'],
])('a countdown of %i ms is %s', (remainingMs, expected) => {
  const parts = splitCountdown(remainingMs).map(({ count, unit }) => `${count} ${unit}`);

  expect(parts.join(' ')).toBe(expected);
});

test.each([
  [' k7p2qx ', 'K7P2QX'],
  ['K7P 2QX\r\n', 'K7P2QX'],
  ['k7', 'K7'],
  ['ZZZZZZZ', 'ZZZZZZ'],
  ['Join CLASS5 on Sankalp: enter the class code K7P2QX.', 'K7P2QX'],
  ['यह कोड लिखिए: K7P2QX', 'K7P2QX'],
])('the class code in %j is %s', (text, expected) => {
  expect(normalizeClassCode(text)).toBe(expected);
});

test('contests can be scheduled from today in India to 60 days ahead', () => {
  const dates = listSchedulableDates(Date.parse('2027-01-10T18:30:00Z'));

  expect([dates[0], dates.at(-1)]).toEqual(['2027-01-11', '2027-03-12']);
});

test.each([
  ['2027-01-11', 'counted', true],
  ['2027-01-12', 'waiting', true],
  ['2027-01-12', 'notCounted', false],
  ['2027-01-16', 'waiting', false],
])(
  'on 11 January, a daily contest of %s that is %s uses the attempt: %p',
  (date, status, isUsed) => {
    const participation = findDailyParticipation([{ kind: 'daily', date, status }], '2027-01-11');

    expect(participation !== undefined).toBe(isUsed);
  },
);
