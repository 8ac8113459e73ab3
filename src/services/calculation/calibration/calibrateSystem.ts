import type { DoorModelInput } from '../../api/records';
import type { Catalog } from '../catalog';
import { calculateDoor, type CalculationContext, type DoorCalculation } from '../door';
import { calibrate } from './calibrate';
import { omitParts, type SystemRecords } from './omitParts';
import type { MeasurableConstant, Measurement, Sample, SampleSize } from './types';

export interface SystemCalibration extends SystemRecords {
  /** The sample's model, without the omitted parts. */
  model: DoorModelInput;
  size: SampleSize;
  measurements: Measurement[];
}

/** Removes the parts that the system does not have, then calibrates the rest from the sample. */
export function calibrateSystem(input: {
  records: SystemRecords;
  model: DoorModelInput;
  size: SampleSize;
  measurementsMm: Sample['measurementsMm'];
  omittedConstants: MeasurableConstant[];
}): SystemCalibration {
  const { size, measurementsMm } = input;
  const { system, models } = omitParts(input.records, input.omittedConstants);
  const model = models.find(({ id }) => id === input.model.id) ?? input.model;
  const { constants, measurements } = calibrate({ model, system, ...size, measurementsMm });
  return { system: { ...system, constants }, models, model, size, measurements };
}

/** Calculates the sample as a door of the calibrated system, without hardware. */
export function calculateSampleDoor(
  { system, model, size }: SystemCalibration,
  context: CalculationContext,
): DoorCalculation {
  const catalog: Catalog = {
    ...context.catalog,
    systems: { [system.id]: system },
    models: { [model.id]: model },
  };
  return calculateDoor({
    workshop: context.workshop,
    catalog,
    spec: {
      ...size,
      id: '',
      projectId: '',
      sortIndex: 0,
      label: '',
      modelId: model.id,
      qty: 1,
      glassTypeId: Object.values(catalog.glassTypes).find(({ active }) => active)?.id ?? null,
      color: system.colors[0]?.name ?? '',
      accessorySetId: null,
      hingeSide: 'left',
      note: '',
      priceOverride: null,
    },
  });
}
