import {
  buildCatalog,
  buildCutPart,
  buildDoor,
  buildProfile,
  buildSnapshot,
  buildWorkshop,
  TEST_TIME,
} from '../../../../dev/testing/factories';
import {
  buildDoorWithPieces,
  buildPlanningSource,
  getFirstPlan,
  storePlans,
} from '../../../../dev/testing/planning';
import { formatBarNumbers, getProfilePlans, planProject } from '.';

async function planDoors(doors, overrides = {}) {
  const source = buildPlanningSource({ doors, ...overrides });
  return (await planProject(source, { createdAt: TEST_TIME })).plans;
}

function getLengths(group) {
  return group.pieces.map((piece) => piece.lengthMm);
}

test('plans a 1200 × 2000 frame on two bars, the first with an offcut of 785', async () => {
  const [plan] = await planDoors([buildDoor()]);

  expect(plan.barGroups.map((group) => [getLengths(group), group.offcutMm])).toEqual([
    [[2000, 2000, 1200], 785],
    [[1200], 4795],
  ]);
});

test.each([
  [1995, [0]],
  [2000, [1990, 3995]],
])('leaves 3 × %d the offcuts %j', async (lengthMm, expectedOffcutsMm) => {
  const [plan] = await planDoors([buildDoorWithPieces('D1', [[lengthMm, 3]])]);

  expect(plan.barGroups.map((group) => group.offcutMm)).toEqual(expectedOffcutsMm);
});

test('gives the yield as the pieces over the stock', async () => {
  const [plan] = await planDoors([buildDoor()]);

  expect(plan.yieldPct).toBe(53.3);
});

test('keeps a white and a brown frame on separate bars', async () => {
  const size = { widthMm: 600, heightMm: 600 };
  const plans = await planDoors([
    buildDoor({ id: 'white', color: 'White', ...size }),
    buildDoor({ id: 'brown', color: 'Brown', ...size }),
  ]);

  expect(plans.map((plan) => [plan.color, plan.barCount])).toEqual([
    ['White', 1],
    ['Brown', 1],
  ]);
});

test('shares steel bars between doors of different colors', async () => {
  const snapshot = buildSnapshot({ profiles: [buildProfile({ material: 'steel' })] });
  const plans = await planDoors([
    buildDoorWithPieces('D1', [[600, 4]], { color: 'White', snapshot }),
    buildDoorWithPieces('D2', [[600, 4]], { color: 'Brown', snapshot }),
  ]);

  expect(plans.map((plan) => [plan.color, plan.barCount])).toEqual([['', 1]]);
});

test('shows 20 × 2990 as one diagram of ten bars with an offcut of 10', async () => {
  const [plan] = await planDoors([buildDoorWithPieces('D1', [[2990, 2]], { qty: 10 })]);

  expect(plan.barGroups.map((group) => [formatBarNumbers(group.bars), group.offcutMm])).toEqual([
    ['1–10', 10],
  ]);
});

test('mixes two doors on one bar only where the first runs out', async () => {
  const [plan] = await planDoors([
    buildDoorWithPieces('D1', [[2990, 5]]),
    buildDoorWithPieces('D2', [[2990, 5]]),
  ]);

  expect(
    plan.barGroups.map((group) => [group.bars.length, ...group.pieces.map((p) => p.doorLabel)]),
  ).toEqual([
    [2, 'D1', 'D1'],
    [1, 'D1', 'D2'],
    [2, 'D2', 'D2'],
  ]);
});

test('places a piece that fits only without its kerf alone, with no offcut', async () => {
  const [plan] = await planDoors([buildDoorWithPieces('D1', [[6000, 1]])]);

  expect(plan.barGroups.map((group) => [getLengths(group), group.offcutMm])).toEqual([[[6000], 0]]);
});

test('flags an oversize piece with its door and count', async () => {
  const [plan] = await planDoors([buildDoorWithPieces('D1', [[6001, 2]], { qty: 3 })]);

  expect(plan.oversizePieces).toMatchObject([{ doorLabel: 'D1', lengthMm: 6001, pieceCount: 6 }]);
  expect(plan.barCount).toBe(0);
});

test('takes the end trim off each bar', async () => {
  const workshop = buildWorkshop({ endTrimMm: 20 });
  const [plan] = await planDoors([buildDoorWithPieces('D1', [[1995, 3]])], { workshop });

  expect(plan.barGroups.map((group) => group.offcutMm)).toEqual([1980, 3980]);
});

test("uses the catalog's stock length, not the one stored with the door", async () => {
  const catalog = buildCatalog({ profiles: [buildProfile({ stockLengthMm: 5800 })] });
  const [plan] = await planDoors([buildDoorWithPieces('D1', [[5900, 1]])], { catalog });

  expect(plan.oversizePieces).toHaveLength(1);
});

test('calls a plan optimal when it meets its lower bound', async () => {
  const [plan] = await planDoors([buildDoor()]);

  expect(plan.isOptimal).toBe(true);
});

test('does not call a plan optimal above its lower bound', async () => {
  const source = await storePlans(buildPlanningSource());
  const cutPlans = source.cutPlans.map((record) => ({
    ...record,
    id: 'other',
    lowerBoundBarCount: 1,
  }));

  expect(getFirstPlan({ ...source, cutPlans }).isOptimal).toBe(false);
});

test('makes the identical plan, id included, from the doors in another order', async () => {
  const doors = [
    buildDoor({ id: 'a', label: 'D1' }),
    buildDoor({ id: 'b', label: 'D2', widthMm: 900, qty: 3 }),
    buildDoor({ id: 'c', label: 'D2', heightMm: 1200 }),
  ];

  const first = await storePlans(buildPlanningSource({ doors }));
  const second = await storePlans(buildPlanningSource({ doors: [...doors].reverse() }));

  expect(second.cutPlans).toEqual(first.cutPlans);
});

test('gives the plans of two projects with the same doors different ids', async () => {
  const first = await storePlans(buildPlanningSource({ projectId: 'project-1' }));
  const second = await storePlans(buildPlanningSource({ projectId: 'project-2' }));

  expect(second.cutPlans[0].id).not.toBe(first.cutPlans[0].id);
});

test('plans again only the profile whose pieces changed', async () => {
  const profiles = [buildProfile(), buildProfile({ id: 'bead' })];
  const buildGlazedDoor = (beadLengthMm) =>
    buildDoor({
      parts: [buildCutPart(), buildCutPart({ profileId: 'bead', lengthMm: beadLengthMm })],
      snapshot: buildSnapshot({ profiles }),
    });
  const source = await storePlans(buildPlanningSource({ doors: [buildGlazedDoor(1100)] }));

  const edited = await storePlans({ ...source, doors: [buildGlazedDoor(1090)] });

  expect(getProfilePlans(edited).map((plan) => [plan.profileId, plan.sequence])).toEqual([
    ['profile-1', 1],
    ['bead', 2],
  ]);
});

test('treats a plan as outdated after the kerf changes', async () => {
  const source = await storePlans(buildPlanningSource());

  const plan = getFirstPlan({ ...source, workshop: buildWorkshop({ kerfMm: 10 }) });

  expect(plan).toMatchObject({ isUpToDate: false, barGroups: [] });
});

test('rejects with an AbortError once its signal is aborted', async () => {
  const source = buildPlanningSource({ doors: [buildDoorWithPieces('D1', [[1234, 7]])] });

  const planning = planProject(source, { createdAt: TEST_TIME, signal: AbortSignal.abort() });

  await expect(planning).rejects.toMatchObject({ name: 'AbortError' });
});

test('keeps the identity of a plan whose inputs are unchanged', async () => {
  const source = await storePlans(buildPlanningSource());

  expect(getFirstPlan({ ...source, cutPlans: [...source.cutPlans] })).toBe(getFirstPlan(source));
});
