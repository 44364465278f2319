import { NetworkError } from '../../src/api/errors';
import { REQUEST_TIMEOUT_MS, Transport } from '../../src/api/transport';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** As on Android when the connection drops after the headers: text() ignores the signal. */
function sendWithStalledBody() {
  const fetch = async () => ({ status: 200, text: () => new Promise(() => {}) });
  const transport = new Transport(fetch, () => {});
  const outcome = transport
    .send({ url: 'http://localhost/me', method: 'GET' })
    .catch((error) => error);
  return { transport, outcome };
}

test('a body that never arrives ends at the timeout', async () => {
  const { outcome } = sendWithStalledBody();

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await outcome).toBeInstanceOf(NetworkError);
});

test('a request can be cancelled while it waits for its body', async () => {
  const { transport, outcome } = sendWithStalledBody();

  transport.cancelRequests();

  expect(await outcome).toBeInstanceOf(NetworkError);
});
