import { z } from 'zod';

import { parseLengthMm } from '../../utils';
import type { DoorModelInput } from '../api/records';
import type { MeasurableConstant, SampleSize } from '../calculation/calibration';
import { getSizeRanges, type SizeRange } from '../calculation/door';
import { allowBlank, createLengthSchema } from '../forms';
import { MAX_STOCK_LENGTH_MM } from '../limits';

type TextsByName = Record<string, string>;

export interface SampleTexts {
  widthMm: string;
  heightMm: string;
  parameters: TextsByName;
  opensInward: boolean;
  measurements: TextsByName;
}

function createRangeSchema({ minMm, maxMm }: SizeRange): z.ZodType<number, string> {
  return createLengthSchema({ min: minMm, max: maxMm });
}

/** Parameters are required: a default `H1` would turn its own error into a deduction. */
function createSizeShape(model: DoorModelInput): {
  [Key in keyof SampleSize]: z.ZodType<SampleSize[Key], SampleTexts[Key]>;
} {
  const { width, height } = getSizeRanges(model);
  return {
    widthMm: createRangeSchema(width),
    heightMm: createRangeSchema(height),
    parameters: z.object(
      Object.fromEntries(model.parameters.map((item) => [item.name, createRangeSchema(item)])),
    ),
    opensInward: z.boolean(),
  };
}

export function createSampleSchema(
  model: DoorModelInput,
  constants: MeasurableConstant[],
): z.ZodType<SampleSize, SampleTexts> {
  const measurementSchema = allowBlank(createLengthSchema({ min: 1, max: MAX_STOCK_LENGTH_MM }));
  return z.object({
    ...createSizeShape(model),
    measurements: z.object(
      Object.fromEntries(constants.map(({ name }) => [name, measurementSchema])),
    ),
  });
}

export function createBlankSampleTexts(
  model: DoorModelInput,
  constants: MeasurableConstant[],
): SampleTexts {
  return {
    widthMm: '',
    heightMm: '',
    parameters: Object.fromEntries(model.parameters.map(({ name }) => [name, ''])),
    opensInward: false,
    measurements: Object.fromEntries(constants.map(({ name }) => [name, ''])),
  };
}

/** Returns null while the size is incomplete or out of the model's range. */
export function parseSampleSize(model: DoorModelInput, texts: SampleTexts): SampleSize | null {
  return z.object(createSizeShape(model)).safeParse(texts).data ?? null;
}

/** Leaves out the measurements that are blank or not lengths. */
export function parseMeasurementsMm(texts: TextsByName): Record<string, number> {
  return Object.fromEntries(
    Object.entries(texts).flatMap(([name, text]) => {
      const lengthMm = parseLengthMm(text);
      return lengthMm === null ? [] : [[name, lengthMm]];
    }),
  );
}
