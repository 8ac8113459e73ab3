import { buildCatalog, buildModel, buildRule, buildSystem } from '../../../dev/testing/factories';
import { findModelProblems } from './modelProblems';

const system = buildSystem({
  constants: [{ name: 'gap', label: '', value: null, calibration: null }],
});

function findProblems(overrides) {
  return findModelProblems(
    { model: buildModel(overrides), system, widthMm: 250, heightMm: 2000 },
    buildCatalog(),
  );
}

it.each([
  ['a length that is negative only at the test size', '(W-300)/2'],
  ['a constant that has no value yet', 'H-gap'],
])('allows %s', (_, lengthExpr) => {
  expect(findProblems({ rules: [buildRule({ lengthExpr })] })).toEqual([]);
});

it.each([
  ['trailing input', { lengthExpr: 'H-45)+10' }],
  ['an unknown name in an untaken branch', { lengthExpr: 'if(W>0; W; X)' }],
  ['a broken length of an omitted part', { lengthExpr: 'W-', countExpr: '0' }],
  ['a deleted profile', { refId: 'profile-2' }],
])('refuses %s', (_, rule) => {
  expect(findProblems({ rules: [buildRule(rule)] })).toEqual(['parts']);
});

it('refuses a model without a cut piece', () => {
  expect(findProblems({ rules: [] })).toEqual(['parts']);
});

it('reports a cycle among variables before the parts that use them', () => {
  const variables = [
    { name: 'a', label: '', expr: 'b+1' },
    { name: 'b', label: '', expr: 'a+1' },
  ];
  expect(findProblems({ variables, rules: [buildRule({ lengthExpr: 'a' })] })).toEqual([
    'values',
    'parts',
  ]);
});

it('refuses a variable named like a constant', () => {
  expect(findProblems({ variables: [{ name: 'GAP', label: '', expr: '5' }] })).toEqual(['values']);
});

it('refuses a transom split that names a removed parameter', () => {
  const layout = { ...buildModel().layout, transomSplitExpr: 'H1' };
  expect(findProblems({ layout })).toEqual(['layout']);
});
