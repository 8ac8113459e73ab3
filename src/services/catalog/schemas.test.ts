import { buildModel } from '../../../dev/testing/factories';
import { modelSchema, toModelFormValues } from './modelForm';
import {
  accessorySetSchema,
  createColorSchema,
  createConstantSchema,
  createFormulaNameSchema,
} from './schemas';

it.each([
  'w',
  'GAP',
  'min',
  'measured',
  'constructor',
  'toString',
  '__proto__',
  '2cánh',
  'rộng',
  'a b',
])('refuses the formula name %j', (name) => {
  expect(createFormulaNameSchema(['gap']).safeParse(name).success).toBe(false);
});

it('accepts a new formula name', () => {
  expect(createFormulaNameSchema(['gap']).parse(' rong_canh2 ')).toBe('rong_canh2');
});

it('refuses a color that differs from another only in case and normalization', () => {
  const color = { name: 'TRẮNG'.normalize('NFD'), surchargePct: '0' };
  expect(createColorSchema(['Trắng']).safeParse(color).success).toBe(false);
});

it('gives back an unedited model unchanged', () => {
  const model = buildModel({ panels: 2, minW: 900, maxW: 2400 });
  expect({ ...model, ...modelSchema.parse(toModelFormValues(model)) }).toEqual(model);
});

it('reports a maximum width below the minimum on the maximum', () => {
  const { error } = modelSchema.safeParse(toModelFormValues(buildModel({ minW: 900, maxW: 800 })));
  expect(error.issues.map(({ path }) => path)).toEqual([['maxW']]);
});

it('does not read a constant of 1.050 mm as 1.05', () => {
  const constant = { name: 'lockHeight', label: 'Lock height', value: '1.050' };
  expect(createConstantSchema([]).safeParse(constant).success).toBe(false);
});

it('does not read an accessory quantity of 1.000 as 1', () => {
  const accessorySet = { name: 'Screws', items: [{ accessoryId: 'screw', quantity: '1.000' }] };
  expect(accessorySetSchema.safeParse(accessorySet).success).toBe(false);
});
