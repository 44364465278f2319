import { screen } from '@testing-library/react-native';
import { DEFAULT_PREFERENCES } from '../../../src/store/selectors/session';
import { buildChild, buildLesson, buildQuestion, buildTrack, TODAY } from '../../support/builders';
import { pressButton, renderLesson } from '../../support/renderLesson';

async function answerQuestions(user, labels) {
  for (const label of labels) {
    await pressButton(user, label);
    await pressButton(user, /^(Next question|Finish lesson)$/);
  }
}

test('a wrong answer shows the right one and the explanation', async () => {
  const { user } = await renderLesson({ step: 5 });

  await pressButton(user, 'Wrong');

  expect(screen.getByRole('button', { name: 'Right, right answer' })).toBeOnTheScreen();
  expect(screen.getByText('Reason 1')).toBeOnTheScreen();
});

test.each([
  [true, ['correct', 'incorrect']],
  [false, []],
])('areSoundEffectsEnabled %s plays %j', async (areSoundEffectsEnabled, expected) => {
  const preferences = [{ ...DEFAULT_PREFERENCES, areSoundEffectsEnabled }];
  const { user, audioPlayer } = await renderLesson({ step: 5, records: { preferences } });

  await answerQuestions(user, ['Right', 'Wrong']);

  expect(audioPlayer.playedEffects).toEqual(expected);
});

test('an answer counts once when the child goes back and presses it again', async () => {
  const { user, getProgress } = await renderLesson({ step: 5 });
  await answerQuestions(user, ['Right']);

  await pressButton(user, 'Back');
  await answerQuestions(user, ['Right, right answer', 'Wrong', 'Wrong']);

  expect(await screen.findByText('1 of 3 answers right')).toBeOnTheScreen();
  expect(getProgress().quizScore).toBe(33);
});

test('the answers survive a visit to the previous step', async () => {
  const { user } = await renderLesson({ step: 5 });
  await pressButton(user, 'Right');

  await pressButton(user, 'Back');
  await pressButton(user, 'I resolve to do this');
  await pressButton(user, 'Next');

  expect(await screen.findByText('Prompt 2?')).toBeOnTheScreen();
});

test('passing the quiz lights the lamp and lists its points', async () => {
  const { user, getPoints } = await renderLesson({ step: 5 });

  await answerQuestions(user, ['Right', 'Right', 'Wrong']);

  expect(await screen.findByText('Your lamp is lit!')).toBeOnTheScreen();
  expect(screen.getByText('+3')).toBeOnTheScreen();
  expect(getPoints()).toBe(3);
});

test('points that were earned before are not listed again', async () => {
  const { user } = await renderLesson({ step: 5, progress: { quizScore: 100 } });

  await answerQuestions(user, ['Right', 'Right', 'Right']);

  await screen.findByText('3 of 3 answers right');
  expect(screen.queryByText('+3')).toBeNull();
});

test('a lamp that is already lit is not lit again', async () => {
  const lampDates = [{ childId: 'child-1', date: TODAY }];
  const { user } = await renderLesson({ step: 5, records: { lampDates } });

  await answerQuestions(user, ['Wrong', 'Wrong', 'Wrong']);

  expect(await screen.findByRole('heading', { name: 'Lesson complete' })).toBeOnTheScreen();
});

test('Continue returns to Home', async () => {
  const { user } = await renderLesson({ step: 5 });
  await answerQuestions(user, ['Wrong', 'Wrong', 'Wrong']);

  await pressButton(user, 'Continue');

  expect(await screen.findByText('Every lesson is done!')).toBeOnTheScreen();
});

describe('for a Shishu child', () => {
  const questions = [1, 2, 3].map((number) =>
    buildQuestion(number, { promptAudioEn: buildTrack(`prompt-${number}`) }),
  );
  const lesson = buildLesson({ stage: 'shishu', questions, practiceAudioEn: buildTrack('line') });
  const records = { children: [buildChild({ classNumber: 1 })] };

  test('the practice line is read aloud', async () => {
    const { audioPlayer, getUri } = await renderLesson({ lesson, records, step: 4 });

    expect(audioPlayer.currentPlayback.uri).toBe(getUri(lesson.practiceAudioEn));
  });

  test('each prompt is read aloud until it is answered', async () => {
    const { user, audioPlayer, getUri } = await renderLesson({ lesson, records, step: 5 });

    await answerQuestions(user, ['Right']);

    expect(audioPlayer.playbacks).toMatchObject([
      { uri: getUri(questions[0].promptAudioEn), state: 'stopped' },
      { uri: getUri(questions[1].promptAudioEn), state: 'playing' },
    ]);
  });
});
