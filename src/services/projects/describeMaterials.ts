import { joinDetails } from '../../utils';
import type { Door } from '../api/records';
import { getGlassLabel } from '../calculation/door';

type DescribedDoor = Pick<Door, 'id' | 'color' | 'snapshot'>;

function getGlassNames({ snapshot }: DescribedDoor): string {
  return snapshot.glassTypes.map(getGlassLabel).join(', ');
}

/**
 * By door id: its color and glass unless all `doors` share them, and on a line of its own a system
 * other than the first door's.
 */
export function describeVaryingMaterials(doors: readonly DescribedDoor[]): Map<string, string> {
  const hasSeveralColors = new Set(doors.map(({ color }) => color)).size > 1;
  const hasSeveralGlassTypes = new Set(doors.map(getGlassNames)).size > 1;
  const firstSystemName = doors[0]?.snapshot.systemName;
  return new Map(
    doors.map((door) => {
      const { systemName } = door.snapshot;
      const lines = [
        joinDetails([hasSeveralColors && door.color, hasSeveralGlassTypes && getGlassNames(door)]),
        systemName !== firstSystemName && systemName,
      ];
      return [door.id, lines.filter(Boolean).join('\n')];
    }),
  );
}
