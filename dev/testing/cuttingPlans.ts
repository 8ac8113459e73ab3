import type { CuttingProblem, CuttingResult } from '../../src/services/calculation/cutting';

export function countBars({ patterns }: CuttingResult): number {
  return patterns.reduce((total, { barCount }) => total + barCount, 0);
}

/** Checks `result` against the cutting rules, without any of the optimizer's code. */
export function findPlanErrors(
  { stockLengthMm, kerfMm, pieces }: CuttingProblem,
  { patterns, oversizePieces }: CuttingResult,
): string[] {
  const errors: string[] = [];
  const missingCounts = new Map<number, number>();
  function addMissing(lengthMm: number, pieceCount: number): void {
    missingCounts.set(lengthMm, (missingCounts.get(lengthMm) ?? 0) + pieceCount);
  }

  for (const { lengthMm, pieceCount } of pieces) addMissing(lengthMm, pieceCount);
  for (const { lengthMm, pieceCount } of oversizePieces) {
    if (lengthMm <= stockLengthMm) errors.push(`length ${lengthMm} is flagged but fits`);
    addMissing(lengthMm, -pieceCount);
  }
  for (const { lengthsMm, barCount } of patterns) {
    const usedMm = lengthsMm.reduce((total, lengthMm) => total + lengthMm + kerfMm, 0);
    const availableMm = stockLengthMm + (lengthsMm.length === 1 ? kerfMm : 0);
    if (usedMm > availableMm) errors.push(`pattern ${lengthsMm} exceeds the stock length`);
    if (lengthsMm.length === 0 || !Number.isInteger(barCount) || barCount < 1) {
      errors.push(`pattern [${lengthsMm}] with barCount ${barCount} is empty or fractional`);
    }
    for (const lengthMm of lengthsMm) addMissing(lengthMm, -barCount);
  }
  for (const [lengthMm, missingCount] of missingCounts) {
    if (missingCount !== 0) errors.push(`length ${lengthMm} is short by ${missingCount} pieces`);
  }
  return errors;
}
