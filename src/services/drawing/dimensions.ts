import type { Elevation } from '../api/records';
import { type Box, getHeight, getWidth, traceLine } from './geometry';
import type { Shape, TextShape } from './shapes';
import { estimateTextWidth } from './textMetrics';

const FONT_SIZE = 12;
const LINE_OFFSET = 9;
const TICK_HALF_LENGTH = 3.5;
const TEXT_GAP = 4;
const DIGIT_HEIGHT = 9;
const CHAIN_FONT_SIZE = 10;
const CHAIN_HEIGHT = 18;

/** The space that one dimension line and its text take beside the frame. */
export const DIMENSION_MARGIN = LINE_OFFSET + TEXT_GAP + DIGIT_HEIGHT + 2;

function createLabel(lengthMm: number, x: number, y: number, isVertical: boolean): TextShape {
  const text = String(Math.round(lengthMm));
  return {
    kind: 'text',
    text,
    x,
    y,
    isVertical,
    fontSize: FONT_SIZE,
    isBold: true,
    fill: 'dimension',
  };
}

function createLine(data: string): Shape {
  return { kind: 'path', data, stroke: 'dimension', strokeWidth: 1 };
}

function traceHorizontalDimension(left: number, right: number, y: number): string {
  const ticks = [left, right].map((x) =>
    traceLine([x, y - TICK_HALF_LENGTH], [x, y + TICK_HALF_LENGTH]),
  );
  return traceLine([left, y], [right, y]) + ticks.join('');
}

function traceVerticalDimension(top: number, bottom: number, x: number): string {
  const ticks = [top, bottom].map((y) =>
    traceLine([x - TICK_HALF_LENGTH, y], [x + TICK_HALF_LENGTH, y]),
  );
  return traceLine([x, top], [x, bottom]) + ticks.join('');
}

/** The space that the dimensions take above the frame. */
export function getTopMargin({ transomMullionsMm }: Elevation): number {
  return DIMENSION_MARGIN + (transomMullionsMm.length > 0 ? CHAIN_HEIGHT : 0);
}

/** The distances between the frame's edges and the mullions' centres, labelled where they fit. */
function drawMullionChain({ widthMm, transomMullionsMm }: Elevation, frame: Box): Shape[] {
  const scale = getWidth(frame) / widthMm;
  const y = frame.top - LINE_OFFSET;
  return [...transomMullionsMm, widthMm].flatMap((endMm, index): Shape[] => {
    const startMm = transomMullionsMm[index - 1] ?? 0;
    const left = frame.left + startMm * scale;
    const right = frame.left + endMm * scale;
    const line = createLine(traceHorizontalDimension(left, right, y));
    const label = createLabel(endMm - startMm, (left + right) / 2, y - TEXT_GAP, false);
    const fits = estimateTextWidth(label.text, CHAIN_FONT_SIZE) < right - left;
    return fits ? [line, { ...label, fontSize: CHAIN_FONT_SIZE, isBold: false }] : [line];
  });
}

/** The width above `frame`, the height to its right, and the transom split to its left. */
export function drawDimensions(elevation: Elevation, frame: Box): Shape[] {
  const { widthMm, heightMm, transomSplitMm } = elevation;
  const hasMullions = elevation.transomMullionsMm.length > 0;
  const topY = frame.top - LINE_OFFSET - (hasMullions ? CHAIN_HEIGHT : 0);
  const rightX = frame.right + LINE_OFFSET;
  const lines = [
    traceHorizontalDimension(frame.left, frame.right, topY),
    traceVerticalDimension(frame.top, frame.bottom, rightX),
  ];
  const labels = [
    createLabel(widthMm, frame.left + getWidth(frame) / 2, topY - TEXT_GAP, false),
    createLabel(heightMm, rightX + TEXT_GAP + DIGIT_HEIGHT, frame.top + getHeight(frame) / 2, true),
  ];

  if (transomSplitMm !== null) {
    const leftX = frame.left - LINE_OFFSET;
    const splitHeight = (getHeight(frame) * transomSplitMm) / heightMm;
    const labelLength = estimateTextWidth(String(transomSplitMm), FONT_SIZE);
    const labelY = frame.bottom - Math.max(splitHeight, labelLength) / 2;
    lines.push(traceVerticalDimension(frame.bottom - splitHeight, frame.bottom, leftX));
    labels.push(createLabel(transomSplitMm, leftX - TEXT_GAP, labelY, true));
  }
  const chain = hasMullions ? drawMullionChain(elevation, frame) : [];
  return [createLine(lines.join('')), ...labels, ...chain];
}
