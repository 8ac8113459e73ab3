import { createInstance, type i18n as I18n } from 'i18next';

import type { Language } from '../api/records';
import { en } from './en';
import { vi } from './vi';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof vi };
  }
}

export const LANGUAGES: readonly Language[] = ['vi', 'en'];

/** The app starts in English only on a device set to English. */
export function getDefaultLanguage(deviceLanguageCode: string | null): Language {
  return deviceLanguageCode === 'en' ? 'en' : 'vi';
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { vi: { translation: vi }, en: { translation: en } },
    initAsync: false,
    // React and the document templates escape text where they render it.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
