/** What a shape depicts. A palette maps each role to a color for the screen or for paper. */
export type ColorRole =
  'frame' | 'glass' | 'outline' | 'dimension' | 'hatch' | 'background' | 'text';

/** A role, or the index of the door whose color fills a piece. */
export type Paint = ColorRole | { doorIndex: number };

export interface PathShape {
  kind: 'path';
  /** SVG path data. */
  data: string;
  fill?: Paint;
  stroke?: Paint;
  strokeWidth?: number;
  dashLengths?: number[];
}

/** Text centred horizontally on `x`, with its baseline at `y`. */
export interface TextShape {
  kind: 'text';
  text: string;
  x: number;
  y: number;
  fontSize: number;
  isBold: boolean;
  fill: Paint;
  /** Rotates the text about `(x, y)` so that it reads upwards. */
  isVertical?: boolean;
}

export type Shape = PathShape | TextShape;

/** Shapes in painting order. Coordinates are pixels from the top left corner. */
export interface Drawing {
  width: number;
  height: number;
  shapes: Shape[];
}

export interface Size {
  width: number;
  height: number;
}
