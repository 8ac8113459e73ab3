import {
  buildDoorWithPieces,
  buildPlanningSource,
  getFirstPlan,
  storePlans,
} from '../../../../dev/testing/planning';

const DOOR = buildDoorWithPieces('D1', [[2000, 2]]);

async function readPlanBeforeAndAfter(change) {
  const source = await storePlans(buildPlanningSource({ doors: [DOOR] }));
  return [getFirstPlan(source), getFirstPlan({ ...source, doors: [{ ...DOOR, ...change }] })];
}

it('reuses a plan when only the price of a door changed', async () => {
  const [before, after] = await readPlanBeforeAndAfter({ price: 5_000_000, revision: 9 });
  expect(after).toBe(before);
});

it('reads a plan again when the quantity of a door changed', async () => {
  const [, after] = await readPlanBeforeAndAfter({ qty: 3 });
  expect(after).toMatchObject({ isUpToDate: false, requiredPieces: [{ pieceCount: 6 }] });
});
