/** One document for each mutation, rejection and conflict, so that a save writes only itself. */
import { z } from 'zod';

import { RECORD_KINDS } from '../../api/kinds';
import type { KeyValueStorage } from '../../device/services';
import type { Conflict, Mutation, RejectedMutation, Rejection } from '../mutations';
import type { Queue } from '../queueSlice';
import { createDocumentStorage } from './documentStorage';

/** Lists the mutations of a batch while it is being written. */
const JOURNAL_KEY = 'journal';
const MUTATION_PREFIX = 'mutation/';
const REJECTION_PREFIX = 'rejection/';
const CONFLICT_PREFIX = 'conflict/';

// The records inside are not validated: only the server may refuse what a user entered.
const mutationSchema = z.object({
  id: z.string(),
  sequence: z.number(),
  deviceId: z.string(),
  editedAt: z.string(),
  operation: z.looseObject({ type: z.string(), kind: z.enum(RECORD_KINDS) }),
}) as unknown as z.ZodType<Mutation>;

const conflictSchema = z.looseObject({
  id: z.string(),
  kind: z.enum(RECORD_KINDS),
}) as unknown as z.ZodType<Conflict>;

const rejectionSchema: z.ZodType<Rejection> = z.object({
  mutationId: z.string(),
  causeId: z.string().nullable(),
  failure: z.object({
    code: z.string(),
    status: z.number(),
    fields: z.record(z.string(), z.array(z.string())),
  }),
});

/** Its methods must not run concurrently. */
export interface QueueStorage {
  readQueue: () => Promise<Queue>;
  /** Stores all of `mutations` or none. */
  addMutations: (mutations: Mutation[]) => Promise<void>;
  removeMutations: (mutationIds: string[]) => Promise<void>;
  addRejections: (rejections: Rejection[]) => Promise<void>;
  addConflicts: (conflicts: Conflict[]) => Promise<void>;
  removeConflict: (conflictId: string) => Promise<void>;
}

export function createQueueStorage(storage: KeyValueStorage, prefix: string): QueueStorage {
  const documents = createDocumentStorage(storage, prefix);

  async function readDocuments<T>(keyPrefix: string, schema: z.ZodType<T>): Promise<(T | null)[]> {
    const keys = (await documents.listKeys()).filter((key) => key.startsWith(keyPrefix));
    return Promise.all(keys.map((key) => documents.read(key, schema)));
  }

  async function readQueue(): Promise<Queue> {
    const uncommittedKeys = await documents.read(JOURNAL_KEY, z.array(z.string()));
    if (uncommittedKeys) await documents.remove([...uncommittedKeys, JOURNAL_KEY]);

    const [mutations, rejections, conflicts] = await Promise.all([
      readDocuments(MUTATION_PREFIX, mutationSchema),
      readDocuments(REJECTION_PREFIX, rejectionSchema),
      readDocuments(CONFLICT_PREFIX, conflictSchema),
    ]);
    const readableMutations = mutations.filter((mutation) => mutation !== null);
    const pendingMutations: Mutation[] = [];
    const rejectedMutations: RejectedMutation[] = [];
    for (const mutation of readableMutations.sort((a, b) => a.sequence - b.sequence)) {
      const rejection = rejections.find((candidate) => candidate?.mutationId === mutation.id);
      if (rejection) rejectedMutations.push({ ...rejection, mutation });
      else pendingMutations.push(mutation);
    }
    return {
      pendingMutations,
      rejectedMutations,
      conflicts: conflicts.filter((conflict) => conflict !== null),
      unreadableCount: mutations.length - readableMutations.length,
    };
  }

  async function addMutations(mutations: Mutation[]): Promise<void> {
    const keys = mutations.map(({ id }) => MUTATION_PREFIX + id);
    const isBatch = mutations.length > 1;
    try {
      if (isBatch) await documents.write(JOURNAL_KEY, keys);
      for (const mutation of mutations) {
        await documents.write(MUTATION_PREFIX + mutation.id, mutation);
      }
      if (isBatch) await documents.remove([JOURNAL_KEY]);
    } catch (error) {
      await documents.remove([...keys, JOURNAL_KEY]);
      throw error;
    }
  }

  return {
    readQueue,
    addMutations,
    // The rejection goes last, because a mutation without one is pending.
    removeMutations: (mutationIds) =>
      documents.remove(mutationIds.flatMap((id) => [MUTATION_PREFIX + id, REJECTION_PREFIX + id])),
    async addRejections(rejections) {
      for (const { mutationId, failure, causeId } of rejections) {
        await documents.write(REJECTION_PREFIX + mutationId, { mutationId, failure, causeId });
      }
    },
    async addConflicts(conflicts) {
      for (const conflict of conflicts)
        await documents.write(CONFLICT_PREFIX + conflict.id, conflict);
    },
    removeConflict: (conflictId) => documents.remove([CONFLICT_PREFIX + conflictId]),
  };
}
