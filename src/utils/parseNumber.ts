/** Plain digits, or groups of three with one kind of separator: `85.000`, `85,000`, `85 000`. */
const WHOLE_NUMBER_PATTERN = /^(?:\d+|[1-9]\d{0,2}([.,\s])\d{3}(?:\1\d{3})*)$/;
const DECIMAL_PATTERN = /^[+-]?(?:\d+\.?\d*|\.\d+)$/;
const CURRENCY_SUFFIX_PATTERN = /(?:đồng|vnđ|vnd|đ|₫|d)$/;

function removeSuffix(text: string, suffixPattern: RegExp): string {
  return text.normalize('NFC').trim().toLowerCase().replace(suffixPattern, '').trim();
}

function parseFiniteNumber(text: string): number | null {
  const value = Number(text);
  // Adding 0 turns -0 into 0.
  return Number.isFinite(value) ? value + 0 : null;
}

/** Parses a non-negative integer, with or without thousands separators. */
export function parseWholeNumber(text: string): number | null {
  const trimmedText = text.trim();
  if (!WHOLE_NUMBER_PATTERN.test(trimmedText)) return null;
  return parseFiniteNumber(trimmedText.replace(/\D/g, ''));
}

/** Parses whole VND, such as `85.000 ₫`. Fractions and negative amounts give null. */
export function parseMoney(text: string): number | null {
  return parseWholeNumber(removeSuffix(text, CURRENCY_SUFFIX_PATTERN));
}

/** Parses whole millimetres, such as `1.200 mm`. `1,2` gives null: it is probably metres. */
export function parseLengthMm(text: string): number | null {
  return parseWholeNumber(removeSuffix(text, /mm$/));
}

/** Parses a signed decimal. Both `,` and `.` are decimal separators, so `1,257` is 1.257. */
export function parseDecimal(text: string): number | null {
  const plainText = removeSuffix(text, /(?:%|mm|kg\/m)$/)
    .replace(',', '.')
    .replace(/^[−–]/, '-');
  return DECIMAL_PATTERN.test(plainText) ? parseFiniteNumber(plainText) : null;
}
