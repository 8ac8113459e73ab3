/** Resolves in a later task, so that touches and rendering run during a long calculation. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
