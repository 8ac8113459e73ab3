export { createScope, toDefinitions, type Definition } from './createScope';
export { checkFormula, evaluateFormula, evaluateNode, type FormulaScope } from './evaluateFormula';
export { evaluateLengthMm } from './evaluateLengthMm';
export { catchFormulaError, FormulaError, type FormulaErrorCode } from './FormulaError';
export { listNameKeys, parseFormula } from './parseFormula';
export { FUNCTION_NAMES, getChildNodes, isValidFormulaName, type FormulaNode } from './syntax';
