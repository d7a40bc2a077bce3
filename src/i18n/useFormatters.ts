import { useSyncExternalStore } from 'react';

import type { Language } from '@/domain/library';

import { createFormatters, type Formatters } from './formatters';
import { i18n } from './i18n';

const formattersByLanguage: Partial<Record<Language, Formatters>> = {};

function getFormatters(): Formatters {
  const language = i18n.language as Language;
  return (formattersByLanguage[language] ??= createFormatters(i18n.getFixedT(language), language));
}

function subscribeToLanguage(onChange: () => void): () => void {
  i18n.on('languageChanged', onChange);
  return () => i18n.off('languageChanged', onChange);
}

/** Shared by all callers: `useTranslation` copies the i18next instance for each row it mounts in. */
export function useFormatters(): Formatters {
  return useSyncExternalStore(subscribeToLanguage, getFormatters);
}
