import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { workspaceClosed, workspaceOpened } from './actions';

/** Form drafts and last-used choices, by key. They never leave the device. */
const initialState: Record<string, unknown> = {};

export const valuesSlice = createSlice({
  name: 'values',
  initialState,
  reducers: {
    valueChanged(values, action: PayloadAction<{ key: string; value: unknown }>) {
      values[action.payload.key] = action.payload.value;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(workspaceOpened, (_values, action) => action.payload.values);
    builder.addCase(workspaceClosed, () => initialState);
  },
});

export const { valueChanged } = valuesSlice.actions;
