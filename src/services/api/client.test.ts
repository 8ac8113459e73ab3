import { createApi } from './client';

const ACCOUNT = { id: 'user-1', email: 'an@example.com', membership: null };

const createResponse = (status, body) => new Response(JSON.stringify(body), { status });
const createErrorResponse = (status, code) =>
  createResponse(status, { code, message: code, fields: {} });

/** The stored token has expired, and `onRefresh` answers the refresh. */
function setUpClient(onRefresh = async () => createResponse(200, { token: 'new' })) {
  const session = { tokens: { accountId: 'user-1', token: 'old', refreshToken: 'refresh' } };
  const refresh = jest.fn(onRefresh);
  const fetch = jest.fn(async (request) => {
    if (request.url.endsWith('/auth/refresh')) return refresh();
    const isValid = request.headers.get('Authorization') === 'Bearer new';
    return isValid ? createResponse(200, ACCOUNT) : createErrorResponse(401, 'invalid_token');
  });
  const api = createApi(
    { apiUrl: 'http://api.invalid', fetch },
    {
      getTokens: () => session.tokens,
      onRefreshed: (tokens) => (session.tokens = tokens),
      onRefused: async () => void (session.tokens = null),
    },
  );
  return { api, fetch, refresh, session };
}

afterEach(() => jest.useRealTimers());

it('shares one token refresh among concurrent requests', async () => {
  const { api, refresh } = setUpClient();
  const results = await Promise.all([
    api.GET('/account'),
    api.GET('/account'),
    api.GET('/account'),
  ]);
  expect(results.map(({ data }) => data)).toEqual([ACCOUNT, ACCOUNT, ACCOUNT]);
  expect(refresh).toHaveBeenCalledTimes(1);
});

it('sends the body again after a refresh', async () => {
  const { api, fetch } = setUpClient();
  await api.POST('/workshops/join', { body: { inviteCode: 'ABC' } });
  expect(await fetch.mock.lastCall[0].json()).toEqual({ inviteCode: 'ABC' });
});

it('discards the tokens when the refresh is refused', async () => {
  const { api, session } = setUpClient(async () => createErrorResponse(401, 'invalid_token'));
  await expect(api.GET('/account')).rejects.toMatchObject({ status: 401 });
  expect(session.tokens).toBeNull();
});

it.each([
  ['a network error', () => Promise.reject(new TypeError('failed')), 'network'],
  ['a 503', async () => createErrorResponse(503, 'unavailable'), 'unavailable'],
  ['a 401 from a captive portal', async () => new Response('<html>', { status: 401 }), 'unknown'],
])('keeps the tokens after %s during the refresh', async (_name, onRefresh, code) => {
  const { api, session } = setUpClient(onRefresh);
  await expect(api.GET('/account')).rejects.toMatchObject({ code });
  expect(session.tokens.refreshToken).toBe('refresh');
});

it('does not repeat a request in the name of a user who signed in meanwhile', async () => {
  const { api, session } = setUpClient(async () => {
    session.tokens = { accountId: 'user-2', token: 'new', refreshToken: 'other' };
    return createErrorResponse(401, 'invalid_token');
  });
  await expect(api.GET('/account')).rejects.toMatchObject({ status: 401 });
  expect(session.tokens.accountId).toBe('user-2');
});

it('does not refresh after a refused sign-in', async () => {
  const { api, refresh } = setUpClient();
  const body = { email: 'an@example.com', password: 'wrong' };
  await expect(api.POST('/auth/login', { body })).rejects.toMatchObject({ status: 401 });
  expect(refresh).not.toHaveBeenCalled();
});

it('throws the code and fields of an error body', async () => {
  const { api, fetch } = setUpClient();
  const fields = { 'records.0.widthMm': ['min_value'] };
  fetch.mockResolvedValue(createResponse(422, { code: 'validation_error', message: '', fields }));
  await expect(api.GET('/account')).rejects.toMatchObject({
    code: 'validation_error',
    status: 422,
    fields,
  });
});

it('times out after 15 s', async () => {
  jest.useFakeTimers();
  const { api, fetch } = setUpClient();
  fetch.mockImplementation(
    ({ signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
  );
  const onError = jest.fn();
  api.GET('/account').catch(onError);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
});
