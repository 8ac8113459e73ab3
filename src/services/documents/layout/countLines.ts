import { estimateTextWidth } from '../../drawing/textMetrics';

/** No character is wider than this, so a short text needs no measuring. */
const MAX_CHARACTER_WIDTH_EM = 1.25;

/** Estimates the lines that `text` wraps to at its spaces. It errs toward more lines. */
export function countLines(text: string, fontSizePx: number, widthPx: number): number {
  if (text.length * MAX_CHARACTER_WIDTH_EM * fontSizePx <= widthPx) return 1;
  const spaceWidthPx = estimateTextWidth(' ', fontSizePx);
  let lineCount = 1;
  let usedWidthPx = 0;
  for (const word of text.split(' ')) {
    const wordWidthPx = estimateTextWidth(word, fontSizePx);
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
