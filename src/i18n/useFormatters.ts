import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '@/domain/library';

import { createFormatters, type Formatters } from './formatters';

export function useFormatters(): Formatters {
  const { t, i18n } = useTranslation();
  const language = i18n.language as Language;
  return useMemo(() => createFormatters(t, language), [t, language]);
}
