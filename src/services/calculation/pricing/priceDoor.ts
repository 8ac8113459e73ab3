import type { CalculatedDoor } from '../door';
import {
  calculatePrice,
  discardIfOverLimit,
  exceedsAmountLimit,
  multiplyAmount,
  sumAmounts,
} from './amounts';
import { type BarUsages, estimateBarUsages } from './barShares';
import { getOverridePrice } from './billedArea';
import { calculateCostComponents } from './doorCost';
import { findMissingPrices } from './missingPrices';
import type { DoorPricing } from './types';

/** Returns the door's price override if it has one, else `cost` plus the margin. */
export function calculateSetPrice(
  door: CalculatedDoor,
  { cost, marginPct }: { cost: number | null; marginPct: number },
): number | null {
  return getOverridePrice(door) ?? (cost === null ? null : calculatePrice({ cost, marginPct }));
}

export function priceDoor(
  door: CalculatedDoor,
  marginPct: number,
  barUsages: BarUsages,
): DoorPricing {
  const components = calculateCostComponents(door, barUsages);
  const unlimitedCost = sumAmounts(Object.values(components));
  const cost = discardIfOverLimit(unlimitedCost);
  const unlimitedPrice = calculateSetPrice(door, { cost, marginPct });
  const isAmountOverLimit = exceedsAmountLimit(multiplyAmount(unlimitedPrice, door.qty));
  const price = isAmountOverLimit ? null : unlimitedPrice;
  return {
    components,
    cost,
    price,
    amount: multiplyAmount(price, door.qty),
    missingPrices: findMissingPrices(door),
    isBelowCost: price !== null && cost !== null && price < cost,
    isOverLimit: isAmountOverLimit || exceedsAmountLimit(unlimitedCost),
  };
}

/**
 * Prices a door that is being typed, without planning cuts. `otherDoors` is the rest of its
 * project. `isEstimate` is true when the cost rests on a bar count that a plan may raise.
 */
export function estimateDoorPrice(input: {
  door: CalculatedDoor;
  otherDoors: readonly CalculatedDoor[];
  marginPct: number;
}): DoorPricing & { isEstimate: boolean } {
  const barUsages = estimateBarUsages(input.door, input.otherDoors);
  return { ...priceDoor(input.door, input.marginPct, barUsages), isEstimate: barUsages.size > 0 };
}
