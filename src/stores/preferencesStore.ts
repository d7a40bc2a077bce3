import * as v from 'valibot';

import {
  LANGUAGE_PREFERENCES,
  type LanguagePreference,
  THEME_PREFERENCES,
  type ThemePreference,
} from '@/domain/preferences';

import { createPersistedStore } from './persistedStore';

export const usePreferencesStore = createPersistedStore({
  key: 'preferences',
  schema: v.object({
    language: v.picklist(LANGUAGE_PREFERENCES),
    theme: v.picklist(THEME_PREFERENCES),
  }),
  initialState: { language: 'system', theme: 'system' },
});

export function setLanguagePreference(language: LanguagePreference): void {
  usePreferencesStore.setState({ language });
}

export function setThemePreference(theme: ThemePreference): void {
  usePreferencesStore.setState({ theme });
}
