import { evaluateLayout, type LayoutOutcome } from './elevation';
import {
  evaluateLength,
  evaluateRule,
  type FormulaOutcome,
  type RuleOutcome,
} from './evaluateRule';
import { createModelScope, findParameterValue, type ModelAtSize } from './modelScope';

/** Each array follows the order of the model's array of the same name. */
export interface ModelOutcome extends LayoutOutcome {
  parameters: FormulaOutcome[];
  variables: FormulaOutcome[];
  rules: RuleOutcome[];
}

/** Gives every formula's value or error at one size. It does not check the size ranges. */
export function evaluateModel(input: ModelAtSize): ModelOutcome {
  const { model, parameters = {} } = input;
  const scope = createModelScope(input);
  return {
    ...evaluateLayout(input, scope),
    parameters: model.parameters.map(({ name, defaultExpr }) => {
      const value = findParameterValue(parameters, name);
      return value === undefined ? evaluateLength(defaultExpr, scope) : { value, error: null };
    }),
    variables: model.variables.map(({ expr }) => evaluateLength(expr, scope)),
    rules: model.rules.map((rule) => evaluateRule(rule, scope)),
  };
}
