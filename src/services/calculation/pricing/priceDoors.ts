import { discardIfOverLimit, exceedsAmountLimit, multiplyAmount, sumAmounts } from './amounts';
import { type BarUsages, collectBarDemands, planBarUsages } from './barShares';
import { removeRepeatedPrices } from './missingPrices';
import { priceDoor } from './priceDoor';
import type { PriceableDoor, PricedDoors, PricedLine } from './types';

export interface PriceDoorsInput<TDoor extends PriceableDoor> {
  /** Every door of one project, because doors share the bars of a profile priced per bar. */
  doors: readonly TDoor[];
  marginPct: number;
}

export function priceDoorsWithBarUsages<TDoor extends PriceableDoor>(
  { doors, marginPct }: PriceDoorsInput<TDoor>,
  barUsages: BarUsages,
): PricedDoors<TDoor> {
  const lines = doors.map((door) => ({ door, ...priceDoor(door, marginPct, barUsages) }));
  const sumSets = (getAmount: (line: PricedLine) => number | null): number | null =>
    sumAmounts(lines.map((line) => multiplyAmount(getAmount(line), line.door.qty)));
  const cost = sumSets((line) => line.cost);
  const subtotal = sumSets((line) => line.price);
  return {
    lines,
    components: {
      profiles: sumSets((line) => line.components.profiles),
      glass: sumSets((line) => line.components.glass),
      accessories: sumSets((line) => line.components.accessories),
      labour: lines.reduce((sum, line) => sum + line.components.labour * line.door.qty, 0),
    },
    cost: discardIfOverLimit(cost),
    subtotal: discardIfOverLimit(subtotal),
    missingPrices: removeRepeatedPrices(lines.flatMap((line) => line.missingPrices)),
    isOverLimit:
      lines.some((line) => line.isOverLimit) || [cost, subtotal].some(exceedsAmountLimit),
  };
}

/** Prices a project's doors from their snapshots. Plans the cuts of profiles priced per bar. */
export async function priceDoors<TDoor extends PriceableDoor>(
  input: PriceDoorsInput<TDoor>,
  options: { signal?: AbortSignal } = {},
): Promise<PricedDoors<TDoor>> {
  const barUsages = await planBarUsages(collectBarDemands(input.doors), options.signal);
  return priceDoorsWithBarUsages(input, barUsages);
}
