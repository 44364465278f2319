import type { ErrorCode } from '../../api/errors';
import type { Account, Preferences } from '../../domain/localRecords';
import type { LocalDay, Role } from '../../domain/types';
import type { RootState } from '../store';
import { selectRecord, selectRecords } from './records';

export const DEFAULT_PREFERENCES: Preferences = {
  areSoundEffectsEnabled: true,
  isReminderEnabled: false,
  reminderMinuteOfDay: 19 * 60,
};

type AuthState = 'signedOut' | 'needsRole' | Role;

export function selectPreferences(state: RootState): Preferences {
  return selectRecord(state, 'preferences') ?? DEFAULT_PREFERENCES;
}

export function selectAccount(state: RootState): Account | undefined {
  return selectRecord(state, 'account');
}

export function selectAuthState(state: RootState): AuthState {
  const account = selectAccount(state);
  if (!account || account.isSessionExpired) return 'signedOut';
  return account.role ?? 'needsRole';
}

/** Until the first pull, an empty list of children may only mean that they have not arrived. */
export function selectHasPulledFamily(state: RootState): boolean {
  return selectRecord(state, 'syncState')?.progressCursor !== undefined;
}

export function selectIsOffline({ status }: RootState): boolean {
  return !status.connection.isConnected || !status.isApiReachable;
}

export function selectUnsentCount(state: RootState): number {
  return selectRecords(state, 'outbox').filter(({ kind }) => kind !== 'account').length;
}

/** The unsent changes, but 0 while they are only waiting for their first request. */
export function selectStalledChangeCount(state: RootState): number {
  const isStalled = selectIsOffline(state) || state.status.hasUnsentAfterSync;
  return isStalled ? selectUnsentCount(state) : 0;
}

export function selectIsSyncing(state: RootState): boolean {
  return state.status.isSyncing;
}

export function selectSyncErrorCode(state: RootState): ErrorCode | null {
  return state.status.syncErrorCode;
}

export function selectToday(state: RootState): LocalDay {
  return state.status.today;
}

export function selectIsParentGateOpen(state: RootState): boolean {
  return state.profile.isParentGateOpen;
}
