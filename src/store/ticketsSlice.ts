import type {Registrant} from '@foyer/domain/guestView';
import type {Event, GuestAccount} from '@foyer/domain/model';
import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

export type Registration = {event: Event; registrant: Registrant};

type LinkedEvent = {
  guestIds: string[];
  /** Null until its first load. */
  event: Event | 'deleted' | null;
  /** Keyed by guest ID; an entry is absent until its first load. */
  registrants: Record<string, Registrant>;
};

type TicketsState = {
  /** The events that the account is a guest of, by ID; null until the first load. */
  linkedEvents: Record<string, LinkedEvent> | null;
};

const initialState: TicketsState = {linkedEvents: null};

function updateLinkedEvent(
  previous: LinkedEvent | undefined,
  {guestIds}: GuestAccount,
): LinkedEvent {
  const entries = Object.entries(previous?.registrants ?? {});
  return {
    guestIds,
    event: previous?.event ?? null,
    registrants: Object.fromEntries(
      entries.filter(([guestId]) => guestIds.includes(guestId)),
    ),
  };
}

export const ticketsSlice = createSlice({
  name: 'tickets',
  initialState,
  reducers: {
    guestAccountsReceived(state, {payload}: PayloadAction<GuestAccount[]>) {
      state.linkedEvents = Object.fromEntries(
        payload.map(account => [
          account.eventId,
          updateLinkedEvent(state.linkedEvents?.[account.eventId], account),
        ]),
      );
    },
    linkedEventReceived(
      state,
      {
        payload: {eventId, event},
      }: PayloadAction<{eventId: string; event: Event | null}>,
    ) {
      const linkedEvent = state.linkedEvents?.[eventId];
      if (linkedEvent) {
        linkedEvent.event = event?.deletedAt === null ? event : 'deleted';
      }
    },
    registrantReceived(
      state,
      {payload: registrant}: PayloadAction<Registrant>,
    ) {
      const linkedEvent = state.linkedEvents?.[registrant.eventId];
      if (linkedEvent?.guestIds.includes(registrant.id)) {
        linkedEvent.registrants[registrant.id] = registrant;
      }
    },
  },
  selectors: {
    /** Every loaded registration, by start time. */
    selectRegistrations: createSelector(
      [(state: TicketsState) => state.linkedEvents],
      (linkedEvents): Registration[] =>
        Object.values(linkedEvents ?? {})
          .flatMap(({event, registrants}) =>
            event === null || event === 'deleted'
              ? []
              : Object.values(registrants).map(registrant => ({
                  event,
                  registrant,
                })),
          )
          .sort((first, second) => first.event.startAt - second.event.startAt),
    ),
  },
});

export const {guestAccountsReceived, linkedEventReceived, registrantReceived} =
  ticketsSlice.actions;
export const {selectRegistrations} = ticketsSlice.selectors;
