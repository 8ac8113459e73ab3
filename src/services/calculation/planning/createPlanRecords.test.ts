import { buildCutPart, buildDoor } from '../../../../dev/testing/factories';
import {
  buildDoorWithPieces,
  buildPlanningSource,
  getFirstPlan,
  markBars,
  storePlans,
} from '../../../../dev/testing/planning';

const MUTATION_LIMIT_BYTES = 1_000_000;

/** Doors of 100 pieces each, all different, so that no two bars merge. */
function planDistinctPieces(doorCount) {
  const parts = Array.from({ length: 100 }, (_, index) =>
    buildCutPart({ partName: `Nẹp kính đứng ${index}`, lengthMm: 595, count: 1 }),
  );
  const doors = Array.from({ length: doorCount }, (_, index) =>
    buildDoor({ id: `${index}`.padStart(36, '0'), label: `Cửa sổ ${index}`, parts }),
  );
  return storePlans(buildPlanningSource({ doors }));
}

test('keeps each record under the mutation limit at 200,000 different pieces', async () => {
  const source = await planDistinctPieces(2000);

  const sizes = source.cutPlans.map((record) => Buffer.byteLength(JSON.stringify(record)));

  expect(Math.max(...sizes)).toBeLessThan(MUTATION_LIMIT_BYTES);
  expect(getFirstPlan(source)).toMatchObject({ isUpToDate: true, barCount: 20_000 });
});

test('ignores a split plan until its last record has arrived', async () => {
  const source = await planDistinctPieces(20);

  const plan = getFirstPlan({ ...source, cutPlans: source.cutPlans.slice(0, -1) });

  expect(source.cutPlans.length).toBeGreaterThan(1);
  expect(plan).toMatchObject({ sequence: 0, barCount: 0 });
});

test('counts a mark on a continuation record', async () => {
  const source = markBars(await planDistinctPieces(20), [200]);

  expect(getFirstPlan(source)).toMatchObject({ isUpToDate: true, cutBarCount: 1 });
});

test('stores 999 sets of a door as one pattern', async () => {
  const doors = [buildDoorWithPieces('D1', [[2990, 2]], { qty: 999 })];

  const { cutPlans } = await storePlans(buildPlanningSource({ doors }));

  expect(cutPlans).toMatchObject([{ bars: [{ barCount: 999 }] }]);
});
