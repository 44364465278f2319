import type { ApiClient } from '../api/apiClient';
import type { LocalData } from '../database/localData';
import type { ServerClock } from './serverClock';

export interface SyncContext {
  api: ApiClient;
  localData: LocalData;
  clock: ServerClock;
}
