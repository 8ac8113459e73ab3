import { buildProfile } from '../../../dev/testing/factories';
import { listNewPrices, priceChangeSchema } from './bulkPrice';

function getNewPrices(profiles, change) {
  return listNewPrices(profiles, { groupKey: null, ...change }).map(({ profile, newPrice }) => [
    profile.id,
    newPrice,
  ]);
}

it('rounds a raised price half up, where floats would round down', () => {
  const profiles = [buildProfile({ id: 'a', price: 1_310_730 })];
  expect(getNewPrices(profiles, { mode: 'increase', value: 15 })).toEqual([['a', 1_507_340]]);
});

it('lowers a price by a fractional percentage', () => {
  const profiles = [buildProfile({ id: 'a', price: 128_000 })];
  expect(getNewPrices(profiles, { mode: 'decrease', value: 2.5 })).toEqual([['a', 124_800]]);
});

it('leaves a missing price missing under a percentage', () => {
  expect(getNewPrices([buildProfile({ price: null })], { mode: 'increase', value: 10 })).toEqual(
    [],
  );
});

it('sets a price only in the chosen material and price mode', () => {
  const profiles = [
    buildProfile({ id: 'perKg', price: null }),
    buildProfile({ id: 'perBar', priceMode: 'perBar' }),
    buildProfile({ id: 'steel', material: 'steel' }),
  ];
  const change = { mode: 'set', groupKey: 'aluminum.perKg', value: 130_000 };
  expect(getNewPrices(profiles, change)).toEqual([['perKg', 130_000]]);
});

it('refuses to set one price for all groups', () => {
  expect(priceChangeSchema.safeParse({ mode: 'set', groupKey: null, value: '1' }).success).toBe(
    false,
  );
});
