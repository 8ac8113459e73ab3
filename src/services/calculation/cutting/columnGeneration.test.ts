import * as fc from 'fast-check';

import {
  findOptimalBinCount,
  PROPERTY_OPTIONS,
  runTaskSync,
  smallInstanceArbitrary,
} from '../../../../dev/testing/binPacking';
import { solveRelaxation } from './columnGeneration';
import { countBins } from './instance';

function solveFromScratch(instance) {
  return runTaskSync(
    solveRelaxation(instance, [], { targetBinCount: 0, gapRatio: 0, cutoffBinCount: Infinity }),
  );
}

test('generates the mixed pattern that fills a bin', () => {
  const { packing } = solveFromScratch({ capacity: 100, sizes: [40, 30], demands: [10, 20] });
  expect(packing).toEqual([
    {
      pattern: [
        { index: 0, count: 1 },
        { index: 1, count: 2 },
      ],
      binCount: expect.closeTo(10, 3),
    },
  ]);
});

test('proves a bound above the total size', () => {
  // The sizes total 108 bins, but two 49s leave no room for a 4.
  const instance = { capacity: 100, sizes: [49, 4], demands: [200, 250] };
  expect(solveFromScratch(instance).lowerBound).toBe(110);
});

test('never gives a bound above the optimum', () => {
  fc.assert(
    fc.property(smallInstanceArbitrary, (instance) => {
      expect(solveFromScratch(instance).lowerBound).toBeLessThanOrEqual(
        findOptimalBinCount(instance),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('returns a fractional packing within its bound', () => {
  fc.assert(
    fc.property(smallInstanceArbitrary, (instance) => {
      const { packing, lowerBound } = solveFromScratch(instance);
      expect(countBins(packing)).toBeLessThan(lowerBound + 0.001);
    }),
    PROPERTY_OPTIONS,
  );
});
