import type { AccessorySetItem, ProfileSnapshot } from '../../api/records';
import {
  findAccessorySet,
  findModelRecords,
  findSurchargePct,
  sumAccessoryItems,
} from './catalogValues';
import { getFormulaDigest } from './formulaDigest';
import type { CalculatedDoor, CalculationContext } from './types';

/** A value stored with a door that differs from the catalog's or the workshop's. */
export interface CatalogChange {
  kind:
    | 'formulas'
    | 'price'
    | 'weight'
    | 'stockLength'
    | 'color'
    | 'accessorySet'
    | 'labour'
    | 'waste'
    | 'kerf'
    | 'endTrim'
    /** A name, code, unit or thickness: printed, and not used in any calculation. */
    | 'description';
  /** The changed record's current name; empty for a workshop setting. */
  name: string;
}

export function getProfileLabel({ code, name }: Pick<ProfileSnapshot, 'code' | 'name'>): string {
  return code || name;
}

function haveSameItems(first: AccessorySetItem[], second: AccessorySetItem[]): boolean {
  return (
    first.length === second.length &&
    first.every(({ accessoryId, quantity }) =>
      second.some((item) => item.accessoryId === accessoryId && item.quantity === quantity),
    )
  );
}

/** Compares stored values only and evaluates no formula. A door with any change is stale. */
export function findCatalogChanges(
  door: CalculatedDoor,
  { catalog, workshop }: CalculationContext,
): CatalogChange[] {
  const { snapshot } = door;
  const changes: CatalogChange[] = [];

  function addIf(isChanged: boolean, kind: CatalogChange['kind'], name = ''): void {
    if (isChanged) changes.push({ kind, name });
  }

  const records = findModelRecords(catalog, door.modelId);
  if (!records) return changes;
  const { model, system } = records;
  const digest = getFormulaDigest(model, system);
  const isAccepted = digest === snapshot.formulaDigest || digest === snapshot.keptFormulaDigest;
  addIf(!isAccepted, 'formulas', model.name);
  addIf(model.name !== snapshot.modelName, 'description', model.name);
  addIf(system.name !== snapshot.systemName, 'description', system.name);
  addIf(findSurchargePct(system, door.color) !== snapshot.colorSurchargePct, 'color', door.color);

  for (const stored of snapshot.profiles) {
    const current = catalog.profiles[stored.id] ?? stored;
    const name = getProfileLabel(current);
    const isPricedAlike =
      current.price === stored.price &&
      current.priceMode === stored.priceMode &&
      current.material === stored.material;
    addIf(!isPricedAlike, 'price', name);
    addIf(current.kgPerM !== stored.kgPerM, 'weight', name);
    addIf(current.stockLengthMm !== stored.stockLengthMm, 'stockLength', name);
    addIf(current.code !== stored.code || current.name !== stored.name, 'description', name);
  }
  for (const stored of snapshot.glassTypes) {
    const { name, pricePerM2, thicknessMm } = catalog.glassTypes[stored.id] ?? stored;
    addIf(pricePerM2 !== stored.pricePerM2, 'price', name);
    addIf(name !== stored.name || thicknessMm !== stored.thicknessMm, 'description', name);
  }
  for (const stored of door.accessories) {
    const { name, unit, unitPrice } = catalog.accessories[stored.accessoryId] ?? stored;
    addIf(unitPrice !== stored.unitPrice, 'price', name);
    addIf(name !== stored.name || unit !== stored.unit, 'description', name);
  }
  const accessorySet = findAccessorySet(catalog, door.accessorySetId);
  if (accessorySet) {
    const { name, items } = accessorySet;
    addIf(
      !haveSameItems(sumAccessoryItems(items), snapshot.accessorySetItems),
      'accessorySet',
      name,
    );
    addIf(name !== snapshot.accessorySetName, 'description', name);
  }

  addIf(workshop.labourPerM2 !== snapshot.labourPerM2, 'labour');
  addIf(workshop.wastePct !== snapshot.wastePct, 'waste');
  addIf(workshop.kerfMm !== snapshot.kerfMm, 'kerf');
  addIf(workshop.endTrimMm !== snapshot.endTrimMm, 'endTrim');
  return changes;
}

/** Lists each change once. Formulas come first, because they can change what is cut. */
export function mergeCatalogChanges(changes: readonly CatalogChange[]): CatalogChange[] {
  const changesByKey = new Map(changes.map((change) => [`${change.kind}:${change.name}`, change]));
  const getRank = ({ kind }: CatalogChange): number =>
    kind === 'formulas' ? 0 : kind === 'description' ? 2 : 1;
  return [...changesByKey.values()].sort((first, second) => getRank(first) - getRank(second));
}
