import { Fraction, MM2_PER_M2, roundHalfUp, toFraction } from '../../../utils';
import type { DoorSpec } from '../../api/records';

type SizedDoor = Pick<DoorSpec, 'widthMm' | 'heightMm' | 'qty' | 'priceOverride'>;

const AREA_DECIMALS = 2;

export function getAreaM2(size: { widthMm: number; heightMm: number }): Fraction {
  return new Fraction(size.widthMm * size.heightMm, MM2_PER_M2);
}

/** Returns one set's area rounded to 0.01 m², and at least `minAreaM2`. */
export function getBilledAreaM2(
  size: { widthMm: number; heightMm: number },
  minAreaM2: number,
): number {
  return Math.max(roundHalfUp(getAreaM2(size), AREA_DECIMALS), minAreaM2);
}

/** Returns the area that a quote prints for all sets of a line. */
export function getLineAreaM2(door: SizedDoor): number {
  const setArea =
    door.priceOverride?.mode === 'perM2'
      ? toFraction(getBilledAreaM2(door, door.priceOverride.minAreaM2))
      : getAreaM2(door);
  return roundHalfUp(setArea.mul(door.qty), AREA_DECIMALS);
}

/** Returns the price of one set under its override, or null when the door has none. */
export function getOverridePrice(door: SizedDoor): number | null {
  const override = door.priceOverride;
  if (!override) return null;
  if (override.mode === 'perSet') return override.amount;
  return roundHalfUp(toFraction(getBilledAreaM2(door, override.minAreaM2)).mul(override.amount));
}
