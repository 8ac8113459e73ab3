import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import type { Door } from '../services/api/records';
import {
  type BarUsages,
  calculateProjectTotals,
  planBarUsages,
  type PricedDoors,
  type ProjectTotals,
} from '../services/calculation/pricing';
import {
  getBarDemands,
  getProjectPricing,
  NO_BAR_USAGES,
} from '../services/projects/projectPricing';
import { useEdits } from './useEdits';
import { useProjectContents } from './useProjectContents';
import { useProject } from './useProjects';
import { useWorkshop } from './useWorkshop';

export interface ProjectPricing {
  pricing: PricedDoors<Door>;
  /** Null while a price is missing or an amount is over the limit. */
  totals: ProjectTotals | null;
}

/** Returns undefined during a search, which runs only when pieces priced per bar have changed. */
function useBarUsages(doors: readonly Door[]): BarUsages | undefined {
  const { demands, demandsKey } = getBarDemands(doors);
  const { data } = useQuery({
    queryKey: ['barUsages', demandsKey],
    queryFn: ({ signal }) => planBarUsages(demands, signal),
    enabled: demands.size > 0,
    networkMode: 'always',
    staleTime: Infinity,
    retry: false,
    throwOnError: true,
  });
  return demands.size > 0 ? data : NO_BAR_USAGES;
}

/**
 * Derives a project's prices from its doors and its present margin, and writes back the stored
 * prices that differ. Returns null while the doors load or their bars are being counted.
 */
export function useProjectPricing(projectId: string): ProjectPricing | null {
  const project = useProject(projectId);
  const { status, doors } = useProjectContents(projectId);
  const { vatPct } = useWorkshop();
  const { saveDoorPrices } = useEdits();
  const barUsages = useBarUsages(doors);
  const pricing =
    project && barUsages && status === 'ready'
      ? getProjectPricing(doors, project.marginPct, barUsages)
      : null;

  useEffect(() => {
    const changedPrices = (pricing?.lines ?? [])
      .filter(({ door, cost, price }) => door.cost !== cost || door.price !== price)
      .map(({ door, cost, price }) => ({ id: door.id, computedAt: door.computedAt, cost, price }));
    if (changedPrices.length === 0) return;
    // The queue drops a write that another screen has already made. A failed write loses nothing,
    // because the next screen derives these prices again.
    saveDoorPrices(projectId, changedPrices).catch(() => undefined);
  }, [pricing, projectId, saveDoorPrices]);

  return useMemo(() => {
    if (!project || !pricing) return null;
    return {
      pricing,
      totals: calculateProjectTotals({ subtotal: pricing.subtotal, project, vatPct }),
    };
  }, [pricing, project, vatPct]);
}
