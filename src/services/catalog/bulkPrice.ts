import { z } from 'zod';

import { getMarkupFactor, roundHalfUp } from '../../utils';
import type { ProfileInput } from '../api/records';
import { createMoneySchema, createPercentSchema } from '../forms';

/** Profiles whose prices are comparable: one material, priced in one unit. */
export type PriceGroup = Pick<ProfileInput, 'material' | 'priceMode'>;

export function getPriceGroupKey({ material, priceMode }: PriceGroup): string {
  return `${material}.${priceMode}`;
}

export function listPriceGroups(profiles: readonly ProfileInput[]): PriceGroup[] {
  const groupsByKey = new Map(
    profiles.map(({ material, priceMode }) => [
      getPriceGroupKey({ material, priceMode }),
      { material, priceMode },
    ]),
  );
  return [...groupsByKey.values()].sort((a, b) =>
    getPriceGroupKey(a).localeCompare(getPriceGroupKey(b)),
  );
}

/** One price can be set for one group only. A percentage with a null `groupKey` applies to all. */
export const priceChangeSchema = z.discriminatedUnion('mode', [
  z.object({ mode: z.literal('set'), groupKey: z.string(), value: createMoneySchema() }),
  z.object({
    mode: z.literal('increase'),
    groupKey: z.string().nullable(),
    value: createPercentSchema(),
  }),
  z.object({
    mode: z.literal('decrease'),
    groupKey: z.string().nullable(),
    value: createPercentSchema({ max: 99 }),
  }),
]);
export type PriceChange = z.output<typeof priceChangeSchema>;

function calculateNewPrice(price: number | null, { mode, value }: PriceChange): number | null {
  if (mode === 'set') return value;
  if (price === null) return null;
  return roundHalfUp(getMarkupFactor(mode === 'increase' ? value : -value).mul(price));
}

/** Lists the profiles whose price changes. A percentage leaves a missing price missing. */
export function listNewPrices<Profile extends ProfileInput>(
  profiles: readonly Profile[],
  change: PriceChange,
): { profile: Profile; newPrice: number }[] {
  return profiles
    .filter((profile) => change.groupKey === null || getPriceGroupKey(profile) === change.groupKey)
    .flatMap((profile) => {
      const newPrice = calculateNewPrice(profile.price, change);
      return newPrice === null || newPrice === profile.price ? [] : [{ profile, newPrice }];
    });
}
