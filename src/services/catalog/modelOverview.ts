import { weakMapMemoize } from '@reduxjs/toolkit';

import type { DoorModelInput, Elevation, ProfileSystemInput } from '../api/records';
import { getMissingConstants, getModelElevation } from '../calculation/door';

interface ModelOverview {
  elevation: Elevation;
  needsCalibration: boolean;
}

/** Memoized on the records, so that a grid neither walks the formulas nor draws on each render. */
export const getModelOverview = weakMapMemoize(
  (model: DoorModelInput, system: ProfileSystemInput | undefined): ModelOverview => ({
    elevation: getModelElevation(model, system),
    needsCalibration: system !== undefined && getMissingConstants(model, system).length > 0,
  }),
);
