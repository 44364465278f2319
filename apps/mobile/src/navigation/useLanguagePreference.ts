import { useEffect, useState } from 'react';
import { i18n, type Language } from '../i18n';
import { runInBackground, type Runtime } from '../store/createRuntime';
import { selectPreferences } from '../store/selectors/session';
import { saveLanguage } from '../store/thunks/preferences';

/** Keeps i18next and the stored language equal. Returns false until that has been applied once. */
export function useLanguagePreference({ store, dependencies }: Runtime): boolean {
  const [isApplied, setIsApplied] = useState(false);

  useEffect(() => {
    const getStoredLanguage = (): Language | undefined =>
      selectPreferences(store.getState()).language;
    const deviceLanguage = dependencies.services.system.locale.startsWith('hi') ? 'hi' : 'en';
    let hasStoredLanguage = getStoredLanguage() !== undefined;
    i18n.changeLanguage(getStoredLanguage() ?? deviceLanguage);
    setIsApplied(true);

    const handleLanguageChanged = (language: Language): void => {
      hasStoredLanguage = true;
      runInBackground(store, saveLanguage(language));
    };
    i18n.on('languageChanged', handleLanguageChanged);
    // Unless the user has chosen a language, the first sign-in brings that of the account.
    const unsubscribe = store.subscribe(() => {
      const language = getStoredLanguage();
      if (!hasStoredLanguage && language) i18n.changeLanguage(language);
    });
    return () => {
      i18n.off('languageChanged', handleLanguageChanged);
      unsubscribe();
    };
  }, [store, dependencies]);

  return isApplied;
}
