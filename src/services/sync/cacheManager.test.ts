import { buildDoor, buildProject } from '../../../dev/testing/factories';
import { startFakeDevice } from '../../../dev/testing/fakeDevice';
import { getStoredLength } from '../../../dev/testing/memoryStorage';

let device, services, workshop;

/** Each project has one door. A higher number has changed more recently. */
async function startDeviceWithProjects(projectCount) {
  ({ device, services, workshop } = await startFakeDevice({ records: { doors: [buildDoor()] } }));
  for (let number = 2; number <= projectCount; number += 1) {
    workshop.save('projects', [buildProject({ id: `project-${number}` })]);
    workshop.save('doors', [buildDoor({ id: `door-${number}`, projectId: `project-${number}` })]);
  }
  await device.sync();
  await device.workspace.flush();
}
afterEach(() => device.kill());

async function visitProjects(first, last) {
  for (let number = first; number <= last; number += 1)
    (await device.openProject(`project-${number}`))();
  await device.workspace.flush();
}

async function restartOffline() {
  device.isOffline = true;
  await device.restart();
}

function corruptValues(text) {
  for (const [key, value] of services.storage.values) {
    if (key.includes('/cache/') && value.includes(text)) services.storage.values.set(key, '{"form');
  }
}

const getCachedIds = () => device.state.cache.cachedProjectIds;

it('prefetches the ten projects that changed last', async () => {
  await startDeviceWithProjects(15);
  expect(getCachedIds()).toEqual(expect.arrayContaining(['project-15', 'project-6']));
  expect(getCachedIds()).not.toContain('project-5');
});

it('reads no project contents at start, and reads them offline when opened', async () => {
  await startDeviceWithProjects(3);
  await restartOffline();
  expect(device.state.cache.contents).toEqual({});
  await device.openProject('project-2');
  expect(device.getDoors('project-2')).toHaveLength(1);
});

it('applies a pull to a cached project that was not opened since the start', async () => {
  await startDeviceWithProjects(3);
  await restartOffline();
  workshop.save('doors', [buildDoor({ id: 'door-2', projectId: 'project-2', qty: 7 })]);
  await device.reconnect();
  await device.workspace.flush();
  await restartOffline();
  await device.openProject('project-2');
  expect(device.getDoors('project-2')).toMatchObject([{ qty: 7 }]);
});

it('shows no doors of an uncached project when a pull brings one of them', async () => {
  await startDeviceWithProjects(15);
  workshop.save('doors', [buildDoor({ id: 'new-door', projectId: 'project-2', qty: 2 })]);
  device.interceptRequest = (request, send) =>
    request.url.includes('projectId') ? Promise.reject(new TypeError('failed')) : send(request);
  await device.sync();
  expect(device.getDoors('project-2')).toBeUndefined();
  expect(device.getProject('project-2').doorCount).toBe(3);
});

it('evicts the least recently opened project', async () => {
  await startDeviceWithProjects(31);
  await visitProjects(1, 30);
  await visitProjects(1, 1);
  await visitProjects(31, 31);
  expect(getCachedIds()).toHaveLength(30);
  expect(getCachedIds()).not.toContain('project-2');
});

it("keeps a colleague's new project although the cache is full", async () => {
  await startDeviceWithProjects(30);
  await visitProjects(1, 30);
  workshop.save('projects', [buildProject({ id: 'new-project' })]);
  await device.sync();
  await device.workspace.flush();
  expect(getCachedIds()).toContain('new-project');
});

it('sends the queue although the server refuses the open project', async () => {
  await startDeviceWithProjects(15);
  device.interceptRequest = async (request, send) =>
    request.url.includes('projectId') ? new Response(null, { status: 500 }) : send(request);
  await device.openProject('project-2');
  await device.editDoor('project-1', 'door-1', { qty: 2 });
  await device.sync();
  expect(workshop.find('doors', 'door-1').qty).toBe(2);
});

it('never evicts a project with pending work', async () => {
  await startDeviceWithProjects(35);
  device.interceptRequest = async (request, send) =>
    request.method === 'PUT' ? new Response(null, { status: 503 }) : send(request);
  await device.editDoor('project-1', 'door-1', { qty: 2 });
  await visitProjects(2, 35);
  expect(getCachedIds()).toContain('project-1');
});

it('rewrites a small part of a large project after an edit', async () => {
  await startDeviceWithProjects(1);
  workshop.save(
    'doors',
    Array.from({ length: 1000 }, (_, index) => buildDoor({ id: `new-${index}` })),
  );
  await device.sync();
  await device.workspace.flush();
  const setItem = jest.spyOn(services.storage, 'setItem');

  await device.editDoor('project-1', 'new-500', { qty: 2 });
  await device.sync();
  await device.workspace.flush();

  const writtenLength = setItem.mock.calls.reduce((sum, [, value]) => sum + value.length, 0);
  expect(writtenLength).toBeLessThan(getStoredLength(services.storage) / 8);
});

it('does not accumulate keys over many edits', async () => {
  await startDeviceWithProjects(1);
  const keyCount = services.storage.values.size;
  for (let number = 2; number < 20; number += 1) {
    await device.save('doors', buildDoor({ id: `door-${number}` }), null);
    await device.sync();
    await device.workspace.flush();
  }
  expect(services.storage.values.size).toBe(keyCount);
});

describe('an unreadable cache value', () => {
  beforeEach(async () => {
    await startDeviceWithProjects(1);
    device.isOffline = true;
    await device.save('doors', buildDoor({ id: 'door-2' }), null);
  });

  it.each([
    ['the manifest', '"chunks"'],
    ['the catalog', 'Test system'],
    ['a project', 'door-1'],
  ])('in %s loses no queued edit, and is pulled again', async (_name, text) => {
    corruptValues(text);
    await device.restart();
    device.isOffline = false;
    await device.openProject('project-1');
    expect(device.getDoors('project-1').map(({ id }) => id)).toEqual(['door-1', 'door-2']);
    expect(device.queue.pendingMutations).toEqual([]);
  });
});

it('reports an unreadable mutation and leaves it in storage', async () => {
  await startDeviceWithProjects(1);
  device.isOffline = true;
  await device.editDoor('project-1', 'door-1', { qty: 2 });
  const key = [...services.storage.values.keys()].find((key) => key.includes('/mutation/'));
  services.storage.values.set(key, '{"formatVersion":2}');
  await device.restart();
  await device.workspace.flush();
  expect(device.queue.unreadableCount).toBe(1);
  expect(services.storage.values.has(key)).toBe(true);
});

describe('a full storage', () => {
  it('evicts other projects to store an edit', async () => {
    await startDeviceWithProjects(5);
    await device.openProject('project-1');
    device.isOffline = true;
    services.storage.capacity = getStoredLength(services.storage);
    await device.editDoor('project-1', 'door-1', { qty: 2 });
    expect(getCachedIds()).toEqual(['project-1']);
  });

  it('fails the save, and keeps the edits queued before it', async () => {
    await startDeviceWithProjects(1);
    device.isOffline = true;
    await device.editDoor('project-1', 'door-1', { qty: 2 });
    services.storage.capacity = 0;
    await expect(device.editDoor('project-1', 'door-1', { qty: 3 })).rejects.toMatchObject({
      code: 'storage_failed',
    });
    await device.restart();
    expect(device.getDoors('project-1')).toMatchObject([{ qty: 2 }]);
  });

  it('keeps an acknowledged edit that the cache has no room for', async () => {
    await startDeviceWithProjects(1);
    await device.openProject('project-1');
    device.isOffline = true;
    await device.editDoor('project-1', 'door-1', { qty: 2 });
    services.storage.capacity = 0;
    await device.reconnect();
    await device.workspace.flush();
    await restartOffline();
    expect(device.getDoors('project-1')).toMatchObject([{ qty: 2 }]);
  });
});
