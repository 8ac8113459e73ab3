import { createDiscountSchema, doorPriceSchema } from './quoteSchemas';

const NO_DISCOUNT = { amount: '', percent: '', agreedTotal: '' };
const NO_PRICE = { perSet: '', perM2: '', minAreaM2: '' };

test('reads only the field of the chosen discount mode', () => {
  const values = { ...NO_DISCOUNT, mode: 'percent', percent: '2,5', amount: 'abc' };
  expect(createDiscountSchema(1000).parse(values)).toEqual({ mode: 'percent', value: 2.5 });
});

test.each([
  ['amount', '1.001'],
  ['percent', '101'],
  ['agreedTotal', '-1'],
])('refuses the %s discount %s at its own field', (mode, text) => {
  const { error } = createDiscountSchema(1000).safeParse({ ...NO_DISCOUNT, mode, [mode]: text });
  expect(error.issues.map((issue) => issue.path)).toEqual([[mode]]);
});

test('reads a blank minimum area as none', () => {
  expect(doorPriceSchema.parse({ ...NO_PRICE, mode: 'perM2', perM2: '2.600.000' })).toEqual({
    priceOverride: { mode: 'perM2', amount: 2_600_000, minAreaM2: 0 },
  });
});

test('removes the override when the door returns to the margin', () => {
  expect(doorPriceSchema.parse({ ...NO_PRICE, mode: 'margin', perSet: '900000' })).toEqual({
    priceOverride: null,
  });
});
