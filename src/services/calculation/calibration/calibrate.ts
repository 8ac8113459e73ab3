import { roundHalfUp } from '../../../utils';
import type { SystemConstant } from '../../api/records';
import { MAX_MEASURE_DECIMALS } from '../../limits';
import {
  createModelScope,
  evaluateLength,
  evaluateModel,
  getUsedConstants,
  type ModelAtSize,
} from '../door';
import { catchFormulaError, evaluateFormula, FormulaError, listNameKeys } from '../formula';
import type { Calibration, MeasurableConstant, MeasurementError, Sample } from './types';

type ConstantValues = ReadonlyMap<string, number | null>;

/** The constants that a door of the model can give. Those of its variables come first. */
export function getMeasurableConstants({
  model,
  system,
}: Pick<ModelAtSize, 'model' | 'system'>): MeasurableConstant[] {
  const variableKeys = model.variables.flatMap(({ expr }) => listNameKeys(expr));
  const getRank = ({ name }: SystemConstant): number => {
    const index = variableKeys.indexOf(name.toLowerCase());
    return index === -1 ? variableKeys.length : index;
  };
  return getUsedConstants(model, system)
    .filter((constant): constant is MeasurableConstant => constant.calibration !== null)
    .sort((first, second) => getRank(first) - getRank(second));
}

function applyValues(constants: SystemConstant[], values: ConstantValues): SystemConstant[] {
  return constants.map((constant) => {
    const value = values.get(constant.name);
    return value === undefined ? constant : { ...constant, value };
  });
}

function applyValuesToDoor(door: ModelAtSize, values: ConstantValues): ModelAtSize {
  return { ...door, system: { constants: applyValues(door.system.constants, values) } };
}

/** The length that `constant` yields on `door` when it has `value`. */
function predictLengthMm(
  door: ModelAtSize,
  constant: MeasurableConstant,
  value: number | null,
): number | null {
  const scope = createModelScope(applyValuesToDoor(door, new Map([[constant.name, value]])));
  return evaluateLength(constant.calibration.measurementExpr, scope).value;
}

/** Returns null while the constant's formula needs another constant that has no value yet. */
function solveConstant(
  door: ModelAtSize,
  constant: MeasurableConstant,
  measuredMm: number,
): number | MeasurementError | null {
  // Rounding lets several values yield one length, so a value that already fits is kept.
  if (constant.value !== null && predictLengthMm(door, constant, constant.value) === measuredMm) {
    return constant.value;
  }
  const { valueExpr, minValue, maxValue } = constant.calibration;
  const scope = createModelScope(door, { measured: measuredMm });
  const exactValue = catchFormulaError(() => evaluateFormula(valueExpr, scope));
  if (exactValue instanceof FormulaError) {
    return exactValue.code === 'missingConstant' ? null : { code: 'notReproducible' };
  }
  const value = roundHalfUp(exactValue, MAX_MEASURE_DECIMALS);
  if (measuredMm > 0 && value >= minValue && value <= maxValue) return value;
  const limitsMm = [minValue, maxValue].map((limit) => predictLengthMm(door, constant, limit) ?? 0);
  return {
    code: 'impossible',
    minMm: Math.max(1, Math.min(...limitsMm)),
    maxMm: Math.max(...limitsMm),
  };
}

function listModelLengthsMm(door: ModelAtSize): Set<number | null> {
  const { variables, rules } = evaluateModel(door);
  const outcomes = [
    ...variables,
    ...rules.flatMap((rule) => [rule.length, rule.width, rule.height]),
  ];
  return new Set(outcomes.map(({ value }) => value));
}

/** Sets each measured constant from its own formula. Every other constant keeps its value. */
export function calibrate(sample: Sample): Calibration {
  const measurableConstants = getMeasurableConstants(sample);
  const pendingMeasurementsMm = new Map<MeasurableConstant, number>();
  const values = new Map<string, number | null>();
  for (const constant of measurableConstants) {
    const measuredMm = sample.measurementsMm[constant.name];
    if (measuredMm === undefined) continue;
    pendingMeasurementsMm.set(constant, measuredMm);
    // Without a value, a constant holds back those that depend on it: the sash precedes its glass.
    values.set(constant.name, null);
  }

  const errors = new Map<string, MeasurementError>();
  let pendingCount = Infinity;
  while (pendingMeasurementsMm.size < pendingCount) {
    pendingCount = pendingMeasurementsMm.size;
    for (const [constant, measuredMm] of pendingMeasurementsMm) {
      const solution = solveConstant(applyValuesToDoor(sample, values), constant, measuredMm);
      if (solution === null) continue;
      pendingMeasurementsMm.delete(constant);
      if (typeof solution === 'number') values.set(constant.name, solution);
      else errors.set(constant.name, solution);
    }
  }

  const calibratedDoor = applyValuesToDoor(sample, values);
  const modelLengthsMm = listModelLengthsMm(calibratedDoor);
  const scope = createModelScope(calibratedDoor);

  function findError(
    constant: MeasurableConstant,
    lengthMm: number | null,
  ): MeasurementError | null {
    const measuredMm = sample.measurementsMm[constant.name];
    if (measuredMm === undefined) return constant.value === null ? { code: 'required' } : null;
    if (lengthMm === null) return errors.get(constant.name) ?? null;
    const isReproduced = lengthMm === measuredMm && modelLengthsMm.has(measuredMm);
    return isReproduced ? null : { code: 'notReproducible' };
  }

  return {
    constants: calibratedDoor.system.constants,
    measurements: measurableConstants.map((constant) => {
      const lengthMm = evaluateLength(constant.calibration.measurementExpr, scope).value;
      return { constant, lengthMm, error: findError(constant, lengthMm) };
    }),
  };
}
