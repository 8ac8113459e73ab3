import { z } from 'zod';

import { compareText } from '../../utils';
import { doorChoicesSchema, type DoorFormValues } from './formSchema';

const typedValuesSchema: z.ZodType<DoorFormValues> = doorChoicesSchema.extend({
  widthMm: z.string(),
  heightMm: z.string(),
  parameters: z.record(z.string(), z.string()),
  qty: z.string(),
  label: z.string(),
  note: z.string(),
  priceOverride: z.object({
    mode: z.enum(['margin', 'perSet', 'perM2']),
    amount: z.string(),
    minAreaM2: z.string(),
  }),
});

/** A Door form as it was last typed, valid or not. */
export const doorDraftSchema = z.object({
  version: z.literal(1),
  /** Chosen before the first save, so that a draft that was in fact saved is recognized. */
  doorId: z.string(),
  /** The door's revision when the form first opened; null for a new door. */
  baseRevision: z.number().nullable(),
  initialValues: typedValuesSchema,
  values: typedValuesSchema,
});
export type DoorDraft = z.infer<typeof doorDraftSchema>;

/** A project has one draft of a new door, and one for each door being edited. */
export function getDraftKey(projectId: string, doorId = 'new'): string {
  return `doorDraft.${projectId}.${doorId}`;
}

function listComparedValues(values: DoorFormValues): unknown[] {
  const { parameters, priceOverride, ...plainValues } = values;
  const toSortedEntries = (record: object): unknown[] =>
    Object.entries(record)
      .filter(([, value]) => value !== '' && value !== undefined)
      .sort(([first], [second]) => compareText(first, second));
  // The amount's separators follow the language, which may have changed since the draft.
  const amount = priceOverride.amount.replace(/\D/g, '');
  const minAreaM2 = priceOverride.minAreaM2.replace(',', '.');
  return [plainValues, parameters, { ...priceOverride, amount, minAreaM2 }].map(toSortedEntries);
}

export function areFormValuesEqual(first: DoorFormValues, second: DoorFormValues): boolean {
  return JSON.stringify(listComparedValues(first)) === JSON.stringify(listComparedValues(second));
}
