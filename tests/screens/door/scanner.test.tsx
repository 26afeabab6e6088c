import {buildTicketPayload} from '@foyer/domain/checkIn';
import {act, screen} from '@testing-library/react-native';
import {getTicketPayload, waitForStoredGuest} from '../../door/doorFixtures';
import {
  addTable,
  seatGuest,
  setUpTestBackend,
  updateStoredEvent,
  waitUntil,
} from '../../support';
import {press} from '../../support/interactions';
import {findGreenCard, findRedCard, openDoor, scanCode} from './doorScreen';

const backend = setUpTestBackend({deliversNotifications: false});

function advanceClock(durationMs) {
  const getRealTime = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + durationMs);
}

afterEach(() => jest.restoreAllMocks());

it('shows red for another event’s code, then green, each with its own haptic', async () => {
  const {app, guest} = await openDoor(backend);

  await scanCode(app, buildTicketPayload('otherEvent', guest.ticketCode));
  expect(
    (await findRedCard()).getByText('Not valid for this event'),
  ).toBeOnTheScreen();
  await scanCode(app, guest);

  expect((await findGreenCard()).getByText('Guest 1')).toBeOnTheScreen();
  expect(app.device.hapticFeedbacks).toEqual(['error', 'success']);
});

it('treats ten frames of one code as one scan, and the code 10 s later as a repeat', async () => {
  const {app, guest} = await openDoor(backend);
  await waitUntil(() => app.device.viewState.scanner);

  await act(async () =>
    Array.from({length: 10}, () =>
      app.device.scanCode(getTicketPayload(guest)),
    ),
  );
  await findGreenCard();
  advanceClock(10_000);
  await scanCode(app, guest);

  expect(
    (await findRedCard()).getByText(/^Already checked in at \d\d:\d\d$/),
  ).toBeOnTheScreen();
  expect(app.device.hapticFeedbacks).toEqual(['success', 'error']);
});

it('says "Ticket revoked" for a deleted guest', async () => {
  const {app, host, event, guest} = await openDoor(backend);
  await host.call('deleteGuests', {eventId: event.id, guestIds: [guest.id]});
  await screen.findByText('0 checked in');

  await scanCode(app, guest);

  expect((await findRedCard()).getByText('Ticket revoked')).toBeOnTheScreen();
});

it('admits a whole party, lowers the count in one tap, and adds the latecomer on the red card', async () => {
  const {app, guest} = await openDoor(backend, [{partySize: 3}]);
  await scanCode(app, guest);
  expect(await screen.findByLabelText('3 of 3 arrived')).toBeOnTheScreen();
  await press('One fewer arrived');
  const {checkedInAt} = await waitForStoredGuest(
    backend,
    guest,
    stored => stored.arrivedCount === 2,
  );

  advanceClock(10_000);
  await scanCode(app, guest);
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
  const {app, guest} = await openDoor(backend);
  await scanCode(app, guest);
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
  const {app, host, event, guest} = await openDoor(backend, 1, {
    seatingMode: 'assigned',
  });
  const seatedGuest = await seatGuest(host, guest, await addTable(host, event));
  await screen.findByText('0 of 1 checked in');
  await scanCode(app, seatedGuest);
  await (await findGreenCard()).findByText('Seat');

  await updateStoredEvent(host, event, {seatingMode: 'open'});

  await waitUntil(() => screen.queryAllByText(/seat|table/i).length === 0);
  expect((await findGreenCard()).getByText('Guest 1')).toBeOnTheScreen();
});
