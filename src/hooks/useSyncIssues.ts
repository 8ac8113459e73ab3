import type { Conflict, Mutation, RejectedMutation } from '../services/store/mutations';
import { selectStalledMutation } from '../services/store/selectors';
import type { RemedyActions } from '../services/sync/remedies';
import { useAppSelector, useRuntime, useWorkspace } from './StoreProvider';

export type { Conflict, Mutation, Operation, RejectedMutation } from '../services/store/mutations';

export interface SyncIssues extends RemedyActions {
  /** The user's edits, in the order in which they will be sent. */
  pendingMutations: Mutation[];
  /** The first pending edit, once the server has failed on it repeatedly. */
  stalledMutation: Mutation | null;
  rejectedMutations: RejectedMutation[];
  conflicts: Conflict[];
  unreadableCount: number;
}

export function useSyncIssues(): SyncIssues {
  const { remedies } = useWorkspace();
  const pendingMutations = useAppSelector(useRuntime().selectors.selectPendingEdits);
  const stalledMutation = useAppSelector(selectStalledMutation);
  const { rejectedMutations, conflicts, unreadableCount } = useAppSelector((state) => state.queue);
  return {
    pendingMutations,
    stalledMutation,
    rejectedMutations,
    conflicts,
    unreadableCount,
    ...remedies,
  };
}
