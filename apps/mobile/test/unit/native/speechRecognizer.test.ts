import { EventEmitter } from 'node:events';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { NativeSpeechRecognizer } from '../../../src/services/native/speechRecognizer';
import { STOP_TIMEOUT_MS } from '../../../src/services/native/speechSession';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: {} }));

function createRecognizer({
  os = 'android',
  version = 34,
  locales = ['en-IN', 'hi-IN'],
  installedLocales = ['en-IN', 'hi-IN'],
} = {}) {
  const events = new EventEmitter();
  Object.assign(Platform, { OS: os, Version: version });
  const nativeModule = Object.assign(ExpoSpeechRecognitionModule, {
    getSupportedLocales: jest.fn(async () => ({ locales, installedLocales })),
    getMicrophonePermissionsAsync: jest.fn(),
    start: jest.fn(),
    stop: jest.fn(),
    abort: jest.fn(),
    addListener(name, handler) {
      events.on(name, handler);
      return { remove: () => events.off(name, handler) };
    },
  });
  const listener = { onResult: jest.fn(), onEnd: jest.fn(), onError: jest.fn() };
  return { recognizer: new NativeSpeechRecognizer(), nativeModule, events, listener };
}

async function startListening() {
  const fixture = createRecognizer();
  await fixture.recognizer.start(fixture.listener);
  fixture.events.emit('audiostart');
  return fixture;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('availability', () => {
  test.each([
    ['available', { os: 'ios', installedLocales: ['hi-IN'] }],
    ['available', { installedLocales: ['en-IN'] }],
    ['downloadable', { installedLocales: ['en-US'] }],
    ['unavailable', { os: 'ios', installedLocales: ['en-US'] }],
    ['unavailable', { locales: ['en-US'], installedLocales: ['en-US'] }],
    ['unavailable', { version: 32 }],
  ])('is %s for %j', async (expected, device) => {
    expect(await createRecognizer(device).recognizer.getAvailability()).toBe(expected);
  });

  test('is unavailable when the locale query fails', async () => {
    const { recognizer, nativeModule } = createRecognizer();
    nativeModule.getSupportedLocales.mockRejectedValue(new Error('error_14'));

    expect(await recognizer.getAvailability()).toBe('unavailable');
  });
});

test.each([
  ['granted', { granted: true, canAskAgain: true }],
  ['undetermined', { granted: false, canAskAgain: true }],
  ['denied', { granted: false, canAskAgain: false }],
])('the permission is %s for %j', async (expected, response) => {
  const { recognizer, nativeModule } = createRecognizer();
  nativeModule.getMicrophonePermissionsAsync.mockResolvedValue(response);

  expect(await recognizer.getPermission()).toBe(expected);
});

describe('start', () => {
  test('requires on-device recognition in Hindi, without a recording', async () => {
    const { nativeModule } = await startListening();

    expect(nativeModule.start).toHaveBeenCalledWith({
      lang: 'hi-IN',
      requiresOnDeviceRecognition: true,
      continuous: true,
      interimResults: true,
      maxAlternatives: 1,
    });
  });

  test.each([
    { version: 32 },
    { installedLocales: [] },
    { os: 'ios', installedLocales: ['en-US'] },
  ])('rejects without opening the microphone for %j', async (device) => {
    const { recognizer, nativeModule, listener } = createRecognizer(device);

    await expect(recognizer.start(listener)).rejects.toThrow('no on-device model');
    expect(nativeModule.start).not.toHaveBeenCalled();
  });

  test.each(['abort', 'stop'])('does not open the microphone after an early %s', async (method) => {
    const { recognizer, nativeModule, listener } = createRecognizer();

    const completion = recognizer.start(listener);
    recognizer[method]();
    await completion;

    expect(nativeModule.start).not.toHaveBeenCalled();
  });
});

describe('a session', () => {
  test('delivers the result that follows stop, then ends once', async () => {
    const { recognizer, events, listener } = await startListening();

    recognizer.stop();
    events.emit('result', { isFinal: true, results: [{ transcript: 'सत्यं वद' }] });
    events.emit('end');
    jest.advanceTimersByTime(STOP_TIMEOUT_MS);

    expect(listener.onResult.mock.calls).toEqual([['सत्यं वद', true]]);
    expect(listener.onEnd).toHaveBeenCalledTimes(1);
  });

  test.each(['no-speech', 'speech-timeout'])('treats %s as an ordinary end', async (error) => {
    const { events, listener } = await startListening();

    events.emit('error', { error });
    events.emit('end');

    expect(listener.onEnd).toHaveBeenCalledTimes(1);
    expect(listener.onError).not.toHaveBeenCalled();
  });

  test('reports a failure instead of an end', async () => {
    const { events, listener } = await startListening();

    events.emit('error', { error: 'service-not-allowed' });
    events.emit('end');

    expect(listener.onError).toHaveBeenCalledTimes(1);
    expect(listener.onEnd).not.toHaveBeenCalled();
  });

  test('delivers nothing after abort', async () => {
    const { recognizer, events, listener } = await startListening();

    recognizer.abort();
    events.emit('result', { isFinal: true, results: [{ transcript: 'सत्यं वद' }] });
    events.emit('end');

    expect(listener.onResult).not.toHaveBeenCalled();
    expect(listener.onEnd).not.toHaveBeenCalled();
  });

  test('ignores the late events of an aborted session', async () => {
    const { recognizer, events, listener } = await startListening();

    await recognizer.start(listener);
    events.emit('error', { error: 'aborted' });
    events.emit('end');

    expect(listener.onEnd).not.toHaveBeenCalled();
    expect(listener.onError).not.toHaveBeenCalled();
  });

  test('closes the microphone when the service does not answer stop', async () => {
    const { recognizer, nativeModule, listener } = await startListening();

    recognizer.stop();
    jest.advanceTimersByTime(STOP_TIMEOUT_MS);

    expect(nativeModule.abort).toHaveBeenCalledTimes(1);
    expect(listener.onEnd).toHaveBeenCalledTimes(1);
  });
});
