import type { DoorModelInput, PartRule, ProfileSystemInput } from '../../api/records';
import { findUsedNames } from '../door';
import type { MeasurableConstant } from './types';

export interface SystemRecords {
  system: ProfileSystemInput;
  models: DoorModelInput[];
}

function isPartOf(rule: PartRule, constant: MeasurableConstant): boolean {
  return rule.kind === 'profile' && rule.lengthExpr === constant.calibration.measurementExpr;
}

function removeParts(model: DoorModelInput, constants: MeasurableConstant[]): DoorModelInput {
  const rules = model.rules.filter((rule) => !constants.some((item) => isPartOf(rule, item)));
  return rules.length === model.rules.length ? model : { ...model, rules };
}

/** Whether `constant` has no value and only gives a part that no other length depends on. */
export function canOmitPart(constant: MeasurableConstant, records: SystemRecords): boolean {
  const key = constant.name.toLowerCase();
  return (
    constant.value === null &&
    records.models.every(
      (model) => !findUsedNames(removeParts(model, [constant]), records.system).has(key),
    )
  );
}

/** Removes `constants` and their parts. A model without those parts keeps its identity. */
export function omitParts(records: SystemRecords, constants: MeasurableConstant[]): SystemRecords {
  const names = constants.map(({ name }) => name);
  return {
    system: {
      ...records.system,
      constants: records.system.constants.filter(({ name }) => !names.includes(name)),
    },
    models: records.models.map((model) => removeParts(model, constants)),
  };
}
