import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import { workspaceClosed, workspaceOpened } from './actions';
import type { Conflict, Mutation, RejectedMutation } from './mutations';
import type { Change } from './tables';

export interface Queue {
  pendingMutations: Mutation[];
  rejectedMutations: RejectedMutation[];
  conflicts: Conflict[];
  /** Stored mutations that this release cannot read. They stay in storage. */
  unreadableCount: number;
}

export interface Acknowledgement {
  mutation: Mutation;
  revision: number;
  changes: Change[];
  conflicts: Conflict[];
}

const initialState: Queue = {
  pendingMutations: [],
  rejectedMutations: [],
  conflicts: [],
  unreadableCount: 0,
};

/** Reads the original state, because a draft of each mutation makes a long queue slow. */
function removeMutations(queue: Queue, mutationIds: string[]): void {
  const { pendingMutations, rejectedMutations } = original(queue) ?? queue;
  const ids = new Set(mutationIds);
  queue.pendingMutations = pendingMutations.filter(({ id }) => !ids.has(id));
  if (rejectedMutations.some(({ mutationId }) => ids.has(mutationId))) {
    queue.rejectedMutations = rejectedMutations.filter(({ mutationId }) => !ids.has(mutationId));
  }
}

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    mutationsQueued(queue, action: PayloadAction<Mutation[]>) {
      queue.pendingMutations.push(...action.payload);
    },
    mutationAcknowledged(queue, action: PayloadAction<Acknowledgement>) {
      const { mutation, conflicts } = action.payload;
      // The user may have set the mutation aside while it was in flight.
      removeMutations(queue, [mutation.id]);
      for (const conflict of conflicts) {
        if (!queue.conflicts.some(({ id }) => id === conflict.id)) queue.conflicts.push(conflict);
      }
    },
    mutationsRejected(queue, action: PayloadAction<RejectedMutation[]>) {
      removeMutations(
        queue,
        action.payload.map(({ mutationId }) => mutationId),
      );
      queue.rejectedMutations.push(...action.payload);
    },
    mutationsDiscarded(queue, action: PayloadAction<string[]>) {
      removeMutations(queue, action.payload);
    },
    conflictResolved(queue, action: PayloadAction<string>) {
      queue.conflicts = queue.conflicts.filter(({ id }) => id !== action.payload);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(workspaceOpened, (_queue, action) => action.payload.queue);
    builder.addCase(workspaceClosed, () => initialState);
  },
});

export const {
  mutationsQueued,
  mutationAcknowledged,
  mutationsRejected,
  mutationsDiscarded,
  conflictResolved,
} = queueSlice.actions;
