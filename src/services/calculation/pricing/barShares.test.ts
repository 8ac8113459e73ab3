import * as fc from 'fast-check';

import { buildDoorWithProfile } from '../../../../dev/testing/pricedDoors';
import { optimizeCuts } from '../cutting';
import { estimateDoorPrice, priceDoors } from '.';

const PER_BAR = { priceMode: 'perBar', price: 900_000 };
const SMALL_FRAME = { widthMm: 600, heightMm: 600 };

async function getCosts(doors) {
  return (await priceDoors({ doors, marginPct: 0 })).lines.map((line) => line.cost);
}

test('two equal doors share three bars equally', async () => {
  const doors = [buildDoorWithProfile(PER_BAR), buildDoorWithProfile(PER_BAR, { id: 'door-2' })];
  expect(await getCosts(doors)).toEqual([1_350_000, 1_350_000]);
});

test('the sets of one line share bars', async () => {
  expect(await getCosts([buildDoorWithProfile(PER_BAR, { qty: 2 })])).toEqual([1_350_000]);
});

test('shares are by length plus kerf', async () => {
  const doors = [buildDoorWithProfile(PER_BAR), buildDoorWithProfile(PER_BAR, SMALL_FRAME)];
  // 1,800,000 × 6420 / 8840 and 1,800,000 × 2420 / 8840
  expect(await getCosts(doors)).toEqual([1_307_240, 492_760]);
});

test('two colors never share a bar', async () => {
  const doors = ['White', 'Brown'].map((color) =>
    buildDoorWithProfile(PER_BAR, { ...SMALL_FRAME, color }),
  );
  expect(await getCosts(doors)).toEqual([900_000, 900_000]);
});

test('doors of two colors share steel', async () => {
  const doors = ['White', 'Brown'].map((color) =>
    buildDoorWithProfile({ ...PER_BAR, material: 'steel' }, { ...SMALL_FRAME, color }),
  );
  expect(await getCosts(doors)).toEqual([450_000, 450_000]);
});

test('an oversize piece costs the bars that its length needs', async () => {
  const door = buildDoorWithProfile({ ...PER_BAR, stockLengthMm: 5800 }, { heightMm: 5900 });
  // Two jambs of 2 bars each, and 1 bar for both rails.
  expect(await getCosts([door])).toEqual([4_500_000]);
});

test('a stale door keeps its cost when another door is saved at a new price and kerf', async () => {
  const freshDoor = buildDoorWithProfile({ ...PER_BAR, price: 1_000_000 }, {}, { kerfMm: 10 });
  expect(await getCosts([buildDoorWithProfile(PER_BAR), freshDoor])).toEqual([
    1_350_000, 1_500_000,
  ]);
});

test('the estimate counts the bars shared with the rest of the project', () => {
  const door = buildDoorWithProfile(PER_BAR);
  expect(estimateDoorPrice({ door, otherDoors: [door], marginPct: 20 })).toMatchObject({
    price: 1_620_000,
    isEstimate: true,
  });
});

test('a price per kg is no estimate', () => {
  const door = buildDoorWithProfile({});
  expect(estimateDoorPrice({ door, otherDoors: [], marginPct: 0 }).isEstimate).toBe(false);
});

describe('for any doors', () => {
  const size = fc.integer({ min: 200, max: 3000 });
  const arbitraryDoors = fc
    .array(fc.record({ widthMm: size, heightMm: size, qty: fc.integer({ min: 1, max: 3 }) }), {
      minLength: 1,
      maxLength: 4,
    })
    .map((specs) => specs.map((spec) => buildDoorWithProfile(PER_BAR, spec)));

  test('the shares add up to the planned bars, within the rounding of each set', async () => {
    await fc.assert(
      fc.asyncProperty(arbitraryDoors, async (doors) => {
        const pieces = doors.flatMap(({ parts, qty }) =>
          parts.map(({ lengthMm, count }) => ({ lengthMm, pieceCount: count * qty })),
        );
        const { patterns } = await optimizeCuts({ stockLengthMm: 6000, kerfMm: 5, pieces });
        const barCount = patterns.reduce((sum, pattern) => sum + pattern.barCount, 0);
        const setCount = doors.reduce((sum, door) => sum + door.qty, 0);
        const { cost } = await priceDoors({ doors, marginPct: 0 });
        expect(Math.abs(cost - barCount * 900_000)).toBeLessThanOrEqual(setCount / 2);
      }),
      { seed: 3, numRuns: 30 },
    );
  });

  test('the costs do not depend on the order of the doors', async () => {
    await fc.assert(
      fc.asyncProperty(arbitraryDoors, async (doors) => {
        expect((await getCosts([...doors].reverse())).reverse()).toEqual(await getCosts(doors));
      }),
      { seed: 4, numRuns: 30 },
    );
  });
});
