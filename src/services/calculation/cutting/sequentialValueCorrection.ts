import { solveBoundedKnapsack } from './boundedKnapsack';
import { countBins, subtractPattern, sumPattern, type Instance, type Packing } from './instance';
import { createKnapsackItems } from './knapsackItems';
import type { Task } from './task';

const KNAPSACK_WORK_LIMIT = 3000;
/** Scales sizes to integer values that are precise enough to hold small corrections. */
const VALUE_SCALE = 1000;
/** An item as large as the bin starts with this much extra density, being the hardest to place. */
const LARGE_ITEM_BONUS = 0.05;
/** The share of each value that a round replaces. Cycling it keeps rounds from repeating. */
const CORRECTION_WEIGHTS = [0.2, 0.45, 0.3, 0.55, 0.4];
/** Keeps the nearly empty last bin from dominating the correction. */
const MAX_WASTE_FACTOR = 3;

/** Fills one bin at a time with the most valuable pattern that holds the densest item left. */
function* packByValue(
  instance: Instance,
  values: readonly number[],
): Task<{ packing: Packing; totalWork: number }> {
  const remaining = [...instance.demands];
  let items = createKnapsackItems(instance, values);
  let smallestIndex = remaining.length - 1;
  const packing: Packing = [];
  let totalWork = 0;

  while (items.length > 0) {
    while (remaining[smallestIndex] === 0) smallestIndex--;
    const solution = solveBoundedKnapsack(items, {
      capacity: instance.capacity,
      requiredItem: items[0]!,
      minValue: 0,
      minSize: instance.sizes[smallestIndex]!,
      workLimit: KNAPSACK_WORK_LIMIT,
    });
    const pattern = solution.pattern!;
    packing.push({ pattern, binCount: subtractPattern(remaining, pattern) });
    items = items.filter((item) => {
      item.maxCount = remaining[item.index]!;
      return item.maxCount > 0;
    });
    const work = solution.work + items.length + 50;
    totalWork += work;
    yield work;
  }
  return { packing, totalWork };
}

/** Returns, for each item, the mean of capacity / load over the bins that hold its copies. */
function calculateWasteFactors({ capacity, sizes, demands }: Instance, packing: Packing): number[] {
  const factors = sizes.map(() => 0);
  for (const { pattern, binCount } of packing) {
    const factor = Math.min(MAX_WASTE_FACTOR, capacity / sumPattern(pattern, sizes));
    for (const { index, count } of pattern) {
      factors[index]! += (factor * count * binCount) / demands[index]!;
    }
  }
  return factors;
}

/**
 * Sequential value correction (Mukhacheva and Zalgaller; Belov and Scheithauer). Each round packs
 * all items, then raises the values of those in wasteful bins, so that the next places them first.
 *
 * Returns the best round's packing. It stops at `targetBinCount`, or after `workLimit` divided by
 * the number of excess bins, because further rounds rarely close a large gap.
 */
export function* packSequentialValueCorrection(
  instance: Instance,
  targetBinCount: number,
  workLimit: number,
): Task<Packing> {
  const baseValues = instance.sizes.map((size) =>
    Math.ceil(size * VALUE_SCALE * (1 + (LARGE_ITEM_BONUS * size) / instance.capacity)),
  );
  let values = baseValues;
  let bestPacking: Packing | undefined;
  let work = 0;

  for (let round = 0; ; round++) {
    const { packing, totalWork } = yield* packByValue(instance, values);
    work += totalWork;
    if (!bestPacking || countBins(packing) < countBins(bestPacking)) bestPacking = packing;
    const excessBinCount = countBins(bestPacking) - targetBinCount;
    if (excessBinCount <= 0 || work * excessBinCount >= workLimit) return bestPacking;

    const factors = calculateWasteFactors(instance, packing);
    const weight = CORRECTION_WEIGHTS[round % CORRECTION_WEIGHTS.length]!;
    values = values.map((value, index) =>
      Math.ceil((1 - weight) * value + weight * baseValues[index]! * factors[index]!),
    );
  }
}
