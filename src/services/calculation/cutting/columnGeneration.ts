import { sumDemands, type Instance, type Pattern } from './instance';
import { pricePatterns } from './patternPricing';
import { COST_TOLERANCE, RevisedSimplex, type Column } from './revisedSimplex';
import { limitWork, type Task } from './task';

export interface Relaxation {
  /** A fractional packing. A pattern's slot may stand for a smaller item. */
  packing: { pattern: Pattern; binCount: number }[];
  /** No packing of the instance has fewer bins. */
  lowerBound: number;
  /** The most promising patterns, as a start for the relaxation of a residual instance. */
  patterns: Pattern[];
}

interface StopCriteria {
  /** The fractional packing should fit in this many bins, or in the proven bound if that is more. */
  targetBinCount: number;
  /** Rounding needs no optimum: the share of the gap from the bound to the target that may remain. */
  gapRatio: number;
  /** A bound that reaches this count makes the packing useless. */
  cutoffBinCount: number;
}

/** Smaller bin counts are an effect of the perturbation or of rounding. */
export const BIN_TOLERANCE = 1e-4;
/** Added to the demands in unequal amounts, so that degenerate pivots do not cycle. */
const PERTURBATION = 1e-6;
/** Wentges smoothing: the weights of the best bound's duals, tried until a pattern improves. */
const SMOOTHING_WEIGHTS = [0.7, 0.4, 0];
/** The master problem is solved only roughly between pricing rounds, which cost less than pivots. */
const MASTER_STOP_RATIO = 0.1;
const POOL_COLUMNS_PER_ITEM = 2;
/** Leaves enough of the search's work to round a relaxation that has not converged. */
const WORK_LIMIT = 26_000_000;

function createSimplex({ capacity, sizes, demands }: Instance): RevisedSimplex {
  const basis = sizes.map((size, index) => {
    const count = Math.min(demands[index]!, Math.floor(capacity / size));
    return { entries: [{ index, count }], cost: 1 };
  });
  return new RevisedSimplex(
    basis,
    demands.map((demand, index) => demand + PERTURBATION * (1 + index / demands.length)),
  );
}

/**
 * Valério de Carvalho's dual cuts: free columns that give an item's slot to the next smaller item,
 * or leave the smallest one's empty. They save most pivots when many sizes are nearly equal.
 */
function createExchangeColumns(itemCount: number): Column[] {
  return Array.from({ length: itemCount }, (_, index) => {
    const entries = [{ index, count: -1 }];
    if (index + 1 < itemCount) entries.push({ index: index + 1, count: 1 });
    return { entries, cost: 0 };
  });
}

function selectCheapestColumns(
  simplex: RevisedSimplex,
  columns: Column[],
  count: number,
): Column[] {
  return columns
    .map((column, index) => ({ column, index, reducedCost: simplex.getReducedCost(column) }))
    .sort((left, right) => left.reducedCost - right.reducedCost || left.index - right.index)
    .slice(0, count)
    .map(({ column }) => column);
}

/** Gilmore and Gomory's column generation for the linear relaxation of `instance`. */
export function* solveRelaxation(
  instance: Instance,
  initialPatterns: readonly Pattern[],
  { targetBinCount, cutoffBinCount, gapRatio }: StopCriteria,
): Task<Relaxation> {
  const { capacity, sizes, demands } = instance;
  const simplex = createSimplex(instance);
  const exchangeColumns = createExchangeColumns(sizes.length);
  let pool = initialPatterns.map((entries) => ({ entries, cost: 1 }));
  let bound = sumDemands(demands, sizes) / capacity;
  let boundDuals = sizes.map((size) => size / capacity);

  function* generateColumns(): Task<Column[]> {
    for (const weight of SMOOTHING_WEIGHTS) {
      const duals = simplex.duals.map((dual, row) => dual + weight * (boundDuals[row]! - dual));
      const { patterns, lowerBound, feasibleDuals } = yield* pricePatterns(instance, duals);
      if (lowerBound > bound) {
        bound = lowerBound;
        boundDuals = feasibleDuals;
      }
      const columns = patterns
        .map((entries) => ({ entries, cost: 1 }))
        .filter((column) => simplex.getReducedCost(column) < -COST_TOLERANCE);
      if (columns.length > 0) return columns;
    }
    return [];
  }

  function* optimize(): Task<void> {
    while (Math.ceil(bound) < cutoffBinCount) {
      const gap = Math.max(targetBinCount, Math.ceil(bound)) - bound;
      const targetObjective = bound + gapRatio * gap + BIN_TOLERANCE;
      const columns = exchangeColumns.concat(pool);
      const pivotCount = yield* simplex.optimize(columns, targetObjective, MASTER_STOP_RATIO);
      if (simplex.getObjective() <= targetObjective) return;
      const newColumns = yield* generateColumns();
      if (pivotCount === 0 && newColumns.length === 0) return;
      pool = selectCheapestColumns(simplex, pool, POOL_COLUMNS_PER_ITEM * sizes.length).concat(
        newColumns,
      );
    }
  }

  yield* limitWork(optimize(), WORK_LIMIT);
  const packing = simplex.basis
    .map(({ entries, cost }, row) => ({ pattern: entries, binCount: cost * simplex.values[row]! }))
    .filter(({ binCount }) => binCount > BIN_TOLERANCE);
  const poolPatterns = selectCheapestColumns(simplex, pool, sizes.length).map(
    ({ entries }) => entries,
  );
  return {
    packing,
    lowerBound: Math.ceil(bound),
    patterns: [...new Set([...packing.map(({ pattern }) => pattern), ...poolPatterns])],
  };
}
