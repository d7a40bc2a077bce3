import { type Language, LANGUAGES } from './library';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export const LANGUAGE_PREFERENCES = ['system', ...LANGUAGES] as const;
export type LanguagePreference = (typeof LANGUAGE_PREFERENCES)[number];

/** Follows the first supported tag of `systemLanguageTags` (BCP 47), and otherwise English. */
export function resolveLanguage(
  preference: LanguagePreference,
  systemLanguageTags: readonly string[],
): Language {
  if (preference !== 'system') {
    return preference;
  }
  const supportedLanguages = systemLanguageTags.flatMap((tag) => {
    const languageCode = tag.toLowerCase().split(/[-_]/)[0].replace('yue', 'zh');
    return LANGUAGES.filter((language) => language === languageCode);
  });
  return supportedLanguages[0] ?? 'en';
}
