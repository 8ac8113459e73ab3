import type { BarPattern } from '../../api/records';
import type { LabelledPattern } from './assignPieces';
import { calculateOffcutMm, isBarCut, isSameStock, toIndexRanges } from './bars';
import { toPlannedPiece } from './pieces';
import type { ProfilePlan } from './types';

/**
 * Copies the cut bars into the next plan, so that undoing a mark puts its bar back without
 * rearranging the rest. A bar of another stock, or one whose number another cut bar has too,
 * stays in its own plan, where its mark still counts.
 */
function copyCutBars(plan: ProfilePlan): BarPattern[] {
  const copiedIndexes = new Set<number>();
  return plan.barGroups
    .filter((group) => isSameStock(group, plan.stock))
    .flatMap(({ bars, pieces, offcutMm }) => {
      const barIndexes = bars
        .filter((bar) => isBarCut(bar) && !copiedIndexes.has(bar.barIndex))
        .map((bar) => bar.barIndex);
      barIndexes.forEach((barIndex) => copiedIndexes.add(barIndex));
      return toIndexRanges(barIndexes).map((range) => ({
        ...range,
        pieces: pieces.map(toPlannedPiece),
        offcutMm,
      }));
    });
}

/** The bars of the next plan: the cut ones, and `patterns` on the lowest numbers left free. */
export function numberBars(plan: ProfilePlan, patterns: readonly LabelledPattern[]): BarPattern[] {
  const cutBars = plan.barGroups.flatMap((group) => group.bars).filter(isBarCut);
  const cutIndexes = new Set(cutBars.map((bar) => bar.barIndex));
  let nextIndex = 0;

  const newBars = patterns.flatMap(({ pieces, barCount }) => {
    const barIndexes: number[] = [];
    for (; barIndexes.length < barCount; nextIndex += 1) {
      if (!cutIndexes.has(nextIndex)) barIndexes.push(nextIndex);
    }
    const offcutMm = calculateOffcutMm(pieces, plan.stock);
    return toIndexRanges(barIndexes).map((range) => ({ ...range, pieces, offcutMm }));
  });
  return [...copyCutBars(plan), ...newBars].sort(
    (first, second) => first.firstBarIndex - second.firstBarIndex,
  );
}
