import * as fc from 'fast-check';

import {
  PROPERTY_OPTIONS,
  runTaskSync,
  smallInstanceArbitrary,
} from '../../../../dev/testing/binPacking';
import { createKnapsackItems } from './knapsackItems';
import { solveUnboundedKnapsack } from './unboundedKnapsack';

test('repeats an item beyond its demand', () => {
  const items = createKnapsackItems({ capacity: 7, sizes: [3, 2], demands: [1, 1] }, [5, 3]);
  expect(runTaskSync(solveUnboundedKnapsack(items, 7))).toEqual([0, 0, 3, 5, 6, 8, 10, 11]);
});

test('agrees with the plain recurrence at every capacity', () => {
  const valuesArbitrary = fc.array(fc.nat(100), { minLength: 4, maxLength: 4 });
  fc.assert(
    fc.property(smallInstanceArbitrary, valuesArbitrary, (instance, values) => {
      const expected = [];
      for (let space = 0; space <= instance.capacity; space++) {
        const options = instance.sizes.map((size, index) =>
          size <= space ? values[index] + expected[space - size] : 0,
        );
        expected.push(Math.max(...options));
      }
      const items = createKnapsackItems(instance, values);
      expect(runTaskSync(solveUnboundedKnapsack(items, instance.capacity))).toEqual(expected);
    }),
    PROPERTY_OPTIONS,
  );
});
