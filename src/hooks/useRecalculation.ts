import { useMemo } from 'react';

import type { Door, Project } from '../services/api/records';
import type { StaleDoor } from '../services/calculation/door';
import { planRecalculation, type Recalculation } from '../services/doors/planRecalculation';
import { useAsyncResult, type AsyncTask } from './useAsyncResult';
import { useCatalog } from './useCatalog';
import { useProjectContents } from './useProjectContents';
import { useStaleDoors } from './useStaleDoors';
import { useWorkshop } from './useWorkshop';

type RecalculationPreview = Recalculation<Door> & { staleDoors: StaleDoor<Door>[] };

/** Previews Recalculate. Only a preview with `isCurrent` may be saved. */
export function useRecalculation(
  { id: projectId, marginPct }: Project,
  keptDoorIds: ReadonlySet<string>,
): { preview: RecalculationPreview | null; isCurrent: boolean } {
  const { doors } = useProjectContents(projectId);
  const staleDoors = useStaleDoors(projectId);
  const catalog = useCatalog();
  const workshop = useWorkshop();
  const task = useMemo<AsyncTask<RecalculationPreview> | null>(() => {
    if (!staleDoors) return null;
    const input = { doors, staleDoors, keptDoorIds, marginPct, catalog, workshop };
    return async (signal) => ({ ...(await planRecalculation(input, { signal })), staleDoors });
  }, [doors, staleDoors, keptDoorIds, marginPct, catalog, workshop]);
  const { value, isCurrent } = useAsyncResult(task);
  return { preview: value, isCurrent };
}
