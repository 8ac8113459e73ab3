import type { DoorModelInput, ProfileSystemInput } from '../api/records';
import type { Catalog } from '../calculation/catalog';
import type { ModelFormulas } from '../calculation/door';
import { listNameKeys } from '../calculation/formula';
import { listSystemRecords } from './listing';

function listExpressions({ parameters, variables, layout, rules }: ModelFormulas): string[] {
  return [
    ...parameters.map(({ defaultExpr }) => defaultExpr),
    ...variables.map(({ expr }) => expr),
    layout.transomSplitExpr ?? '',
    ...layout.transomMullionExprs,
    ...rules.flatMap((rule) => [rule.lengthExpr, rule.widthExpr, rule.heightExpr, rule.countExpr]),
  ];
}

function mentionsName(expression: string, name: string): boolean {
  const key = name.toLowerCase();
  return expression.toLowerCase().includes(key) && listNameKeys(expression).includes(key);
}

/** The system's models that name the constant anywhere, also in a part that they omit. */
export function findModelsUsingConstant(
  system: ProfileSystemInput,
  name: string,
  catalog: Catalog,
): DoorModelInput[] {
  return listSystemRecords(catalog.models, system.id).filter((model) =>
    listExpressions(model).some((expression) => mentionsName(expression, name)),
  );
}

/** Whether renaming the constant would break a model's or a calibration's formula. */
export function isConstantNameUsed(
  system: ProfileSystemInput,
  name: string,
  catalog: Catalog,
): boolean {
  const calibrationExpressions = system.constants.flatMap(({ calibration }) =>
    calibration ? [calibration.measurementExpr, calibration.valueExpr] : [],
  );
  return (
    calibrationExpressions.some((expression) => mentionsName(expression, name)) ||
    findModelsUsingConstant(system, name, catalog).length > 0
  );
}

/** The names that `models` and their system define. They share one namespace. */
export function listDefinedNames(
  system: Pick<ProfileSystemInput, 'constants'>,
  models: readonly ModelFormulas[],
): string[] {
  return [
    ...system.constants,
    ...models.flatMap((model) => [...model.parameters, ...model.variables]),
  ].map(({ name }) => name);
}
