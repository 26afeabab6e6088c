import type {Event} from '@foyer/domain/model';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

type EventsState = {
  /** The signed-in host's events by start time; null until the first load. */
  items: Event[] | null;
};

const initialState: EventsState = {items: null};

export const eventsSlice = createSlice({
  name: 'events',
  initialState,
  reducers: {
    hostEventsReceived(state, {payload}: PayloadAction<Event[]>) {
      state.items = payload
        .filter(event => event.deletedAt === null)
        .sort((first, second) => first.startAt - second.startAt);
    },
  },
  selectors: {
    selectHostEvent: (state, eventId: string) =>
      state.items?.find(({id}) => id === eventId),
  },
});

export const {hostEventsReceived} = eventsSlice.actions;
export const {selectHostEvent} = eventsSlice.selectors;
