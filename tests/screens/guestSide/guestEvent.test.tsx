import {collections, paths} from '@foyer/domain/model';
import {screen, waitFor} from '@testing-library/react-native';
import {QrCode} from '../../../src/components';
import {
  addTable,
  createRequestId,
  endEvent,
  seatGuest,
  setUpTestBackend,
  waitUntil,
} from '../../support';
import {press} from '../../support/interactions';
import {openGuestEvent} from './support';

const backend = setUpTestBackend();

async function openTicket() {
  const context = await openGuestEvent(backend);
  const {host, event} = context;
  const guest = await seatGuest(
    host,
    context.guest,
    await addTable(host, event),
    2,
  );
  await screen.findByLabelText('Ticket QR code');
  return {...context, guest};
}

it.each(['offline', 'unresponsive'])(
  'shows the ticket after a restart while the network is %s',
  async networkState => {
    const {app, event, guest} = await openTicket();
    await app.setNetwork(networkState);

    await app.restart();
    await press(/Spring Seminar/);

    expect(await screen.findByLabelText('Seat 3')).toBeOnTheScreen();
    expect(screen.UNSAFE_getByType(QrCode).props.value).toBe(
      `EVT:${event.id}:${guest.ticketCode}`,
    );
  },
);

it('removes the stored ticket at sign-out', async () => {
  const {app, guest} = await openTicket();
  const isTicketStored = () =>
    [...app.device.storedItems.values()].some(value =>
      value.includes(guest.ticketCode),
    );
  await waitUntil(isTicketStored);

  await app.client.auth.signOut();

  await waitFor(() => expect(isTicketStored()).toBe(false));
});

it('never mentions seats in an event with open seating', async () => {
  await openGuestEvent(backend, {seatingMode: 'open'}, {partySize: 2});

  expect(screen.getByLabelText('Admits 2')).toBeOnTheScreen();
  expect(screen.queryByText(/seat|table/i)).toBeNull();
});

it('shows "Awaiting seat" to a seated guest while tickets are held', async () => {
  const {host, event, guest, params} = await openGuestEvent(backend, {
    ticketsHeld: true,
  });

  await seatGuest(host, guest, await addTable(host, event));
  // The unread badge shows that the app has caught up with the server.
  await host.call('sendMessage', {
    ...params,
    role: 'host',
    requestId: createRequestId(),
    body: 'Hello',
  });

  expect(
    await screen.findByLabelText('Message host, 1 unread'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Awaiting seat')).toBeOnTheScreen();
  expect(screen.queryByText('Find my seat')).toBeNull();
});

it('marks the guest’s seat on the floor plan', async () => {
  await openTicket();

  await press('Find my seat');

  expect(
    await screen.findByLabelText('Floor plan showing Table 1, seat 3'),
  ).toBeOnTheScreen();
});

it('shares a calendar file with the start in UTC while offline', async () => {
  const {app} = await openGuestEvent(backend, {
    startAt: Date.UTC(2040, 5, 12, 16),
  });
  await app.setNetwork('offline');

  await press('Add to calendar');

  const file = await waitUntil(() => app.device.sharedFiles[0]);
  expect(file.bytes.toString()).toContain('DTSTART:20400612T160000Z');
});

it('frees the seat and removes the ticket when the guest cancels', async () => {
  const {event} = await openTicket();

  await press('Cancel registration');
  await press('Yes, cancel');

  expect(await screen.findByText('Not coming')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Ticket QR code')).toBeNull();
  expect(await backend.readDocument(paths.counters(event.id))).toMatchObject({
    headcount: 0,
    seatedGuestCount: 0,
  });
});

it('keeps the registration when the guest dismisses the cancellation', async () => {
  const {event} = await openGuestEvent(backend);

  await press('Cancel registration');
  await press('Keep my place');

  expect(await screen.findByText('Awaiting seat')).toBeOnTheScreen();
  expect(
    await backend.readCollection(collections.guests(event.id)),
  ).toMatchObject([{replyStatus: 'coming'}]);
});

it('offers neither a ticket nor a cancellation after the event has ended', async () => {
  const {host, event} = await openTicket();

  await endEvent(host, event);

  expect(await screen.findByText('Ended')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Ticket QR code')).toBeNull();
  expect(screen.queryByText('Cancel registration')).toBeNull();
});

it('replaces the ticket with an explanation when the host removes the guest', async () => {
  const {host, event, guest} = await openTicket();

  await host.call('deleteGuests', {eventId: event.id, guestIds: [guest.id]});

  expect(await screen.findByText('No longer on the list')).toBeOnTheScreen();
});
