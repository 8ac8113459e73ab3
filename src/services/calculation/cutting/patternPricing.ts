import { solveBoundedKnapsack } from './boundedKnapsack';
import { getPatternKey, sumDemands, type Instance, type Pattern } from './instance';
import { createKnapsackItems } from './knapsackItems';
import type { Task } from './task';
import { solveUnboundedKnapsack } from './unboundedKnapsack';

interface PricingResult {
  /** Distinct patterns whose duals sum to more than one bin. */
  patterns: Pattern[];
  /** Farley's bound: no fractional packing has fewer bins. */
  lowerBound: number;
  /** The duals, scaled down until no pattern's sum exceeds one bin. */
  feasibleDuals: number[];
}

/** The integer value of a dual of 1, that is, of one bin. */
const BIN_VALUE = 1 << 26;
const KNAPSACK_WORK_LIMIT = 4000;

/**
 * The pricing problem of column generation: finds the most valuable pattern that holds each item.
 *
 * The bound is the value of all items divided by the most that one bin can hold. That holds for any
 * values, and these are integers, so an error in `duals` can weaken the bound but never break it.
 */
export function* pricePatterns(instance: Instance, duals: readonly number[]): Task<PricingResult> {
  const { capacity, sizes, demands } = instance;
  const values = duals.map((dual) => (dual > 0 ? Math.floor(Math.min(dual, 1) * BIN_VALUE) : 0));
  const items = createKnapsackItems(instance, values);
  const upperBounds = yield* solveUnboundedKnapsack(items, capacity);
  const minSize = sizes[sizes.length - 1]!;
  const patternByKey = new Map<string, Pattern>();
  let maxValue = BIN_VALUE;

  for (const requiredItem of items) {
    const upperBound = requiredItem.value + upperBounds[capacity - requiredItem.size]!;
    if (upperBound <= BIN_VALUE) continue;
    // The unbounded optimum usually respects the demands, and asking for it prunes all else.
    for (const minValue of [upperBound, BIN_VALUE + 1]) {
      const { pattern, value, isExact, work } = solveBoundedKnapsack(items, {
        capacity,
        requiredItem,
        minValue,
        minSize,
        upperBounds,
        workLimit: KNAPSACK_WORK_LIMIT,
      });
      yield work + 50;
      if (pattern) patternByKey.set(getPatternKey(pattern), pattern);
      if (pattern || minValue === BIN_VALUE + 1) {
        maxValue = Math.max(maxValue, isExact ? value : upperBound);
        break;
      }
    }
  }
  return {
    patterns: [...patternByKey.values()],
    lowerBound: sumDemands(demands, values) / maxValue,
    feasibleDuals: values.map((value) => value / maxValue),
  };
}
