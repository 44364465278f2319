import { act, screen } from '@testing-library/react-native';
import { selectDownload } from '../../../src/store/selectors/downloads';
import { downloadLessons } from '../../../src/store/thunks/downloads';
import { renderApp } from '../../renderApp';
import { buildLesson, buildLessonSummary, buildTrack } from '../../support/builders';
import {
  createLessonServer,
  findStep,
  openFirstLesson,
  pressButton,
  renderLesson,
} from '../../support/renderLesson';
import { waitForState } from '../../support/startPhone';

test('a lesson that is not downloaded opens after its download', async () => {
  const { user } = await renderApp({}, { fetch: createLessonServer() });

  await openFirstLesson(user);

  expect(await findStep(1)).toBeOnTheScreen();
});

test('a missing lesson offers a downloaded one while offline', async () => {
  const readyLesson = buildLesson({ id: 'lesson-2', order: 2, titleEn: 'Our street' });
  const { user } = await renderApp({
    downloadedLessons: [readyLesson],
    lessonSummaries: [buildLessonSummary(), buildLessonSummary(readyLesson)],
  });
  await openFirstLesson(user);
  await screen.findByText('Needs internet once');

  await pressButton(user, 'Our street, Topic 1');

  await findStep(1);
  expect(screen.getByRole('heading', { name: 'Our street' })).toBeOnTheScreen();
});

test('Retry opens the lesson once a full phone has space again', async () => {
  const { user, services } = await renderApp({}, { fetch: createLessonServer() });
  services.fileStore.capacityBytes = 1000;
  await openFirstLesson(user);
  await screen.findByText('This phone is full');
  services.fileStore.capacityBytes = 1_000_000_000;

  await pressButton(user, 'Retry');

  expect(await findStep(1)).toBeOnTheScreen();
});

test('an open lesson keeps its version and its audio when an update arrives', async () => {
  const update = buildLesson({ version: 2, storyEn: 'New.', storyAudioEn: buildTrack('new') });
  const app = await renderLesson({ step: 2, services: { fetch: createLessonServer(update) } });

  await act(async () => {
    await app.dispatch(downloadLessons([update.id]));
    await waitForState(app, (state) => selectDownload(state, update.id).readyVersion === 2);
  });
  await pressButton(app.user, 'Play the story');

  expect(screen.getByText(app.lesson.storyEn)).toBeOnTheScreen();
  expect(app.audioPlayer.currentPlayback.uri).toBe(app.getUri(app.lesson.storyAudioEn));
});
