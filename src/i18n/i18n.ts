import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './locales/en';
import { ja } from './locales/ja';
import { ko } from './locales/ko';
import { zh } from './locales/zh';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const RESOURCES = { ko, en, ja, zh };

export const i18n = createInstance();

// No fallback language: Hermes has no Intl.PluralRules, so i18next looks up `key_one` in every
// language, and must then use that language's plain `key` instead of the English singular.
void i18n.use(initReactI18next).init({
  resources: RESOURCES,
  lng: 'en',
  fallbackLng: false,
  defaultNS: 'common',
  // When these are absent, i18next tests each key for being a sentence on every lookup.
  keySeparator: '.',
  nsSeparator: ':',
  initAsync: false,
  interpolation: { escapeValue: false },
});
