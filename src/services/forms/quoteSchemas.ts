import { z } from 'zod';

import type { Discount, PriceOverride } from '../api/records';
import { createFieldError } from './fieldError';
import {
  allowBlank,
  createDecimalSchema,
  createMoneySchema,
  createPercentSchema,
  createTextSchema,
} from './fieldSchemas';

/** The area of the largest door. */
const MAX_MIN_AREA_M2 = 36;

export const marginSchema = z.object({ marginPct: createPercentSchema() });

export const extraChargeSchema = z.object({
  label: createTextSchema({ isRequired: true }),
  amount: createMoneySchema(),
});

/** Each mode has its own field, so that switching modes keeps what was typed. */
export type DiscountValues = { mode: Discount['mode'] } & Record<Discount['mode'], string>;

/** `listedAmount` is null while a price is missing; any amount is then accepted. */
export function createDiscountSchema(
  listedAmount: number | null,
): z.ZodType<Discount, DiscountValues> {
  const fields = z.object({ amount: z.string(), percent: z.string(), agreedTotal: z.string() });
  const amount = createMoneySchema().refine(
    (value) => listedAmount === null || value <= listedAmount,
    createFieldError('quote.discount.tooLarge', { max: listedAmount ?? 0 }),
  );
  return z
    .discriminatedUnion('mode', [
      fields.extend({ mode: z.literal('amount'), amount }),
      fields.extend({ mode: z.literal('percent'), percent: createPercentSchema({ max: 100 }) }),
      fields.extend({ mode: z.literal('agreedTotal'), agreedTotal: createMoneySchema() }),
    ])
    .transform((values) => ({ mode: values.mode, value: Number(values[values.mode]) }));
}

export interface DoorPriceValues {
  mode: 'margin' | PriceOverride['mode'];
  perSet: string;
  perM2: string;
  minAreaM2: string;
}

const doorPriceFields = z.object({ perSet: z.string(), perM2: z.string(), minAreaM2: z.string() });

/** Gives null for a door that is priced by the project's margin. */
export const doorPriceSchema: z.ZodType<{ priceOverride: PriceOverride | null }, DoorPriceValues> =
  z
    .discriminatedUnion('mode', [
      doorPriceFields.extend({ mode: z.literal('margin') }),
      doorPriceFields.extend({ mode: z.literal('perSet'), perSet: createMoneySchema() }),
      doorPriceFields.extend({
        mode: z.literal('perM2'),
        perM2: createMoneySchema(),
        minAreaM2: allowBlank(createDecimalSchema({ max: MAX_MIN_AREA_M2, maxDecimals: 2 })),
      }),
    ])
    .transform((values) => {
      if (values.mode === 'margin') return { priceOverride: null };
      return {
        priceOverride:
          values.mode === 'perSet'
            ? { mode: values.mode, amount: values.perSet, minAreaM2: 0 }
            : { mode: values.mode, amount: values.perM2, minAreaM2: values.minAreaM2 ?? 0 },
      };
    });
