import {buildTicketPayload} from '@foyer/domain/checkIn';
import {collections, paths, type Event, type Guest} from '@foyer/domain/model';
import {
  addGuests,
  createHost,
  createPublishedEvent,
  waitUntil,
  type TestBackend,
} from '../support';

export function getTicketPayload({eventId, ticketCode}: Guest): string {
  return buildTicketPayload(eventId, ticketCode ?? '');
}

/** An open-seating event, so that each guest has a ticket at once. It starts too late to be prefetched. */
export async function createDoorEvent(
  backend: TestBackend,
  rowsOrCount: Parameters<typeof addGuests>[2],
  overrides: Partial<Event> = {},
) {
  const host = await createHost(backend, {plan: {guestLimitPerEvent: 10_000}});
  const startAt = Date.now() + 30 * 24 * 60 * 60 * 1000;
  const event = await createPublishedEvent(host, {
    seatingMode: 'open',
    startAt,
    ...overrides,
  });
  const guests =
    rowsOrCount === 0 ? [] : await addGuests(host, event, rowsOrCount);
  return {host, event, guests};
}

export function readGuest(
  backend: TestBackend,
  {eventId, id}: Pick<Guest, 'eventId' | 'id'>,
) {
  return backend.readDocument(paths.guest(eventId, id));
}

export function waitForStoredGuest(
  backend: TestBackend,
  guest: Pick<Guest, 'eventId' | 'id'>,
  isExpected = (stored: Guest) => stored.checkedInAt !== null,
) {
  return waitUntil(async () => {
    const stored = await readGuest(backend, guest);
    return stored && isExpected(stored) ? stored : null;
  });
}

export function readConflicts(backend: TestBackend, event: Pick<Event, 'id'>) {
  return backend.readCollection(collections.checkInConflicts(event.id));
}
