import type { TFunction } from 'i18next';

import type { Language } from '@/domain/library';
import type { Formatters } from '@/i18n/formatters';
import { i18n } from '@/i18n/i18n';
import { useFormatters } from '@/i18n/useFormatters';

import { createLibraryFormatters, type LibraryFormatters } from '../libraryFormatters';

const NAMESPACES: ['library', 'common'] = ['library', 'common'];

export type LibraryText = Formatters & LibraryFormatters & { t: TFunction<typeof NAMESPACES> };

const textByLanguage: Partial<Record<Language, LibraryText>> = {};

function createLibraryText(formatters: Formatters): LibraryText {
  const t = i18n.getFixedT(formatters.language, NAMESPACES);
  return { t, ...formatters, ...createLibraryFormatters(t, formatters) };
}

/** The translation function and every formatter that the library detail uses. */
export function useLibraryText(): LibraryText {
  const formatters = useFormatters();
  return (textByLanguage[formatters.language] ??= createLibraryText(formatters));
}
