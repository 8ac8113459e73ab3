import { compareText } from '../../../utils';
import type { BarPattern, CutPlanInput, PlannedPiece } from '../../api/records';
import { getPieceKey } from './pieces';
import type { BarGroup, PlannedBar } from './types';

/** The indexes of the bars marked as cut, by plan id. */
export type MarkedIndexes = ReadonlyMap<string, ReadonlySet<number>>;

export interface StoredBars {
  /** The first record of the current plan. */
  currentPlan: CutPlanInput | undefined;
  /** That record and its continuations. */
  currentRecords: CutPlanInput[];
  /** The current plan's bars, and the cut bars of superseded plans. */
  barGroups: BarGroup<PlannedPiece>[];
}

interface OpenGroup {
  record: CutPlanInput;
  pattern: BarPattern;
  barsByIndex: Map<number, PlannedBar>;
}

function compareNewestFirst(first: CutPlanInput, second: CutPlanInput): number {
  return second.sequence - first.sequence || compareText(second.id, first.id);
}

function getPatternKey(record: CutPlanInput, pattern: BarPattern): string {
  const { stockLengthMm, kerfMm, endTrimMm } = record;
  return [stockLengthMm, kerfMm, endTrimMm, ...pattern.pieces.map(getPieceKey)].join('\n');
}

function closeGroup(key: string, group: OpenGroup): BarGroup<PlannedPiece> {
  const { stockLengthMm, kerfMm, endTrimMm } = group.record;
  const { pieces, offcutMm } = group.pattern;
  const bars = [...group.barsByIndex.values()];
  bars.sort((first, second) => first.barIndex - second.barIndex);
  return { key, stockLengthMm, kerfMm, endTrimMm, pieces, offcutMm, bars };
}

/** The first record of each stored plan, the current one first. */
export function listPlans(records: readonly CutPlanInput[]): CutPlanInput[] {
  return records.filter((record) => record.continuesPlanId === null).sort(compareNewestFirst);
}

/**
 * Reads `currentPlan`'s bars and the cut bars of all `records` of one profile and color.
 * Bars with the same index, stock and pieces are one physical bar, whichever plans hold them. So a
 * mark carries over to later plans, and two devices that mark one bar on different plans cut it once.
 */
export function readStoredBars(
  currentPlan: CutPlanInput | undefined,
  records: readonly CutPlanInput[],
  markedIndexes: MarkedIndexes,
): StoredBars {
  const newestFirst = [...records].sort(compareNewestFirst);
  const isCurrent = (record: CutPlanInput): boolean =>
    (record.continuesPlanId ?? record.id) === currentPlan?.id;
  const currentRecords = newestFirst.filter(isCurrent);
  const markedOldRecords = newestFirst.filter(
    (record) => !isCurrent(record) && markedIndexes.has(record.id),
  );

  const groups = new Map<string, OpenGroup>();
  for (const record of [...currentRecords, ...markedOldRecords]) {
    for (const pattern of record.bars) {
      const key = getPatternKey(record, pattern);
      for (let offset = 0; offset < pattern.barCount; offset += 1) {
        const barIndex = pattern.firstBarIndex + offset;
        const isMarked = markedIndexes.get(record.id)?.has(barIndex) ?? false;
        if (!isMarked && !isCurrent(record)) continue;

        const group = groups.get(key) ?? { record, pattern, barsByIndex: new Map() };
        groups.set(key, group);
        const bar = group.barsByIndex.get(barIndex) ?? {
          barIndex,
          planId: record.id,
          markedPlanIds: [],
        };
        group.barsByIndex.set(barIndex, bar);
        if (isMarked) bar.markedPlanIds.push(record.id);
      }
    }
  }
  const barGroups = Array.from(groups, ([key, group]) => closeGroup(key, group));
  return { currentPlan, currentRecords, barGroups };
}
