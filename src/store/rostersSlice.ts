import type {RefusalReason} from '@foyer/domain/refusals';
import {createSlice, original, type PayloadAction} from '@reduxjs/toolkit';
import type {RosterChange, RosterDocuments} from '../api/roster';
import {applyRosterChange, EMPTY_ROSTER_DOCUMENTS} from './rosterData';

export type CachedRoster = {
  documents: RosterDocuments;
  /** When the server last confirmed `documents`. */
  updatedAt: number;
};

export type RosterConnection =
  {status: 'live' | 'stale'} | {status: 'failed'; reason: RefusalReason};

/** Each record is keyed by event ID. */
type RostersState = {
  /** False until the queue and the cached rosters have been read from storage. */
  isRestored: boolean;
  cached: Record<string, CachedRoster>;
  /** `updatedAt` of the copy in storage. */
  savedAt: Record<string, number>;
  /** Absent before a listener's first result. */
  connections: Record<string, RosterConnection>;
  /** The number of mounted hooks that need the roster live. */
  referenceCounts: Record<string, number>;
};

const initialState: RostersState = {
  isRestored: false,
  cached: {},
  savedAt: {},
  connections: {},
  referenceCounts: {},
};

type EventAction<Fields> = PayloadAction<{eventId: string} & Fields>;

// Reading through the draft would create a proxy for each guest.
function getCachedRoster(
  draft: RostersState,
  eventId: string,
): CachedRoster | undefined {
  return original(draft)?.cached[eventId];
}

export const rostersSlice = createSlice({
  name: 'rosters',
  initialState,
  reducers: {
    rostersRestored(state, {payload}: PayloadAction<RostersState['cached']>) {
      state.isRestored = true;
      state.cached = payload;
      for (const [eventId, {updatedAt}] of Object.entries(payload)) {
        state.savedAt[eventId] = updatedAt;
      }
    },
    rosterReceived(
      state,
      {
        payload: {eventId, change, receivedAt},
      }: EventAction<{change: RosterChange; receivedAt: number}>,
    ) {
      const documents =
        getCachedRoster(state, eventId)?.documents ?? EMPTY_ROSTER_DOCUMENTS;
      state.cached[eventId] = {
        documents: applyRosterChange(documents, change),
        updatedAt: receivedAt,
      };
      if (state.connections[eventId]?.status !== 'live') {
        state.connections[eventId] = {status: 'live'};
      }
    },
    /** Applies documents that a request returned ahead of the listener. */
    rosterPatched(
      state,
      {
        payload: {eventId, documents},
      }: EventAction<{documents: Partial<RosterDocuments>}>,
    ) {
      const roster = getCachedRoster(state, eventId);
      if (roster) {
        const changes = Object.entries(documents).map(([name, list]) => [
          name,
          {isComplete: false, documents: list, removedIds: []},
        ]);
        state.cached[eventId] = {
          ...roster,
          documents: applyRosterChange(
            roster.documents,
            Object.fromEntries(changes),
          ),
        };
      }
    },
    rosterSaved(state, {payload}: EventAction<{updatedAt: number}>) {
      state.savedAt[payload.eventId] = payload.updatedAt;
    },
    rosterEvicted(state, {payload: eventId}: PayloadAction<string>) {
      delete state.cached[eventId];
      delete state.savedAt[eventId];
    },
    rosterConnectionLost(
      state,
      {payload}: EventAction<{connection: RosterConnection}>,
    ) {
      state.connections[payload.eventId] = payload.connection;
    },
    /** If the roster is still needed, its listeners are attached again. */
    rosterConnectionReset(state, {payload: eventId}: PayloadAction<string>) {
      delete state.connections[eventId];
    },
    rosterRetained(state, {payload: eventId}: PayloadAction<string>) {
      state.referenceCounts[eventId] =
        (state.referenceCounts[eventId] ?? 0) + 1;
    },
    rosterReleased(state, {payload: eventId}: PayloadAction<string>) {
      // Sign-out clears the counts before the screens unmount.
      state.referenceCounts[eventId] = Math.max(
        0,
        (state.referenceCounts[eventId] ?? 0) - 1,
      );
    },
  },
});

export const {
  rostersRestored,
  rosterReceived,
  rosterPatched,
  rosterSaved,
  rosterEvicted,
  rosterConnectionLost,
  rosterConnectionReset,
  rosterRetained,
  rosterReleased,
} = rostersSlice.actions;
