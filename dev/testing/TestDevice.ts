import type { EditableKind, InputByKind } from '../../src/services/api/kinds';
import type { Door, Project } from '../../src/services/api/records';
import type { KeyValueStorage, Services } from '../../src/services/device/services';
import type { Queue } from '../../src/services/store/queueSlice';
import type { RootState } from '../../src/services/store/store';
import type { RecordEdit } from '../../src/services/sync/edits';
import { createRuntime, type Runtime } from '../../src/services/sync/runtime';
import type { Workspace } from '../../src/services/sync/workspace';
import type { TestServices } from './testServices';

export type RequestInterceptor = (request: Request, send: Services['fetch']) => Promise<Response>;

/** The app's data layer on one simulated phone, whose storage survives a restart. */
export class TestDevice {
  runtime: Runtime;
  isOffline = false;
  clockOffsetMs = 0;
  /** The process dies in place of this many further storage writes and removals. */
  writeCountUntilKill = Infinity;
  interceptRequest: RequestInterceptor = (request, send) => send(request);
  private process = { isAlive: true };

  constructor(readonly services: TestServices) {
    this.runtime = this.createRuntime();
  }

  get state(): RootState {
    return this.runtime.store.getState();
  }

  get queue(): Queue {
    return this.state.queue;
  }

  get isAlive(): boolean {
    return this.process.isAlive;
  }

  get workspace(): Workspace {
    const workspace = this.runtime.getWorkspace();
    if (!workspace) throw new Error('The device has no open workspace.');
    return workspace;
  }

  getProject(projectId: string): Project | undefined {
    return this.runtime.selectors.selectProjectsById(this.state)[projectId];
  }

  /** Returns undefined while the project's contents are not in memory. */
  getDoors(projectId: string): Door[] | undefined {
    return this.runtime.selectors.selectContents(this.state, projectId)?.doors;
  }

  save<K extends EditableKind>(
    kind: K,
    record: InputByKind[K],
    baseRevision: number | null,
  ): Promise<void> {
    return this.workspace.edits.saveRecords([{ kind, record, baseRevision } as RecordEdit]);
  }

  /** Opens the door's form, changes `fields` and saves. */
  editDoor(projectId: string, doorId: string, fields: Partial<Door>): Promise<void> {
    const door = this.getDoors(projectId)?.find(({ id }) => id === doorId);
    if (!door) throw new Error(`The device does not show door ${doorId}.`);
    return this.save('doors', { ...door, ...fields }, door.revision);
  }

  editProject(projectId: string, fields: Partial<Project>): Promise<void> {
    const project = this.getProject(projectId);
    if (!project) throw new Error(`The device does not show project ${projectId}.`);
    return this.save('projects', { ...project, ...fields }, project.revision);
  }

  sync(): Promise<void> {
    return this.workspace.syncNow();
  }

  /** Opens the project's screen, and waits for its contents if they can be had. */
  async openProject(projectId: string): Promise<() => void> {
    const closeProject = this.workspace.openProject(projectId);
    await this.workspace.flush();
    await this.sync();
    return closeProject;
  }

  reconnect(): Promise<void> {
    this.isOffline = false;
    return this.sync();
  }

  /** Nothing that the app does from here on reaches the storage or the network. */
  kill(): Promise<void> {
    this.process.isAlive = false;
    return this.runtime.stop();
  }

  async restart(): Promise<void> {
    await this.kill();
    this.process = { isAlive: true };
    this.writeCountUntilKill = Infinity;
    this.runtime = this.createRuntime();
    await this.runtime.start();
  }

  private createRuntime(): Runtime {
    const { services, process } = this;
    const checkNetwork = (): void => {
      if (this.isOffline || !process.isAlive) throw new TypeError('Network request failed');
    };
    const checkStorage = (): void => {
      if (process.isAlive && this.writeCountUntilKill-- <= 0) void this.kill();
      if (!process.isAlive) throw new Error('The process was killed.');
    };
    const guardWrites = (storage: KeyValueStorage): KeyValueStorage => ({
      getItem: (key) => storage.getItem(key),
      getAllKeys: () => storage.getAllKeys(),
      async setItem(key, value) {
        checkStorage();
        await storage.setItem(key, value);
      },
      async removeItem(key) {
        checkStorage();
        await storage.removeItem(key);
      },
    });

    return createRuntime({
      ...services,
      storage: guardWrites(services.storage),
      secureStorage: guardWrites(services.secureStorage),
      getTimeMs: () => services.getTimeMs() + this.clockOffsetMs,
      fetch: async (request) => {
        checkNetwork();
        return this.interceptRequest(request, services.fetch);
      },
    });
  }
}

/** Lets the next mutation reach the server, loses its reply, and takes the device offline. */
export function loseNextReply(device: TestDevice): void {
  const { interceptRequest } = device;
  device.interceptRequest = async (request, send) => {
    const response = await send(request);
    if (!request.headers.has('X-Mutation-Id')) return response;
    device.interceptRequest = interceptRequest;
    device.isOffline = true;
    throw new TypeError('Network request failed');
  };
}
