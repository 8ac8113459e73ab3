import type { Elevation, OpeningKind } from '../api/records';
import {
  type Box,
  getCenter,
  getHeight,
  getWidth,
  insetBox,
  splitIntoColumns,
  splitIntoEqualColumns,
  traceBox,
  traceLine,
} from './geometry';
import type { Leaf } from './leaves';

/** The members of a door, in pixels. */
export interface Joinery {
  /** Path data of the lines between profiles. */
  joints: string[];
  panes: Box[];
  leaves: Leaf[];
}

// Face widths serve the picture only; no cut length depends on them.
const FRAME_FACE_MM = 48;
const MULLION_FACE_MM = 56;
const SASH_FACE_MM: Record<OpeningKind, number> = {
  swing: 76,
  casement: 60,
  awning: 60,
  sliding: 60,
  fixed: 0,
};
/** Keeps profiles visible in thumbnails. */
const MIN_FACE_WIDTH = 1.5;

function getFaceWidth(faceMm: number, scale: number): number {
  return Math.max(faceMm * scale, MIN_FACE_WIDTH);
}

function traceMitres(outer: Box, inner: Box, edges: ('top' | 'bottom')[]): string[] {
  return edges.flatMap((edge) => [
    traceLine([outer.left, outer[edge]], [inner.left, inner[edge]]),
    traceLine([outer.right, outer[edge]], [inner.right, inner[edge]]),
  ]);
}

function traceMitredFrame(outer: Box, inner: Box): string[] {
  return [traceBox(outer), traceBox(inner), ...traceMitres(outer, inner, ['top', 'bottom'])];
}

function splitAtMidrail(glass: Box, scale: number): Box[] {
  const railHeight = Math.min(getFaceWidth(MULLION_FACE_MM, scale), getHeight(glass) / 3);
  const centerY = getCenter(glass)[1];
  return [
    { ...glass, bottom: centerY - railHeight / 2 },
    { ...glass, top: centerY + railHeight / 2 },
  ];
}

function layOutTransom(box: Box, mullionsMm: number[], scale: number): Joinery {
  const inner = insetBox(box, getFaceWidth(FRAME_FACE_MM, scale));
  const positions = mullionsMm
    .map((positionMm) => box.left + positionMm * scale)
    .filter((x) => x > inner.left && x < inner.right);
  return {
    joints: traceMitredFrame(box, inner),
    panes: splitIntoColumns(inner, positions, getFaceWidth(MULLION_FACE_MM, scale)),
    leaves: [],
  };
}

function layOutMainFrame(box: Box, elevation: Elevation, scale: number): Joinery {
  const { opening, leafCount, hasMidrail } = elevation;
  const hasSill = opening !== 'swing';
  const inset = insetBox(box, getFaceWidth(FRAME_FACE_MM, scale));
  const inner = hasSill ? inset : { ...inset, bottom: box.bottom };
  const joints = hasSill
    ? traceMitredFrame(box, inner)
    : [traceBox(box), ...traceMitres(box, inner, ['top'])];
  const splitGlass = (glass: Box): Box[] => (hasMidrail ? splitAtMidrail(glass, scale) : [glass]);

  if (opening === 'fixed') {
    const gap = Math.min(getFaceWidth(MULLION_FACE_MM, scale), getWidth(inner) / leafCount / 3);
    const panes = splitIntoEqualColumns(inner, leafCount, gap).flatMap(splitGlass);
    return { joints, panes, leaves: [] };
  }

  const leaves = splitIntoEqualColumns(inner, leafCount, 0).map((sash) => ({
    sash,
    glass: insetBox(sash, getFaceWidth(SASH_FACE_MM[opening], scale)),
  }));
  return {
    joints: [...joints, ...leaves.flatMap(({ sash, glass }) => traceMitredFrame(sash, glass))],
    panes: leaves.flatMap(({ glass }) => splitGlass(glass)),
    leaves,
  };
}

/** Fills `frame` with the members of `elevation`. `scale` is in pixels per millimetre. */
export function layOutJoinery(elevation: Elevation, frame: Box, scale: number): Joinery {
  if (elevation.transomSplitMm === null) return layOutMainFrame(frame, elevation, scale);

  const splitY = frame.bottom - elevation.transomSplitMm * scale;
  const main = layOutMainFrame({ ...frame, top: splitY }, elevation, scale);
  const transom = layOutTransom({ ...frame, bottom: splitY }, elevation.transomMullionsMm, scale);
  return {
    joints: [...main.joints, ...transom.joints],
    panes: [...main.panes, ...transom.panes],
    leaves: main.leaves,
  };
}
