import { z } from 'zod';

import type { Discount } from '../api/records';
import { priceOverrideSchema } from '../doors/formSchema';
import { createFieldError } from './fieldError';
import { createMoneySchema, createPercentSchema, createTextSchema } from './fieldSchemas';

export const marginSchema = z.object({ marginPct: createPercentSchema() });

export const extraChargeSchema = z.object({
  label: createTextSchema({ isRequired: true }),
  amount: createMoneySchema(),
});

/** Each mode has its own field, so that switching modes keeps what was typed. */
type DiscountValues = { mode: Discount['mode'] } & Record<Discount['mode'], string>;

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

export const doorPriceSchema = z.object({ priceOverride: priceOverrideSchema });
