import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Failure } from '../api/errors';
import { workspaceClosed, workspaceOpened } from './actions';

export interface Connection {
  isOnline: boolean;
  /** The current sync has run for more than a second. */
  isSlow: boolean;
  /** Why the last sync failed, until one succeeds or the user retries. */
  failure: Failure | null;
  /** Grows by one at the first timeout after a success or a retry by the user. */
  timeoutCount: number;
  /** The first pending mutation, once the server has failed on it repeatedly. */
  stalledMutationId: string | null;
}

const initialState: Connection = {
  isOnline: true,
  isSlow: false,
  failure: null,
  timeoutCount: 0,
  stalledMutationId: null,
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    connectionChanged(connection, action: PayloadAction<Partial<Connection>>) {
      Object.assign(connection, action.payload);
    },
    syncEnded(connection, { payload: failure }: PayloadAction<Failure | null>) {
      const isTimeout = failure?.code === 'timeout';
      if (isTimeout && connection.failure?.code !== 'timeout') connection.timeoutCount += 1;
      connection.isOnline = !isTimeout && failure?.code !== 'network';
      connection.isSlow = false;
      connection.failure = failure;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(workspaceOpened, () => initialState);
    builder.addCase(workspaceClosed, () => initialState);
  },
});

export const { connectionChanged, syncEnded } = connectionSlice.actions;
