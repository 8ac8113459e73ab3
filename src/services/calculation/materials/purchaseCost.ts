import type { Catalog } from '../catalog';
import { sumAmounts } from '../pricing/amounts';
import { calculateBarCost } from '../pricing/profilePrice';
import type { ProfileMaterial } from './profiles';

type PriceCatalog = Pick<Catalog, 'profiles' | 'systems'>;

/** The cost of a profile's whole bars at today's price, or null while that price is missing. */
export function calculatePurchaseCost(
  { profile, color, barCountsByLengthMm, oversizeBarCount }: ProfileMaterial,
  catalog: PriceCatalog,
): number | null {
  const systemId = catalog.profiles[profile.id]?.systemId;
  const colors = systemId === undefined ? [] : (catalog.systems[systemId]?.colors ?? []);
  const colorSurchargePct = colors.find(({ name }) => name === color)?.surchargePct ?? 0;
  const barCounts = [...barCountsByLengthMm, [profile.stockLengthMm, oversizeBarCount] as const];
  return sumAmounts(
    barCounts.map(([stockLengthMm, barCount]) =>
      calculateBarCost({ profile: { ...profile, stockLengthMm }, colorSurchargePct, barCount }),
    ),
  );
}

export function calculateTotalPurchaseCost(
  profiles: readonly ProfileMaterial[],
  catalog: PriceCatalog,
): number | null {
  return sumAmounts(profiles.map((material) => calculatePurchaseCost(material, catalog)));
}
