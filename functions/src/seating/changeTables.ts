import {collections, paths, type SeatingTable} from '@foyer/domain/model';
import {RefusalError} from '@foyer/domain/refusals';
import type {GuestLookup} from '@foyer/domain/seating';
import type {EventDraft} from '../eventChanges';
import {syncTickets} from '../tickets';
import {stageTables} from './stagePlan';

export function assertAssignedSeating({
  seatingMode,
}: {
  seatingMode: string;
}): void {
  if (seatingMode === 'open') {
    throw new RefusalError('seating_is_open');
  }
}

export async function readGuests(
  draft: EventDraft,
  guestIds: readonly (string | null)[],
): Promise<GuestLookup> {
  const guests = await draft.getAll(
    guestIds
      .filter(guestId => guestId !== null)
      .map(guestId => paths.guest(draft.eventId, guestId)),
  );
  return new Map(
    guests.filter(guest => guest !== null).map(guest => [guest.id, guest]),
  );
}

/** Stages the tables that `getNextTables` returns, with the tickets of every guest whom they affect. */
export async function changeTables(
  draft: EventDraft,
  getNextTables: (
    tables: SeatingTable[],
  ) => readonly SeatingTable[] | Promise<readonly SeatingTable[]>,
): Promise<null> {
  const tables = await draft.list(collections.tables(draft.eventId));
  const affectedGuestIds = stageTables(
    draft,
    tables,
    await getNextTables(tables),
  );
  await syncTickets(draft, affectedGuestIds, {notify: true});
  return null;
}
