import { z } from 'zod';

import type { DoorModelInput, DoorSpec } from '../api/records';
import type { Catalog } from '../calculation/catalog';
import type { ModelRecords } from '../calculation/door';
import { sortByName } from '../catalog/listing';
import type { DoorFormValues } from './formSchema';
import { getModelOptions } from './modelOptions';
import { suggestLabel } from './suggestLabel';

export const LAST_CHOICES_KEY = 'lastDoorChoices';

export const lastChoicesSchema = z.object({
  version: z.literal(1),
  systemId: z.string(),
  color: z.string(),
  glassTypeId: z.string().nullable(),
  /** By `getHardwareKey`, because one kind of door's hardware does not fit another. */
  accessorySetIds: z.record(z.string(), z.string()),
});
export type LastChoices = z.infer<typeof lastChoicesSchema>;

export interface DefaultsContext {
  catalog: Catalog;
  /** The project's other doors, in list order. */
  doors: readonly Pick<DoorSpec, 'label' | 'modelId' | 'color' | 'glassTypeId'>[];
  lastChoices: LastChoices | null;
}

/** Models with the same default accessory set share their replacement for it. */
function getHardwareKey(model: DoorModelInput): string {
  return model.defaultAccessorySetId ?? model.id;
}

/** "No glass" and "no hardware" are not remembered, so that they never lower a later price. */
export function rememberChoices(
  previous: LastChoices | null,
  door: DoorSpec,
  model: DoorModelInput,
): LastChoices {
  const chosenSetIds = door.accessorySetId ? { [getHardwareKey(model)]: door.accessorySetId } : {};
  return {
    version: 1,
    systemId: model.systemId,
    color: door.color || (previous?.color ?? ''),
    glassTypeId: door.glassTypeId ?? previous?.glassTypeId ?? null,
    accessorySetIds: { ...previous?.accessorySetIds, ...chosenSetIds },
  };
}

function chooseColor({ system }: ModelRecords, candidates: (string | undefined)[]): string {
  const names = system.colors.filter(({ active }) => active).map(({ name }) => name);
  return candidates.find((name) => name && names.includes(name)) ?? names[0] ?? '';
}

function findActiveId(
  records: Readonly<Record<string, { active: boolean }>>,
  ids: (string | null | undefined)[],
): string | null {
  return ids.find((id) => id && records[id]?.active) ?? null;
}

function chooseGlassTypeId(catalog: Catalog, ids: (string | null | undefined)[]): string | null {
  const glassTypes = sortByName(Object.values(catalog.glassTypes));
  const pricedTypes = glassTypes.filter(({ pricePerM2 }) => pricePerM2 !== null);
  const fallbackIds = [...pricedTypes, ...glassTypes].map(({ id }) => id);
  return findActiveId(catalog.glassTypes, [...ids, ...fallbackIds]);
}

/** Switches the form to another model, and keeps what was typed wherever it still applies. */
export function applyModel(
  values: DoorFormValues,
  records: ModelRecords,
  { catalog, doors, lastChoices }: DefaultsContext,
): DoorFormValues {
  const { model } = records;
  if (values.modelId === model.id) return values;
  const { hasGlass, hasDirection } = getModelOptions(records);
  const isLabelSuggested =
    values.label === '' || values.label === suggestLabel(values.modelId, doors, catalog);
  // The project's own doors come first, because `lastChoices` may be from another house.
  const lastDoor = doors[doors.length - 1];
  const lastSystemDoor = [...doors]
    .reverse()
    .find(({ modelId }) => catalog.models[modelId]?.systemId === model.systemId);
  return {
    ...values,
    modelId: model.id,
    label: isLabelSuggested ? suggestLabel(model.id, doors, catalog) : values.label,
    parameters: Object.fromEntries(
      model.parameters.map(({ name }) => [name, values.parameters[name] ?? '']),
    ),
    color: chooseColor(records, [
      values.color,
      lastSystemDoor?.color,
      lastDoor?.color,
      lastChoices?.color,
    ]),
    glassTypeId: hasGlass
      ? chooseGlassTypeId(catalog, [
          values.glassTypeId,
          lastDoor?.glassTypeId,
          lastChoices?.glassTypeId,
        ])
      : null,
    // A model keeps an inactive default set, or its doors would be priced without hardware.
    accessorySetId:
      findActiveId(catalog.accessorySets, [lastChoices?.accessorySetIds[getHardwareKey(model)]]) ??
      model.defaultAccessorySetId,
    opensInward: hasDirection && values.opensInward,
  };
}

const BLANK_VALUES: DoorFormValues = {
  modelId: '',
  label: '',
  widthMm: '',
  heightMm: '',
  parameters: {},
  qty: '1',
  glassTypeId: null,
  color: '',
  accessorySetId: null,
  hingeSide: 'left',
  opensInward: false,
  note: '',
  priceOverride: { mode: 'margin', amount: '', minAreaM2: '' },
};

/** Sizes start blank: a default size that nobody measured could be cut by mistake. */
export function createFormValues(records: ModelRecords, context: DefaultsContext): DoorFormValues {
  return applyModel(BLANK_VALUES, records, context);
}

/** The form after "Save and add another": the same model and materials, with nothing measured. */
export function createNextFormValues(saved: DoorFormValues, label: string): DoorFormValues {
  const { modelId, color, glassTypeId, accessorySetId, opensInward, priceOverride } = saved;
  return {
    ...BLANK_VALUES,
    modelId,
    label,
    color,
    glassTypeId,
    accessorySetId,
    opensInward,
    parameters: Object.fromEntries(Object.keys(saved.parameters).map((name) => [name, ''])),
    priceOverride: priceOverride.mode === 'perM2' ? priceOverride : BLANK_VALUES.priceOverride,
  };
}
