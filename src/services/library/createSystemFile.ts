import type { ProfileSystemInput, SyncFields } from '../api/records';
import type { Catalog } from '../calculation/catalog';
import { listSystemRecords } from '../catalog/listing';
import { SYSTEM_FILE_FORMAT, SYSTEM_FILE_VERSION, type SystemFile } from './systemFile';

function removeSyncFields<Item extends { id: string }>(record: Item & Partial<SyncFields>): Item {
  const { workshopId, updatedAt, revision, ...input } = record;
  return input as Item;
}

function removePrices(file: SystemFile): SystemFile {
  const colors = file.system.colors.map((color) => ({ ...color, surchargePct: 0 }));
  return {
    ...file,
    system: { ...file.system, colors },
    profiles: file.profiles.map((profile) => ({ ...profile, price: null })),
    glassTypes: file.glassTypes.map((glassType) => ({ ...glassType, pricePerM2: null })),
    accessories: file.accessories.map((accessory) => ({ ...accessory, unitPrice: null })),
  };
}

/** Collects `system`, its profiles and models, the hardware that they use and the active glass. */
export function createSystemFile(input: {
  catalog: Catalog;
  system: ProfileSystemInput;
  includesPrices: boolean;
}): SystemFile {
  const { catalog, system, includesPrices } = input;
  const models = listSystemRecords(catalog.models, system.id);
  const accessorySets = Object.values(catalog.accessorySets).filter(({ id }) =>
    models.some((model) => model.defaultAccessorySetId === id),
  );
  const usedIds = new Set([
    ...models.flatMap(({ rules }) => rules.map(({ refId }) => refId)),
    ...accessorySets.flatMap(({ items }) => items.map(({ accessoryId }) => accessoryId)),
  ]);
  const file: SystemFile = {
    format: SYSTEM_FILE_FORMAT,
    version: SYSTEM_FILE_VERSION,
    system: removeSyncFields(system),
    profiles: listSystemRecords(catalog.profiles, system.id).map(removeSyncFields),
    glassTypes: Object.values(catalog.glassTypes)
      .filter(({ id, active }) => active || usedIds.has(id))
      .map(removeSyncFields),
    accessories: Object.values(catalog.accessories)
      .filter(({ id }) => usedIds.has(id))
      .map(removeSyncFields),
    accessorySets: accessorySets.map(removeSyncFields),
    // A picture is an upload that only its own workshop can read.
    models: models.map((model) => ({ ...removeSyncFields(model), imageUri: null })),
  };
  return includesPrices ? file : removePrices(file);
}
