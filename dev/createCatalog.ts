import type { Catalog } from '../src/services/calculation/catalog';
import type { SystemFile } from '../src/services/library/systemFile';

export type CatalogLists = { [K in keyof Catalog]: Catalog[K][string][] };

function indexById<T extends { id: string }>(records: T[]): Record<string, T> {
  return Object.fromEntries(records.map((record) => [record.id, record]));
}

export function createCatalog(lists: CatalogLists): Catalog {
  return {
    systems: indexById(lists.systems),
    profiles: indexById(lists.profiles),
    glassTypes: indexById(lists.glassTypes),
    accessories: indexById(lists.accessories),
    accessorySets: indexById(lists.accessorySets),
    models: indexById(lists.models),
  };
}

export function createFileCatalog(file: SystemFile): Catalog {
  return createCatalog({ ...file, systems: [file.system] });
}
