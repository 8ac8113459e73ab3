import { Fraction, roundHalfUp, toFraction } from '../../utils';
import type {
  AccessorySetItem,
  DoorModelInput,
  ProfileInput,
  ProfileSystemInput,
} from '../api/records';
import type { Catalog } from '../calculation/catalog';
import { getMissingConstants } from '../calculation/door';
import { filterModels, listSystemRecords } from './listing';

export function isWeightMissing({ priceMode, kgPerM }: ProfileInput): boolean {
  return priceMode === 'perKg' && kgPerM === null;
}

export interface SystemSummary {
  /** In list order. */
  models: DoorModelInput[];
  profileCount: number;
  unpricedProfileCount: number;
  uncalibratedModelCount: number;
}

/** Inactive records count in the totals, and not among the problems. */
export function summarizeSystem(system: ProfileSystemInput, catalog: Catalog): SystemSummary {
  const profiles = listSystemRecords(catalog.profiles, system.id);
  const models = filterModels(Object.values(catalog.models), catalog.systems, {
    systemId: system.id,
    type: null,
    query: '',
  });
  return {
    models,
    profileCount: profiles.length,
    unpricedProfileCount: profiles.filter(
      (profile) => profile.active && (profile.price === null || isWeightMissing(profile)),
    ).length,
    uncalibratedModelCount: models.filter(
      (model) => model.active && getMissingConstants(model, system).length > 0,
    ).length,
  };
}

/** Returns null while an accessory of the set has no price. */
export function calculateAccessorySetPrice(
  items: readonly AccessorySetItem[],
  accessories: Catalog['accessories'],
): number | null {
  let total = new Fraction(0);
  for (const { accessoryId, quantity } of items) {
    const unitPrice = accessories[accessoryId]?.unitPrice ?? null;
    if (unitPrice === null) return null;
    total = total.add(toFraction(quantity).mul(unitPrice));
  }
  return roundHalfUp(total);
}
