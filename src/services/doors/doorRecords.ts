import type { DoorInput, DoorSpec } from '../api/records';
import { getNextLabel } from './suggestLabel';

/** The `sortIndex` that lists a door after all of `doors`. */
export function getNextDoorSortIndex(doors: readonly Pick<DoorSpec, 'sortIndex'>[]): number {
  return doors.reduce((maximum, { sortIndex }) => Math.max(maximum, sortIndex), -1) + 1;
}

/** The copy has the original's lengths, also when they are stale or kept. */
export function copyDoor(door: DoorInput, id: string, doors: readonly DoorSpec[]): DoorInput {
  return {
    ...door,
    id,
    label: getNextLabel(door.label, doors),
    sortIndex: getNextDoorSortIndex(doors),
  };
}
