/** The model editor's form: its rules, and its conversion from and to a model. */
import { z } from 'zod';

import { parseLengthMm, parseWholeNumber } from '../../utils';
import type {
  DoorModelInput,
  ModelLayout,
  ModelParameter,
  ModelVariable,
  PartRule,
} from '../api/records';
import { createFieldError, createIntegerSchema, createLengthSchema } from '../forms';
import { MAX_DOOR_SIZE_MM, MAX_PANELS_PER_MODEL, MIN_DOOR_SIZE_MM } from '../limits';
import { MODEL_TYPES } from './listing';
import { createFormulaNameSchema, nameSchema } from './schemas';

const BELOW_MINIMUM_ERROR = createFieldError('models.general.belowMinimum');
const doorSizeSchema = createLengthSchema({ min: MIN_DOOR_SIZE_MM, max: MAX_DOOR_SIZE_MM });
const parameterBoundSchema = createLengthSchema({ min: 0, max: MAX_DOOR_SIZE_MM });

/** Only presence is checked, so a formula may name a variable that is added afterwards. */
export const formulaSchema = z
  .string()
  .refine((expression) => expression.trim() !== '', createFieldError('formula.errors.empty'));

/** Parts, parameters and variables have forms of their own; `findModelProblems` checks formulas. */
export const modelSchema = z
  .object({
    name: nameSchema,
    systemId: z.string(),
    type: z.enum(MODEL_TYPES),
    panels: createIntegerSchema({ min: 1, max: MAX_PANELS_PER_MODEL }),
    minW: doorSizeSchema,
    maxW: doorSizeSchema,
    minH: doorSizeSchema,
    maxH: doorSizeSchema,
    imageUri: z.string().nullable(),
    defaultAccessorySetId: z.string().nullable(),
    layout: z.custom<ModelLayout>(),
    parameters: z.custom<ModelParameter[]>(),
    variables: z.custom<ModelVariable[]>(),
    rules: z.custom<PartRule[]>(),
  })
  .refine(({ minW, maxW }) => minW <= maxW, { path: ['maxW'], error: BELOW_MINIMUM_ERROR })
  .refine(({ minH, maxH }) => minH <= maxH, { path: ['maxH'], error: BELOW_MINIMUM_ERROR });
export type ModelFormValues = z.input<typeof modelSchema>;
export type ModelFormOutput = z.output<typeof modelSchema>;

export function toModelFormValues(model: DoorModelInput): ModelFormValues {
  return {
    name: model.name,
    systemId: model.systemId,
    type: model.type,
    imageUri: model.imageUri,
    defaultAccessorySetId: model.defaultAccessorySetId,
    layout: model.layout,
    parameters: model.parameters,
    variables: model.variables,
    rules: model.rules,
    panels: String(model.panels),
    minW: String(model.minW),
    maxW: String(model.maxW),
    minH: String(model.minH),
    maxH: String(model.maxH),
  };
}

/** The model as it is being typed, for previews. An unreadable number keeps its initial value. */
export function toPreviewModel(
  initialModel: DoorModelInput,
  values: ModelFormValues,
): DoorModelInput {
  const panels = parseWholeNumber(values.panels) || initialModel.panels;
  return {
    ...initialModel,
    ...values,
    panels: Math.min(panels, MAX_PANELS_PER_MODEL),
    minW: parseLengthMm(values.minW) ?? initialModel.minW,
    maxW: parseLengthMm(values.maxW) ?? initialModel.maxW,
    minH: parseLengthMm(values.minH) ?? initialModel.minH,
    maxH: parseLengthMm(values.maxH) ?? initialModel.maxH,
  };
}

export type RuleFormulaField = 'lengthExpr' | 'widthExpr' | 'heightExpr' | 'countExpr';

export const RULE_FORMULA_FIELDS: Record<PartRule['kind'], readonly RuleFormulaField[]> = {
  profile: ['lengthExpr', 'countExpr'],
  glass: ['widthExpr', 'heightExpr', 'countExpr'],
  accessory: ['countExpr'],
};

export function createRuleSchema(kind: PartRule['kind']): z.ZodType<PartRule, PartRule> {
  const getFormulaSchema = (field: RuleFormulaField): z.ZodString =>
    RULE_FORMULA_FIELDS[kind].includes(field) ? formulaSchema : z.string();
  const angleSchema = z.literal([45, 90]);
  return z.object({
    id: z.string(),
    kind: z.literal(kind),
    refId:
      kind === 'glass'
        ? z.string().nullable()
        : z.string(createFieldError('models.rules.chooseRecord')),
    partName: nameSchema,
    lengthExpr: getFormulaSchema('lengthExpr'),
    widthExpr: getFormulaSchema('widthExpr'),
    heightExpr: getFormulaSchema('heightExpr'),
    countExpr: formulaSchema,
    startAngle: angleSchema,
    endAngle: angleSchema,
  });
}

type ParameterFormValues = Record<keyof ModelParameter, string>;

export function createParameterSchema(
  takenNames: readonly string[],
): z.ZodType<ModelParameter, ParameterFormValues> {
  return z
    .object({
      name: createFormulaNameSchema(takenNames),
      label: nameSchema,
      defaultExpr: formulaSchema,
      minMm: parameterBoundSchema,
      maxMm: parameterBoundSchema,
    })
    .refine(({ minMm, maxMm }) => minMm <= maxMm, { path: ['maxMm'], error: BELOW_MINIMUM_ERROR });
}

export function createVariableSchema(
  takenNames: readonly string[],
): z.ZodType<ModelVariable, ModelVariable> {
  return z.object({
    name: createFormulaNameSchema(takenNames),
    label: nameSchema,
    expr: formulaSchema,
  });
}
