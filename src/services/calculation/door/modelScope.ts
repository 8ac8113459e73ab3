import type { DoorModelInput, ProfileSystemInput } from '../../api/records';
import { createScope, toDefinitions, type Definition, type FormulaScope } from '../formula';

export const BUILT_IN_NAMES = ['W', 'H', 'P', 'opensInward'] as const;

/** The fields of a model that its lengths depend on. */
export type ModelFormulas = Pick<
  DoorModelInput,
  'panels' | 'parameters' | 'variables' | 'layout' | 'rules'
>;
export type SystemConstants = Pick<ProfileSystemInput, 'constants'>;

export interface ModelAtSize {
  model: ModelFormulas;
  system: SystemConstants;
  widthMm: number;
  heightMm: number;
  /** A parameter without a value here takes its default. */
  parameters?: Readonly<Record<string, number>>;
  opensInward?: boolean;
}

/** `extraValues` defines more names, such as `measured` in a calibration formula. */
export function createModelScope(
  { model, system, widthMm, heightMm, parameters = {}, opensInward = false }: ModelAtSize,
  extraValues: Readonly<Record<string, number>> = {},
): FormulaScope {
  const parameterDefinitions = model.parameters.map(({ name, defaultExpr }): Definition => {
    const value = findParameterValue(parameters, name);
    return value === undefined ? { name, expr: defaultExpr } : { name, value };
  });
  return createScope([
    ...toDefinitions({
      W: widthMm,
      H: heightMm,
      P: model.panels,
      opensInward: Number(opensInward),
    }),
    ...toDefinitions(extraValues),
    ...system.constants,
    ...parameterDefinitions,
    ...model.variables,
  ]);
}

/** Ignores case, but prefers the exact name. */
export function findParameterValue(
  parameters: Readonly<Record<string, number>>,
  name: string,
): number | undefined {
  const key = name.toLowerCase();
  const matches = Object.entries(parameters).filter(([other]) => other.toLowerCase() === key);
  return (matches.find(([other]) => other === name) ?? matches[0])?.[1];
}

/** Returns each of `names` that repeats a built-in name or an earlier one, ignoring case. */
export function findDuplicateNames(names: readonly string[]): string[] {
  const seenKeys = new Set(BUILT_IN_NAMES.map((name) => name.toLowerCase()));
  return names.filter((name) => {
    const isDuplicate = seenKeys.has(name.toLowerCase());
    seenKeys.add(name.toLowerCase());
    return isDuplicate;
  });
}
