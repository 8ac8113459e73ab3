import type { ReactElement } from 'react';

import type { Elevation } from '../../services/api/records';
import { DoorElevation } from '../drawing';

const MIN_DIMENSIONED_HEIGHT = 150;

const SAMPLE_ELEVATION: Elevation = {
  widthMm: 1600,
  heightMm: 2200,
  opening: 'swing',
  leafCount: 2,
  hasMidrail: false,
  transomSplitMm: null,
  transomMullionsMm: [],
  hingeSide: 'left',
  opensInward: false,
};

/** The illustration of the sign-in screen and of empty lists. */
export function SampleDoor({ height }: { height: number }): ReactElement {
  return (
    <DoorElevation
      elevation={SAMPLE_ELEVATION}
      width={240}
      height={height}
      showDimensions={height >= MIN_DIMENSIONED_HEIGHT}
    />
  );
}
