import { useMemo } from 'react';

import type { Door, DoorInput } from '../services/api/records';
import { copyDoor } from '../services/doors/doorRecords';
import { useEdits } from './useEdits';
import { useServices } from './useServices';

type UnstampedDoor = Omit<DoorInput, 'computedAt'>;

/** Each resolves once the change is stored on the device. */
interface DoorActions {
  saveDoor: (door: UnstampedDoor, baseRevision: number | null) => Promise<void>;
  /** Stores new results without touching the doors' inputs. */
  saveRecalculatedDoors: (projectId: string, doors: readonly UnstampedDoor[]) => Promise<void>;
  duplicateDoor: (door: Door, projectDoors: readonly Door[]) => Promise<DoorInput>;
  deleteDoor: (door: Door) => Promise<void>;
  restoreDoor: (door: Door) => Promise<void>;
}

export function useDoorActions(): DoorActions {
  const edits = useEdits();
  const services = useServices();
  return useMemo(() => {
    const getTimestamp = (): string => new Date(services.getTimeMs()).toISOString();

    async function saveDoor(door: UnstampedDoor, baseRevision: number | null): Promise<void> {
      const record = { ...door, computedAt: getTimestamp() };
      await edits.saveRecords([{ kind: 'doors', record, baseRevision }]);
      services.playSuccessHaptic();
    }

    return {
      saveDoor,
      async saveRecalculatedDoors(projectId, doors) {
        const computedAt = getTimestamp();
        await edits.saveDoorResults(
          projectId,
          doors.map((door) => ({ ...door, computedAt })),
        );
        services.playSuccessHaptic();
      },
      async duplicateDoor(door, projectDoors) {
        const copy = copyDoor(door, services.createId(), projectDoors);
        await saveDoor(copy, null);
        return copy;
      },
      deleteDoor: ({ id, projectId }) => edits.deleteRecord({ kind: 'doors', id, projectId }),
      restoreDoor: ({ id, projectId }) => edits.restoreRecord({ kind: 'doors', id, projectId }),
    };
  }, [edits, services]);
}
