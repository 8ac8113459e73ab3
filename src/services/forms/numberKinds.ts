import {
  formatInteger,
  formatPlainDecimal,
  hasThousandsGrouping,
  parseDecimal,
  parseLengthMm,
  parseMoney,
  parseWholeNumber,
} from '../../utils';
import type { Language } from '../api/records';

/**
 * A `decimal` stays far below 1000, so its `1.257` is a fraction. A `measure` can pass 1000, and an
 * amount can be typed into a `percent` by mistake, so both refuse `1.200` as ambiguous.
 */
export type NumberKind = 'money' | 'length' | 'integer' | 'decimal' | 'measure' | 'percent';

function parseUnambiguousDecimal(text: string): number | null {
  return hasThousandsGrouping(text) ? null : parseDecimal(text);
}

const PARSERS: Record<NumberKind, (text: string) => number | null> = {
  money: parseMoney,
  length: parseLengthMm,
  integer: parseWholeNumber,
  decimal: parseDecimal,
  measure: parseUnambiguousDecimal,
  percent: parseUnambiguousDecimal,
};

export function parseFieldNumber(kind: NumberKind, text: string): number | null {
  return PARSERS[kind](text);
}

/** Formats `value` as the text of a field, which `parseFieldNumber` reads back unchanged. */
export function formatFieldNumber(
  kind: NumberKind,
  value: number | null,
  language: Language,
): string {
  if (value === null) return '';
  if (kind === 'money') return formatInteger(value, language);
  const text = formatPlainDecimal(value, language);
  return kind === 'measure' && hasThousandsGrouping(text) ? `${text}0` : text;
}
