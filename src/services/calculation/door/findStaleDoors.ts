import { mapWithYields, throwIfAborted } from '../../../utils';
import type { DoorResult } from '../../api/records';
import { calculateDoor } from './calculateDoor';
import { findCatalogChanges, type CatalogChange } from './catalogChanges';
import { findModelRecords } from './catalogValues';
import { findOptionErrors } from './doorErrors';
import { repriceDoor } from './repriceDoor';
import { findSizeChanges, type SizeChange } from './sizeChanges';
import type { CalculatedDoor, CalculationContext, DoorError } from './types';

export interface StaleDoor<T extends CalculatedDoor = CalculatedDoor> {
  door: T;
  changes: CatalogChange[];
  /** What Recalculate stores, or null when `errors` says why the door cannot be calculated. */
  result: DoorResult | null;
  errors: DoorError[];
  sizeChanges: SizeChange[];
  /** Whether the current formulas give other cut sizes than the stored ones, or none. */
  hasStaleLengths: boolean;
}

function checkDoor<T extends CalculatedDoor>(
  door: T,
  context: CalculationContext,
): StaleDoor<T> | null {
  const changes = findCatalogChanges(door, context);
  const records = findModelRecords(context.catalog, door.modelId);
  if (changes.length === 0 || !records) return null;

  if (changes.some(({ kind }) => kind === 'formulas')) {
    const { result, errors } = calculateDoor({ spec: door, ...context });
    const sizeChanges = result ? findSizeChanges(door, result) : [];
    const hasStaleLengths = result === null || sizeChanges.length > 0;
    return { door, changes, result, errors, sizeChanges, hasStaleLengths };
  }
  const errors = findOptionErrors(door, records, context.catalog);
  const result = errors.length === 0 ? repriceDoor({ door, ...context }) : null;
  return { door, changes, result, errors, sizeChanges: [], hasStaleLengths: false };
}

/**
 * Finds the stale doors and what recalculating each would change. It yields to the event loop as
 * it goes, and rejects with an `AbortError` once `signal` is aborted.
 */
export async function findStaleDoors<T extends CalculatedDoor>(
  { doors, ...context }: CalculationContext & { doors: readonly T[] },
  { signal }: { signal?: AbortSignal } = {},
): Promise<StaleDoor<T>[]> {
  const checkedDoors = await mapWithYields(doors, (door) => {
    const staleDoor = checkDoor(door, context);
    if (staleDoor) throwIfAborted(signal);
    return staleDoor;
  });
  return checkedDoors.filter((staleDoor) => staleDoor !== null);
}
