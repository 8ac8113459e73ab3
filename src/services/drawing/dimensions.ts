import type { Elevation } from '../api/records';
import { type Box, getHeight, getWidth, traceLine } from './geometry';
import type { Shape, TextShape } from './shapes';
import { estimateTextWidth } from './textMetrics';

const FONT_SIZE = 12;
const LINE_OFFSET = 9;
const TICK_HALF_LENGTH = 3.5;
const TEXT_GAP = 4;
const DIGIT_HEIGHT = 9;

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

/** The width above `frame`, the height to its right, and the transom split to its left. */
export function drawDimensions(elevation: Elevation, frame: Box): Shape[] {
  const { widthMm, heightMm, transomSplitMm } = elevation;
  const topY = frame.top - LINE_OFFSET;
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
  return [{ kind: 'path', data: lines.join(''), stroke: 'dimension', strokeWidth: 1 }, ...labels];
}
