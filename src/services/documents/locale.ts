import dayjs from 'dayjs';
import type { TFunction } from 'i18next';

import type { Language } from '../api/records';
import { createI18n } from '../i18n/i18n';

/** A document's language, which is independent of the app's. */
export interface Locale {
  language: Language;
  t: TFunction;
}

export function createLocale(language: Language): Locale {
  return { language, t: createI18n(language).getFixedT(language) };
}

export function formatTimestamp(isoTime: string): string {
  return dayjs(isoTime).format('DD/MM/YYYY HH:mm');
}
