import { setTimeout as sleep } from 'node:timers/promises';

import { connectToServer } from '../testing/nodeServer';
import type { TestDevice } from '../testing/TestDevice';
import { TestTeam } from '../testing/TestTeam';
import { checkConvergence, fetchServerRecords } from './checkConvergence';
import { checkEdits } from './checkEdits';
import { createLossyInterceptor, createRecordingInterceptor } from './faults';
import { Ledger } from './Ledger';
import { Random } from './Random';
import { SimulatedUser } from './SimulatedUser';
import { StressServer } from './StressServer';

const DAY_MS = 86_400_000;
const SERVER_RESTART_COUNT = 2;
const EDITS_DURING_SERVER_RESTART = 15;
const MAX_FINAL_SYNC_COUNT = 10;

export interface StressOptions {
  seed: number;
  editCount: number;
  /** Runs another copy of the server, to show that a fault in it is caught. */
  serverDirectory?: string;
}

export interface StressReport {
  counts: Record<string, number>;
  failures: string[];
}

/** Reads the contents of every project into memory, pulling them where the device can. */
function loadAllProjects({ device }: SimulatedUser): void {
  for (const { id } of device.runtime.selectors.selectProjects(device.state)) {
    if (!device.getDoors(id)) device.workspace.openProject(id);
  }
}

/** Kills the app at once, or between two of its next storage writes. */
async function restartApp(device: TestDevice, random: Random): Promise<void> {
  if (random.isBelow(0.5)) {
    device.writeCountUntilKill = random.getInteger(0, 8);
    await device.workspace.flush();
  }
  await device.restart();
}

async function runStep(user: SimulatedUser, ledger: Ledger, random: Random): Promise<void> {
  const { device } = user;
  if (random.isBelow(device.isOffline ? 0.15 : 0.04)) {
    device.isOffline = !device.isOffline;
    device.services.emitNetworkChange(!device.isOffline);
    if (device.isOffline) ledger.countFault('offline periods');
  }
  loadAllProjects(user);
  await user.makeEdit();
  ledger.recordQueue(device);
  if (random.isBelow(0.1)) await user.writeBack();

  await (random.isBelow(0.1) ? device.sync() : sleep(random.getInteger(0, 30)));
  if (random.isBelow(0.04)) {
    ledger.countFault('app restarts');
    await restartApp(device, random);
  }
}

interface EditRun {
  server: StressServer;
  ledger: Ledger;
  random: Random;
  editCount: number;
}

async function makeEdits(
  users: SimulatedUser[],
  { server, ledger, random, editCount }: EditRun,
): Promise<void> {
  const periodLength = Math.ceil(editCount / (SERVER_RESTART_COUNT + 1));
  let serverRestart: Promise<void> | undefined;
  try {
    for (let index = 0; index < editCount; index += 1) {
      if (index % periodLength === EDITS_DURING_SERVER_RESTART) await serverRestart;
      if (index > 0 && index % periodLength === 0) {
        await serverRestart;
        ledger.countFault('server restarts');
        serverRestart = server.restart();
      }
      const user = random.pick(users);
      if (user) await runStep(user, ledger, random);
    }
  } finally {
    await serverRestart;
  }
}

async function finishSync(user: SimulatedUser): Promise<void> {
  const { device } = user;
  for (let count = 0; count < MAX_FINAL_SYNC_COUNT; count += 1) {
    await device.reconnect();
    loadAllProjects(user);
    await device.workspace.flush();
    await device.sync();
    if (!device.state.connection.failure && device.queue.pendingMutations.length === 0) return;
  }
  throw new Error(`The queue did not drain: ${JSON.stringify(device.state.connection.failure)}.`);
}

/** Compares each device with the server, then again after an offline restart. */
async function checkDevices(
  users: SimulatedUser[],
  ledger: Ledger,
  owner: TestDevice,
): Promise<string[]> {
  for (const { device } of users)
    device.interceptRequest = createRecordingInterceptor(ledger, device);
  for (const user of [...users, ...users]) await finishSync(user);
  const serverRecords = await fetchServerRecords(owner.runtime.api);

  const failures: string[] = [];
  for (const [index, user] of users.entries()) {
    const { device } = user;
    failures.push(...checkConvergence(device, `device ${index}`, serverRecords));
    await device.workspace.flush();
    device.isOffline = true;
    await device.restart();
    loadAllProjects(user);
    await device.workspace.flush();
    failures.push(...checkConvergence(device, `device ${index} after a restart`, serverRecords));
  }
  return [...failures, ...checkEdits(ledger, serverRecords)];
}

async function runOnServer(
  server: StressServer,
  team: TestTeam,
  { seed, editCount }: StressOptions,
): Promise<StressReport> {
  const ledger = new Ledger();
  const random = new Random(`${seed}`);
  const owner = await team.addOwner();
  const devices = [owner, await team.addMember(), await team.addMember()];
  const users = devices.map((device, index) => {
    device.clockOffsetMs = random.getInteger(-DAY_MS, DAY_MS);
    device.interceptRequest = createLossyInterceptor(
      ledger,
      device,
      new Random(`${seed} network ${index}`),
    );
    return new SimulatedUser(device, team, ledger, new Random(`${seed} user ${index}`));
  });

  await makeEdits(users, { server, ledger, random, editCount });
  const failures = await checkDevices(users, ledger, owner);
  const counts = {
    edits: editCount,
    replays: [...ledger.replies.values()].reduce((sum, replies) => sum + replies.length - 1, 0),
    conflicts: devices.flatMap(({ queue }) => queue.conflicts).length,
    rejections: devices.flatMap(({ queue }) => queue.rejectedMutations).length,
    ...Object.fromEntries(ledger.faultCounts),
  };
  return { counts, failures };
}

export async function runStress(options: StressOptions): Promise<StressReport> {
  const server = new StressServer(options.serverDirectory);
  let team: TestTeam | undefined;
  try {
    await server.start();
    team = new TestTeam(connectToServer(server.apiUrl));
    return await runOnServer(server, team, options);
  } finally {
    await team?.stop();
    await server.stop();
  }
}
