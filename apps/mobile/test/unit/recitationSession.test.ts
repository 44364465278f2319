import { RecitationSession } from '../../src/screens/speech/recitationSession';
import { FakeSpeechRecognizer } from '../fakes/speechRecognizer';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startSession(permission = 'granted') {
  const recognizer = Object.assign(new FakeSpeechRecognizer(), { permission });
  const recitations = [];
  const session = new RecitationSession(recognizer, (recitation) => recitations.push(recitation));
  session.start();
  return { recognizer, session, recitations };
}

test('segments before and 2 s after the recognizer ends are one transcript', async () => {
  const { recognizer, session, recitations } = startSession();
  recognizer.emitResult('satyam vada', false);
  recognizer.emitEnd();
  await jest.advanceTimersByTimeAsync(2000);
  recognizer.emitResult('dharmam chara');

  session.finish();
  await jest.advanceTimersByTimeAsync(0);

  expect(recitations).toEqual([{ transcript: 'satyam vada dharmam chara', hasFailed: false }]);
});

test('a partial result replaces the previous one', async () => {
  const { recognizer, session, recitations } = startSession();
  recognizer.emitResult('sat', false);
  recognizer.emitResult('satyam vada', false);

  session.finish();
  await jest.advanceTimersByTimeAsync(0);

  expect(recitations).toMatchObject([{ transcript: 'satyam vada' }]);
});

test('a restart does not extend the 30 s', async () => {
  const { recognizer } = startSession();
  await jest.advanceTimersByTimeAsync(20_000);
  recognizer.emitEnd();

  await jest.advanceTimersByTimeAsync(9999);
  expect(recognizer.isListening).toBe(true);
  await jest.advanceTimersByTimeAsync(1);
  expect(recognizer.isListening).toBe(false);
});

test('finishing before a restart completes without restarting', async () => {
  const { recognizer, session, recitations } = startSession();
  recognizer.emitEnd();

  session.finish();
  await jest.runAllTimersAsync();

  expect(recitations).toHaveLength(1);
  expect(recognizer.startCount).toBe(1);
});

test('a recognizer that ignores stop() is aborted', async () => {
  const { recognizer, session, recitations } = startSession();
  recognizer.stop = () => {};

  session.finish();
  await jest.runAllTimersAsync();

  expect(recognizer.isListening).toBe(false);
  expect(recitations).toHaveLength(1);
});

test('an error keeps what was heard before it', () => {
  const { recognizer, recitations } = startSession();
  recognizer.emitResult('satyam vada');

  recognizer.emitError();

  expect(recitations).toEqual([{ transcript: 'satyam vada', hasFailed: true }]);
});

test('a recognizer that refuses to start fails the attempt', async () => {
  const { recitations } = startSession('denied');

  await jest.advanceTimersByTimeAsync(0);

  expect(recitations).toEqual([{ transcript: '', hasFailed: true }]);
});

test('a cancelled session neither restarts nor completes', async () => {
  const { recognizer, session, recitations } = startSession();
  recognizer.emitEnd();

  session.cancel();
  await jest.runAllTimersAsync();

  expect(recognizer.startCount).toBe(1);
  expect(recitations).toEqual([]);
});
