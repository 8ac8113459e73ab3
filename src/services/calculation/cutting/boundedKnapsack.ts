import type { Pattern, PatternEntry } from './instance';
import type { KnapsackItem } from './knapsackItems';

interface KnapsackSearch {
  capacity: number;
  /** Every pattern holds at least one copy of this item, which is one of `items`. */
  requiredItem: KnapsackItem;
  /** Patterns of a lower value are ignored. */
  minValue: number;
  workLimit: number;
  /** No item is smaller. It lets the search skip the scan for a space that nothing fits. */
  minSize: number;
  /** An upper bound on the value that fits in each space, from the unbounded knapsack. */
  upperBounds?: readonly number[];
}

interface KnapsackSolution {
  /** `null` if no pattern of at least `minValue` was found. */
  pattern: Pattern | null;
  /** The value of `pattern`, or `minValue - 1` without one. */
  value: number;
  /** Whether the search ended within `workLimit`, which proves that no pattern exceeds `value`. */
  isExact: boolean;
  work: number;
}

const WORK_PER_NODE = 4;

function createPattern(entries: readonly PatternEntry[], requiredIndex: number): Pattern {
  const requiredCount = entries.find(({ index }) => index === requiredIndex)?.count ?? 0;
  return entries
    .filter(({ index }) => index !== requiredIndex)
    .concat({ index: requiredIndex, count: requiredCount + 1 })
    .sort((left, right) => left.index - right.index);
}

/** Depth-first branch and bound for the most valuable pattern within each item's `maxCount`. */
export function solveBoundedKnapsack(
  items: readonly KnapsackItem[],
  { capacity, requiredItem, minValue, workLimit, minSize, upperBounds }: KnapsackSearch,
): KnapsackSolution {
  const itemCount = items.length;
  const entries: PatternEntry[] = [];
  let bestEntries: PatternEntry[] | undefined;
  let bestValue = minValue - 1;
  let work = 0;

  function searchBranch(start: number, space: number, value: number): void {
    if (value > bestValue) {
      bestValue = value;
      bestEntries = entries.slice();
    }
    let position = start;
    for (; position < itemCount && space >= minSize; position++) {
      const item = items[position]!;
      const size = item.size;
      if (size > space) continue;
      // Values are integers, so the margin of 0.5 absorbs the rounding error of `density`.
      if (work > workLimit || value + space * item.density < bestValue + 0.5) break;

      let count = item === requiredItem ? item.maxCount - 1 : item.maxCount;
      if (count * size > space) count = (space - (space % size)) / size;
      for (; count > 0 && work <= workLimit; count--) {
        const nextSpace = space - count * size;
        const nextValue = value + count * item.value;
        work++;
        if (nextSpace < minSize && nextValue <= bestValue) continue;
        if (upperBounds && nextValue + upperBounds[nextSpace]! <= bestValue) continue;
        entries.push({ index: item.index, count });
        searchBranch(position + 1, nextSpace, nextValue);
        entries.pop();
      }
    }
    work += position - start + WORK_PER_NODE;
  }

  searchBranch(0, capacity - requiredItem.size, requiredItem.value);
  return {
    pattern: bestEntries ? createPattern(bestEntries, requiredItem.index) : null,
    value: bestValue,
    isExact: work <= workLimit,
    work,
  };
}
