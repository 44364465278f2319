import { ApiClient } from '../../../src/api/apiClient';
import { StandingsWatcher } from '../../../src/api/standingsWatcher';
import { createSocketOpener, FakeTokenStore } from '../../fakes';
import { buildProblem, createApiStub } from '../../support/apiStub';
import { buildStandings } from '../../support/contestBuilders';

const STANDINGS_ROUTE = 'GET /contests/contest-1/standings';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

async function startWatcher(respond = () => buildStandings()) {
  const getStandings = jest.fn(respond);
  const fetch = createApiStub({
    [STANDINGS_ROUTE]: getStandings,
    'POST /auth/refresh': { accessToken: 'new-access', refreshToken: 'new-refresh' },
  });
  const api = new ApiClient(
    { apiUrl: 'https://api.sankalp.test', fetch, tokenStore: new FakeTokenStore() },
    { onReachabilityChanged() {}, onAuthExpired() {}, onAccountDeleted() {} },
  );
  await api.setTokens({ accessToken: 'access', refreshToken: 'refresh' });
  const sockets = [];
  const listener = { onStandings: jest.fn(), onLiveChanged: jest.fn(), onError: jest.fn() };
  const query = { contestId: 'contest-1', childId: 'child-1' };
  const watcher = new StandingsWatcher(api, createSocketOpener(sockets), query, listener);
  watcher.start();
  await jest.advanceTimersByTimeAsync(0);
  return { watcher, sockets, listener, getStandings };
}

test('the access token is a subprotocol, and is not in the URL', async () => {
  const { sockets } = await startWatcher();

  expect(sockets).toMatchObject([
    {
      url: 'wss://api.sankalp.test/contests/contest-1/standings/live',
      protocols: ['bearer', 'access'],
    },
  ]);
});

test('a message keeps the own standing, which only the HTTP response has', async () => {
  const { sockets, listener } = await startWatcher();

  sockets[0].emitMessage(buildStandings({ entryCount: 3, own: undefined }));

  expect(listener.onStandings).toHaveBeenLastCalledWith(buildStandings({ entryCount: 3 }));
});

test('a closed socket reconnects with a refreshed token', async () => {
  const { sockets, getStandings } = await startWatcher();
  getStandings.mockReturnValueOnce(buildProblem(401, 'unauthorized'));

  sockets[0].close();
  await jest.advanceTimersByTimeAsync(1000);

  expect(sockets[1].protocols).toEqual(['bearer', 'new-access']);
});

test('the delay between failures doubles, with jitter, up to 30 s', async () => {
  const random = jest.spyOn(Math, 'random').mockReturnValue(0);
  const requestTimes = [];
  await startWatcher(() => {
    requestTimes.push(Date.now());
    return buildProblem(503, 'unavailable');
  });

  await jest.advanceTimersByTimeAsync(46_000);
  random.mockRestore();

  const delays = requestTimes.slice(1).map((timeMs, index) => timeMs - requestTimes[index]);
  expect(delays).toEqual([500, 1000, 2000, 4000, 8000, 15_000, 15_000]);
});

test('a refusal is reported and not retried', async () => {
  const { listener } = await startWatcher(() => buildProblem(404, 'not_found'));

  await jest.advanceTimersByTimeAsync(60_000);

  expect(listener.onError.mock.calls).toEqual([['not_found']]);
});

test('final standings are fetched once more, and open no further socket', async () => {
  const { sockets, getStandings } = await startWatcher();
  getStandings.mockReturnValue(buildStandings({ isFinal: true }));

  sockets[0].emitMessage(buildStandings({ isFinal: true }));
  await jest.advanceTimersByTimeAsync(60_000);

  expect(getStandings).toHaveBeenCalledTimes(2);
  expect(sockets).toMatchObject([{ isClosed: true }]);
});

test('a stopped watcher does not reconnect', async () => {
  const { watcher, sockets } = await startWatcher();

  watcher.stop();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(sockets).toMatchObject([{ isClosed: true }]);
});
