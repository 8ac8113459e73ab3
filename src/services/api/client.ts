import createClient, { type Client } from 'openapi-fetch';

import type { Services } from '../device/services';
import { ApiError, readApiError, toFailure } from './errors';
import { fetchWithTimeout } from './fetchWithTimeout';
import type { paths } from './schema';

/** Every failure throws `ApiError`, so a call's `error` member is never set. */
export type Api = Client<paths>;

export interface Tokens {
  accountId: string;
  token: string;
  refreshToken: string;
}

export interface Credentials {
  getTokens: () => Tokens | null;
  onRefreshed: (tokens: Tokens) => void;
  onRefused: () => Promise<void>;
}

const PUBLIC_PATH_PATTERN = /\/auth\/(signup|login|refresh|logout|reset|reset\/confirm)$/;

/** Returns the body of a successful call. */
export async function readData<T>(call: Promise<{ data?: T; response: Response }>): Promise<T> {
  const { data, response } = await call;
  if (data === undefined) {
    const { status } = response;
    throw new ApiError({ code: 'unknown', status }, `HTTP ${status} came without a body.`);
  }
  return data;
}

export function createApi(
  services: Pick<Services, 'apiUrl' | 'fetch'>,
  credentials: Credentials,
): Api {
  const api = createClient<paths>({ baseUrl: services.apiUrl, fetch: sendRequest });
  let activeRefresh: Promise<void> | null = null;

  async function sendRequest(request: Request): Promise<Response> {
    const tokens = PUBLIC_PATH_PATTERN.test(request.url) ? null : credentials.getTokens();
    const response = tokens
      ? await sendWithRefresh(request, tokens)
      : await fetchWithTimeout(services.fetch, request);
    if (!response.ok) throw await readApiError(response);
    return response;
  }

  function sendWithToken(request: Request, { token }: Tokens): Promise<Response> {
    const copy = request.clone();
    copy.headers.set('Authorization', `Bearer ${token}`);
    return fetchWithTimeout(services.fetch, copy);
  }

  async function sendWithRefresh(request: Request, tokens: Tokens): Promise<Response> {
    const response = await sendWithToken(request, tokens);
    if (response.status !== 401) return response;

    if (credentials.getTokens() === tokens) {
      activeRefresh ??= refreshTokens(tokens).finally(() => (activeRefresh = null));
      await activeRefresh;
    }
    const newTokens = credentials.getTokens();
    // A request must never be repeated in the name of a user who signed in meanwhile.
    return newTokens?.accountId === tokens.accountId ? sendWithToken(request, newTokens) : response;
  }

  async function refreshTokens(tokens: Tokens): Promise<void> {
    try {
      const body = { refreshToken: tokens.refreshToken };
      const { token } = await readData(api.POST('/auth/refresh', { body }));
      if (credentials.getTokens() === tokens) credentials.onRefreshed({ ...tokens, token });
    } catch (error) {
      // A 401 without the API's error body comes from a proxy or a captive portal.
      const { status, code } = toFailure(error);
      if (status !== 401 || code === 'unknown') throw error;
      if (credentials.getTokens() === tokens) await credentials.onRefused();
    }
  }

  return api;
}
