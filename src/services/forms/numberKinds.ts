import {
  formatInteger,
  formatPlainDecimal,
  parseDecimal,
  parseLengthMm,
  parseMoney,
  parseWholeNumber,
} from '../../utils';
import type { Language } from '../api/records';

export type NumberKind = 'money' | 'length' | 'integer' | 'decimal' | 'percent';

const PARSERS: Record<NumberKind, (text: string) => number | null> = {
  money: parseMoney,
  length: parseLengthMm,
  integer: parseWholeNumber,
  decimal: parseDecimal,
  percent: parseDecimal,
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
  return kind === 'money' ? formatInteger(value, language) : formatPlainDecimal(value, language);
}
