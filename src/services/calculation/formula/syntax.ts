import type { Fraction } from '../../../utils';
import type { Span } from './FormulaError';

export const COMPARISON_OPERATORS = ['<', '<=', '>', '>=', '=', '<>'] as const;
export const SUM_OPERATORS = ['+', '-'] as const;
export const PRODUCT_OPERATORS = ['*', '/'] as const;
export const FUNCTION_NAMES = ['min', 'max', 'floor', 'ceil', 'round', 'if'] as const;

export type Operator = (
  typeof COMPARISON_OPERATORS | typeof SUM_OPERATORS | typeof PRODUCT_OPERATORS
)[number];

export interface NameNode extends Span {
  kind: 'name';
  /** The name in lower case. */
  key: string;
}

export type FormulaNode =
  | NameNode
  | { kind: 'number'; value: Fraction }
  | { kind: 'negate' | 'floor' | 'ceil' | 'round'; operand: FormulaNode }
  | { kind: 'min' | 'max'; operands: FormulaNode[] }
  | { kind: 'binary'; operator: Operator; span: Span; left: FormulaNode; right: FormulaNode }
  | { kind: 'if'; condition: FormulaNode; whenTrue: FormulaNode; whenFalse: FormulaNode };

export interface Formula {
  root: FormulaNode;
  /** Every name in the text, in both branches of each `if`. */
  names: NameNode[];
}

export function getChildNodes(node: FormulaNode): FormulaNode[] {
  switch (node.kind) {
    case 'name':
    case 'number':
      return [];
    case 'min':
    case 'max':
      return node.operands;
    case 'binary':
      return [node.left, node.right];
    case 'if':
      return [node.condition, node.whenTrue, node.whenFalse];
    default:
      return [node.operand];
  }
}

/** Forms keep values in plain objects by name, so a name such as `constructor` cannot be used. */
export function isValidFormulaName(name: string): boolean {
  return /^[A-Za-z_]\w*$/.test(name) && !(name in Object.prototype) && name !== 'prototype';
}
