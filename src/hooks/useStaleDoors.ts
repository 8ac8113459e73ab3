import { weakMapMemoize } from '@reduxjs/toolkit';
import { useMemo } from 'react';

import type { Door, Workshop } from '../services/api/records';
import type { Catalog } from '../services/calculation/catalog';
import {
  findCatalogChanges,
  findStaleDoors,
  mergeCatalogChanges,
  type CatalogChange,
  type StaleDoor,
} from '../services/calculation/door';
import { useAsyncResult, type AsyncTask } from './useAsyncResult';
import { useCatalog } from './useCatalog';
import { useProjectContents } from './useProjectContents';
import { useWorkshop } from './useWorkshop';

export interface StaleSummary {
  changes: CatalogChange[];
  staleDoorCount: number;
}

const NO_STALE_DOORS: StaleDoor<Door>[] = [];

// Memoized on the store's objects, so that all mounted screens share one comparison.
const summarizeChanges = weakMapMemoize(
  (doors: readonly Door[], catalog: Catalog, workshop: Workshop): StaleSummary => {
    const changesByDoor = doors.map((door) => findCatalogChanges(door, { catalog, workshop }));
    return {
      changes: mergeCatalogChanges(changesByDoor.flat()),
      staleDoorCount: changesByDoor.filter((changes) => changes.length > 0).length,
    };
  },
);

/** What changed since a project's doors were calculated. It evaluates no formula. */
export function useStaleSummary(projectId: string): StaleSummary {
  return summarizeChanges(useProjectContents(projectId).doors, useCatalog(), useWorkshop());
}

/** Returns null while the doors load or are being checked against the current formulas. */
export function useStaleDoors(projectId: string): StaleDoor<Door>[] | null {
  const { status, doors } = useProjectContents(projectId);
  const catalog = useCatalog();
  const workshop = useWorkshop();
  const hasStaleDoors = summarizeChanges(doors, catalog, workshop).staleDoorCount > 0;
  const task = useMemo<AsyncTask<StaleDoor<Door>[]> | null>(
    () =>
      hasStaleDoors ? (signal) => findStaleDoors({ doors, catalog, workshop }, { signal }) : null,
    [hasStaleDoors, doors, catalog, workshop],
  );
  const { value, isCurrent } = useAsyncResult(task);
  if (status !== 'ready') return null;
  if (!hasStaleDoors) return NO_STALE_DOORS;
  return isCurrent ? value : null;
}
