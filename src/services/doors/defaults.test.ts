import {
  buildAccessorySet,
  buildCatalog,
  buildDoorSpec,
  buildGlassType,
  buildModel,
  buildRule,
  buildSystem,
} from '../../../dev/testing/factories';
import { applyModel, createFormValues, createNextFormValues, rememberChoices } from './defaults';

const colors = ['Grey', 'Brown'].map((name) => ({ name, surchargePct: 0, active: true }));
const system = buildSystem({ colors });
const rules = [buildRule({ kind: 'glass', refId: null })];
const doorModel = buildModel({ id: 'door', type: 'swing', rules, defaultAccessorySetId: 'hinges' });
const windowModel = buildModel({ id: 'window', type: 'window', defaultAccessorySetId: 'rollers' });
const catalog = buildCatalog({
  models: [doorModel, windowModel],
  glassTypes: [
    buildGlassType({ id: 'unpriced', name: 'A', pricePerM2: null }),
    buildGlassType({ id: 'priced', name: 'B' }),
    buildGlassType({ id: 'laminated', name: 'C' }),
    buildGlassType({ id: 'inactive', name: 'D', active: false }),
  ],
  accessorySets: ['hinges', 'premium', 'rollers'].map((id) => buildAccessorySet({ id })),
});

function createValues(model, previousDoor = null) {
  const lastChoices = previousDoor && rememberChoices(null, buildDoorSpec(previousDoor), doorModel);
  return createFormValues({ model, system }, { catalog, doors: [], lastChoices });
}

it("starts with the first color, a priced glass, the model's hardware and no size", () => {
  expect(createValues(doorModel)).toMatchObject({
    label: 'D1',
    color: 'Grey',
    glassTypeId: 'priced',
    accessorySetId: 'hinges',
    widthMm: '',
    heightMm: '',
  });
});

it("takes the last door's color, glass and hardware", () => {
  const choices = { color: 'Brown', glassTypeId: 'laminated', accessorySetId: 'premium' };
  expect(createValues(doorModel, choices)).toMatchObject(choices);
});

it("prefers the project's color and glass to those last used in another project", () => {
  const lastChoices = rememberChoices(
    null,
    buildDoorSpec({ color: 'Grey', glassTypeId: 'priced' }),
    doorModel,
  );
  const choices = { color: 'Brown', glassTypeId: 'laminated' };
  const doors = [buildDoorSpec({ modelId: 'door', ...choices })];
  expect(
    createFormValues({ model: doorModel, system }, { catalog, doors, lastChoices }),
  ).toMatchObject(choices);
});

it("returns to a system's color after a door of another system", () => {
  const doors = [
    buildDoorSpec({ modelId: 'door', color: 'Brown' }),
    buildDoorSpec({ modelId: 'model-of-another-system', color: 'Grey' }),
  ];
  const context = { catalog, doors, lastChoices: null };
  expect(createFormValues({ model: doorModel, system }, context).color).toBe('Brown');
});

it("does not put a door's hardware on a window", () => {
  expect(createValues(windowModel, { accessorySetId: 'premium' }).accessorySetId).toBe('rollers');
});

it('does not remember a door without hardware', () => {
  expect(createValues(doorModel, { accessorySetId: null }).accessorySetId).toBe('hinges');
});

it('drops a remembered glass type that became inactive', () => {
  expect(createValues(doorModel, { glassTypeId: 'inactive' }).glassTypeId).toBe('priced');
});

it("keeps the model's hardware after that set became inactive", () => {
  const accessorySets = { hinges: buildAccessorySet({ id: 'hinges', active: false }) };
  const context = { catalog: { ...catalog, accessorySets }, doors: [], lastChoices: null };
  expect(createFormValues({ model: doorModel, system }, context).accessorySetId).toBe('hinges');
});

it('keeps typed sizes and a typed label when the model changes', () => {
  const typed = { label: 'Bếp', widthMm: '940' };
  const values = { ...createValues(doorModel), ...typed };
  const context = { catalog, doors: [], lastChoices: null };
  expect(applyModel(values, { model: windowModel, system }, context)).toMatchObject(typed);
});

it('carries no measurement or price per set over to the next door', () => {
  const saved = {
    ...createValues(doorModel),
    widthMm: '940',
    qty: '3',
    parameters: { H1: '2100' },
    priceOverride: { mode: 'perSet', amount: '5.000.000', minAreaM2: '' },
  };
  expect(createNextFormValues(saved, 'D2')).toMatchObject({
    widthMm: '',
    qty: '1',
    parameters: { H1: '' },
    priceOverride: { mode: 'margin' },
  });
});
