/** The group matches a complete surrogate pair, which is kept. */
const UNPRINTABLE_PATTERN =
  /([\ud800-\udbff][\udc00-\udfff])|[\x00-\x08\x0e-\x1f\x7f-\x9f\ud800-\udfff]/g;

/** Removes the control characters and lone surrogates that the server refuses or trims. */
export function removeUnprintableCharacters(text: string): string {
  return text.replace(UNPRINTABLE_PATTERN, '$1');
}

/** Cuts `text` to at most `maxLength` UTF-16 code units, without splitting an emoji. */
export function truncateText(text: string, maxLength: number): string {
  return removeUnprintableCharacters(text.slice(0, maxLength));
}

/** Compares code units, because the order of `localeCompare` differs between devices. */
export function compareText(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
