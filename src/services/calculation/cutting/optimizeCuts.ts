import { calculateLowerBound } from './dualFeasibleFunctions';
import { packFirstFitDecreasing } from './firstFitDecreasing';
import { countBins, getPatternKey, type Packing, type SearchState } from './instance';
import { searchLimitedDiscrepancy } from './limitedDiscrepancySearch';
import { normalizeProblem } from './normalizeProblem';
import { limitWork, runTask, type Task } from './task';
import type { CuttingOptions, CuttingPattern, CuttingProblem, CuttingResult } from './types';

/** A few seconds without a JIT. Nearly every search proves its plan optimal long before that. */
const SEARCH_WORK_LIMIT = 40_000_000;

/** Converts items back to lengths, and merges identical bars. */
function* createCuttingPatterns(packing: Packing, lengthsMm: number[]): Task<CuttingPattern[]> {
  const patternByKey = new Map<string, CuttingPattern>();
  for (const { pattern, binCount } of packing) {
    const key = getPatternKey(pattern);
    patternByKey.set(key, {
      lengthsMm: pattern.flatMap(({ index, count }) =>
        new Array<number>(count).fill(lengthsMm[index]!),
      ),
      barCount: binCount + (patternByKey.get(key)?.barCount ?? 0),
    });
    yield 0;
  }
  return [...patternByKey.values()];
}

function* solveProblem(problem: CuttingProblem): Task<CuttingResult> {
  const { instance, lengthsMm, oversizePieces } = yield* normalizeProblem(problem);
  const packing = yield* packFirstFitDecreasing(instance);
  const lowerBound = yield* calculateLowerBound(instance);
  const state: SearchState = { packing, binCount: countBins(packing), lowerBound };
  if (state.binCount > state.lowerBound) {
    yield* limitWork(searchLimitedDiscrepancy(instance, state), SEARCH_WORK_LIMIT);
  }
  return {
    patterns: yield* createCuttingPatterns(state.packing, lengthsMm),
    oversizePieces,
    lowerBoundBarCount: state.lowerBound,
  };
}

/**
 * Plans the cuts of one profile and color on as few bars as possible. The same pieces give the same
 * plan on every device. Rejects with a `RangeError` if a length or a count is invalid.
 */
export async function optimizeCuts(
  problem: CuttingProblem,
  { signal, onProgress }: CuttingOptions = {},
): Promise<CuttingResult> {
  const result = await runTask(solveProblem(problem), {
    signal,
    onYield: (totalWork) => onProgress?.(totalWork / SEARCH_WORK_LIMIT),
  });
  onProgress?.(1);
  return result;
}
