import { useMemo } from 'react';

import type { Door } from '../services/api/records';
import { findStaleDoors, type StaleDoor } from '../services/calculation/door';
import { getStaleSummary, type StaleSummary } from '../services/projects/staleSummary';
import { useAsyncResult, type AsyncTask } from './useAsyncResult';
import { useCatalog } from './useCatalog';
import { useProjectContents } from './useProjectContents';
import { useWorkshop } from './useWorkshop';

const NO_STALE_DOORS: StaleDoor<Door>[] = [];

/** What changed since a project's doors were calculated. It evaluates no formula. */
export function useStaleSummary(projectId: string): StaleSummary {
  return getStaleSummary(useProjectContents(projectId).doors, useCatalog(), useWorkshop());
}

/** Returns null while the doors load or are being checked against the current formulas. */
export function useStaleDoors(projectId: string): StaleDoor<Door>[] | null {
  const { status, doors } = useProjectContents(projectId);
  const catalog = useCatalog();
  const workshop = useWorkshop();
  const hasStaleDoors = getStaleSummary(doors, catalog, workshop).staleDoorCount > 0;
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
