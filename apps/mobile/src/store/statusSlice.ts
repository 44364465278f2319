import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ErrorCode } from '../api/errors';
import type { LocalDay } from '../domain/types';
import type { ConnectionState } from '../services';

export interface StatusState {
  today: LocalDay;
  connection: ConnectionState;
  /** Whether the last request received a response. */
  isApiReachable: boolean;
  isSyncing: boolean;
  syncErrorCode: ErrorCode | null;
  /** A failure that happened outside any screen. Each is a new object, and is shown once. */
  notice: { code: ErrorCode } | null;
}

const initialState: StatusState = {
  today: { date: '1970-01-01', utcOffsetMinutes: 0 },
  connection: { isConnected: true, isUnmeteredWifi: false },
  isApiReachable: true,
  isSyncing: false,
  syncErrorCode: null,
  notice: null,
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
    syncEnded(state, { payload }: PayloadAction<ErrorCode | null>) {
      state.isSyncing = false;
      state.syncErrorCode = payload;
    },
    noticeRaised(state, { payload }: PayloadAction<ErrorCode>) {
      state.notice = { code: payload };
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
} = statusSlice.actions;
