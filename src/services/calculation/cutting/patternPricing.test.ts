import * as fc from 'fast-check';

import {
  findOptimalBinCount,
  PROPERTY_OPTIONS,
  runTaskSync,
  smallInstanceArbitrary,
} from '../../../../dev/testing/binPacking';
import { pricePatterns } from './patternPricing';

const INSTANCE = { capacity: 100, sizes: [60, 35], demands: [4, 2] };

test('returns each improving pattern once', () => {
  expect(runTaskSync(pricePatterns(INSTANCE, [1, 0.5])).patterns).toEqual([
    [
      { index: 0, count: 1 },
      { index: 1, count: 1 },
    ],
  ]);
});

test('divides the total value by that of the best pattern', () => {
  expect(runTaskSync(pricePatterns(INSTANCE, [1, 0.25])).lowerBound).toBe(3.6);
});

test('returns no pattern with more copies than the demand', () => {
  const instance = { capacity: 100, sizes: [30], demands: [2] };
  expect(runTaskSync(pricePatterns(instance, [0.5])).patterns).toEqual([]);
});

test('gives a true bound for any duals, however wrong', () => {
  const dualArbitrary = fc.oneof(
    fc.nat(100).map((value) => value / 100),
    fc.double(),
  );
  fc.assert(
    fc.property(
      smallInstanceArbitrary,
      fc.array(dualArbitrary, { minLength: 4, maxLength: 4 }),
      (instance, duals) => {
        const { lowerBound } = runTaskSync(
          pricePatterns(instance, duals.slice(0, instance.sizes.length)),
        );
        expect(lowerBound).toBeLessThanOrEqual(findOptimalBinCount(instance));
      },
    ),
    PROPERTY_OPTIONS,
  );
});
