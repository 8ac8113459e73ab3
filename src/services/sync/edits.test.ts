import { buildCutPart, buildDoor, buildProject } from '../../../dev/testing/factories';
import { startFakeDevice } from '../../../dev/testing/fakeDevice';

let device, services, workshop;

beforeEach(async () => {
  ({ device, services, workshop } = await startFakeDevice());
  device.isOffline = true;
});
afterEach(() => device.kill());

const buildDoors = (count, fields = {}) =>
  Array.from({ length: count }, (_, index) => buildDoor({ id: `door-${index}`, ...fields }));
const saveDoors = (doors) =>
  device.workspace.edits.saveRecords(
    doors.map((record) => ({ kind: 'doors', record, baseRevision: null })),
  );

it('opens a project that was created offline, also after a restart', async () => {
  await device.save('projects', buildProject({ id: 'project-2' }), null);
  await device.save('doors', buildDoor({ projectId: 'project-2' }), null);
  await device.restart();
  expect(device.getDoors('project-2')).toHaveLength(1);
});

it('leaves an unchanged status out of a project edit', async () => {
  await device.editProject('project-1', { vatOn: true });
  expect(device.queue.pendingMutations[0].operation.records[0]).not.toHaveProperty('status');
});

it("does not freeze the caller's record", async () => {
  const door = buildDoor();
  await saveDoors([door]);
  expect(Object.isFrozen(door.parts)).toBe(false);
});

it('splits a large batch into requests under 1 MB', async () => {
  const byteCounts = [];
  device.interceptRequest = async (request, send) => {
    byteCounts.push((await request.clone().arrayBuffer()).byteLength);
    return send(request);
  };
  await saveDoors(buildDoors(300, { note: 'ử'.repeat(2000) }));
  await device.reconnect();
  expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
  expect(workshop.list('doors')).toHaveLength(300);
});

it('refuses a record over 5 MB', async () => {
  const save = saveDoors(buildDoors(1, { note: 'ử'.repeat(1_800_000) }));
  await expect(save).rejects.toMatchObject({ code: 'request_too_large' });
});

it('accepts 2,000 door lines and refuses one more', async () => {
  await saveDoors(buildDoors(2000));
  await expect(saveDoors([buildDoor({ id: 'extra' })])).rejects.toMatchObject({
    code: 'door_limit',
  });
  expect(device.getDoors('project-1')).toHaveLength(2000);
});

it('accepts 200,000 pieces and refuses one more', async () => {
  await saveDoors(buildDoors(2, { qty: 500, parts: [buildCutPart({ count: 200 })] }));
  const extraDoor = buildDoor({ id: 'extra', parts: [buildCutPart({ count: 1 })] });
  await expect(saveDoors([extraDoor])).rejects.toMatchObject({ code: 'piece_limit' });
});

it('accepts a subtotal of 10¹⁵ and refuses more', async () => {
  await saveDoors(buildDoors(2, { qty: 2, price: 2.5e14 }));
  const extraDoor = buildDoor({ id: 'extra', price: 1 });
  await expect(saveDoors([extraDoor])).rejects.toMatchObject({ code: 'amount_limit' });
});

it('refuses recalculated results that exceed the piece limit', async () => {
  const [door] = buildDoors(1, { qty: 500, parts: [buildCutPart({ count: 400 })] });
  await saveDoors([door]);
  const result = { ...door, parts: [buildCutPart({ count: 401 })] };
  const save = device.workspace.edits.saveDoorResults('project-1', [result]);
  await expect(save).rejects.toMatchObject({ code: 'piece_limit' });
});

it('writes one small value for a door, whatever the project holds', async () => {
  await saveDoors(buildDoors(500));
  await device.reconnect();
  await device.workspace.flush();
  device.isOffline = true;
  const setItem = jest.spyOn(services.storage, 'setItem');

  await device.editDoor('project-1', 'door-7', { qty: 2 });

  expect(setItem).toHaveBeenCalledTimes(1);
  expect(setItem.mock.calls[0][1].length).toBeLessThan(2000);
});

describe('a save of several kinds', () => {
  const saveProjectWithDoor = () =>
    device.workspace.edits.saveRecords([
      { kind: 'projects', record: buildProject({ id: 'project-2' }), baseRevision: null },
      { kind: 'doors', record: buildDoor({ projectId: 'project-2' }), baseRevision: null },
    ]);

  it.each([0, 1, 2, 3])('leaves nothing when the app is killed after %i writes', async (count) => {
    device.writeCountUntilKill = count;
    await expect(saveProjectWithDoor()).rejects.toThrow();
    await device.restart();
    expect(device.queue).toMatchObject({ pendingMutations: [], unreadableCount: 0 });
  });

  it('is whole after a restart once it has resolved', async () => {
    await saveProjectWithDoor();
    await device.restart();
    expect(device.queue.pendingMutations.map(({ operation }) => operation.kind)).toEqual([
      'projects',
      'doors',
    ]);
  });
});
