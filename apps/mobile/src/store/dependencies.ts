import type { ApiClient } from '../api/apiClient';
import type { LocalData } from '../database/localData';
import type { DownloadQueue } from '../downloads/downloadQueue';
import type { MediaStore } from '../downloads/mediaStore';
import type { Services } from '../services';
import type { ServerClock } from '../sync/serverClock';
import type { SyncLoop } from '../sync/syncLoop';

/** The `extraArgument` of every thunk. */
export interface Dependencies {
  services: Services;
  clock: ServerClock;
  api: ApiClient;
  localData: LocalData;
  syncLoop: SyncLoop;
  mediaStore: MediaStore;
  downloadQueue: DownloadQueue;
}
