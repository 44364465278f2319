import { migrateDatabase } from '../database/migrations';
import type { ConnectionState, Services } from '../services';
import { createRuntime, runInBackground, type Runtime } from './createRuntime';
import { onlineApi } from './onlineApi';
import { parentGateLocked } from './profileSlice';
import { snapshotLoaded } from './recordsSlice';
import { selectAccount, selectAuthState } from './selectors/session';
import { connectionChanged, todayChanged } from './statusSlice';
import { awardCards } from './thunks/cards';
import { advanceOverdueAttempts } from './thunks/contestAttempts';
import {
  eraseLocalData,
  refreshData,
  startBackgroundWork,
  stopBackgroundWork,
} from './thunks/session';

const TIME_CHECK_INTERVAL_MS = 10_000;

interface StartedRuntime extends Runtime {
  stop(): Promise<void>;
}

/** Follows the connection, the foreground state and the time. Returns a function that stops. */
function watchDevice({ store, dependencies }: Runtime): () => void {
  const { services, clock, downloadQueue } = dependencies;
  const applyCurrentTime = (): void => {
    store.dispatch(todayChanged(clock.getToday()));
    runInBackground(store, advanceOverdueAttempts());
  };
  const handleConnection = (connection: ConnectionState): void => {
    store.dispatch(connectionChanged(connection));
    if (!connection.isUnmeteredWifi) downloadQueue.pauseUpdates();
    if (!connection.isConnected) return;
    store.dispatch(onlineApi.internalActions.onOnline());
    runInBackground(store, refreshData());
  };
  const handleLifecycle = (isForeground: boolean): void => {
    if (isForeground) {
      applyCurrentTime();
      store.dispatch(onlineApi.internalActions.onFocus());
      runInBackground(store, refreshData());
    } else {
      store.dispatch(parentGateLocked());
      store.dispatch(onlineApi.internalActions.onFocusLost());
    }
  };

  applyCurrentTime();
  const timeCheckTimer = setInterval(applyCurrentTime, TIME_CHECK_INTERVAL_MS);
  const unsubscribeConnectivity = services.connectivity.subscribe(handleConnection);
  const unsubscribeLifecycle = services.lifecycle.subscribe(handleLifecycle);
  return () => {
    clearInterval(timeCheckTimer);
    unsubscribeConnectivity();
    unsubscribeLifecycle();
  };
}

/** Resolves once Redux holds the stored data. It does not wait for the network. */
export async function startRuntime(services: Services): Promise<StartedRuntime> {
  const runtime = createRuntime(services);
  const { store, dependencies } = runtime;
  await migrateDatabase(services.database);
  const [snapshot, connection] = await Promise.all([
    dependencies.localData.readSnapshot(),
    services.connectivity.getState(),
    dependencies.mediaStore.loadFileList(),
  ]);
  store.dispatch(snapshotLoaded(snapshot));
  store.dispatch(connectionChanged(connection));

  // The iOS keychain survives an uninstall, and an erasure can be interrupted.
  if (!selectAccount(store.getState())) await store.dispatch(eraseLocalData());

  const stopWatchingDevice = watchDevice(runtime);
  if (selectAuthState(store.getState()) !== 'signedOut') {
    runInBackground(store, startBackgroundWork());
    runInBackground(store, awardCards());
  }
  return {
    ...runtime,
    async stop() {
      stopWatchingDevice();
      await store.dispatch(stopBackgroundWork());
      store.dispatch(onlineApi.util.resetApiState());
    },
  };
}
