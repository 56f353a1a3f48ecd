import 'intl-pluralrules';
import { createInstance } from 'i18next';
import type { i18n as I18n } from 'i18next';
import { en } from './en';
import { fr } from './fr';
import type { Language } from './language';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: { en, fr },
    defaultNS: 'common',
    initAsync: false,
    // React Native renders text, not HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
