import type {SeatingEdit} from '@foyer/domain/seating';
import {createSlice} from '@reduxjs/toolkit';
import {
  seatingEditRefused,
  seatingEditSaved,
  seatingEditsDiscarded,
  type QueuedSeatingEdit,
} from './seatingQueueSlice';

/** The outcomes of the seating queue's requests. Unlike the queue, they are not persisted. */
type SeatingSyncState = {
  /** Saved edits that the roster's listener may not have delivered yet. */
  savedEdits: QueuedSeatingEdit[];
  /** Refused or discarded edits, which undo must skip. */
  rolledBackEdits: SeatingEdit[];
  /** The user text of each refusal that the host has not been shown. */
  refusalMessages: string[];
  isRetrying: boolean;
};

const initialState: SeatingSyncState = {
  savedEdits: [],
  rolledBackEdits: [],
  refusalMessages: [],
  isRetrying: false,
};

export const seatingSyncSlice = createSlice({
  name: 'seatingSync',
  initialState,
  reducers: {
    seatingRetryScheduled(state) {
      state.isRetrying = true;
    },
    savedSeatingEditsCleared(state) {
      state.savedEdits = initialState.savedEdits;
    },
    seatingRefusalsShown(state) {
      state.refusalMessages = initialState.refusalMessages;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(seatingEditSaved, (state, {payload}) => {
        state.savedEdits.push(payload);
        state.isRetrying = false;
      })
      .addCase(seatingEditRefused, (state, {payload}) => {
        state.rolledBackEdits.push(payload.edit);
        state.refusalMessages.push(payload.errorMessage);
        state.isRetrying = false;
      })
      .addCase(seatingEditsDiscarded, (state, {payload}) => {
        state.rolledBackEdits.push(...payload.map(({edit}) => edit));
        state.isRetrying = false;
      }),
});

export const {
  seatingRetryScheduled,
  savedSeatingEditsCleared,
  seatingRefusalsShown,
} = seatingSyncSlice.actions;
