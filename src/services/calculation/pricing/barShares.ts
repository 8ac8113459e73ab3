import { Fraction } from '../../../utils';
import type { ProfileSnapshot } from '../../api/records';
import { type CuttingProblem, optimizeCuts } from '../cutting';
import type { PriceableDoor } from './types';

/** The bars that a whole project takes of one profile and color, oversize pieces aside. */
export interface BarUsage {
  barCount: number;
  /** The sum of length plus kerf over the pieces on those bars. */
  usedLengthMm: number;
}

/** Keyed by `getBarKey`. */
export type BarUsages = ReadonlyMap<string, BarUsage>;

function getUsableLengthMm(door: PriceableDoor, profile: ProfileSnapshot): number {
  return profile.stockLengthMm - door.snapshot.endTrimMm;
}

/**
 * The key includes the door's stored stock length and kerf. A stale door therefore keeps its
 * share when a colleague saves another door under new values.
 */
function getBarKey(door: PriceableDoor, profile: ProfileSnapshot): string {
  const color = profile.material === 'steel' ? '' : door.color;
  return `${profile.id}:${getUsableLengthMm(door, profile)}:${door.snapshot.kerfMm}:${color}`;
}

function buildProblem(
  door: PriceableDoor,
  profile: ProfileSnapshot,
  projectDoors: readonly PriceableDoor[],
): CuttingProblem {
  const stockLengthMm = getUsableLengthMm(door, profile);
  const pieces = [];
  for (const { color, parts, qty } of projectDoors) {
    if (profile.material !== 'steel' && color !== door.color) continue;
    for (const { profileId, lengthMm, count } of parts) {
      if (profileId === profile.id && lengthMm <= stockLengthMm) {
        pieces.push({ lengthMm, pieceCount: count * qty });
      }
    }
  }
  return { stockLengthMm, kerfMm: door.snapshot.kerfMm, pieces };
}

/** Returns a problem over `projectDoors` for each profile that one of `doors` prices per bar. */
function collectProblems(
  doors: readonly PriceableDoor[],
  projectDoors: readonly PriceableDoor[],
): Map<string, CuttingProblem> {
  const problems = new Map<string, CuttingProblem>();
  for (const door of doors) {
    for (const profile of door.snapshot.profiles) {
      if (profile.priceMode !== 'perBar') continue;
      const key = getBarKey(door, profile);
      if (!problems.has(key)) problems.set(key, buildProblem(door, profile, projectDoors));
    }
  }
  return problems;
}

function getUsedLengthMm({ pieces, kerfMm }: CuttingProblem): number {
  return pieces.reduce((sum, piece) => sum + (piece.lengthMm + kerfMm) * piece.pieceCount, 0);
}

export function hasProfilePricedPerBar(door: PriceableDoor): boolean {
  return door.snapshot.profiles.some((profile) => profile.priceMode === 'perBar');
}

export async function planBarUsages(
  doors: readonly PriceableDoor[],
  signal?: AbortSignal,
): Promise<BarUsages> {
  const barUsages = new Map<string, BarUsage>();
  for (const [key, problem] of collectProblems(doors, doors)) {
    const { patterns } = await optimizeCuts(problem, { signal });
    const barCount = patterns.reduce((sum, pattern) => sum + pattern.barCount, 0);
    barUsages.set(key, { barCount, usedLengthMm: getUsedLengthMm(problem) });
  }
  return barUsages;
}

/** Estimates the bars of `door`'s profiles from their total length, without planning cuts. */
export function estimateBarUsages(
  door: PriceableDoor,
  otherDoors: readonly PriceableDoor[],
): BarUsages {
  const barUsages = new Map<string, BarUsage>();
  for (const [key, problem] of collectProblems([door], [door, ...otherDoors])) {
    const usedLengthMm = getUsedLengthMm(problem);
    // The last piece of a bar can end without a kerf.
    const barCount = Math.ceil(usedLengthMm / (problem.stockLengthMm + problem.kerfMm));
    barUsages.set(key, { barCount, usedLengthMm });
  }
  return barUsages;
}

/**
 * Returns the bars of `profile` charged to one set: its share of the project's bars by length
 * plus kerf, and for each oversize piece the whole bars that its length needs.
 */
export function getBarShare(
  door: PriceableDoor,
  profile: ProfileSnapshot,
  barUsages: BarUsages,
): Fraction {
  const usableLengthMm = getUsableLengthMm(door, profile);
  let usedLengthMm = 0;
  let oversizeBarCount = 0;
  for (const { profileId, lengthMm, count } of door.parts) {
    if (profileId !== profile.id) continue;
    if (lengthMm <= usableLengthMm) usedLengthMm += (lengthMm + door.snapshot.kerfMm) * count;
    // An end trim can exceed a short stock length; the piece is then costed on untrimmed bars.
    else
      oversizeBarCount +=
        Math.ceil(lengthMm / (usableLengthMm > 0 ? usableLengthMm : profile.stockLengthMm)) * count;
  }
  if (usedLengthMm === 0) return new Fraction(oversizeBarCount);

  const key = getBarKey(door, profile);
  const usage = barUsages.get(key);
  if (!usage) throw new Error(`barUsages has no entry for key ${key}`);
  return new Fraction(usedLengthMm, usage.usedLengthMm).mul(usage.barCount).add(oversizeBarCount);
}
