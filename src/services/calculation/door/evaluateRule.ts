import { roundHalfUp, type Fraction } from '../../../utils';
import type { PartRule } from '../../api/records';
import { MAX_MEASURE_DECIMALS, MAX_PIECES_PER_PROJECT } from '../../limits';
import {
  catchFormulaError,
  checkFormula,
  evaluateFormula,
  FormulaError,
  type FormulaScope,
} from '../formula';

/** Far above any stock bar, so that only a wrong formula reaches it. */
const MAX_PART_LENGTH_MM = 100_000;

/** Both fields are null for a formula that is valid but unused. */
export interface FormulaOutcome {
  value: number | null;
  error: FormulaError | null;
}

export interface RuleOutcome {
  rule: PartRule;
  /** `invalid`: a size is not positive, or the count is negative, huge or wrongly fractional. */
  status: 'included' | 'omitted' | 'invalid' | 'formulaError';
  count: FormulaOutcome;
  length: FormulaOutcome;
  width: FormulaOutcome;
  height: FormulaOutcome;
}

export const UNUSED_OUTCOME: FormulaOutcome = { value: null, error: null };

export function toOutcome(value: Fraction | FormulaError, fractionDigits: number): FormulaOutcome {
  if (value instanceof FormulaError) return { value: null, error: value };
  return { value: roundHalfUp(value, fractionDigits), error: null };
}

export function evaluateLength(expression: string, scope: FormulaScope): FormulaOutcome {
  const value = catchFormulaError(() => evaluateFormula(expression, scope));
  return toOutcome(value, 0);
}

function checkUnusedLength(expression: string, scope: FormulaScope): FormulaOutcome {
  const formula = catchFormulaError(() => checkFormula(expression, scope));
  return formula instanceof FormulaError ? { value: null, error: formula } : UNUSED_OUTCOME;
}

function getStatus(
  rule: PartRule,
  count: Fraction | FormulaError,
  sizes: FormulaOutcome[],
): RuleOutcome['status'] {
  if (count instanceof FormulaError) return 'formulaError';
  if (count.equals(0)) return 'omitted';
  if (sizes.some(({ error }) => error)) return 'formulaError';
  const isPieceCount = count.equals(count.floor()) && count.lte(MAX_PIECES_PER_PROJECT);
  const isCountValid = count.gt(0) && (rule.kind === 'accessory' || isPieceCount);
  const areSizesValid = sizes.every(
    ({ value }) => value === null || (value > 0 && value <= MAX_PART_LENGTH_MM),
  );
  return isCountValid && areSizesValid ? 'included' : 'invalid';
}

/** The sizes of a rule with count 0 are checked for syntax and names, and not evaluated. */
export function evaluateRule(rule: PartRule, scope: FormulaScope): RuleOutcome {
  const count = catchFormulaError(() => evaluateFormula(rule.countExpr, scope));
  const isOmitted = !(count instanceof FormulaError) && count.equals(0);
  const evaluateSize = isOmitted ? checkUnusedLength : evaluateLength;
  const length = rule.kind === 'profile' ? evaluateSize(rule.lengthExpr, scope) : UNUSED_OUTCOME;
  const width = rule.kind === 'glass' ? evaluateSize(rule.widthExpr, scope) : UNUSED_OUTCOME;
  const height = rule.kind === 'glass' ? evaluateSize(rule.heightExpr, scope) : UNUSED_OUTCOME;
  const status = getStatus(rule, count, [length, width, height]);
  return { rule, status, count: toOutcome(count, MAX_MEASURE_DECIMALS), length, width, height };
}
