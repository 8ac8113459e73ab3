import type { Instance } from './instance';
import type { CuttingProblem, PieceGroup } from './types';

export interface NormalizedProblem {
  instance: Instance;
  /** The cut length of each item of `instance`. */
  lengthsMm: number[];
  oversizePieces: PieceGroup[];
}

function assertInteger(name: string, value: number, minimum: number): void {
  if (!Number.isSafeInteger(value) || value < minimum) {
    throw new RangeError(`${name} must be an integer of at least ${minimum}, received ${value}`);
  }
}

/**
 * Validates `problem`, then merges and sorts its lengths, so that the plan depends neither on the
 * order of `pieces` nor on how equal lengths are split.
 */
export function normalizeProblem(problem: CuttingProblem): NormalizedProblem {
  const { stockLengthMm, kerfMm, pieces } = problem;
  assertInteger('stockLengthMm', stockLengthMm, 1);
  assertInteger('kerfMm', kerfMm, 0);

  const countByLength = new Map<number, number>();
  pieces.forEach(({ lengthMm, pieceCount }, index) => {
    assertInteger(`pieces[${index}].lengthMm`, lengthMm, 1);
    assertInteger(`pieces[${index}].pieceCount`, pieceCount, 0);
    if (pieceCount > 0)
      countByLength.set(lengthMm, (countByLength.get(lengthMm) ?? 0) + pieceCount);
  });

  const groups = Array.from(countByLength, ([lengthMm, pieceCount]) => ({ lengthMm, pieceCount }));
  groups.sort((left, right) => right.lengthMm - left.lengthMm);
  const placed = groups.filter(({ lengthMm }) => lengthMm <= stockLengthMm);

  return {
    instance: {
      capacity: stockLengthMm,
      // A piece that fits only without its kerf fills the bar.
      sizes: placed.map(({ lengthMm }) => Math.min(lengthMm + kerfMm, stockLengthMm)),
      demands: placed.map(({ pieceCount }) => pieceCount),
    },
    lengthsMm: placed.map(({ lengthMm }) => lengthMm),
    oversizePieces: groups.filter(({ lengthMm }) => lengthMm > stockLengthMm),
  };
}
