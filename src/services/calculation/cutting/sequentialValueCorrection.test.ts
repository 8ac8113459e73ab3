import * as fc from 'fast-check';

import {
  isValidPacking,
  PROPERTY_OPTIONS,
  runTaskSync,
  smallInstanceArbitrary,
} from '../../../../dev/testing/binPacking';
import { countBins } from './instance';
import { packSequentialValueCorrection } from './sequentialValueCorrection';

// Three bins hold 55 + 40, 40 + 40 + 20 and 4 × 25. Filling the 55's bin exactly needs four.
const INSTANCE = { capacity: 100, sizes: [55, 40, 25, 20], demands: [1, 3, 4, 1] };

test('packs exactly the demands within the capacity', () => {
  fc.assert(
    fc.property(smallInstanceArbitrary, (instance) => {
      const packing = runTaskSync(packSequentialValueCorrection(instance, 0, 5000));
      expect(isValidPacking(instance, packing)).toBe(true);
    }),
    PROPERTY_OPTIONS,
  );
});

test('saves a bin over its first round by correcting values', () => {
  const firstRound = runTaskSync(packSequentialValueCorrection(INSTANCE, 3, 0));
  const corrected = runTaskSync(packSequentialValueCorrection(INSTANCE, 3, 100_000));
  expect([countBins(firstRound), countBins(corrected)]).toEqual([4, 3]);
});
