import { buildDoor, buildGlassType, buildProject } from '../../../dev/testing/factories';
import { startFakeDevice } from '../../../dev/testing/fakeDevice';

const DOOR = { kind: 'doors', id: 'door-1', projectId: 'project-1' };
let device, workshop;

async function startDevice(records) {
  ({ device, workshop } = await startFakeDevice({ records }));
  return device.workspace.edits;
}
afterEach(() => device.kill());

const getCatalog = () => device.runtime.selectors.selectCatalog(device.state);

it('undoes a delete offline after the server has applied it', async () => {
  const edits = await startDevice({ doors: [buildDoor({ qty: 3 })] });
  await edits.deleteRecord(DOOR);
  await device.sync();
  device.isOffline = true;

  await edits.restoreRecord(DOOR);

  expect(device.getDoors('project-1')).toMatchObject([{ qty: 3 }]);
});

it('restores a project with its doors', async () => {
  const edits = await startDevice({ doors: [buildDoor()] });
  await edits.deleteRecord({ kind: 'projects', id: 'project-1' });
  await device.sync();
  await edits.restoreRecord({ kind: 'projects', id: 'project-1' });
  await device.sync();
  expect(device.getProject('project-1').doorCount).toBe(1);
  expect(device.getDoors('project-1')).toHaveLength(1);
});

it('hides the profiles and models of a system that is deleted offline', async () => {
  const edits = await startDevice();
  device.isOffline = true;
  await edits.deleteRecord({ kind: 'systems', id: 'system-1' });
  const { systems, profiles, models } = getCatalog();
  expect([systems, profiles, models]).toEqual([{}, {}, {}]);
});

it.each([
  ['models', 'model-1'],
  ['profiles', 'profile-1'],
  ['systems', 'system-1'],
  ['accessories', 'accessory-1'],
])('refuses offline to delete a record of %s that is in use', async (kind, id) => {
  await startDevice({ doors: [buildDoor()] });
  device.isOffline = true;
  await device.restart();
  await expect(device.workspace.edits.deleteRecord({ kind, id })).rejects.toMatchObject({
    code: 'in_use',
  });
  expect(device.queue.pendingMutations).toEqual([]);
});

describe('a glass type that only the server knows to be in use', () => {
  const GLASS = { kind: 'glassTypes', id: 'glass-1' };

  beforeEach(async () => {
    await startDevice({ glassTypes: [buildGlassType()] });
    workshop.save('projects', [buildProject({ id: 'project-2' })]);
    workshop.save('doors', [buildDoor({ projectId: 'project-2', glassTypeId: 'glass-1' })]);
  });

  it('is refused to the caller while online', async () => {
    await expect(device.workspace.edits.deleteRecord(GLASS)).rejects.toMatchObject({
      code: 'in_use',
    });
    expect(getCatalog().glassTypes).toHaveProperty('glass-1');
    expect(device.queue.rejectedMutations).toEqual([]);
  });

  it('is listed as rejected after an offline delete', async () => {
    device.isOffline = true;
    await device.workspace.edits.deleteRecord(GLASS);
    await device.reconnect();
    expect(device.queue.rejectedMutations).toMatchObject([{ failure: { code: 'in_use' } }]);
  });
});
