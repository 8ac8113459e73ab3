/** One user's data in one workshop, from its restore at start until it closes. */
import type { Api } from '../api/client';
import type { Services } from '../device/services';
import { connectionChanged } from '../store/connectionSlice';
import type { WorkspaceKey, WorkspaceStorage } from '../store/persistence/workspaceStorage';
import type { Selectors } from '../store/selectors';
import type { AppStore, RootState } from '../store/store';
import { valueChanged } from '../store/valuesSlice';
import { createCacheManager } from './cacheManager';
import type { WorkspaceContext } from './context';
import { createDeletionActions, type DeletionActions } from './deletions';
import { createSaveActions, type SaveActions } from './edits';
import { createMutationQueue } from './mutationQueue';
import { createRemedyActions, type RemedyActions } from './remedies';
import { startSyncLoop, type SyncLoopOptions } from './syncLoop';
import { createWriteBackActions, type WriteBackActions } from './writeBacks';

export type Edits = SaveActions & DeletionActions & WriteBackActions;

export interface Workspace {
  key: WorkspaceKey;
  edits: Edits;
  remedies: RemedyActions;
  /** Skips any backoff. Resolves when the sync has ended, also after a failure. */
  syncNow: () => Promise<void>;
  /** Loads or pulls the project's contents, and keeps them until the result is called. */
  openProject: (projectId: string) => () => void;
  /** A null `value` removes the key. */
  storeValue: (key: string, value: unknown) => Promise<void>;
  /** Writes the cache now, and not after its delay. */
  flush: () => Promise<void>;
  close: () => Promise<void>;
}

interface WorkspaceOptions extends SyncLoopOptions {
  services: Services;
  api: Api;
  store: AppStore;
  selectors: Selectors;
  key: WorkspaceKey;
  storage: WorkspaceStorage;
  deviceId: string;
}

/** `store` must already hold the workspace's stored state. */
export function createWorkspace(options: WorkspaceOptions): Workspace {
  const { services, api, store, selectors, key, storage, deviceId } = options;

  /** Tasks that outlive the workspace keep seeing its last state, and never the next user's. */
  let closingState: RootState | null = null;
  const context: WorkspaceContext = {
    workshopId: key.workshopId,
    services,
    api,
    selectors,
    storage,
    deviceId,
    getState: () => closingState ?? store.getState(),
    subscribe: store.subscribe,
    dispatch(action) {
      if (!closingState) store.dispatch(action);
    },
    isClosed: () => closingState !== null,
  };
  const cache = createCacheManager(context);
  const loop = startSyncLoop(context, cache, options);
  const enqueueMutations = createMutationQueue(context, cache, loop);
  const saveActions = createSaveActions(context, cache, enqueueMutations);
  cache.cacheNewProjects(store.getState().queue.pendingMutations);

  function syncNow(): Promise<void> {
    context.dispatch(connectionChanged({ failure: null }));
    return loop.requestSync();
  }

  async function loadOrPullProject(projectId: string): Promise<void> {
    await cache.loadProject(projectId);
    if (!(projectId in context.getState().cache.contents)) await syncNow();
  }

  return {
    key,
    edits: {
      ...saveActions,
      ...createDeletionActions(context, cache, enqueueMutations),
      ...createWriteBackActions(context, enqueueMutations),
    },
    remedies: createRemedyActions(context, { ...saveActions, cache, loop, enqueueMutations }),
    syncNow,
    openProject(projectId) {
      if (!context.isClosed()) void loadOrPullProject(projectId);
      return cache.pinProject(projectId);
    },
    storeValue(valueKey, value) {
      // The store freezes what it holds, and `value` may belong to a form.
      const copy: unknown = JSON.parse(JSON.stringify(value));
      context.dispatch(valueChanged({ key: valueKey, value: copy }));
      return storage.writeValue(valueKey, copy);
    },
    flush: cache.flush,
    async close() {
      closingState = store.getState();
      loop.stop();
      cache.stop();
      await storage.close();
    },
  };
}
