import { mapWithYields } from '../../../utils';
import type { CalculatedDoor } from '../door';
import { discardIfOverLimit, exceedsAmountLimit, multiplyAmount, sumAmounts } from './amounts';
import { type BarUsages, collectBarDemands, planBarUsages } from './barShares';
import { removeRepeatedPrices } from './missingPrices';
import { priceDoor } from './priceDoor';
import type { PricedDoors, PricedLine } from './types';

export function priceLine<TDoor extends CalculatedDoor>(
  door: TDoor,
  marginPct: number,
  barUsages: BarUsages,
): PricedLine<TDoor> {
  return { door, ...priceDoor(door, marginPct, barUsages) };
}

export function sumLines<TDoor extends CalculatedDoor>(
  lines: PricedLine<TDoor>[],
): PricedDoors<TDoor> {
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

/**
 * Prices `doors` from their snapshots, and yields to the event loop as it goes. `doors` must be
 * all of one project, because they share the bars of a profile that is priced per bar.
 */
export async function priceDoors<TDoor extends CalculatedDoor>(
  { doors, marginPct }: { doors: readonly TDoor[]; marginPct: number },
  { signal }: { signal?: AbortSignal } = {},
): Promise<PricedDoors<TDoor>> {
  const barUsages = await planBarUsages(collectBarDemands(doors), signal);
  const lines = await mapWithYields(doors, (door) => priceLine(door, marginPct, barUsages));
  return sumLines(lines);
}
