import { clamp } from '../../utils';
import type { PlannedPiece } from '../api/records';
import { type Callout, drawCallouts } from './callouts';
import { type Box, getCenter, getWidth, traceBox } from './geometry';
import { tracePiece } from './piece';
import type { Drawing, Paint, Shape, TextShape } from './shapes';
import { estimateTextWidth } from './textMetrics';

export interface BarPiece extends PlannedPiece {
  /** The door's index in its project, which selects its color. -1 for a deleted door. */
  doorIndex: number;
}

export interface Bar {
  stockLengthMm: number;
  kerfMm: number;
  pieces: readonly BarPiece[];
}

export interface BarOptions {
  width: number;
  /** Scales the text, and the bar's height with it. */
  fontScale?: number;
}

const BAR_HEIGHT = 42;
const LENGTH_FONT_SIZE = 13;
const LABEL_FONT_SIZE = 11;
const LABEL_PADDING = 4;
const MITRE_SLANT = 8;
const HATCH_PITCH = 6;
const STROKE_WIDTH = 0.75;

export function getPieceFill({ doorIndex }: BarPiece): Paint {
  return doorIndex < 0 ? 'frame' : { doorIndex };
}

/** Uses whole numbers, because formatting decimals would dominate the time of a long document. */
function traceHatching(box: Box): string {
  const left = Math.ceil(box.left);
  const right = Math.floor(box.right);
  const bottom = Math.floor(box.bottom);
  const height = bottom - Math.ceil(box.top);
  let data = '';
  for (let bottomX = left - height + 1; bottomX < right; bottomX += HATCH_PITCH) {
    const startX = Math.max(bottomX, left);
    const endX = Math.min(bottomX + height, right);
    data += `M${startX} ${bottom + bottomX - startX}L${endX} ${bottom + bottomX - endX}`;
  }
  return data;
}

/** The length and the door label inside the piece, as far as they fit there. */
function drawInnerLabels(piece: BarPiece, box: Box, fontScale: number): TextShape[] {
  const mitreCount = [piece.startAngle, piece.endAngle].filter((angle) => angle === 45).length;
  const freeWidth = getWidth(box) - LABEL_PADDING - (mitreCount * MITRE_SLANT) / 2;
  const [x, centerY] = getCenter(box);
  const createLabel = (text: string, size: number, offset: number, isBold: boolean): TextShape => {
    const y = centerY + offset * fontScale;
    return { kind: 'text', text, x, y, fontSize: size * fontScale, isBold, fill: 'text' };
  };
  const fits = (label: TextShape): boolean =>
    estimateTextWidth(label.text, label.fontSize) <= freeWidth;

  const lengthText = String(piece.lengthMm);
  const lengthLabel = [LENGTH_FONT_SIZE, LABEL_FONT_SIZE]
    .map((size) => createLabel(lengthText, size, -2, true))
    .find(fits);
  if (!lengthLabel) return [];
  const doorLabel = createLabel(piece.doorLabel, LABEL_FONT_SIZE, 13, false);
  return fits(doorLabel)
    ? [lengthLabel, doorLabel]
    : [createLabel(lengthText, lengthLabel.fontSize / fontScale, 4.5, true)];
}

/**
 * Draws a stock bar to scale over `options.width`, with its offcut hatched. Labels
 * that do not fit their piece go underneath, so the drawing's height depends on its content.
 */
export function drawBar(bar: Bar, { width, fontScale = 1 }: BarOptions): Drawing {
  const height = BAR_HEIGHT * fontScale;
  const margin = STROKE_WIDTH / 2;
  const stock = { left: margin, top: margin, right: width - margin, bottom: height - margin };
  if (getWidth(stock) <= 0) return { width, height, shapes: [] };

  const scale = getWidth(stock) / bar.stockLengthMm;
  const usedMm = bar.pieces.reduce((sumMm, piece) => sumMm + piece.lengthMm + bar.kerfMm, 0);
  // The hatching starts under the last piece, to reach behind its mitre.
  const offcutLeft = clamp(stock.left + usedMm * scale - MITRE_SLANT, stock.left, stock.right);
  const shapes: Shape[] = [
    {
      kind: 'path',
      data: traceBox(stock),
      fill: 'background',
      stroke: 'frame',
      strokeWidth: STROKE_WIDTH,
    },
    {
      kind: 'path',
      data: traceHatching({ ...stock, left: offcutLeft }),
      stroke: 'hatch',
      strokeWidth: STROKE_WIDTH,
    },
  ];
  const callouts: Callout[] = [];
  let previousCallout: Callout | undefined;
  let left = stock.left;

  for (const piece of bar.pieces) {
    const box = { ...stock, left, right: left + piece.lengthMm * scale };
    const pitch = (piece.lengthMm + bar.kerfMm) * scale;
    const fill = getPieceFill(piece);
    const data = tracePiece(box, piece, MITRE_SLANT);
    const labels = drawInnerLabels(piece, box, fontScale);
    shapes.push(
      { kind: 'path', data, fill, stroke: 'outline', strokeWidth: STROKE_WIDTH },
      ...labels,
    );
    left += pitch;

    const { lengthMm, doorLabel } = piece;
    if (labels.length === 2) {
      previousCallout = undefined;
    } else if (previousCallout?.lengthMm === lengthMm && previousCallout.doorLabel === doorLabel) {
      previousCallout.pieceCount += 1;
      previousCallout.anchorX += pitch / 2;
    } else {
      previousCallout = { lengthMm, doorLabel, fill, pieceCount: 1, anchorX: getCenter(box)[0] };
      callouts.push(previousCallout);
    }
  }

  const below = drawCallouts(callouts, {
    top: height,
    width,
    fontSize: LABEL_FONT_SIZE * fontScale,
  });
  return { width, height: height + below.height, shapes: [...shapes, ...below.shapes] };
}
