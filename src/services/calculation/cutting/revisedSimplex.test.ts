import { runTaskSync } from '../../../../dev/testing/binPacking';
import { RevisedSimplex } from './revisedSimplex';

function createColumn(counts) {
  return {
    entries: counts.map((count, index) => ({ index, count })).filter(({ count }) => count > 0),
    cost: 1,
  };
}

function createSimplex(rightHandSide) {
  const basis = rightHandSide.map((_, index) => ({ entries: [{ index, count: 1 }], cost: 1 }));
  return new RevisedSimplex(basis, rightHandSide);
}

// The optimum is 1.5 of the first column, 0.5 of the second and 2.5 of the third.
const PAIRS = [
  [1, 1, 0],
  [0, 1, 1],
  [1, 0, 1],
].map(createColumn);
const DEMANDS = [4, 2, 3];

test('finds a fractional optimum', () => {
  const simplex = createSimplex(DEMANDS);
  runTaskSync(simplex.optimize(PAIRS, 0, 0));
  expect(PAIRS.map((column) => simplex.values[simplex.basis.indexOf(column)])).toEqual([
    1.5, 0.5, 2.5,
  ]);
});

test('reports the duals of the optimum', () => {
  const simplex = createSimplex(DEMANDS);
  runTaskSync(simplex.optimize(PAIRS, 0, 0));
  expect(simplex.duals).toEqual([0.5, 0.5, 0.5]);
});

test('stops at targetObjective', () => {
  const simplex = createSimplex(DEMANDS);
  runTaskSync(simplex.optimize(PAIRS, 7, 0));
  expect(simplex.getObjective()).toBe(7);
});

test('reaches the optimum across refactorizations', () => {
  // An odd cycle of 61 rows, each with a demand near 10, is covered by pairs alone.
  const demands = Array.from({ length: 61 }, (_, row) => 10 + row / 100);
  const columns = demands.map((_, first) =>
    createColumn(demands.map((__, row) => Number(row === first || row === (first + 1) % 61))),
  );
  const simplex = createSimplex(demands);
  runTaskSync(simplex.optimize(columns, 0, 0));
  expect(simplex.getObjective()).toBeCloseTo(314.15, 6);
});
