import { ZERO_TOLERANCE, type EtaMatrix } from './etaFile';
import type { Pattern } from './instance';
import type { Task } from './task';

interface Factorization {
  /** Its product is the matrix with each column moved to the position of its pivot row. */
  etaFile: EtaMatrix[];
  pivotRows: number[];
}

interface ActiveColumn {
  /** The entries in rows that have no pivot yet. */
  entries: Map<number, number>;
  /** The column of U: the entries in rows that have one. */
  upper: EtaMatrix;
}

/** For stability, a pivot is at least this share of the largest entry of its column. */
const PIVOT_THRESHOLD = 0.1;
const WORK_PER_STEP = 10_000;

function removeSparsestColumn(columns: ActiveColumn[]): ActiveColumn {
  let bestPosition = 0;
  let minEntryCount = Infinity;
  for (let position = 0; position < columns.length && minEntryCount > 1; position++) {
    const entryCount = columns[position]!.entries.size;
    if (entryCount < minEntryCount) {
      minEntryCount = entryCount;
      bestPosition = position;
    }
  }
  return columns.splice(bestPosition, 1)[0]!;
}

function selectPivotRow({ entries }: ActiveColumn, columnsByRow: Set<ActiveColumn>[]): number {
  const minMagnitude = PIVOT_THRESHOLD * Math.max(...Array.from(entries.values(), Math.abs));
  let pivotRow = -1;
  let minEntryCount = Infinity;
  entries.forEach((value, row) => {
    const entryCount = columnsByRow[row]!.size;
    if (Math.abs(value) >= minMagnitude && entryCount < minEntryCount) {
      minEntryCount = entryCount;
      pivotRow = row;
    }
  });
  return pivotRow;
}

/** Moves the pivot row's entry of `column` into U, and subtracts that multiple of `lower`. */
function eliminateEntry(
  column: ActiveColumn,
  lower: EtaMatrix,
  columnsByRow: Set<ActiveColumn>[],
): void {
  const { entries, upper } = column;
  const factor = entries.get(lower.pivotRow)!;
  entries.delete(lower.pivotRow);
  upper.rows.push(lower.pivotRow);
  upper.values.push(factor);
  lower.rows.forEach((row, position) => {
    const value = (entries.get(row) ?? 0) - factor * lower.values[position]!;
    if (Math.abs(value) > ZERO_TOLERANCE) {
      entries.set(row, value);
      columnsByRow[row]!.add(column);
    } else {
      entries.delete(row);
      columnsByRow[row]!.delete(column);
    }
  });
}

/**
 * Sparse LU factorization of a square matrix, given by columns. It limits fill-in by Markowitz's
 * rule: each pivot is in the sparsest row of the sparsest column. Returns `null` if it is singular.
 */
export function* factorizeMatrix(matrix: readonly Pattern[]): Task<Factorization | null> {
  const columnsByRow = matrix.map(() => new Set<ActiveColumn>());
  const columns = matrix.map((pattern) => {
    const upper = { pivotRow: -1, pivot: 1, rows: [], values: [] };
    const column: ActiveColumn = { entries: new Map(), upper };
    pattern.forEach(({ index, count }) => {
      column.entries.set(index, count);
      columnsByRow[index]!.add(column);
    });
    return column;
  });
  const activeColumns = [...columns];
  const lowerFile: EtaMatrix[] = [];
  const upperFile: EtaMatrix[] = [];
  let work = 0;

  while (activeColumns.length > 0) {
    const column = removeSparsestColumn(activeColumns);
    const { entries, upper } = column;
    if (entries.size === 0) return null;
    upper.pivotRow = selectPivotRow(column, columnsByRow);
    upper.pivot = entries.get(upper.pivotRow)!;
    upperFile.push(upper);

    const lower: EtaMatrix = { pivotRow: upper.pivotRow, pivot: 1, rows: [], values: [] };
    entries.forEach((value, row) => {
      columnsByRow[row]!.delete(column);
      if (row === lower.pivotRow) return;
      lower.rows.push(row);
      lower.values.push(value / upper.pivot);
    });
    if (lower.rows.length > 0) lowerFile.push(lower);

    const otherColumns = columnsByRow[lower.pivotRow]!;
    otherColumns.forEach((other) => eliminateEntry(other, lower, columnsByRow));
    work += 60 + 3 * otherColumns.size * entries.size;
    if (work >= WORK_PER_STEP) {
      yield work;
      work = 0;
    }
  }
  yield work;
  return {
    etaFile: lowerFile.concat(upperFile.reverse()),
    pivotRows: columns.map(({ upper }) => upper.pivotRow),
  };
}
