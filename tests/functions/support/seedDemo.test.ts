import {getEventStatus} from '@foyer/domain/events';
import {collections, paths} from '@foyer/domain/model';
import {seedDemo} from '../../../dev/seed/seedDemo';
import {createRequestId, registerGuest, setUpTestBackend} from '../../support';

const backend = setUpTestBackend({deliversNotifications: false});

let demo;
beforeAll(async () => {
  demo = await seedDemo(backend.settings, `.${createRequestId()}`);
}, 180_000);

it.each([
  ['wedding', 'live'],
  ['seminar', 'published'],
  ['birthday', 'ended'],
])('seeds a %s that is %s', async (name, expectedStatus) => {
  const event = await backend.readDocument(paths.event(demo[name].eventId));

  expect(getEventStatus(event, Date.now())).toBe(expectedStatus);
});

it('seeds a wedding with seated, unseated, waiting and arrived guests', async () => {
  const {eventId} = demo.wedding;
  const guests = await backend.readCollection(collections.guests(eventId));

  expect(await backend.readDocument(paths.counters(eventId))).toMatchObject({
    guestCount: 154,
    seatedGuestCount: 146,
    waitlistCount: 2,
  });
  expect(guests.filter(guest => guest.checkedInAt !== null)).toHaveLength(86);
});

it('leaves the seminar open for registration', async () => {
  const guest = await registerGuest(backend, demo.seminar);

  expect(guest.ticketCode).toMatch(/^[0-9a-f]{32}$/);
});
