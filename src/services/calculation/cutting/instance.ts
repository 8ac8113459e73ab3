/** A bin packing instance. It knows no kerf: each size already includes it. */
export interface Instance {
  capacity: number;
  /** Positive integers in descending order, none above `capacity`. */
  sizes: readonly number[];
  /** The required count of each size. */
  demands: readonly number[];
}

/** `count` copies of the item at `index`. */
export interface PatternEntry {
  index: number;
  count: number;
}

/** The contents of one bin, in ascending index order. */
export type Pattern = readonly PatternEntry[];

export type Packing = { pattern: Pattern; binCount: number }[];

/** The best packing found so far and the best proven bound. The search improves both in place. */
export interface SearchState {
  packing: Packing;
  binCount: number;
  lowerBound: number;
}

export function countBins(packing: Packing): number {
  return packing.reduce((total, { binCount }) => total + binCount, 0);
}

/** Returns the sum of `weights` over the items of `pattern`, such as its size or its value. */
export function sumPattern(pattern: Pattern, weights: readonly number[]): number {
  let total = 0;
  // Without a JIT, an indexed loop is several times faster than an iterator.
  for (let position = 0; position < pattern.length; position++) {
    const entry = pattern[position]!;
    total += entry.count * weights[entry.index]!;
  }
  return total;
}

/** Returns the sum of `weights` over all demanded items. */
export function sumDemands(demands: readonly number[], weights: readonly number[]): number {
  return demands.reduce((total, demand, index) => total + demand * weights[index]!, 0);
}

export function getPatternKey(pattern: Pattern): string {
  return pattern.map(({ index, count }) => `${index}x${count}`).join();
}

/**
 * Subtracts as many bins of `pattern` from `demands` as they allow, up to `maxBinCount`, and
 * returns that number of bins.
 */
export function subtractPattern(
  demands: number[],
  pattern: Pattern,
  maxBinCount = Infinity,
): number {
  let binCount = maxBinCount;
  for (const { index, count } of pattern) {
    binCount = Math.min(binCount, Math.floor(demands[index]! / count));
  }
  for (const { index, count } of pattern) demands[index]! -= count * binCount;
  return binCount;
}

/** Replaces the packing of `state` only if `packing` has fewer bins. */
export function updatePacking(state: SearchState, packing: Packing): void {
  const binCount = countBins(packing);
  if (binCount >= state.binCount) return;
  state.packing = packing;
  state.binCount = binCount;
}
