import { type Fraction, getMarkupFactor, roundHalfUp, toFraction } from '../../../utils';
import type { ProfileSnapshot } from '../../api/records';

export type PricedProfile = Pick<
  ProfileSnapshot,
  'material' | 'stockLengthMm' | 'kgPerM' | 'priceMode' | 'price'
>;

/**
 * Returns the exact price of one whole bar, or null while its price, or the weight of a profile
 * priced per kg, is missing. Steel has no color, so it takes no surcharge.
 */
export function getBarPrice(profile: PricedProfile, colorSurchargePct: number): Fraction | null {
  if (profile.price === null) return null;
  const surchargePct = profile.material === 'steel' ? 0 : colorSurchargePct;
  const price = getMarkupFactor(surchargePct).mul(profile.price);
  if (profile.priceMode === 'perBar') return price;
  if (profile.kgPerM === null) return null;
  return price.mul(toFraction(profile.kgPerM)).mul(profile.stockLengthMm, 1000);
}

/** Returns the purchase cost of `barCount` whole bars in whole VND. */
export function calculateBarCost(input: {
  profile: PricedProfile;
  colorSurchargePct: number;
  barCount: number;
}): number | null {
  const barPrice = getBarPrice(input.profile, input.colorSurchargePct);
  return barPrice && roundHalfUp(barPrice.mul(input.barCount));
}
