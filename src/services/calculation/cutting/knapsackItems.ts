import type { Instance } from './instance';

export interface KnapsackItem {
  index: number;
  size: number;
  /** A positive integer, so that sums of values are exact. */
  value: number;
  /** `value / size`. */
  density: number;
  maxCount: number;
}

/** Returns the items of positive value in descending order of density, as both solvers need. */
export function createKnapsackItems(
  { sizes, demands }: Instance,
  values: readonly number[],
): KnapsackItem[] {
  return sizes
    .map((size, index) => {
      const value = values[index]!;
      return { index, size, value, density: value / size, maxCount: demands[index]! };
    })
    .filter(({ value }) => value > 0)
    .sort((left, right) => right.density - left.density || left.index - right.index);
}
