/** Actions that several slices handle. A workspace is one user's data in one workshop. */
import { createAction } from '@reduxjs/toolkit';

import type { Account } from '../api/records';
import type { Cache } from './cacheSlice';
import type { Queue } from './queueSlice';
import type { Session } from './sessionSlice';

export interface WorkspaceState {
  cache: Cache;
  queue: Queue;
  values: Record<string, unknown>;
}

export const workspaceOpened = createAction<WorkspaceState & { account: Account }>(
  'workspace/opened',
);

export const workspaceClosed = createAction<Omit<Session, 'isRestoring'>>('workspace/closed');
