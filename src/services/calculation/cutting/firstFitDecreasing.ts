import { getMaxBinCount, subtractPattern, type Instance, type Packing } from './instance';

/** First-fit decreasing on grouped sizes: fills one bin greedily, then repeats it. */
export function packFirstFitDecreasing({ capacity, sizes, demands }: Instance): Packing {
  const remaining = [...demands];
  const packing: Packing = [];
  for (;;) {
    const pattern: { index: number; count: number }[] = [];
    let space = capacity;
    sizes.forEach((size, index) => {
      const count = Math.min(remaining[index] as number, Math.floor(space / size));
      if (count > 0) pattern.push({ index, count });
      space -= count * size;
    });
    if (pattern.length === 0) return packing;
    const binCount = getMaxBinCount(pattern, remaining);
    subtractPattern(remaining, pattern, binCount);
    packing.push({ pattern, binCount });
  }
}
