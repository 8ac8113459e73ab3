import {
  buildAccessory,
  buildAccessorySet,
  buildCatalog,
  buildDoorSpec,
  buildGlassType,
  buildModel,
  buildProfile,
  buildRule,
  buildSystem,
  buildWorkshop,
} from '../../../../dev/testing/factories';
import { calculateDoor, findCatalogChanges, findStaleDoors, repriceDoor } from '.';

const RULES = [
  buildRule({ lengthExpr: 'W-gapMm' }),
  buildRule({ kind: 'glass', refId: null, partName: 'Pane', widthExpr: 'W', heightExpr: 'H' }),
  buildRule({ kind: 'accessory', refId: 'accessory-1', countExpr: '0.5' }),
];

function buildContext({ gapMm = 10, unusedMm = 1, surchargePct = 0, workshop, ...records } = {}) {
  const constants = Object.entries({ gapMm, unusedMm }).map(([name, value]) => ({
    name,
    label: name,
    value,
    calibration: null,
  }));
  const colors = [{ name: 'White', surchargePct, active: true }];
  return {
    workshop: buildWorkshop(workshop),
    catalog: buildCatalog({
      systems: [buildSystem({ constants, colors })],
      models: [buildModel({ rules: RULES })],
      ...records,
    }),
  };
}

const spec = buildDoorSpec({
  color: 'White',
  glassTypeId: 'glass-1',
  accessorySetId: 'accessory-set-1',
});
const door = { ...spec, ...calculateDoor({ spec, ...buildContext() }).result };

async function findStaleDoor(changes, storedDoor = door) {
  const [staleDoor] = await findStaleDoors({ doors: [storedDoor], ...buildContext(changes) });
  return staleDoor;
}

describe('findCatalogChanges', () => {
  it.each([
    ['price', 'F100', { profiles: [buildProfile({ price: 1 })] }],
    ['price', 'F100', { profiles: [buildProfile({ priceMode: 'perBar' })] }],
    ['weight', 'F100', { profiles: [buildProfile({ kgPerM: null })] }],
    ['stockLength', 'F100', { profiles: [buildProfile({ stockLengthMm: 5800 })] }],
    ['description', 'F200', { profiles: [buildProfile({ code: 'F200' })] }],
    ['price', 'Tempered 8', { glassTypes: [buildGlassType({ pricePerM2: 1 })] }],
    ['price', 'Hinge', { accessories: [buildAccessory({ unitPrice: 1 })] }],
    ['accessorySet', 'Door hardware', { accessorySets: [buildAccessorySet({ items: [] })] }],
    ['formulas', 'Fixed frame', { gapMm: 12 }],
    ['color', 'White', { surchargePct: 5 }],
    ['labour', '', { workshop: { labourPerM2: 1 } }],
    ['waste', '', { workshop: { wastePct: 1 } }],
    ['kerf', '', { workshop: { kerfMm: 1 } }],
    ['endTrim', '', { workshop: { endTrimMm: 1 } }],
  ])('reports a change of kind %s (%s)', (kind, name, changes) => {
    expect(findCatalogChanges(door, buildContext(changes))).toEqual([{ kind, name }]);
  });

  it('ignores a constant that the model does not use', () => {
    expect(findCatalogChanges(door, buildContext({ unusedMm: 2 }))).toEqual([]);
  });

  it('ignores a record becoming inactive', () => {
    const profiles = [buildProfile({ active: false })];
    expect(findCatalogChanges(door, buildContext({ profiles }))).toEqual([]);
  });
});

describe('findStaleDoors', () => {
  it('refreshes a price and changes no length', async () => {
    expect(await findStaleDoor({ profiles: [buildProfile({ price: 1 })] })).toMatchObject({
      hasStaleLengths: false,
      result: { parts: door.parts, snapshot: { profiles: [{ price: 1 }] } },
    });
  });

  it('shows the old and new length after a constant changes', async () => {
    expect(await findStaleDoor({ gapMm: 12 })).toMatchObject({
      hasStaleLengths: true,
      sizeChanges: [{ partName: 'Rail', before: { lengthMm: 1190 }, after: { lengthMm: 1188 } }],
    });
  });

  it('finds no stale length when a rewritten formula gives the same one', async () => {
    const rules = [buildRule({ partName: 'Head', lengthExpr: 'W-10' }), ...RULES.slice(1)];
    const staleDoor = await findStaleDoor({ models: [buildModel({ rules })] });
    expect(staleDoor.hasStaleLengths).toBe(false);
  });

  it('names the part of a door that the new formulas make invalid', async () => {
    expect(await findStaleDoor({ gapMm: 1200 })).toMatchObject({
      result: null,
      errors: [{ code: 'invalidPart', partName: 'Rail' }],
      hasStaleLengths: true,
    });
  });

  it('rejects once its signal is aborted', async () => {
    const input = { doors: [door], ...buildContext({ gapMm: 12 }) };
    await expect(findStaleDoors(input, { signal: AbortSignal.abort() })).rejects.toMatchObject({
      name: 'AbortError',
    });
  });
});

describe('a door whose lengths were kept', () => {
  const keptDoor = { ...door, ...repriceDoor({ door, ...buildContext({ gapMm: 12 }) }) };

  it('is no longer stale', async () => {
    expect(await findStaleDoor({ gapMm: 12 }, keptDoor)).toBeUndefined();
  });

  it('keeps them through a later price change', async () => {
    const changes = { gapMm: 12, profiles: [buildProfile({ price: 1 })] };
    const { result } = await findStaleDoor(changes, keptDoor);
    expect(result.parts[0].lengthMm).toBe(1190);
  });

  it('is stale again when the formulas change again', async () => {
    expect((await findStaleDoor({ gapMm: 14 }, keptDoor)).hasStaleLengths).toBe(true);
  });

  it("swaps its hardware and keeps the model's own accessories", () => {
    const changedSpec = { ...spec, accessorySetId: null };
    const result = repriceDoor({
      door: keptDoor,
      spec: changedSpec,
      ...buildContext({ gapMm: 12 }),
    });
    expect(result.accessories).toMatchObject([{ name: 'Hinge', quantity: 0.5 }]);
  });

  it('gives its panes a newly chosen glass type', () => {
    const glassTypes = [buildGlassType(), buildGlassType({ id: 'glass-2' })];
    const context = buildContext({ gapMm: 12, glassTypes });
    const result = repriceDoor({
      door: keptDoor,
      spec: { ...spec, glassTypeId: 'glass-2' },
      ...context,
    });
    expect(result.panes).toMatchObject([{ glassTypeId: 'glass-2', widthMm: 1200 }]);
  });
});
