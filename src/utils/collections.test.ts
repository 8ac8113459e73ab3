import { groupBy, splitIntoPairs } from './collections';

test('groups items in order of first occurrence', () => {
  const groups = groupBy(['S1', 'D1', 'S2'], (label) => label[0]);
  expect([...groups]).toEqual([
    ['S', ['S1', 'S2']],
    ['D', ['D1']],
  ]);
});

test('leaves the last of an odd count of items in a row of its own', () => {
  expect(splitIntoPairs([1, 2, 3])).toEqual([[1, 2], [3]]);
});
