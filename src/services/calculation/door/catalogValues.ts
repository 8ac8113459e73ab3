import { roundHalfUp, toFraction } from '../../../utils';
import type {
  AccessorySetInput,
  AccessorySetItem,
  CatalogSnapshot,
  DoorAccessory,
  DoorResult,
  DoorSpec,
  GlassTypeSnapshot,
  ProfileSnapshot,
  ProfileSystemInput,
} from '../../api/records';
import { MAX_MEASURE_DECIMALS } from '../../limits';
import type { Catalog } from '../catalog';
import { getFormulaDigest } from './formulaDigest';
import type { CalculationContext, ModelRecords } from './types';

export function findModelRecords(catalog: Catalog, modelId: string): ModelRecords | null {
  const model = catalog.models[modelId];
  const system = model && catalog.systems[model.systemId];
  return model && system ? { model, system } : null;
}

export function findAccessorySet(catalog: Catalog, id: string | null): AccessorySetInput | null {
  return id === null ? null : (catalog.accessorySets[id] ?? null);
}

/** Returns null for a color that the system does not have. No color has no surcharge. */
export function findSurchargePct(system: ProfileSystemInput, color: string): number | null {
  if (color === '') return 0;
  return system.colors.find(({ name }) => name === color)?.surchargePct ?? null;
}

/** Sums the quantities of each accessory, and drops those that total 0 or less. */
export function sumAccessoryItems(items: readonly AccessorySetItem[]): AccessorySetItem[] {
  const quantitiesById = new Map<string, number>();
  for (const { accessoryId, quantity } of items) {
    const previousQuantity = quantitiesById.get(accessoryId);
    quantitiesById.set(
      accessoryId,
      previousQuantity === undefined
        ? quantity
        : roundHalfUp(toFraction(previousQuantity).add(toFraction(quantity)), MAX_MEASURE_DECIMALS),
    );
  }
  return Array.from(quantitiesById, ([accessoryId, quantity]) => ({
    accessoryId,
    quantity,
  })).filter(({ quantity }) => quantity > 0);
}

/** `stored` supplies the values of an accessory that has left the catalog. */
export function describeAccessories(
  items: readonly AccessorySetItem[],
  catalog: Catalog,
  stored: readonly DoorAccessory[] = [],
): DoorAccessory[] {
  return sumAccessoryItems(items).flatMap(({ accessoryId, quantity }) => {
    const accessory =
      catalog.accessories[accessoryId] ?? stored.find((item) => item.accessoryId === accessoryId);
    if (!accessory) return [];
    const { name, unit, unitPrice } = accessory;
    return [{ accessoryId, name, unit, quantity, unitPrice }];
  });
}

function pickProfileValues(profile: ProfileSnapshot): ProfileSnapshot {
  const { id, code, name, material, stockLengthMm, kgPerM, priceMode, price } = profile;
  return { id, code, name, material, stockLengthMm, kgPerM, priceMode, price };
}

function pickGlassTypeValues(glassType: GlassTypeSnapshot): GlassTypeSnapshot {
  const { id, name, thicknessMm, pricePerM2 } = glassType;
  return { id, name, thicknessMm, pricePerM2 };
}

function findRecords<T extends { id: string }>(
  ids: (string | null)[],
  currentRecords: Readonly<Record<string, T>>,
  storedRecords: readonly T[] = [],
): T[] {
  return [...new Set(ids)].flatMap((id) => {
    if (id === null) return [];
    return currentRecords[id] ?? storedRecords.find((record) => record.id === id) ?? [];
  });
}

interface SnapshotInput extends CalculationContext, ModelRecords {
  spec: DoorSpec;
  contents: Pick<DoorResult, 'parts' | 'panes'>;
  /** Supplies the values of records and colors that have left the catalog. */
  stored?: CatalogSnapshot;
}

/** Copies the current values of everything that a door's contents use. */
export function createSnapshot(input: SnapshotInput): CatalogSnapshot {
  const { spec, contents, model, system, catalog, workshop, stored } = input;
  const accessorySet = findAccessorySet(catalog, spec.accessorySetId);
  const profileIds = contents.parts.map(({ profileId }) => profileId);
  const glassTypeIds = contents.panes.map(({ glassTypeId }) => glassTypeId);
  return {
    modelName: model.name,
    systemName: system.name,
    accessorySetName: accessorySet?.name ?? null,
    accessorySetItems: sumAccessoryItems(accessorySet?.items ?? []),
    formulaDigest: getFormulaDigest(model, system),
    keptFormulaDigest: null,
    profiles: findRecords(profileIds, catalog.profiles, stored?.profiles).map(pickProfileValues),
    glassTypes: findRecords(glassTypeIds, catalog.glassTypes, stored?.glassTypes).map(
      pickGlassTypeValues,
    ),
    colorSurchargePct: findSurchargePct(system, spec.color) ?? stored?.colorSurchargePct ?? 0,
    labourPerM2: workshop.labourPerM2,
    wastePct: workshop.wastePct,
    kerfMm: workshop.kerfMm,
    endTrimMm: workshop.endTrimMm,
  };
}
