import { getErrorCode } from '../../api/errors';
import { TABLE_NAMES } from '../../database/tables';
import type { Language, User } from '../../domain/types';
import type { RequestCredential } from '../../services';
import { onlineApi } from '../onlineApi';
import { profileReset } from '../profileSlice';
import { selectAccount, selectAuthState } from '../selectors/session';
import { noticeRaised } from '../statusSlice';
import type { AppThunk } from '../store';
import { writeLanguage, writePreferences } from './preferences';

export function startBackgroundWork(): AppThunk {
  return async (_dispatch, _getState, { syncLoop, downloadQueue }) => {
    syncLoop.start();
    await downloadQueue.start();
  };
}

export function stopBackgroundWork(): AppThunk {
  return async (_dispatch, _getState, { syncLoop, downloadQueue }) => {
    await syncLoop.stop();
    await downloadQueue.stop();
  };
}

/** Leaves only the preferences of the installation. */
export function eraseLocalData(): AppThunk {
  return async (dispatch, _getState, { api, localData, mediaStore, services }) => {
    await dispatch(stopBackgroundWork());
    // The database goes first: a start without an account repeats the remaining steps.
    await localData.runInTransaction(async (tables) => {
      for (const table of TABLE_NAMES) {
        if (table !== 'preferences') await tables[table].removeAll();
      }
      await writePreferences(tables, { isReminderEnabled: false });
    });
    dispatch(profileReset());
    dispatch(onlineApi.util.resetApiState());
    await Promise.all([
      api.clearTokens(),
      mediaStore.removeAllFiles(),
      services.reminders.cancel(),
      services.system.clearCaches(),
    ]);
  };
}

/** Does nothing if the user cancels. `uiLanguage` is the language on the screen. */
export function signIn(requestCredential: RequestCredential, uiLanguage: Language): AppThunk {
  return async (dispatch, getState, { api, localData, clock }) => {
    const { nonce } = await api.requestWithoutToken((http) => http.POST('/auth/nonce'));
    const credential = await requestCredential(nonce);
    if (!credential) return;
    const { user, serverTime, ...tokens } = await api.requestWithoutToken((http) =>
      http.POST('/auth/apple', { body: { ...credential, nonce, uiLanguage } }),
    );
    const serverOffsetMs = clock.measureOffsetMs(serverTime);

    const previousAccount = selectAccount(getState());
    if (previousAccount && previousAccount.id !== user.id) await dispatch(eraseLocalData());
    await api.setTokens(tokens);
    await localData.runInTransaction(async (tables) => {
      const account = await tables.account.get();
      const consentVersion = account?.consentVersion ?? user.consentVersion;
      await tables.account.put({ ...user, consentVersion, isSessionExpired: false });
      await tables.syncState.put({ ...(await tables.syncState.get()), serverOffsetMs });
      await writeLanguage(tables, (await tables.preferences.get())?.language ?? user.uiLanguage);
    });
    await dispatch(startBackgroundWork());
  };
}

export function chooseRole(role: 'parent' | 'teacher'): AppThunk {
  return async (_dispatch, _getState, { api, localData, syncLoop }) => {
    let user: User;
    try {
      user = await api.request((http) => http.PATCH('/me', { body: { role } }));
    } catch (error) {
      // Another phone has chosen in the meantime.
      if (getErrorCode(error) !== 'role_already_set') throw error;
      user = await api.request((http) => http.GET('/me'));
    }
    await localData.runInTransaction(async (tables) => {
      const account = await tables.account.get();
      if (account) await tables.account.put({ ...account, role: user.role });
    });
    syncLoop.refresh();
  };
}

/** Returns to Welcome. Local data and the outbox stay, for the same account to sign in again. */
export function expireSession(): AppThunk {
  return async (dispatch, getState, { api, localData }) => {
    if (selectAuthState(getState()) === 'signedOut') return;
    await dispatch(stopBackgroundWork());
    await localData.runInTransaction(async (tables) => {
      const account = await tables.account.get();
      if (account) await tables.account.put({ ...account, isSessionExpired: true });
    });
    dispatch(profileReset());
    dispatch(noticeRaised('unauthorized'));
    await api.clearTokens();
  };
}

/** Erases unsent changes too, so warn first if selectUnsentCount is not 0. Works offline. */
export function signOut(): AppThunk {
  return async (dispatch, _getState, { api }) => {
    const tokens = await api.getTokens().catch(() => null);
    await dispatch(eraseLocalData());
    if (!tokens) return;
    // A refresh token that cannot be revoked now is no longer stored anywhere, and expires.
    const body = { refreshToken: tokens.refreshToken };
    api.requestWithoutToken((http) => http.POST('/auth/sign-out', { body })).catch(() => {});
  };
}

/** Needs a connection. */
export function deleteAccount(): AppThunk {
  return async (dispatch, _getState, { api }) => {
    await api.request((http) => http.DELETE('/me'));
    await dispatch(eraseLocalData());
  };
}

/** Syncs at once and checks for new content. It never rejects: see selectSyncErrorCode. */
export function refreshData(): AppThunk {
  return (_dispatch, _getState, { syncLoop, downloadQueue }) => {
    downloadQueue.retryOfflineDownloads();
    return syncLoop.refresh();
  };
}
