import * as fc from 'fast-check';

import {
  PROPERTY_OPTIONS,
  runTaskSync,
  smallInstanceArbitrary,
} from '../../../../dev/testing/binPacking';
import { solveBoundedKnapsack } from './boundedKnapsack';
import { createKnapsackItems } from './knapsackItems';
import { solveUnboundedKnapsack } from './unboundedKnapsack';

const INSTANCE = { capacity: 100, sizes: [50, 30, 20], demands: [2, 1, 1] };
const VALUES = [60, 31, 20];

function solveWithItem(instance, values, requiredIndex, overrides = {}) {
  const items = createKnapsackItems(instance, values);
  return solveBoundedKnapsack(items, {
    capacity: instance.capacity,
    requiredItem: items.find(({ index }) => index === requiredIndex),
    minValue: 0,
    minSize: Math.min(...instance.sizes),
    workLimit: Infinity,
    ...overrides,
  });
}

function findMaxValue(instance, values, index = 0, space = instance.capacity) {
  if (space < 0) return -Infinity;
  if (index === instance.sizes.length) return 0;
  let maxValue = -Infinity;
  for (let count = index === 0 ? 1 : 0; count <= instance.demands[index]; count++) {
    const restValue = findMaxValue(
      instance,
      values,
      index + 1,
      space - count * instance.sizes[index],
    );
    maxValue = Math.max(maxValue, count * values[index] + restValue);
  }
  return maxValue;
}

test('includes the required item although a better pattern lacks it', () => {
  expect(solveWithItem(INSTANCE, VALUES, 2).pattern).toEqual([
    { index: 0, count: 1 },
    { index: 1, count: 1 },
    { index: 2, count: 1 },
  ]);
});

test('lists further copies of the required item in one entry', () => {
  expect(solveWithItem(INSTANCE, VALUES, 0).pattern).toEqual([{ index: 0, count: 2 }]);
});

test('returns no pattern when none reaches minValue', () => {
  expect(solveWithItem(INSTANCE, VALUES, 0, { minValue: 121 }).pattern).toBeNull();
});

test('is not exact when it stops at workLimit', () => {
  expect(solveWithItem(INSTANCE, VALUES, 2, { workLimit: 1 }).isExact).toBe(false);
});

test('agrees with enumeration, with and without upper bounds', () => {
  const valuesArbitrary = fc.array(fc.integer({ min: 1, max: 100 }), {
    minLength: 4,
    maxLength: 4,
  });
  fc.assert(
    fc.property(
      smallInstanceArbitrary,
      valuesArbitrary,
      fc.boolean(),
      (instance, values, hasBounds) => {
        const items = createKnapsackItems(instance, values);
        const upperBounds = hasBounds
          ? runTaskSync(solveUnboundedKnapsack(items, instance.capacity))
          : undefined;
        expect(solveWithItem(instance, values, 0, { upperBounds }).value).toBe(
          findMaxValue(instance, values),
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});
