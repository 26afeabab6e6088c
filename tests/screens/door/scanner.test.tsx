import {buildTicketPayload} from '@foyer/domain/checkIn';
import {act, screen} from '@testing-library/react-native';
import {disableNetwork, enableNetwork} from 'firebase/firestore';
import {
  createDoorEvent,
  getTicketPayload,
  waitForStoredGuest,
} from '../../door/doorFixtures';
import {
  addGuests,
  addTable,
  endEvent,
  seatGuest,
  setUpTestBackend,
  updateStoredEvent,
  waitUntil,
} from '../../support';
import {renderApp} from '../../support/renderApp';
import {press} from '../../support/interactions';
import {
  findGreenCard,
  findRedCard,
  openScanner,
  scan,
  waitUntilReadyOffline,
} from './doorScreen';

const backend = setUpTestBackend({deliversNotifications: false});

async function openDoor(rowsOrCount = 1, overrides = {}) {
  const {host, event, guests} = await createDoorEvent(
    backend,
    rowsOrCount,
    overrides,
  );
  return {
    host,
    event,
    guests,
    guest: guests[0],
    app: await openScanner(host, event),
  };
}

function advanceClock(durationMs) {
  const getRealTime = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + durationMs);
}

afterEach(() => jest.restoreAllMocks());

it('accepts three tickets after an offline restart', async () => {
  const {app, event, guests} = await openDoor(3);
  await waitUntilReadyOffline(app);
  await app.setNetwork('offline');
  await app.restart({route: 'Scanner', params: {eventId: event.id}});

  for (const guest of guests) {
    await scan(app, guest);
    expect(
      await (await findGreenCard()).findByText(guest.name),
    ).toBeOnTheScreen();
  }

  expect(screen.getByText('Offline · 3 waiting to sync')).toBeOnTheScreen();
  expect(screen.getByText(/^Last synced \d\d:\d\d$/)).toBeOnTheScreen();
});

it('shows the card and queues one entry while the server never answers', async () => {
  const {app, guest} = await openDoor();
  await app.setNetwork('unresponsive');

  await scan(app, guest);

  expect(screen.getByTestId('scan-card-accepted')).toBeOnTheScreen();
  expect(screen.getByText('1 waiting to sync')).toBeOnTheScreen();
});

it('shows no green card until the entry is persisted', async () => {
  const {app, guest} = await openDoor();
  let finishWrite;
  const write = new Promise(resolve => (finishWrite = resolve));
  jest.spyOn(app.device.storage, 'setItem').mockReturnValue(write);

  await scan(app, guest);
  expect(screen.queryByTestId('scan-card-accepted')).toBeNull();
  finishWrite();

  expect((await findGreenCard()).getByText('Guest 1')).toBeOnTheScreen();
});

it('warns on the card when storage is full', async () => {
  const {app, guest} = await openDoor();
  jest
    .spyOn(app.device.storage, 'setItem')
    .mockRejectedValue(new Error('SQLITE_FULL'));

  await scan(app, guest);

  expect(
    (await findGreenCard()).getByText(/storage is full/),
  ).toBeOnTheScreen();
});

it('toasts a failed sync and keeps the check-in until the server is back', async () => {
  const {app, guest} = await openDoor();
  await app.setNetwork('unresponsive');

  await scan(app, guest);
  expect(
    await screen.findByText(/Check-ins couldn’t sync/, {}, {timeout: 40_000}),
  ).toBeOnTheScreen();
  await app.setNetwork('online');

  expect(
    Object.keys((await waitForStoredGuest(backend, guest)).scans),
  ).toHaveLength(1);
});

it('shows red for another event’s code, then green, each with its own haptic', async () => {
  const {app, guest} = await openDoor();

  await scan(app, buildTicketPayload('otherEvent', guest.ticketCode));
  expect(
    (await findRedCard()).getByText('Not valid for this event'),
  ).toBeOnTheScreen();
  await scan(app, guest);

  expect((await findGreenCard()).getByText('Guest 1')).toBeOnTheScreen();
  expect(app.device.hapticFeedbacks).toEqual(['error', 'success']);
});

it('treats ten frames of one code as one scan, and the code 10 s later as a repeat', async () => {
  const {app, guest} = await openDoor();
  await waitUntil(() => app.device.viewState.scanner);

  await act(async () =>
    Array.from({length: 10}, () =>
      app.device.scanCode(getTicketPayload(guest)),
    ),
  );
  await findGreenCard();
  advanceClock(10_000);
  await scan(app, guest);

  expect(
    (await findRedCard()).getByText(/^Already checked in at \d\d:\d\d$/),
  ).toBeOnTheScreen();
  expect(app.device.hapticFeedbacks).toEqual(['success', 'error']);
});

it('says "Ticket revoked" for a deleted guest', async () => {
  const {app, host, event, guest} = await openDoor();
  await host.call('deleteGuests', {eventId: event.id, guestIds: [guest.id]});
  await screen.findByText('0 checked in');

  await scan(app, guest);

  expect((await findRedCard()).getByText('Ticket revoked')).toBeOnTheScreen();
});

it('refuses an unknown code after the lookup times out', async () => {
  const {app, event} = await openDoor();
  await app.setNetwork('unresponsive');

  await scan(app, buildTicketPayload(event.id, 'unknown'));

  expect(screen.getByText('Checking this ticket…')).toBeOnTheScreen();
  expect(
    (await findRedCard()).getByText(/isn’t on this phone’s list/),
  ).toBeOnTheScreen();
});

it('accepts a ticket that was issued after the listener’s last snapshot', async () => {
  const {app, host, event} = await openDoor();
  await disableNetwork(app.client.firestore);
  const [guest] = await addGuests(host, event, [{name: 'Noor Patel'}]);

  enableNetwork(app.client.firestore);
  app.device.scanCode(getTicketPayload(guest));

  expect((await findGreenCard()).getByText('Noor Patel')).toBeOnTheScreen();
});

it('admits a whole party, lowers the count in one tap, and adds the latecomer on the red card', async () => {
  const {app, guest} = await openDoor([{partySize: 3}]);
  await scan(app, guest);
  expect(await screen.findByLabelText('3 of 3 arrived')).toBeOnTheScreen();
  await press('One fewer arrived');
  const {checkedInAt} = await waitForStoredGuest(
    backend,
    guest,
    stored => stored.arrivedCount === 2,
  );

  advanceClock(10_000);
  await scan(app, guest);
  expect((await findRedCard()).getByText(/^1 still to come/)).toBeOnTheScreen();
  await press('One more arrived');

  expect(
    await waitForStoredGuest(
      backend,
      guest,
      stored => stored.arrivedCount === 3,
    ),
  ).toMatchObject({checkedInAt});
  expect(screen.queryByText(/to review/)).toBeNull();
});

it('undoes a check-in from its card', async () => {
  const {app, guest} = await openDoor();
  await scan(app, guest);
  await waitForStoredGuest(backend, guest);

  await press('Undo');

  expect(await screen.findByText('Check-in undone')).toBeOnTheScreen();
  expect(
    (
      await waitForStoredGuest(
        backend,
        guest,
        stored => stored.checkedInAt === null,
      )
    ).arrivedCount,
  ).toBe(0);
});

it('mentions no seat after a switch to open seating', async () => {
  const {app, host, event, guest} = await openDoor(1, {
    seatingMode: 'assigned',
  });
  const seatedGuest = await seatGuest(host, guest, await addTable(host, event));
  await screen.findByText('0 of 1 checked in');
  await scan(app, seatedGuest);
  await (await findGreenCard()).findByText('Seat');

  await updateStoredEvent(host, event, {seatingMode: 'open'});

  await waitUntil(() => screen.queryAllByText(/seat|table/i).length === 0);
  expect((await findGreenCard()).getByText('Guest 1')).toBeOnTheScreen();
});

it('stops the camera and lets the screen sleep when it loses focus', async () => {
  const {app, event} = await openDoor();
  await press('Turn torch on');
  expect(app.device.viewState.scanner).toMatchObject({
    isActive: true,
    isTorchOn: true,
  });
  expect(app.device.state.isKeptAwake).toBe(true);

  await app.navigate('Attendance', {eventId: event.id});

  expect(app.device.viewState.scanner).toMatchObject({
    isActive: false,
    isTorchOn: false,
  });
  expect(app.device.state.isKeptAwake).toBe(false);
});

it('says that no list is cached instead of refusing tickets', async () => {
  const {host, event} = await createDoorEvent(backend, 1);
  const app = await renderApp(backend, {user: host});
  await screen.findByText(event.title);
  await app.setNetwork('offline');

  await app.navigate('Scanner', {eventId: event.id});

  expect(
    await screen.findByText('The guest list isn’t on this phone yet'),
  ).toBeOnTheScreen();
  expect(app.device.viewState.scanner).toBeNull();
});

it('closes check-in when the event ends while the scanner is open', async () => {
  const {app, host, event} = await openDoor();

  await endEvent(host, event);

  expect(
    await screen.findByText(
      'Check-in is closed. Anything scanned earlier still syncs.',
    ),
  ).toBeOnTheScreen();
  await waitUntil(() => app.device.viewState.scanner === null);
});

it('says so when the event is deleted while the scanner is open', async () => {
  const {host, event} = await openDoor();

  await host.call('deleteEvent', {
    eventId: event.id,
    confirmationTitle: event.title,
  });

  expect(
    await screen.findByText('This event no longer exists'),
  ).toBeOnTheScreen();
});
