import {collections, paths} from '@foyer/domain/model';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {disableNetwork} from 'firebase/firestore';
import {Dimensions} from 'react-native';
import {createDoorEvent} from '../../door/doorFixtures';
import {endEvent, setUpTestBackend} from '../../support';
import {press} from '../../support/interactions';
import {openRoute} from './doorScreen';

const backend = setUpTestBackend({deliversNotifications: false});
const GUEST_ROWS = [
  {
    name: 'Ana Ribeiro',
    category: 'Friends',
    partySize: 2,
    email: 'ana+door@example.test',
    phone: '+44 7700 900123',
  },
  {name: 'Chen Wei', category: 'Work'},
  {name: 'Sam Keller', category: 'Friends', email: null, phone: '07700900124'},
];

// Jest's default `fontScale` is 2, at which a row has no buttons of its own.
beforeAll(() =>
  Dimensions.set({window: {...Dimensions.get('window'), fontScale: 1}}),
);

async function openAttendance() {
  const {host, event, guests} = await createDoorEvent(backend, GUEST_ROWS);
  const app = await openRoute(host, event, 'Attendance');
  await screen.findByText('3 not arrived');
  return {app, host, event, guests};
}

it('includes this phone’s pending check-in in the ring, the people count and the category bar', async () => {
  const {app} = await openAttendance();
  await app.setNetwork('offline');

  await press(/^Ana Ribeiro/);
  await press('Check in');

  expect(await screen.findByText('33%')).toBeOnTheScreen();
  expect(screen.getByText('2 of 4')).toBeOnTheScreen();
  expect(
    screen.getByRole('progressbar', {name: 'Friends'}),
  ).toHaveAccessibilityValue({now: 50});
  expect(
    screen.getByText('Includes 1 check-in from this phone waiting to sync.'),
  ).toBeOnTheScreen();
});

it('warns about a check-in that full storage refused', async () => {
  const {app} = await openAttendance();
  jest
    .spyOn(app.device.storage, 'setItem')
    .mockRejectedValue(new Error('SQLITE_FULL'));

  await press(/^Ana Ribeiro/);
  await press('Check in');

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
});

it('finds a check-in through the count query when the listener has stopped', async () => {
  const {app, event, guests} = await openAttendance();
  await disableNetwork(app.client.firestore);

  await backend.firestore
    .doc(paths.guest(event.id, guests[1].id))
    .update({checkedInAt: Date.now(), arrivedCount: 1});

  expect(
    await screen.findByText('2 not arrived', {}, {timeout: 40_000}),
  ).toBeOnTheScreen();
});

it('opens the dialer, the email app and the guest’s thread', async () => {
  const {app} = await openAttendance();

  await press(/^Ana Ribeiro/);
  await press('Call');
  await press('Email Ana Ribeiro');
  await press('Message Ana Ribeiro');

  expect(app.device.openedUrls).toEqual([
    'tel:+447700900123',
    'mailto:ana%2Bdoor@example.test',
  ]);
  expect(app.getRouteName()).toBe('Thread');
});

it('says whom a reminder reaches and sends it once on a double tap', async () => {
  const {event} = await openAttendance();
  await press('Remind all not arrived');
  expect(await screen.findByText('Ana Ribeiro, Chen Wei')).toBeOnTheScreen();
  expect(
    screen.getByText('Can’t reach 1 guest with no email address'),
  ).toBeOnTheScreen();

  const button = screen.getByRole('button', {name: 'Remind 2 guests'});
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(
    await screen.findByText('Reminder sent to 2 guests.'),
  ).toBeOnTheScreen();
  const notifications = await backend.readCollection(
    collections.notifications(),
  );
  expect(
    notifications.filter(({eventId}) => eventId === event.id),
  ).toHaveLength(2);
});

it('keeps the figures and offers no reminder once the event has ended', async () => {
  const {host, event} = await openAttendance();

  await endEvent(host, event);

  expect(await screen.findByText('Event ended')).toBeOnTheScreen();
  expect(screen.getByText('3 not arrived')).toBeOnTheScreen();
  expect(screen.queryByText('Remind all not arrived')).toBeNull();
});
