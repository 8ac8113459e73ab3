import { ApiError } from '../services/api/errors';
import type { CatalogKind } from '../services/api/kinds';
import { useRuntime } from './StoreProvider';
import { useEdits, type RecordEdit } from './useEdits';

type SetRecordActive = (kind: CatalogKind, id: string, isActive: boolean) => Promise<void>;

/** Returns a function that activates or deactivates a catalog record as it is when called. */
export function useSetRecordActive(): SetRecordActive {
  const { store, selectors } = useRuntime();
  const { saveRecords } = useEdits();
  return async (kind, id, isActive) => {
    const record = selectors.selectCatalog(store.getState())[kind][id];
    if (!record) throw new ApiError({ code: 'deleted' }, `Record ${id} of ${kind} is deleted.`);
    const edit = { kind, record: { ...record, active: isActive }, baseRevision: record.revision };
    await saveRecords([edit as RecordEdit]);
  };
}
