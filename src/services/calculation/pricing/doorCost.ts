import { Fraction, getMarkupFactor, roundHalfUp, toFraction } from '../../../utils';
import type { ProfileSnapshot } from '../../api/records';
import type { CalculatedDoor } from '../door';
import { type BarUsages, getBarShare } from './barShares';
import { getAreaM2 } from './billedArea';
import { getBarPrice } from './profilePrice';
import type { CostComponents } from './types';

/** Sums exactly and rounds once. Returns null when any of `costs` is null. */
function roundSum(costs: readonly (Fraction | null)[]): number | null {
  let sum = new Fraction(0);
  for (const cost of costs) {
    if (!cost) return null;
    sum = sum.add(cost);
  }
  return roundHalfUp(sum);
}

function getProfileCost(
  door: CalculatedDoor,
  profile: ProfileSnapshot,
  barUsages: BarUsages,
): Fraction | null {
  const parts = door.parts.filter((part) => part.profileId === profile.id);
  if (parts.length === 0) return new Fraction(0);
  const barPrice = getBarPrice(profile, door.snapshot.colorSurchargePct);
  if (!barPrice) return null;
  if (profile.priceMode === 'perBar') return barPrice.mul(getBarShare(door, profile, barUsages));

  const netLengthMm = parts.reduce((sum, part) => sum + part.lengthMm * part.count, 0);
  return barPrice
    .mul(netLengthMm, profile.stockLengthMm)
    .mul(getMarkupFactor(door.snapshot.wastePct));
}

function getGlassCosts(door: CalculatedDoor): (Fraction | null)[] {
  // A pane without a glass type has no entry in the snapshot, and costs nothing.
  return door.snapshot.glassTypes.flatMap(({ id, pricePerM2 }) =>
    door.panes
      .filter((pane) => pane.glassTypeId === id)
      .map((pane) =>
        pricePerM2 === null ? null : getAreaM2(pane).mul(pane.count).mul(pricePerM2),
      ),
  );
}

/** Returns the cost of one set, from the catalog values stored with the door. */
export function calculateCostComponents(
  door: CalculatedDoor,
  barUsages: BarUsages,
): CostComponents {
  return {
    profiles: roundSum(
      door.snapshot.profiles.map((profile) => getProfileCost(door, profile, barUsages)),
    ),
    glass: roundSum(getGlassCosts(door)),
    accessories: roundSum(
      door.accessories.map(({ quantity, unitPrice }) =>
        unitPrice === null ? null : toFraction(quantity).mul(unitPrice),
      ),
    ),
    labour: roundHalfUp(getAreaM2(door).mul(door.snapshot.labourPerM2)),
  };
}
