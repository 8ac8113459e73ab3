import { solveBackward, solveForward } from './etaFile';

// [2 0] [1 3]   [2  6]
// [1 1] [0 4] = [1  7]
const ETA_FILE = [
  { pivotRow: 0, pivot: 2, rows: [1], values: [1] },
  { pivotRow: 1, pivot: 4, rows: [0], values: [3] },
];

test('solveForward solves B x = b', () => {
  const vector = [14, 15];
  solveForward(ETA_FILE, vector);
  expect(vector).toEqual([1, 2]);
});

test('solveBackward solves y B = c', () => {
  const vector = [4, 20];
  solveBackward(ETA_FILE, vector);
  expect(vector).toEqual([1, 2]);
});
