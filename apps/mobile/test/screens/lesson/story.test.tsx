import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  buildChild,
  buildHomeTask,
  buildLesson,
  buildMediaFile,
  buildTrack,
} from '../../support/builders';
import { createLessonServer, pressButton, renderLesson } from '../../support/renderLesson';

const timing = `WEBVTT

00:00.000 --> 00:02.000
The pot broke.

00:03.000 --> 00:06.000
Meera told the truth.
`;
const timedLesson = buildLesson({ storyAudioEn: buildTrack('story', { timing }) });

function buildVideo(language) {
  return {
    file: buildMediaFile(`video-${language}`, 'video/mp4'),
    captions: buildMediaFile(`captions-${language}`, 'text/vtt'),
  };
}
const videoLesson = buildLesson({ videoHi: buildVideo('hi'), videoEn: buildVideo('en') });

async function renderPlayingStory(options = {}) {
  const app = await renderLesson({ step: 2, ...options });
  await pressButton(app.user, 'Play the story');
  await act(async () => app.audioPlayer.advancePlayback(4));
  return app;
}

test('the sentence that is being read is highlighted', async () => {
  await renderPlayingStory({ lesson: timedLesson });

  expect(screen.getByTestId('current-sentence')).toHaveTextContent('Meera told the truth.');
});

test('a story without timing plays without a highlight', async () => {
  const { audioPlayer } = await renderPlayingStory();

  expect(audioPlayer.currentPlayback).toBeDefined();
  expect(screen.queryByTestId('current-sentence')).toBeNull();
});

test('playback continues from where it was paused', async () => {
  const { user, audioPlayer } = await renderPlayingStory();

  await pressButton(user, 'Pause the story');
  await pressButton(user, 'Play the story');

  expect(audioPlayer.currentPlayback.options.startSeconds).toBe(4);
});

test('a screen reader moves the position by ten seconds', async () => {
  const { audioPlayer } = await renderPlayingStory();

  await act(async () =>
    fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    }),
  );

  expect(audioPlayer.currentPlayback.options.startSeconds).toBe(14);
});

function renderOfflineStory(records = {}) {
  return renderPlayingStory({
    records,
    prepare: ({ connectivity }) => act(() => connectivity.setConnection('none')),
  });
}

test('switching to Hindi offline replaces the text and the audio of the story', async () => {
  const { user, lesson, audioPlayer, getUri } = await renderOfflineStory();

  await pressButton(user, 'Switch to Hindi');

  expect(await screen.findByText(lesson.storyHi)).toBeOnTheScreen();
  expect(audioPlayer.playbacks).toMatchObject([
    { uri: getUri(lesson.storyAudioEn), state: 'stopped' },
    { uri: getUri(lesson.storyAudioHi), state: 'playing', positionSeconds: 0 },
  ]);
});

test('switching to Hindi offline in a story also changes the topics and the task', async () => {
  const { user, lesson } = await renderOfflineStory({ homeTasks: [buildHomeTask()] });

  await pressButton(user, 'Switch to Hindi');
  await pressButton(user, 'बंद करें');

  expect(await screen.findByText('विषय 2')).toBeOnTheScreen();
  expect(screen.getByText(lesson.practiceHi)).toBeOnTheScreen();
});

test.each(['Next: the verse', 'Back', 'Close'])('"%s" stops the story', async (name) => {
  const { user, audioPlayer } = await renderPlayingStory();

  await pressButton(user, name);

  expect(audioPlayer.currentPlayback).toBeUndefined();
});

test('leaving the app stops the story', async () => {
  const { lifecycle, audioPlayer } = await renderPlayingStory();

  await act(async () => lifecycle.setForeground(false));

  expect(audioPlayer.currentPlayback).toBeUndefined();
});

test('the story of a Shishu child plays by itself, once', async () => {
  const { audioPlayer } = await renderLesson({
    step: 2,
    lesson: buildLesson({ stage: 'shishu' }),
    records: { children: [buildChild({ classNumber: 1 })] },
  });

  await act(async () => audioPlayer.finishPlayback());

  expect(audioPlayer.playbacks).toMatchObject([{ state: 'ended' }]);
});

test.each([
  [true, 1],
  [false, 0],
])('isSynthesized %s shows %i voice labels', async (isSynthesized, labelCount) => {
  const lesson = buildLesson({ storyAudioEn: buildTrack('story', { isSynthesized }) });

  await renderLesson({ lesson, step: 2 });

  expect(screen.queryAllByText('Computer voice')).toHaveLength(labelCount);
});

describe('the story video', () => {
  async function renderVideo(services = { fetch: createLessonServer() }) {
    const app = await renderPlayingStory({ lesson: videoLesson, services });
    await pressButton(app.user, 'Video');
    return app;
  }
  const findVideo = () => screen.findByLabelText('Story video: The broken pot');

  test('plays from downloaded files while the audio player is suspended', async () => {
    const { audioPlayer, getUri } = await renderVideo();

    expect((await findVideo()).props).toMatchObject({
      uri: getUri(videoLesson.videoEn),
      captionsUri: getUri({ file: videoLesson.videoEn.captions }),
    });
    expect(audioPlayer.isSuspended).toBe(true);
  });

  test('returns the audio session when it ends', async () => {
    const { audioPlayer } = await renderVideo();

    fireEvent(await findVideo(), 'end');

    expect(audioPlayer.isSuspended).toBe(false);
  });

  test('explains a playback error', async () => {
    await renderVideo();

    fireEvent(await findVideo(), 'error');

    expect(screen.getByText('The video could not be played')).toBeOnTheScreen();
  });

  test('needs internet the first time', async () => {
    await renderVideo({});

    expect(await screen.findByText('Needs internet once')).toBeOnTheScreen();
  });
});
