import { z } from 'zod';

import { normalizeSearchText } from '../../utils';
import {
  allowBlank,
  createDecimalSchema,
  createFieldError,
  createLengthSchema,
  createMoneySchema,
  createTextSchema,
} from '../forms';
import { MAX_STOCK_LENGTH_MM } from '../limits';
import {
  fillPrices,
  listMissingPrices,
  type MissingPrice,
  type PriceValues,
} from './missingPrices';
import type { ImportPreview, SystemFile } from './systemFile';

/** Refuses a stock length that was typed in centimetres. */
const MIN_STOCK_LENGTH_MM = 1000;

export type PriceTexts = Record<string, string>;

export interface ImportTexts {
  name: string;
  stockLengthMm: string;
  prices: PriceTexts;
}

export interface ImportValues {
  name: string;
  /** Null keeps each profile's own stock length. */
  stockLengthMm: number | null;
  prices: PriceValues;
}

export function createPricesSchema(prices: MissingPrice[]): z.ZodType<PriceValues, PriceTexts> {
  return z.object(
    Object.fromEntries(
      prices.map(({ key, kind }) => [
        key,
        allowBlank(kind === 'weight' ? createDecimalSchema({ min: 0.001 }) : createMoneySchema()),
      ]),
    ),
  );
}

export function createBlankPriceTexts(prices: MissingPrice[]): PriceTexts {
  return Object.fromEntries(prices.map(({ key }) => [key, '']));
}

export function isSameName(firstName: string, secondName: string): boolean {
  return normalizeSearchText(firstName) === normalizeSearchText(secondName);
}

export function createImportSchema(
  prices: MissingPrice[],
  takenNames: string[],
): z.ZodType<ImportValues, ImportTexts> {
  return z.object({
    name: createTextSchema({ isRequired: true }).refine(
      (name) => !takenNames.some((takenName) => isSameName(name, takenName)),
      createFieldError('library.form.nameTaken'),
    ),
    stockLengthMm: allowBlank(
      createLengthSchema({ min: MIN_STOCK_LENGTH_MM, max: MAX_STOCK_LENGTH_MM }),
    ),
    prices: createPricesSchema(prices),
  });
}

/** The prices that neither the file nor the workshop has. */
export function listImportPrices({ file, pricedIds }: ImportPreview): MissingPrice[] {
  return listMissingPrices(file).filter(({ record }) => !pricedIds.includes(record.id));
}

/** Returns null unless every profile has the same stock length. */
export function getCommonStockLengthMm({ profiles }: SystemFile): number | null {
  const [lengthMm, ...otherLengthsMm] = new Set(profiles.map((item) => item.stockLengthMm));
  return otherLengthsMm.length === 0 ? (lengthMm ?? null) : null;
}

export function applyImportValues(file: SystemFile, values: ImportValues): SystemFile {
  const records = fillPrices(file, values.prices);
  return {
    ...file,
    ...records,
    system: { ...file.system, name: values.name, active: true },
    profiles: records.profiles.map((profile) => ({
      ...profile,
      stockLengthMm: values.stockLengthMm ?? profile.stockLengthMm,
    })),
  };
}
