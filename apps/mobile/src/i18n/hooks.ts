import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { Language } from '../domain/types';
import { i18n } from './instance';
import { getLocalizedField, type Localize } from './localizedText';

/** Renders the caller again when the language changes. */
export function useLanguage(): Language {
  return useTranslation(undefined, { i18n }).i18n.language === 'hi' ? 'hi' : 'en';
}

/** Returns a function with which `localize(lesson, 'title')` reads `titleHi` or `titleEn`. */
export function useLocalizedText(): Localize {
  const language = useLanguage();
  return useCallback((source, name) => getLocalizedField(source, name, language), [language]);
}
