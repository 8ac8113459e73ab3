import { randomUUID } from 'node:crypto';

import { readData } from '../../src/services/api/client';
import type { DoorInput, DoorSpec } from '../../src/services/api/records';
import { calculateDoor } from '../../src/services/calculation/door';
import type { Login } from '../demo/login';
import {
  buildDoorSpec,
  buildModel,
  buildProfile,
  buildProject,
  buildRule,
  buildSystem,
} from './factories';
import { TestDevice } from './TestDevice';
import { createTestServices, type ApiServer } from './testServices';

/**
 * A new workshop on any server, set up through the app's own code. It has one empty project, and
 * one fixed frame whose profile costs 900,000 VND a bar.
 */
export class TestTeam {
  readonly systemId = randomUUID();
  readonly profileId = randomUUID();
  readonly modelId = randomUUID();
  readonly projectId = randomUUID();
  readonly logins = new Map<TestDevice, Login>();
  private inviteCode = '';

  constructor(private readonly server: ApiServer) {}

  async addOwner(): Promise<TestDevice> {
    const { systemId, profileId, modelId, projectId } = this;
    const device = await this.signUp();
    await device.runtime.session.createWorkshop({ name: 'Test workshop', kerfMm: 5 });
    await device.sync();
    const rules = [
      buildRule({ id: randomUUID(), refId: profileId }),
      buildRule({ id: randomUUID(), refId: profileId, partName: 'Jamb', lengthExpr: 'H' }),
    ];
    const profile = buildProfile({ id: profileId, systemId, priceMode: 'perBar', price: 900_000 });
    await device.save('systems', buildSystem({ id: systemId }), null);
    await device.save('profiles', profile, null);
    await device.save('models', buildModel({ id: modelId, systemId, rules }), null);
    await device.save('projects', buildProject({ id: projectId }), null);
    await device.sync();
    this.inviteCode = (await readData(device.runtime.api.GET('/workshop/team'))).inviteCode ?? '';
    return device;
  }

  async addMember(): Promise<TestDevice> {
    const device = await this.signUp();
    await device.runtime.session.joinWorkshop({ inviteCode: this.inviteCode });
    await device.sync();
    return device;
  }

  /** Calculates a door from the catalog that `device` shows. It is 1200 × 2000 mm by default. */
  calculateDoor(device: TestDevice, fields: Partial<DoorSpec> = {}): DoorInput {
    const { selectCatalog, selectWorkshop } = device.runtime.selectors;
    const { modelId, projectId } = this;
    const spec = buildDoorSpec({ id: randomUUID(), modelId, projectId, ...fields });
    const workshop = selectWorkshop(device.state);
    const result =
      workshop && calculateDoor({ spec, catalog: selectCatalog(device.state), workshop }).result;
    if (!result) throw new Error(`Door ${spec.id} cannot be calculated.`);
    return { ...spec, ...result, computedAt: new Date().toISOString(), cost: null, price: null };
  }

  async stop(): Promise<void> {
    await Promise.all([...this.logins.keys()].map((device) => device.kill()));
  }

  private async signUp(): Promise<TestDevice> {
    const device = new TestDevice(createTestServices(this.server));
    const login = { email: `${randomUUID()}@example.com`, password: 'test-password' };
    this.logins.set(device, login);
    await device.runtime.session.signUp(login);
    return device;
  }
}
