import { runTaskSync } from '../../../../dev/testing/binPacking';
import { solveForward } from './etaFile';
import { factorizeMatrix } from './luFactorization';

function factorizeColumns(columns) {
  const matrix = columns.map((column) =>
    column.map((count, index) => ({ index, count })).filter(({ count }) => count !== 0),
  );
  return runTaskSync(factorizeMatrix(matrix));
}

test('solves a system that needs row exchanges and fill-in', () => {
  const { etaFile, pivotRows } = factorizeColumns([
    [0, 1, 2, 0],
    [3, 0, 1, 0],
    [1, 2, 0, 1],
    [0, 0, -1, 1],
  ]);
  const vector = [9, 7, 0, 7];
  solveForward(etaFile, vector);
  expect(pivotRows.map((row) => vector[row])).toEqual(
    [1, 2, 3, 4].map((value) => expect.closeTo(value, 9)),
  );
});

test('returns null for a singular matrix', () => {
  expect(
    factorizeColumns([
      [1, 2],
      [2, 4],
    ]),
  ).toBeNull();
});
