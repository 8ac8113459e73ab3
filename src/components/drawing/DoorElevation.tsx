import { memo, type ReactElement } from 'react';

import type { Elevation } from '../../services/api/records';
import { drawElevation, type ElevationOptions } from '../../services/drawing';
import { DrawingView } from './DrawingView';

interface DoorElevationProps extends ElevationOptions {
  elevation: Elevation;
  accessibilityLabel?: string;
}

/** A door seen from outside, to scale and centred in `width` × `height`. */
export const DoorElevation = memo(function DoorElevation({
  elevation,
  accessibilityLabel,
  width,
  height,
  showDimensions,
}: DoorElevationProps): ReactElement {
  const size = { width: Math.max(width, 0), height: Math.max(height, 0) };
  const drawing = drawElevation(elevation, { ...size, showDimensions });
  return <DrawingView drawing={drawing} accessibilityLabel={accessibilityLabel} />;
});
