import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';

import { resolveLanguage } from '@/domain/preferences';
import { usePreferencesStore } from '@/stores/preferencesStore';

import { i18n } from './i18n';

/** Keeps i18next on the language that the preference and the system locales resolve to. */
export function useLanguageSync(): void {
  const preference = usePreferencesStore((state) => state.language);
  const systemLanguageTags = useLocales().map((locale) => locale.languageTag);
  const language = resolveLanguage(preference, systemLanguageTags);

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);
}
