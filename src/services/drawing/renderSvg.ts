import escapeHtml from 'escape-html';

import { roundCoordinate } from './geometry';
import { PRINT_PALETTE, resolvePaint } from './palette';
import type { Drawing, PathShape, TextShape } from './shapes';

function renderPath(shape: PathShape): string {
  const stroke = shape.stroke
    ? ` stroke="${resolvePaint(shape.stroke, PRINT_PALETTE)}" stroke-width="${roundCoordinate(shape.strokeWidth ?? 1)}"`
    : '';
  const dashes = shape.dashLengths
    ? ` stroke-dasharray="${shape.dashLengths.map(roundCoordinate).join(' ')}"`
    : '';
  return `<path d="${shape.data}" fill="${resolvePaint(shape.fill, PRINT_PALETTE)}"${stroke}${dashes}/>`;
}

function renderText(shape: TextShape): string {
  const x = roundCoordinate(shape.x);
  const y = roundCoordinate(shape.y);
  const rotation = shape.isVertical ? ` transform="rotate(-90 ${x} ${y})"` : '';
  const font = `font-size="${roundCoordinate(shape.fontSize)}" font-weight="${shape.isBold ? 600 : 400}"`;
  const fill = resolvePaint(shape.fill, PRINT_PALETTE);
  return `<text x="${x}" y="${y}" ${font} fill="${fill}"${rotation}>${escapeHtml(shape.text)}</text>`;
}

/** An `<svg>` element for an HTML document, whose font it inherits. */
export function renderSvg(drawing: Drawing): string {
  const width = roundCoordinate(drawing.width);
  const height = roundCoordinate(drawing.height);
  const content = drawing.shapes
    .map((shape) => (shape.kind === 'path' ? renderPath(shape) : renderText(shape)))
    .join('');
  return `<svg width="${width}" height="${height}" viewBox="0 0 ${width} ${height}" text-anchor="middle" stroke-linejoin="round">${content}</svg>`;
}
