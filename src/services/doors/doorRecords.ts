import type { DoorInput, DoorSpec } from '../api/records';
import { releaseKeptLengths } from '../calculation/door';
import { getNextLabel } from './suggestLabel';

/** The `sortIndex` that lists a door after all of `doors`. */
export function getNextDoorSortIndex(doors: readonly Pick<DoorSpec, 'sortIndex'>[]): number {
  return doors.reduce((maximum, { sortIndex }) => Math.max(maximum, sortIndex), -1) + 1;
}

/** The copy has the original's lengths, and is stale if the formulas now give others. */
export function copyDoor(door: DoorInput, id: string, doors: readonly DoorSpec[]): DoorInput {
  return {
    ...releaseKeptLengths(door),
    id,
    label: getNextLabel(door.label, doors),
    sortIndex: getNextDoorSortIndex(doors),
  };
}
