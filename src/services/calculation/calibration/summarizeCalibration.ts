import type { DoorModelInput } from '../../api/records';
import { getMissingConstants, getUsedConstants } from '../door';
import type { SystemRecords } from './omitParts';

export interface ConstantChange {
  name: string;
  label: string;
  oldValue: number | null;
  newValue: number | null;
}

export interface CalibrationSummary {
  changes: ConstantChange[];
  /** Models that lacked a constant before, and lack none now. */
  readyModels: DoorModelInput[];
  /** Models that were usable before, and now give other lengths. */
  adjustedModels: DoorModelInput[];
}

export function summarizeCalibration(
  before: SystemRecords,
  after: SystemRecords,
): CalibrationSummary {
  const oldValues = new Map(before.system.constants.map(({ name, value }) => [name, value]));
  const changes = after.system.constants
    .map(({ name, label, value }) => ({
      name,
      label,
      oldValue: oldValues.get(name) ?? null,
      newValue: value,
    }))
    .filter(({ oldValue, newValue }) => oldValue !== newValue);
  const changedNames = new Set(changes.map(({ name }) => name));
  const oldReadyIds = new Set(listReadyModels(before).map(({ id }) => id));
  const usableModels = listReadyModels(after);
  return {
    changes,
    readyModels: usableModels.filter(({ id }) => !oldReadyIds.has(id)),
    adjustedModels: usableModels.filter(
      (model) =>
        oldReadyIds.has(model.id) &&
        getUsedConstants(model, after.system).some(({ name }) => changedNames.has(name)),
    ),
  };
}

export function listReadyModels({ system, models }: SystemRecords): DoorModelInput[] {
  return models.filter((model) => getMissingConstants(model, system).length === 0);
}
