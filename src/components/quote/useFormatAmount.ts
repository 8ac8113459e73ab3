import { useLanguage } from '../../hooks/useLanguage';
import { formatMoney } from '../../utils';

/** Formats VND in the app's language, and an unknown amount as a dash. */
export function useFormatAmount(): (amount: number | null | undefined) => string {
  const language = useLanguage();
  return (amount) =>
    amount === null || amount === undefined ? '—' : formatMoney(amount, language);
}
