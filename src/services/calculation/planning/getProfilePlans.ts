import type { CutMarkInput, CutPlanInput } from '../../api/records';
import { getProfilePlan, type ProfileSource } from './getProfilePlan';
import { getProfileColorKey, groupPieces } from './groupPieces';
import { compareText } from './pieces';
import type { MarkedIndexes } from './readStoredBars';
import type { PlannableDoor, PlanningSource, ProfilePlan } from './types';

function indexMarks(cutMarks: readonly CutMarkInput[]): MarkedIndexes {
  const indexes = new Map<string, Set<number>>();
  for (const { planId, barIndex, isCut } of cutMarks) {
    if (isCut) indexes.set(planId, (indexes.get(planId) ?? new Set<number>()).add(barIndex));
  }
  return indexes;
}

function groupRecords(cutPlans: readonly CutPlanInput[]): Map<string, CutPlanInput[]> {
  const recordsByKey = new Map<string, CutPlanInput[]>();
  for (const record of cutPlans) {
    const key = getProfileColorKey(record.profileId, record.color);
    recordsByKey.set(key, [...(recordsByKey.get(key) ?? []), record]);
  }
  return recordsByKey;
}

function createPieceLabeller(doors: readonly PlannableDoor[]): ProfileSource['labelPiece'] {
  const indexesById = new Map(doors.map((door, index) => [door.id, index]));
  return (piece) => {
    const doorIndex = indexesById.get(piece.doorId) ?? -1;
    return { ...piece, doorIndex, doorLabel: doors[doorIndex]?.label ?? piece.doorLabel };
  };
}

/**
 * Derives the state of each profile and color from the stored plans and marks, without a search.
 * Those that the doors use come first, then those of which only cut bars remain.
 */
export function getProfilePlans(source: PlanningSource): ProfilePlan[] {
  const { doors, catalog } = source;
  const { kerfMm, endTrimMm } = source.workshop;
  const recordsByKey = groupRecords(source.cutPlans);
  const shared = {
    markedIndexes: indexMarks(source.cutMarks),
    labelPiece: createPieceLabeller(doors),
  };

  const usedPlans = groupPieces(doors).map((demand) => {
    const profile = catalog.profiles[demand.profileId] ?? demand.profile;
    const stock = { stockLengthMm: profile.stockLengthMm, kerfMm, endTrimMm };
    const records = recordsByKey.get(demand.key) ?? [];
    recordsByKey.delete(demand.key);
    return getProfilePlan({ ...shared, demand, profile, stock, records });
  });

  const unusedPlans = [...recordsByKey].flatMap(([key, records]) => {
    const record = records.find(({ id }) => shared.markedIndexes.has(id));
    if (!record) return [];
    const { profileId, color } = record;
    const profile = catalog.profiles[profileId] ?? null;
    const stock = { stockLengthMm: (profile ?? record).stockLengthMm, kerfMm, endTrimMm };
    const demand = { key, profileId, color, pieces: [] };
    return [getProfilePlan({ ...shared, demand, profile, stock, records })];
  });
  return [...usedPlans, ...unusedPlans.sort((first, second) => compareText(first.key, second.key))];
}
