import type { PartRule } from '../api/records';
import type { Catalog } from '../calculation/catalog';
import {
  createModelScope,
  findDuplicateNames,
  type FormulaOutcome,
  hasPartRecord,
  type ModelAtSize,
  toOutcome,
} from '../calculation/door';
import {
  catchFormulaError,
  evaluateFormula,
  type FormulaError,
  type FormulaErrorCode,
  type FormulaScope,
} from '../calculation/formula';
import { RULE_FORMULA_FIELDS } from './modelForm';
import { listDefinedNames } from './usage';

/** A valid formula can give these at one size, or until the system is calibrated. */
const VALUE_ERROR_CODES: readonly FormulaErrorCode[] = [
  'missingConstant',
  'divisionByZero',
  'tooLarge',
];

/** Evaluates `expression`, after checking the names in both branches of each `if`. */
export function previewFormula(
  expression: string,
  scope: FormulaScope,
  fractionDigits = 0,
): FormulaOutcome {
  const value = catchFormulaError(() => evaluateFormula(expression, scope));
  return toOutcome(value, fractionDigits);
}

/** Whether the formula is wrong at every size, which blocks saving its model. */
export function isBlockingError(error: FormulaError | null): boolean {
  return error !== null && !VALUE_ERROR_CODES.includes(error.code);
}

export function findBlockingError(
  expressions: readonly string[],
  scope: FormulaScope,
): FormulaError | null {
  return (
    expressions
      .map((expression) => previewFormula(expression, scope).error)
      .find(isBlockingError) ?? null
  );
}

export function listRuleExpressions(rule: PartRule): string[] {
  return RULE_FORMULA_FIELDS[rule.kind].map((field) => rule[field]);
}

/** Whether the rule's profile, glass type or accessory has been deleted. */
export function isRuleRecordMissing(rule: PartRule, catalog: Catalog): boolean {
  return rule.refId !== null && !hasPartRecord(rule, catalog);
}

export type ModelPart = 'values' | 'parts' | 'layout';

/** Returns the parts of a model that block saving it, causes before their effects. */
export function findModelProblems(modelAtSize: ModelAtSize, catalog: Catalog): ModelPart[] {
  const { model, system } = modelAtSize;
  const { transomSplitExpr, transomMullionExprs } = model.layout;
  const scope = createModelScope(modelAtSize);
  const valueExpressions = [
    ...model.parameters.map(({ defaultExpr }) => defaultExpr),
    ...model.variables.map(({ expr }) => expr),
  ];
  const problems: ModelPart[] = [];
  if (
    findDuplicateNames(listDefinedNames(system, [model])).length > 0 ||
    findBlockingError(valueExpressions, scope)
  ) {
    problems.push('values');
  }
  if (
    !model.rules.some(({ kind }) => kind === 'profile') ||
    model.rules.some((rule) => isRuleRecordMissing(rule, catalog)) ||
    findBlockingError(model.rules.flatMap(listRuleExpressions), scope)
  ) {
    problems.push('parts');
  }
  if (
    transomSplitExpr !== null &&
    findBlockingError([transomSplitExpr, ...transomMullionExprs], scope)
  ) {
    problems.push('layout');
  }
  return problems;
}
