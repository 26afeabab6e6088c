import {buildTicketPayload} from '@foyer/domain/checkIn';
import {screen} from '@testing-library/react-native';
import {disableNetwork, enableNetwork} from 'firebase/firestore';
import {
  createDoorEvent,
  getTicketPayload,
  waitForStoredGuest,
} from '../../door/doorFixtures';
import {addGuests, setUpTestBackend} from '../../support';
import {renderApp} from '../../support/renderApp';
import {
  findGreenCard,
  findRedCard,
  openDoor,
  scanCode,
  waitUntilReadyOffline,
} from './doorScreen';

const backend = setUpTestBackend({deliversNotifications: false});

afterEach(() => jest.restoreAllMocks());

it('accepts three tickets after an offline restart', async () => {
  const {app, event, guests} = await openDoor(backend, 3);
  await waitUntilReadyOffline(app);
  await app.setNetwork('offline');
  await app.restart({route: 'Scanner', params: {eventId: event.id}});

  for (const guest of guests) {
    await scanCode(app, guest);
    expect(
      await (await findGreenCard()).findByText(guest.name),
    ).toBeOnTheScreen();
  }

  expect(screen.getByText('Offline · 3 waiting to sync')).toBeOnTheScreen();
  expect(screen.getByText(/^Last synced \d\d:\d\d$/)).toBeOnTheScreen();
});

it('shows the card and queues one entry while the server never answers', async () => {
  const {app, guest} = await openDoor(backend);
  await app.setNetwork('unresponsive');

  await scanCode(app, guest);

  expect(screen.getByTestId('scan-card-accepted')).toBeOnTheScreen();
  expect(screen.getByText('1 waiting to sync')).toBeOnTheScreen();
});

it('shows no green card until the entry is persisted', async () => {
  const {app, guest} = await openDoor(backend);
  let finishWrite;
  const write = new Promise(resolve => (finishWrite = resolve));
  jest.spyOn(app.device.storage, 'setItem').mockReturnValue(write);

  await scanCode(app, guest);
  expect(screen.queryByTestId('scan-card-accepted')).toBeNull();
  finishWrite();

  expect((await findGreenCard()).getByText('Guest 1')).toBeOnTheScreen();
});

it('warns on the card when storage is full', async () => {
  const {app, guest} = await openDoor(backend);
  jest
    .spyOn(app.device.storage, 'setItem')
    .mockRejectedValue(new Error('SQLITE_FULL'));

  await scanCode(app, guest);

  expect(
    (await findGreenCard()).getByText(/storage is full/),
  ).toBeOnTheScreen();
});

it('toasts a failed sync and keeps the check-in until the server is back', async () => {
  const {app, guest} = await openDoor(backend);
  await app.setNetwork('unresponsive');

  await scanCode(app, guest);
  expect(
    await screen.findByText(/Check-ins couldn’t sync/, {}, {timeout: 40_000}),
  ).toBeOnTheScreen();
  await app.setNetwork('online');

  expect(
    Object.keys((await waitForStoredGuest(backend, guest)).scans),
  ).toHaveLength(1);
});

it('refuses an unknown code after the lookup times out', async () => {
  const {app, event} = await openDoor(backend);
  await app.setNetwork('unresponsive');

  await scanCode(app, buildTicketPayload(event.id, 'unknown'));

  expect(screen.getByText('Checking this ticket…')).toBeOnTheScreen();
  expect(
    (await findRedCard()).getByText(/isn’t on this phone’s list/),
  ).toBeOnTheScreen();
});

it('accepts a ticket that was issued after the listener’s last snapshot', async () => {
  const {app, host, event} = await openDoor(backend);
  await disableNetwork(app.client.firestore);
  const [guest] = await addGuests(host, event, [{name: 'Noor Patel'}]);

  enableNetwork(app.client.firestore);
  app.device.scanCode(getTicketPayload(guest));

  expect((await findGreenCard()).getByText('Noor Patel')).toBeOnTheScreen();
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
