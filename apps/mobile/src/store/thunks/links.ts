import type { Language } from '../../domain/types';
import type { AppThunk } from '../store';

export function openPrivacyPolicy(language: Language): AppThunk {
  return (_dispatch, _getState, { api, services }) =>
    services.system.openUrl(api.resolveUrl(`/privacy#${language}`));
}

export function openSystemSettings(): AppThunk {
  return (_dispatch, _getState, { services }) => services.system.openSettings();
}
