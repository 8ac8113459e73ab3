import * as fc from 'fast-check';

import type { Instance, Packing } from '../../src/services/calculation/cutting/instance';
import type { Task } from '../../src/services/calculation/cutting/task';

export const PROPERTY_OPTIONS = { seed: 20_270_110, numRuns: 200 };

/** Instances of at most 12 items, which `findOptimalBinCount` can solve. */
export const smallInstanceArbitrary: fc.Arbitrary<Instance> = fc
  .uniqueArray(fc.tuple(fc.integer({ min: 12, max: 70 }), fc.integer({ min: 1, max: 3 })), {
    minLength: 1,
    maxLength: 4,
    selector: ([size]) => size,
  })
  .map((items) => {
    const sorted = [...items].sort(([leftSize], [rightSize]) => rightSize - leftSize);
    return {
      capacity: 100,
      sizes: sorted.map(([size]) => size),
      demands: sorted.map(([, demand]) => demand),
    };
  });

export function runTaskSync<Result>(task: Task<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

export function expandSizes({ sizes, demands }: Instance): number[] {
  return sizes.flatMap((size, index) => new Array<number>(demands[index]!).fill(size));
}

/** Brute force: tries each item in every open bin and in a new one. */
export function findOptimalBinCount(instance: Instance): number {
  const sizes = expandSizes(instance);
  let bestBinCount = sizes.length;
  function placeItem(index: number, loads: number[]): void {
    if (loads.length >= bestBinCount) return;
    const size = sizes[index];
    if (size === undefined) {
      bestBinCount = loads.length;
      return;
    }
    loads.forEach((load, binIndex) => {
      if (load + size > instance.capacity) return;
      placeItem(
        index + 1,
        loads.map((other, otherIndex) => (otherIndex === binIndex ? load + size : other)),
      );
    });
    placeItem(index + 1, [...loads, size]);
  }
  placeItem(0, []);
  return bestBinCount;
}

/** Whether `packing` holds exactly the demands, with no bin above the capacity. */
export function isValidPacking({ capacity, sizes, demands }: Instance, packing: Packing): boolean {
  const counts = sizes.map(() => 0);
  for (const { pattern, binCount } of packing) {
    let load = 0;
    for (const { index, count } of pattern) {
      load += count * sizes[index]!;
      counts[index]! += count * binCount;
    }
    if (load > capacity) return false;
  }
  return counts.every((count, index) => count === demands[index]);
}
