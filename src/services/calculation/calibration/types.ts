import type { ConstantCalibration, SystemConstant } from '../../api/records';
import type { ModelAtSize } from '../door';

export type MeasurableConstant = SystemConstant & { calibration: ConstantCalibration };

export type SampleSize = Required<Omit<ModelAtSize, 'model' | 'system'>>;

/** A door that exists, with the lengths measured on it by constant name. */
export interface Sample extends ModelAtSize {
  measurementsMm: Readonly<Record<string, number>>;
}

export type MeasurementError =
  /** No door of this size can have that length; it must lie between `minMm` and `maxMm`. */
  | { code: 'impossible'; minMm: number; maxMm: number }
  /** The constant has no value, and the sample does not give one. */
  | { code: 'required' }
  /** The model's formulas were edited, so that this constant no longer yields the length. */
  | { code: 'notReproducible' };

export interface Measurement {
  constant: MeasurableConstant;
  /** The length after calibration; null while a constant that it needs has no value. */
  lengthMm: number | null;
  error: MeasurementError | null;
}

export interface Calibration {
  /** All of the system's constants, with the sample's values in place. */
  constants: SystemConstant[];
  measurements: Measurement[];
}
