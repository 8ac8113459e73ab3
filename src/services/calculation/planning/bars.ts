import { Fraction, roundHalfUp } from '../../../utils';
import type { CutMarkInput, PlannedPiece } from '../../api/records';
import type { BarGroup, PlannedBar, StockSettings } from './types';

export function isBarCut(bar: PlannedBar): boolean {
  return bar.markedPlanIds.length > 0;
}

export function isSameStock(first: StockSettings, second: StockSettings): boolean {
  return (
    first.stockLengthMm === second.stockLengthMm &&
    first.kerfMm === second.kerfMm &&
    first.endTrimMm === second.endTrimMm
  );
}

/** At least 1, so that an end trim that takes the whole bar makes every piece oversize. */
export function getUsableLengthMm({ stockLengthMm, endTrimMm }: StockSettings): number {
  return Math.max(stockLengthMm - endTrimMm, 1);
}

function sumLengthsMm(pieces: readonly PlannedPiece[]): number {
  return pieces.reduce((sumMm, piece) => sumMm + piece.lengthMm, 0);
}

/** A piece that fits only without its kerf leaves 0. */
export function calculateOffcutMm(pieces: readonly PlannedPiece[], stock: StockSettings): number {
  const usedMm = sumLengthsMm(pieces) + pieces.length * stock.kerfMm;
  return Math.max(stock.stockLengthMm - stock.endTrimMm - usedMm, 0);
}

/** The pieces' share of the stock, to one decimal. 0 without bars. */
export function calculateYieldPct(
  patterns: readonly { pieces: readonly PlannedPiece[]; stockLengthMm: number; barCount: number }[],
): number {
  let piecesMm = 0;
  let stockMm = 0;
  for (const { pieces, stockLengthMm, barCount } of patterns) {
    piecesMm += sumLengthsMm(pieces) * barCount;
    stockMm += stockLengthMm * barCount;
  }
  return stockMm === 0 ? 0 : roundHalfUp(new Fraction(piecesMm * 100, stockMm), 1);
}

export function getBarYieldPct(group: BarGroup<PlannedPiece>): number {
  return calculateYieldPct([{ ...group, barCount: 1 }]);
}

export interface IndexRange {
  firstBarIndex: number;
  barCount: number;
}

/** Collapses ascending indexes into ranges of consecutive ones. */
export function toIndexRanges(barIndexes: readonly number[]): IndexRange[] {
  const ranges: IndexRange[] = [];
  for (const barIndex of barIndexes) {
    const range = ranges.at(-1);
    if (range && range.firstBarIndex + range.barCount === barIndex) range.barCount += 1;
    else ranges.push({ firstBarIndex: barIndex, barCount: 1 });
  }
  return ranges;
}

/** The numbers by which the cutter knows `bars`, such as `1–4, 7`. */
export function formatBarNumbers(bars: readonly PlannedBar[]): string {
  return toIndexRanges(bars.map((bar) => bar.barIndex))
    .map(({ firstBarIndex, barCount }) =>
      barCount === 1 ? `${firstBarIndex + 1}` : `${firstBarIndex + 1}–${firstBarIndex + barCount}`,
    )
    .join(', ');
}

/** The marks that make `bars` cut or uncut. Undoing clears a bar on every plan that marks it. */
export function createCutMarks(bars: readonly PlannedBar[], isCut: boolean): CutMarkInput[] {
  return bars
    .filter((bar) => isBarCut(bar) !== isCut)
    .flatMap(({ barIndex, planId, markedPlanIds }) =>
      (isCut ? [planId] : markedPlanIds).map((id) => ({ planId: id, barIndex, isCut })),
    );
}
