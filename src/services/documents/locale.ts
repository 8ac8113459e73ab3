import dayjs from 'dayjs';
import type { TFunction } from 'i18next';

import type { Language } from '../api/records';
import { documents as englishLabels } from '../i18n/en/documents';
import { createI18n } from '../i18n/i18n';
import { documents as vietnameseLabels } from '../i18n/vi/documents';

/** A document's language, which is independent of the app's. */
export interface Locale {
  language: Language;
  t: TFunction;
  /** The fixed texts. Sheets that repeat for every door read these, because `t` is far slower. */
  labels: typeof vietnameseLabels;
}

export function createLocale(language: Language): Locale {
  const labels = language === 'en' ? englishLabels : vietnameseLabels;
  return { language, labels, t: createI18n(language).getFixedT(language) };
}

export function formatTimestamp(isoTime: string): string {
  return dayjs(isoTime).format('DD/MM/YYYY HH:mm');
}
