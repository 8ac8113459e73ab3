import { useMemo } from 'react';

import {
  calculateTotalPurchaseCost,
  type Materials,
  summarizeMaterials,
} from '../services/calculation/materials';
import { useCatalog } from './useCatalog';
import { type CuttingPlansView, useCuttingPlans } from './useCuttingPlans';

interface MaterialsView extends CuttingPlansView {
  /** Null unless the status is `ready`. */
  materials: Materials | null;
  /** The cost of all whole bars at today's prices. Also null while a price is missing. */
  purchaseCost: number | null;
}

export function useMaterials(projectId: string): MaterialsView {
  const view = useCuttingPlans(projectId);
  const catalog = useCatalog();
  const { status, doors, plans } = view;
  const totals = useMemo(() => {
    if (status !== 'ready') return { materials: null, purchaseCost: null };
    const materials = summarizeMaterials(doors, plans);
    return { materials, purchaseCost: calculateTotalPurchaseCost(materials.profiles, catalog) };
  }, [status, doors, plans, catalog]);
  return { ...view, ...totals };
}
