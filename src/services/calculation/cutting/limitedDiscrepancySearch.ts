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

interface Search {
  instance: Instance;
  state: SearchState;
  maxGroupCount: number;
}

/** A partial packing, with the relaxation of the demands that it leaves. */
interface SearchNode extends Rounding {
  fractionalPacking: Packing;
  patterns: Pattern[];
  /** No completion that rounds `fractionalPacking` is expected to have fewer bins in total. */
  minBinCount: number;
}

/**
 * The relaxation's cost grows steeply with the item count, so items are grouped to the first limit.
 * If the packing is then not proven optimal, the search starts again with the second.
 */
const GROUP_COUNT_LIMITS = [220, 600];
const MAX_DISCREPANCY_COUNT = 8;
/** Value correction gets a fraction of what the relaxation that it may save would cost. */
const VALUE_CORRECTION_WORK_PER_SQUARED_ITEM = 60;
const MAX_VALUE_CORRECTION_WORK = 3_000_000;
/** With more items, one round of value correction would take too much of the work limit. */
const MAX_VALUE_CORRECTION_ITEM_COUNT = 1500;

/**
 * Completes `rounding` by value correction, then solves the relaxation of its residual instance.
 * Returns `null` if no better packing than that of `state` can follow from it.
 */
function* evaluateNode(
  { instance, state, maxGroupCount }: Search,
  rounding: Rounding,
  parentPatterns: Pattern[],
): Task<SearchNode | null> {
  const fixedBinCount = countBins(rounding.packing);
  const targetBinCount = state.lowerBound - fixedBinCount;
  const residual = removeEmptyItems({ ...instance, demands: rounding.remaining });
  const itemCount = residual.parentIndexes.length;
  const minBinCount = fixedBinCount + (yield* calculateLowerBound(residual.instance));
  yield 40 * itemCount + rounding.packing.length;
  if (minBinCount >= state.binCount) return null;

  let patterns = parentPatterns;
  if (itemCount <= MAX_VALUE_CORRECTION_ITEM_COUNT) {
    const workLimit = Math.min(
      MAX_VALUE_CORRECTION_WORK,
      VALUE_CORRECTION_WORK_PER_SQUARED_ITEM * itemCount * itemCount,
    );
    const packing = toParentPacking(
      residual,
      yield* packSequentialValueCorrection(residual.instance, targetBinCount, workLimit),
    );
    updatePacking(state, rounding.packing.concat(packing));
    if (state.binCount <= Math.max(state.lowerBound, minBinCount)) return null;
    patterns = patterns.concat(packing.map(({ pattern }) => pattern));
  }

  const grouped = yield* groupItems({ ...instance, demands: rounding.remaining }, maxGroupCount);
  const relaxation = yield* solveRelaxation(grouped.instance, restrictPatterns(grouped, patterns), {
    targetBinCount,
    cutoffBinCount: state.binCount - fixedBinCount,
  });
  // Grouping enlarges items and fixed bins restrict the choice, so only this case is a proof.
  if (fixedBinCount === 0 && grouped.parentIndexes.length === itemCount) {
    state.lowerBound = Math.max(state.lowerBound, relaxation.lowerBound);
  }
  return {
    ...rounding,
    fractionalPacking: toParentPacking(grouped, relaxation.packing),
    patterns: relaxation.patterns.map((pattern) => toParentPattern(grouped, pattern)),
    minBinCount: fixedBinCount + relaxation.lowerBound,
  };
}

function* searchNode(search: Search, node: SearchNode, discrepancyCount: number): Task<void> {
  const { state } = search;
  const { fractionalPacking, remaining } = node;
  const maxChoice = Math.min(discrepancyCount, fractionalPacking.length);
  for (let choice = 0; choice <= maxChoice; choice++) {
    if (state.binCount <= Math.max(state.lowerBound, node.minBinCount)) return;
    const rounding = yield* choice === 0
      ? roundPacking(fractionalPacking, remaining)
      : roundSinglePattern(fractionalPacking, remaining, choice - 1);
    if (rounding.packing.length === 0) continue;
    const packing = node.packing.concat(rounding.packing);
    const child = yield* evaluateNode(search, { ...rounding, packing }, node.patterns);
    if (child) yield* searchNode(search, child, discrepancyCount - choice);
  }
}

/**
 * Improves `state` by diving: it rounds the relaxation, solves the residual instance, and repeats.
 * Each further pass allows one more deviation from the preferred rounding (Harvey and Ginsberg).
 */
export function* searchLimitedDiscrepancy(instance: Instance, state: SearchState): Task<void> {
  const rounding = { packing: [], remaining: [...instance.demands] };
  let patterns: Pattern[] = [];
  for (const maxGroupCount of GROUP_COUNT_LIMITS) {
    const search = { instance, state, maxGroupCount };
    const root = yield* evaluateNode(search, rounding, patterns);
    if (!root) return;
    for (let discrepancyCount = 0; discrepancyCount <= MAX_DISCREPANCY_COUNT; discrepancyCount++) {
      yield* searchNode(search, root, discrepancyCount);
    }
    if (state.binCount === state.lowerBound || instance.sizes.length <= maxGroupCount) break;
    patterns = root.patterns;
  }

  // A small tree is soon exhausted, and more rounds of value correction try different packings.
  if (
    state.binCount > state.lowerBound &&
    instance.sizes.length <= MAX_VALUE_CORRECTION_ITEM_COUNT
  ) {
    updatePacking(
      state,
      yield* packSequentialValueCorrection(instance, state.lowerBound, MAX_VALUE_CORRECTION_WORK),
    );
  }
}
