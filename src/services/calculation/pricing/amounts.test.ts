import * as fc from 'fast-check';

import { calculatePrice, calculateVat } from '.';

test('rounds a price that ends in exactly half a dong up', () => {
  expect(calculatePrice({ cost: 1_310_730, marginPct: 15 })).toBe(1_507_340);
});

test('applies the margin as a markup on cost', () => {
  expect(calculatePrice({ cost: 10_000_000, marginPct: 20 })).toBe(12_000_000);
});

test('rounds VAT to whole VND', () => {
  expect(calculateVat({ amount: 3_000_018, vatPct: 8 })).toBe(240_001);
});

test('agrees with integer arithmetic for any cost and two-decimal margin', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 1e14 }), fc.nat(100_000), (cost, basisPoints) => {
      const expected = (BigInt(cost) * BigInt(10_000 + basisPoints) + 5000n) / 10_000n;
      expect(calculatePrice({ cost, marginPct: basisPoints / 100 })).toBe(Number(expected));
    }),
    { seed: 1 },
  );
});
