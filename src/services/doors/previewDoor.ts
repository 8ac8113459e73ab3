import type { DoorResult, DoorSpec, Elevation } from '../api/records';
import {
  calculateDoor,
  createModelScope,
  evaluateLength,
  evaluateModel,
  findOptionErrors,
  findParameterValue,
  findSizeChanges,
  getModelElevation,
  repriceDoor,
  type CalculatedDoor,
  type CalculationContext,
  type DoorError,
  type ModelRecords,
} from '../calculation/door';
import { estimateDoorPrice } from '../calculation/pricing';
import {
  doorSizesSchema,
  priceOverrideSchema,
  quantitySchema,
  type DoorFormValues,
} from './formSchema';

export interface PreviewInput extends CalculationContext {
  values: DoorFormValues;
  records: ModelRecords;
  identity: Pick<DoorSpec, 'id' | 'projectId' | 'sortIndex'>;
  /** The stored door that the form edits. */
  savedDoor: CalculatedDoor | null;
  otherDoors: readonly CalculatedDoor[];
  marginPct: number;
  /** Shows the current formulas' lengths for a door whose lengths were kept. */
  prefersCurrentLengths: boolean;
}

export interface DoorPreview {
  /** Null until the sizes are typed and valid. */
  result: DoorResult | null;
  /**
   * The saved lengths with today's prices. Set only when no size was edited and yet the current
   * formulas give other lengths, or none.
   */
  keptResult: DoorResult | null;
  /** Why `result` is `keptResult`, or null when it is newly calculated. */
  keptReason: 'chosen' | 'invalid' | null;
  errors: DoorError[];
  /** The message of each size field that does not parse, by its name in the form. */
  sizeMessages: Record<string, string>;
  /** The value that each blank parameter takes, by name. */
  parameterDefaultsMm: Record<string, number | null>;
  elevation: Elevation;
  /** False while `elevation` shows the model at a typical size. */
  isToSize: boolean;
  pricing: ReturnType<typeof estimateDoorPrice> | null;
}

function hasSameSizeInputs(door: DoorSpec, spec: DoorSpec): boolean {
  const parameterNames = Object.keys({ ...door.parameters, ...spec.parameters });
  return (
    door.modelId === spec.modelId &&
    door.widthMm === spec.widthMm &&
    door.heightMm === spec.heightMm &&
    door.opensInward === spec.opensInward &&
    parameterNames.every(
      (name) =>
        findParameterValue(door.parameters, name) === findParameterValue(spec.parameters, name),
    )
  );
}

function calculateLengths(
  spec: DoorSpec,
  input: PreviewInput,
): Pick<DoorPreview, 'result' | 'keptResult' | 'keptReason' | 'errors'> {
  const { savedDoor, records, catalog, workshop } = input;
  const { result, errors } = calculateDoor({ spec, catalog, workshop });
  const calculated = { result, errors, keptResult: null, keptReason: null };
  if (!savedDoor || !hasSameSizeInputs(savedDoor, spec)) return calculated;
  if (findOptionErrors(spec, records, catalog).length > 0) return calculated;

  const keptResult = repriceDoor({ door: savedDoor, spec, catalog, workshop });
  const { keptFormulaDigest } = savedDoor.snapshot;
  if (!result) {
    // The owner has not chosen these lengths here, so a stale door stays stale.
    const unchosen = { ...keptResult, snapshot: { ...keptResult.snapshot, keptFormulaDigest } };
    return { result: unchosen, keptResult: unchosen, keptReason: 'invalid', errors };
  }
  if (findSizeChanges(keptResult, result).length === 0) return calculated;
  const isKept = keptFormulaDigest === result.snapshot.formulaDigest;
  return isKept && !input.prefersCurrentLengths
    ? { result: keptResult, keptResult, keptReason: 'chosen', errors }
    : { ...calculated, keptResult };
}

/** Everything that the Door form shows for what is typed so far. It runs on each keystroke. */
export function previewDoor(input: PreviewInput): DoorPreview {
  const { values, records, identity, otherDoors, marginPct } = input;
  const { model, system } = records;
  const { hingeSide, opensInward } = values;
  const typicalElevation = { ...getModelElevation(model, system), hingeSide, opensInward };
  const sizes = doorSizesSchema.safeParse(values);
  if (!sizes.success) {
    const messages = sizes.error.issues.map(({ path, message }) => [path.join('.'), message]);
    return {
      result: null,
      keptResult: null,
      keptReason: null,
      errors: [],
      pricing: null,
      sizeMessages: Object.fromEntries(messages),
      parameterDefaultsMm: {},
      elevation: typicalElevation,
      isToSize: false,
    };
  }

  const priceOverride = priceOverrideSchema.safeParse(values.priceOverride);
  const spec: DoorSpec = {
    ...values,
    ...identity,
    ...sizes.data,
    qty: quantitySchema.safeParse(values.qty).data ?? 1,
    priceOverride: priceOverride.data ?? null,
  };
  const lengths = calculateLengths(spec, input);
  const { result, errors } = lengths;
  const modelAtSize = { ...records, ...sizes.data, opensInward };
  const scope = createModelScope(modelAtSize);
  const isToSize =
    result !== null ||
    !errors.some(({ code }) => code === 'widthOutOfRange' || code === 'heightOutOfRange');
  return {
    ...lengths,
    sizeMessages: {},
    parameterDefaultsMm: Object.fromEntries(
      (isToSize ? model.parameters : []).map(({ name, defaultExpr }) => [
        name,
        findParameterValue(sizes.data.parameters, name) ?? evaluateLength(defaultExpr, scope).value,
      ]),
    ),
    elevation:
      result?.elevation ??
      (isToSize ? { ...evaluateModel(modelAtSize).elevation, hingeSide } : typicalElevation),
    isToSize,
    pricing:
      result && priceOverride.success
        ? estimateDoorPrice({ door: { ...spec, ...result }, otherDoors, marginPct })
        : null,
  };
}
