import { AudioContext } from 'react-native-audio-api';
import { NativeAudioPlayer } from '../../../src/services/native/audioPlayer';
import { FakeLifecycle } from '../../fakes';

jest.mock('react-native-audio-api', () => ({ AudioContext: jest.fn() }));
jest.mock('../../../src/services/native/soundEffects', () => ({
  SOUND_EFFECT_ASSETS: { correct: 1 },
}));

const STORY_URI = 'file:///media/story.mp3';

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

function createPlayer() {
  const sources = [];
  const context = {
    currentTime: 100,
    state: 'suspended',
    decodeAudioData: jest.fn(async (_uri) => ({ duration: 60 })),
    resume: async () => Object.assign(context, { state: 'running' }),
    suspend: async () => Object.assign(context, { state: 'suspended' }),
    createBufferSource(options) {
      const source = {
        options,
        playbackRate: {},
        connect: jest.fn(),
        start: jest.fn(),
        stop: jest.fn((when) => when === undefined && source.onEnded?.()),
      };
      sources.push(source);
      return source;
    },
  };
  jest.mocked(AudioContext).mockImplementation(() => context);
  const lifecycle = new FakeLifecycle();
  return { player: new NativeAudioPlayer(lifecycle), context, sources, lifecycle };
}

test('a playback ends with its source', async () => {
  const { player, sources } = createPlayer();
  const playback = player.play(STORY_URI);
  await flushPromises();

  sources[0].onEnded();

  expect(await playback.completion).toBe('ended');
});

test('a new playback stops the previous one', async () => {
  const { player, sources } = createPlayer();
  const playback = player.play(STORY_URI);
  await flushPromises();

  player.play('file:///media/verse.mp3');

  expect(await playback.completion).toBe('stopped');
  expect(sources[0].stop).toHaveBeenCalled();
});

test('a slow segment keeps its pitch and lasts longer', async () => {
  const { player, sources } = createPlayer();

  player.play(STORY_URI, { startSeconds: 2, endSeconds: 5, rate: 0.75 });
  await flushPromises();

  expect(sources[0].options).toEqual({ pitchCorrection: true });
  expect(sources[0].start).toHaveBeenCalledWith(100, 2);
  expect(sources[0].stop).toHaveBeenCalledWith(104);
});

test('suspending during decoding starts neither the track nor an effect', async () => {
  const { player, context, sources } = createPlayer();
  player.play(STORY_URI);
  player.playEffect('correct');

  await player.suspend();
  await flushPromises();

  expect(sources).toEqual([]);
  expect(context.state).toBe('suspended');
});

test('the first playback after resume restarts the context', async () => {
  const { player, context } = createPlayer();
  await player.suspend();

  await player.resume();
  player.play(STORY_URI);
  await flushPromises();

  expect(context.state).toBe('running');
});

test('playback stops when the app leaves the foreground', async () => {
  const { player, lifecycle } = createPlayer();
  const playback = player.play(STORY_URI);
  await flushPromises();

  lifecycle.setForeground(false);

  expect(await playback.completion).toBe('stopped');
});

test('a file that cannot be decoded rejects the playback', async () => {
  const { player, context } = createPlayer();
  context.decodeAudioData.mockRejectedValue(new Error('Failed to decode audio data.'));

  await expect(player.play(STORY_URI).completion).rejects.toThrow('Failed to decode');
});

test('only the two most recently used tracks stay decoded', async () => {
  const { player, context } = createPlayer();

  for (const uri of ['a', 'b', 'a', 'c', 'a', 'b']) await player.getDurationSeconds(uri);

  expect(context.decodeAudioData.mock.calls.flat()).toEqual(['a', 'b', 'c', 'b']);
});
