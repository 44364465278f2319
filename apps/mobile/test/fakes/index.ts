import type { SqlJsDatabase } from '../../dev/shared/sqlJsDatabase';
import type { Services } from '../../src/services';
import { FakeAudioPlayer } from './audioPlayer';
import { FakeClock } from './clock';
import { createTestDatabase } from './database';
import {
  FakeConnectivity,
  FakeLifecycle,
  FakeReminders,
  FakeSharing,
  FakeSystem,
  FakeTokenStore,
} from './device';
import { FakeFileStore } from './fileStore';
import { createSocketOpener, type FakeSocket } from './sockets';
import { FakeSpeechRecognizer } from './speechRecognizer';
import { FakeAppleSignIn, FakeVideoView } from './views';

export * from './audioPlayer';
export * from './clock';
export * from './database';
export * from './device';
export * from './fileStore';
export * from './sockets';
export * from './speechRecognizer';
export * from './views';

interface FakeServices extends Services {
  clock: FakeClock;
  database: SqlJsDatabase;
  tokenStore: FakeTokenStore;
  fileStore: FakeFileStore;
  connectivity: FakeConnectivity;
  lifecycle: FakeLifecycle;
  audioPlayer: FakeAudioPlayer;
  speechRecognizer: FakeSpeechRecognizer;
  sharing: FakeSharing;
  reminders: FakeReminders;
  system: FakeSystem;
  appleSignIn: FakeAppleSignIn;
  /** Every socket that was opened, oldest first. */
  sockets: FakeSocket[];
}

/**
 * `overrides.fetch` is the network, for both API calls and downloads. Without it, and while
 * `connectivity` has no connection, every request fails.
 */
export async function createFakeServices(
  overrides: Partial<FakeServices> = {},
): Promise<FakeServices> {
  const {
    clock = new FakeClock(),
    connectivity = new FakeConnectivity(),
    appleSignIn = new FakeAppleSignIn(),
    sockets = [],
  } = overrides;
  const fetch: Services['fetch'] = async (request) => {
    if (!overrides.fetch || !connectivity.state.isConnected) {
      throw new TypeError('Network request failed');
    }
    return overrides.fetch(request);
  };
  const fileStore = overrides.fileStore ?? new FakeFileStore(fetch);

  return {
    apiUrl: 'https://api.sankalp.test',
    sockets,
    openSocket: createSocketOpener(sockets),
    clock,
    database: overrides.database ?? (await createTestDatabase()),
    tokenStore: new FakeTokenStore(),
    fileStore,
    connectivity,
    lifecycle: new FakeLifecycle(),
    audioPlayer: new FakeAudioPlayer(fileStore),
    speechRecognizer: new FakeSpeechRecognizer(),
    sharing: new FakeSharing(fileStore),
    reminders: new FakeReminders(clock),
    system: new FakeSystem(),
    appleSignIn,
    SignInButton: appleSignIn.SignInButton,
    VideoView: FakeVideoView,
    ...overrides,
    fetch,
  };
}
