import {
  buildCatalog,
  buildDoor,
  buildGlassType,
  buildProfile,
  buildSnapshot,
  buildSystem,
} from '../../../../dev/testing/factories';
import {
  buildDoorWithPieces,
  buildPlanningSource,
  markBars,
  storePlans,
} from '../../../../dev/testing/planning';
import { getProfilePlans } from '../planning';
import { calculateTotalPurchaseCost, summarizeMaterials } from '.';

const PANE = { glassTypeId: 'glass-1', partName: 'Pane', widthMm: 1000, heightMm: 500, count: 2 };
const GASKET = { accessoryId: 'gasket', name: 'Gasket', unit: 'm', quantity: 0.1, unitPrice: null };

async function summarizeDoors(doors, catalog = buildCatalog()) {
  const source = await storePlans(buildPlanningSource({ doors, catalog }));
  return summarizeMaterials(doors, getProfilePlans(source));
}

function buildGlazedDoor(overrides) {
  const snapshot = buildSnapshot({ glassTypes: [buildGlassType()] });
  return buildDoor({ panes: [PANE], snapshot, ...overrides });
}

describe('profiles', () => {
  test('3 × 3100 are 9.3 m and three bars, not two', async () => {
    const { profiles } = await summarizeDoors([buildDoorWithPieces('D1', [[3100, 3]])]);

    expect(profiles).toMatchObject([{ lengthMm: 9300, barCount: 3 }]);
  });

  test('lengths add up over doors and their sets', async () => {
    const { profiles } = await summarizeDoors([
      buildDoor({ id: 'a' }),
      buildDoor({ id: 'b', widthMm: 600, heightMm: 600, qty: 3 }),
    ]);

    expect(profiles).toMatchObject([{ lengthMm: 13_600 }]);
  });

  test('the pieces and the whole bars are weighed apart', async () => {
    const catalog = buildCatalog({ profiles: [buildProfile({ kgPerM: 1.257 })] });

    const { profiles } = await summarizeDoors([buildDoor()], catalog);

    expect(profiles).toMatchObject([{ weightKg: 8.0448, barWeightKg: 15.084 }]);
  });

  test('an unknown weight is null, not 0', async () => {
    const catalog = buildCatalog({ profiles: [buildProfile({ kgPerM: null })] });

    const { profiles } = await summarizeDoors([buildDoor()], catalog);

    expect(profiles).toMatchObject([{ weightKg: null, barWeightKg: null }]);
  });

  test('an oversize piece counts in the length and is named, but takes no bar', async () => {
    const { profiles } = await summarizeDoors([buildDoorWithPieces('D1', [[6001, 1]])]);

    expect(profiles).toMatchObject([
      { lengthMm: 6001, barCount: 0, oversizePieces: [{ lengthMm: 6001 }] },
    ]);
  });
});

describe('purchase cost', () => {
  test("is the whole bars at today's price plus the color's surcharge", async () => {
    const colors = [{ name: 'Oak', surchargePct: 25, active: true }];
    const catalog = buildCatalog({
      systems: [buildSystem({ colors })],
      profiles: [buildProfile({ price: 120_000 })],
    });
    const { profiles } = await summarizeDoors([buildDoor({ color: 'Oak' })], catalog);

    expect(calculateTotalPurchaseCost(profiles, catalog)).toBe(1_800_000);
  });

  test('counts a bar that was cut from other stock at its own length', async () => {
    const source = markBars(await storePlans(buildPlanningSource()), [1]);
    const catalog = buildCatalog({ profiles: [buildProfile({ stockLengthMm: 5800 })] });
    const plans = getProfilePlans(await storePlans({ ...source, catalog }));

    const { profiles } = summarizeMaterials(source.doors, plans);

    expect(calculateTotalPurchaseCost(profiles, catalog)).toBe(1_180_000);
  });

  test('includes the bars that an oversize piece needs', async () => {
    const { profiles } = await summarizeDoors([buildDoorWithPieces('D1', [[6001, 1]])]);

    expect(calculateTotalPurchaseCost(profiles, buildCatalog())).toBe(1_200_000);
  });

  test('is null while a price is missing', async () => {
    const catalog = buildCatalog({ profiles: [buildProfile({ price: null })] });
    const { profiles } = await summarizeDoors([buildDoor()], catalog);

    expect(calculateTotalPurchaseCost(profiles, catalog)).toBeNull();
  });
});

describe('glass', () => {
  test('the area adds up over doors and their sets', async () => {
    const { glass } = await summarizeDoors([
      buildGlazedDoor({ id: 'a' }),
      buildGlazedDoor({ id: 'b', qty: 2 }),
    ]);

    expect(glass).toMatchObject([{ name: 'Tempered 8', areaMm2: 3_000_000, paneCount: 6 }]);
  });

  test('equal panes merge within a door but not between doors', async () => {
    const { glass } = await summarizeDoors([
      buildGlazedDoor({ id: 'a', label: 'D1', panes: [PANE, { ...PANE, partName: 'Lower' }] }),
      buildGlazedDoor({ id: 'b', label: 'D2' }),
    ]);

    expect(glass[0].panes).toMatchObject([
      { doorLabel: 'D1', paneCount: 4 },
      { doorLabel: 'D2', paneCount: 2 },
    ]);
  });

  test('doors calculated before and after a change of thickness stay apart', async () => {
    const glassTypes = [buildGlassType({ name: 'Tempered 10', thicknessMm: 10 })];

    const { glass } = await summarizeDoors([
      buildGlazedDoor({ id: 'a' }),
      buildGlazedDoor({ id: 'b', snapshot: buildSnapshot({ glassTypes }) }),
    ]);

    expect(glass.map((material) => material.name)).toEqual(['Tempered 8', 'Tempered 10']);
  });

  test('panes without a glass type are listed apart', async () => {
    const panes = [PANE, { ...PANE, glassTypeId: null }];

    const { glass } = await summarizeDoors([buildGlazedDoor({ panes })]);

    expect(glass.map((material) => material.name)).toEqual(['Tempered 8', null]);
  });
});

describe('accessories', () => {
  test('fractional quantities add up exactly', async () => {
    const { accessories } = await summarizeDoors([buildDoor({ accessories: [GASKET], qty: 3 })]);

    expect(accessories).toMatchObject([{ name: 'Gasket', quantity: 0.3 }]);
  });

  test('quantities in different units stay apart', async () => {
    const { accessories } = await summarizeDoors([
      buildDoor({ id: 'a', accessories: [GASKET] }),
      buildDoor({ id: 'b', accessories: [{ ...GASKET, unit: 'roll' }] }),
    ]);

    expect(accessories.map((accessory) => accessory.unit)).toEqual(['m', 'roll']);
  });
});
