import { formatAmountInWords } from './formatAmountInWords';

it.each([
  [523_056, 'Năm trăm hai mươi ba nghìn không trăm năm mươi sáu đồng'],
  [41_040_000, 'Bốn mươi mốt triệu không trăm bốn mươi nghìn đồng'],
  [0, 'Không đồng'],
  [5, 'Năm đồng'],
  [11, 'Mười một đồng'],
  [15, 'Mười lăm đồng'],
  [105, 'Một trăm linh năm đồng'],
  [1_000_001, 'Một triệu không trăm linh một đồng'],
  [12_947_040_000, 'Mười hai tỷ chín trăm bốn mươi bảy triệu không trăm bốn mươi nghìn đồng'],
  [2_025_000_000_000, 'Hai nghìn không trăm hai mươi lăm tỷ đồng'],
  [1e15, 'Một triệu tỷ đồng'],
])('spells %d', (amount, expected) => {
  expect(formatAmountInWords(amount)).toBe(expected);
});

it('refuses a fraction of a đồng', () => {
  expect(() => formatAmountInWords(1.5)).toThrow(RangeError);
});
