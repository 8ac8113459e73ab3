import { useTranslation } from 'react-i18next';

import { formatMoney } from '../utils';
import { useLanguage } from './useLanguage';

/** Formats VND in the app's language, and an unknown amount as a dash. */
export function useFormatAmount(): (amount: number | null | undefined) => string {
  const language = useLanguage();
  return (amount) =>
    amount === null || amount === undefined ? '—' : formatMoney(amount, language);
}

/** Formats VND in the app's language, and null as the notice that a catalog price is missing. */
export function useFormatPrice(): (price: number | null) => string {
  const { t } = useTranslation();
  const language = useLanguage();
  return (price) => (price === null ? t('projects.priceMissing') : formatMoney(price, language));
}
