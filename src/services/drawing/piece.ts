import type { CutAngle } from '../api/records';
import { type Box, getHeight, getWidth, tracePolygon } from './geometry';
import type { Drawing, Size } from './shapes';

export interface EndAngles {
  startAngle: CutAngle;
  endAngle: CutAngle;
}

const ANGLE_ICON_SIZE: Size = { width: 32, height: 12 };

/** A piece with its long points at the bottom. A mitred end leans in by up to `maxSlant`. */
export function tracePiece(box: Box, angles: EndAngles, maxSlant: number): string {
  const slant = Math.min(maxSlant, getWidth(box) / 3);
  return tracePolygon(
    [box.left + (angles.startAngle === 45 ? slant : 0), box.top],
    [box.right - (angles.endAngle === 45 ? slant : 0), box.top],
    [box.right, box.bottom],
    [box.left, box.bottom],
  );
}

export function drawAngleIcon(angles: EndAngles): Drawing {
  const { width, height } = ANGLE_ICON_SIZE;
  const box = { left: 1, top: 1, right: width - 1, bottom: height - 1 };
  const data = tracePiece(box, angles, getHeight(box));
  return {
    width,
    height,
    shapes: [{ kind: 'path', data, fill: 'frame', stroke: 'outline', strokeWidth: 1 }],
  };
}
