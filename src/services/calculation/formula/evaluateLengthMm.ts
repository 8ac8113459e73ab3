import { roundHalfUp } from '../../../utils';
import { createScope, toDefinitions } from './createScope';
import { evaluateFormula } from './evaluateFormula';

/** Evaluates exactly and rounds once, half up, to 1 mm. Throws a `FormulaError` when invalid. */
export function evaluateLengthMm(expression: string, variables: Record<string, number>): number {
  return roundHalfUp(evaluateFormula(expression, createScope(toDefinitions(variables))));
}
