/** Holds the signed-in account and its tokens, and keeps the matching workspace open. */
import { createApi, readData, type Api, type Tokens } from '../api/client';
import type { Account, AuthSession } from '../api/records';
import type { Services } from '../device/services';
import { workspaceClosed, workspaceOpened } from '../store/actions';
import { createSessionStorage } from '../store/persistence/sessionStorage';
import { createTaskQueue } from '../store/persistence/taskQueue';
import {
  createWorkspaceStorage,
  removeUserData,
  removeCache,
  type WorkspaceKey,
} from '../store/persistence/workspaceStorage';
import type { Selectors } from '../store/selectors';
import { accountUpdated } from '../store/sessionSlice';
import type { AppStore } from '../store/store';
import { createWorkspace, type Workspace } from './workspace';

export interface SessionManager {
  api: Api;
  getWorkspace: () => Workspace | null;
  restoreSession: () => Promise<void>;
  adoptSession: (session: AuthSession) => Promise<void>;
  /** Ignores an account other than the signed-in one. */
  adoptAccount: (account: Account) => Promise<void>;
  refreshAccount: () => Promise<void>;
  signOut: () => Promise<void>;
  stop: () => Promise<void>;
}

export function createSessionManager(
  services: Services,
  store: AppStore,
  selectors: Selectors,
): SessionManager {
  const sessionStorage = createSessionStorage(services);
  const runTransition = createTaskQueue();
  let tokens: Tokens | null = null;
  /** Deleting the account can expire the session just before `signOut` clears the device. */
  let expiredTokens: Tokens | null = null;
  let workspace: Workspace | null = null;

  const api = createApi(services, {
    getTokens: () => tokens,
    onRefreshed(newTokens) {
      tokens = newTokens;
      // If this write fails, the next start refreshes the token again.
      sessionStorage.writeTokens(newTokens).catch(() => undefined);
    },
    onRefused: expireSession,
  });

  async function openWorkspace(account: Account, key: WorkspaceKey): Promise<void> {
    const storage = createWorkspaceStorage(services, key);
    const [state, deviceId] = await Promise.all([
      storage.readState(),
      sessionStorage.getDeviceId(),
    ]);
    store.dispatch(workspaceOpened({ ...state, account }));
    const getToken = (): string | undefined => tokens?.token;
    workspace = createWorkspace({
      services,
      api,
      store,
      selectors,
      key,
      storage,
      deviceId,
      getToken,
      refreshAccount,
    });
  }

  async function closeWorkspace(): Promise<void> {
    await workspace?.close();
    workspace = null;
  }

  /** Removes the workshop's data, and keeps the user's own queue and drafts for their return. */
  async function revokeWorkspace(): Promise<void> {
    if (!workspace) return;
    const { key } = workspace;
    await closeWorkspace();
    await removeCache(services, key);
    await services.files.deleteAllFiles();
  }

  async function showAccount(account: Account): Promise<void> {
    const workshopId = account.membership?.workshopId;
    const previousKey = workspace?.key;
    const isSameAccount = previousKey?.accountId === account.id;
    if (isSameAccount && previousKey.workshopId === workshopId) {
      store.dispatch(accountUpdated(account));
      return;
    }

    await revokeWorkspace();
    if (workshopId === undefined) {
      store.dispatch(workspaceClosed({ account, endReason: isSameAccount ? 'removed' : null }));
      return;
    }
    await openWorkspace(account, { accountId: account.id, workshopId });
  }

  function adoptAccount(account: Account): Promise<void> {
    return runTransition(async () => {
      const isUnchanged =
        JSON.stringify(account) === JSON.stringify(store.getState().session.account);
      if (tokens?.accountId !== account.id || isUnchanged) return;
      await sessionStorage.writeAccount(account);
      await showAccount(account);
    });
  }

  async function refreshAccount(): Promise<void> {
    await adoptAccount(await readData(api.GET('/account')));
  }

  function expireSession(): Promise<void> {
    const refusedTokens = tokens;
    return runTransition(async () => {
      if (tokens !== refusedTokens) return;
      tokens = null;
      expiredTokens = refusedTokens;
      try {
        await revokeWorkspace();
        await sessionStorage.clearSession();
      } finally {
        store.dispatch(workspaceClosed({ account: null, endReason: 'expired' }));
      }
    });
  }

  return {
    api,
    getWorkspace: () => workspace,
    restoreSession: () =>
      runTransition(async () => {
        const session = await sessionStorage.readSession();
        tokens = session?.tokens ?? null;
        if (session) await showAccount(session.account);
        else store.dispatch(workspaceClosed({ account: null, endReason: null }));
      }),
    adoptSession: ({ token, refreshToken, account }) =>
      runTransition(async () => {
        const newTokens = { accountId: account.id, token, refreshToken };
        if (tokens?.accountId !== account.id) await revokeWorkspace();
        await sessionStorage.writeTokens(newTokens);
        await sessionStorage.writeAccount(account);
        tokens = newTokens;
        expiredTokens = null;
        await showAccount(account);
      }),
    adoptAccount,
    refreshAccount,
    signOut: () =>
      runTransition(async () => {
        const oldTokens = tokens ?? expiredTokens;
        if (!oldTokens) return;
        tokens = null;
        await closeWorkspace();
        // Signing out works offline. The refresh token then lives on until it expires.
        const body = { refreshToken: oldTokens.refreshToken };
        api.POST('/auth/logout', { body }).catch(() => undefined);
        try {
          await removeUserData(services, oldTokens.accountId);
          await services.files.deleteAllFiles();
        } finally {
          await sessionStorage.clearSession();
          store.dispatch(workspaceClosed({ account: null, endReason: null }));
        }
      }),
    stop: () => runTransition(closeWorkspace),
  };
}
