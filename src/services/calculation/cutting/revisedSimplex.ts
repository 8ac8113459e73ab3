import { solveBackward, solveForward, ZERO_TOLERANCE, type EtaMatrix } from './etaFile';
import { sumPattern, type Pattern } from './instance';
import { factorizeMatrix } from './luFactorization';
import type { Task } from './task';

export interface Column {
  entries: Pattern;
  cost: number;
}

const PIVOT_TOLERANCE = 1e-7;
export const COST_TOLERANCE = 1e-7;
const PIVOTS_PER_FACTORIZATION = 25;

/** The primal revised simplex method for: minimize `cost · x` where `A x = b` and `x ≥ 0`. */
export class RevisedSimplex {
  /** The basic column of each row. */
  basis: Column[];
  /** The value of each basic column. */
  values: number[];
  duals: number[];
  private readonly rightHandSide: readonly number[];
  private etaFile: EtaMatrix[];
  private entryCount = 0;
  private pivotCount = 0;

  /** Starts from a diagonal basis: each column has one positive entry, in its own row. */
  constructor(basis: readonly Column[], rightHandSide: readonly number[]) {
    const diagonal = basis.map(({ entries }) => entries[0]!.count);
    this.basis = [...basis];
    this.rightHandSide = rightHandSide;
    this.values = diagonal.map((pivot, row) => rightHandSide[row]! / pivot);
    this.duals = diagonal.map((pivot, row) => basis[row]!.cost / pivot);
    this.etaFile = diagonal.map((pivot, pivotRow) => ({ pivotRow, pivot, rows: [], values: [] }));
  }

  getObjective(): number {
    return this.basis.reduce((total, { cost }, row) => total + cost * this.values[row]!, 0);
  }

  getReducedCost({ entries, cost }: Column): number {
    return cost - sumPattern(entries, this.duals);
  }

  /**
   * Pivots `columns` into the basis, chosen by Harris's Devex rule. It stops when the objective is
   * at most `targetObjective`, or when the best reduced cost has shrunk to `stopRatio` of the first
   * one; 0 solves to optimality. Returns the number of pivots.
   */
  *optimize(columns: readonly Column[], targetObjective: number, stopRatio: number): Task<number> {
    const reducedCosts = columns.map((column) => this.getReducedCost(column));
    const weights = columns.map(() => 1);
    const stopCost = Math.min(-COST_TOLERANCE, stopRatio * Math.min(...reducedCosts));
    const pricingWork = columns.reduce((total, { entries }) => total + entries.length + 2, 0);
    let objective = this.getObjective();
    let pivotCount = 0;

    while (objective > targetObjective) {
      const entering = selectEnteringColumn(reducedCosts, weights, stopCost);
      if (entering < 0) break;
      const enteringCost = reducedCosts[entering]!;
      const enteringWeight = weights[entering]!;
      const row = this.pivot(columns[entering]!);
      if (row < 0) break;
      pivotCount++;
      objective += enteringCost * this.values[row]!;

      const inverseRow = this.duals.map(() => 0);
      inverseRow[row] = 1;
      solveBackward(this.etaFile, inverseRow);
      for (let index = 0; index < columns.length; index++) {
        const coefficient = sumPattern(columns[index]!.entries, inverseRow);
        if (coefficient === 0) continue;
        reducedCosts[index]! -= enteringCost * coefficient;
        const weight = coefficient * coefficient * enteringWeight;
        if (weight > weights[index]!) weights[index] = weight;
      }
      yield 2 * this.entryCount + 5 * this.basis.length + pricingWork;
      if (this.pivotCount % PIVOTS_PER_FACTORIZATION === 0) yield* this.refactorize();
    }

    this.duals = this.basis.map(({ cost }) => cost);
    solveBackward(this.etaFile, this.duals);
    yield this.entryCount + pricingWork;
    return pivotCount;
  }

  /** Brings `column` into the basis and returns its row, or -1 if the ratio test finds none. */
  private pivot(column: Column): number {
    const { values } = this;
    const direction = values.map(() => 0);
    for (const { index, count } of column.entries) direction[index] = count;
    solveForward(this.etaFile, direction);

    let pivotRow = -1;
    let minRatio = Infinity;
    for (let row = 0; row < values.length; row++) {
      const entry = direction[row]!;
      if (entry > PIVOT_TOLERANCE && values[row]! / entry < minRatio) {
        minRatio = values[row]! / entry;
        pivotRow = row;
      }
    }
    if (pivotRow < 0) return pivotRow;

    const step = Math.max(0, minRatio);
    const eta: EtaMatrix = { pivotRow, pivot: direction[pivotRow]!, rows: [], values: [] };
    for (let row = 0; row < values.length; row++) {
      const entry = direction[row]!;
      if (row === pivotRow || (entry < ZERO_TOLERANCE && entry > -ZERO_TOLERANCE)) continue;
      values[row]! -= step * entry;
      eta.rows.push(row);
      eta.values.push(entry);
    }
    values[pivotRow] = step;
    this.basis[pivotRow] = column;
    this.etaFile.push(eta);
    this.entryCount += eta.rows.length + 2;
    this.pivotCount++;
    return pivotRow;
  }

  /** Replaces the eta file, which grows with each pivot, and clears accumulated rounding error. */
  private *refactorize(): Task<void> {
    const factorization = yield* factorizeMatrix(this.basis.map(({ entries }) => entries));
    if (!factorization) return;
    [...this.basis].forEach((column, position) => {
      this.basis[factorization.pivotRows[position]!] = column;
    });
    this.etaFile = factorization.etaFile;
    this.entryCount = this.etaFile.reduce((total, { rows }) => total + rows.length + 2, 0);
    this.values = [...this.rightHandSide];
    solveForward(this.etaFile, this.values);
  }
}

/** Returns the index of the best Devex score, or -1 if no reduced cost is below `stopCost`. */
function selectEnteringColumn(reducedCosts: number[], weights: number[], stopCost: number): number {
  let bestIndex = -1;
  let bestScore = 0;
  let isImprovable = false;
  for (let index = 0; index < reducedCosts.length; index++) {
    const reducedCost = reducedCosts[index]!;
    if (reducedCost >= -COST_TOLERANCE) continue;
    if (reducedCost < stopCost) isImprovable = true;
    const score = (reducedCost * reducedCost) / weights[index]!;
    if (score > bestScore) {
      bestScore = score;
      bestIndex = index;
    }
  }
  return isImprovable ? bestIndex : -1;
}
