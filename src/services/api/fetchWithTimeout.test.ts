import { fetchWithTimeout, REQUEST_TIMEOUT_MS } from './fetchWithTimeout';

const createRequest = () => new Request('http://api.invalid/workshop/export');

afterEach(() => jest.useRealTimers());

it.each(['{"projects": [{"na', ''])(
  'treats the truncated body %j as a network error',
  async (body) => {
    const fetch = async () =>
      new Response(body, { headers: { 'Content-Type': 'application/json' } });
    await expect(fetchWithTimeout(fetch, createRequest())).rejects.toMatchObject({
      code: 'network',
    });
  },
);

it('times out when reading the body ignores the abort', async () => {
  jest.useFakeTimers();
  const fetch = async () => ({ text: () => new Promise(() => {}) });
  const result = fetchWithTimeout(fetch, createRequest()).catch((error) => error);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
  expect(await result).toMatchObject({ code: 'timeout' });
});
