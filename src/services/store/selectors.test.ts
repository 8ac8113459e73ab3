import { buildDoor, buildModel, buildProject } from '../../../dev/testing/factories';
import { startFakeDevice } from '../../../dev/testing/fakeDevice';
import { buildQuoteRevision } from '../../../dev/testing/outputFactories';

const DOOR = buildDoor({ price: 1_000_000, cost: 800_000 });
const SECOND_DOOR = buildDoor({ id: 'door-2', sortIndex: 1, widthMm: 900, price: 500_000 });
let device;

beforeEach(async () => {
  const projects = [buildProject(), buildProject({ id: 'project-2' })];
  ({ device } = await startFakeDevice({ records: { projects, doors: [DOOR] } }));
  device.isOffline = true;
});
afterEach(() => device.kill());

const runSelector = (name) => device.runtime.selectors[name](device.state);

describe('a list row with pending edits', () => {
  it('sums the sets and the subtotal, and draws the doors in order', async () => {
    await device.save('doors', { ...SECOND_DOOR, qty: 3 }, null);
    expect(device.getProject('project-1')).toMatchObject({
      doorCount: 4,
      subtotal: 2_500_000,
      thumbnails: [{ widthMm: 1200 }, { widthMm: 900 }],
    });
  });

  it('has no subtotal while a door has no price', async () => {
    await device.save('doors', { ...SECOND_DOOR, price: null }, null);
    expect(device.getProject('project-1').subtotal).toBeNull();
  });

  it('leaves out a deleted door', async () => {
    await device.workspace.edits.deleteRecord({
      kind: 'doors',
      id: 'door-1',
      projectId: 'project-1',
    });
    expect(device.getProject('project-1')).toMatchObject({ doorCount: 0, subtotal: 0 });
  });

  it('is right after a restart, before the project is opened', async () => {
    await device.editDoor('project-1', 'door-1', { qty: 2 });
    await device.restart();
    expect(device.getProject('project-1').subtotal).toBe(2_000_000);
  });

  it('moves a draft to quoted when a quote is exported', async () => {
    await device.workspace.edits.saveQuoteRevision(buildQuoteRevision());
    expect(device.getProject('project-1').status).toBe('quoted');
  });

  it('keeps a later status when a quote is exported', async () => {
    await device.editProject('project-1', { status: 'inProduction' });
    await device.workspace.edits.saveQuoteRevision(buildQuoteRevision());
    expect(device.getProject('project-1').status).toBe('inProduction');
  });

  it('follows a move back to draft after a quote was exported', async () => {
    await device.workspace.edits.saveQuoteRevision(buildQuoteRevision());
    await device.editProject('project-1', { status: 'draft' });
    expect(device.getProject('project-1').status).toBe('draft');
  });
});

describe('structural sharing', () => {
  it('keeps the catalog, the workshop and other projects through a door save and its sync', async () => {
    const selectAll = () => [
      runSelector('selectCatalog'),
      runSelector('selectWorkshop'),
      device.getProject('project-2'),
    ];
    const before = selectAll();
    await device.editDoor('project-1', 'door-1', { qty: 2 });
    await device.reconnect();
    selectAll().forEach((value, index) => expect(value).toBe(before[index]));
  });

  it('keeps a pending door while another is saved', async () => {
    await device.editDoor('project-1', 'door-1', { qty: 2 });
    const [pendingDoor] = device.getDoors('project-1');
    await device.save('doors', SECOND_DOOR, null);
    expect(device.getDoors('project-1')[0]).toBe(pendingDoor);
  });

  it('keeps the projects and their doors through a catalog edit', async () => {
    const [projects, doors] = [runSelector('selectProjects'), device.getDoors('project-1')];
    await device.save('models', buildModel({ name: 'Renamed' }), 1);
    expect(runSelector('selectProjects')).toBe(projects);
    expect(device.getDoors('project-1')).toBe(doors);
  });

  it('keeps the cache through an empty pull', async () => {
    const { cache } = device.state;
    await device.reconnect();
    expect(device.state.cache).toBe(cache);
  });
});

it('marks an edited door and its project as pending', async () => {
  await device.editDoor('project-1', 'door-1', { qty: 2 });
  expect([...runSelector('selectPendingIds')]).toEqual(['door-1', 'project-1']);
});
