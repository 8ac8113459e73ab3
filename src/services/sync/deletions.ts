import { ApiError } from '../api/errors';
import { isCatalogKind, type AnyInput, type DeletableKind } from '../api/kinds';
import type { DeletionOperation, Mutation } from '../store/mutations';
import { waitForState } from '../store/store';
import type { CacheManager } from './cacheManager';
import type { WorkspaceContext } from './context';
import { discardMutations, type EnqueueMutations } from './mutationQueue';
import { getReferencedIds } from './references';

/** How long a catalog delete waits to hear whether an uncached project uses the record. */
const DELETE_REPLY_TIMEOUT_MS = 2000;

export interface RecordReference {
  kind: DeletableKind;
  id: string;
  /** Required for a door. */
  projectId?: string | null;
}

export interface DeletionActions {
  /** Rejects with the code `in_use` for a catalog record that a door or another record uses. */
  deleteRecord: (reference: RecordReference) => Promise<void>;
  restoreRecord: (reference: RecordReference) => Promise<void>;
}

export function createDeletionActions(
  context: WorkspaceContext,
  cache: CacheManager,
  enqueueMutations: EnqueueMutations,
): DeletionActions {
  const { selectors, getState } = context;
  const deletedRecords = new Map<string, DeletionOperation['record']>();

  async function listCachedDoors(): Promise<AnyInput[]> {
    const projectIds = getState().cache.cachedProjectIds;
    for (const projectId of projectIds) await cache.loadProject(projectId);
    const state = getState();
    return projectIds
      .filter((projectId) => projectId in selectors.selectProjectsById(state))
      .flatMap((projectId) => selectors.selectContents(state, projectId)?.doors ?? []);
  }

  async function isInUse(id: string): Promise<boolean> {
    const doors = await listCachedDoors();
    const { profiles, models, accessorySets } = selectors.selectCatalog(getState());
    const systemChildren = [...Object.values(profiles), ...Object.values(models)];
    const deletedIds = new Set([
      id,
      ...systemChildren.filter(({ systemId }) => systemId === id).map((child) => child.id),
    ]);
    return [...Object.values(models), ...Object.values(accessorySets), ...doors].some(
      (record) =>
        !deletedIds.has(record.id) &&
        getReferencedIds(record).some((usedId) => deletedIds.has(usedId)),
    );
  }

  async function throwIfRefused({ id }: Mutation): Promise<void> {
    await waitForState(
      context,
      ({ queue, connection }) =>
        !connection.isOnline || queue.pendingMutations.every((mutation) => mutation.id !== id),
      DELETE_REPLY_TIMEOUT_MS,
    );
    const rejected = getState().queue.rejectedMutations.find(({ mutationId }) => mutationId === id);
    if (!rejected) return;
    await discardMutations(context, [id]);
    throw new ApiError(rejected.failure, `The server refused to delete: ${rejected.failure.code}.`);
  }

  return {
    async deleteRecord({ kind, id, projectId = null }) {
      if (isCatalogKind(kind) && (await isInUse(id))) {
        throw new ApiError({ code: 'in_use' }, `Record ${id} of ${kind} is in use.`);
      }
      const [mutation] = await enqueueMutations(() => {
        const record = selectors.selectRecord(getState(), { kind, id, projectId }) ?? null;
        if (record) deletedRecords.set(id, record);
        return [{ operation: { type: 'delete', kind, projectId, recordId: id, record } }];
      });
      if (mutation && isCatalogKind(kind)) await throwIfRefused(mutation);
    },
    async restoreRecord({ kind, id, projectId = null }) {
      const record = deletedRecords.get(id) ?? null;
      await enqueueMutations(() => [
        { operation: { type: 'restore', kind, projectId, recordId: id, record } },
      ]);
    },
  };
}
