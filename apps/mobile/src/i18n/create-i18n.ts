import 'intl-pluralrules';
import type { Language } from '@ronde/rules';
import { createInstance, type i18n } from 'i18next';
import * as en from './en';
import * as fr from './fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const resources: Record<Language, { translation: typeof en }> = {
  en: { translation: { ...en } },
  fr: { translation: { ...fr } },
};

/** Ready at once, since both languages are in the bundle. Hand it to `I18nextProvider`. */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    resources,
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    // Text is never set as HTML, so escaping would only garble names.
    interpolation: { escapeValue: false },
  });
  return instance;
}
