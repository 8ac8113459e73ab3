/** Entries below this magnitude are rounding noise, and are dropped to keep vectors sparse. */
export const ZERO_TOLERANCE = 1e-11;

/**
 * An identity matrix with column `pivotRow` replaced: `pivot` on the diagonal, `values` at `rows`.
 * An eta file is a list of them, and stands for their product.
 */
export interface EtaMatrix {
  pivotRow: number;
  pivot: number;
  rows: number[];
  values: number[];
}

/** FTRAN: replaces `vector` by the solution of `B x = vector`, where B is the file's product. */
export function solveForward(etaFile: readonly EtaMatrix[], vector: number[]): void {
  for (let etaIndex = 0; etaIndex < etaFile.length; etaIndex++) {
    const eta = etaFile[etaIndex]!;
    const entry = vector[eta.pivotRow]!;
    if (entry < ZERO_TOLERANCE && entry > -ZERO_TOLERANCE) continue;
    const { rows, values } = eta;
    const factor = entry / eta.pivot;
    vector[eta.pivotRow] = factor;
    for (let position = rows.length - 1; position >= 0; position--) {
      vector[rows[position]!]! -= factor * values[position]!;
    }
  }
}

/** BTRAN: replaces `vector` by the solution of `y B = vector`, where B is the file's product. */
export function solveBackward(etaFile: readonly EtaMatrix[], vector: number[]): void {
  for (let etaIndex = etaFile.length - 1; etaIndex >= 0; etaIndex--) {
    const { pivotRow, pivot, rows, values } = etaFile[etaIndex]!;
    let entry = vector[pivotRow]!;
    for (let position = rows.length - 1; position >= 0; position--) {
      const factor = vector[rows[position]!]!;
      if (factor !== 0) entry -= factor * values[position]!;
    }
    vector[pivotRow] = entry < ZERO_TOLERANCE && entry > -ZERO_TOLERANCE ? 0 : entry / pivot;
  }
}
