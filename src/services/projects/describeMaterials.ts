import { joinDetails } from '../../utils';
import type { Door } from '../api/records';

type DescribedDoor = Pick<Door, 'id' | 'color' | 'snapshot'>;

const MATERIAL_GETTERS: ((door: DescribedDoor) => string)[] = [
  ({ snapshot }) => snapshot.systemName,
  ({ color }) => color,
  ({ snapshot }) => snapshot.glassTypes.map(({ name }) => name).join(', '),
];

/** Each door's system, color and glass by door id, without those that all `doors` share. */
export function describeVaryingMaterials(doors: readonly DescribedDoor[]): Map<string, string> {
  const varyingGetters = MATERIAL_GETTERS.filter(
    (getMaterial) => new Set(doors.map(getMaterial)).size > 1,
  );
  return new Map(
    doors.map((door) => [
      door.id,
      joinDetails(varyingGetters.map((getMaterial) => getMaterial(door))),
    ]),
  );
}
