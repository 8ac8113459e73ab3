import * as fc from 'fast-check';

import { buildProject } from '../../../../dev/testing/factories';
import { calculateProfit, calculateProfitAfterPurchase, calculateProjectTotals } from '.';

function calculateTotals(subtotal, project = {}, vatPct = 8) {
  return calculateProjectTotals({ subtotal, project: buildProject(project), vatPct });
}

const TRANSPORT = [{ label: 'Transport', amount: 500_000 }];

test('adds no VAT while the toggle is off', () => {
  expect(calculateTotals(12_000_000)).toMatchObject({ vatPct: null, total: 12_000_000 });
});

test('rounds VAT once over all lines', () => {
  expect(calculateTotals(3 * 1_000_006, { vatOn: true })).toMatchObject({
    vatAmount: 240_001,
    total: 3_240_019,
  });
});

test('taxes the lines plus extra charges less the discount', () => {
  const discount = { mode: 'amount', value: 1_500_000 };
  expect(
    calculateTotals(12_000_000, { vatOn: true, discount, extraCharges: TRANSPORT }),
  ).toMatchObject({
    vatAmount: 880_000,
    total: 11_880_000,
  });
});

test('takes a percent discount from the lines and the extra charges', () => {
  const discount = { mode: 'percent', value: 2.5 };
  expect(calculateTotals(9_500_000, { discount, extraCharges: TRANSPORT }).discountAmount).toBe(
    250_000,
  );
});

test('never discounts below zero', () => {
  expect(calculateTotals(300_000, { discount: { mode: 'amount', value: 500_000 } }).total).toBe(0);
});

test('derives the discount and VAT from an agreed total', () => {
  const discount = { mode: 'agreedTotal', value: 20_000_000 };
  expect(calculateTotals(19_000_000, { vatOn: true, discount })).toMatchObject({
    discountAmount: 19_000_000 - 18_518_519,
    vatAmount: 1_481_481,
    total: 20_000_000,
  });
});

test('gives a negative discount for an agreed total above the listed amount', () => {
  const discount = { mode: 'agreedTotal', value: 1_100_000 };
  expect(calculateTotals(1_000_000, { discount }).discountAmount).toBe(-100_000);
});

test('has no totals without a subtotal', () => {
  expect(calculateTotals(null)).toBeNull();
});

test('has no totals when VAT takes them past the amount limit', () => {
  expect(calculateTotals(1e15).total).toBe(1e15);
  expect(calculateTotals(1e15, { vatOn: true })).toBeNull();
});

test('meets any agreed total exactly, with rows that add up', () => {
  const amount = fc.integer({ min: 0, max: 1e14 });
  fc.assert(
    fc.property(
      amount,
      amount,
      fc.nat(10_000),
      fc.boolean(),
      (subtotal, value, basisPoints, vatOn) => {
        const discount = { mode: 'agreedTotal', value };
        const totals = calculateTotals(subtotal, { vatOn, discount }, basisPoints / 100);
        expect(totals.total).toBe(value);
        expect(subtotal - totals.discountAmount + totals.vatAmount).toBe(value);
        expect(totals.vatAmount).toBeGreaterThanOrEqual(0);
      },
    ),
    { seed: 2 },
  );
});

describe('profit', () => {
  const components = {
    profiles: 5_000_000,
    glass: 2_000_000,
    accessories: 2_000_000,
    labour: 1_000_000,
  };
  const totals = calculateTotals(12_000_000, {
    vatOn: true,
    discount: { mode: 'amount', value: 300_000 },
    extraCharges: TRANSPORT,
  });

  test('falls by the discount, and leaves out VAT and extra charges', () => {
    expect(calculateProfit({ pricing: { components }, totals })).toBe(1_700_000);
  });

  test('after purchase replaces the cost of the profiles by that of whole bars', () => {
    expect(
      calculateProfitAfterPurchase({ pricing: { components }, totals, purchaseCost: 7_000_000 }),
    ).toBe(-300_000);
  });

  test('is unknown while a cost is missing', () => {
    expect(
      calculateProfit({ pricing: { components: { ...components, glass: null } }, totals }),
    ).toBeNull();
  });
});
