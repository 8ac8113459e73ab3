export type Point = readonly [x: number, y: number];

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function roundCoordinate(value: number): number {
  return Math.round(value * 100) / 100;
}

export function getWidth(box: Box): number {
  return box.right - box.left;
}

export function getHeight(box: Box): number {
  return box.bottom - box.top;
}

export function getCenter(box: Box): Point {
  return [(box.left + box.right) / 2, (box.top + box.bottom) / 2];
}

export function createCenteredBox([x, y]: Point, width: number, height: number): Box {
  return { left: x - width / 2, top: y - height / 2, right: x + width / 2, bottom: y + height / 2 };
}

/** Shrinks `box` on every side, by less than `inset` where that keeps a third of it. */
export function insetBox(box: Box, inset: number): Box {
  const distance = Math.min(inset, getWidth(box) / 3, getHeight(box) / 3);
  return {
    left: box.left + distance,
    top: box.top + distance,
    right: box.right - distance,
    bottom: box.bottom - distance,
  };
}

/** Splits `box` at ascending `positions` on the x axis, leaving `gap` between the columns. */
export function splitIntoColumns(box: Box, positions: number[], gap: number): Box[] {
  const lefts = [box.left, ...positions.map((x) => x + gap / 2)];
  const rights = [...positions.map((x) => x - gap / 2), box.right];
  return lefts
    .map((left, index) => ({ ...box, left, right: rights[index] ?? box.right }))
    .filter((column) => getWidth(column) > 0);
}

export function splitIntoEqualColumns(box: Box, columnCount: number, gap: number): Box[] {
  const pitch = (getWidth(box) + gap) / columnCount;
  const positions = Array.from(
    { length: columnCount - 1 },
    (_, index) => box.left + pitch * (index + 1) - gap / 2,
  );
  return splitIntoColumns(box, positions, gap);
}

export function traceLine(...points: Point[]): string {
  return `M${points.map(([x, y]) => `${roundCoordinate(x)} ${roundCoordinate(y)}`).join('L')}`;
}

export function tracePolygon(...points: Point[]): string {
  return `${traceLine(...points)}Z`;
}

export function traceBox({ left, top, right, bottom }: Box): string {
  return tracePolygon([left, top], [right, top], [right, bottom], [left, bottom]);
}
