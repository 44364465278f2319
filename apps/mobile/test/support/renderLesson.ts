import { screen } from '@testing-library/react-native';
import { getMediaFileName } from '../../src/domain/media';
import { selectLessonProgress, selectPoints } from '../../src/store/selectors/progress';
import { openProfile, renderApp } from '../renderApp';
import { createApiStub } from './apiStub';
import { buildLesson, buildProgress } from './builders';

export async function pressButton(user, name) {
  await user.press(await screen.findByRole('button', { name }));
}

export function findStep(step) {
  return screen.findByRole('progressbar', { name: `Step ${step} of 5` });
}

export async function openFirstLesson(user, displayName = 'Asha') {
  await openProfile(user, displayName);
  await pressButton(user, /^(Start|Continue) “The broken pot”$/);
}

/** Opens a downloaded lesson at `step`. `prepare` changes the fakes before the lesson opens. */
export async function renderLesson({
  lesson = buildLesson(),
  step = 1,
  progress = {},
  records = {},
  services = {},
  prepare = () => {},
} = {}) {
  const app = await renderApp(
    {
      downloadedLessons: [lesson],
      lessonProgress: [buildProgress({ stepReached: step, ...progress })],
      ...records,
    },
    services,
  );
  prepare(app.services);
  await openFirstLesson(app.user);
  await findStep(step);
  return {
    ...app,
    ...app.services,
    lesson,
    getUri: ({ file }) => app.services.fileStore.getUri(getMediaFileName(file)),
    getProgress: () => app.select(selectLessonProgress, 'child-1', lesson.id),
    getPoints: () => app.select(selectPoints, 'child-1'),
  };
}

/** A `fetch` that serves `lesson` and every built media file. */
export function createLessonServer(lesson = buildLesson()) {
  return createApiStub({ [`GET /lessons/${lesson.id}`]: lesson });
}
