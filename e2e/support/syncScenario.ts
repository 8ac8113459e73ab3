import { test as baseTest, expect } from '@playwright/test';

import { connectToServer } from '../../dev/testing/nodeServer';
import type { TestDevice } from '../../dev/testing/TestDevice';
import { TestTeam } from '../../dev/testing/TestTeam';
import type { DoorSpec } from '../../src/services/api/records';
import { priceDoors } from '../../src/services/calculation/pricing';
import { API_URL } from './addresses';

/** Devices A and B, both synced and showing the project. */
class Scenario {
  readonly projectId: string;

  constructor(
    readonly team: TestTeam,
    readonly a: TestDevice,
    readonly b: TestDevice,
  ) {
    this.projectId = team.projectId;
  }

  getDoors = (device: TestDevice) => device.getDoors(this.projectId) ?? [];

  addDoor = (device: TestDevice, fields: Partial<DoorSpec> = {}) =>
    device.save('doors', this.team.calculateDoor(device, fields), null);

  async addSharedDoor() {
    await this.addDoor(this.a);
    await this.syncBoth();
  }

  /** Saves the first door's form, which was opened on `door`. */
  editDoor = (device: TestDevice, fields: Partial<DoorSpec>, door = this.getDoors(device)[0]) =>
    device.save('doors', this.team.calculateDoor(device, { ...door, ...fields }), door.revision);

  /** Does what an open project screen does. */
  async writePrices(device: TestDevice) {
    const { marginPct } = device.getProject(this.projectId)!;
    const priced = await priceDoors({ doors: this.getDoors(device), marginPct });
    const prices = priced.lines.map(({ door, cost, price }) => ({ ...door, cost, price }));
    await device.workspace.edits.saveDoorPrices(this.projectId, prices);
    return priced;
  }

  async syncBoth() {
    for (const device of [this.a, this.b, this.a]) await device.reconnect();
  }

  expectDoorsOnBoth(doors: object[]) {
    expect(this.getDoors(this.a)).toMatchObject(doors as never);
    expect(this.getDoors(this.b)).toEqual(this.getDoors(this.a));
  }
}

export const test = baseTest.extend<{ scenario: Scenario }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  scenario: async ({}, use) => {
    const team = new TestTeam(connectToServer(API_URL));
    await use(new Scenario(team, await team.addOwner(), await team.addMember()));
    await team.stop();
  },
});

export { expect };
