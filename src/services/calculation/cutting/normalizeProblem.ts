import type { Instance } from './instance';
import type { Task } from './task';
import type { CuttingProblem, PieceGroup } from './types';

export interface NormalizedProblem {
  instance: Instance;
  /** The cut length of each item of `instance`. */
  lengthsMm: number[];
  oversizePieces: PieceGroup[];
}

// Far above the app's limits. They keep every sum in the bounds below 2^53, and so exact.
const MAX_CAPACITY_MM = 100_000;
const MAX_TOTAL_PIECE_COUNT = 50_000_000;

const GROUPS_PER_STEP = 1000;

function assertInteger(name: string, value: number, minimum: number, maximum = Infinity): void {
  if (Number.isSafeInteger(value) && value >= minimum && value <= maximum) return;
  const range = maximum === Infinity ? `of at least ${minimum}` : `from ${minimum} to ${maximum}`;
  throw new RangeError(`${name} must be an integer ${range}, received ${value}`);
}

/**
 * Validates `problem`, then merges and sorts its lengths, so that the plan depends neither on the
 * order of `pieces` nor on how equal lengths are split.
 */
export function* normalizeProblem(problem: CuttingProblem): Task<NormalizedProblem> {
  const { stockLengthMm, kerfMm, pieces } = problem;
  assertInteger('stockLengthMm', stockLengthMm, 1, MAX_CAPACITY_MM);
  assertInteger('kerfMm', kerfMm, 0);

  const countByLength = new Map<number, number>();
  let totalPieceCount = 0;
  for (let index = 0; index < pieces.length; index++) {
    const { lengthMm, pieceCount } = pieces[index]!;
    assertInteger(`pieces[${index}].lengthMm`, lengthMm, 1);
    assertInteger(`pieces[${index}].pieceCount`, pieceCount, 0);
    if (pieceCount > 0)
      countByLength.set(lengthMm, (countByLength.get(lengthMm) ?? 0) + pieceCount);
    totalPieceCount += pieceCount;
    if (index % GROUPS_PER_STEP === 0) yield 0;
  }
  assertInteger('The sum of pieceCount', totalPieceCount, 0, MAX_TOTAL_PIECE_COUNT);

  // A typed array sorts numerically without calling a comparator, which is slow without a JIT.
  const allLengthsMm = Array.from(Float64Array.from(countByLength.keys()).sort()).reverse();
  yield 0;
  const lengthsMm = allLengthsMm.filter((lengthMm) => lengthMm <= stockLengthMm);
  return {
    instance: {
      capacity: stockLengthMm,
      // A piece that fits only without its kerf fills the bar.
      sizes: lengthsMm.map((lengthMm) => Math.min(lengthMm + kerfMm, stockLengthMm)),
      demands: lengthsMm.map((lengthMm) => countByLength.get(lengthMm)!),
    },
    lengthsMm,
    oversizePieces: allLengthsMm
      .filter((lengthMm) => lengthMm > stockLengthMm)
      .map((lengthMm) => ({ lengthMm, pieceCount: countByLength.get(lengthMm)! })),
  };
}
