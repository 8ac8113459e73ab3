import { ApiError } from '../services/api/errors';
import type { ProfileSystemInput } from '../services/api/records';
import { useRuntime } from './StoreProvider';
import { useEdits } from './useEdits';

type UpdateSystem = (
  systemId: string,
  getChanges: (system: ProfileSystemInput) => Partial<ProfileSystemInput>,
  baseRevision?: number,
) => Promise<void>;

/**
 * Returns a function that changes part of a system. It starts from the system as it is when called,
 * so that editing one color, or a late undo, keeps every other change.
 */
export function useUpdateSystem(): UpdateSystem {
  const { store, selectors } = useRuntime();
  const { saveRecords } = useEdits();
  return async (systemId, getChanges, baseRevision) => {
    const system = selectors.selectCatalog(store.getState()).systems[systemId];
    if (!system) throw new ApiError({ code: 'deleted' }, `System ${systemId} is deleted.`);
    const record = { ...system, ...getChanges(system) };
    await saveRecords([{ kind: 'systems', record, baseRevision: baseRevision ?? system.revision }]);
  };
}
