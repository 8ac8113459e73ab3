import {
  setUpFakeWorkshop,
  type FakeWorkshopOptions,
  type FakeWorkshopSetup,
} from './fakeWorkshop';
import { TestDevice } from './TestDevice';

export type FakeDeviceSetup = FakeWorkshopSetup & { device: TestDevice };

/** Starts the data layer on the fake API. A signed-in device has `project-1` in memory. */
export async function startFakeDevice(options: FakeWorkshopOptions = {}): Promise<FakeDeviceSetup> {
  const setup = await setUpFakeWorkshop(options);
  const device = new TestDevice(setup.services);
  await device.runtime.start();
  if (options.login !== null) {
    const closeProject = await device.openProject('project-1');
    closeProject();
  }
  return { ...setup, device };
}
