/** Makes one request at a time, so that a pull and a push never race for the cache. */
import { toFailure, type Failure } from '../api/errors';
import { connectionChanged, syncEnded } from '../store/connectionSlice';
import { getBackoffMs } from './backoff';
import type { CacheManager } from './cacheManager';
import { createChangeSocket } from './changeSocket';
import type { WorkspaceContext } from './context';
import { pullChanges, pullProject } from './pull';
import { createPush } from './push';

const SLOW_SYNC_MS = 1000;
/** Catches changes that an open socket did not announce, as when the server's Redis is down. */
const POLL_INTERVAL_MS = 60_000;

export interface SyncLoopOptions {
  getToken: () => string | undefined;
  /** Closes the workspace when the user is no longer a member of its workshop. */
  refreshAccount: () => Promise<void>;
}

export interface SyncLoop {
  /** Resolves when the loop is idle again, also after a failure. */
  requestSync: () => Promise<void>;
  stop: () => void;
}

export function startSyncLoop(
  context: WorkspaceContext,
  cache: CacheManager,
  { getToken, refreshAccount }: SyncLoopOptions,
): SyncLoop {
  const { services, getState, dispatch, isClosed } = context;
  const pushMutation = createPush(context, cache);
  let activeRun: Promise<void> | null = null;
  let isRequested = false;
  /** The user's workshop or role may have changed during a disconnection. */
  let isMembershipChecked = false;
  let announcedRevision = 0;
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const socket = createChangeSocket({
    services,
    getToken,
    onRevision(revision) {
      announcedRevision = revision;
      if (!activeRun && isBehindServer()) void requestSync();
    },
    onReconnectDue: reconnect,
  });

  function isBehindServer(): boolean {
    return announcedRevision > (getState().cache.revision ?? 0);
  }

  /** A socket can be dead without a close event after the app slept or the network changed. */
  function reconnect(): void {
    socket.disconnect();
    isMembershipChecked = false;
    void requestSync();
  }

  async function pullOpenProjects(): Promise<void> {
    for (const projectId of cache.getRequiredProjectIds()) {
      if (!isClosed()) await pullProject(context, projectId);
    }
  }

  async function prefetchProjects(): Promise<void> {
    for (const projectId of cache.getPrefetchProjectIds()) {
      if (isClosed() || isRequested || isBehindServer()) return;
      await pullProject(context, projectId);
    }
  }

  async function pushMutations(): Promise<void> {
    while (!isClosed()) {
      // A user who waits for a project goes first, but its refusal must not hold back the queue.
      await pullOpenProjects().catch((error: unknown) => {
        if (toFailure(error).status === 0) throw error;
      });
      const [mutation] = getState().queue.pendingMutations;
      if (!mutation || isClosed()) return;
      await pushMutation(mutation);
      failureCount = 0;
    }
  }

  async function pullAndListen(): Promise<void> {
    if (isClosed()) return;
    announcedRevision = 0;
    await pullChanges(context, cache);
    if (!isClosed()) socket.connect();
  }

  async function syncOnce(): Promise<void> {
    if (!isMembershipChecked) {
      await refreshAccount();
      isMembershipChecked = true;
      dispatch(connectionChanged({ isOnline: true }));
    }
    if (getState().cache.revision === null) await pullAndListen();
    try {
      await pushMutations();
    } catch (error) {
      // A mutation that the server or a proxy fails on must not hide the colleagues' changes.
      const { status, code } = toFailure(error);
      if (status >= 500 || (status >= 400 && code === 'unknown')) await pullAndListen();
      throw error;
    }
    await pullAndListen();
    await pullOpenProjects();
    await prefetchProjects();
  }

  async function runSync(): Promise<void> {
    clearTimeout(timer);
    timer = setTimeout(() => dispatch(connectionChanged({ isSlow: true })), SLOW_SYNC_MS);
    let failure: Failure | null = null;
    do {
      isRequested = false;
      failure = await syncOnce().then(() => null, toFailure);
      if (failure) isMembershipChecked = false;
    } while (!isClosed() && (isRequested || (!failure && isBehindServer())));

    activeRun = null;
    clearTimeout(timer);
    if (isClosed()) return;
    failureCount = failure ? failureCount + 1 : 0;
    timer = setTimeout(requestSync, failure ? getBackoffMs(failureCount) : POLL_INTERVAL_MS);
    dispatch(syncEnded(failure));
  }

  function requestSync(): Promise<void> {
    if (isClosed()) return Promise.resolve();
    isRequested = true;
    activeRun ??= Promise.resolve().then(runSync);
    return activeRun;
  }

  const unsubscribeFromForeground = services.subscribeToForeground(reconnect);
  const unsubscribeFromNetwork = services.subscribeToNetwork((isConnected) => {
    if (isConnected) reconnect();
    else dispatch(connectionChanged({ isOnline: false }));
  });
  void requestSync();

  return {
    requestSync,
    stop() {
      clearTimeout(timer);
      socket.disconnect();
      unsubscribeFromForeground();
      unsubscribeFromNetwork();
    },
  };
}
