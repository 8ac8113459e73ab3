import type { Failure } from '../api/errors';
import { getRecordIds, isUserEdit, type Mutation, type Operation } from '../store/mutations';
import { mutationsDiscarded, mutationsRejected } from '../store/queueSlice';
import { findRecord, type Tables } from '../store/tables';
import type { CacheManager } from './cacheManager';
import type { WorkspaceContext } from './context';
import { getReferencedIds } from './references';

/** Returns the ids of the records that exist only if `operation` is applied. */
function getCreatedIds(operation: Operation, cache: Tables): string[] {
  if (operation.type !== 'save') return [];
  const { kind, projectId } = operation;
  return operation.records
    .filter((record) => !('baseRevision' in record && record.baseRevision))
    .map(({ id }) => id)
    .filter((id) => !findRecord(cache, { kind, id, projectId }));
}

function getRequiredIds(operation: Operation): string[] {
  return operation.type === 'save'
    ? operation.records.flatMap(getReferencedIds)
    : [...getRecordIds(operation), operation.projectId ?? ''];
}

/** Returns those of `laterMutations` that need a record which `failed` would have created. */
function findDependents(failed: Mutation, laterMutations: Mutation[], cache: Tables): Mutation[] {
  const missingIds = new Set(getCreatedIds(failed.operation, cache));
  const dependents: Mutation[] = [];
  for (const mutation of laterMutations) {
    const { operation } = mutation;
    if (getRequiredIds(operation).some((id) => missingIds.has(id))) {
      dependents.push(mutation);
      for (const id of getCreatedIds(operation, cache)) missingIds.add(id);
    } else if (operation.type === 'save') {
      // A later save holds the whole record, so it creates the record in place of the failed one.
      for (const id of getRecordIds(operation)) missingIds.delete(id);
    }
  }
  return dependents;
}

/** Moves a pending mutation and its dependents to the rejected list. Write-backs are dropped. */
export function rejectMutation(
  context: WorkspaceContext,
  cache: CacheManager,
  { mutationId, failure }: { mutationId: string; failure: Failure },
): Promise<void> {
  return context.storage.withQueue(async (queueStorage) => {
    const state = context.getState();
    const [failed, ...laterMutations] = state.queue.pendingMutations;
    if (failed?.id !== mutationId) return;

    const mutations = [failed, ...findDependents(failed, laterMutations, state.cache)];
    const rejectedMutations = mutations.filter(isUserEdit).map((mutation) => ({
      mutationId: mutation.id,
      mutation,
      failure: mutation === failed ? failure : { ...failure, fields: {} },
      causeId: mutation === failed ? null : failed.id,
    }));
    const droppedIds = mutations.filter((mutation) => !isUserEdit(mutation)).map(({ id }) => id);
    await cache.retryAfterEviction(() => queueStorage.addRejections(rejectedMutations));
    await queueStorage.removeMutations(droppedIds);
    context.dispatch(mutationsRejected(rejectedMutations));
    context.dispatch(mutationsDiscarded(droppedIds));
  });
}
