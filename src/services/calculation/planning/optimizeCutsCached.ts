import {
  type CuttingOptions,
  type CuttingProblem,
  type CuttingResult,
  optimizeCuts,
  type PieceGroup,
} from '../cutting';
import { getUsableLengthMm } from './bars';
import type { StockSettings } from './types';

/** Covers every profile and color of a few projects. */
const MAX_CACHED_RESULT_COUNT = 200;

/** In order of last use. `optimizeCuts` is deterministic, so an entry never goes stale. */
const resultsByProblemKey = new Map<string, CuttingResult>();

/** Merges and sorts the lengths, so that equal problems get equal cache keys. */
function createCuttingProblem(pieces: readonly PieceGroup[], stock: StockSettings): CuttingProblem {
  const countsByLength = new Map<number, number>();
  for (const { lengthMm, pieceCount } of pieces) {
    countsByLength.set(lengthMm, (countsByLength.get(lengthMm) ?? 0) + pieceCount);
  }
  return {
    stockLengthMm: getUsableLengthMm(stock),
    kerfMm: stock.kerfMm,
    pieces: Array.from(countsByLength, ([lengthMm, pieceCount]) => ({ lengthMm, pieceCount })).sort(
      (first, second) => second.lengthMm - first.lengthMm,
    ),
  };
}

/** Plans and prices share this, so each problem is searched once. Do not mutate the result. */
export async function optimizeCutsCached(
  pieces: readonly PieceGroup[],
  stock: StockSettings,
  options: CuttingOptions = {},
): Promise<CuttingResult> {
  const problem = createCuttingProblem(pieces, stock);
  const key = JSON.stringify(problem);
  const result = resultsByProblemKey.get(key) ?? (await optimizeCuts(problem, options));

  resultsByProblemKey.delete(key);
  resultsByProblemKey.set(key, result);
  const [oldestKey] = resultsByProblemKey.keys();
  if (oldestKey !== undefined && resultsByProblemKey.size > MAX_CACHED_RESULT_COUNT) {
    resultsByProblemKey.delete(oldestKey);
  }
  return result;
}
