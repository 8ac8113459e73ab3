import * as fc from 'fast-check';

import { isValidPacking, PROPERTY_OPTIONS, runTaskSync } from '../../../../dev/testing/binPacking';
import { searchLimitedDiscrepancy } from './limitedDiscrepancySearch';
import { limitWork } from './task';

function runSearch(instance, lowerBound) {
  const state = { packing: [], binCount: Infinity, lowerBound };
  runTaskSync(limitWork(searchLimitedDiscrepancy(instance, state), 25_000_000));
  return state;
}

/** Cuts each of `binCount` full bins in three, so that the optimum leaves no space. */
function createTripletArbitrary(binCount, capacity) {
  const sizeArbitrary = fc.noBias(fc.integer({ min: capacity / 4, max: (capacity * 3) / 8 }));
  return fc
    .array(fc.tuple(sizeArbitrary, sizeArbitrary), { minLength: binCount, maxLength: binCount })
    .map((pairs) => {
      const allSizes = pairs.flatMap(([first, second]) => [
        first,
        second,
        capacity - first - second,
      ]);
      const sizes = [...new Set(allSizes)].sort((left, right) => right - left);
      const demands = sizes.map((size) => allSizes.filter((other) => other === size).length);
      return { capacity, sizes, demands };
    });
}

test('reassembles bins that were cut into triplets', () => {
  fc.assert(
    fc.property(createTripletArbitrary(15, 1000), (instance) => {
      const { packing, binCount } = runSearch(instance, 15);
      expect([binCount, isValidPacking(instance, packing)]).toEqual([15, true]);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 20 },
  );
});

test('raises the lower bound to that of the relaxation', () => {
  // The sizes total 108 bins, but two 49s leave no room for a 4.
  const state = runSearch({ capacity: 100, sizes: [49, 4], demands: [200, 250] }, 108);
  expect(state).toMatchObject({ binCount: 110, lowerBound: 110 });
});

test('does not take the bound of grouped items for a proof', () => {
  // About 280 sizes fill 100,000 bins exactly, and no longer do once any size is rounded up.
  const [triplets] = fc.sample(createTripletArbitrary(100, 6000), {
    ...PROPERTY_OPTIONS,
    numRuns: 1,
  });
  const instance = { ...triplets, demands: triplets.demands.map((demand) => demand * 1000) };
  expect(runSearch(instance, 100_000).lowerBound).toBe(100_000);
});
