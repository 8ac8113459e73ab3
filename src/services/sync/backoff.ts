const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Exponential, with jitter so that devices do not all return to a restarted server at once. */
export function getBackoffMs(failureCount: number): number {
  const delayMs = Math.min(MAX_DELAY_MS, FIRST_DELAY_MS * 2 ** (failureCount - 1));
  return delayMs * (0.5 + Math.random() / 2);
}
