import * as fc from 'fast-check';

import { buildDoor } from '../../../dev/testing/factories';
import { startFakeDevice } from '../../../dev/testing/fakeDevice';
import { loseNextReply } from '../../../dev/testing/TestDevice';

const OPTIONS = { seed: 20260105, numRuns: 40 };

const quantity = fc.integer({ min: 1, max: 99 });
const step = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant('save'),
      id: fc.constantFrom('a', 'b', 'c'),
      qty: quantity,
    }),
  },
  fc.record({ type: fc.constant('colleagueSave'), id: fc.constantFrom('x', 'y'), qty: quantity }),
  fc.record({ type: fc.constantFrom('disconnect', 'reconnect', 'loseReply', 'flush', 'restart') }),
  fc.record({ type: fc.constant('killDuringFlush'), writeCount: fc.nat(8) }),
);

const getQuantities = (doors) => Object.fromEntries(doors.map(({ id, qty }) => [id, qty]));

/** Runs `steps`, and passes the device, the server and this user's expected quantities to `check`. */
async function runSteps(steps, check) {
  const { device, workshop } = await startFakeDevice();
  const expected = {};
  const restartDevice = async () => {
    await device.restart();
    await device.openProject('project-1');
  };
  const actions = {
    async save({ id, qty }) {
      await device.save('doors', buildDoor({ id, qty }), null);
      expected[id] = qty;
    },
    colleagueSave: ({ id, qty }) => workshop.save('doors', [buildDoor({ id, qty })]),
    disconnect: () => (device.isOffline = true),
    reconnect: () => device.reconnect(),
    loseReply: () => loseNextReply(device),
    flush: () => device.workspace.flush(),
    restart: restartDevice,
    async killDuringFlush({ writeCount }) {
      await device.reconnect();
      device.writeCountUntilKill = writeCount;
      await device.workspace.flush();
      device.isOffline = true;
      await restartDevice();
    },
  };
  try {
    for (const step of steps) await actions[step.type](step);
    await check({ device, workshop, expected });
  } finally {
    await device.kill();
  }
}

const assertAfterSteps = (check) =>
  fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 25, size: 'max' }), (steps) =>
      runSteps(steps, check),
    ),
    OPTIONS,
  );

it('shows every saved edit after an offline restart, wherever the app was killed', () =>
  assertAfterSteps(async ({ device, expected }) => {
    device.isOffline = true;
    await device.restart();
    await device.openProject('project-1');
    expect(getQuantities(device.getDoors('project-1'))).toMatchObject(expected);
  }));

it('converges on the server, which holds the last saved edits', () =>
  assertAfterSteps(async ({ device, workshop, expected }) => {
    device.interceptRequest = (request, send) => send(request);
    await device.sync();
    await device.reconnect();
    const serverQuantities = getQuantities(workshop.list('doors'));
    expect(serverQuantities).toMatchObject(expected);
    expect(getQuantities(device.getDoors('project-1'))).toEqual(serverQuantities);
    expect(device.queue.pendingMutations).toEqual([]);
  }));

it('keeps the list row equal to the sum of the doors on screen', () =>
  assertAfterSteps(({ device }) => {
    const setCount = device.getDoors('project-1').reduce((sum, { qty }) => sum + qty, 0);
    expect(device.getProject('project-1').doorCount).toBe(setCount);
  }));
