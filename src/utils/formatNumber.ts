import { toFraction } from './exact';

const SEPARATORS = {
  vi: { group: '.', decimal: ',' },
  en: { group: ',', decimal: '.' },
} as const;
const MINUS_SIGN = '−';
const NO_BREAK_SPACE = '\u00a0';

export type NumberLanguage = keyof typeof SEPARATORS;

/** Formats with exactly `fractionDigits` decimals, rounded half up: `1.234,50` in Vietnamese. */
export function formatDecimal(
  value: number,
  language: NumberLanguage,
  fractionDigits: number,
): string {
  const { group, decimal } = SEPARATORS[language];
  const scaledMagnitude = toFraction(Math.abs(value))
    .mul(10 ** fractionDigits)
    .round();
  const digits = scaledMagnitude.n.toString().padStart(fractionDigits + 1, '0');
  const decimalIndex = digits.length - fractionDigits;
  const sign = value < 0 && !scaledMagnitude.equals(0) ? MINUS_SIGN : '';
  const wholePart = digits.slice(0, decimalIndex).replace(/\B(?=(\d{3})+$)/g, group);
  return sign + wholePart + (fractionDigits > 0 ? decimal + digits.slice(decimalIndex) : '');
}

/** Formats with thousands separators: `12.960` in Vietnamese, `12,960` in English. */
export function formatInteger(value: number, language: NumberLanguage): string {
  return formatDecimal(value, language, 0);
}

/** Formats VND as `12.960.000 ₫`, with a no-break space before the symbol. */
export function formatMoney(amount: number, language: NumberLanguage): string {
  return `${formatInteger(amount, language)}${NO_BREAK_SPACE}₫`;
}

/** Formats without grouping or trailing zeros, so that `parseDecimal` reads it back: `1,25`. */
export function formatPlainDecimal(value: number, language: NumberLanguage): string {
  return String(value).replace('.', SEPARATORS[language].decimal);
}
