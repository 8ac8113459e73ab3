/** Route handlers whose parameters, bodies and replies are typed by the generated schema. */
import type { paths } from '../../src/services/api/schema';

export class FakeApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly field?: string,
  ) {
    super(`The fake API answered ${status} ${code}.`);
  }
}

type Method = 'get' | 'put' | 'post' | 'delete';
type JsonOf<T> = T extends { content: { 'application/json': infer Json } } ? Json : void;

export interface FakeRequest<Body = unknown> {
  body: Body;
  params: { id: string; projectId: string };
  query: URLSearchParams;
  token: string | null;
}

type Handler<Operation> = Operation extends { responses: infer Responses; requestBody?: infer Body }
  ? (
      request: FakeRequest<JsonOf<NonNullable<Body>>>,
    ) => JsonOf<Responses[keyof Responses & (200 | 201 | 204)]>
  : never;

export type Routes = { [Path in keyof paths]?: { [M in Method]?: Handler<paths[Path][M]> } };

export interface RouteMatch {
  handle: (request: FakeRequest) => unknown;
  params: FakeRequest['params'];
}

export function matchRoute(routes: Routes, method: string, pathname: string): RouteMatch {
  for (const [path, handlers] of Object.entries(routes)) {
    const names = (path.match(/\{\w+\}/g) ?? []).map((name) => name.slice(1, -1));
    const values = new RegExp(`^${path.replace(/\{\w+\}/g, '([^/]+)')}$`).exec(pathname)?.slice(1);
    const handle = (handlers as Record<string, RouteMatch['handle']>)[method.toLowerCase()];
    if (!values || !handle) continue;
    const params = Object.fromEntries(names.map((name, index) => [name, values[index]]));
    return { handle, params: { id: '', projectId: '', ...params } };
  }
  throw new FakeApiError(404, 'not_found');
}

export function createResponse(body: unknown, status = 200): Response {
  return body === undefined
    ? new Response(null, { status: 204 })
    : new Response(JSON.stringify(body), { status });
}

export function createErrorResponse({ status, code, message, field }: FakeApiError): Response {
  return createResponse({ code, message, fields: field ? { [field]: [code] } : {} }, status);
}
