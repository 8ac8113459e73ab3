/** Two phones change the same data through the real server. No browser is used. */
import { randomUUID } from 'node:crypto';

import { buildCutPlan, buildQuoteRevision } from '../dev/testing/outputFactories';
import { expect, test } from './support/syncScenario';

const HOUR_MS = 3_600_000;

test('lets the later edit win although the earlier device is a day ahead', async ({ scenario }) => {
  const { a, b } = scenario;
  await scenario.addSharedDoor();
  b.isOffline = true;
  a.clockOffsetMs = 24 * HOUR_MS;
  await scenario.editDoor(a, { qty: 2 });
  await a.sync();
  await scenario.editDoor(b, { qty: 5 });

  await scenario.syncBoth();

  scenario.expectDoorsOnBoth([{ qty: 5 }]);
});

test.describe('when A edits at 09:00 offline, B at 10:00, and A reconnects at 17:00', () => {
  test.beforeEach(async ({ scenario }) => {
    const { a, b } = scenario;
    await scenario.addSharedDoor();
    for (const [device, widthMm, ageHours] of [
      [a, 1300, 8],
      [b, 1250, 7],
    ] as const) {
      device.isOffline = true;
      device.clockOffsetMs = -ageHours * HOUR_MS;
      await scenario.editDoor(device, { widthMm });
      await device.sync();
      device.clockOffsetMs = 0;
    }
    await b.reconnect();
    await scenario.syncBoth();
  });

  test("keeps B's door and shows A both versions", async ({ scenario }) => {
    scenario.expectDoorsOnBoth([{ widthMm: 1250 }]);
    await scenario.a.restart();
    expect(scenario.a.queue.conflicts).toMatchObject([
      { kind: 'doors', winner: 'stored', sent: { widthMm: 1300 }, stored: { widthMm: 1250 } },
    ]);
  });

  test("lets A restore A's version", async ({ scenario }) => {
    const { a } = scenario;
    await a.workspace.remedies.restoreOtherVersion(a.queue.conflicts[0].id);
    await scenario.syncBoth();
    scenario.expectDoorsOnBoth([
      { widthMm: 1300, parts: [{ lengthMm: 1300 }, { lengthMm: 2000 }] },
    ]);
    expect(a.queue.conflicts).toEqual([]);
  });
});

test("keeps B's width when A recalculates offline", async ({ scenario }) => {
  const { a, b, team, projectId } = scenario;
  await scenario.addSharedDoor();
  a.isOffline = true;
  await scenario.editDoor(b, { widthMm: 1250 });
  await b.sync();
  await a.workspace.edits.saveDoorResults(projectId, [
    team.calculateDoor(a, scenario.getDoors(a)[0]),
  ]);

  await scenario.syncBoth();

  scenario.expectDoorsOnBoth([{ widthMm: 1250, parts: [{ lengthMm: 1250 }, { lengthMm: 2000 }] }]);
  expect(a.queue.conflicts).toEqual([]);
});

test("prices A's offline width at B's later margin", async ({ scenario }) => {
  const { a, b, projectId } = scenario;
  await scenario.addSharedDoor();
  a.isOffline = true;
  await scenario.editDoor(a, { widthMm: 900 });
  await b.editProject(projectId, { marginPct: 50 });
  await scenario.writePrices(b);
  await b.sync();

  await scenario.syncBoth();
  await scenario.writePrices(a);
  await scenario.syncBoth();

  // 2 × 900 + 2 × 2000 fit one bar of 900,000.
  scenario.expectDoorsOnBoth([{ widthMm: 900, price: 1_350_000 }]);
  expect(a.queue.conflicts).toEqual([]);
});

test('shows A the conflict when a new width arrives while its form is open', async ({
  scenario,
}) => {
  const { a, b } = scenario;
  await scenario.addSharedDoor();
  const [openedDoor] = scenario.getDoors(a);
  await scenario.editDoor(b, { widthMm: 1250 });
  await scenario.syncBoth();

  await scenario.editDoor(a, { note: 'Kitchen' }, openedDoor);
  await a.sync();

  expect(a.queue.conflicts).toMatchObject([
    { winner: 'sent', sent: { widthMm: 1200 }, stored: { widthMm: 1250 } },
  ]);
});

test('shares the bars of doors that two offline phones added', async ({ scenario }) => {
  const { a, b, projectId } = scenario;
  for (const device of [a, b]) {
    device.isOffline = true;
    await scenario.addDoor(device);
    await scenario.writePrices(device);
  }

  await scenario.syncBoth();
  const { components } = await scenario.writePrices(a);
  await scenario.syncBoth();

  expect(components.profiles).toBe(2_700_000);
  expect(b.getProject(projectId)?.subtotal).toBe(3_240_000);
});

test('makes one mark of a bar that two phones mark', async ({ scenario }) => {
  const { a, b, team, projectId } = scenario;
  const plan = buildCutPlan(
    { id: randomUUID(), projectId, profileId: team.profileId },
    randomUUID(),
  );
  await a.workspace.edits.saveCutPlans([plan]);
  await scenario.syncBoth();
  for (const device of [a, b]) {
    device.isOffline = true;
    await device.workspace.edits.saveCutMarks(projectId, [
      { planId: plan.id, barIndex: 3, isCut: true },
    ]);
  }

  await scenario.syncBoth();

  for (const device of [a, b]) {
    expect(device.runtime.selectors.selectContents(device.state, projectId)).toMatchObject({
      cutPlans: [{ bars: [{ barCount: 10 }] }],
      cutMarks: [{ barIndex: 3, isCut: true }],
    });
  }
});

test("keeps B's discount and status when A's offline quote arrives", async ({ scenario }) => {
  const { a, b, projectId } = scenario;
  const terms = { discount: { mode: 'percent', value: 5 }, status: 'inProduction' } as const;
  a.isOffline = true;
  await a.workspace.edits.saveQuoteRevision(buildQuoteRevision({ id: randomUUID(), projectId }));
  await b.editProject(projectId, terms);
  await b.sync();

  await scenario.syncBoth();

  expect([a.getProject(projectId), b.getProject(projectId)]).toMatchObject([terms, terms]);
  expect(b.runtime.selectors.selectContents(b.state, projectId)?.quoteRevisions).toHaveLength(1);
});

test('rejects an edit of a deleted door, and restores the door with it on retry', async ({
  scenario,
}) => {
  const { a, b, projectId } = scenario;
  await scenario.addSharedDoor();
  a.isOffline = true;
  await scenario.editDoor(a, { widthMm: 1300 });
  await b.workspace.edits.deleteRecord({
    kind: 'doors',
    id: scenario.getDoors(b)[0].id,
    projectId,
  });
  await b.sync();
  await scenario.syncBoth();
  scenario.expectDoorsOnBoth([]);

  await a.workspace.remedies.retryMutation(a.queue.rejectedMutations[0].mutationId);
  await scenario.syncBoth();

  scenario.expectDoorsOnBoth([{ widthMm: 1300 }]);
});

test("does not let a retried edit replace the same phone's newer one", async ({ scenario }) => {
  const { a } = scenario;
  await scenario.addSharedDoor();
  a.clockOffsetMs = -HOUR_MS;
  a.interceptRequest = async (request, send) =>
    request.method === 'PUT' ? new Response(null, { status: 500 }) : send(request);
  await scenario.editDoor(a, { widthMm: 1300 });
  await a.sync();
  await a.workspace.remedies.setMutationAside(a.queue.pendingMutations[0].id);
  a.clockOffsetMs = 0;
  a.interceptRequest = (request, send) => send(request);
  await scenario.editDoor(a, { widthMm: 1250 });

  await a.workspace.remedies.retryMutation(a.queue.rejectedMutations[0].mutationId);
  await scenario.syncBoth();

  scenario.expectDoorsOnBoth([{ widthMm: 1250 }]);
  expect(a.queue.conflicts).toMatchObject([{ sent: { widthMm: 1300 } }]);
});

test('returns a deleted model as inactive when an offline door uses it', async ({ scenario }) => {
  const { a, b, team } = scenario;
  a.isOffline = true;
  await scenario.addDoor(a);
  await b.workspace.edits.deleteRecord({ kind: 'models', id: team.modelId });
  await b.sync();

  await scenario.syncBoth();

  expect(b.runtime.selectors.selectCatalog(b.state).models[team.modelId]?.active).toBe(false);
});
