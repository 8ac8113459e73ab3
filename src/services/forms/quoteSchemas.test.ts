import { createDiscountSchema } from './quoteSchemas';

const NO_DISCOUNT = { amount: '', percent: '', agreedTotal: '' };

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
