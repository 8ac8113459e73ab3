/** The storage of one user's data in one workshop. */
import { z } from 'zod';

import type { Services } from '../../device/services';
import type { WorkspaceState } from '../actions';
import { getProjectIds } from '../mutations';
import { createCacheStorage, type CacheStorage } from './cacheStorage';
import { createDocumentStorage } from './documentStorage';
import { createQueueStorage, type QueueStorage } from './queueStorage';
import { createTaskQueue, type TaskQueue } from './taskQueue';

export interface WorkspaceKey {
  accountId: string;
  workshopId: string;
}

export interface WorkspaceStorage {
  readState: () => Promise<WorkspaceState>;
  /** The queue and the cache have separate locks, so that a save never waits for a cache write. */
  withQueue: <T>(task: (queue: QueueStorage) => Promise<T>) => Promise<T>;
  withCache: <T>(task: (cache: CacheStorage) => Promise<T>) => Promise<T>;
  /** A null `value` removes the key. */
  writeValue: (key: string, value: unknown) => Promise<void>;
  /** Finishes the tasks that were started, and refuses later ones. */
  close: () => Promise<void>;
}

function getUserPrefix(accountId: string): string {
  return `user/${accountId}/`;
}

function getWorkspacePrefix({ accountId, workshopId }: WorkspaceKey): string {
  return `${getUserPrefix(accountId)}${workshopId}/`;
}

async function removeByPrefix({ storage }: Services, prefix: string): Promise<void> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  await Promise.all(keys.map((key) => storage.removeItem(key)));
}

export function removeUserData(services: Services, accountId: string): Promise<void> {
  return removeByPrefix(services, getUserPrefix(accountId));
}

export function removeCache(services: Services, key: WorkspaceKey): Promise<void> {
  return removeByPrefix(services, `${getWorkspacePrefix(key)}cache/`);
}

export function createWorkspaceStorage(services: Services, key: WorkspaceKey): WorkspaceStorage {
  const prefix = getWorkspacePrefix(key);
  const queueStorage = createQueueStorage(services.storage, `${prefix}queue/`);
  const cacheStorage = createCacheStorage(services, `${prefix}cache/`);
  const valueStorage = createDocumentStorage(services.storage, `${prefix}values/`);
  const locks = { queue: createTaskQueue(), cache: createTaskQueue(), values: createTaskQueue() };
  let isClosed = false;

  function runTask<T>(lock: TaskQueue, task: () => Promise<T>): Promise<T> {
    return isClosed ? Promise.reject(new Error(`Storage ${prefix} is closed.`)) : lock(task);
  }

  async function readValues(): Promise<WorkspaceState['values']> {
    const entries = (await valueStorage.listKeys()).map(async (storedKey) => [
      decodeURIComponent(storedKey),
      await valueStorage.read(storedKey, z.unknown()),
    ]);
    return Object.fromEntries(await Promise.all(entries));
  }

  async function readState(): Promise<WorkspaceState> {
    const [queue, cache, values] = await Promise.all([
      queueStorage.readQueue(),
      cacheStorage.readCache(),
      readValues(),
    ]);
    // List rows need the contents of projects with pending work. The rest load when opened.
    const projectIds = queue.pendingMutations.flatMap(({ operation }) => getProjectIds(operation));
    for (const projectId of new Set(projectIds)) {
      const contents = await cacheStorage.readProject(projectId);
      if (contents) cache.contents[projectId] = contents;
    }
    return { queue, cache, values };
  }

  return {
    readState,
    withQueue: (task) => runTask(locks.queue, () => task(queueStorage)),
    withCache: (task) => runTask(locks.cache, () => task(cacheStorage)),
    writeValue: (valueKey, value) =>
      runTask(locks.values, () => {
        const storedKey = encodeURIComponent(valueKey);
        return value === null
          ? valueStorage.remove([storedKey])
          : valueStorage.write(storedKey, value);
      }),
    async close() {
      isClosed = true;
      await Promise.all(Object.values(locks).map((lock) => lock(async () => undefined)));
    },
  };
}
