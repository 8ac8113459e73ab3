import * as fc from 'fast-check';

import {
  buildAccessorySet,
  buildCatalog,
  buildDoorSpec,
  buildModel,
  buildProfile,
  buildRule,
  buildSystem,
  buildWorkshop,
} from '../../../../dev/testing/factories';
import { calculateDoor, findCatalogChanges, findSizeChanges, findStaleDoors, repriceDoor } from '.';

const OPTIONS = { seed: 7, numRuns: 200 };
const VARIABLES = [
  { name: 'glassWidthMm', label: '', expr: 'sashWidthMm - 142' },
  { name: 'sashWidthMm', label: '', expr: '(W - gapMm) / P' },
];
const RULES = [
  buildRule({ partName: 'Sash rail', lengthExpr: 'sashWidthMm', countExpr: '2 * P' }),
  buildRule({ partName: 'Astragal', lengthExpr: 'H - 82', countExpr: 'P - 1' }),
  buildRule({ kind: 'glass', refId: null, widthExpr: 'glassWidthMm', heightExpr: 'H - 191' }),
  buildRule({ kind: 'accessory', refId: 'accessory-1', countExpr: 'W * H / 1000000' }),
];

function buildContext({ panels, gapMm, price, hingeCount }, variables = VARIABLES) {
  const constants = [{ name: 'gapMm', label: '', value: gapMm, calibration: null }];
  const items = [{ accessoryId: 'accessory-1', quantity: hingeCount }];
  return {
    workshop: buildWorkshop(),
    catalog: buildCatalog({
      systems: [buildSystem({ constants })],
      profiles: [buildProfile({ price })],
      accessorySets: [buildAccessorySet({ items })],
      models: [buildModel({ panels, variables, rules: RULES })],
    }),
  };
}

function buildSpecArbitrary(minWidthMm) {
  return fc
    .record({
      widthMm: fc.integer({ min: minWidthMm, max: 6000 }),
      heightMm: fc.integer({ min: 200, max: 6000 }),
    })
    .map((size) => buildDoorSpec({ ...size, accessorySetId: 'accessory-set-1' }));
}

const anySpec = buildSpecArbitrary(200);
const validSpec = buildSpecArbitrary(1000);
const figures = fc.record({
  panels: fc.integer({ min: 1, max: 4 }),
  gapMm: fc.integer({ min: 80, max: 83 }),
  price: fc.constantFrom(null, 92_000, 128_000),
  hingeCount: fc.constantFrom(0.1, 3, 6),
});

function createDoor(spec, values) {
  return { ...spec, ...calculateDoor({ spec, ...buildContext(values) }).result };
}

it('gives a result exactly when integer arithmetic gives a positive pane', () => {
  fc.assert(
    fc.property(anySpec, figures, (spec, values) => {
      const { panels, gapMm } = values;
      const paneWidthMm = Math.floor((2 * (spec.widthMm - gapMm) + panels) / (2 * panels)) - 142;
      const { result } = calculateDoor({ spec, ...buildContext(values) });
      expect(result?.panes[0].widthMm).toBe(paneWidthMm > 0 ? paneWidthMm : undefined);
    }),
    OPTIONS,
  );
});

it('gives the same sizes whatever the order of the variables', () => {
  fc.assert(
    fc.property(validSpec, figures, (spec, values) => {
      const { result } = calculateDoor({ spec, ...buildContext(values, [...VARIABLES].reverse()) });
      expect(findSizeChanges(createDoor(spec, values), result)).toEqual([]);
    }),
    OPTIONS,
  );
});

it('brings a door to the result of a new calculation after any catalog change', async () => {
  await fc.assert(
    fc.asyncProperty(validSpec, figures, figures, async (spec, before, after) => {
      const door = createDoor(spec, before);
      const [staleDoor] = await findStaleDoors({ doors: [door], ...buildContext(after) });
      expect({ ...door, ...staleDoor?.result }).toEqual(createDoor(spec, after));
    }),
    OPTIONS,
  );
});

it('leaves a door with kept lengths unchanged in size and not stale', () => {
  fc.assert(
    fc.property(validSpec, figures, figures, (spec, before, after) => {
      const door = createDoor(spec, before);
      const keptDoor = { ...door, ...repriceDoor({ door, ...buildContext(after) }) };
      expect(findSizeChanges(door, keptDoor)).toEqual([]);
      expect(findCatalogChanges(keptDoor, buildContext(after))).toEqual([]);
    }),
    OPTIONS,
  );
});
