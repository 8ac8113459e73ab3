import * as fc from 'fast-check';

import { createI18n } from '../i18n/i18n';
import {
  allowBlank,
  createDecimalSchema,
  createEmailSchema,
  createLengthSchema,
  createMeasureSchema,
  createMoneySchema,
  createPercentSchema,
  createTextSchema,
  formatFieldNumber,
  translateFieldError,
} from '.';

const { t } = createI18n('en');
const lengthSchema = createLengthSchema({ min: 200, max: 6000 });

function getErrorText(schema, text) {
  return translateFieldError(schema.safeParse(text).error.issues[0].message, t, String);
}

it.each([
  ['85.000 ₫', createMoneySchema(), 85_000],
  ['1.200', lengthSchema, 1200],
  ['1,257', createDecimalSchema(), 1.257],
  ['0,125', createMeasureSchema(), 0.125],
  ['12,5%', createPercentSchema(), 12.5],
  [' An@Example.com ', createEmailSchema(), 'an@example.com'],
])('parses %j', (text, schema, expected) => {
  expect(schema.parse(text)).toBe(expected);
});

it.each([
  ['', lengthSchema, 'Required'],
  ['1,2', lengthSchema, 'Enter millimetres, such as 1200'],
  ['6500', lengthSchema, 'Enter 200 to 6000'],
  ['85,5', createMoneySchema(), 'Enter a whole amount, such as 85,000'],
  ['1000000000000001', createMoneySchema(), 'Enter 0 to 1000000000000000'],
  ['1,2345', createDecimalSchema(), 'Use at most 3 decimal places'],
  ['50.000', createPercentSchema({ max: 100 }), 'Unclear: type 50000 or 50'],
  ['1.200', createMeasureSchema(), 'Unclear: type 1200 or 1.2'],
  ['-1,125', createMeasureSchema({ min: -5000 }), 'Unclear: type -1125 or -1,1250'],
  ['-5', createPercentSchema(), 'Enter 0 to 1000'],
  ['abc', allowBlank(createMoneySchema()), 'Enter a whole amount, such as 85,000'],
  ['   ', createTextSchema({ isRequired: true }), 'Required'],
  ['abcd', createTextSchema({ maxLength: 3 }), 'Use at most 3 characters'],
])('names why %j is refused', (text, schema, expected) => {
  expect(getErrorText(schema, text)).toBe(expected);
});

it('parses a blank optional number as null, not 0', () => {
  expect(allowBlank(createMoneySchema()).parse('  ')).toBeNull();
});

it('stores text as NFC', () => {
  expect(createTextSchema().parse('Cửa đi'.normalize('NFD'))).toBe('Cửa đi');
});

it('reads back every amount that a field shows', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 1e15 }),
      fc.constantFrom('vi', 'en'),
      (amount, language) => {
        expect(createMoneySchema().parse(formatFieldNumber('money', amount, language))).toBe(
          amount,
        );
      },
    ),
    { seed: 1 },
  );
});

it('reads back every decimal that a field shows', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 1e8 }),
      fc.constantFrom('vi', 'en'),
      (thousandths, language) => {
        const value = thousandths / 1000;
        expect(createDecimalSchema().parse(formatFieldNumber('decimal', value, language))).toBe(
          value,
        );
      },
    ),
    { seed: 1 },
  );
});

it('reads back a measure whose three decimals look like thousands', () => {
  expect(createMeasureSchema().parse(formatFieldNumber('measure', 1.125, 'vi'))).toBe(1.125);
});

it.each([
  ['NUL', 'Nhà\0 A', 'Nhà A'],
  ['a control character that the server trims', 'Nhà A\x85', 'Nhà A'],
  ['half of an emoji', 'Nhà A \ud83d', 'Nhà A'],
])('removes %s from text', (_description, text, expected) => {
  expect(createTextSchema().parse(text)).toBe(expected);
});

it('keeps emoji and line breaks in text', () => {
  expect(createTextSchema().parse('Nhà A 🏠\nTầng 2')).toBe('Nhà A 🏠\nTầng 2');
});

it('accepts an amount of 10¹⁵', () => {
  expect(createMoneySchema().parse('1.000.000.000.000.000')).toBe(1e15);
});

it('refuses an amount past 10¹⁵, and names the limit', () => {
  expect(getErrorText(createMoneySchema(), '1.000.000.000.000.001')).toContain('1000000000000000');
});
