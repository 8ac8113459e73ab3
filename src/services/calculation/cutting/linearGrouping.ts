import type { Instance, Packing, Pattern } from './instance';
import type { Task } from './task';

/** An instance with fewer items, and the index in its parent of each item that it kept. */
export interface Subinstance {
  instance: Instance;
  parentIndexes: number[];
}

const LOSS_GROWTH_FACTOR = 1.3;

/** Merges each item into the previous group while the group's added size is at most `maxLoss`. */
function mergeItems({ capacity, sizes, demands }: Instance, maxLoss: number): Subinstance {
  const parentIndexes: number[] = [];
  const groupDemands: number[] = [];
  let groupSize = Infinity;
  let loss = 0;
  demands.forEach((demand, index) => {
    if (demand === 0) return;
    loss += (groupSize - sizes[index]!) * demand;
    if (loss <= maxLoss) {
      groupDemands[groupDemands.length - 1]! += demand;
      return;
    }
    parentIndexes.push(index);
    groupDemands.push(demand);
    groupSize = sizes[index]!;
    loss = 0;
  });
  const groupSizes = parentIndexes.map((index) => sizes[index]!);
  return { instance: { capacity, sizes: groupSizes, demands: groupDemands }, parentIndexes };
}

/** Returns `instance` without its items of demand 0. */
export function removeEmptyItems(instance: Instance): Subinstance {
  return mergeItems(instance, -1);
}

/**
 * Linear grouping (Fernandez de la Vega and Lueker): rounds neighboring sizes up to the largest of
 * them until at most `maxItemCount` items are left. Their patterns fit the original items too.
 */
export function* groupItems(instance: Instance, maxItemCount: number): Task<Subinstance> {
  let grouped = removeEmptyItems(instance);
  for (
    let maxLoss = 1;
    grouped.parentIndexes.length > maxItemCount;
    maxLoss *= LOSS_GROWTH_FACTOR
  ) {
    yield instance.sizes.length;
    grouped = mergeItems(instance, maxLoss);
  }
  return grouped;
}

export function toParentPattern({ parentIndexes }: Subinstance, pattern: Pattern): Pattern {
  return pattern.map(({ index, count }) => ({ index: parentIndexes[index]!, count }));
}

export function toParentPacking(subinstance: Subinstance, packing: Packing): Packing {
  return packing.map(({ pattern, binCount }) => ({
    pattern: toParentPattern(subinstance, pattern),
    binCount,
  }));
}

/** Cuts the parent's `patterns` down to the items and the demands of the subinstance. */
export function restrictPatterns(
  { instance, parentIndexes }: Subinstance,
  patterns: readonly Pattern[],
): Pattern[] {
  const indexByParentIndex = new Map(
    parentIndexes.map((parentIndex, index) => [parentIndex, index]),
  );
  return patterns
    .map((pattern) =>
      pattern.flatMap(({ index: parentIndex, count }) => {
        const index = indexByParentIndex.get(parentIndex);
        return index === undefined
          ? []
          : { index, count: Math.min(count, instance.demands[index]!) };
      }),
    )
    .filter((pattern) => pattern.length > 0);
}
