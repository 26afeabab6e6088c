import {paths} from '@foyer/domain/model';
import {screen} from '@testing-library/react-native';
import {QrCode} from '../../src/components';
import {openGuestEvent} from '../screens/guestSide/support';
import {openDesigner} from '../screens/seating/designer';
import {
  addTable,
  createGuestUser,
  createHost,
  createPublishedEvent,
  registerGuest,
  seatGuest,
  setUpTestBackend,
} from '../support';
import {renderApp} from '../support/renderApp';

const backend = setUpTestBackend();

it('6. Seating and ticket: dragging a guest onto seat 3 fills it and gives the guest a ticket with the table and seat', async () => {
  const host = await createHost(backend);
  const event = await createPublishedEvent(host);
  const table = await addTable(host, event, {seatCount: 8});
  const guestUser = await createGuestUser(backend);
  const guest = await registerGuest(guestUser, event);
  const {app, dragFromDrawer} = await openDesigner(backend, {
    host,
    event,
    tables: [table],
  });

  await dragFromDrawer(guest, table, 3);

  expect(await screen.findByText('Saved · 1 of 1 seated')).toBeOnTheScreen();
  expect(
    (await backend.readDocument(paths.table(event.id, table.id))).seats[2],
  ).toBe(guest.id);

  await app.quit();
  await renderApp(backend, {
    user: guestUser,
    route: 'GuestEvent',
    params: {eventId: event.id, guestId: guest.id},
  });

  const {ticketCode} = await backend.readDocument(
    paths.guest(event.id, guest.id),
  );
  expect(await screen.findByLabelText('Seat 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Table 1')).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(QrCode).props.value).toBe(
    `EVT:${event.id}:${ticketCode}`,
  );
});

it('6. Seating and ticket: the guest’s open screen replaces "Awaiting seat" with the ticket', async () => {
  const {host, event, guest} = await openGuestEvent(backend);
  expect(screen.getByText('Awaiting seat')).toBeOnTheScreen();

  const {ticketCode} = await seatGuest(
    host,
    guest,
    await addTable(host, event),
    2,
  );

  expect(await screen.findByLabelText('Seat 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Table 1')).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(QrCode).props.value).toBe(
    `EVT:${event.id}:${ticketCode}`,
  );
});
