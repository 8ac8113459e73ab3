import { optimizeCutsCached } from '.';

const STOCK = { stockLengthMm: 6000, kerfMm: 5, endTrimMm: 0 };
const LONG = { lengthMm: 2000, pieceCount: 1 };
const SHORT = { lengthMm: 900, pieceCount: 1 };

test('reuses the result for the same lengths in another order and grouping', async () => {
  const first = await optimizeCutsCached([{ ...LONG, pieceCount: 2 }, SHORT], STOCK);

  expect(await optimizeCutsCached([SHORT, LONG, LONG], STOCK)).toBe(first);
});

test('searches again for another kerf', async () => {
  const pieces = [{ lengthMm: 1995, pieceCount: 3 }];
  await optimizeCutsCached(pieces, STOCK);

  const result = await optimizeCutsCached(pieces, { ...STOCK, kerfMm: 10 });

  expect(result.patterns).toHaveLength(2);
});

test('flags every piece when the end trim exceeds the stock', async () => {
  const stock = { ...STOCK, stockLengthMm: 400, endTrimMm: 500 };

  expect((await optimizeCutsCached([SHORT], stock)).oversizePieces).toEqual([SHORT]);
});
