import { Fraction, yieldToEventLoop } from '../../../utils';
import type { ProfileSnapshot } from '../../api/records';
import type { PieceGroup } from '../cutting';
import type { CalculatedDoor } from '../door';
import {
  getCutColor,
  getUsableLengthMm,
  optimizeCutsCached,
  type StockSettings,
} from '../planning';

/** The bars that a whole project takes of one profile and color, oversize pieces aside. */
export interface BarUsage {
  barCount: number;
  /** The sum of length plus kerf over the pieces on those bars. */
  usedLengthMm: number;
}

/** Keyed by `getBarKey`. */
export type BarUsages = ReadonlyMap<string, BarUsage>;

/** The pieces that fit the stock. */
interface BarDemand {
  stock: StockSettings;
  pieces: PieceGroup[];
}

/** Keyed by `getBarKey`. */
export type BarDemands = ReadonlyMap<string, BarDemand>;

function getStock({ snapshot }: CalculatedDoor, { stockLengthMm }: ProfileSnapshot): StockSettings {
  return { stockLengthMm, kerfMm: snapshot.kerfMm, endTrimMm: snapshot.endTrimMm };
}

/**
 * The key includes the door's stored stock settings. A stale door therefore keeps its share when
 * another door is saved under a new stock length or kerf.
 */
function getBarKey(door: CalculatedDoor, profile: ProfileSnapshot): string {
  const { stockLengthMm, kerfMm, endTrimMm } = getStock(door, profile);
  return [profile.id, stockLengthMm, kerfMm, endTrimMm, getCutColor(profile, door.color)].join('/');
}

function collectDemand(
  door: CalculatedDoor,
  profile: ProfileSnapshot,
  projectDoors: readonly CalculatedDoor[],
): BarDemand {
  const stock = getStock(door, profile);
  const usableLengthMm = getUsableLengthMm(stock);
  const cutColor = getCutColor(profile, door.color);
  const pieces: PieceGroup[] = [];
  for (const { color, parts, qty } of projectDoors) {
    if (getCutColor(profile, color) !== cutColor) continue;
    for (const { profileId, lengthMm, count } of parts) {
      if (profileId === profile.id && lengthMm <= usableLengthMm) {
        pieces.push({ lengthMm, pieceCount: count * qty });
      }
    }
  }
  return { stock, pieces };
}

function getUsedLengthMm({ pieces, stock }: BarDemand): number {
  return pieces.reduce((sum, piece) => sum + (piece.lengthMm + stock.kerfMm) * piece.pieceCount, 0);
}

export function listProfilesPricedPerBar(door: CalculatedDoor): ProfileSnapshot[] {
  return door.snapshot.profiles.filter((profile) => profile.priceMode === 'perBar');
}

/** Returns the project's demand for each profile and color that is priced per bar. */
export function collectBarDemands(doors: readonly CalculatedDoor[]): BarDemands {
  const demands = new Map<string, BarDemand>();
  for (const door of doors) {
    for (const profile of listProfilesPricedPerBar(door)) {
      const key = getBarKey(door, profile);
      if (!demands.has(key)) demands.set(key, collectDemand(door, profile, doors));
    }
  }
  return demands;
}

export async function planBarUsages(demands: BarDemands, signal?: AbortSignal): Promise<BarUsages> {
  const barUsages = new Map<string, BarUsage>();
  for (const [key, demand] of demands) {
    const { patterns } = await optimizeCutsCached(demand.pieces, demand.stock, { signal });
    const barCount = patterns.reduce((sum, pattern) => sum + pattern.barCount, 0);
    barUsages.set(key, { barCount, usedLengthMm: getUsedLengthMm(demand) });
    await yieldToEventLoop();
  }
  return barUsages;
}

/** The used length by bar key. The Door form passes the same array on every keystroke. */
const usedLengthsByDoors = new WeakMap<readonly CalculatedDoor[], Map<string, number>>();

/** Estimates the bars of `door`'s profiles from their total length, without planning cuts. */
export function estimateBarUsages(
  door: CalculatedDoor,
  otherDoors: readonly CalculatedDoor[],
): BarUsages {
  const otherLengthsMm = usedLengthsByDoors.get(otherDoors) ?? new Map<string, number>();
  usedLengthsByDoors.set(otherDoors, otherLengthsMm);

  const barUsages = new Map<string, BarUsage>();
  for (const profile of listProfilesPricedPerBar(door)) {
    const key = getBarKey(door, profile);
    const otherLengthMm =
      otherLengthsMm.get(key) ?? getUsedLengthMm(collectDemand(door, profile, otherDoors));
    otherLengthsMm.set(key, otherLengthMm);

    const demand = collectDemand(door, profile, [door]);
    const usedLengthMm = getUsedLengthMm(demand) + otherLengthMm;
    // The last piece of a bar can end without a kerf.
    const barLengthMm = getUsableLengthMm(demand.stock) + demand.stock.kerfMm;
    barUsages.set(key, { barCount: Math.ceil(usedLengthMm / barLengthMm), usedLengthMm });
  }
  return barUsages;
}

/**
 * Returns the bars of `profile` charged to one set: its share of the project's bars by length
 * plus kerf, and for each oversize piece the whole bars that its length needs.
 */
export function getBarShare(
  door: CalculatedDoor,
  profile: ProfileSnapshot,
  barUsages: BarUsages,
): Fraction {
  const usableLengthMm = getUsableLengthMm(getStock(door, profile));
  let usedLengthMm = 0;
  let oversizeBarCount = 0;
  for (const { profileId, lengthMm, count } of door.parts) {
    if (profileId !== profile.id) continue;
    if (lengthMm <= usableLengthMm) usedLengthMm += (lengthMm + door.snapshot.kerfMm) * count;
    else oversizeBarCount += Math.ceil(lengthMm / usableLengthMm) * count;
  }
  if (usedLengthMm === 0) return new Fraction(oversizeBarCount);

  const key = getBarKey(door, profile);
  const usage = barUsages.get(key);
  if (!usage) throw new Error(`barUsages has no entry for key ${key}`);
  return new Fraction(usedLengthMm, usage.usedLengthMm).mul(usage.barCount).add(oversizeBarCount);
}
