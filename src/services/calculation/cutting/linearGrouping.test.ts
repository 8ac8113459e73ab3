import { runTaskSync } from '../../../../dev/testing/binPacking';
import { groupItems, removeEmptyItems, restrictPatterns, toParentPattern } from './linearGrouping';

const INSTANCE = { capacity: 100, sizes: [61, 60, 45, 31, 30], demands: [1, 2, 0, 3, 4] };

test('rounds neighboring sizes up to the larger one', () => {
  expect(runTaskSync(groupItems(INSTANCE, 2))).toEqual({
    instance: { capacity: 100, sizes: [61, 31], demands: [3, 7] },
    parentIndexes: [0, 3],
  });
});

test('keeps every demanded size when they are within the limit', () => {
  expect(runTaskSync(groupItems(INSTANCE, 4)).instance.sizes).toEqual([61, 60, 31, 30]);
});

test('maps a pattern back to the indexes of the parent', () => {
  expect(toParentPattern(removeEmptyItems(INSTANCE), [{ index: 2, count: 3 }])).toEqual([
    { index: 3, count: 3 },
  ]);
});

test('restricts a pattern to the remaining items and demands', () => {
  const pattern = [
    { index: 2, count: 1 },
    { index: 3, count: 5 },
  ];
  expect(restrictPatterns(removeEmptyItems(INSTANCE), [pattern])).toEqual([
    [{ index: 2, count: 3 }],
  ]);
});
