import { compareText, groupBy } from '../../../utils';
import type { CutMarkInput } from '../../api/records';
import { getProfilePlan, type ProfileSource } from './getProfilePlan';
import { type DoorDemand, getProfileColorKey, groupPieces } from './groupPieces';
import type { MarkedIndexes } from './readStoredBars';
import type { PlannableDoor, PlanningSource, ProfilePlan } from './types';

/** What stays the same while the cuts do, so that a mark re-reads only its own profile. */
interface DoorsCache {
  /** Each door's `getCutsKey`, in order. */
  cutsKeys: string[];
  demands: DoorDemand[];
  labelPiece: ProfileSource['labelPiece'];
  plansByKey: Map<string, { inputsKey: string; plan: ProfilePlan }>;
}

const cutsKeysByDoor = new WeakMap<PlannableDoor, string>();
let lastCache: DoorsCache | null = null;

function indexMarks(cutMarks: readonly CutMarkInput[]): MarkedIndexes {
  const indexes = new Map<string, Set<number>>();
  for (const { planId, barIndex, isCut } of cutMarks) {
    if (isCut) indexes.set(planId, (indexes.get(planId) ?? new Set<number>()).add(barIndex));
  }
  return indexes;
}

function createPieceLabeller(doors: readonly PlannableDoor[]): ProfileSource['labelPiece'] {
  const indexesById = new Map(doors.map((door, index) => [door.id, index]));
  return (piece) => {
    const doorIndex = indexesById.get(piece.doorId) ?? -1;
    return { ...piece, doorIndex, doorLabel: doors[doorIndex]?.label ?? piece.doorLabel };
  };
}

/** A new selling price or revision replaces a door's object, and leaves this key as it is. */
function getCutsKey(door: PlannableDoor): string {
  const { id, label, qty, color, parts, snapshot } = door;
  const key =
    cutsKeysByDoor.get(door) ?? JSON.stringify([id, label, qty, color, parts, snapshot.profiles]);
  cutsKeysByDoor.set(door, key);
  return key;
}

function getDoorsCache(doors: readonly PlannableDoor[]): DoorsCache {
  const cutsKeys = doors.map(getCutsKey);
  if (
    lastCache?.cutsKeys.length !== cutsKeys.length ||
    lastCache.cutsKeys.some((key, index) => key !== cutsKeys[index])
  ) {
    lastCache = {
      cutsKeys,
      demands: groupPieces(doors),
      labelPiece: createPieceLabeller(doors),
      plansByKey: new Map(),
    };
  }
  return lastCache;
}

function getCachedProfilePlan(cache: DoorsCache, source: ProfileSource): ProfilePlan {
  const { demand, profile, stock, records, markedIndexes } = source;
  // A record is immutable, so its id stands for its content.
  const marksByRecord = records.map(({ id }) => [id, ...(markedIndexes.get(id) ?? [])]);
  const inputsKey = JSON.stringify([profile, stock, marksByRecord]);
  const cached = cache.plansByKey.get(demand.key);
  if (cached?.inputsKey === inputsKey) return cached.plan;

  const plan = getProfilePlan(source);
  cache.plansByKey.set(demand.key, { inputsKey, plan });
  return plan;
}

/**
 * Derives the state of each profile and color from the stored plans and marks, without a search.
 * Those that the doors use come first, then those of which only cut bars remain.
 */
export function getProfilePlans(source: PlanningSource): ProfilePlan[] {
  const { doors, catalog } = source;
  const { kerfMm, endTrimMm } = source.workshop;
  const recordsByKey = groupBy(source.cutPlans, ({ profileId, color }) =>
    getProfileColorKey(profileId, color),
  );
  const cache = getDoorsCache(doors);
  const shared = { markedIndexes: indexMarks(source.cutMarks), labelPiece: cache.labelPiece };

  const usedPlans = cache.demands.map((demand) => {
    const profile = catalog.profiles[demand.profileId] ?? demand.profile;
    const stock = { stockLengthMm: profile.stockLengthMm, kerfMm, endTrimMm };
    const records = recordsByKey.get(demand.key) ?? [];
    recordsByKey.delete(demand.key);
    return getCachedProfilePlan(cache, { ...shared, demand, profile, stock, records });
  });

  const unusedPlans = [...recordsByKey].flatMap(([key, records]) => {
    const record = records.find(({ id }) => shared.markedIndexes.has(id));
    if (!record) return [];
    const { profileId, color } = record;
    const profile = catalog.profiles[profileId] ?? null;
    const stock = { stockLengthMm: (profile ?? record).stockLengthMm, kerfMm, endTrimMm };
    const demand = { key, profileId, color, pieces: [] };
    return [getCachedProfilePlan(cache, { ...shared, demand, profile, stock, records })];
  });
  return [...usedPlans, ...unusedPlans.sort((first, second) => compareText(first.key, second.key))];
}
