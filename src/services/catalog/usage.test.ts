import { buildCatalog, buildModel, buildRule, buildSystem } from '../../../dev/testing/factories';
import { isConstantNameUsed } from './usage';

function isGapUsed(rule, calibration = null) {
  const system = buildSystem({ constants: [{ name: 'gap', label: 'Gap', value: 8, calibration }] });
  return isConstantNameUsed(
    system,
    'gap',
    buildCatalog({ models: [buildModel({ rules: [buildRule(rule)] })] }),
  );
}

it('finds a constant in a formula, in any case', () => {
  expect(isGapUsed({ lengthExpr: 'H-GAP' })).toBe(true);
});

it('finds a constant in a part that is always omitted', () => {
  expect(isGapUsed({ lengthExpr: 'H-gap', countExpr: '0' })).toBe(true);
});

it('finds a constant in a calibration formula', () => {
  expect(isGapUsed({}, { measurementExpr: 'H-gap', valueExpr: 'H-measured' })).toBe(true);
});

it('does not mistake a longer name for the constant', () => {
  expect(isGapUsed({ lengthExpr: 'H-floorGap' })).toBe(false);
});
