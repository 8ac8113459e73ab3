/** React Native's AbortSignal has neither `throwIfAborted` nor `reason`. */
export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw Object.assign(new Error('The task was aborted by its signal'), { name: 'AbortError' });
  }
}
