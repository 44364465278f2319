import type { Repositories } from '../../database/localData';
import type { Preferences } from '../../domain/localRecords';
import type { Language } from '../../domain/types';
import { putAndEnqueue } from '../../sync/outbox';
import { DEFAULT_PREFERENCES } from '../selectors/session';
import type { AppThunk } from '../store';
import { saveChange } from './saveChange';

export async function writePreferences(
  tables: Repositories,
  changes: Partial<Preferences>,
): Promise<void> {
  const preferences = await tables.preferences.get();
  await tables.preferences.put({ ...DEFAULT_PREFERENCES, ...preferences, ...changes });
}

/** The account's copy of the language is for mail and for the first start on a new phone. */
export async function writeLanguage(tables: Repositories, language: Language): Promise<void> {
  await writePreferences(tables, { language });
  const account = await tables.account.get();
  if (account && account.uiLanguage !== language) {
    await putAndEnqueue(tables, 'account', { ...account, uiLanguage: language });
  }
}

export function updatePreferences(changes: Partial<Omit<Preferences, 'language'>>): AppThunk {
  return (_dispatch, _getState, { localData }) =>
    localData.runInTransaction((tables) => writePreferences(tables, changes));
}

export function saveLanguage(language: Language): AppThunk {
  return saveChange((tables) => writeLanguage(tables, language));
}
