export { type Bar, type BarOptions, type BarPiece, drawBar, getPieceFill } from './bar';
export { drawElevation, type ElevationOptions } from './elevation';
export { type Palette, PRINT_PALETTE, resolvePaint } from './palette';
export { drawAngleIcon, type EndAngles } from './piece';
export { renderSvg } from './renderSvg';
export { estimateTextWidth } from './textMetrics';
export type { Drawing, Paint, Shape, Size } from './shapes';
