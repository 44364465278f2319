import { act, screen, waitFor } from '@testing-library/react-native';
import { getMediaFileName } from '../../../src/domain/media';
import { buildProblem } from '../../support/apiStub';
import { buildChild, buildContestEntry, buildQuestion, buildTrack } from '../../support/builders';
import {
  addMinutes,
  buildAttempt,
  buildContest,
  buildQuestions,
  buildSchedule,
  buildStandings,
} from '../../support/contestBuilders';
import { answerQuestions, renderContests } from '../../support/renderContests';
import { pressButton } from '../../support/renderLesson';

const CLASS_5B = { id: 'class-1', name: '5-B', classNumber: 5 };
const openMonthly = { contestSchedules: [buildSchedule([buildContest()])] };

async function submitCode(user, code) {
  await pressButton(user, 'Join, Weekly · school');
  await user.paste(await screen.findByLabelText('Class code'), code);
  await pressButton(user, 'Join class');
}

async function renderStandings(standings) {
  const app = await renderContests(
    { ...openMonthly, contestEntries: [buildContestEntry({ kind: 'monthly' })] },
    {
      'GET /contests/contest-1/standings': standings,
      'GET /contests/contest-1/review': { questions: buildQuestions(2), answers: [0, -1] },
    },
  );
  await pressButton(app.user, 'Result, Monthly · national');
  await screen.findByText(/children have played/);
  return app;
}

test('without a stored schedule or a connection the tab offers a retry', async () => {
  await renderContests({ contestSchedules: [], dailyContests: [] });

  expect(await screen.findByText('Contests did not load')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('a code pasted in lower case with spaces joins the class', async () => {
  const joinClass = jest.fn(() => CLASS_5B);
  const { user } = await renderContests({}, { 'POST /classes/join': joinClass });

  await submitCode(user, ' k7p2qx ');

  expect(await screen.findByText('Weekly · 5-B')).toBeOnTheScreen();
  expect(joinClass).toHaveBeenCalledWith({ code: 'K7P2QX', childId: 'child-1' }, expect.anything());
});

test('an unknown code shows "Code not found"', async () => {
  const routes = { 'POST /classes/join': () => buildProblem(404, 'class_code_not_found') };
  const { user } = await renderContests({}, routes);

  await submitCode(user, 'ZZZZZZZ');

  expect(await screen.findByText('Code not found')).toBeOnTheScreen();
});

test('each class shows its own contest', async () => {
  const contests = [
    buildContest({ kind: 'weekly', classId: 'class-1' }),
    buildContest({
      kind: 'weekly',
      classId: 'class-2',
      date: '2027-01-16',
      startsAt: addMinutes(6660),
    }),
  ];
  const classes = [CLASS_5B, { id: 'class-2', name: 'Sanskrit club', classNumber: 5 }];

  await renderContests({ contestSchedules: [buildSchedule(contests, classes)] });

  expect(await screen.findByRole('button', { name: 'Enter, Weekly · 5-B' })).toBeOnTheScreen();
  expect(screen.getByText('Saturday 16 January')).toBeOnTheScreen();
});

test('the countdown is replaced by Enter at the start time on the server clock', async () => {
  const { services } = await renderContests({
    syncState: [{ serverOffsetMs: 600_000, progressCursor: '0.0', homeTaskCursor: '0.0' }],
    contestSchedules: [buildSchedule([buildContest({ startsAt: addMinutes(12) })])],
  });
  await screen.findByRole('timer', { name: 'Starts in 0 hr 2 min 0 sec' });

  services.clock.advanceTime(120_000);

  expect(await screen.findByRole('button', { name: /^Enter, Monthly/ })).toBeOnTheScreen();
});

test('an entry that the server finds late shows the next start', async () => {
  const refuseAttempt = () =>
    buildProblem(409, 'contest_closed', { nextStartsAt: '2027-01-31T12:30:00Z' });
  const { user } = await renderContests(openMonthly, {
    'POST /contests/contest-1/attempts': refuseAttempt,
  });

  await pressButton(user, 'Enter, Monthly · national');

  expect(
    await screen.findByText('Entry has closed. Next contest: Sunday 31 January, 6:00 pm'),
  ).toBeOnTheScreen();
});

test('a Shishu prompt is downloaded and spoken', async () => {
  const track = buildTrack('prompt');
  const attempt = buildAttempt({ questions: [buildQuestion(1, { promptAudioEn: track })] });
  const { user, services } = await renderContests(
    { ...openMonthly, children: [buildChild({ classNumber: 2 })] },
    {
      'POST /contests/contest-1/attempts': attempt,
      [`GET ${track.file.url}`]: () => new Response(track.file.url),
    },
  );

  await pressButton(user, 'Enter, Monthly · national');

  await waitFor(() =>
    expect(services.audioPlayer.currentPlayback?.uri).toContain(getMediaFileName(track.file)),
  );
});

test('the end of the window sends the answers given so far', async () => {
  const submitEntry = jest.fn(() => buildContestEntry({ kind: 'monthly' }));
  const endsAt = addMinutes(0.25);
  const { user, services } = await renderContests(openMonthly, {
    'POST /contests/contest-1/attempts': buildAttempt({ endsAt }),
    'POST /contests/contest-1/entries': submitEntry,
  });
  await pressButton(user, 'Enter, Monthly · national');
  await answerQuestions(user, ['Wrong']);
  await screen.findByText('Prompt 2?');

  services.clock.setTime(endsAt);

  expect(await screen.findByText('Well done, Asha!')).toBeOnTheScreen();
  expect(submitEntry.mock.calls[0][0]).toMatchObject({ answers: [1, -1, -1], durationMs: 15_000 });
});

test('an entry that is still queued after the window is not counted', async () => {
  const contestAttempts = [buildAttempt({ state: 'submitted', answers: [0, 0, 0] })];
  const { user, services } = await renderContests({ ...openMonthly, contestAttempts });
  await pressButton(user, 'Result, Monthly · national');
  await screen.findByText('Waiting to send');

  services.clock.setTime(addMinutes(26));

  expect(await screen.findByRole('heading', { name: 'Not counted' })).toBeOnTheScreen();
});

test('a new entry appears in the standings by its class number', async () => {
  const { services } = await renderStandings(buildStandings());

  act(() => services.sockets[0].emitMessage(buildStandings({ entryCount: 4 })));

  expect(screen.getByRole('group', { name: /^Rank 4, Class 6, / })).toBeOnTheScreen();
});

test('a child outside the top 100 is pinned without a rank', async () => {
  await renderStandings(buildStandings({ entryCount: 150, ownRank: 140 }));

  expect(screen.getByRole('group', { name: 'You, 4 of 5 right, time 0:40' })).toBeOnTheScreen();
});

test('the socket closes in the background and reopens in the foreground', async () => {
  const { services } = await renderStandings(buildStandings());

  await act(async () => services.lifecycle.setForeground(false));
  expect(services.sockets).toMatchObject([{ isClosed: true }]);
  await act(async () => services.lifecycle.setForeground(true));

  await waitFor(() => expect(services.sockets[1]).toMatchObject({ isClosed: false }));
});

test('an open contest offers no review', async () => {
  await renderStandings(buildStandings());

  expect(screen.queryByRole('button', { name: 'See the answers' })).toBeNull();
});

test('final standings lead to the review', async () => {
  const { user } = await renderStandings(buildStandings({ isFinal: true }));

  await pressButton(user, 'See the answers');

  expect(await screen.findByText('No answer')).toBeOnTheScreen();
});
