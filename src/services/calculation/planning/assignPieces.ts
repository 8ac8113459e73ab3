import { clamp, groupBy } from '../../../utils';
import type { PlannedPiece } from '../../api/records';
import type { CuttingPattern } from '../cutting';
import { comparePieces, toPlannedPiece } from './pieces';
import type { CountedPiece } from './types';

export interface LabelledPattern {
  pieces: PlannedPiece[];
  barCount: number;
}

/** The unassigned pieces of each length, with the next one last. */
type PieceStacks = Map<number, CountedPiece[]>;

function stackByLength(pieces: readonly CountedPiece[]): PieceStacks {
  const copies = pieces.map((piece) => ({ ...piece }));
  return groupBy(copies.sort(comparePieces).reverse(), (piece) => piece.lengthMm);
}

function peekPiece(stacks: PieceStacks, lengthMm: number): CountedPiece {
  const piece = stacks.get(lengthMm)?.at(-1);
  if (!piece) throw new Error(`The patterns hold more pieces of lengthMm ${lengthMm} than exist`);
  return piece;
}

function takePieces(stacks: PieceStacks, lengthMm: number, pieceCount: number): PlannedPiece {
  const piece = peekPiece(stacks, lengthMm);
  piece.pieceCount -= pieceCount;
  if (piece.pieceCount === 0) stacks.get(lengthMm)?.pop();
  return toPlannedPiece(piece);
}

/** How many bars of `lengthsMm` the next piece of each length can fill alone. */
function countUniformBars(stacks: PieceStacks, lengthsMm: number[]): number {
  const countsPerBar = new Map<number, number>();
  for (const lengthMm of lengthsMm)
    countsPerBar.set(lengthMm, (countsPerBar.get(lengthMm) ?? 0) + 1);
  return Math.min(
    ...Array.from(countsPerBar, ([lengthMm, countPerBar]) =>
      Math.floor(peekPiece(stacks, lengthMm).pieceCount / countPerBar),
    ),
  );
}

/**
 * Says which door each length in `patterns` is for. A door's pieces are used up before the next
 * door's, so identical bars stay merged and the work does not grow with the quantities.
 */
export function assignPieces(
  patterns: readonly CuttingPattern[],
  pieces: readonly CountedPiece[],
): { patterns: LabelledPattern[]; unplacedPieces: CountedPiece[] } {
  const stacks = stackByLength(pieces);
  const labelledPatterns: LabelledPattern[] = [];
  for (const { lengthsMm, barCount } of patterns) {
    let unlabelledCount = barCount;
    while (unlabelledCount > 0) {
      const runCount = clamp(countUniformBars(stacks, lengthsMm), 1, unlabelledCount);
      labelledPatterns.push({
        pieces: lengthsMm.map((lengthMm) => takePieces(stacks, lengthMm, runCount)),
        barCount: runCount,
      });
      unlabelledCount -= runCount;
    }
  }
  return {
    patterns: labelledPatterns,
    unplacedPieces: [...stacks.values()].flat().sort(comparePieces),
  };
}
