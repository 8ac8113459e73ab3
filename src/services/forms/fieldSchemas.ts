import { z } from 'zod';

import {
  hasThousandsGrouping,
  parseDecimal,
  removeUnprintableCharacters,
  toFraction,
} from '../../utils';
import {
  MAX_AMOUNT_VND,
  MAX_MARKUP_PCT,
  MAX_MEASURE_DECIMALS,
  MAX_NAME_LENGTH,
  MAX_PERCENT_DECIMALS,
} from '../limits';
import { createFieldError } from './fieldError';
import { formatFieldNumber, parseFieldNumber, type NumberKind } from './numberKinds';

const MAX_MEASURE = 100_000;

interface Range {
  min: number;
  max: number;
}
type NumberRules = Range & { maxDecimals?: number };
type NumberSchema = z.ZodType<number, string>;

function findNumberError(value: number, { min, max, maxDecimals = 0 }: NumberRules): string | null {
  if (value < min || value > max) return createFieldError('common.validation.range', { min, max });
  const hasExcessDecimals = toFraction(value).mul(10 ** maxDecimals).d !== 1n;
  return hasExcessDecimals
    ? createFieldError('common.validation.decimals', { max: maxDecimals })
    : null;
}

function createParseError(kind: NumberKind, text: string): string {
  if (text.trim() === '') return createFieldError('common.validation.required');
  const value = parseDecimal(text);
  const isAmbiguous = (kind === 'measure' || kind === 'percent') && hasThousandsGrouping(text);
  if (value === null || !isAmbiguous) {
    return createFieldError(`common.validation.${kind === 'measure' ? 'decimal' : kind}`);
  }
  return createFieldError('common.validation.ambiguous', {
    whole: String(Math.round(value * 1000)),
    decimal: formatFieldNumber('measure', value, text.includes(',') ? 'vi' : 'en'),
  });
}

function createNumberSchema(kind: NumberKind, rules: NumberRules): NumberSchema {
  return z.string().transform((text, context) => {
    const value = parseFieldNumber(kind, text);
    if (value === null) {
      context.addIssue(createParseError(kind, text));
      return z.NEVER;
    }
    const error = findNumberError(value, rules);
    if (error) context.addIssue(error);
    return value;
  });
}

export function createMoneySchema({
  min = 0,
  max = MAX_AMOUNT_VND,
}: Partial<Range> = {}): NumberSchema {
  return createNumberSchema('money', { min, max });
}

export function createLengthSchema(range: Range): NumberSchema {
  return createNumberSchema('length', range);
}

export function createIntegerSchema(range: Range): NumberSchema {
  return createNumberSchema('integer', range);
}

export function createDecimalSchema({
  min = 0,
  max = MAX_MEASURE,
  maxDecimals = MAX_MEASURE_DECIMALS,
}: Partial<NumberRules> = {}): NumberSchema {
  return createNumberSchema('decimal', { min, max, maxDecimals });
}

export function createMeasureSchema({
  min = 0,
  max = MAX_MEASURE,
}: Partial<Range> = {}): NumberSchema {
  return createNumberSchema('measure', { min, max, maxDecimals: MAX_MEASURE_DECIMALS });
}

export function createPercentSchema({
  min = 0,
  max = MAX_MARKUP_PCT,
}: Partial<Range> = {}): NumberSchema {
  return createNumberSchema('percent', { min, max, maxDecimals: MAX_PERCENT_DECIMALS });
}

/** Parses blank text as null, because a missing value is not 0. */
export function allowBlank(schema: NumberSchema): z.ZodType<number | null, string> {
  return z
    .string()
    .transform((text) => (text.trim() === '' ? null : text))
    .pipe(schema.nullable());
}

/** Gives the text as the server stores it: printable, trimmed and in NFC. */
export function createTextSchema({
  isRequired = false,
  maxLength = MAX_NAME_LENGTH,
} = {}): z.ZodString {
  return z
    .string()
    .overwrite(removeUnprintableCharacters)
    .trim()
    .normalize('NFC')
    .min(isRequired ? 1 : 0, createFieldError('common.validation.required'))
    .max(maxLength, createFieldError('common.validation.tooLong', { max: maxLength }));
}

export function createEmailSchema(): z.ZodType<string, string> {
  return createTextSchema({ isRequired: true })
    .toLowerCase()
    .pipe(z.email(createFieldError('common.validation.email')));
}
