/** Plain digits, or groups of three with one kind of separator: `85.000`, `85,000`, `85 000`. */
const WHOLE_NUMBER_PATTERN = /^(?:\d+|[1-9]\d{0,2}([.,\s])\d{3}(?:\1\d{3})*)$/;
const DECIMAL_PATTERN = /^[+-]?(?:\d+\.?\d*|\.\d+)$/;
const UNIT_SUFFIX_PATTERN = /(?:%|mm|m²|m2|kg\/m)$/;
const CURRENCY_SUFFIX_PATTERN = /(?:đồng|vnđ|vnd|đ|₫|d)$/;
/** `1.200` is 1200 to a Vietnamese reader and 1.2 to an English one. */
const THOUSANDS_PATTERN = /^[1-9]\d{0,2}(?:[.,]\d{3})+$/;
/** Zero-width characters and direction marks, which text copied from a chat can carry. */
const INVISIBLE_PATTERN = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
/** Only these get NFKC, which would also turn `²` into a digit. */
const FULL_WIDTH_PATTERN = /[\uff01-\uff5e]/g;

function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(INVISIBLE_PATTERN, '')
    .replace(FULL_WIDTH_PATTERN, (character) => character.normalize('NFKC'))
    .trim()
    .toLowerCase();
}

function removeSuffix(text: string, suffixPattern: RegExp): string {
  return normalizeText(text).replace(suffixPattern, '').trim();
}

function parseFiniteNumber(text: string): number | null {
  const value = Number(text);
  // Adding 0 turns -0 into 0.
  return Number.isFinite(value) ? value + 0 : null;
}

/** Parses a non-negative integer, with or without thousands separators. */
export function parseWholeNumber(text: string): number | null {
  const plainText = normalizeText(text);
  if (!WHOLE_NUMBER_PATTERN.test(plainText)) return null;
  return parseFiniteNumber(plainText.replace(/\D/g, ''));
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
  const plainText = removeSuffix(text, UNIT_SUFFIX_PATTERN).replace(',', '.').replace(/^[−–]/, '-');
  return DECIMAL_PATTERN.test(plainText) ? parseFiniteNumber(plainText) : null;
}

/** Whether each separator in `text` can be read as a thousands separator, as in `-1.200 mm`. */
export function hasThousandsGrouping(text: string): boolean {
  return THOUSANDS_PATTERN.test(removeSuffix(text, UNIT_SUFFIX_PATTERN).replace(/^[+\-−–]/, ''));
}
