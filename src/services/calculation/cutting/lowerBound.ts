import type { Instance } from './instance';

/** The continuous bound: the total size divided by the capacity, rounded up. */
export function calculateLowerBound({ capacity, sizes, demands }: Instance): number {
  const totalSize = sizes.reduce((sum, size, index) => sum + size * (demands[index] as number), 0);
  return Math.ceil(totalSize / capacity);
}
