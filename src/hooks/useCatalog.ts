import type { StoredCatalog } from '../services/store/selectors';
import { useAppSelector, useRuntime } from './StoreProvider';

export type { StoredCatalog };

/** The catalog, each of its tables and each record keep their identity until they change. */
export function useCatalog(): StoredCatalog {
  return useAppSelector(useRuntime().selectors.selectCatalog);
}
