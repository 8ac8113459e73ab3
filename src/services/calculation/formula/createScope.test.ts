import { catchFormulaError, createScope, evaluateFormula } from '.';

function evaluateInScope(expression, definitions) {
  return catchFormulaError(() => evaluateFormula(expression, createScope(definitions)).valueOf());
}

it('resolves a variable that refers to a later one', () => {
  const definitions = [
    { name: 'glassMm', expr: 'sashMm - 142' },
    { name: 'sashMm', expr: '858' },
  ];
  expect(evaluateInScope('GLASSMM', definitions)).toBe(716);
});

it('rounds a variable before another formula uses it', () => {
  expect(evaluateInScope('halfMm * 2', [{ name: 'halfMm', expr: '1203 / 2' }])).toBe(1204);
});

it('reports a cycle in the variable that closes it', () => {
  const definitions = [
    { name: 'a', expr: 'b + 1' },
    { name: 'b', expr: '2 * a' },
  ];
  expect(evaluateInScope('a', definitions)).toMatchObject({
    code: 'cycle',
    sourceName: 'b',
    position: 4,
  });
});

it('names a missing constant and does not take it as 0', () => {
  expect(evaluateInScope('100 - gapMm', [{ name: 'gapMm', value: null }])).toMatchObject({
    code: 'missingConstant',
    text: 'gapMm',
  });
});

it('does not evaluate a variable that no formula uses', () => {
  expect(evaluateInScope('5', [{ name: 'broken', expr: '1 / 0' }])).toBe(5);
});

it('rejects a chain of variables deeper than the nesting limit', () => {
  const definitions = Array.from({ length: 200 }, (_, index) => ({
    name: `v${index}`,
    expr: index === 199 ? '1' : `v${index + 1}`,
  }));
  expect(evaluateInScope('v0', definitions)).toMatchObject({ code: 'tooDeep' });
});
