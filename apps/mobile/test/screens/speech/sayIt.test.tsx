import { act, screen, waitFor } from '@testing-library/react-native';
import { selectLessonProgress } from '../../../src/store/selectors/progress';
import { openProfile, passParentGate, renderApp } from '../../renderApp';
import { buildLesson, buildProgress, TODAY } from '../../support/builders';
import { pressButton, renderLesson } from '../../support/renderLesson';

function renderVerse(recognizerState = {}, progress = {}) {
  const prepare = ({ speechRecognizer }) => Object.assign(speechRecognizer, recognizerState);
  return renderLesson({ step: 3, progress, prepare });
}

function waitUntilListening(speechRecognizer) {
  return waitFor(() => expect(speechRecognizer.isListening).toBe(true));
}

async function renderListening(progress = {}) {
  const app = await renderVerse({ permission: 'granted' }, progress);
  await pressButton(app.user, 'Now you say it');
  await waitUntilListening(app.speechRecognizer);
  return app;
}

async function reciteText({ user, speechRecognizer }, transcript) {
  speechRecognizer.emitResult(transcript);
  await pressButton(user, 'I have finished');
  await screen.findByText(/words matched$/);
}

test('the first use explains before it asks for the permission', async () => {
  const { user, speechRecognizer } = await renderVerse();

  await pressButton(user, 'Now you say it');

  expect(await screen.findByText('Say the verse aloud')).toBeOnTheScreen();
  expect(speechRecognizer.permission).toBe('undetermined');
});

test('a denied permission links to the settings behind the parent gate', async () => {
  const { user, system } = await renderVerse({ permissionResponse: 'denied' });
  await pressButton(user, 'Now you say it');
  await pressButton(user, 'Use the microphone');

  await pressButton(user, 'Open settings');

  expect(system.settingsOpenCount).toBe(0);
  await passParentGate(user);
  expect(system.settingsOpenCount).toBe(1);
});

test.each(['unavailable', 'downloadable'])(
  'availability %s hides the button with a note',
  async (availability) => {
    await renderVerse({ availability });

    expect(await screen.findByText(/^Speaking practice is not available/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Now you say it' })).toBeNull();
  },
);

test('the result shows the percentage and which words matched', async () => {
  await reciteText(await renderListening(), 'satyam vada dharmam');

  expect(screen.getByText('75%')).toBeOnTheScreen();
  expect(screen.getByLabelText('धर्मं, matched')).toBeOnTheScreen();
  expect(screen.getByLabelText('चर, not matched')).toBeOnTheScreen();
});

test('a score of 70 or more earns 2 points', async () => {
  const app = await renderListening();

  await reciteText(app, 'सत्यं वद धर्मं चर');

  expect(screen.getByText('+2 points')).toBeOnTheScreen();
  expect(app.getPoints()).toBe(2);
});

test('a later attempt earns nothing and keeps the best score', async () => {
  const app = await renderListening({ sayItBest: 100 });

  await reciteText(app, 'satyam vada dharmam');

  expect(screen.queryByText('+2 points')).toBeNull();
  expect(app.getProgress().sayItBest).toBe(100);
});

test('both halves of a verse count when the recognizer ends between them', async () => {
  const app = await renderListening();
  app.speechRecognizer.emitResult('सत्यं वद');
  app.speechRecognizer.emitEnd();
  await waitUntilListening(app.speechRecognizer);

  await reciteText(app, 'धर्मं चर');

  expect(screen.getByText('100%')).toBeOnTheScreen();
});

test('the transcript reaches neither Redux nor SQLite', async () => {
  const app = await renderListening();

  await reciteText(app, 'satyam vada zxqmarker');

  expect(JSON.stringify(app.store.getState())).not.toContain('zxqmarker');
  expect(Buffer.from(await app.database.exportBytes()).includes('zxqmarker')).toBe(false);
});

test('silence gets a message and no percentage', async () => {
  const { user } = await renderListening();

  await pressButton(user, 'I have finished');

  expect(await screen.findByText('We didn’t hear you')).toBeOnTheScreen();
  expect(screen.queryByText('0%')).toBeNull();
});

test('playback is suspended while listening', async () => {
  const { audioPlayer } = await renderListening();

  expect(audioPlayer.isSuspended).toBe(true);
});

test('closing the sheet stops listening and resumes playback', async () => {
  const { user, speechRecognizer, audioPlayer } = await renderListening();

  await user.press(screen.getAllByRole('button', { name: 'Close' }).at(-1));

  expect(speechRecognizer.isListening).toBe(false);
  expect(audioPlayer.isSuspended).toBe(false);
});

test('leaving the app stops listening', async () => {
  const { speechRecognizer, lifecycle } = await renderListening();

  await act(async () => lifecycle.setForeground(false));

  expect(speechRecognizer.isListening).toBe(false);
  expect(screen.getByText('Listening stopped')).toBeOnTheScreen();
});

test('a verse review is recorded, and its recitation earns no points', async () => {
  const { user, services, select } = await renderApp({
    downloadedLessons: [buildLesson()],
    lessonProgress: [buildProgress({ stepReached: 5, completedAt: '2027-01-10T03:30:00Z' })],
  });
  const { speechRecognizer } = services;
  speechRecognizer.permission = 'granted';
  await openProfile(user);
  await pressButton(user, /^Say this verse again/);
  await pressButton(user, 'Now you say it');
  await waitUntilListening(speechRecognizer);

  await reciteText({ user, speechRecognizer }, 'सत्यं वद धर्मं चर');
  await pressButton(user, 'Continue');

  await screen.findByText('Verse reviewed. Well remembered!');
  expect(select(selectLessonProgress, 'child-1', 'lesson-1')).toMatchObject({
    verseReviewedOn: TODAY,
    sayItBest: 0,
  });
});
