import { getDownloadStatus } from '../../../src/domain/downloadStatus';

test.each([
  ['none', undefined, {}],
  ['downloading', { state: 'downloading' }, {}],
  ['waiting', { state: 'downloading' }, { isOffline: true }],
  ['ready', { state: 'ready', readyVersion: 1 }, { isOffline: true }],
  ['updating', { state: 'ready', readyVersion: 1 }, { isTransferring: true }],
  ['updating', { state: 'downloading', readyVersion: 1 }, {}],
  ['failed', { state: 'failed', failure: 'transfer' }, {}],
  ['updateFailed', { state: 'failed', failure: 'transfer', readyVersion: 1 }, {}],
  ['storageFull', { state: 'failed', failure: 'storageFull' }, {}],
])('the status is %s for %j with %j', (expected, download, transferState) => {
  expect(getDownloadStatus(download, transferState)).toBe(expected);
});
