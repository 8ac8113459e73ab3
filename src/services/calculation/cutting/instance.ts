/** A bin packing instance. It knows no kerf: each size already includes it. */
export interface Instance {
  capacity: number;
  /** Positive integers in descending order, none above `capacity`. */
  sizes: readonly number[];
  /** The required count of each size. It may be 0 in a residual instance. */
  demands: readonly number[];
}

/** The contents of one bin: `count` copies of the item at `index`, in ascending index order. */
export type Pattern = readonly { index: number; count: number }[];

export type Packing = { pattern: Pattern; binCount: number }[];

export function countBins(packing: Packing): number {
  return packing.reduce((total, { binCount }) => total + binCount, 0);
}

/** Returns how many bins of `pattern` can be filled without exceeding `demands`. */
export function getMaxBinCount(pattern: Pattern, demands: readonly number[]): number {
  let binCount = Infinity;
  for (const { index, count } of pattern) {
    binCount = Math.min(binCount, Math.floor((demands[index] as number) / count));
  }
  return binCount;
}

/** Subtracts the contents of `binCount` bins of `pattern` from `demands`, in place. */
export function subtractPattern(demands: number[], pattern: Pattern, binCount: number): void {
  for (const { index, count } of pattern) {
    demands[index] = (demands[index] as number) - count * binCount;
  }
}
