import { z } from 'zod';

import {
  createIntegerSchema,
  createLengthSchema,
  createMoneySchema,
  createPercentSchema,
  createTextSchema,
} from '../forms';
import { MAX_END_TRIM_MM, MAX_KERF_MM, MAX_NOTE_LENGTH } from '../limits';

const MAX_VALIDITY_DAYS = 365;
const noteSchema = createTextSchema({ maxLength: MAX_NOTE_LENGTH });
const nameSchema = createTextSchema({ isRequired: true });
const kerfSchema = createLengthSchema({ min: 0, max: MAX_KERF_MM });

export const newWorkshopSchema = z.object({ name: nameSchema, kerfMm: kerfSchema });

export const detailsSchema = z.object({
  name: nameSchema,
  address: noteSchema,
  phone: createTextSchema(),
  logoUri: z.string().nullable(),
});

export const cuttingSchema = z.object({
  kerfMm: kerfSchema,
  endTrimMm: createLengthSchema({ min: 0, max: MAX_END_TRIM_MM }),
});

export const pricingSchema = z.object({
  defaultMarginPct: createPercentSchema(),
  labourPerM2: createMoneySchema(),
  wastePct: createPercentSchema(),
  vatPct: createPercentSchema({ max: 100 }),
});

export const quoteTermsSchema = z.object({
  quoteValidityDays: createIntegerSchema({ min: 1, max: MAX_VALIDITY_DAYS }),
  quoteTerms: noteSchema,
  bankDetails: noteSchema,
});
