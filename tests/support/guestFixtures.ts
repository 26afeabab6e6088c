import {collections, paths, type Event, type Guest} from '@foyer/domain/model';
import type {OperationInput} from '@foyer/domain/operations';
import {
  createRequestId,
  createUniqueEmail,
  type TestUser,
} from './accountFixtures';
import {addTable, seatGuest} from './seatingFixtures';
import type {TestBackend} from './startTestBackend';

type EventReference = Pick<Event, 'id'>;
type GuestDetails = Partial<OperationInput<'addGuest'>['details']>;
type ImportRow = OperationInput<'importGuests'>['rows'][number];

const IMPORT_ROW_LIMIT = 2000;

/** Adds a guest by hand. */
export async function addGuest(
  host: TestUser,
  {id: eventId}: EventReference,
  details: GuestDetails = {},
): Promise<Guest> {
  const {guestId} = await host.call('addGuest', {
    eventId,
    requestId: createRequestId(),
    details: {name: 'Ana Ribeiro', email: createUniqueEmail(), ...details},
  });
  return host.backend.readDocument(paths.guest(eventId, guestId));
}

/** Imports `rows`, or that many guests named "Guest 1" onwards, and returns them in order. */
export async function addGuests(
  host: TestUser,
  {id: eventId}: EventReference,
  rowsOrCount: Partial<ImportRow>[] | number,
): Promise<Guest[]> {
  const rows = (
    Array.isArray(rowsOrCount) ? rowsOrCount : Array(rowsOrCount).fill({})
  ).map((row, index) => ({
    name: `Guest ${index + 1}`,
    email: createUniqueEmail(`guest${index + 1}`),
    ...row,
  }));
  const guestIds = [];
  for (let start = 0; start < rows.length; start += IMPORT_ROW_LIMIT) {
    const result = await host.call('importGuests', {
      eventId,
      requestId: createRequestId(),
      rows: rows.slice(start, start + IMPORT_ROW_LIMIT),
      createCategories: true,
      allowMissingContact: true,
    });
    if (result.skippedRows.length > 0) {
      throw new Error(`Skipped row: ${JSON.stringify(result.skippedRows[0])}`);
    }
    guestIds.push(...result.guestIds);
  }
  const guests = await host.backend.readCollection(collections.guests(eventId));
  const guestsById = new Map(guests.map(guest => [guest.id, guest]));
  return guestIds.map(guestId => guestsById.get(guestId));
}

/**
 * Self-registration: linked to the account if `caller` is a user, anonymous if
 * it is the backend. Returns the guest, or the waitlist entry.
 */
export async function registerGuest(
  caller: TestUser | TestBackend,
  {slug}: Pick<Event, 'slug'>,
  overrides: Partial<OperationInput<'registerGuest'>> = {},
): Promise<Guest> {
  const user = 'userId' in caller ? caller : null;
  const {eventId, guestId, status} = await caller.call('registerGuest', {
    slug,
    requestId: createRequestId(),
    name: user?.name ?? 'Ana Ribeiro',
    email: user?.email ?? createUniqueEmail(),
    phone: null,
    partySize: 1,
    ...overrides,
  });
  const buildPath = status === 'waitlisted' ? paths.waitlistEntry : paths.guest;
  return (user?.backend ?? caller).readDocument(buildPath(eventId, guestId));
}

/** Adds a guest and seats them at a new table, which issues the ticket. */
export async function addTicketedGuest(
  host: TestUser,
  event: EventReference,
  details: GuestDetails = {},
): Promise<Guest> {
  const guest = await addGuest(host, event, details);
  return seatGuest(host, guest, await addTable(host, event, {seatCount: 10}));
}
