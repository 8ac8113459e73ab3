import { roundHalfUp, toFraction } from '../../../utils';
import { sumAmounts } from './amounts';
import type { ProjectTotals } from './totals';
import type { DoorPricing, PricedDoors } from './types';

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

/** Returns the profit on one set of a door. */
export function calculateSetProfit({
  price,
  cost,
}: Pick<DoorPricing, 'price' | 'cost'>): number | null {
  return price === null || cost === null ? null : price - cost;
}

/** Returns `profit` as a markup on `cost`, to one decimal. Null when either is missing or `cost` is 0. */
export function calculateMarkupPct(profit: number | null, cost: number | null): number | null {
  return profit === null || !cost ? null : roundHalfUp(toFraction(profit).mul(100).div(cost), 1);
}
