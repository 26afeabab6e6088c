import {collections, type SeatingTable} from '@foyer/domain/model';
import {isRefusal} from '@foyer/domain/refusals';
import {
  resizeParty,
  unseatParties,
  type SeatingGuest,
} from '@foyer/domain/seating';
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

/** Frees the seats of those of `guestIds` who have any. */
export async function releaseSeats(
  draft: EventDraft,
  guestIds: readonly string[],
): Promise<void> {
  const tables = await listTablesIfOccupied(draft);
  stageTables(draft, tables, unseatParties(tables, guestIds));
}

/** Gives a seated party `guest.partySize` seats at its table, or refuses with `party_does_not_fit`. */
export async function resizePartySeats(
  draft: EventDraft,
  guest: SeatingGuest,
): Promise<void> {
  const tables = await listTablesIfOccupied(draft);
  try {
    stageTables(draft, tables, resizeParty(tables, guest));
  } catch (error) {
    // Open seating keeps the plan but hides it, so the host could not make room.
    if (
      draft.event.seatingMode !== 'open' ||
      !isRefusal(error, 'party_does_not_fit')
    ) {
      throw error;
    }
    await releaseSeats(draft, [guest.id]);
  }
}
