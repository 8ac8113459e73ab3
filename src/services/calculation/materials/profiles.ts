import { roundHalfUp, toFraction } from '../../../utils';
import type { ProfileSnapshot } from '../../api/records';
import { getUsableLengthMm, type CountedPiece, type ProfilePlan } from '../planning';

export interface ProfileMaterial {
  key: string;
  profile: ProfileSnapshot;
  color: string;
  /** The net length of all required pieces, oversize ones included. */
  lengthMm: number;
  /** The weight of that length, or null without the profile's kg/m. */
  weightKg: number | null;
  /** The bars of the cutting plan, cut ones included. Oversize pieces are in none of them. */
  barCount: number;
  cutBarCount: number;
  /** `barCount` by stock length. It has several when bars were cut before the length changed. */
  barCountsByLengthMm: ReadonlyMap<number, number>;
  /** The weight of `barCount` whole bars. */
  barWeightKg: number | null;
  oversizePieces: CountedPiece[];
  /** The whole bars that the length of the oversize pieces amounts to. They are only costed. */
  oversizeBarCount: number;
}

const WEIGHT_FRACTION_DIGITS = 6;

export function calculateWeightKg({ kgPerM }: ProfileSnapshot, lengthMm: number): number | null {
  if (kgPerM === null) return null;
  return roundHalfUp(toFraction(kgPerM).mul(lengthMm).div(1000), WEIGHT_FRACTION_DIGITS);
}

function countBarsByLength({ stock, barGroups }: ProfilePlan): Map<number, number> {
  const barCounts = new Map<number, number>();
  for (const { stockLengthMm, bars } of barGroups) {
    barCounts.set(stockLengthMm, (barCounts.get(stockLengthMm) ?? 0) + bars.length);
  }
  return barCounts.size > 0 ? barCounts : new Map([[stock.stockLengthMm, 0]]);
}

function countOversizeBars({ stock, oversizePieces }: ProfilePlan): number {
  return oversizePieces.reduce(
    (count, piece) =>
      count + Math.ceil(piece.lengthMm / getUsableLengthMm(stock)) * piece.pieceCount,
    0,
  );
}

export function summarizeProfiles(plans: readonly ProfilePlan[]): ProfileMaterial[] {
  return plans.flatMap((plan) => {
    const { key, profile, color, barCount, cutBarCount, oversizePieces } = plan;
    if (!profile) return [];
    const lengthMm = plan.requiredPieces.reduce(
      (sumMm, piece) => sumMm + piece.lengthMm * piece.pieceCount,
      0,
    );
    const weightKg = calculateWeightKg(profile, lengthMm);
    const barCountsByLengthMm = countBarsByLength(plan);
    const stockMm = plan.barGroups.reduce(
      (sumMm, group) => sumMm + group.stockLengthMm * group.bars.length,
      0,
    );
    const barWeightKg = calculateWeightKg(profile, stockMm);
    return [
      {
        key,
        profile,
        color,
        lengthMm,
        weightKg,
        barCount,
        cutBarCount,
        barCountsByLengthMm,
        barWeightKg,
        oversizePieces,
        oversizeBarCount: countOversizeBars(plan),
      },
    ];
  });
}
