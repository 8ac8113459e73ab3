import { BIN_TOLERANCE } from './columnGeneration';
import {
  countBins,
  subtractPattern,
  type Packing,
  type Pattern,
  type PatternEntry,
} from './instance';
import type { Task } from './task';

/** The bins that rounding fixed, and the demands that are left for a residual instance. */
export interface Rounding {
  packing: Packing;
  remaining: number[];
}

/** The share of the fractional bins that one rounding may fix. More is faster and less exact. */
const ROUND_UP_RATIO = 0.15;

/** Gives each slot of `slots` the largest remaining item that is no larger than the slot's own. */
function fillSlots(slots: Pattern, remaining: readonly number[]): Pattern {
  const pattern: PatternEntry[] = [];
  let index = 0;
  for (const slot of slots) {
    index = Math.max(index, slot.index);
    for (let freeCount = slot.count; freeCount > 0 && index < remaining.length;) {
      const lastEntry = pattern[pattern.length - 1];
      const usedCount = lastEntry?.index === index ? lastEntry.count : 0;
      const count = Math.min(freeCount, remaining[index]! - usedCount);
      if (lastEntry?.index === index) lastEntry.count += count;
      else if (count > 0) pattern.push({ index, count });
      freeCount -= count;
      if (freeCount > 0) index++;
    }
  }
  return pattern;
}

function* fixBins({ packing, remaining }: Rounding, slots: Pattern, binCount: number): Task<void> {
  for (let freeBinCount = binCount; freeBinCount > 0;) {
    const pattern = fillSlots(slots, remaining);
    if (pattern.length === 0) return;
    const filledBinCount = subtractPattern(remaining, pattern, freeBinCount);
    packing.push({ pattern, binCount: filledBinCount });
    freeBinCount -= filledBinCount;
    yield 50;
  }
}

function sortByBinCount(packing: Packing): Packing {
  return packing
    .map((bins, index) => ({ bins, index }))
    .sort((left, right) => right.bins.binCount - left.bins.binCount || left.index - right.index)
    .map(({ bins }) => bins);
}

/**
 * Fixes the whole bins of a fractional packing. If they are few, it also rounds up the largest
 * fractions whose items remain, so that a dive takes few steps.
 */
export function* roundPacking(fractional: Packing, demands: readonly number[]): Task<Rounding> {
  const rounding: Rounding = { packing: [], remaining: [...demands] };
  const sorted = sortByBinCount(fractional);
  for (const { pattern, binCount } of sorted) {
    yield* fixBins(rounding, pattern, Math.floor(binCount + BIN_TOLERANCE));
  }
  let fixedBinCount = countBins(rounding.packing);
  const minBinCount = ROUND_UP_RATIO * countBins(fractional);
  for (const { pattern, binCount } of sorted) {
    if (fixedBinCount >= minBinCount) break;
    const isAvailable = pattern.every(({ index, count }) => rounding.remaining[index]! >= count);
    const isLargeFraction = binCount > 0.5 && binCount < 1 - BIN_TOLERANCE;
    if (fixedBinCount > 0 && !(isAvailable && isLargeFraction)) continue;
    yield* fixBins(rounding, pattern, 1);
    fixedBinCount++;
  }
  return rounding;
}

/**
 * An alternative to `roundPacking` that leaves more open: it rounds up only the pattern of the given
 * `rank` by bin count, and fixes one bin fewer than the whole part of each other pattern.
 */
export function* roundSinglePattern(
  fractional: Packing,
  demands: readonly number[],
  rank: number,
): Task<Rounding> {
  const rounding: Rounding = { packing: [], remaining: [...demands] };
  const sorted = sortByBinCount(fractional);
  for (const [index, { pattern, binCount }] of sorted.entries()) {
    const fixedBinCount =
      index === rank ? Math.ceil(binCount - BIN_TOLERANCE) : Math.floor(binCount) - 1;
    yield* fixBins(rounding, pattern, fixedBinCount);
  }
  return rounding;
}
