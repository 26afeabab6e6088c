import {
  applyScans,
  buildTicketIndex,
  buildWalkInGuest,
  countCheckIns,
  type TicketIndex,
} from '@foyer/domain/checkIn';
import {
  buildSeatIndex,
  type Guest,
  type SeatLocation,
} from '@foyer/domain/model';
import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import type {RosterDocuments} from '../api/roster';
import {selectEventEntries, type EntriesByGuestId} from './checkInQueueSlice';
import type {RootState} from './createStore';
import {EMPTY_ROSTER_DOCUMENTS, insertByName} from './rosterData';

/** `guests` is sorted by name and includes this phone's pending check-ins and walk-ins. */
export type Roster = RosterDocuments & {
  guestsById: Map<string, Guest>;
  seatsByGuestId: Map<string, SeatLocation>;
  updatedAt: number;
};

// Each result keeps its identity while its inputs do, so one check-in re-renders one row.
const applyPendingScans = weakMapMemoize(applyScans);
const getPendingWalkIn = weakMapMemoize(buildWalkInGuest);
const getSeatIndex = weakMapMemoize(buildSeatIndex);
const getTicketIndex = weakMapMemoize(buildTicketIndex);
const getStoredGuestsById = weakMapMemoize(
  (guests: Guest[]) => new Map(guests.map(guest => [guest.id, guest])),
);
const getCheckInCounts = weakMapMemoize(countCheckIns);

const getGuestLists = weakMapMemoize(
  (storedGuests: Guest[], entries: EntriesByGuestId) => {
    const guestsById = new Map(getStoredGuestsById(storedGuests));
    for (const entry of Object.values(entries)) {
      const guest = guestsById.get(entry.guestId);
      if (guest) {
        guestsById.set(guest.id, applyPendingScans(guest, entry.scans));
      } else if (entry.walkIn) {
        guestsById.set(entry.guestId, getPendingWalkIn(entry, entry.walkIn));
      }
    }
    const guests = [...guestsById.values()];
    const walkIns = guests.splice(storedGuests.length);
    return {
      guestsById,
      guests: insertByName(guests, walkIns, guest => guest.name),
    };
  },
);

export const selectRoster = createSelector(
  [
    (state: RootState, eventId: string) => state.rosters.cached[eventId],
    selectEventEntries,
  ],
  (cachedRoster, entries): Roster | null => {
    if (!cachedRoster) {
      return null;
    }
    const {documents, updatedAt} = cachedRoster;
    return {
      ...documents,
      ...getGuestLists(documents.guests, entries),
      seatsByGuestId: getSeatIndex(documents.tables),
      updatedAt,
    };
  },
);

/** Excludes pending check-ins, so that a scan does not rebuild it. */
export function selectTicketIndex(
  state: RootState,
  eventId: string,
): TicketIndex {
  const {guests, revokedTickets} =
    state.rosters.cached[eventId]?.documents ?? EMPTY_ROSTER_DOCUMENTS;
  return getTicketIndex(guests, revokedTickets);
}

export function getRosterCounts({guests}: Pick<Roster, 'guests'>) {
  return getCheckInCounts(guests);
}

export function selectIsRosterLive(state: RootState, eventId: string): boolean {
  return (
    state.network.isOnline &&
    state.rosters.connections[eventId]?.status === 'live'
  );
}
