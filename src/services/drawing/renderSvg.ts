import escapeHtml from 'escape-html';

import { roundCoordinate } from './geometry';
import { type Palette, PRINT_PALETTE, resolvePaint } from './palette';
import type { Drawing, PathShape, TextShape } from './shapes';

function renderPath(shape: PathShape, palette: Palette): string {
  const stroke = shape.stroke
    ? ` stroke="${resolvePaint(shape.stroke, palette)}" stroke-width="${roundCoordinate(shape.strokeWidth ?? 1)}"`
    : '';
  const dashes = shape.dashLengths
    ? ` stroke-dasharray="${shape.dashLengths.map(roundCoordinate).join(' ')}"`
    : '';
  return `<path d="${shape.data}" fill="${resolvePaint(shape.fill, palette)}"${stroke}${dashes}/>`;
}

function renderText(shape: TextShape, palette: Palette): string {
  const x = roundCoordinate(shape.x);
  const y = roundCoordinate(shape.y);
  const rotation = shape.isVertical ? ` transform="rotate(-90 ${x} ${y})"` : '';
  const font = `font-size="${roundCoordinate(shape.fontSize)}" font-weight="${shape.isBold ? 600 : 400}"`;
  const fill = resolvePaint(shape.fill, palette);
  return `<text x="${x}" y="${y}" ${font} fill="${fill}"${rotation}>${escapeHtml(shape.text)}</text>`;
}

/** An `<svg>` element for an HTML document, whose font it inherits. */
export function renderSvg(drawing: Drawing, palette: Palette = PRINT_PALETTE): string {
  const width = roundCoordinate(drawing.width);
  const height = roundCoordinate(drawing.height);
  const content = drawing.shapes
    .map((shape) =>
      shape.kind === 'path' ? renderPath(shape, palette) : renderText(shape, palette),
    )
    .join('');
  return `<svg width="${width}" height="${height}" viewBox="0 0 ${width} ${height}" text-anchor="middle" stroke-linejoin="round">${content}</svg>`;
}
