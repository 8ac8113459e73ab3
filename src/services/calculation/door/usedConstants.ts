import type { PartRule, SystemConstant } from '../../api/records';
import {
  catchFormulaError,
  createScope,
  evaluateNode,
  FormulaError,
  getChildNodes,
  parseFormula,
  type FormulaNode,
} from '../formula';
import type { ModelFormulas, SystemConstants } from './modelScope';

export function getSizeExpressions(rule: PartRule): string[] {
  if (rule.kind === 'profile') return [rule.lengthExpr];
  return rule.kind === 'glass' ? [rule.widthExpr, rule.heightExpr] : [];
}

/** Returns the lower-case names that a door of the model can reach at some size. */
export function findUsedNames(model: ModelFormulas, system: SystemConstants): Set<string> {
  // This scope lacks what differs between doors, so a formula with a value here is constant.
  const constantScope = createScope([
    { name: 'P', value: model.panels },
    ...system.constants,
    ...model.variables,
  ]);
  const expressionsByKey = new Map([
    ...model.parameters.map(({ name, defaultExpr }) => [name.toLowerCase(), defaultExpr] as const),
    ...model.variables.map(({ name, expr }) => [name.toLowerCase(), expr] as const),
  ]);
  const usedKeys = new Set<string>();

  /** Returns null when the answer depends on the door. */
  function isZero(node: FormulaNode): boolean | null {
    const value = catchFormulaError(() => evaluateNode(node, constantScope));
    return value instanceof FormulaError ? null : value.equals(0);
  }

  function visitName(key: string): void {
    if (usedKeys.has(key)) return;
    usedKeys.add(key);
    const expression = expressionsByKey.get(key);
    if (expression !== undefined) visitExpression(expression);
  }

  function visitNode(node: FormulaNode): void {
    if (node.kind === 'name') {
      visitName(node.key);
    } else if (node.kind === 'if') {
      const isFalse = isZero(node.condition);
      visitNode(node.condition);
      if (isFalse !== true) visitNode(node.whenTrue);
      if (isFalse !== false) visitNode(node.whenFalse);
    } else {
      getChildNodes(node).forEach(visitNode);
    }
  }

  function visitExpression(expression: string): FormulaNode | null {
    const formula = catchFormulaError(() => parseFormula(expression));
    if (formula instanceof FormulaError) return null;
    visitNode(formula.root);
    return formula.root;
  }

  model.parameters.forEach(({ name }) => visitName(name.toLowerCase()));
  const { transomSplitExpr, transomMullionExprs } = model.layout;
  if (transomSplitExpr !== null)
    [transomSplitExpr, ...transomMullionExprs].forEach(visitExpression);
  for (const rule of model.rules) {
    const countNode = visitExpression(rule.countExpr);
    const isAlwaysOmitted = countNode !== null && isZero(countNode) === true;
    if (!isAlwaysOmitted) getSizeExpressions(rule).forEach(visitExpression);
  }
  return usedKeys;
}

/** The system's constants that the model needs, without those of parts that it always omits. */
export function getUsedConstants(model: ModelFormulas, system: SystemConstants): SystemConstant[] {
  const usedKeys = findUsedNames(model, system);
  return system.constants.filter(({ name }) => usedKeys.has(name.toLowerCase()));
}

/** The constants that the owner must supply before the model can be used. */
export function getMissingConstants(
  model: ModelFormulas,
  system: SystemConstants,
): SystemConstant[] {
  if (system.constants.every(({ value }) => value !== null)) return [];
  return getUsedConstants(model, system).filter(({ value }) => value === null);
}
