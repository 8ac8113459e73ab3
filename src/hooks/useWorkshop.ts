import type { Workshop } from '../services/api/records';
import { useRequiredSelector, useRuntime } from './StoreProvider';

/** For screens that render while the session's status is `ready`. */
export function useWorkshop(): Workshop {
  return useRequiredSelector(useRuntime().selectors.selectWorkshop);
}
