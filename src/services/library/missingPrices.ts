import type { AccessoryInput, DoorResult, GlassTypeInput, ProfileInput } from '../api/records';
import type { Catalog } from '../calculation/catalog';
import { listSelectable, sortByName } from '../catalog/listing';

export interface PricedRecords {
  profiles: ProfileInput[];
  glassTypes: GlassTypeInput[];
  accessories: AccessoryInput[];
}

/** One value to ask for. `key` is unique within a list. */
export type MissingPrice = { key: string } & (
  | /** Stands for every unpriced per-kg profile of the same system and material. */
    { kind: 'pricePerKg'; record: ProfileInput }
  | { kind: 'pricePerBar' | 'weight'; record: ProfileInput }
  | { kind: 'glass'; record: GlassTypeInput }
  | { kind: 'accessory'; record: AccessoryInput }
);

/** Entered values by `MissingPrice.key`. Null leaves the value missing. */
export type PriceValues = Readonly<Record<string, number | null>>;

function getProfilePriceKey({ id, systemId, material, priceMode }: ProfileInput): string {
  return priceMode === 'perKg' ? `${systemId}_${material}` : id;
}

function getWeightKey({ id }: ProfileInput): string {
  return `${id}_weight`;
}

/** The active records of one system with the workshop's supplies, or of every active system. */
export function selectPricedRecords(catalog: Catalog, systemId?: string): PricedRecords {
  return {
    profiles: listSelectable(Object.values(catalog.profiles), null).filter((profile) =>
      systemId === undefined
        ? catalog.systems[profile.systemId]?.active
        : profile.systemId === systemId,
    ),
    glassTypes: listSelectable(Object.values(catalog.glassTypes), null),
    accessories: listSelectable(Object.values(catalog.accessories), null),
  };
}

/** The records that `doors` use, inactive ones included. */
export function selectUsedRecords(catalog: Catalog, doors: readonly DoorResult[]): PricedRecords {
  const usedIds = new Set(
    doors.flatMap(({ snapshot, accessories }) => [
      ...snapshot.profiles.map(({ id }) => id),
      ...snapshot.glassTypes.map(({ id }) => id),
      ...accessories.map(({ accessoryId }) => accessoryId),
    ]),
  );
  const isUsed = ({ id }: { id: string }): boolean => usedIds.has(id);
  return {
    profiles: sortByName(Object.values(catalog.profiles).filter(isUsed)),
    glassTypes: sortByName(Object.values(catalog.glassTypes).filter(isUsed)),
    accessories: sortByName(Object.values(catalog.accessories).filter(isUsed)),
  };
}

export function listMissingPrices(records: PricedRecords): MissingPrice[] {
  const unpricedProfiles = new Map(
    records.profiles
      .filter(({ price }) => price === null)
      .map((profile) => [getProfilePriceKey(profile), profile]),
  );
  return [
    ...Array.from(unpricedProfiles, ([key, record]): MissingPrice => {
      return { kind: record.priceMode === 'perKg' ? 'pricePerKg' : 'pricePerBar', key, record };
    }),
    ...records.glassTypes
      .filter(({ pricePerM2 }) => pricePerM2 === null)
      .map((record): MissingPrice => ({ kind: 'glass', key: record.id, record })),
    ...records.accessories
      .filter(({ unitPrice }) => unitPrice === null)
      .map((record): MissingPrice => ({ kind: 'accessory', key: record.id, record })),
    ...records.profiles
      .filter(({ priceMode, kgPerM }) => priceMode === 'perKg' && kgPerM === null)
      .map((record): MissingPrice => ({ kind: 'weight', key: getWeightKey(record), record })),
  ];
}

function fillValue<Item extends Record<Field, number | null>, Field extends string>(
  record: Item,
  field: Field,
  value: number | null = null,
): Item {
  return record[field] === null && value !== null ? { ...record, [field]: value } : record;
}

/** Fills missing values only. A record that gains none keeps its identity. */
export function fillPrices(records: PricedRecords, values: PriceValues): PricedRecords {
  return {
    profiles: records.profiles.map((profile) => {
      const pricedProfile = fillValue(profile, 'price', values[getProfilePriceKey(profile)]);
      return fillValue(pricedProfile, 'kgPerM', values[getWeightKey(profile)]);
    }),
    glassTypes: records.glassTypes.map((item) => fillValue(item, 'pricePerM2', values[item.id])),
    accessories: records.accessories.map((item) => fillValue(item, 'unitPrice', values[item.id])),
  };
}
