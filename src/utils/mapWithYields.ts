import { yieldToEventLoop } from './yieldToEventLoop';

const YIELD_INTERVAL_MS = 20;

/** Maps `items` in order, and yields to the event loop after each `YIELD_INTERVAL_MS` of work. */
export async function mapWithYields<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result | Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  let nextYieldTimeMs = performance.now() + YIELD_INTERVAL_MS;
  for (const [index, item] of items.entries()) {
    results.push(await mapItem(item, index));
    if (performance.now() >= nextYieldTimeMs) {
      await yieldToEventLoop();
      nextYieldTimeMs = performance.now() + YIELD_INTERVAL_MS;
    }
  }
  return results;
}
