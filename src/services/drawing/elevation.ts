import { clamp } from '../../utils';
import type { Elevation } from '../api/records';
import { MAX_PANELS_PER_MODEL } from '../limits';
import { DIMENSION_MARGIN, drawDimensions, getTopMargin } from './dimensions';
import { createCenteredBox, traceBox } from './geometry';
import { layOutJoinery } from './joinery';
import { traceLeafSymbols } from './leaves';
import type { Drawing, PathShape, Size } from './shapes';

export interface ElevationOptions extends Size {
  showDimensions?: boolean;
}

/** Leaves room for the outline's stroke. */
const EDGE_MARGIN = 1;
/** Below this many pixels per millimetre, handles and hinges would only blur the outline. */
const MIN_HARDWARE_SCALE = 0.022;
/** In a smaller drawing, the text of the dimensions would be clipped. */
const MIN_DIMENSIONED_SIZE = 80;

/** Drops what cannot be drawn, such as a transom above a height that is still being typed. */
function normalizeElevation(elevation: Elevation): Elevation {
  const { transomSplitMm, widthMm, heightMm, leafCount } = elevation;
  const hasTransom = transomSplitMm !== null && transomSplitMm > 0 && transomSplitMm < heightMm;
  return {
    ...elevation,
    leafCount: clamp(Math.floor(leafCount) || 1, 1, MAX_PANELS_PER_MODEL),
    transomSplitMm: hasTransom ? transomSplitMm : null,
    transomMullionsMm: elevation.transomMullionsMm
      .filter((positionMm) => hasTransom && positionMm > 0 && positionMm < widthMm)
      .sort((first, second) => first - second),
  };
}

function isPositiveSize(value: number): boolean {
  return Number.isFinite(value) && value > 0;
}

/**
 * Draws a door as seen from outside, to scale and centred in `options.width` × `options.height`.
 * Shapes of one style share a path, so that a thumbnail is at most six native views.
 */
export function drawElevation(input: Elevation, options: ElevationOptions): Drawing {
  const { width, height } = options;
  const elevation = normalizeElevation(input);
  const hasDimensions =
    options.showDimensions === true && Math.min(width, height) >= MIN_DIMENSIONED_SIZE;
  const sideMargin = hasDimensions ? DIMENSION_MARGIN : EDGE_MARGIN;
  const topMargin = hasDimensions ? getTopMargin(elevation) : EDGE_MARGIN;
  const scale = Math.min(
    (width - 2 * sideMargin) / elevation.widthMm,
    (height - topMargin - EDGE_MARGIN) / elevation.heightMm,
  );
  if (![elevation.widthMm, elevation.heightMm, scale].every(isPositiveSize)) {
    return { width, height, shapes: [] };
  }

  const frame = createCenteredBox(
    [width / 2, (height + topMargin - EDGE_MARGIN) / 2],
    elevation.widthMm * scale,
    elevation.heightMm * scale,
  );
  const { joints, panes, leaves } = layOutJoinery(elevation, frame, scale);
  const { triangles, arrows, hardware } = traceLeafSymbols(leaves, elevation);
  const strokeWidth = clamp(scale * 12, 0.5, 1);
  const dashLengths = elevation.opensInward ? [1.5, 2.5] : [5, 3.5];

  const paths: PathShape[] = [
    { kind: 'path', data: traceBox(frame), fill: 'frame' },
    {
      kind: 'path',
      data: panes.map(traceBox).join(''),
      fill: 'glass',
      stroke: 'outline',
      strokeWidth,
    },
    { kind: 'path', data: joints.join(''), stroke: 'outline', strokeWidth },
    {
      kind: 'path',
      data: triangles.join(''),
      stroke: 'outline',
      strokeWidth: strokeWidth * 0.75,
      dashLengths: dashLengths.map((length) => length * strokeWidth),
    },
    { kind: 'path', data: arrows.join(''), stroke: 'outline', strokeWidth: strokeWidth * 1.25 },
    { kind: 'path', data: scale < MIN_HARDWARE_SCALE ? '' : hardware.join(''), fill: 'outline' },
  ];
  return {
    width,
    height,
    shapes: [
      ...paths.filter((path) => path.data !== ''),
      ...(hasDimensions ? drawDimensions(elevation, frame) : []),
    ],
  };
}
