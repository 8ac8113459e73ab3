import type { RequestInterceptor, TestDevice } from '../testing/TestDevice';
import type { Ledger } from './Ledger';
import type { Random } from './Random';

const DROP_PROBABILITY = 0.06;
const GATEWAY_ERROR_PROBABILITY = 0.02;

export function createRecordingInterceptor(ledger: Ledger, device: TestDevice): RequestInterceptor {
  return async (request, send) => {
    const response = await send(request);
    if (response.status === 401) ledger.countFault('expired tokens');
    const mutationId = request.headers.get('X-Mutation-Id');
    if (mutationId && response.ok) {
      const sentAtMs = Date.parse(request.headers.get('X-Sent-At') ?? '') - device.clockOffsetMs;
      ledger.maxLatencyMs = Math.max(ledger.maxLatencyMs, Date.now() - sentAtMs);
      ledger.recordReply(mutationId, await response.clone().json());
    }
    return response;
  };
}

export function createLossyInterceptor(
  ledger: Ledger,
  device: TestDevice,
  random: Random,
): RequestInterceptor {
  const sendAndRecord = createRecordingInterceptor(ledger, device);

  function dropAtRandom(faultName: string): void {
    if (!random.isBelow(DROP_PROBABILITY)) return;
    ledger.countFault(faultName);
    throw new TypeError('Network request failed');
  }

  return async (request, send) => {
    dropAtRandom('dropped requests');
    const response = await sendAndRecord(request, send);
    dropAtRandom('dropped replies');
    if (!random.isBelow(GATEWAY_ERROR_PROBABILITY)) return response;
    ledger.countFault('gateway errors');
    return new Response('Gateway Timeout', { status: 504 });
  };
}
