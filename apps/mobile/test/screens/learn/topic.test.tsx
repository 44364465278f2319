import { screen } from '@testing-library/react-native';
import { openProfile, renderApp } from '../../renderApp';
import { createApiStub } from '../../support/apiStub';
import { buildLesson, buildLessonSummary } from '../../support/builders';

const secondLesson = buildLesson({ id: 'lesson-2', order: 2, titleEn: 'The thirsty crow' });
const lessonRoutes = {
  'GET /lessons/lesson-1': buildLesson(),
  'GET /lessons/lesson-2': secondLesson,
};

async function renderTopic(records = {}, routes = lessonRoutes) {
  const app = await renderApp(records, { fetch: createApiStub(routes) });
  await openProfile(app.user);
  await app.user.press(screen.getByRole('button', { name: /^Topic 1, / }));
  return app;
}

function buildFailedDownload(overrides = {}) {
  const files = { fileNames: [], pendingFileNames: [] };
  return { lessonId: 'lesson-1', state: 'failed', failure: 'transfer', ...files, ...overrides };
}

test('a lesson that is not downloaded shows its size', async () => {
  await renderTopic();

  expect(screen.getByText('Not downloaded · 600 KB')).toBeVisible();
});

test('"Download all" downloads every lesson and then disappears', async () => {
  const lessonSummaries = [buildLessonSummary(), buildLessonSummary(secondLesson)];
  const { user } = await renderTopic({ lessonSummaries });

  await user.press(screen.getByRole('button', { name: 'Download all · 1.2 MB' }));

  expect(await screen.findByText('Up next · Downloaded')).toBeVisible();
  expect(await screen.findByText('Downloaded')).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Download all/ })).toBeNull();
});

test('tapping the ring cancels a download', async () => {
  const waitForAbort = (_body, { signal }) =>
    new Promise((_, reject) => signal.addEventListener('abort', () => reject(signal.reason)));
  const { user } = await renderTopic({}, { 'GET /lessons/lesson-1': waitForAbort });
  await user.press(screen.getByRole('button', { name: 'Download “The broken pot”' }));

  await user.press(await screen.findByRole('button', { name: /^Stop downloading/ }));

  expect(await screen.findByText('Not downloaded · 600 KB')).toBeVisible();
});

test('Retry completes a failed download', async () => {
  const { user } = await renderTopic({ downloads: [buildFailedDownload()] });
  expect(screen.getByText('Download failed')).toBeVisible();

  await user.press(screen.getByRole('button', { name: 'Retry “The broken pot”' }));

  expect(await screen.findByText('Up next · Downloaded')).toBeVisible();
});

test('a download onto a full phone names the cause', async () => {
  const { user, services } = await renderTopic();
  services.fileStore.capacityBytes = 0;

  await user.press(screen.getByRole('button', { name: 'Download “The broken pot”' }));

  expect(await screen.findByText('The phone is full. Free up some space.')).toBeVisible();
});

test('a failed update says that the old version still works', async () => {
  await renderTopic({ downloads: [buildFailedDownload({ readyVersion: 1 })] });

  expect(screen.getByText('Update failed. The old version still works.')).toBeVisible();
});

test('a topic without lessons says so', async () => {
  await renderTopic({ lessonSummaries: [buildLessonSummary({ topicId: 2 })] });

  expect(screen.getByText('No lessons here yet')).toBeVisible();
});
