import type { Services } from '../device/services';
import { ApiError } from './errors';

export const REQUEST_TIMEOUT_MS = 15_000;

/** Buffers the body, so that the timeout also covers a response that stalls after its headers. */
async function fetchWholeResponse(fetch: Services['fetch'], request: Request): Promise<Response> {
  const response = await fetch(request);
  const text = await response.text();
  // When the connection drops, Expo's fetch on Android resolves with the part that has arrived.
  if (response.headers.get('Content-Type') === 'application/json') JSON.parse(text);
  return new Response(text === '' ? null : text, { status: response.status });
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
}

export async function fetchWithTimeout(
  fetch: Services['fetch'],
  request: Request,
): Promise<Response> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    // On Android, an abort between the headers and `text()` leaves that promise pending forever.
    return await Promise.race([
      fetchWholeResponse(fetch, new Request(request, { signal: controller.signal })),
      rejectOnAbort(controller.signal),
    ]);
  } catch (error) {
    const code = controller.signal.aborted ? 'timeout' : 'network';
    throw new ApiError({ code }, `${request.method} ${request.url} failed: ${code}.`, error);
  } finally {
    clearTimeout(timer);
  }
}
