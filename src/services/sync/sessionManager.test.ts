import { buildDoor, buildProject, buildWorkshop } from '../../../dev/testing/factories';
import { startFakeDevice } from '../../../dev/testing/fakeDevice';
import { MEMBER_LOGIN, OWNER_LOGIN } from '../../../dev/testing/fakeWorkshop';

let device, fakeApi, services, workshop;

beforeEach(async () => {
  const options = { records: { doors: [buildDoor()] }, login: MEMBER_LOGIN };
  ({ device, fakeApi, services, workshop } = await startFakeDevice(options));
  device.isOffline = true;
  await device.editDoor('project-1', 'door-1', { qty: 2 });
  await device.sync();
});
afterEach(() => device.kill());

const getServerQuantity = () => workshop.find('doors', 'door-1').qty;
const getStoredText = () => [...services.storage.values.values()].join();

async function signIn(login) {
  device.isOffline = false;
  await device.runtime.session.signIn(login);
  await device.sync();
}

it('starts offline with the account and the catalog', async () => {
  await device.restart();
  expect(device.state.session.account.email).toBe('member@example.com');
  expect(device.runtime.selectors.selectCatalog(device.state).models).toHaveProperty('model-1');
});

it('keeps the tokens out of the ordinary storage', () => {
  const [refreshToken] = fakeApi.database.refreshTokens.keys();
  expect(getStoredText()).not.toContain(refreshToken);
  expect([...services.secureStorage.values.values()].join()).toContain(refreshToken);
});

it('removes tokens that outlived a reinstall', async () => {
  services.storage.values.clear();
  await device.restart();
  expect(device.state.session.account).toBeNull();
  expect(services.secureStorage.values.size).toBe(0);
});

describe('when the refresh is refused', () => {
  beforeEach(async () => {
    fakeApi.database.refreshTokens.clear();
    await device.reconnect();
  });

  it('returns to sign-in without tokens', () => {
    expect(device.state.session).toMatchObject({ account: null, endReason: 'expired' });
    expect(services.secureStorage.values.size).toBe(0);
  });

  it("removes the workshop's cache", () => {
    expect(getStoredText()).not.toContain('Test project');
  });

  it('clears the queue too if the user was deleting the account and signs out', async () => {
    await device.runtime.session.signOut();
    expect([...services.storage.values.keys()]).toEqual(['session/deviceId']);
  });

  it('sends the queue after the same user signs in again', async () => {
    await signIn(MEMBER_LOGIN);
    expect(getServerQuantity()).toBe(2);
  });

  it('shows and sends nothing of the queue when another user signs in', async () => {
    await signIn(OWNER_LOGIN);
    expect(device.getDoors('project-1')).toMatchObject([{ qty: 1 }]);
    expect(getServerQuantity()).toBe(1);
  });
});

describe('signing out', () => {
  it("clears the user's records, values, tokens and files, also offline", async () => {
    await device.workspace.storeValue('draft', { widthMm: '1200' });
    await services.files.createPdf({ html: 'quote', name: 'quote.pdf' });
    await device.runtime.session.signOut();
    expect([...services.storage.values.keys()]).toEqual(['session/deviceId']);
    expect(services.secureStorage.values.size + services.fileContents.size).toBe(0);
    expect(device.state.cache.index.projects).toEqual({});
  });

  it('stores nothing from a reply that arrives afterwards', async () => {
    device.interceptRequest = async (request, send) => {
      const response = await send(request);
      if (request.method === 'PUT') await device.runtime.session.signOut();
      return response;
    };
    await device.reconnect();
    expect([...services.storage.values.keys()]).toEqual(['session/deviceId']);
    expect(device.state.cache.contents).toEqual({});
  });
});

describe('when the user is removed from the workshop', () => {
  let user;

  beforeEach(() => {
    user = fakeApi.database.findUser(MEMBER_LOGIN.email);
    workshop.members = workshop.members.filter(({ userId }) => userId !== user.id);
  });

  it("clears the workshop's cache and says why", async () => {
    await device.reconnect();
    expect(device.state.session).toMatchObject({
      account: { membership: null },
      endReason: 'removed',
    });
    expect(getStoredText()).not.toContain('Test project');
  });

  it('sends the queue if the user joins again', async () => {
    await device.reconnect();
    await device.runtime.session.joinWorkshop({ inviteCode: workshop.inviteCode });
    await device.sync();
    expect(getServerQuantity()).toBe(2);
  });

  it('sends nothing to a workshop that the user has joined on another device', async () => {
    fakeApi.database.addWorkshop(user, buildWorkshop({ id: 'workshop-2', name: 'Other' }));
    const methods = new Set();
    device.interceptRequest = (request, send) => methods.add(request.method) && send(request);
    await device.reconnect();
    await device.sync();
    expect(device.runtime.selectors.selectWorkshop(device.state).name).toBe('Other');
    expect([...methods]).toEqual(['GET']);
  });
});

it('writes nothing to a workshop that the user joined while this phone stayed connected', async () => {
  await device.reconnect();
  const user = fakeApi.database.findUser(MEMBER_LOGIN.email);
  workshop.members = workshop.members.filter(({ userId }) => userId !== user.id);
  const otherWorkshop = fakeApi.database.addWorkshop(user, buildWorkshop({ id: 'workshop-2' }));
  await device.save('projects', buildProject({ id: 'project-2' }), null);
  await device.sync();
  expect(otherWorkshop.list('projects')).toEqual([]);
});

it('keeps a stored value through a restart', async () => {
  await device.workspace.storeValue('door-draft/project-1#new', { widthMm: '12' });
  await device.restart();
  expect(device.state.values).toEqual({ 'door-draft/project-1#new': { widthMm: '12' } });
});

it('opens the workshop when a join is repeated after its reply was lost', async () => {
  await device.runtime.session.signOut();
  device.isOffline = false;
  await device.runtime.session.signUp({ email: 'new@example.com', password: 'new-password' });
  const user = fakeApi.database.findUser('new@example.com');
  fakeApi.database.addMember(workshop, user, 'member');

  await device.runtime.session.joinWorkshop({ inviteCode: workshop.inviteCode });

  expect(device.state.session.account.membership.workshopId).toBe(workshop.id);
});
