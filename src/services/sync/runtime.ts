/** Builds the app's whole data layer from the device's services. It needs no React. */
import { readData, type Api } from '../api/client';
import { toFailure } from '../api/errors';
import type { Account, AuthSession } from '../api/records';
import type { Services } from '../device/services';
import { createSelectors, type Selectors } from '../store/selectors';
import { createStore, type AppStore } from '../store/store';
import { createSessionManager } from './sessionManager';
import type { Workspace } from './workspace';

/** Each rejects with `ApiError`. Only `signOut` works offline. */
export interface SessionActions {
  signIn: (credentials: { email: string; password: string }) => Promise<void>;
  signUp: (credentials: { email: string; password: string }) => Promise<void>;
  createWorkshop: (workshop: { name: string; kerfMm: number }) => Promise<void>;
  joinWorkshop: (invitation: { inviteCode: string }) => Promise<void>;
  /** Takes over the session that a password change or reset returned. */
  adoptSession: (session: AuthSession) => Promise<void>;
  refreshAccount: () => Promise<void>;
  /** Removes the user's data from the device, pending edits included. */
  signOut: () => Promise<void>;
}

export interface Runtime {
  store: AppStore;
  selectors: Selectors;
  api: Api;
  session: SessionActions;
  /** Returns null unless the signed-in user belongs to a workshop. */
  getWorkspace: () => Workspace | null;
  /** Restores the stored session and starts to sync. */
  start: () => Promise<void>;
  stop: () => Promise<void>;
}

export function createRuntime(services: Services): Runtime {
  const store = createStore();
  const selectors = createSelectors();
  const manager = createSessionManager(services, store, selectors);
  const { api, adoptSession, adoptAccount, refreshAccount, signOut } = manager;

  /** The user already has a workshop when an earlier reply was lost, or through another device. */
  async function enterWorkshop(reply: Promise<Account>): Promise<void> {
    try {
      await adoptAccount(await reply);
    } catch (error) {
      if (toFailure(error).code !== 'already_member') throw error;
      await refreshAccount();
    }
  }

  return {
    store,
    selectors,
    api,
    session: {
      signIn: (body) => readData(api.POST('/auth/login', { body })).then(adoptSession),
      signUp: (body) => readData(api.POST('/auth/signup', { body })).then(adoptSession),
      createWorkshop: (body) => enterWorkshop(readData(api.POST('/workshops', { body }))),
      joinWorkshop: (body) => enterWorkshop(readData(api.POST('/workshops/join', { body }))),
      adoptSession,
      refreshAccount,
      signOut,
    },
    getWorkspace: manager.getWorkspace,
    start: manager.restoreSession,
    stop: manager.stop,
  };
}
