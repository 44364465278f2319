import { ApiClient } from '../api/apiClient';
import { getErrorCode } from '../api/errors';
import { LocalData } from '../database/localData';
import { DownloadQueue } from '../downloads/downloadQueue';
import { MediaStore } from '../downloads/mediaStore';
import type { Services } from '../services';
import { ServerClock } from '../sync/serverClock';
import { SyncLoop } from '../sync/syncLoop';
import type { Dependencies } from './dependencies';
import { downloadProgressed, storedFilesChanged } from './mediaSlice';
import { recordsChanged } from './recordsSlice';
import { selectRecord } from './selectors/records';
import {
  noticeRaised,
  reachabilityChanged,
  syncEnded,
  syncStarted,
  todayChanged,
} from './statusSlice';
import { createAppStore, type AppStore, type AppThunk } from './store';
import { awardCards } from './thunks/cards';
import { downloadInBackground } from './thunks/downloads';
import { eraseLocalData, expireSession } from './thunks/session';

export interface Runtime {
  store: AppStore;
  dependencies: Dependencies;
}

export function runInBackground(store: AppStore, thunk: AppThunk): void {
  store
    .dispatch(thunk)
    .catch((error: unknown) => store.dispatch(noticeRaised(getErrorCode(error))));
}

/** Builds the layers below the screens, and connects their callbacks to the store. */
export function createRuntime(services: Services): Runtime {
  const clock = new ServerClock(
    services.clock,
    () => selectRecord(store.getState(), 'syncState')?.serverOffsetMs ?? 0,
  );
  const localData = new LocalData(services.database, (changes) => {
    store.dispatch(recordsChanged(changes));
    store.dispatch(todayChanged(clock.getToday()));
    runInBackground(store, awardCards());
  });
  const api = new ApiClient(services, {
    onReachabilityChanged: (isReachable) => store.dispatch(reachabilityChanged(isReachable)),
    onAuthExpired: () => runInBackground(store, expireSession()),
    onAccountDeleted: () => runInBackground(store, eraseLocalData()),
  });
  const syncLoop = new SyncLoop({ api, localData, clock }, services.clock, {
    onCycleStarted: () => store.dispatch(syncStarted()),
    onCycleEnded: (result) => store.dispatch(syncEnded(result)),
    onPulled: () => {
      downloadQueue.retryOfflineDownloads();
      runInBackground(store, downloadInBackground());
    },
    onRefusal: (code) => store.dispatch(noticeRaised(code)),
  });
  const mediaStore = new MediaStore(services.fileStore, api, (files) =>
    store.dispatch(storedFilesChanged(files)),
  );
  const downloadQueue = new DownloadQueue({
    api,
    localData,
    mediaStore,
    connectivity: services.connectivity,
    onProgress: (lessonId, fraction) => store.dispatch(downloadProgressed({ lessonId, fraction })),
  });

  const dependencies = { services, clock, api, localData, syncLoop, mediaStore, downloadQueue };
  const store: AppStore = createAppStore(dependencies);
  return { store, dependencies };
}
