export { calibrate, getMeasurableConstants } from './calibrate';
export { calculateSampleDoor, calibrateSystem, type SystemCalibration } from './calibrateSystem';
export { canOmitPart, omitParts, type SystemRecords } from './omitParts';
export {
  listReadyModels,
  summarizeCalibration,
  type CalibrationSummary,
  type ConstantChange,
} from './summarizeCalibration';
export type {
  Calibration,
  MeasurableConstant,
  Measurement,
  MeasurementError,
  Sample,
  SampleSize,
} from './types';
