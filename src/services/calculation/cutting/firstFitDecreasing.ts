import { subtractPattern, type Instance, type Packing, type PatternEntry } from './instance';
import type { Task } from './task';

/** Binary search for the first position, from `start`, whose item is no larger than `space`. */
function findFirstFit(
  indexes: readonly number[],
  sizes: readonly number[],
  start: number,
  space: number,
): number {
  let low = start;
  let high = indexes.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (sizes[indexes[middle]!]! <= space) high = middle;
    else low = middle + 1;
  }
  return low;
}

/**
 * First-fit decreasing on grouped sizes: fills one bin with the largest items that fit, then
 * repeats that bin while the demands allow. It reports no work, so no work limit interrupts it.
 */
export function* packFirstFitDecreasing({ capacity, sizes, demands }: Instance): Task<Packing> {
  const remaining = [...demands];
  const openIndexes = sizes.map((_, index) => index);
  const packing: Packing = [];
  while (openIndexes.length > 0) {
    const pattern: PatternEntry[] = [];
    const positions: number[] = [];
    let space = capacity;
    let position = 0;
    while (position < openIndexes.length) {
      const index = openIndexes[position]!;
      const count = Math.min(remaining[index]!, Math.floor(space / sizes[index]!));
      pattern.push({ index, count });
      positions.push(position);
      space -= count * sizes[index]!;
      position = findFirstFit(openIndexes, sizes, position + 1, space);
    }
    packing.push({ pattern, binCount: subtractPattern(remaining, pattern) });
    for (const usedPosition of positions.reverse()) {
      if (remaining[openIndexes[usedPosition]!] === 0) openIndexes.splice(usedPosition, 1);
    }
    yield 0;
  }
  return packing;
}
