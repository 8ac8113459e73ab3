import * as fc from 'fast-check';

import { formatInteger, formatMoney, formatPlainDecimal } from './formatNumber';
import { parseDecimal, parseLengthMm, parseMoney } from './parseNumber';

const language = fc.constantFrom('vi', 'en');

describe('parseMoney', () => {
  it.each(['85000', '85.000', '85,000', '85 000', '85000đ', '85.000 ₫', ' 85.000 VNĐ '])(
    'reads "%s" as 85000',
    (text) => {
      expect(parseMoney(text)).toBe(85_000);
    },
  );

  it.each(['85,5', '-1', 'abc', '', 'đ', '0.125', '1.000,000', '1.00.000', '1e3', '85k'])(
    'refuses "%s"',
    (text) => {
      expect(parseMoney(text)).toBeNull();
    },
  );

  it('reads back every formatted amount', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 1e15 }), language, (amount, code) => {
        expect(parseMoney(formatMoney(amount, code))).toBe(amount);
      }),
      { seed: 1 },
    );
  });
});

describe('parseLengthMm', () => {
  it.each(['1200', '1.200', '1,200', '1200 mm', '1200MM'])('reads "%s" as 1200', (text) => {
    expect(parseLengthMm(text)).toBe(1200);
  });

  it.each(['1,2', '1.20', '1200.5', '120 cm', '1m2', '-5', ''])('refuses "%s"', (text) => {
    expect(parseLengthMm(text)).toBeNull();
  });

  it('reads back every formatted length', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 12_000 }), language, (lengthMm, code) => {
        expect(parseLengthMm(formatInteger(lengthMm, code))).toBe(lengthMm);
      }),
      { seed: 1 },
    );
  });
});

describe('pasted text', () => {
  it('may hold full-width digits and separators', () => {
    expect(parseLengthMm('１．２００ ｍｍ')).toBe(1200);
  });

  it('may hold invisible direction marks', () => {
    expect(parseMoney('\u202a85.000 ₫\u202c')).toBe(85_000);
  });

  it('never has a superscript read as a digit', () => {
    expect(parseLengthMm('120²')).toBeNull();
  });
});

describe('parseDecimal', () => {
  it.each([
    ['1,257', 1.257],
    ['1.257', 1.257],
    [',5', 0.5],
    ['8 %', 8],
    ['3,6 m²', 3.6],
    ['−2,5', -2.5],
    ['-0', 0],
  ])('reads "%s" as %d', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  it.each(['', '.', '1,2,3', '1.234,5', '1e3', 'abc', '9'.repeat(400)])('refuses "%s"', (text) => {
    expect(parseDecimal(text)).toBeNull();
  });

  it('reads back every plain decimal', () => {
    fc.assert(
      fc.property(fc.integer({ min: -1e7, max: 1e7 }), language, (thousandths, code) => {
        expect(parseDecimal(formatPlainDecimal(thousandths / 1000, code))).toBe(thousandths / 1000);
      }),
      { seed: 1 },
    );
  });
});
