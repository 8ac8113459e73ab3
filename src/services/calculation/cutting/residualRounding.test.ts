import { runTaskSync } from '../../../../dev/testing/binPacking';
import { roundPacking, roundSinglePattern } from './residualRounding';

const LARGE_PAIR = [{ index: 0, count: 2 }];
const SMALL_TRIPLE = [{ index: 1, count: 3 }];

test('fixes the whole bins and leaves the fractions', () => {
  const fractional = [{ pattern: LARGE_PAIR, binCount: 4.5 }];
  expect(runTaskSync(roundPacking(fractional, [9]))).toEqual({
    packing: [{ pattern: LARGE_PAIR, binCount: 4 }],
    remaining: [1],
  });
});

test('gives a slot to a smaller item when its own is used up', () => {
  const fractional = [{ pattern: LARGE_PAIR, binCount: 2 }];
  expect(runTaskSync(roundPacking(fractional, [3, 1])).packing).toEqual([
    { pattern: LARGE_PAIR, binCount: 1 },
    {
      pattern: [
        { index: 0, count: 1 },
        { index: 1, count: 1 },
      ],
      binCount: 1,
    },
  ]);
});

test('rounds the largest fraction up when no bin is whole', () => {
  const fractional = [
    { pattern: LARGE_PAIR, binCount: 0.3 },
    { pattern: SMALL_TRIPLE, binCount: 0.4 },
  ];
  expect(runTaskSync(roundPacking(fractional, [2, 3])).packing).toEqual([
    { pattern: SMALL_TRIPLE, binCount: 1 },
  ]);
});

test('rounds up the pattern of the given rank and leaves a bin of the others open', () => {
  const fractional = [
    { pattern: LARGE_PAIR, binCount: 4.5 },
    { pattern: SMALL_TRIPLE, binCount: 1.4 },
  ];
  expect(runTaskSync(roundSinglePattern(fractional, [9, 6], 1)).packing).toEqual([
    { pattern: LARGE_PAIR, binCount: 3 },
    { pattern: SMALL_TRIPLE, binCount: 2 },
  ]);
});
