import { FakeApiError } from '../../../dev/fakeApi/http';
import { buildDoor, TEST_TIME } from '../../../dev/testing/factories';
import { startFakeDevice } from '../../../dev/testing/fakeDevice';

const PRICE = { id: 'door-1', computedAt: TEST_TIME, cost: 100, price: 120 };
let device, fakeApi, workshop;

beforeEach(async () => {
  ({ device, fakeApi, workshop } = await startFakeDevice({ records: { doors: [buildDoor()] } }));
  device.isOffline = true;
});
afterEach(() => device.kill());

const savePrice = (price = PRICE) => device.workspace.edits.saveDoorPrices('project-1', [price]);

function failPrices(status) {
  const put = jest.fn(() => {
    throw new FakeApiError(status, 'validation_error');
  });
  fakeApi.routes['/projects/{projectId}/door-prices'].put = put;
  return put;
}

it('shows a written price at once, and not as a pending edit', async () => {
  await savePrice();
  expect(device.getProject('project-1').subtotal).toBe(120);
  expect(device.runtime.selectors.selectPendingIds(device.state).size).toBe(0);
});

it('queues a price once however often it is written', async () => {
  await Promise.all([savePrice(), savePrice()]);
  expect(device.queue.pendingMutations).toHaveLength(1);
});

it('keeps only the newest of the prices queued for a door', async () => {
  for (const price of [130, 140, 150]) await savePrice({ ...PRICE, price });
  await device.restart();
  expect(device.queue.pendingMutations).toMatchObject([
    { operation: { records: [{ price: 150 }] } },
  ]);
});

it('skips a price of an older result', async () => {
  await savePrice({ ...PRICE, computedAt: '2025-01-01T00:00:00.000Z' });
  expect(device.queue.pendingMutations).toEqual([]);
});

it('stops writing a price that the server refuses, and reports no problem', async () => {
  const put = failPrices(422);
  for (let attempt = 0; attempt < 10; attempt += 1) {
    await savePrice();
    await device.reconnect();
  }
  expect(put).toHaveBeenCalledTimes(3);
  expect(device.queue.rejectedMutations).toEqual([]);
});

it('drops a write-back that the server keeps failing on, so that edits go through', async () => {
  failPrices(500);
  await savePrice();
  await device.editDoor('project-1', 'door-1', { qty: 4 });
  for (let attempt = 0; attempt < 3; attempt += 1) await device.reconnect();
  expect(workshop.find('doors', 'door-1').qty).toBe(4);
});

it('does not show a result that was calculated from other inputs', async () => {
  await device.workspace.edits.saveDoorResults('project-1', [buildDoor({ widthMm: 900 })]);
  expect(device.getDoors('project-1')[0].parts[0].lengthMm).toBe(1200);
});
