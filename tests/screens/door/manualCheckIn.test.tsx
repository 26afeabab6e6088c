import {collections, paths} from '@foyer/domain/model';
import {screen} from '@testing-library/react-native';
import {
  createDoorEvent,
  readConflicts,
  waitForStoredGuest,
} from '../../door/doorFixtures';
import {addGuest, setUpTestBackend, waitUntil} from '../../support';
import {fillFields, press} from '../../support/interactions';
import {findGreenCard, openDoor, openScanner, scanCode} from './doorScreen';

const backend = setUpTestBackend({deliversNotifications: false});

async function searchGuests(query) {
  await press('Find by name');
  await fillFields({Search: query});
}

async function submitWalkIn(name, email = '') {
  await press('Walk-in');
  await fillFields({Name: name, 'Email (optional)': email});
  await press('Add and check in');
}

function waitForArrivedGuest(event, name) {
  return waitUntil(async () =>
    (await backend.readCollection(collections.guests(event.id))).find(
      guest => guest.name === name && guest.checkedInAt !== null,
    ),
  );
}

it('finds a party by a companion’s name while offline', async () => {
  const {host, event} = await createDoorEvent(backend, 2);
  await addGuest(host, event, {
    name: 'Ana Ribeiro',
    partySize: 2,
    companionNames: ['Inés Muñoz'],
  });
  const app = await openScanner(host, event);
  await app.setNetwork('offline');

  await searchGuests('munoz');
  expect(screen.queryByText('Guest 1')).toBeNull();
  await press(/Ana Ribeiro/);

  expect(
    (await findGreenCard()).getByText('With Inés Muñoz'),
  ).toBeOnTheScreen();
});

it('checks in a guest who had declined, outside the percentage', async () => {
  const {host, event, guests} = await createDoorEvent(backend, 2);
  await host.call('setReply', {
    eventId: event.id,
    guestId: guests[0].id,
    replyStatus: 'notComing',
  });
  await openScanner(host, event);

  await searchGuests('Guest 1');
  expect(await screen.findByText('Not coming')).toBeOnTheScreen();
  await press(/Guest 1/);

  expect(
    (await findGreenCard()).getByText('Had replied not coming'),
  ).toBeOnTheScreen();
  expect(screen.getByText('0 of 1 checked in')).toBeOnTheScreen();
  expect(screen.getByText('+1 without a ticket')).toBeOnTheScreen();
});

it('undoes a check-in from the recent scans', async () => {
  const {
    host,
    event,
    guests: [guest],
  } = await createDoorEvent(backend, 1);
  await scanCode(await openScanner(host, event), guest);
  await waitForStoredGuest(backend, guest);

  await press('Recent scans');
  await press('Undo check-in of Guest 1');
  await press('Undo check-in');

  expect(await screen.findByText('No scans yet')).toBeOnTheScreen();
  await waitForStoredGuest(
    backend,
    guest,
    stored => stored.checkedInAt === null,
  );
});

it('adds and checks in a walk-in while offline', async () => {
  const {host, event} = await createDoorEvent(backend, 1);
  const app = await openScanner(host, event);
  await app.setNetwork('offline');

  await submitWalkIn('Omar Haddad');
  expect((await findGreenCard()).getByText('Omar Haddad')).toBeOnTheScreen();
  await app.setNetwork('online');

  expect(await waitForArrivedGuest(event, 'Omar Haddad')).toMatchObject({
    source: 'walkIn',
    email: null,
  });
});

it('names the guest who already has a walk-in’s email', async () => {
  const {host, event} = await createDoorEvent(backend, [
    {name: 'Ana Lee', email: 'ana.lee@example.test'},
  ]);
  await openScanner(host, event);

  await submitWalkIn('Ana', 'Ana.Lee@example.test ');

  expect(
    await screen.findByText('Ana Lee is already on the list with this email.'),
  ).toBeOnTheScreen();
});

it('raises the capacity for a walk-in at a full event, also offline', async () => {
  const {app, event} = await openDoor(backend, 1, {capacity: 1});
  await app.setNetwork('offline');

  await press('Walk-in');
  await fillFields({Name: 'Omar Haddad'});
  await press('Raise capacity and check in');
  await app.setNetwork('online');

  await waitForArrivedGuest(event, 'Omar Haddad');
  expect(await backend.readDocument(paths.event(event.id))).toMatchObject({
    capacity: 2,
  });
});

it('adds a walk-in again, with the original time, after the event filled up', async () => {
  const {app, host, event} = await openDoor(backend, 1, {capacity: 2});
  await app.setNetwork('offline');
  await submitWalkIn('Omar Haddad', 'omar@example.test');
  await addGuest(host, event, {name: 'Noor Patel'});
  await app.setNetwork('online');
  expect(await screen.findByText('Omar Haddad wasn’t added')).toBeOnTheScreen();
  const [{scannedAt}] = await readConflicts(backend, event);

  await press('1 to review');
  await press('Add again: Omar Haddad');
  await press('Raise capacity and check in');

  expect(await waitForArrivedGuest(event, 'Omar Haddad')).toMatchObject({
    email: 'omar@example.test',
    checkedInAt: scannedAt,
  });
  expect(screen.getByText('Nothing to review')).toBeOnTheScreen();
});

it('lists a double entry with both phones until it is reviewed', async () => {
  const {
    host,
    event,
    guests: [guest],
  } = await createDoorEvent(backend, 1);
  const front = await openScanner(host, event, {device: {deviceName: 'Front'}});
  await front.setNetwork('offline');
  await scanCode(front, guest);
  await scanCode(
    await openScanner(host, event, {device: {deviceName: 'Side'}}),
    guest,
  );
  await waitForStoredGuest(backend, guest);
  await front.setNetwork('online');

  await press('1 to review');
  expect(
    (await screen.findAllByText(/1 person/)).map(
      text => text.props.children.split(' · ')[2],
    ),
  ).toEqual(['Front', 'Side']);
  await press('Mark as reviewed: Guest 1');
  await screen.findByText('Marked as reviewed');

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});
