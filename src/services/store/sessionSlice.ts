import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Account } from '../api/records';
import { workspaceClosed, workspaceOpened } from './actions';

export interface Session {
  isRestoring: boolean;
  account: Account | null;
  /** Why the workspace closed when the user did not ask for it. */
  endReason: 'expired' | 'removed' | null;
}

const initialState: Session = { isRestoring: true, account: null, endReason: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    accountUpdated(session, action: PayloadAction<Account>) {
      session.account = action.payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(workspaceOpened, (_session, { payload: { account } }) => ({
      isRestoring: false,
      account,
      endReason: null,
    }));
    builder.addCase(workspaceClosed, (_session, { payload }) => ({
      isRestoring: false,
      ...payload,
    }));
  },
});

export const { accountUpdated } = sessionSlice.actions;
