/** Memoized on the store's objects, so that saving a door compares only that door again. */
import { weakMapMemoize } from '@reduxjs/toolkit';

import type { Door, Workshop } from '../api/records';
import type { Catalog } from '../calculation/catalog';
import { findCatalogChanges, mergeCatalogChanges, type CatalogChange } from '../calculation/door';

export interface StaleSummary {
  changes: CatalogChange[];
  staleDoorCount: number;
}

const getDoorChanges = weakMapMemoize((door: Door, catalog: Catalog, workshop: Workshop) =>
  findCatalogChanges(door, { catalog, workshop }),
);

export const getStaleSummary = weakMapMemoize(
  (doors: readonly Door[], catalog: Catalog, workshop: Workshop): StaleSummary => {
    const changesByDoor = doors.map((door) => getDoorChanges(door, catalog, workshop));
    return {
      changes: mergeCatalogChanges(changesByDoor.flat()),
      staleDoorCount: changesByDoor.filter((changes) => changes.length > 0).length,
    };
  },
);
