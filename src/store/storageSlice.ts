import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** By slice name: true while the last write of that slice failed, so its state exists only in memory. */
type StorageState = {hasWriteFailed: Partial<Record<string, boolean>>};

const initialState: StorageState = {hasWriteFailed: {}};

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    sliceWriteSettled(
      state,
      {payload}: PayloadAction<{name: string; hasFailed: boolean}>,
    ) {
      state.hasWriteFailed[payload.name] = payload.hasFailed;
    },
  },
});

export const {sliceWriteSettled} = storageSlice.actions;
