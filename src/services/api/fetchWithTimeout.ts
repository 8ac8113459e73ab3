import type { Services } from '../device/services';
import { ApiError } from './errors';

export const REQUEST_TIMEOUT_MS = 15_000;

/** Buffers the body, so that the timeout also covers a response that stalls after its headers. */
export async function fetchWithTimeout(
  fetch: Services['fetch'],
  request: Request,
): Promise<Response> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(new Request(request, { signal: controller.signal }));
    const text = await response.text();
    return new Response(text === '' ? null : text, { status: response.status });
  } catch (error) {
    const code = controller.signal.aborted ? 'timeout' : 'network';
    throw new ApiError({ code }, `${request.method} ${request.url} failed: ${code}.`, error);
  } finally {
    clearTimeout(timer);
  }
}
