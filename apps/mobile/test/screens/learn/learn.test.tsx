import { screen } from '@testing-library/react-native';
import { openProfile, passParentGate, renderApp } from '../../renderApp';
import { createApiStub } from '../../support/apiStub';
import {
  buildHomeTask,
  buildLesson,
  buildLessonSummary,
  buildProgress,
  NOW,
} from '../../support/builders';

const twoLessons = [
  buildLessonSummary(),
  buildLessonSummary({ id: 'lesson-2', topicId: 2, titleEn: 'The thirsty crow' }),
];

async function renderLearn(records?, serviceOverrides?) {
  const app = await renderApp(records, serviceOverrides);
  await openProfile(app.user);
  return app;
}

test('today’s lesson is the first incomplete one', async () => {
  await renderLearn({
    lessonSummaries: twoLessons,
    lessonProgress: [buildProgress({ completedAt: NOW })],
  });

  expect(screen.getByRole('button', { name: 'Start “The thirsty crow”' })).toBeVisible();
});

test('a lesson that has begun offers Continue', async () => {
  await renderLearn({ lessonProgress: [buildProgress({ stepReached: 3 })] });

  expect(screen.getByRole('button', { name: 'Continue “The broken pot”' })).toBeVisible();
});

test('the tiles and their heading count the completed lessons', async () => {
  await renderLearn({
    lessonSummaries: twoLessons,
    lessonProgress: [buildProgress({ completedAt: NOW })],
  });

  expect(screen.getByRole('button', { name: 'Topic 1, 1 of 1 lesson done' })).toBeVisible();
  expect(screen.getByText('1 of 2 lessons')).toBeVisible();
});

test('Learn says so when every lesson is done', async () => {
  await renderLearn({ lessonProgress: [buildProgress({ completedAt: NOW })] });

  expect(screen.getByText('Every lesson is done!')).toBeVisible();
});

test('a verse that was completed yesterday is offered for review', async () => {
  const { user } = await renderLearn({
    downloadedLessons: [buildLesson()],
    lessonProgress: [buildProgress({ completedAt: '2027-01-10T06:00:00Z' })],
  });

  await user.press(screen.getByRole('button', { name: 'Say this verse again, The broken pot' }));

  expect(await screen.findByText('Speak the truth. Do what is right.')).toBeVisible();
});

test('the pending resolve leads through the gate to its task', async () => {
  const { user } = await renderLearn({ homeTasks: [buildHomeTask()] });

  await user.press(screen.getByRole('button', { name: /I will tell the truth today/ }));
  expect(screen.queryByText('Own up to one mistake.')).toBeNull();
  await passParentGate(user);

  expect(await screen.findByText('Own up to one mistake.')).toBeVisible();
});

test('Learn asks for a connection if the lessons have never arrived', async () => {
  await renderLearn({ manifests: [] });

  expect(await screen.findByText('Connect to get your lessons')).toBeVisible();
});

test('Learn offers to try again if the server fails before the lessons arrive', async () => {
  await renderLearn({ manifests: [] }, { fetch: createApiStub({}) });

  expect(await screen.findByText('Lessons did not load')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeVisible();
});
