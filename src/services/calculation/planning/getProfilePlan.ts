import type { CutPlanInput, PlannedPiece, ProfileSnapshot } from '../../api/records';
import type { BarPiece } from '../../drawing';
import { calculateYieldPct, isBarCut, isSameStock } from './bars';
import { addToTally, comparePieces, matchesTally, type PieceTally } from './pieces';
import { listPlans, type MarkedIndexes, readStoredBars, type StoredBars } from './readStoredBars';
import { subtractCutPieces } from './subtractCutPieces';
import type { BarGroup, CountedPiece, ProfileDemand, ProfilePlan, StockSettings } from './types';

export interface ProfileSource {
  demand: ProfileDemand;
  profile: ProfileSnapshot | null;
  stock: StockSettings;
  records: readonly CutPlanInput[];
  markedIndexes: MarkedIndexes;
  /** Gives a stored piece its door's present label and index. */
  labelPiece: <TPiece extends PlannedPiece>(piece: TPiece) => TPiece & BarPiece;
}

/** Bounds the work of looking through superseded plans. */
const MAX_RESTORABLE_PLAN_COUNT = 3;

function tallyBars(groups: readonly BarGroup<PlannedPiece>[], isCut: boolean): PieceTally {
  const tally: PieceTally = new Map();
  for (const { bars, pieces } of groups) {
    const barCount = bars.filter((bar) => isBarCut(bar) === isCut).length;
    for (const piece of pieces) addToTally(tally, piece, barCount);
  }
  return tally;
}

/** True when a late mark on a superseded plan has taken the number of an uncut bar. */
function hasNumberClash(groups: readonly BarGroup<PlannedPiece>[]): boolean {
  const bars = groups.flatMap((group) => group.bars);
  const cutIndexes = new Set(bars.filter(isBarCut).map((bar) => bar.barIndex));
  return bars.some((bar) => !isBarCut(bar) && cutIndexes.has(bar.barIndex));
}

/**
 * Judges a plan by its pieces alone, not by whether this device would have made it. So every
 * device accepts a plan that another made from the same doors and marks.
 */
function coversExactly(stored: StoredBars, pieces: CountedPiece[], stock: StockSettings): boolean {
  if (!stored.currentPlan || !isSameStock(stored.currentPlan, stock)) return false;
  const tally = tallyBars(stored.barGroups, false);
  for (const piece of stored.currentRecords.flatMap((record) => record.oversizePieces)) {
    addToTally(tally, piece, piece.pieceCount);
  }
  return matchesTally(pieces, tally) && !hasNumberClash(stored.barGroups);
}

function findRestorableRecords(
  source: ProfileSource,
  pieces: CountedPiece[],
): CutPlanInput[] | null {
  for (const plan of listPlans(source.records).slice(1, 1 + MAX_RESTORABLE_PLAN_COUNT)) {
    const stored = readStoredBars(plan, source.records, source.markedIndexes);
    if (coversExactly(stored, pieces, source.stock)) return stored.currentRecords;
  }
  return null;
}

function getFirstBarIndex(group: BarGroup): number {
  return group.bars[0]?.barIndex ?? 0;
}

export function getProfilePlan(source: ProfileSource): ProfilePlan {
  const { demand, profile, stock, labelPiece } = source;
  const [currentPlan] = listPlans(source.records);
  const stored = readStoredBars(currentPlan, source.records, source.markedIndexes);
  const balance = subtractCutPieces(demand.pieces, tallyBars(stored.barGroups, true));
  const isCurrentPlanValid = coversExactly(stored, balance.remainingPieces, stock);
  const isUpToDate = isCurrentPlanValid || balance.remainingPieces.length === 0;

  const barGroups = stored.barGroups
    .map((group) => ({
      ...group,
      bars: isCurrentPlanValid ? group.bars : group.bars.filter(isBarCut),
      pieces: group.pieces.map(labelPiece),
    }))
    .filter((group) => group.bars.length > 0)
    .sort((first, second) => getFirstBarIndex(first) - getFirstBarIndex(second));
  const bars = barGroups.flatMap((group) => group.bars);
  const oversizePieces = isCurrentPlanValid
    ? stored.currentRecords.flatMap((record) => record.oversizePieces)
    : [];

  return {
    key: demand.key,
    profileId: demand.profileId,
    color: demand.color,
    profile,
    stock,
    isUpToDate,
    sequence: currentPlan?.sequence ?? 0,
    restorableRecords: isUpToDate ? null : findRestorableRecords(source, balance.remainingPieces),
    requiredPieces: demand.pieces,
    remainingPieces: balance.remainingPieces,
    barGroups,
    oversizePieces: oversizePieces.map(labelPiece).sort(comparePieces),
    surplusPieces: balance.surplusPieces.map(labelPiece),
    reassignedPieces: balance.reassignedPieces.map(labelPiece),
    barCount: bars.length,
    cutBarCount: bars.filter(isBarCut).length,
    offcutMm: barGroups.reduce((sumMm, group) => sumMm + group.offcutMm * group.bars.length, 0),
    yieldPct: calculateYieldPct(
      barGroups.map((group) => ({ ...group, barCount: group.bars.length })),
    ),
    isOptimal:
      isCurrentPlanValid &&
      bars.length > 0 &&
      bars.length === currentPlan?.lowerBoundBarCount &&
      balance.surplusPieces.length === 0 &&
      barGroups.every((group) => isSameStock(group, stock)),
  };
}
