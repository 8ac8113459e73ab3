import { estimateTextWidth } from '../../drawing';

/** No character is wider than this, so a short text needs no measuring. */
const MAX_CHARACTER_WIDTH_EM = 1.25;
const MAX_CACHED_WORD_COUNT = 5000;

/** A document repeats a few hundred words thousands of times. */
const widthsEmByWord = new Map<string, number>();

function getWordWidthEm(word: string): number {
  let widthEm = widthsEmByWord.get(word);
  if (widthEm === undefined) {
    if (widthsEmByWord.size >= MAX_CACHED_WORD_COUNT) widthsEmByWord.clear();
    widthEm = estimateTextWidth(word, 1);
    widthsEmByWord.set(word, widthEm);
  }
  return widthEm;
}

/** Estimates the lines that `text` wraps to at its spaces. It errs toward more lines. */
export function countLines(text: string, fontSizePx: number, widthPx: number): number {
  if (text.length * MAX_CHARACTER_WIDTH_EM * fontSizePx <= widthPx) return 1;
  const spaceWidthPx = getWordWidthEm(' ') * fontSizePx;
  let lineCount = 1;
  let usedWidthPx = 0;
  for (const word of text.split(' ')) {
    const wordWidthPx = getWordWidthEm(word) * fontSizePx;
    if (usedWidthPx > 0 && usedWidthPx + wordWidthPx > widthPx) {
      lineCount += 1;
      usedWidthPx = 0;
    }
    // A word wider than the line breaks inside itself.
    const brokenLineCount = Math.max(0, Math.ceil(wordWidthPx / widthPx) - 1);
    lineCount += brokenLineCount;
    usedWidthPx += wordWidthPx - brokenLineCount * widthPx + spaceWidthPx;
  }
  return lineCount;
}
