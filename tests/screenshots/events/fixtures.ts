import {paths} from '@foyer/domain/model';
import {HOUR_MS} from '@foyer/domain/time';
import {
  addGuests,
  addTable,
  createHost,
  createPublishedEvent,
  seatGuest,
} from '../../support';

export const LONG_TITLE =
  'The Twenty-Fifth Annual General Meeting and Gala Dinner of the International Society of Orchard Keepers and Beekeepers';

export const createVerifiedHost = (backend, options = {}) =>
  createHost(backend, {isEmailVerified: true, ...options});

export async function createLiveWedding(host) {
  const event = await createPublishedEvent(host, {
    title: 'Amara & Jonas',
    occasionType: 'wedding',
    startAt: Math.floor(Date.now() / HOUR_MS) * HOUR_MS,
    venueName: 'Orangery Hall',
    venueAddress: 'Gartenstraße 12, Potsdam',
    capacity: 180,
  });
  const guests = await addGuests(host, event, 14);
  const table = await addTable(host, event, {seatCount: 12});
  for (const [seatIndex, guest] of guests.slice(0, 12).entries()) {
    await seatGuest(host, guest, table, seatIndex);
  }
  for (const guest of guests.slice(0, 8)) {
    await host.backend.firestore
      .doc(paths.guest(event.id, guest.id))
      .update({checkedInAt: Date.now(), arrivedCount: 1});
  }
  return event;
}
