/** An in-memory API for one device. It has no conflict logic, and validates only what screens test. */
import type { Services, Socket, SocketHandlers } from '../../src/services/device/services';
import { createAccountRoutes } from './accountRoutes';
import { createCollectionRoutes } from './collectionRoutes';
import { FakeDatabase } from './FakeDatabase';
import { createErrorResponse, createResponse, FakeApiError, matchRoute, type Routes } from './http';
import { createProjectRoutes } from './projectRoutes';
import { createSyncRoutes } from './syncRoutes';
import { createWorkshopRoutes } from './workshopRoutes';

const FAKE_API_URL = 'http://fake-api.invalid';

export interface FakeApiSwitches {
  delayMs: number;
  isOffline: boolean;
  /** Every request is answered with this status. */
  forcedStatus: number | null;
}

export interface FakeApi extends Pick<Services, 'apiUrl' | 'fetch' | 'openSocket'> {
  database: FakeDatabase;
  /** Read on each request. */
  switches: FakeApiSwitches;
  /** Add to these to serve a route that the fake leaves out. */
  routes: Routes;
  /** Tells open sockets the revision, after a direct change to `database`. */
  announceRevisions: () => void;
}

const CODE_BY_STATUS: Record<number, string> = {
  401: 'invalid_token',
  403: 'no_workshop',
  404: 'not_found',
  409: 'in_use',
  422: 'validation_error',
  429: 'throttled',
};

function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, delayMs);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(new Error('The request was aborted.'));
    });
  });
}

export function createFakeApi(initialSwitches: Partial<FakeApiSwitches> = {}): FakeApi {
  const database = new FakeDatabase();
  const switches = { delayMs: 0, isOffline: false, forcedStatus: null, ...initialSwitches };
  const routes = {
    ...createAccountRoutes(database),
    ...createWorkshopRoutes(database),
    ...createCollectionRoutes(database),
    ...createProjectRoutes(database),
    ...createSyncRoutes(database),
  };
  const repliesByMutationId = new Map<string, unknown>();
  const tokensBySocket = new Map<SocketHandlers, string>();

  function announceRevisions(): void {
    if (switches.isOffline) return;
    for (const [handlers, token] of tokensBySocket) {
      try {
        handlers.onMessage(JSON.stringify({ revision: database.getWorkshop(token).revision }));
      } catch {
        tokensBySocket.delete(handlers);
        handlers.onClose(4401);
      }
    }
  }

  function handleRequest({ method, url, headers }: Request, text: string): unknown {
    const { forcedStatus } = switches;
    if (forcedStatus)
      throw new FakeApiError(forcedStatus, CODE_BY_STATUS[forcedStatus] ?? 'server_error');
    const { pathname, searchParams: query } = new URL(url);
    const { handle, params } = matchRoute(routes, method, pathname);
    const token = headers.get('Authorization')?.replace('Bearer ', '') ?? null;
    const request = { body: text ? JSON.parse(text) : undefined, params, query, token };

    const workshopId = headers.get('X-Workshop-Id');
    if (workshopId !== null && workshopId !== database.getMembership(token).member.workshopId) {
      throw new FakeApiError(403, 'no_workshop');
    }

    const mutationId = headers.get('X-Mutation-Id');
    if (mutationId === null) return handle(request);
    database.getMembership(token);
    if (!repliesByMutationId.has(mutationId)) repliesByMutationId.set(mutationId, handle(request));
    return repliesByMutationId.get(mutationId);
  }

  async function fetch(request: Request): Promise<Response> {
    if (switches.isOffline) throw new TypeError('Network request failed');
    if (switches.delayMs > 0) await waitForDelay(switches.delayMs, request.signal);
    try {
      const response = createResponse(handleRequest(request, await request.text()));
      if (request.method !== 'GET') announceRevisions();
      return response;
    } catch (error) {
      if (error instanceof FakeApiError) return createErrorResponse(error);
      throw error;
    }
  }

  function openSocket(_url: string, handlers: SocketHandlers): Socket {
    void Promise.resolve().then(() =>
      switches.isOffline ? handlers.onClose(1006) : handlers.onOpen(),
    );
    return {
      send(text) {
        tokensBySocket.set(handlers, JSON.parse(text).token);
        announceRevisions();
      },
      close: () => tokensBySocket.delete(handlers),
    };
  }

  return { apiUrl: FAKE_API_URL, fetch, openSocket, database, switches, routes, announceRevisions };
}
