/** Edits and changes reach the real server and a second phone exactly once. No browser is used. */
import { randomUUID } from 'node:crypto';

import { buildProject } from '../dev/testing/factories';
import { loseNextReply, type TestDevice } from '../dev/testing/TestDevice';
import { expect, test } from './support/syncScenario';

function refuseCurrentToken(device: TestDevice) {
  let refusedHeader: string | null = null;
  device.interceptRequest = (request, send) => {
    refusedHeader ??= request.headers.get('Authorization');
    if (request.headers.get('Authorization') === refusedHeader) {
      request.headers.set('Authorization', 'Bearer expired');
    }
    return send(request);
  };
}

test('stores 3 queued doors once after a lost reply and an expired token', async ({ scenario }) => {
  const { a } = scenario;
  a.isOffline = true;
  for (const label of ['D1', 'D2', 'D3']) await scenario.addDoor(a, { label });
  await a.sync();
  loseNextReply(a);
  await a.reconnect();
  refuseCurrentToken(a);

  await scenario.syncBoth();

  scenario.expectDoorsOnBoth([{}, {}, {}]);
  expect(a.queue).toMatchObject({ pendingMutations: [], rejectedMutations: [], conflicts: [] });
});

test("keeps B's later quantity when A replays a write", async ({ scenario }) => {
  const { a, b } = scenario;
  await scenario.addSharedDoor();
  loseNextReply(a);
  await scenario.editDoor(a, { qty: 2 });
  await a.sync();
  await b.sync();
  await scenario.editDoor(b, { qty: 5 });
  await b.sync();

  await scenario.syncBoth();

  scenario.expectDoorsOnBoth([{ qty: 5 }]);
  expect(a.queue.conflicts).toEqual([]);
});

test('delivers every row of a revision that is larger than a page', async ({ scenario }) => {
  const { a, b } = scenario;
  let pageCount = 0;
  b.interceptRequest = (request, send) => {
    if (request.url.includes('cursor=')) pageCount += 1;
    return send(request);
  };
  const records = Array.from({ length: 600 }, () => ({
    ...buildProject({ id: randomUUID() }),
    baseRevision: null,
  }));
  await a.runtime.api.PUT('/projects', { body: { records } });

  await b.sync();

  expect(b.runtime.selectors.selectProjects(b.state)).toHaveLength(601);
  expect(pageCount).toBeGreaterThan(0);
});

test('applies the valid edits around a 422, and lists that one intact', async ({ scenario }) => {
  const { a, team } = scenario;
  const invalidDoor = { ...team.calculateDoor(a, { label: 'D2', sortIndex: 1 }), qty: 1000 };
  a.isOffline = true;
  await scenario.addDoor(a, { label: 'D1' });
  await a.save('doors', invalidDoor, null);
  await scenario.addDoor(a, { label: 'D3', sortIndex: 2 });

  await scenario.syncBoth();

  scenario.expectDoorsOnBoth([{ label: 'D1' }, { label: 'D3' }]);
  expect(a.queue.rejectedMutations).toMatchObject([
    {
      failure: { status: 422, fields: { 'records.0.qty': ['max_value'] } },
      mutation: { operation: { records: [invalidDoor] } },
    },
  ]);
});

test('resumes by itself after a kill during a send, and applies the edit once', async ({
  scenario,
}) => {
  const { a, b } = scenario;
  await scenario.addSharedDoor();
  a.interceptRequest = async (request, send) => {
    const response = await send(request);
    if (request.method === 'PUT') await a.kill();
    return response;
  };
  await scenario.editDoor(a, { qty: 2 });
  await expect.poll(() => a.isAlive).toBe(false);
  await b.sync();
  const [appliedDoor] = scenario.getDoors(b);
  a.interceptRequest = (request, send) => send(request);

  await a.restart();

  await expect.poll(() => a.queue.pendingMutations).toEqual([]);
  expect(scenario.getDoors(a)).toMatchObject([{ qty: 2, revision: appliedDoor.revision }]);
});

test('delivers a write that commits while a pull is under way', async ({ scenario }) => {
  const { a, b } = scenario;
  b.interceptRequest = async (request, send) => {
    const response = await send(request);
    if (!request.url.includes('/sync')) return response;
    b.interceptRequest = (nextRequest) => send(nextRequest);
    await scenario.addDoor(a);
    await a.sync();
    return response;
  };

  await b.sync();
  await b.sync();

  expect(scenario.getDoors(b)).toHaveLength(1);
});

test("brings a colleague's change through the socket", async ({ scenario }) => {
  await scenario.addDoor(scenario.a);
  await expect.poll(() => scenario.getDoors(scenario.b)).toHaveLength(1);
});

test('closes the workshop on the phone of a removed member', async ({ scenario }) => {
  const { a, b } = scenario;
  const { data: team } = await a.runtime.api.GET('/workshop/team');
  await a.runtime.api.DELETE('/workshop/members/{id}', {
    params: { path: { id: team!.members[1].id } },
  });
  await expect.poll(() => b.state.session.endReason).toBe('removed');
});
