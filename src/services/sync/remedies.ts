/** What the user can do about stalled, rejected and conflicting edits. */
import { toFailure } from '../api/errors';
import { getProjectId, isContentKind, type DeletableKind } from '../api/kinds';
import type { Conflict, DeletionOperation, RejectedMutation } from '../store/mutations';
import { createTaskQueue } from '../store/persistence/taskQueue';
import { conflictResolved } from '../store/queueSlice';
import type { CacheManager } from './cacheManager';
import type { WorkspaceContext } from './context';
import type { RecordEdit, SaveActions } from './edits';
import { discardMutations, toDrafts, type EnqueueMutations } from './mutationQueue';
import { rejectMutation } from './rejections';
import type { SyncLoop } from './syncLoop';

export interface RemedyActions {
  /** Moves the stalled mutation to the rejected list, so that the rest of the queue continues. */
  setMutationAside: (mutationId: string) => Promise<void>;
  /** Queues a rejected mutation again with its dependents, and first restores what was deleted. */
  retryMutation: (mutationId: string) => Promise<void>;
  discardMutation: (mutationId: string) => Promise<void>;
  /** Saves the version that lost, as a new edit. */
  restoreOtherVersion: (conflictId: string) => Promise<void>;
  dismissConflict: (conflictId: string) => Promise<void>;
}

interface RemedyDependencies extends Pick<SaveActions, 'saveRecords'> {
  cache: CacheManager;
  loop: SyncLoop;
  enqueueMutations: EnqueueMutations;
}

/** Returns the restores that a mutation rejected as `deleted` needs, parents first. */
function getRestores(context: WorkspaceContext, rejected: RejectedMutation): DeletionOperation[] {
  const { operation } = rejected.mutation;
  if (rejected.failure.code !== 'deleted' || operation.kind === 'workshop') return [];

  const restores: DeletionOperation[] = [];
  function addIfMissing(kind: DeletableKind, id: string, projectId: string | null): void {
    if (context.selectors.selectRecord(context.getState(), { kind, id, projectId })) return;
    restores.push({ type: 'restore', kind, projectId, recordId: id, record: null });
  }

  const { kind, projectId } = operation;
  if (projectId !== null) addIfMissing('projects', projectId, null);
  const records = operation.type === 'save' ? operation.records : [];
  for (const record of records) {
    if ('systemId' in record) addIfMissing('systems', record.systemId, null);
    const isExisting = 'baseRevision' in record && record.baseRevision !== null;
    if (isExisting && (kind === 'doors' || !isContentKind(kind))) {
      addIfMissing(kind, record.id, projectId);
    }
  }
  return restores;
}

export function createRemedyActions(
  context: WorkspaceContext,
  { cache, loop, enqueueMutations, saveRecords }: RemedyDependencies,
): RemedyActions {
  const { getState, selectors, services } = context;
  /** A second tap on a remedy waits for the first, and then finds nothing left to do. */
  const runRemedy = createTaskQueue();

  /** Returns, in their order, the mutations that failed for the same reason as `mutationId`. */
  function findRetryGroup(mutationId: string): RejectedMutation[] {
    const { rejectedMutations } = getState().queue;
    const getRootId = (rejected: RejectedMutation): string =>
      rejected.causeId ?? rejected.mutationId;
    const chosen = rejectedMutations.find((rejected) => rejected.mutationId === mutationId);
    if (!chosen) return [];

    const deletedId = getRestores(context, chosen)[0]?.recordId;
    const roots = rejectedMutations.filter(
      (rejected) => deletedId && getRestores(context, rejected)[0]?.recordId === deletedId,
    );
    const rootIds = new Set([chosen, ...roots].map(getRootId));
    return rejectedMutations
      .filter((rejected) => rootIds.has(getRootId(rejected)))
      .sort((a, b) => a.mutation.sequence - b.mutation.sequence);
  }

  async function retryMutation(mutationId: string): Promise<void> {
    const group = findRetryGroup(mutationId);
    const restores = group.flatMap((rejected) => getRestores(context, rejected));
    const uniqueRestores = new Map(restores.map((restore) => [restore.recordId, restore]));
    // This device may have edited the record since. Under another device id the server treats
    // that as a conflict, so the old edit cannot silently replace the newer one.
    const deviceId = services.createId();
    await enqueueMutations(() => [
      ...toDrafts([...uniqueRestores.values()]),
      ...group.map(({ mutation: { operation, editedAt } }) => ({ operation, editedAt, deviceId })),
    ]);
    await discardMutations(
      context,
      group.map((rejected) => rejected.mutationId),
    );
  }

  function dismissConflict(conflictId: string): Promise<void> {
    return context.storage.withQueue(async (queueStorage) => {
      await queueStorage.removeConflict(conflictId);
      context.dispatch(conflictResolved(conflictId));
    });
  }

  function getRestoringEdit({ kind, winner, sent, stored }: Conflict): RecordEdit {
    const record = winner === 'sent' ? stored : sent;
    const address = { kind, id: record.id, projectId: getProjectId(record) };
    const baseRevision = selectors.selectRecord(getState(), address)?.revision ?? 0;
    return { kind, record, baseRevision } as RecordEdit;
  }

  async function restoreOtherVersion(conflictId: string): Promise<void> {
    const conflict = getState().queue.conflicts.find(({ id }) => id === conflictId);
    if (!conflict) return;
    await saveRecords([getRestoringEdit(conflict)]);
    await dismissConflict(conflictId);
  }

  return {
    async setMutationAside(mutationId) {
      const failure = getState().connection.failure ?? toFailure(null);
      await rejectMutation(context, cache, { mutationId, failure });
      void loop.requestSync();
    },
    retryMutation: (mutationId) => runRemedy(() => retryMutation(mutationId)),
    discardMutation: (mutationId) => discardMutations(context, [mutationId]),
    restoreOtherVersion: (conflictId) => runRemedy(() => restoreOtherVersion(conflictId)),
    dismissConflict,
  };
}
