import { mapWithYields } from '../../utils';
import {
  repriceDoor,
  type CalculatedDoor,
  type CalculationContext,
  type StaleDoor,
} from '../calculation/door';
import { priceDoors, type PricedDoors } from '../calculation/pricing';

interface RecalculationInput<T extends CalculatedDoor> extends CalculationContext {
  /** Every door of the project. */
  doors: readonly T[];
  staleDoors: readonly StaleDoor<T>[];
  /** The doors whose stored lengths the owner keeps. */
  keptDoorIds: ReadonlySet<string>;
  marginPct: number;
}

export interface Recalculation<T extends CalculatedDoor> {
  /** The project as it would be, unchanged doors included. */
  pricing: PricedDoors<T>;
  /** The doors to store, with their new results, cost and price. */
  updatedDoors: (T & { cost: number | null; price: number | null })[];
}

/** Prices the project with its stale doors refreshed. An invalid door stays as it is unless kept. */
export async function planRecalculation<T extends CalculatedDoor>(
  { doors, staleDoors, keptDoorIds, marginPct, ...context }: RecalculationInput<T>,
  options: { signal?: AbortSignal } = {},
): Promise<Recalculation<T>> {
  const refreshedDoors = await mapWithYields(staleDoors, ({ door, result, hasStaleLengths }) => {
    const isKept = hasStaleLengths && keptDoorIds.has(door.id);
    const newResult = isKept ? repriceDoor({ door, ...context }) : result;
    return newResult && { ...door, ...newResult };
  });
  const updatedDoorsById = new Map<string, T>(
    refreshedDoors.filter((door) => door !== null).map((door) => [door.id, door]),
  );
  const newDoors = doors.map((door) => updatedDoorsById.get(door.id) ?? door);
  const pricing = await priceDoors({ doors: newDoors, marginPct }, options);
  const updatedDoors = pricing.lines
    .filter(({ door }) => updatedDoorsById.has(door.id))
    .map(({ door, cost, price }) => ({ ...door, cost, price }));
  return { pricing, updatedDoors };
}
