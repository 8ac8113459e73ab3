import { packFirstFitDecreasing } from './firstFitDecreasing';
import { calculateLowerBound } from './lowerBound';
import { normalizeProblem } from './normalizeProblem';
import type { CuttingOptions, CuttingProblem, CuttingResult } from './types';

/** Plans the cuts of one profile and color on as few bars as possible. */
export async function optimizeCuts(
  problem: CuttingProblem,
  options: CuttingOptions = {},
): Promise<CuttingResult> {
  if (options.signal?.aborted) {
    throw Object.assign(new Error('optimizeCuts was aborted'), { name: 'AbortError' });
  }
  const { instance, lengthsMm, oversizePieces } = normalizeProblem(problem);
  const patterns = packFirstFitDecreasing(instance).map(({ pattern, binCount }) => ({
    lengthsMm: pattern.flatMap(({ index, count }) =>
      new Array<number>(count).fill(lengthsMm[index] as number),
    ),
    barCount: binCount,
  }));
  options.onProgress?.(1);
  return { patterns, oversizePieces, lowerBoundBarCount: calculateLowerBound(instance) };
}
