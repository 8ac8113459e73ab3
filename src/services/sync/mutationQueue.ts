import type { Mutation, Operation } from '../store/mutations';
import { mutationsDiscarded, mutationsQueued } from '../store/queueSlice';
import type { CacheManager } from './cacheManager';
import type { WorkspaceContext } from './context';
import { splitOperation } from './operations';
import type { SyncLoop } from './syncLoop';

export type MutationDraft = Pick<Mutation, 'operation'> &
  Partial<Pick<Mutation, 'deviceId' | 'editedAt'>>;

/**
 * Stores the drafts as mutations, all or none, and resolves with them. `createDrafts` runs after
 * earlier calls have finished, so that its checks see their edits.
 */
export type EnqueueMutations = (
  createDrafts: () => MutationDraft[] | Promise<MutationDraft[]>,
) => Promise<Mutation[]>;

export function toDrafts(operations: Operation[]): MutationDraft[] {
  return operations.map((operation) => ({ operation }));
}

export function discardMutations(context: WorkspaceContext, mutationIds: string[]): Promise<void> {
  return context.storage.withQueue(async (queueStorage) => {
    await queueStorage.removeMutations(mutationIds);
    context.dispatch(mutationsDiscarded(mutationIds));
  });
}

export function createMutationQueue(
  context: WorkspaceContext,
  cache: CacheManager,
  loop: SyncLoop,
): EnqueueMutations {
  const { services, deviceId } = context;
  const { pendingMutations, rejectedMutations } = context.getState().queue;
  let lastSequence = [
    ...pendingMutations,
    ...rejectedMutations.map(({ mutation }) => mutation),
  ].reduce((sequence, mutation) => Math.max(sequence, mutation.sequence), 0);

  return (createDrafts) =>
    context.storage.withQueue(async (queueStorage) => {
      const editedAt = new Date(services.getTimeMs()).toISOString();
      const mutations = (await createDrafts()).flatMap((draft) =>
        splitOperation(draft.operation).map((operation) => ({
          id: services.createId(),
          sequence: ++lastSequence,
          deviceId: draft.deviceId ?? deviceId,
          editedAt: draft.editedAt ?? editedAt,
          operation,
        })),
      );
      if (mutations.length === 0) return [];

      await cache.retryAfterEviction(() => queueStorage.addMutations(mutations));
      cache.cacheNewProjects(mutations);
      context.dispatch(mutationsQueued(mutations));
      void loop.requestSync();
      return mutations;
    });
}
