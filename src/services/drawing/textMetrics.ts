const WIDE_LETTERS = /[MWmw@%]/;
const NARROW_CHARACTERS = /[ .,:;'|!·iìíỉĩịjlI]/;
/** Characters from here on, such as CJK and emoji, are at least square. */
const FIRST_SYMBOL_CODE_POINT = 0x2000;

function estimateCharacterWidthEm(character: string): number {
  if ((character.codePointAt(0) ?? 0) >= FIRST_SYMBOL_CODE_POINT) return 1.25;
  if (WIDE_LETTERS.test(character)) return 1;
  if (NARROW_CHARACTERS.test(character)) return 0.32;
  return character === character.toLowerCase() ? 0.65 : 0.76;
}

/** Errs on the wide side for Inter and for the system fonts that print documents. */
export function estimateTextWidth(text: string, fontSize: number): number {
  let widthEm = 0;
  for (const character of text) widthEm += estimateCharacterWidthEm(character);
  return widthEm * fontSize;
}

/** Shortens `text` in the middle, because similar door labels tend to differ at their end. */
export function ellipsizeText(text: string, fontSize: number, maxWidth: number): string {
  const characters = [...text];
  let result = text;
  for (
    let halfLength = Math.floor((characters.length - 1) / 2);
    halfLength > 0 && estimateTextWidth(result, fontSize) > maxWidth;
    halfLength -= 1
  ) {
    result = [...characters.slice(0, halfLength), '…', ...characters.slice(-halfLength)].join('');
  }
  return result;
}
