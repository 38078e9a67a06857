// Hermes lacks Intl.PluralRules, without which i18next picks wrong Serbian plural forms.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/sr.js';

import { createInstance, type i18n } from 'i18next';

import { transliterateToLatin } from '@/domain/serbian-script';
import type { Locale } from '@/domain/settings';

import { ENGLISH } from './locales/en';
import { SERBIAN_CYRILLIC } from './locales/sr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ENGLISH };
  }
}

export function createI18n(locale: Locale): i18n {
  // Resources are transliterated before interpolation, so the user's own text keeps its script.
  const serbianLatin = JSON.parse(transliterateToLatin(JSON.stringify(SERBIAN_CYRILLIC)));
  const instance = createInstance();
  void instance.init({
    lng: locale,
    fallbackLng: 'en',
    initAsync: false,
    interpolation: { escapeValue: false },
    resources: {
      en: { translation: ENGLISH },
      'sr-Cyrl': { translation: SERBIAN_CYRILLIC },
      'sr-Latn': { translation: serbianLatin },
    },
  });
  return instance;
}
