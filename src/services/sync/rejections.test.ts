import { FakeApiError } from '../../../dev/fakeApi/http';
import { buildDoor, buildProject } from '../../../dev/testing/factories';
import { startFakeDevice } from '../../../dev/testing/fakeDevice';

let device, fakeApi, workshop;

beforeEach(async () => {
  ({ device, fakeApi, workshop } = await startFakeDevice({ records: { doors: [buildDoor()] } }));
  device.isOffline = true;
});
afterEach(() => device.kill());

/** Returns a function that makes the route accept the record again. */
function refuseProjectNamed(name, status = 422) {
  const route = fakeApi.routes['/projects'];
  const { put } = route;
  route.put = (request) => {
    if (request.body.records[0].name === name) throw new FakeApiError(status, 'validation_error');
    return put(request);
  };
  return () => (route.put = put);
}

async function queueRefusedProjectWithDoor() {
  const acceptProject = refuseProjectNamed('Refused');
  await device.save('projects', buildProject({ id: 'project-2', name: 'Refused' }), null);
  await device.save('doors', buildDoor({ id: 'door-2', projectId: 'project-2' }), null);
  await device.editDoor('project-1', 'door-1', { qty: 4 });
  await device.reconnect();
  return acceptProject;
}

const getRejectedKinds = () =>
  device.queue.rejectedMutations.map(({ mutation }) => mutation.operation.kind);

it('rejects the doors of a rejected project with it, and sends the rest', async () => {
  await queueRefusedProjectWithDoor();
  const [project, door] = device.queue.rejectedMutations;
  expect(getRejectedKinds()).toEqual(['projects', 'doors']);
  expect(door.causeId).toBe(project.mutationId);
  expect(workshop.find('doors', 'door-1').qty).toBe(4);
});

it('sends the doors of a rejected project that a later save creates', async () => {
  refuseProjectNamed('Refused');
  await device.save('projects', buildProject({ id: 'project-2', name: 'Refused' }), null);
  await device.editProject('project-2', { name: 'Corrected' });
  await device.save('doors', buildDoor({ id: 'door-2', projectId: 'project-2' }), null);
  await device.reconnect();
  expect(workshop.list('doors', 'project-2')).toHaveLength(1);
});

it('sends the doors of a stored project whose edit is rejected', async () => {
  refuseProjectNamed('Refused');
  await device.editProject('project-1', { name: 'Refused' });
  await device.editDoor('project-1', 'door-1', { qty: 4 });
  await device.reconnect();
  expect(getRejectedKinds()).toEqual(['projects']);
});

it('keeps rejected mutations through a restart', async () => {
  await queueRefusedProjectWithDoor();
  const { rejectedMutations } = device.queue;
  await device.restart();
  expect(device.queue.rejectedMutations).toEqual(rejectedMutations);
});

it('retries a rejected mutation with its dependents', async () => {
  const acceptProject = await queueRefusedProjectWithDoor();
  acceptProject();
  await device.workspace.remedies.retryMutation(device.queue.rejectedMutations[1].mutationId);
  await device.sync();
  expect(workshop.list('doors', 'project-2')).toHaveLength(1);
  expect(device.queue.rejectedMutations).toEqual([]);
});

it('queues a mutation once when it is retried twice at once', async () => {
  await queueRefusedProjectWithDoor();
  device.isOffline = true;
  const { mutationId } = device.queue.rejectedMutations[0];
  const { retryMutation } = device.workspace.remedies;
  await Promise.all([retryMutation(mutationId), retryMutation(mutationId)]);
  expect(device.queue.pendingMutations).toHaveLength(2);
});

it('forgets a discarded mutation for good', async () => {
  await queueRefusedProjectWithDoor();
  await device.workspace.remedies.discardMutation(device.queue.rejectedMutations[1].mutationId);
  await device.restart();
  expect(getRejectedKinds()).toEqual(['projects']);
});

it('restores a deleted project for all the doors that were added to it', async () => {
  await device.save('doors', buildDoor({ id: 'door-2' }), null);
  await device.save('doors', buildDoor({ id: 'door-3' }), null);
  workshop.revision += 1;
  workshop.stamp('project-1', {}, true);
  await device.reconnect();
  expect(device.queue.rejectedMutations.map(({ failure }) => failure.code)).toEqual([
    'deleted',
    'deleted',
  ]);

  await device.workspace.remedies.retryMutation(device.queue.rejectedMutations[0].mutationId);
  await device.sync();

  expect(device.getProject('project-1').doorCount).toBe(3);
});

describe('a mutation that the server keeps failing on', () => {
  beforeEach(async () => {
    refuseProjectNamed('Crash', 500);
    await device.editProject('project-1', { name: 'Crash' });
    await device.editDoor('project-1', 'door-1', { qty: 4 });
    await device.reconnect();
    await device.sync();
    await device.sync();
  });

  it('is reported as stalled and stays pending', () => {
    expect(device.state.connection.stalledMutationId).toBe(device.queue.pendingMutations[0].id);
  });

  it("does not hold back a colleague's changes", async () => {
    workshop.save('doors', [buildDoor({ id: 'door-2' })]);
    await device.sync();
    expect(device.getDoors('project-1')).toHaveLength(2);
  });

  it('lets the queue continue once it is set aside', async () => {
    await device.workspace.remedies.setMutationAside(device.state.connection.stalledMutationId);
    await device.sync();
    expect(workshop.find('doors', 'door-1').qty).toBe(4);
    expect(getRejectedKinds()).toEqual(['projects']);
  });
});
