import * as fc from 'fast-check';

import {
  expandSizes,
  PROPERTY_OPTIONS,
  runTaskSync,
  smallInstanceArbitrary,
} from '../../../../dev/testing/binPacking';
import { packFirstFitDecreasing } from './firstFitDecreasing';

function packOneItemAtATime(instance) {
  const bins = [];
  for (const size of expandSizes(instance)) {
    const bin = bins.find(
      (sizes) => sizes.reduce((load, other) => load + other, size) <= instance.capacity,
    );
    if (bin) bin.push(size);
    else bins.push([size]);
  }
  return bins;
}

test('gives the same bins as placing one item at a time', () => {
  fc.assert(
    fc.property(smallInstanceArbitrary, (instance) => {
      const bins = runTaskSync(packFirstFitDecreasing(instance)).flatMap(({ pattern, binCount }) =>
        Array(binCount).fill(
          pattern.flatMap(({ index, count }) => Array(count).fill(instance.sizes[index])),
        ),
      );
      expect(bins).toEqual(packOneItemAtATime(instance));
    }),
    PROPERTY_OPTIONS,
  );
});

test('returns repeated bins as one pattern', () => {
  const instance = { capacity: 100, sizes: [60, 20], demands: [999, 1998] };
  expect(runTaskSync(packFirstFitDecreasing(instance))).toEqual([
    {
      pattern: [
        { index: 0, count: 1 },
        { index: 1, count: 2 },
      ],
      binCount: 999,
    },
  ]);
});
