import { compareText, groupBy } from '../../../utils';
import { comparePieces, getPieceKey, getShapeKey, type PieceTally, toPlannedPiece } from './pieces';
import type { CountedPiece, ReassignedPiece } from './types';

export interface PieceBalance {
  remainingPieces: CountedPiece[];
  surplusPieces: CountedPiece[];
  reassignedPieces: ReassignedPiece[];
}

function hasPieces(piece: CountedPiece): boolean {
  return piece.pieceCount > 0;
}

/** Takes as many as both have from each, and returns that count. */
function cancelPieces(needed: CountedPiece, cut: CountedPiece): number {
  const pieceCount = Math.min(needed.pieceCount, cut.pieceCount);
  needed.pieceCount -= pieceCount;
  cut.pieceCount -= pieceCount;
  return pieceCount;
}

/** Ignores labels, so that renaming a door does not move a spare piece to another door. */
function compareByKey(first: CountedPiece, second: CountedPiece): number {
  return compareText(getPieceKey(first), getPieceKey(second));
}

function reassignSparePieces(needed: CountedPiece[], spare: CountedPiece[]): ReassignedPiece[] {
  if (spare.length === 0) return [];
  const spareByShape = groupBy([...spare].sort(compareByKey), getShapeKey);

  const reassignedPieces: ReassignedPiece[] = [];
  const targets = needed.filter((piece) => spareByShape.has(getShapeKey(piece)));
  for (const target of targets.sort(compareByKey)) {
    for (const piece of spareByShape.get(getShapeKey(target)) ?? []) {
      const pieceCount = cancelPieces(target, piece);
      if (pieceCount > 0 && piece.doorId !== target.doorId) {
        reassignedPieces.push({ ...piece, pieceCount, target: toPlannedPiece(target) });
      }
    }
  }
  return reassignedPieces;
}

/**
 * A cut piece counts for the part that it was cut for. Failing that, it counts for any part with
 * its length and angles, as when a door is deleted and entered again.
 */
export function subtractCutPieces(
  requiredPieces: readonly CountedPiece[],
  cutPieces: PieceTally,
): PieceBalance {
  const needed = requiredPieces.map((piece) => ({ ...piece }));
  const cut = new Map(Array.from(cutPieces, ([key, piece]) => [key, { ...piece }]));
  for (const piece of needed) {
    const cutPiece = cut.get(getPieceKey(piece));
    if (cutPiece) cancelPieces(piece, cutPiece);
  }
  const spare = [...cut.values()].filter(hasPieces);
  const reassignedPieces = reassignSparePieces(needed, spare);
  return {
    remainingPieces: needed.filter(hasPieces),
    surplusPieces: spare.filter(hasPieces).sort(comparePieces),
    reassignedPieces,
  };
}
