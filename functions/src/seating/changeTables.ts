import {collections, type Event, type SeatingTable} from '@foyer/domain/model';
import {RefusalError} from '@foyer/domain/refusals';
import type {GuestLookup} from '@foyer/domain/seating';
import {readGuests} from '../admission/readGuests';
import type {ChangeOptions, EventDraft} from '../eventChanges';
import {commitJob, type Job} from '../jobs';
import type {Services} from '../services';
import {syncTickets} from '../tickets';
import {stageTables} from './stagePlan';

export function assertAssignedSeating({
  seatingMode,
}: Pick<Event, 'seatingMode'>): void {
  if (seatingMode === 'open') {
    throw new RefusalError('seating_is_open');
  }
}

export async function readGuestLookup(
  draft: EventDraft,
  guestIds: readonly (string | null)[],
): Promise<GuestLookup> {
  const guests = await readGuests(
    draft,
    guestIds.filter(guestId => guestId !== null),
  );
  return new Map(guests.map(guest => [guest.id, guest]));
}

export const ticketSyncJob: Job = {
  name: 'ticketSync',
  // On the emulator, 3,000 tickets commit about 10% sooner than in chunks of 1,000.
  chunkSize: 500,
  applyChunk: (draft, guestIds) => syncTickets(draft, guestIds, {notify: true}),
};

/** Commits the tables that `getNextTables` returns, and updates the ticket of every guest whom they affect. */
export async function changeTables(
  services: Services,
  eventId: string,
  getNextTables: (
    draft: EventDraft,
    tables: SeatingTable[],
  ) => Promise<readonly SeatingTable[]>,
  options?: ChangeOptions,
): Promise<null> {
  async function stageChange(draft: EventDraft) {
    const tables = await draft.list(collections.tables(eventId));
    const nextTables = await getNextTables(draft, tables);
    return {guestIds: stageTables(draft, tables, nextTables), input: null};
  }

  await commitJob(services, eventId, ticketSyncJob, stageChange, options);
  return null;
}
