import { formatPlainDecimal } from '../../utils';
import type { QuoteContent } from '../api/records';
import type { Locale } from './locale';

/** Returns the rows above a quote's total. Their amounts add up to it. */
export function listQuoteTotalRows(
  content: QuoteContent,
  { t, language }: Pick<Locale, 't' | 'language'>,
): { label: string; amount: number }[] {
  const { subtotal, extraCharges, discountAmount, vatPct, vatAmount } = content;
  const rows = [{ label: t('documents.quote.subtotal'), amount: subtotal }, ...extraCharges];
  if (discountAmount !== 0) {
    const label = t(discountAmount > 0 ? 'documents.quote.discount' : 'documents.quote.adjustment');
    rows.push({ label, amount: -discountAmount });
  }
  if (vatPct !== null) {
    const label = t('documents.quote.vat', { percent: formatPlainDecimal(vatPct, language) });
    rows.push({ label, amount: vatAmount });
  }
  return rows;
}
