import { act, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { selectPendingHomeTasks } from '../../../src/store/selectors/progress';
import { launchApp, openProfile, renderApp } from '../../renderApp';
import { buildChild, buildHomeTask, buildLesson, buildProgress, NOW } from '../../support/builders';
import { findStep, openFirstLesson, pressButton, renderLesson } from '../../support/renderLesson';

function dragPager(translationX) {
  const events = [{ translationX: 0 }, { translationX }, { translationX }];
  act(() => fireGestureHandler(getByGestureTestId('step-pager'), events));
}

test('two children resume at their own steps after an offline restart', async () => {
  const children = [buildChild(), buildChild({ id: 'child-2', displayName: 'Kabir' })];
  const first = await renderLesson({ step: 3, records: { children } });
  await screen.findByText('Now you say it');
  await pressButton(first.user, 'Next');
  await pressButton(first.user, 'Close');
  await pressButton(first.user, 'Asha, switch profile');
  await openFirstLesson(first.user, 'Kabir');
  await pressButton(first.user, 'Hear the story');
  await first.stop();
  first.connectivity.setConnection('none');

  const { user } = await launchApp(first.services);

  await openFirstLesson(user, 'Asha');
  expect(await findStep(4)).toBeOnTheScreen();
  await pressButton(user, 'Close');
  await pressButton(user, 'Asha, switch profile');
  await openFirstLesson(user, 'Kabir');
  expect(await findStep(2)).toBeOnTheScreen();
});

test('a completed lesson starts again at step 1', async () => {
  const { user } = await renderApp({
    downloadedLessons: [buildLesson()],
    lessonProgress: [buildProgress({ stepReached: 5, completedAt: NOW })],
  });
  await openProfile(user);
  await pressButton(user, /^Topic 1, /);

  await pressButton(user, /^The broken pot, /);

  expect(await findStep(1)).toBeOnTheScreen();
});

test.each([
  [-200, 3],
  [200, 1],
  [-40, 2],
])('a drag of %i from step 2 ends at step %i', async (translationX, expectedStep) => {
  await renderLesson({ step: 2 });

  dragPager(translationX);

  expect(await findStep(expectedStep)).toBeOnTheScreen();
});

test('a drag cannot pass the questions', async () => {
  const { getProgress } = await renderLesson({ step: 5 });

  dragPager(-200);

  expect(screen.getByText('Prompt 1?')).toBeOnTheScreen();
  expect(getProgress().completedAt).toBeUndefined();
});

test('resolving creates a pending home task and earns nothing yet', async () => {
  const { user, select, getPoints } = await renderLesson({ step: 4 });

  await pressButton(user, 'I resolve to do this');

  await waitFor(() => expect(select(selectPendingHomeTasks, 'child-1')).toHaveLength(1));
  expect(getPoints()).toBe(0);
});

test('a lesson with a pending task offers no second resolve', async () => {
  await renderLesson({ step: 4, records: { homeTasks: [buildHomeTask()] } });

  expect(screen.getByText('Resolve made')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'I resolve to do this' })).toBeNull();
});

test('a reflection prompt comes with the resolve', async () => {
  const lesson = buildLesson({ reflectionHi: 'कब?', reflectionEn: 'When was it hard?' });

  await renderLesson({ lesson, step: 4 });

  expect(screen.getByText('When was it hard?')).toBeOnTheScreen();
});
