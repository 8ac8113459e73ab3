import * as fc from 'fast-check';

import {
  findOptimalBinCount,
  PROPERTY_OPTIONS,
  runTaskSync,
  smallInstanceArbitrary,
} from '../../../../dev/testing/binPacking';
import { calculateLowerBound } from './dualFeasibleFunctions';

test.each([
  ['rounds the total size up to whole bins', [10], [21], 3],
  ['gives each item above half a bin its own', [51], [3], 3],
  ['allows two items above a third in each bin', [34], [10], 5],
  ['allows four exact quarters in each bin', [25], [8], 2],
  ['counts space that no item fits as used', [78, 23], [4, 4], 5],
  ['is 0 without items', [], [], 0],
])('%s', (_name, sizes, demands, expected) => {
  expect(runTaskSync(calculateLowerBound({ capacity: 100, sizes, demands }))).toBe(expected);
});

test('never exceeds the optimum', () => {
  fc.assert(
    fc.property(smallInstanceArbitrary, (instance) => {
      expect(runTaskSync(calculateLowerBound(instance))).toBeLessThanOrEqual(
        findOptimalBinCount(instance),
      );
    }),
    PROPERTY_OPTIONS,
  );
});
