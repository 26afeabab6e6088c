import {collections, paths, type SeatingTable} from '@foyer/domain/model';
import {resizeParty, unseatParties} from '@foyer/domain/seating';
import type {EventDraft} from '../eventChanges';
import {stageTables} from './stagePlan';

// The caller synchronizes the guest's ticket afterwards.

/** Skips the read of every table while nobody is seated. */
async function listTablesIfOccupied(
  draft: EventDraft,
): Promise<SeatingTable[]> {
  return draft.counters.seatedGuestCount === 0
    ? []
    : draft.list(collections.tables(draft.eventId));
}

/** Frees the seats of `guestId`, if that guest has any. */
export async function releaseSeats(
  draft: EventDraft,
  guestId: string,
): Promise<void> {
  const tables = await listTablesIfOccupied(draft);
  stageTables(draft, tables, unseatParties(tables, [guestId]));
}

/** Gives a seated party `partySize` seats at its table, or refuses with `party_does_not_fit`. */
export async function resizePartySeats(
  draft: EventDraft,
  guestId: string,
  partySize: number,
): Promise<void> {
  const guest = await draft.get(paths.guest(draft.eventId, guestId));
  if (guest) {
    const tables = await listTablesIfOccupied(draft);
    stageTables(draft, tables, resizeParty(tables, {...guest, partySize}));
  }
}
