import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Formatters } from '@/i18n/formatters';
import { useFormatters } from '@/i18n/useFormatters';

import { createLibraryFormatters, type LibraryFormatters } from '../libraryFormatters';

const NAMESPACES: ['library', 'common'] = ['library', 'common'];

export type LibraryText = Formatters & LibraryFormatters & { t: TFunction<typeof NAMESPACES> };

/** The translation function and every formatter that the library detail uses. */
export function useLibraryText(): LibraryText {
  const { t } = useTranslation(NAMESPACES);
  const formatters = useFormatters();
  return useMemo(
    () => ({ t, ...formatters, ...createLibraryFormatters(t, formatters) }),
    [t, formatters],
  );
}
