import * as fc from 'fast-check';

import {
  findOptimalBinCount,
  PROPERTY_OPTIONS,
  smallInstanceArbitrary,
} from '../../../../dev/testing/binPacking';
import { countBars, findPlanErrors } from '../../../../dev/testing/cuttingPlans';
import { optimizeCuts } from './optimizeCuts';

const lengthArbitrary = fc.oneof(
  { arbitrary: fc.noBias(fc.integer({ min: 300, max: 3000 })), weight: 20 },
  { arbitrary: fc.integer({ min: 1, max: 300 }), weight: 1 },
  { arbitrary: fc.integer({ min: 5790, max: 6010 }), weight: 1 },
);

const problemArbitrary = fc.record({
  stockLengthMm: fc.constantFrom(5800, 6000),
  kerfMm: fc.nat(10),
  pieces: fc.array(fc.record({ lengthMm: lengthArbitrary, pieceCount: fc.noBias(fc.nat(60)) }), {
    maxLength: 16,
    size: 'max',
  }),
});

test('places or flags every piece exactly once, and exceeds no bar', async () => {
  await fc.assert(
    fc.asyncProperty(problemArbitrary, async (problem) => {
      expect(findPlanErrors(problem, await optimizeCuts(problem))).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('gives the identical plan when the pieces are split and reordered', async () => {
  const pairArbitrary = problemArbitrary.chain((problem) => {
    const halves = problem.pieces.flatMap(({ lengthMm, pieceCount }) => [
      { lengthMm, pieceCount: Math.floor(pieceCount / 2) },
      { lengthMm, pieceCount: Math.ceil(pieceCount / 2) },
    ]);
    return fc
      .shuffledSubarray(halves, { minLength: halves.length })
      .map((pieces) => [problem, { ...problem, pieces }]);
  });
  await fc.assert(
    fc.asyncProperty(pairArbitrary, async ([problem, reordered]) => {
      expect(await optimizeCuts(reordered)).toEqual(await optimizeCuts(problem));
    }),
    { ...PROPERTY_OPTIONS, numRuns: 50 },
  );
});

test('agrees with brute force on small inputs', async () => {
  await fc.assert(
    fc.asyncProperty(smallInstanceArbitrary, async (instance) => {
      const pieces = instance.sizes.map((size, index) => ({
        lengthMm: size - 2,
        pieceCount: instance.demands[index],
      }));
      const result = await optimizeCuts({ stockLengthMm: instance.capacity, kerfMm: 2, pieces });
      const expected = findOptimalBinCount(instance);
      expect([countBars(result), result.lowerBoundBarCount]).toEqual([expected, expected]);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 1000 },
  );
});
