import { toFailure, type Failure } from '../api/errors';
import { connectionChanged } from '../store/connectionSlice';
import { isUserEdit, type Conflict, type Mutation } from '../store/mutations';
import { mutationAcknowledged } from '../store/queueSlice';
import { findRecord, type Change } from '../store/tables';
import type { CacheManager } from './cacheManager';
import type { WorkspaceContext } from './context';
import { toChange } from './pull';
import { rejectMutation } from './rejections';
import { sendMutation, type Reply } from './sendMutation';

/** After this many server failures on one mutation, the user may set it aside. */
const STALLED_FAILURE_COUNT = 3;

/** These refuse the sender or the moment, and not the mutation. */
const RETRIED_STATUSES = [401, 403, 408, 429];

/** A 4xx without the API's error body comes from a proxy or a captive portal. */
function isPermanent({ status, code }: Failure): boolean {
  return status >= 400 && status < 500 && !RETRIED_STATUSES.includes(status) && code !== 'unknown';
}

function getChanges(context: WorkspaceContext, { operation }: Mutation, reply: Reply): Change[] {
  if ('records' in operation) {
    return (reply.records ?? []).map((record) => toChange(operation.kind, record));
  }
  const { type, kind, recordId: id, projectId, record } = operation;
  const address = { kind, id, projectId, revision: reply.revision };
  if (type === 'delete') return [{ ...address, record: null }];
  // The reply holds no record, so this device's copy stands in until the next pull.
  const isMissing = !findRecord(context.getState().cache, address);
  return record && isMissing ? [{ ...address, record: { ...record, revision: 0 } }] : [];
}

function getConflicts({ id, editedAt, operation }: Mutation, reply: Reply): Conflict[] {
  return (reply.conflicts ?? []).map(
    (conflict) =>
      ({ ...conflict, id: `${id}.${conflict.id}`, kind: operation.kind, editedAt }) as Conflict,
  );
}

/** Returns a function that sends one mutation. It throws when the mutation must be sent again. */
export function createPush(
  context: WorkspaceContext,
  cache: CacheManager,
): (mutation: Mutation) => Promise<void> {
  let stall = { mutationId: '', failureCount: 0 };

  async function acknowledgeMutation(mutation: Mutation, reply: Reply): Promise<void> {
    const { projectId } = mutation.operation;
    if (projectId !== null) await cache.loadProject(projectId);
    const conflicts = getConflicts(mutation, reply);
    await context.storage.withQueue(async (queueStorage) => {
      await cache.retryAfterEviction(() => queueStorage.addConflicts(conflicts));
      const changes = getChanges(context, mutation, reply);
      context.dispatch(
        mutationAcknowledged({ mutation, revision: reply.revision, changes, conflicts }),
      );
      cache.releaseMutation(mutation.id);
    });
  }

  /** Counts a failure that the server answered, and returns whether the mutation has stalled. */
  function countServerFailure(mutationId: string, { status }: Failure): boolean {
    if (status === 0 || RETRIED_STATUSES.includes(status)) return false;
    const failureCount = stall.mutationId === mutationId ? stall.failureCount + 1 : 1;
    stall = { mutationId, failureCount };
    return failureCount >= STALLED_FAILURE_COUNT;
  }

  return async (mutation) => {
    let reply: Reply;
    try {
      reply = await sendMutation(context, mutation);
    } catch (error) {
      const failure = toFailure(error);
      const isStalled = countServerFailure(mutation.id, failure);
      // The user cannot see a write-back to set it aside, and it can be derived again.
      const isBlockingWriteBack = isStalled && failure.status === 500 && !isUserEdit(mutation);
      if (isPermanent(failure) || isBlockingWriteBack) {
        return rejectMutation(context, cache, { mutationId: mutation.id, failure });
      }
      if (isStalled) context.dispatch(connectionChanged({ stalledMutationId: mutation.id }));
      throw error;
    }
    await acknowledgeMutation(mutation, reply);
  };
}
