import { z } from 'zod';

import type { DoorSpec, Language, PriceOverride } from '../api/records';
import {
  allowBlank,
  createDecimalSchema,
  createIntegerSchema,
  createLengthSchema,
  createMoneySchema,
  createTextSchema,
  formatFieldNumber,
} from '../forms';
import { MAX_DOOR_QUANTITY, MAX_DOOR_SIZE_MM, MAX_NOTE_LENGTH } from '../limits';

export const PRICE_MODES = ['margin', 'perSet', 'perM2'] as const;

const MAX_DOOR_AREA_M2 = (MAX_DOOR_SIZE_MM / 1000) ** 2;

// calculateDoor checks the ranges, so that a range error and its part errors show together.
const sizeSchema = createLengthSchema({ min: 0, max: Number.MAX_SAFE_INTEGER });

export const doorSizesSchema = z.object({
  widthMm: sizeSchema,
  heightMm: sizeSchema,
  /** A blank parameter takes the model's default. */
  parameters: z.record(z.string(), allowBlank(sizeSchema)).transform((parameters) => {
    const entries = Object.entries(parameters);
    return Object.fromEntries(
      entries.filter((entry): entry is [string, number] => entry[1] !== null),
    );
  }),
});

export const quantitySchema = createIntegerSchema({ min: 1, max: MAX_DOOR_QUANTITY });

export const priceOverrideSchema = z
  .discriminatedUnion('mode', [
    z.object({ mode: z.literal('margin'), amount: z.string(), minAreaM2: z.string() }),
    z.object({ mode: z.literal('perSet'), amount: createMoneySchema(), minAreaM2: z.string() }),
    z.object({
      mode: z.literal('perM2'),
      amount: createMoneySchema(),
      minAreaM2: allowBlank(createDecimalSchema({ max: MAX_DOOR_AREA_M2, maxDecimals: 2 })),
    }),
  ])
  .transform((price): PriceOverride | null => {
    if (price.mode === 'margin') return null;
    const minAreaM2 = price.mode === 'perM2' ? (price.minAreaM2 ?? 0) : 0;
    return { mode: price.mode, amount: price.amount, minAreaM2 };
  });

export const doorChoicesSchema = z.object({
  modelId: z.string(),
  glassTypeId: z.string().nullable(),
  color: z.string(),
  accessorySetId: z.string().nullable(),
  hingeSide: z.enum(['left', 'right']),
  opensInward: z.boolean(),
});

export const doorFormSchema = z.object({
  ...doorSizesSchema.shape,
  ...doorChoicesSchema.shape,
  qty: quantitySchema,
  label: createTextSchema({ isRequired: true }),
  note: createTextSchema({ maxLength: MAX_NOTE_LENGTH }),
  priceOverride: priceOverrideSchema,
});

export type DoorFormValues = z.input<typeof doorFormSchema>;
export type DoorFields = z.output<typeof doorFormSchema>;

export function toFormValues(door: DoorSpec, language: Language): DoorFormValues {
  const { priceOverride } = door;
  const parameterEntries = Object.entries(door.parameters);
  return {
    ...doorChoicesSchema.parse(door),
    widthMm: String(door.widthMm),
    heightMm: String(door.heightMm),
    parameters: Object.fromEntries(parameterEntries.map(([name, value]) => [name, String(value)])),
    qty: String(door.qty),
    label: door.label,
    note: door.note,
    priceOverride: {
      mode: priceOverride?.mode ?? 'margin',
      amount: formatFieldNumber('money', priceOverride?.amount ?? null, language),
      minAreaM2: formatFieldNumber('decimal', priceOverride?.minAreaM2 || null, language),
    },
  };
}
