import { sumAmounts } from './amounts';
import type { ProjectTotals } from './totals';
import type { PricedDoors } from './types';

interface ProfitInput {
  pricing: Pick<PricedDoors, 'components'>;
  totals: ProjectTotals | null;
}

/**
 * Returns the profit when the profiles cost `purchaseCost`, the price of the whole bars. Extra
 * charges are left out, because the workshop pays them on and their cost is not recorded.
 */
export function calculateProfitAfterPurchase({
  pricing,
  totals,
  purchaseCost,
}: ProfitInput & { purchaseCost: number | null }): number | null {
  const { glass, accessories, labour } = pricing.components;
  const cost = sumAmounts([purchaseCost, glass, accessories, labour]);
  return totals && cost !== null ? totals.subtotal - totals.discountAmount - cost : null;
}

/** Returns the subtotal less the discount and the doors' cost. */
export function calculateProfit(input: ProfitInput): number | null {
  return calculateProfitAfterPurchase({
    ...input,
    purchaseCost: input.pricing.components.profiles,
  });
}
