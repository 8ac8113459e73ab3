import type { DoorModelInput, DoorSpec, PartRule } from '../../api/records';
import { MAX_DOOR_QUANTITY, MAX_DOOR_SIZE_MM, MIN_DOOR_SIZE_MM } from '../../limits';
import type { Catalog } from '../catalog';
import { findAccessorySet, findSurchargePct } from './catalogValues';
import type { ModelOutcome } from './evaluateModel';
import type { FormulaOutcome } from './evaluateRule';
import type { DoorError, ModelRecords } from './types';

export interface SizeRange {
  minMm: number;
  maxMm: number;
}

function limitRange(minMm: number, maxMm: number): SizeRange {
  return { minMm: Math.max(minMm, MIN_DOOR_SIZE_MM), maxMm: Math.min(maxMm, MAX_DOOR_SIZE_MM) };
}

export function getSizeRanges(model: DoorModelInput): { width: SizeRange; height: SizeRange } {
  return { width: limitRange(model.minW, model.maxW), height: limitRange(model.minH, model.maxH) };
}

function isIntegerBetween(value: number, minimum: number, maximum: number): boolean {
  return Number.isInteger(value) && value >= minimum && value <= maximum;
}

export function findRangeErrors(spec: DoorSpec, model: DoorModelInput): DoorError[] {
  const { width, height } = getSizeRanges(model);
  const errors: DoorError[] = [];
  if (!isIntegerBetween(spec.widthMm, width.minMm, width.maxMm)) {
    errors.push({ code: 'widthOutOfRange', ...width });
  }
  if (!isIntegerBetween(spec.heightMm, height.minMm, height.maxMm)) {
    errors.push({ code: 'heightOutOfRange', ...height });
  }
  if (!isIntegerBetween(spec.qty, 1, MAX_DOOR_QUANTITY)) {
    errors.push({ code: 'quantityOutOfRange' });
  }
  return errors;
}

/** Finds a glass type, accessory set or color that the door names and the catalog lacks. */
export function findOptionErrors(
  spec: DoorSpec,
  { system }: ModelRecords,
  catalog: Catalog,
): DoorError[] {
  const errors: DoorError[] = [];
  if (spec.glassTypeId !== null && !catalog.glassTypes[spec.glassTypeId]) {
    errors.push({ code: 'missingGlassType' });
  }
  const accessorySet = findAccessorySet(catalog, spec.accessorySetId);
  const isSetComplete = accessorySet?.items.every((item) => catalog.accessories[item.accessoryId]);
  if (spec.accessorySetId !== null && !isSetComplete) errors.push({ code: 'missingAccessorySet' });
  if (findSurchargePct(system, spec.color) === null) {
    errors.push({ code: 'unknownColor', color: spec.color });
  }
  return errors;
}

export function hasPartRecord({ kind, refId }: PartRule, catalog: Catalog): boolean {
  if (refId === null) return kind === 'glass';
  const records = {
    profile: catalog.profiles,
    glass: catalog.glassTypes,
    accessory: catalog.accessories,
  }[kind];
  return records[refId] !== undefined;
}

export function findOutcomeErrors(
  outcome: ModelOutcome,
  { model, system }: ModelRecords,
  catalog: Catalog,
): DoorError[] {
  // Keyed by cause, because one missing constant or broken variable fails many parts.
  const errorsByCause = new Map<string, DoorError>();

  function addError(error: DoorError, cause = JSON.stringify(error)): void {
    if (!errorsByCause.has(cause)) errorsByCause.set(cause, error);
  }

  function addFormulaErrors(partName: string | null, outcomes: FormulaOutcome[]): void {
    for (const { error } of outcomes) {
      if (!error) continue;
      const key = error.text.toLowerCase();
      const constant = system.constants.find(({ name }) => name.toLowerCase() === key);
      if (error.code === 'missingConstant' && constant) {
        addError({ code: 'missingConstant', name: constant.name, label: constant.label });
      } else {
        addError({ code: 'formula', partName, error }, `${error.sourceName ?? partName}:${key}`);
      }
    }
  }

  model.parameters.forEach(({ name, label, minMm, maxMm }, index) => {
    const parameter = outcome.parameters[index];
    if (!parameter) return;
    addFormulaErrors(label || name, [parameter]);
    if (parameter.value !== null && !isIntegerBetween(parameter.value, minMm, maxMm)) {
      addError({ code: 'parameterOutOfRange', name, label, minMm, maxMm });
    }
  });
  for (const { rule, status, count, length, width, height } of outcome.rules) {
    if (status === 'omitted') continue;
    const { partName } = rule;
    addFormulaErrors(partName, [count, length, width, height]);
    if (status === 'invalid') addError({ code: 'invalidPart', partName });
    if (!hasPartRecord(rule, catalog)) addError({ code: 'missingPartRecord', partName });
  }
  addFormulaErrors(null, [outcome.transomSplit, ...outcome.transomMullions]);
  if (!outcome.isLayoutValid && errorsByCause.size === 0) addError({ code: 'invalidLayout' });
  return [...errorsByCause.values()];
}
