import { createRuntime } from '../../src/services/sync/runtime';
import type { Login } from '../demo/login';
import { createFakeApi, type FakeApi } from '../fakeApi/createFakeApi';
import type { FakeWorkshop } from '../fakeApi/FakeWorkshop';
import { seedWorkshop, type WorkshopRecords } from '../fakeApi/seedWorkshop';
import {
  buildAccessory,
  buildAccessorySet,
  buildGlassType,
  buildModel,
  buildProfile,
  buildProject,
  buildSystem,
  buildWorkshop,
} from './factories';
import { createTestServices, type TestServices } from './testServices';

export const OWNER_LOGIN: Login = { email: 'owner@example.com', password: 'owner-password' };
export const MEMBER_LOGIN: Login = { email: 'member@example.com', password: 'member-password' };

export interface FakeWorkshopSetup {
  fakeApi: FakeApi;
  /** The server's rows. */
  workshop: FakeWorkshop;
  services: TestServices;
}

export interface FakeWorkshopOptions {
  /** Each kind that is left out holds its factory's default record. The project has no doors. */
  records?: Partial<WorkshopRecords>;
  /** The user who has signed in and synced on the device, or null for a new device. */
  login?: Login | null;
}

export async function setUpFakeWorkshop({
  records,
  login = OWNER_LOGIN,
}: FakeWorkshopOptions = {}): Promise<FakeWorkshopSetup> {
  const fakeApi = createFakeApi();
  const workshop = seedWorkshop(fakeApi, [OWNER_LOGIN, MEMBER_LOGIN], {
    workshop: buildWorkshop(),
    systems: [buildSystem()],
    profiles: [buildProfile()],
    glassTypes: [buildGlassType()],
    accessories: [buildAccessory()],
    accessorySets: [buildAccessorySet()],
    models: [buildModel()],
    projects: [buildProject()],
    ...records,
  });
  const services = createTestServices(fakeApi);
  if (login) {
    const runtime = createRuntime(services);
    await runtime.session.signIn(login);
    await runtime.getWorkspace()?.syncNow();
    await runtime.getWorkspace()?.flush();
    await runtime.stop();
  }
  return { fakeApi, workshop, services };
}
