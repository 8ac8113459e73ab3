import type { KnapsackItem } from './knapsackItems';
import type { Task } from './task';

const WORK_PER_STEP = 10_000;

/**
 * Gilmore and Gomory's ordered step-off dynamic program. Returns the best value for each capacity
 * from 0 to `capacity`, with unlimited copies of every item.
 */
export function* solveUnboundedKnapsack(
  items: readonly KnapsackItem[],
  capacity: number,
): Task<number[]> {
  const sizes = items.map(({ size }) => size);
  const values = items.map(({ value }) => value);
  const bestValues = new Array<number>(capacity + 1).fill(0);
  // A load is extended only by items at least as dense as its last one, so that each multiset of
  // items is built in one order only.
  const lastPositions = new Array<number>(capacity + 1).fill(items.length - 1);
  let previousValue = -1;
  let work = capacity / 2;

  for (let load = 0; load <= capacity; load++) {
    const value = bestValues[load]!;
    if (value <= previousValue) {
      bestValues[load] = previousValue;
      continue;
    }
    previousValue = value;
    const lastPosition = lastPositions[load]!;
    for (let position = 0; position <= lastPosition; position++) {
      const nextLoad = load + sizes[position]!;
      if (nextLoad <= capacity && value + values[position]! > bestValues[nextLoad]!) {
        bestValues[nextLoad] = value + values[position]!;
        lastPositions[nextLoad] = position;
      }
    }
    work += lastPosition + 1;
    if (work >= WORK_PER_STEP) {
      yield work;
      work = 0;
    }
  }
  yield work;
  return bestValues;
}
