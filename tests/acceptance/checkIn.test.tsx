import {paths} from '@foyer/domain/model';
import {fireEvent, screen} from '@testing-library/react-native';
import {waitForStoredGuest} from '../door/doorFixtures';
import {press} from '../support/interactions';
import {
  findGreenCard,
  findRedCard,
  openRoute,
  openScanner,
  scanCode,
} from '../screens/door/doorScreen';
import {
  addTicketedGuest,
  createHost,
  createPublishedEvent,
  setUpTestBackend,
} from '../support';

const backend = setUpTestBackend();

async function createTicketedEvent(overrides = {}) {
  const host = await createHost(backend);
  const event = await createPublishedEvent(host, overrides);
  const ana = await addTicketedGuest(host, event, {name: 'Ana Ribeiro'});
  const chen = await addTicketedGuest(host, event, {name: 'Chen Wei'});
  return {host, event, ana, chen};
}

it('7. Check-in scan: shows a green card, and attendance increases by 1 on another phone', async () => {
  const {host, event, chen} = await createTicketedEvent();
  const observer = await openRoute(host, event, 'Attendance');
  await observer.view.findByText('2 not arrived');
  const app = await openScanner(host, event);

  await scanCode(app, chen);

  const card = await findGreenCard();
  expect(card.getByText('Chen Wei')).toBeOnTheScreen();
  expect(
    card.getAllByText(/^(Table|Seat|\d)$/).map(text => text.props.children),
  ).toEqual(['Table', '2', 'Seat', '1']);
  await observer.view.findByText('50%', {}, {timeout: 10_000});
  expect(observer.view.getAllByText('1 not arrived')).toHaveLength(1);
});

it('8. Repeat scan: shows a red card with the time in the event’s time zone', async () => {
  const {host, event, ana} = await createTicketedEvent({
    timeZone: 'America/New_York',
  });
  const scannedAt = Date.parse('2027-06-13T01:05Z');
  await backend.firestore.doc(paths.guest(event.id, ana.id)).update({
    scans: {
      first: {scannedAt, arrivedCount: 1, deviceName: 'Front', isUndone: false},
    },
    checkedInAt: scannedAt,
    checkedInBy: 'Front',
    arrivedCount: 1,
  });
  const app = await openScanner(host, event);

  await scanCode(app, ana);

  const card = await findRedCard();
  expect(card.getByText('Already checked in at 21:05')).toBeOnTheScreen();
  expect(card.getByText('Ana Ribeiro · Table 1, seat 1')).toBeOnTheScreen();
});

it('9. Offline check-in: both scans are green, and both reach the server after reconnecting', async () => {
  const {host, event, ana, chen} = await createTicketedEvent();
  const app = await openScanner(host, event);
  await app.setNetwork('offline');

  for (const guest of [ana, chen]) {
    await scanCode(app, guest);
    expect(
      await (await findGreenCard()).findByText(guest.name),
    ).toBeOnTheScreen();
  }
  expect(screen.getByText('Offline · 2 waiting to sync')).toBeOnTheScreen();
  await app.setNetwork('online');

  expect((await waitForStoredGuest(backend, ana)).arrivedCount).toBe(1);
  expect((await waitForStoredGuest(backend, chen)).arrivedCount).toBe(1);
  expect(await screen.findByText('Up to date')).toBeOnTheScreen();
});

it('10. Camera permission denied: explains why the camera is needed and offers manual search', async () => {
  const {host, event, chen} = await createTicketedEvent();
  await openScanner(host, event, {device: {cameraPermission: 'denied'}});

  expect(
    await screen.findByText(/needs the camera to read the QR code/),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Open settings'})).toBeOnTheScreen();
  await press('Find by name');
  fireEvent.changeText(await screen.findByLabelText('Search'), 'chen');
  await press(/Chen Wei/);

  expect((await findGreenCard()).getByText('Chen Wei')).toBeOnTheScreen();
  expect((await waitForStoredGuest(backend, chen)).checkedInBy).toBe(
    'Test phone',
  );
});
