import { compareText } from '../../../utils';
import type { PlannedPiece } from '../../api/records';
import type { CountedPiece } from './types';

/** Equal for pieces that can stand in for each other. */
export function getShapeKey(piece: PlannedPiece): string {
  return `${piece.lengthMm}/${piece.startAngle}/${piece.endAngle}`;
}

/** Leaves out the door's label, so that renaming a door changes no plan. */
export function getPieceKey(piece: PlannedPiece): string {
  return `${getShapeKey(piece)}/${piece.doorId}/${piece.partName}`;
}

export function toPlannedPiece(piece: PlannedPiece): PlannedPiece {
  const { doorId, doorLabel, partName, lengthMm, startAngle, endAngle } = piece;
  return { doorId, doorLabel, partName, lengthMm, startAngle, endAngle };
}

/** A total order, longest first, that does not depend on the order of the doors. */
export function comparePieces(first: PlannedPiece, second: PlannedPiece): number {
  return (
    second.lengthMm - first.lengthMm ||
    compareText(first.doorLabel, second.doorLabel) ||
    compareText(first.doorId, second.doorId) ||
    compareText(first.partName, second.partName) ||
    first.startAngle - second.startAngle ||
    first.endAngle - second.endAngle
  );
}

/** Piece counts by `getPieceKey`. */
export type PieceTally = Map<string, CountedPiece>;

export function addToTally(tally: PieceTally, piece: PlannedPiece, pieceCount: number): void {
  if (pieceCount === 0) return;
  const key = getPieceKey(piece);
  const counted = tally.get(key);
  if (counted) counted.pieceCount += pieceCount;
  else tally.set(key, Object.assign(toPlannedPiece(piece), { pieceCount }));
}

export function matchesTally(pieces: readonly CountedPiece[], tally: PieceTally): boolean {
  return (
    pieces.length === tally.size &&
    pieces.every((piece) => tally.get(getPieceKey(piece))?.pieceCount === piece.pieceCount)
  );
}

export function countPieces(pieces: readonly CountedPiece[]): number {
  return pieces.reduce((count, piece) => count + piece.pieceCount, 0);
}

/** Lists each different piece of a bar once, in order of its first cut. */
export function mergeEqualPieces<TPiece extends PlannedPiece>(
  pieces: readonly TPiece[],
): { key: string; piece: TPiece; pieceCount: number }[] {
  const entries = new Map<string, { key: string; piece: TPiece; pieceCount: number }>();
  for (const piece of pieces) {
    const key = getPieceKey(piece);
    entries.set(key, { key, piece, pieceCount: (entries.get(key)?.pieceCount ?? 0) + 1 });
  }
  return [...entries.values()];
}
