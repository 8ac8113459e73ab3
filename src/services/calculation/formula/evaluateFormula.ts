import { Fraction } from '../../../utils';
import { FormulaError, type Span } from './FormulaError';
import { parseFormula } from './parseFormula';
import type { Formula, FormulaNode, NameNode, Operator } from './syntax';

/** Keeps every result exact as a JavaScript number, also with three decimals. */
const MAX_MAGNITUDE = new Fraction(1e12);
const ZERO = new Fraction(0);
const ONE = new Fraction(1);

export interface FormulaScope {
  /** Throws a `FormulaError` unless `name` has exactly one definition. */
  checkName: (name: NameNode) => void;
  getValue: (name: NameNode) => Fraction;
}

function fromBoolean(value: boolean): Fraction {
  return value ? ONE : ZERO;
}

function applyOperator(operator: Operator, left: Fraction, right: Fraction, span: Span): Fraction {
  switch (operator) {
    case '+':
      return left.add(right);
    case '-':
      return left.sub(right);
    case '*':
      return left.mul(right);
    case '/':
      if (right.equals(ZERO)) throw new FormulaError('divisionByZero', span);
      return left.div(right);
    case '<':
      return fromBoolean(left.lt(right));
    case '<=':
      return fromBoolean(left.lte(right));
    case '>':
      return fromBoolean(left.gt(right));
    case '>=':
      return fromBoolean(left.gte(right));
    case '=':
      return fromBoolean(left.equals(right));
    case '<>':
      return fromBoolean(!left.equals(right));
  }
}

export function evaluateNode(node: FormulaNode, scope: FormulaScope): Fraction {
  switch (node.kind) {
    case 'number':
      return node.value;
    case 'name':
      return scope.getValue(node);
    case 'binary': {
      const left = evaluateNode(node.left, scope);
      return applyOperator(node.operator, left, evaluateNode(node.right, scope), node.span);
    }
    case 'negate':
      return evaluateNode(node.operand, scope).neg();
    case 'floor':
      return evaluateNode(node.operand, scope).floor();
    case 'ceil':
      return evaluateNode(node.operand, scope).ceil();
    case 'round':
      return evaluateNode(node.operand, scope).round();
    case 'min':
      return node.operands
        .map((operand) => evaluateNode(operand, scope))
        .reduce((minimum, value) => (value.lt(minimum) ? value : minimum));
    case 'max':
      return node.operands
        .map((operand) => evaluateNode(operand, scope))
        .reduce((maximum, value) => (value.gt(maximum) ? value : maximum));
    case 'if': {
      const isTrue = !evaluateNode(node.condition, scope).equals(ZERO);
      return evaluateNode(isTrue ? node.whenTrue : node.whenFalse, scope);
    }
  }
}

/** Throws a `FormulaError` on invalid syntax or an undefined name, without evaluating anything. */
export function checkFormula(expression: string, scope: FormulaScope): Formula {
  const formula = parseFormula(expression);
  formula.names.forEach(scope.checkName);
  return formula;
}

/** Returns the exact value, or throws a `FormulaError`. `if` evaluates only the chosen branch. */
export function evaluateFormula(expression: string, scope: FormulaScope): Fraction {
  const value = evaluateNode(checkFormula(expression, scope).root, scope);
  if (value.abs().gt(MAX_MAGNITUDE)) {
    throw new FormulaError('tooLarge', { text: expression, position: 0 });
  }
  return value;
}
