import * as fc from 'fast-check';

import { catchFormulaError, evaluateLengthMm, FormulaError } from '.';

const OPTIONS = { seed: 20, numRuns: 2000 };
const FRAGMENTS =
  'W h P X 0 7 60 0,35 1.200 . , ; + - − * × / ÷ ( ) < >= = min( if( floor( đ'.split(' ');

const text = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 600 }),
  fc.array(fc.constantFrom(...FRAGMENTS, ' '), { maxLength: 12 }).map((parts) => parts.join('')),
  fc
    .array(fc.constantFrom(...FRAGMENTS), { maxLength: 300, size: 'max' })
    .map((parts) => parts.join('')),
);

it('gives any text an integer or a formula error at a position inside it', () => {
  fc.assert(
    fc.property(text, (expression) => {
      const outcome = catchFormulaError(() =>
        evaluateLengthMm(expression, { W: 1200, H: 9, P: 1 }),
      );
      return outcome instanceof FormulaError
        ? expression.startsWith(outcome.text, outcome.position)
        : Number.isSafeInteger(outcome);
    }),
    OPTIONS,
  );
});

it('agrees with integer arithmetic on a deduction, a division and an allowance', () => {
  const sizeMm = fc.integer({ min: 200, max: 6000 });
  fc.assert(
    fc.property(sizeMm, fc.nat(199), fc.integer({ min: 1, max: 12 }), fc.nat(99), (W, a, P, b) => {
      const expectedMm = Math.floor((2 * (W - a) + P) / (2 * P)) + b;
      return evaluateLengthMm(`(W-${a})/P+${b}`, { W, P }) === expectedMm;
    }),
    OPTIONS,
  );
});

it('agrees with integer arithmetic on a two-decimal factor', () => {
  fc.assert(
    fc.property(fc.integer({ min: 200, max: 6000 }), fc.integer({ min: 10, max: 99 }), (W, pct) => {
      return evaluateLengthMm(`W×0,${pct}`, { W }) === Math.floor((W * pct + 50) / 100);
    }),
    OPTIONS,
  );
});
