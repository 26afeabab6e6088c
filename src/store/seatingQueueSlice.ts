import type {SeatingEdit} from '@foyer/domain/seating';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export type QueuedSeatingEdit = {
  id: string;
  eventId: string;
  edit: SeatingEdit;
};

/** The seating edits that the server has not answered, oldest first. */
const initialState: QueuedSeatingEdit[] = [];

export const seatingQueueSlice = createSlice({
  name: 'seatingQueue',
  initialState,
  reducers: {
    seatingEditsQueued(state, {payload}: PayloadAction<QueuedSeatingEdit[]>) {
      state.push(...payload);
    },
    seatingEditSaved: (state, {payload}: PayloadAction<QueuedSeatingEdit>) =>
      state.filter(({id}) => id !== payload.id),
    seatingEditRefused: (
      state,
      {payload}: PayloadAction<QueuedSeatingEdit & {errorMessage: string}>,
    ) => state.filter(({id}) => id !== payload.id),
    seatingEditsDiscarded: (
      state,
      {payload}: PayloadAction<QueuedSeatingEdit[]>,
    ) =>
      state.filter(({id}) => payload.every(discarded => discarded.id !== id)),
  },
});

export const {
  seatingEditsQueued,
  seatingEditSaved,
  seatingEditRefused,
  seatingEditsDiscarded,
} = seatingQueueSlice.actions;
