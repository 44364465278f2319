import { act, screen, waitFor } from '@testing-library/react-native';
import { buildLesson, buildTrack } from '../../support/builders';
import { pressButton, renderLesson } from '../../support/renderLesson';

const timing = `WEBVTT

00:00.000 --> 00:00.200
सत्यं <00:00.100>वद

00:01.000 --> 00:03.000
धर्मं <00:02.000>चर
`;
const lesson = buildLesson({ verseAudio: buildTrack('verse', { timing }) });
const renderVerse = () => renderLesson({ lesson, step: 3 });

test('the word table has the transliteration and the meaning of each word', async () => {
  await renderVerse();

  expect(screen.getByText('satyam')).toBeOnTheScreen();
  expect(screen.getByText('the truth')).toBeOnTheScreen();
});

test('the context of a verse is shown', async () => {
  const context = { verseContextHi: 'प्रसंग।', verseContextEn: 'A teacher says farewell.' };

  await renderLesson({ lesson: buildLesson(context), step: 3 });

  expect(screen.getByText('A teacher says farewell.')).toBeOnTheScreen();
});

test.each([
  ['Listen', 1],
  ['Slow', 0.75],
])('"%s" plays at rate %d', async (name, rate) => {
  const { user, audioPlayer } = await renderVerse();

  await pressButton(user, name);

  expect(audioPlayer.currentPlayback.options.rate).toBe(rate);
});

test('the word that is being chanted is highlighted', async () => {
  const { user, audioPlayer } = await renderVerse();
  await pressButton(user, 'Listen');

  act(() => audioPlayer.advancePlayback(1.5));

  expect(screen.getByTestId('current-word')).toHaveTextContent('धर्मं');
});

test('tapping a word plays only that word', async () => {
  const { user, audioPlayer } = await renderVerse();

  await pressButton(user, 'धर्मं');

  expect(audioPlayer.currentPlayback.options).toEqual({ startSeconds: 1, endSeconds: 2 });
});

test('listen and repeat pauses after a line, then plays the next', async () => {
  const { user, audioPlayer } = await renderVerse();
  await pressButton(user, 'Listen and repeat');

  await act(async () => audioPlayer.finishPlayback());

  expect(screen.getByText('Your turn. Say it aloud.')).toBeOnTheScreen();
  await waitFor(() => expect(audioPlayer.playbacks).toHaveLength(2), { timeout: 10_000 });
  expect(audioPlayer.currentPlayback.options).toMatchObject({ startSeconds: 1, endSeconds: 3 });
});

test('leaving the app in the pause ends listen and repeat', async () => {
  const { user, audioPlayer, lifecycle } = await renderVerse();
  await pressButton(user, 'Listen and repeat');
  await act(async () => audioPlayer.finishPlayback());

  await act(async () => lifecycle.setForeground(false));

  expect(screen.getByRole('button', { name: 'Listen and repeat' })).toBeOnTheScreen();
});

test('without timing, listen and repeat plays the whole verse before the pause', async () => {
  const { user, audioPlayer } = await renderLesson({ step: 3 });
  await pressButton(user, 'Listen and repeat');

  await act(async () => audioPlayer.finishPlayback());

  expect(audioPlayer.playbacks).toMatchObject([{ positionSeconds: 60 }]);
  expect(screen.getByText('Your turn. Say it aloud.')).toBeOnTheScreen();
});
