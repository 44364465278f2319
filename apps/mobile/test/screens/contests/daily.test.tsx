import { act, screen } from '@testing-library/react-native';
import { selectContestAttempt } from '../../../src/store/selectors/contests';
import { launchApp } from '../../renderApp';
import { buildChild, buildContestEntry, TODAY } from '../../support/builders';
import { buildDailyContest } from '../../support/contestBuilders';
import {
  answerQuestions,
  leaveAndReturn,
  openContestsTab,
  renderContests,
} from '../../support/renderContests';
import { pressButton } from '../../support/renderLesson';

const playedToday = { contestEntries: [buildContestEntry()] };

/** Answers the first question, and spends 10 s on the second. */
async function renderSecondQuestion() {
  const app = await renderContests();
  await pressButton(app.user, 'Start');
  await answerQuestions(app.user, ['Wrong']);
  await screen.findByText('Prompt 2?');
  app.services.clock.advanceTime(10_000);
  return app;
}

async function renderOfflineResult() {
  const app = await renderContests();
  await pressButton(app.user, 'Start');
  await answerQuestions(app.user, ['Right', 'Wrong', 'Right', 'Right', 'Right']);
  await screen.findByText('Well done, Asha!');
  return app;
}

test('a contest played offline shows its score and waits to be sent', async () => {
  await renderOfflineResult();

  expect(screen.getByText('4 of 5 right')).toBeOnTheScreen();
  expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
});

test('the answers can be reviewed offline', async () => {
  const { user } = await renderOfflineResult();

  await pressButton(user, 'See the answers');

  expect(await screen.findByRole('button', { name: 'Wrong, wrong answer' })).toBeOnTheScreen();
  expect(screen.getByText('Reason 2')).toBeOnTheScreen();
});

test('a change of class gives no second attempt', async () => {
  await renderContests({
    ...playedToday,
    children: [buildChild({ classNumber: 8 })],
    dailyContests: [buildDailyContest({ stage: 'kishor' })],
  });

  expect(await screen.findByText('Come back tomorrow')).toBeOnTheScreen();
});

test('resuming the app the next morning offers the new contest', async () => {
  const dailyContests = [buildDailyContest(), buildDailyContest({ date: '2027-01-12' })];
  const { services } = await renderContests({ ...playedToday, dailyContests });
  services.clock.setTime(`${TODAY}T21:00:00+05:30`);

  await leaveAndReturn(services, 10 * 3_600_000);

  expect(await screen.findByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

test('moving to a time zone where it is still yesterday offers no second attempt', async () => {
  const dailyContests = [buildDailyContest({ date: '2027-01-10' }), buildDailyContest()];
  const { services } = await renderContests({ ...playedToday, dailyContests });
  services.clock.setTime(`${TODAY}T00:30:00+05:30`);
  services.clock.setUtcOffsetMinutes(240);

  await leaveAndReturn(services, 0);

  expect(screen.getByText('Come back tomorrow')).toBeOnTheScreen();
});

test('a contest that is not cached needs internet once', async () => {
  await renderContests({ dailyContests: [] });

  expect(await screen.findByText('Needs internet once')).toBeOnTheScreen();
});

test('after 10 s on a question and 5 s away, 15 s remain', async () => {
  const { services } = await renderSecondQuestion();

  await leaveAndReturn(services, 5000);

  expect(await screen.findByRole('progressbar', { name: '15 seconds left' })).toBeOnTheScreen();
});

test('after 40 s away the question is unanswered and earlier answers are kept', async () => {
  const { services, select } = await renderSecondQuestion();

  await leaveAndReturn(services, 40_000);

  expect(await screen.findByText('Prompt 3?')).toBeOnTheScreen();
  expect(select(selectContestAttempt, 'child-1', buildDailyContest().id).answers).toEqual([1, -1]);
});

test('a question that times out on screen is replaced by the next', async () => {
  const { services } = await renderSecondQuestion();

  services.clock.advanceTime(20_000);

  expect(await screen.findByText('Prompt 3?')).toBeOnTheScreen();
});

test('a restart resumes the attempt, with the timer having run on', async () => {
  const { services, stop } = await renderSecondQuestion();
  await act(stop);
  services.clock.advanceTime(12_000);

  const { user } = await launchApp(services);
  await openContestsTab(user);
  await pressButton(user, 'Continue');

  expect(await screen.findByText('Prompt 2?')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: '8 seconds left' })).toBeOnTheScreen();
});

test('leaving asks first, and the attempt can be continued', async () => {
  const { user } = await renderSecondQuestion();

  await pressButton(user, 'Close');
  await pressButton(user, 'Leave');

  expect(await screen.findByRole('button', { name: 'Continue' })).toBeOnTheScreen();
});
