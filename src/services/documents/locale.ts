import dayjs from 'dayjs';
import type { TFunction } from 'i18next';

import { formatDecimal } from '../../utils';
import type { Language } from '../api/records';
import type { EndAngles } from '../drawing';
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

export function formatSize(size: { widthMm: number; heightMm: number }): string {
  return `${size.widthMm} × ${size.heightMm}`;
}

/** Joins the values that are present with a middle dot. */
export function joinDetails(values: readonly (string | null)[]): string {
  return values.filter(Boolean).join(' · ');
}

export function formatAngles({ startAngle, endAngle }: EndAngles): string {
  return `${startAngle}°–${endAngle}°`;
}

export function formatWeight(weightKg: number, language: Language): string {
  return `${formatDecimal(weightKg, language, 1)} kg`;
}

export function formatArea(areaMm2: number, language: Language): string {
  return formatDecimal(areaMm2 / 1_000_000, language, 2);
}
