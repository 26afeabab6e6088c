import type {QueueEntry} from '@foyer/domain/checkIn';
import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

export type EntriesByGuestId = Readonly<Record<string, QueueEntry>>;

type CheckInQueueState = {
  entriesByEventId: Record<string, Record<string, QueueEntry>>;
  /** True from a failed sync until one succeeds with no failed entry left. */
  isSyncFailing: boolean;
};

const initialState: CheckInQueueState = {
  entriesByEventId: {},
  isSyncFailing: false,
};
const NO_ENTRIES: EntriesByGuestId = {};

export const checkInQueueSlice = createSlice({
  name: 'checkInQueue',
  initialState,
  reducers: {
    entriesQueued(state, {payload: entries}: PayloadAction<QueueEntry[]>) {
      for (const entry of entries) {
        (state.entriesByEventId[entry.eventId] ??= {})[entry.guestId] = entry;
      }
    },
    entriesDequeued(state, {payload: entries}: PayloadAction<QueueEntry[]>) {
      for (const {eventId, guestId} of entries) {
        delete state.entriesByEventId[eventId]?.[guestId];
      }
    },
    syncFailingChanged(state, {payload}: PayloadAction<boolean>) {
      state.isSyncFailing = payload;
    },
  },
  selectors: {
    selectEventEntries: (state, eventId: string): EntriesByGuestId =>
      state.entriesByEventId[eventId] ?? NO_ENTRIES,
    selectQueueEntries: createSelector(
      [(state: CheckInQueueState) => state.entriesByEventId],
      entriesByEventId =>
        Object.values(entriesByEventId).flatMap(entries =>
          Object.values(entries),
        ),
    ),
  },
});

export const {entriesQueued, entriesDequeued, syncFailingChanged} =
  checkInQueueSlice.actions;
export const {selectEventEntries, selectQueueEntries} =
  checkInQueueSlice.selectors;
