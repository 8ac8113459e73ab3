import { useCallback } from 'react';
import { shallowEqual } from 'react-redux';

import type { Connection } from '../services/store/connectionSlice';
import { selectStalledMutation } from '../services/store/selectors';
import { useAppSelector, useRuntime } from './StoreProvider';

interface SyncStatus extends Omit<Connection, 'stalledMutationId'> {
  pendingCount: number;
  /** Stalled, rejected, conflicting and unreadable edits. */
  problemCount: number;
  /** Resolves when the sync has ended, also after a failure. */
  syncNow: () => Promise<void>;
}

/** Renders whenever an edit is queued or sent. Prefer `useIsOnline` or `useSyncNow` in a screen. */
export function useSyncStatus(): SyncStatus {
  const { selectPendingEdits } = useRuntime().selectors;
  const syncNow = useSyncNow();
  return useAppSelector((state) => {
    const { stalledMutationId, ...connection } = state.connection;
    const { rejectedMutations, conflicts, unreadableCount } = state.queue;
    const stalledCount = selectStalledMutation(state) ? 1 : 0;
    return {
      ...connection,
      pendingCount: selectPendingEdits(state).length,
      problemCount: stalledCount + rejectedMutations.length + conflicts.length + unreadableCount,
      syncNow,
    };
  }, shallowEqual);
}

export function useSyncNow(): () => Promise<void> {
  const { getWorkspace } = useRuntime();
  return useCallback(async () => getWorkspace()?.syncNow(), [getWorkspace]);
}

export function useIsOnline(): boolean {
  return useAppSelector((state) => state.connection.isOnline);
}

/** A project is also pending while any of its contents are. */
export function useIsPending(recordId: string): boolean {
  const { selectPendingIds } = useRuntime().selectors;
  return useAppSelector((state) => selectPendingIds(state).has(recordId));
}
