import type { Catalog } from '../catalog';
import { type CalculatedDoor, getProfileLabel } from '../door';
import type { MissingPrice } from './types';

export function removeRepeatedPrices(missingPrices: readonly MissingPrice[]): MissingPrice[] {
  return [...new Map(missingPrices.map((item) => [`${item.kind}:${item.id}`, item])).values()];
}

export function findMissingPrices(door: CalculatedDoor): MissingPrice[] {
  const missingPrices: MissingPrice[] = [];
  for (const profile of door.snapshot.profiles) {
    if (!door.parts.some((part) => part.profileId === profile.id)) continue;
    const item = { id: profile.id, name: getProfileLabel(profile) };
    if (profile.price === null) missingPrices.push({ kind: 'profilePrice', ...item });
    if (profile.priceMode === 'perKg' && profile.kgPerM === null) {
      missingPrices.push({ kind: 'profileWeight', ...item });
    }
  }
  for (const { id, name, pricePerM2 } of door.snapshot.glassTypes) {
    if (pricePerM2 === null && door.panes.some((pane) => pane.glassTypeId === id)) {
      missingPrices.push({ kind: 'glassPrice', id, name });
    }
  }
  for (const { accessoryId, name, unitPrice } of door.accessories) {
    if (unitPrice === null) missingPrices.push({ kind: 'accessoryPrice', id: accessoryId, name });
  }
  return removeRepeatedPrices(missingPrices);
}

/** False once the catalog has the value, so that recalculating the door would fill it. */
export function isMissingFromCatalog({ kind, id }: MissingPrice, catalog: Catalog): boolean {
  const values = {
    profilePrice: catalog.profiles[id]?.price,
    profileWeight:
      catalog.profiles[id]?.priceMode === 'perKg' ? catalog.profiles[id].kgPerM : undefined,
    glassPrice: catalog.glassTypes[id]?.pricePerM2,
    accessoryPrice: catalog.accessories[id]?.unitPrice,
  };
  return values[kind] === null;
}
