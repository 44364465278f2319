import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ErrorCode } from '../api/errors';
import type { LocalDay } from '../domain/types';
import type { ConnectionState } from '../services';
import type { CycleResult } from '../sync/syncLoop';

interface StatusState {
  today: LocalDay;
  connection: ConnectionState;
  /** Whether the last request received a response. */
  isApiReachable: boolean;
  isSyncing: boolean;
  syncErrorCode: ErrorCode | null;
  /** Whether the last sync left outbox rows waiting for a retry. */
  hasUnsentAfterSync: boolean;
  /** A failure that is waiting to be shown in a snackbar. */
  noticeCode: ErrorCode | null;
}

const initialState: StatusState = {
  today: { date: '1970-01-01', utcOffsetMinutes: 0 },
  connection: { isConnected: true, isUnmeteredWifi: false },
  isApiReachable: true,
  isSyncing: false,
  syncErrorCode: null,
  hasUnsentAfterSync: false,
  noticeCode: null,
};

export const statusSlice = createSlice({
  name: 'status',
  initialState,
  reducers: {
    todayChanged(state, { payload }: PayloadAction<LocalDay>) {
      state.today.date = payload.date;
      state.today.utcOffsetMinutes = payload.utcOffsetMinutes;
    },
    connectionChanged(state, { payload }: PayloadAction<ConnectionState>) {
      state.connection = payload;
    },
    reachabilityChanged(state, { payload }: PayloadAction<boolean>) {
      state.isApiReachable = payload;
    },
    syncStarted(state) {
      state.isSyncing = true;
    },
    syncEnded(state, { payload }: PayloadAction<CycleResult>) {
      state.isSyncing = false;
      state.syncErrorCode = payload.errorCode;
      state.hasUnsentAfterSync = payload.hasUnsentRows;
    },
    noticeRaised(state, { payload }: PayloadAction<ErrorCode>) {
      state.noticeCode = payload;
    },
    noticeShown(state) {
      state.noticeCode = null;
    },
  },
});

export const {
  todayChanged,
  connectionChanged,
  reachabilityChanged,
  syncStarted,
  syncEnded,
  noticeRaised,
  noticeShown,
} = statusSlice.actions;
