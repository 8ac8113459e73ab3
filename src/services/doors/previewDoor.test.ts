import { buildCalculatedDoor, buildModelWithRail } from '../../../dev/testing/calculatedDoors';
import {
  buildCatalog,
  buildModel,
  buildSystem,
  buildWorkshop,
} from '../../../dev/testing/factories';
import { findCatalogChanges } from '../calculation/door';
import { toFormValues } from './formSchema';
import { previewDoor } from './previewDoor';

const door = buildCalculatedDoor();

function buildContext(model) {
  return { catalog: buildCatalog({ models: [model] }), workshop: buildWorkshop() };
}

function previewValues(values, { model = buildModel(), savedDoor = door, ...input } = {}) {
  return previewDoor({
    ...buildContext(model),
    values: { ...toFormValues(door, 'vi'), ...values },
    records: { model, system: buildSystem() },
    identity: { id: door.id, projectId: door.projectId, sortIndex: 0 },
    savedDoor,
    otherDoors: [],
    marginPct: 20,
    prefersCurrentLengths: false,
    ...input,
  });
}

it('gives the same lengths and price for "1.200 mm" as for 1200', () => {
  expect(previewValues({ widthMm: '1.200 mm' })).toMatchObject({
    result: { parts: [{ lengthMm: 1200 }, { lengthMm: 2000 }] },
    pricing: { cost: 640_000, price: 768_000 },
  });
});

it('asks for millimetres when the width is "1,2"', () => {
  const { result, sizeMessages } = previewValues({ widthMm: '1,2' });
  expect(result).toBeNull();
  expect(sizeMessages.widthMm).toContain('common.validation.length');
});

it('shows no price while the price override does not parse', () => {
  const priceOverride = { mode: 'perSet', amount: '85,5', minAreaM2: '' };
  expect(previewValues({ priceOverride }).pricing).toBeNull();
});

describe('after the formulas changed', () => {
  const model = buildModelWithRail('W-10');
  const keptDoor = { ...door, ...previewValues({}, { model }).keptResult };

  it('offers the saved lengths when only the note was edited', () => {
    const { result, keptResult } = previewValues({ note: 'Handle on the left' }, { model });
    expect([keptResult.parts[0].lengthMm, result.parts[0].lengthMm]).toEqual([1200, 1190]);
  });

  it('does not offer the saved lengths for another width', () => {
    expect(previewValues({ widthMm: '1201' }, { model }).keptResult).toBeNull();
  });

  it('goes on showing lengths that the owner kept', () => {
    expect(previewValues({}, { model, savedDoor: keptDoor }).result.parts[0].lengthMm).toBe(1200);
  });

  it('releases kept lengths on request', () => {
    const { result } = previewValues(
      {},
      { model, savedDoor: keptDoor, prefersCurrentLengths: true },
    );
    expect(result.parts[0].lengthMm).toBe(1190);
  });

  it('lets a door that became invalid be saved, and leaves it stale', () => {
    const brokenModel = buildModelWithRail('W-5000');
    const { result } = previewValues({ qty: '2' }, { model: brokenModel });
    expect(result.parts[0].lengthMm).toBe(1200);
    expect(findCatalogChanges({ ...door, ...result }, buildContext(brokenModel))).toEqual([
      { kind: 'formulas', name: 'Fixed frame' },
    ]);
  });
});
