import { toFraction, type Fraction } from '../../../utils';
import { MAX_FORMULA_DEPTH } from '../../limits';
import { evaluateFormula, type FormulaScope } from './evaluateFormula';
import { catchFormulaError, FormulaError } from './FormulaError';
import type { NameNode } from './syntax';

/** A number (null while it is missing), or a length that another formula gives. */
export type Definition = { name: string; value: number | null } | { name: string; expr: string };

/**
 * Resolves names case-insensitively and in any order. A definition is evaluated on first use, and
 * one with `expr` is rounded to 1 mm before other formulas see it.
 */
export function createScope(definitions: readonly Definition[]): FormulaScope {
  const definitionsByKey = new Map<string, Definition>();
  const duplicateKeys = new Set<string>();
  for (const definition of definitions) {
    const key = definition.name.toLowerCase();
    if (definitionsByKey.has(key)) duplicateKeys.add(key);
    definitionsByKey.set(key, definition);
  }
  const valuesByKey = new Map<string, Fraction>();
  const pendingKeys = new Set<string>();
  const scope: FormulaScope = { checkName: getDefinition, getValue };

  function getDefinition(name: NameNode): Definition {
    const definition = definitionsByKey.get(name.key);
    if (!definition) throw new FormulaError('unknownName', name);
    if (duplicateKeys.has(name.key)) throw new FormulaError('duplicateName', name);
    return definition;
  }

  function resolveName(name: NameNode): Fraction {
    const definition = getDefinition(name);
    if ('value' in definition) {
      if (definition.value === null) throw new FormulaError('missingConstant', name);
      return toFraction(definition.value);
    }
    if (pendingKeys.has(name.key)) throw new FormulaError('cycle', name);
    if (pendingKeys.size >= MAX_FORMULA_DEPTH) throw new FormulaError('tooDeep', name);
    pendingKeys.add(name.key);
    const value = catchFormulaError(() => evaluateFormula(definition.expr, scope));
    pendingKeys.delete(name.key);
    if (!(value instanceof FormulaError)) return value.round();
    throw value.sourceName === null ? new FormulaError(value.code, value, definition.name) : value;
  }

  function getValue(name: NameNode): Fraction {
    const value = valuesByKey.get(name.key) ?? resolveName(name);
    valuesByKey.set(name.key, value);
    return value;
  }

  return scope;
}

export function toDefinitions(values: Readonly<Record<string, number>>): Definition[] {
  return Object.entries(values).map(([name, value]) => ({ name, value }));
}
