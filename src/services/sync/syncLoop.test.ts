import { buildDoor } from '../../../dev/testing/factories';
import { startFakeDevice } from '../../../dev/testing/fakeDevice';
import { loseNextReply } from '../../../dev/testing/TestDevice';

let device, fakeApi, services, workshop;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  ({ device, fakeApi, services, workshop } = await startFakeDevice({
    records: { doors: [buildDoor()] },
  }));
});
afterEach(async () => {
  await device.kill();
  jest.useRealTimers();
});

const editQuantity = (qty) => device.editDoor('project-1', 'door-1', { qty });
const getServerQuantity = () => workshop.find('doors', 'door-1').qty;
const getShownQuantity = () => device.getDoors('project-1')[0].qty;

function recordMutations() {
  const requests = [];
  device.interceptRequest = (request, send) => {
    if (request.headers.has('X-Mutation-Id')) requests.push(request);
    return send(request);
  };
  return requests;
}

it('sends offline edits in order when the network returns', async () => {
  device.isOffline = true;
  await editQuantity(2);
  await editQuantity(3);
  await device.sync();
  expect(device.state.connection.isOnline).toBe(false);

  device.isOffline = false;
  services.emitNetworkChange(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(getServerQuantity()).toBe(3);
  expect(device.state.connection.isOnline).toBe(true);
});

it.each([408, 429, 500, 503])('keeps an edit through an hour of status %i', async (status) => {
  fakeApi.switches.forcedStatus = status;
  await editQuantity(2);
  await jest.advanceTimersByTimeAsync(3_600_000);
  fakeApi.switches.forcedStatus = null;
  await jest.advanceTimersByTimeAsync(30_000);
  expect(getServerQuantity()).toBe(2);
});

it('backs off to at most one attempt in 15 s', async () => {
  const fail = jest.fn(() => Promise.reject(new TypeError('failed')));
  device.interceptRequest = fail;
  await editQuantity(2);
  await jest.advanceTimersByTimeAsync(60_000);
  fail.mockClear();
  await jest.advanceTimersByTimeAsync(150_000);
  expect(fail.mock.calls.length).toBeGreaterThanOrEqual(5);
  expect(fail.mock.calls.length).toBeLessThanOrEqual(10);
});

it.each([200, 404])('keeps an edit that a captive portal answers with %i', async (status) => {
  device.interceptRequest = async () => new Response('<html>Log in</html>', { status });
  await editQuantity(2);
  await device.sync();
  expect(device.queue.pendingMutations).toHaveLength(1);
});

it('stamps the sending time anew on each attempt', async () => {
  jest.setSystemTime(new Date('2026-01-05T09:00:00Z'));
  device.isOffline = true;
  await editQuantity(2);
  await device.sync();
  const requests = recordMutations();
  jest.setSystemTime(new Date('2026-01-05T17:00:00Z'));
  await device.reconnect();

  expect(requests[0].headers.get('X-Edited-At')).toBe('2026-01-05T09:00:00.000Z');
  expect(requests[0].headers.get('X-Sent-At')).toBe('2026-01-05T17:00:00.000Z');
});

it('does not bring back a deleted door from a replayed reply', async () => {
  loseNextReply(device);
  await editQuantity(2);
  await device.sync();
  workshop.revision += 1;
  workshop.stamp('door-1', {}, true);
  device.interceptRequest = async (request, send) =>
    request.method === 'PUT' ? new Response(null, { status: 502 }) : send(request);
  await device.reconnect();

  device.interceptRequest = (request, send) => send(request);
  await device.sync();

  expect(device.getDoors('project-1')).toEqual([]);
});

it("counts a colleague's door in a row that arrived before the door did", async () => {
  device.isOffline = true;
  await device.editProject('project-1', { note: 'Site' });
  await device.editDoor('project-1', 'door-1', { note: 'Kitchen' });
  workshop.save('doors', [buildDoor({ id: 'door-2', qty: 4 })]);
  // The server does not stamp a row whose summary stays the same.
  workshop.summarizeProjects = () => undefined;

  await device.reconnect();

  expect(device.getProject('project-1').doorCount).toBe(5);
});

it('reports a slow sync after 1 s', async () => {
  fakeApi.switches.delayMs = 5000;
  await editQuantity(2);
  await jest.advanceTimersByTimeAsync(999);
  expect(device.state.connection.isSlow).toBe(false);
  await jest.advanceTimersByTimeAsync(1);
  expect(device.state.connection.isSlow).toBe(true);
});

it('reports a run of timeouts once, and again after the user retries', async () => {
  fakeApi.switches.delayMs = 20_000;
  await editQuantity(2);
  await jest.advanceTimersByTimeAsync(120_000);
  expect(device.state.connection.timeoutCount).toBe(1);

  void device.sync();
  await jest.advanceTimersByTimeAsync(30_000);
  expect(device.state.connection.timeoutCount).toBe(2);
});

describe("a colleague's change", () => {
  beforeEach(() => workshop.save('doors', [buildDoor({ qty: 5 })]));

  it('is pulled when the socket announces it', async () => {
    fakeApi.announceRevisions();
    await jest.advanceTimersByTimeAsync(0);
    expect(getShownQuantity()).toBe(5);
  });

  it('is pulled on return to the foreground', async () => {
    services.emitForeground();
    await jest.advanceTimersByTimeAsync(0);
    expect(getShownQuantity()).toBe(5);
  });

  it('is pulled within a minute when the socket is silent', async () => {
    await jest.advanceTimersByTimeAsync(60_000);
    expect(getShownQuantity()).toBe(5);
  });
});

it('reconnects the socket with a new token after it is refused', async () => {
  fakeApi.database.accessTokens.clear();
  fakeApi.announceRevisions();
  await jest.advanceTimersByTimeAsync(1000);

  workshop.save('doors', [buildDoor({ qty: 5 })]);
  fakeApi.announceRevisions();
  await jest.advanceTimersByTimeAsync(0);
  expect(getShownQuantity()).toBe(5);
});

it('pulls everything again when the server was restored from a backup', async () => {
  const [rows, revision] = [[...workshop.rows], workshop.revision];
  await device.save('doors', buildDoor({ id: 'door-2' }), null);
  await device.sync();
  workshop.rows.clear();
  rows.forEach(([id, row]) => workshop.rows.set(id, row));
  workshop.revision = revision;

  await device.sync();

  expect(device.getDoors('project-1').map(({ id }) => id)).toEqual(['door-1']);
});

it("pulls a colleague's change while a proxy refuses the first mutation", async () => {
  device.interceptRequest = async (request, send) =>
    request.headers.has('X-Mutation-Id')
      ? new Response('Too large', { status: 413 })
      : send(request);
  await device.editProject('project-1', { vatOn: true });
  workshop.save('doors', [buildDoor({ qty: 5 })]);
  await device.sync();
  expect(getShownQuantity()).toBe(5);
});
