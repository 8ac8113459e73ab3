import { sumDemands, type Instance } from './instance';
import type { Task } from './task';

const MAX_FEKETE_SCHEPERS_ORDER = 10;

/** The bound of Fekete and Schepers' function u(k), which rounds sizes down to k-ths of a bin. */
function calculateFeketeSchepersBound(
  { capacity, sizes, demands }: Instance,
  order: number,
): number {
  // The values are scaled by order * (order + 1), which makes them integers.
  const values = sizes.map((size) => {
    const stepCount = Math.floor((size * (order + 1)) / capacity);
    return stepCount * capacity === size * (order + 1)
      ? stepCount * order
      : stepCount * (order + 1);
  });
  return Math.ceil(sumDemands(demands, values) / (order * (order + 1)));
}

/**
 * Martello and Toth's L2. For each threshold, items below it are ignored, and an item that leaves
 * less space than the threshold counts as a full bin.
 */
function calculateMartelloTothBound({ capacity, sizes, demands }: Instance): number {
  let total = sumDemands(demands, sizes);
  let maxTotal = total;
  let largeIndex = 0;
  for (let index = sizes.length - 1; index >= 0 && 2 * sizes[index]! <= capacity; index--) {
    for (; sizes[largeIndex]! > capacity - sizes[index]!; largeIndex++) {
      total += (capacity - sizes[largeIndex]!) * demands[largeIndex]!;
    }
    maxTotal = Math.max(maxTotal, total);
    total -= sizes[index]! * demands[index]!;
  }
  return Math.ceil(maxTotal / capacity);
}

/** Returns a lower bound on the bin count, in linear time and in integer arithmetic. */
export function* calculateLowerBound(instance: Instance): Task<number> {
  let bound = calculateMartelloTothBound(instance);
  for (let order = 1; order <= MAX_FEKETE_SCHEPERS_ORDER; order++) {
    bound = Math.max(bound, calculateFeketeSchepersBound(instance, order));
    yield 0;
  }
  return bound;
}
