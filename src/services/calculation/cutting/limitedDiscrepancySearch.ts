import { solveRelaxation } from './columnGeneration';
import { calculateLowerBound } from './dualFeasibleFunctions';
import {
  countBins,
  updatePacking,
  type Instance,
  type Packing,
  type Pattern,
  type SearchState,
} from './instance';
import {
  groupItems,
  removeEmptyItems,
  restrictPatterns,
  toParentPacking,
  toParentPattern,
} from './linearGrouping';
import { roundPacking, roundSinglePattern, type Rounding } from './residualRounding';
import { packSequentialValueCorrection } from './sequentialValueCorrection';
import type { Task } from './task';

interface Pass {
  /** The relaxation's cost grows steeply with the item count, so more items than this are grouped. */
  maxGroupCount: number;
  gapRatio: number;
  maxDiscrepancyCount: number;
}

interface Search extends Pass {
  instance: Instance;
  state: SearchState;
}

/** A partial packing, with the relaxation of the demands that it leaves. */
interface SearchNode extends Rounding {
  fractionalPacking: Packing;
  patterns: Pattern[];
  /** The fixed bins plus the relaxation's bound. */
  minBinCount: number;
}

/** One quick dive solves nearly every instance. The thorough pass gets the work that is left. */
const QUICK_PASS: Pass = { maxGroupCount: 220, gapRatio: 0.9, maxDiscrepancyCount: 0 };
const THOROUGH_PASS: Pass = { maxGroupCount: 600, gapRatio: 0.2, maxDiscrepancyCount: 8 };

/** Value correction gets a fraction of what the relaxation that it may save would cost. */
const VALUE_CORRECTION_WORK_PER_SQUARED_ITEM = 60;
const MAX_VALUE_CORRECTION_WORK = 3_000_000;
/** With more items, one round of value correction would take too much of the work limit. */
const MAX_VALUE_CORRECTION_ITEM_COUNT = 1500;

/** Completes `rounding` by value correction, offers that to `state`, and returns its patterns. */
function* completeRounding(
  instance: Instance,
  state: SearchState,
  rounding: Rounding,
): Task<Pattern[]> {
  const residual = removeEmptyItems({ ...instance, demands: rounding.remaining });
  const itemCount = residual.parentIndexes.length;
  if (itemCount > MAX_VALUE_CORRECTION_ITEM_COUNT) return [];
  const residualPacking = yield* packSequentialValueCorrection(
    residual.instance,
    state.lowerBound - countBins(rounding.packing),
    Math.min(
      MAX_VALUE_CORRECTION_WORK,
      VALUE_CORRECTION_WORK_PER_SQUARED_ITEM * itemCount * itemCount,
    ),
  );
  const packing = toParentPacking(residual, residualPacking);
  updatePacking(state, rounding.packing.concat(packing));
  return packing.map(({ pattern }) => pattern);
}

/** Solves the relaxation of the demands that `rounding` leaves, starting from `patterns`. */
function* createNode(
  { instance, state, maxGroupCount, gapRatio }: Search,
  rounding: Rounding,
  patterns: Pattern[],
): Task<SearchNode> {
  const fixedBinCount = countBins(rounding.packing);
  const grouped = yield* groupItems({ ...instance, demands: rounding.remaining }, maxGroupCount);
  const relaxation = yield* solveRelaxation(grouped.instance, restrictPatterns(grouped, patterns), {
    targetBinCount: state.lowerBound - fixedBinCount,
    cutoffBinCount: state.binCount - fixedBinCount,
    gapRatio,
  });
  // Grouping enlarges items and fixed bins restrict the choice, so only this case is a proof.
  if (fixedBinCount === 0 && grouped.parentIndexes.length === instance.sizes.length) {
    state.lowerBound = Math.max(state.lowerBound, relaxation.lowerBound);
  }
  return {
    ...rounding,
    fractionalPacking: toParentPacking(grouped, relaxation.packing),
    patterns: relaxation.patterns.map((pattern) => toParentPattern(grouped, pattern)),
    minBinCount: fixedBinCount + relaxation.lowerBound,
  };
}

function canImprove(state: SearchState, minBinCount = 0): boolean {
  return state.binCount > Math.max(state.lowerBound, minBinCount);
}

/** Choice 0 is the preferred rounding. Choice n uses up n of the `discrepancyCount` deviations. */
function* searchNode(search: Search, node: SearchNode, discrepancyCount: number): Task<void> {
  const { instance, state } = search;
  const maxChoice = Math.min(discrepancyCount, node.fractionalPacking.length);
  for (let choice = 0; choice <= maxChoice && canImprove(state, node.minBinCount); choice++) {
    const { packing, remaining } = yield* choice === 0
      ? roundPacking(node.fractionalPacking, node.remaining)
      : roundSinglePattern(node.fractionalPacking, node.remaining, choice - 1);
    if (packing.length === 0) continue;

    const rounding = { packing: node.packing.concat(packing), remaining };
    const residual = removeEmptyItems({ ...instance, demands: remaining }).instance;
    const minBinCount = countBins(rounding.packing) + (yield* calculateLowerBound(residual));
    yield 40 * residual.sizes.length + remaining.length + rounding.packing.length;
    if (!canImprove(state, minBinCount)) continue;

    const patterns = yield* completeRounding(instance, state, rounding);
    if (!canImprove(state, minBinCount)) continue;

    const child = yield* createNode(search, rounding, node.patterns.concat(patterns));
    yield* searchNode(search, child, discrepancyCount - choice);
  }
}

/**
 * Improves `state` by diving: it rounds the relaxation, solves the residual instance, and repeats.
 * Each further dive allows one more deviation from the preferred rounding (Harvey and Ginsberg).
 */
export function* searchLimitedDiscrepancy(instance: Instance, state: SearchState): Task<void> {
  const emptyRounding = { packing: [], remaining: [...instance.demands] };
  let patterns = yield* completeRounding(instance, state, emptyRounding);
  // With more items, the thorough pass could prove nothing and would not end within the work limit.
  const isSmall = instance.sizes.length <= THOROUGH_PASS.maxGroupCount;
  for (const pass of isSmall ? [QUICK_PASS, THOROUGH_PASS] : [QUICK_PASS]) {
    if (!canImprove(state)) return;
    const search = { instance, state, ...pass };
    const root = yield* createNode(search, emptyRounding, patterns);
    for (
      let discrepancyCount = 0;
      discrepancyCount <= pass.maxDiscrepancyCount;
      discrepancyCount++
    ) {
      yield* searchNode(search, root, discrepancyCount);
    }
    patterns = root.patterns;
  }
}
