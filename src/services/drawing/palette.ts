import type { ColorRole, Paint } from './shapes';

export interface Palette extends Record<ColorRole, string> {
  /** Fills of cut pieces, repeated when a project has more doors. `text` is readable on each. */
  doorFills: readonly string[];
}

export const PRINT_PALETTE: Palette = {
  frame: '#C9D2D6',
  glass: '#DDF0F7',
  outline: '#33474F',
  dimension: '#0B6B73',
  hatch: '#7D8E95',
  background: '#FFFFFF',
  text: '#10242B',
  doorFills: [
    '#BFE3E6',
    '#FBDFB1',
    '#D8D2F2',
    '#C9E7C5',
    '#F6CFDF',
    '#C6DBF7',
    '#ECE7A9',
    '#E3D3C3',
  ],
};

export function resolvePaint(paint: Paint | undefined, palette: Palette): string {
  if (paint === undefined) return 'none';
  if (typeof paint === 'string') return palette[paint];
  return palette.doorFills[paint.doorIndex % palette.doorFills.length] ?? palette.frame;
}
