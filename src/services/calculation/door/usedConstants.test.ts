import { buildModel, buildRule, buildSystem } from '../../../../dev/testing/factories';
import { getMissingConstants, getModelElevation } from '.';

const system = buildSystem({
  constants: ['a', 'b'].map((name) => ({ name, label: name, value: null, calibration: null })),
});

function getMissingNames(rule, model = {}) {
  const constants = getMissingConstants(buildModel({ rules: [buildRule(rule)], ...model }), system);
  return constants.map(({ name }) => name);
}

it('finds a constant behind a variable', () => {
  const variables = [{ name: 'sashMm', label: '', expr: 'W-B' }];
  expect(getMissingNames({ lengthExpr: 'sashMm' }, { variables })).toEqual(['b']);
});

it('skips the constants of a part that the panel count omits', () => {
  expect(getMissingNames({ lengthExpr: 'H-a', countExpr: 'P-1' })).toEqual([]);
});

it('keeps the constants of a part that only some doors omit', () => {
  expect(getMissingNames({ lengthExpr: 'H-a', countExpr: 'opensInward' })).toEqual(['a']);
});

it('follows only the branch that the panel count chooses', () => {
  expect(getMissingNames({ lengthExpr: 'W-if(P=1; a; b)' })).toEqual(['a']);
});

it('follows both branches of a condition on the size', () => {
  expect(getMissingNames({ lengthExpr: 'W-if(W>900; a; b)' })).toEqual(['a', 'b']);
});

it('terminates on a cycle of variables', () => {
  const variables = [{ name: 'x', label: '', expr: 'x+a' }];
  expect(getMissingNames({ lengthExpr: 'x' }, { variables })).toEqual(['a']);
});

it('draws a thumbnail while a constant of the layout is missing', () => {
  const layout = { ...buildModel().layout, transomSplitExpr: 'H-a' };
  expect(getModelElevation(buildModel({ layout }), system)).toMatchObject({
    heightMm: 2000,
    transomSplitMm: 1600,
  });
});
