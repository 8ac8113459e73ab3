import {
  buildDoor,
  buildGlassType,
  buildProfile,
  buildSnapshot,
} from '../../../../dev/testing/factories';
import { buildDoorWithCost, buildDoorWithProfile } from '../../../../dev/testing/pricedDoors';
import { calculateBarCost, getLineAreaM2, priceDoors } from '.';

async function priceLine(door, marginPct = 0) {
  return (await priceDoors({ doors: [door], marginPct })).lines[0];
}

const PANE = { glassTypeId: 'glass-1', partName: 'Pane', widthMm: 1132, heightMm: 1932, count: 1 };

describe('cost', () => {
  test('of a profile per kg is net metres × kg/m × price, with surcharge and waste', async () => {
    const door = buildDoorWithProfile(
      { kgPerM: 1.257, price: 128_000 },
      {},
      { colorSurchargePct: 10, wastePct: 5 },
    );
    // 6.4 × 1.257 × 128,000 × 1.1 × 1.05 = 1,189,343.232
    expect((await priceLine(door)).components.profiles).toBe(1_189_343);
  });

  test('of steel has no color surcharge', async () => {
    const door = buildDoorWithProfile({ material: 'steel' }, {}, { colorSurchargePct: 10 });
    expect((await priceLine(door)).components.profiles).toBe(640_000);
  });

  test('is the sum of the rounded components', async () => {
    const door = buildDoor({
      panes: [PANE],
      accessories: [
        { accessoryId: 'accessory-1', name: 'Gasket', unit: 'm', quantity: 0.35, unitPrice: 330 },
      ],
      snapshot: buildSnapshot({
        glassTypes: [buildGlassType({ pricePerM2: 225_000 })],
        labourPerM2: 150_000,
      }),
    });
    expect(await priceLine(door)).toMatchObject({
      components: { profiles: 640_000, glass: 492_080, accessories: 116, labour: 360_000 },
      cost: 1_492_196,
    });
  });

  test('leaves out a pane that has no glass type', async () => {
    expect((await priceLine(buildDoor({ panes: [{ ...PANE, glassTypeId: null }] }))).cost).toBe(
      640_000,
    );
  });

  test('of whole bars per kg is their weight × price', () => {
    const profile = buildProfile({ kgPerM: 1.257, price: 128_000, stockLengthMm: 5800 });
    expect(calculateBarCost({ profile, colorSurchargePct: 0, barCount: 3 })).toBe(2_799_590);
  });
});

describe('a line', () => {
  test('multiplies the rounded unit price', async () => {
    expect(await priceLine(buildDoorWithCost(1_234_569, { qty: 3 }), 15)).toMatchObject({
      price: 1_419_754,
      amount: 4_259_262,
    });
  });

  test('holds an amount past 32 bits', async () => {
    expect((await priceLine(buildDoorWithCost(12_960_000, { qty: 999 }))).amount).toBe(
      12_947_040_000,
    );
  });

  test('past the amount limit has no price and says why', async () => {
    const pricing = await priceDoors({
      doors: [buildDoorWithCost(1e15, { qty: 2 })],
      marginPct: 0,
    });
    expect(pricing).toMatchObject({ subtotal: null, isOverLimit: true, lines: [{ price: null }] });
  });
});

describe('an override', () => {
  const createOverride = (amount, minAreaM2) => ({ mode: 'perM2', amount, minAreaM2 });

  test('per m² bills the area rounded to 0.01 m²', async () => {
    const door = buildDoor({
      widthMm: 1640,
      heightMm: 940,
      priceOverride: createOverride(2_000_000, 0),
    });
    expect((await priceLine(door, 20)).price).toBe(3_080_000);
  });

  test('per m² bills at least the minimum area', async () => {
    const door = buildDoor({
      widthMm: 1195,
      heightMm: 2468,
      priceOverride: createOverride(2_600_000, 3.6),
    });
    expect((await priceLine(door)).price).toBe(9_360_000);
  });

  test('per m² prints the billed area of all sets', () => {
    const door = buildDoor({
      widthMm: 1195,
      heightMm: 2468,
      qty: 3,
      priceOverride: createOverride(1, 3.6),
    });
    expect(getLineAreaM2(door)).toBe(10.8);
  });

  test('below the cost is marked', async () => {
    const priceOverride = { mode: 'perSet', amount: 639_999, minAreaM2: 0 };
    expect(await priceLine(buildDoor({ priceOverride }))).toMatchObject({
      price: 639_999,
      isBelowCost: true,
    });
  });

  test('gives a price while the cost is missing', async () => {
    const priceOverride = { mode: 'perSet', amount: 900_000, minAreaM2: 0 };
    expect(await priceLine(buildDoorWithProfile({ price: null }, { priceOverride }))).toMatchObject(
      {
        cost: null,
        price: 900_000,
      },
    );
  });
});

describe('a missing value', () => {
  test('leaves the subtotal unknown', async () => {
    const doors = [buildDoor(), buildDoorWithProfile({ price: null }, { id: 'door-2' })];
    expect(await priceDoors({ doors, marginPct: 20 })).toMatchObject({
      cost: null,
      subtotal: null,
    });
  });

  test('is named once for the whole project', async () => {
    const door = buildDoorWithProfile(
      { price: null, kgPerM: null },
      {
        panes: [PANE],
        accessories: [
          {
            accessoryId: 'accessory-1',
            name: 'Hinge',
            unit: 'piece',
            quantity: 3,
            unitPrice: null,
          },
        ],
      },
      { glassTypes: [buildGlassType({ pricePerM2: null })] },
    );
    expect((await priceDoors({ doors: [door, door], marginPct: 20 })).missingPrices).toEqual([
      { kind: 'profilePrice', id: 'profile-1', name: 'F100' },
      { kind: 'profileWeight', id: 'profile-1', name: 'F100' },
      { kind: 'glassPrice', id: 'glass-1', name: 'Tempered 8' },
      { kind: 'accessoryPrice', id: 'accessory-1', name: 'Hinge' },
    ]);
  });

  test('is not the weight of a profile priced per bar', async () => {
    const door = buildDoorWithProfile({ priceMode: 'perBar', kgPerM: null });
    expect((await priceLine(door)).missingPrices).toEqual([]);
  });
});
