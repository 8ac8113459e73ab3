/** The rules of the catalog's forms. Each schema takes typed text and gives record fields. */
import { z } from 'zod';

import { BUILT_IN_NAMES } from '../calculation/door';
import { FUNCTION_NAMES, isValidFormulaName } from '../calculation/formula';
import {
  allowBlank,
  createDecimalSchema,
  createFieldError,
  createLengthSchema,
  createMeasureSchema,
  createMoneySchema,
  createPercentSchema,
  createTextSchema,
} from '../forms';
import { MAX_NOTE_LENGTH, MAX_STOCK_LENGTH_MM, MIN_DOOR_SIZE_MM } from '../limits';

const MIN_MEASURE = 0.001;
const MAX_CONSTANT_MAGNITUDE = 10_000;
/** Calibration formulas define `measured`. */
const RESERVED_NAMES = [...BUILT_IN_NAMES, ...FUNCTION_NAMES, 'measured'];

export const nameSchema = createTextSchema({ isRequired: true });
const priceSchema = allowBlank(createMoneySchema());

function createUniqueNameSchema(takenNames: readonly string[]): z.ZodString {
  const takenKeys = new Set(takenNames.map((name) => name.toLowerCase()));
  return nameSchema.refine(
    (name) => !takenKeys.has(name.toLowerCase()),
    createFieldError('catalog.duplicateName'),
  );
}

/** The name of a constant, parameter or variable. */
export function createFormulaNameSchema(takenNames: readonly string[]): z.ZodString {
  return createUniqueNameSchema([...RESERVED_NAMES, ...takenNames]).refine(
    isValidFormulaName,
    createFieldError('catalog.constant.nameHint'),
  );
}

export const systemSchema = z.object({
  name: nameSchema,
  material: z.enum(['aluminum', 'upvc']),
  source: createTextSchema({ maxLength: MAX_NOTE_LENGTH }),
});

export const profileSchema = z.object({
  code: createTextSchema(),
  name: nameSchema,
  material: z.enum(['aluminum', 'upvc', 'steel']),
  stockLengthMm: createLengthSchema({ min: MIN_DOOR_SIZE_MM, max: MAX_STOCK_LENGTH_MM }),
  kgPerM: allowBlank(createDecimalSchema({ min: MIN_MEASURE, max: 100 })),
  priceMode: z.enum(['perKg', 'perBar']),
  price: priceSchema,
});

export const glassTypeSchema = z.object({
  name: nameSchema,
  thicknessMm: allowBlank(createDecimalSchema({ min: 1, max: 100 })),
  pricePerM2: priceSchema,
});

export const accessorySchema = z.object({
  name: nameSchema,
  unit: nameSchema,
  unitPrice: priceSchema,
});

export const accessorySetSchema = z.object({
  name: nameSchema,
  items: z
    .array(
      z.object({ accessoryId: z.string(), quantity: createMeasureSchema({ min: MIN_MEASURE }) }),
    )
    .min(1, createFieldError('catalog.accessorySet.itemsRequired')),
});

export function createColorSchema(
  takenNames: readonly string[],
): z.ZodType<{ name: string; surchargePct: number }, { name: string; surchargePct: string }> {
  return z.object({
    name: createUniqueNameSchema(takenNames),
    surchargePct: createPercentSchema(),
  });
}

export function createConstantSchema(
  takenNames: readonly string[],
): z.ZodType<
  { name: string; label: string; value: number | null },
  { name: string; label: string; value: string }
> {
  return z.object({
    name: createFormulaNameSchema(takenNames),
    label: nameSchema,
    value: allowBlank(
      createMeasureSchema({ min: -MAX_CONSTANT_MAGNITUDE, max: MAX_CONSTANT_MAGNITUDE }),
    ),
  });
}
