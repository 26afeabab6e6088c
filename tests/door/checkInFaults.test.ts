import {HOUR_MS, MINUTE_MS} from '@foyer/domain/time';
import {createHost, setUpTestBackend, waitUntil} from '../support';
import {
  createDoorEvent,
  getTicketPayload,
  readConflicts,
  readGuest,
} from './doorFixtures';
import {setUpPhones} from './setUpPhones';

const backend = setUpTestBackend({deliversNotifications: false});
const startPhone = setUpPhones();

async function openDoor(guestCount = 1) {
  const {host, event, guests} = await createDoorEvent(backend, guestCount);
  return {
    host,
    event,
    guests,
    guest: guests[0],
    phone: await startPhone(host, event.id),
  };
}

function findKeys(phone, text) {
  return [...phone.storedItems.keys()].filter(key => key.includes(text));
}

async function countScans(guest) {
  return Object.keys((await readGuest(backend, guest)).scans).length;
}

it('has persisted the entry when a scan resolves', async () => {
  const {guest, phone} = await openDoor();
  phone.setNetwork('unresponsive');

  const result = await phone.commands.scanTicket(getTicketPayload(guest));

  expect(result).toMatchObject({type: 'accepted', isSaved: true});
  expect(findKeys(phone, 'checkInQueue')).toHaveLength(1);
});

it('records one scan when the app is killed between the commit and the dequeue', async () => {
  const {event, guest, phone} = await openDoor();
  jest.spyOn(phone.storage, 'removeItem').mockResolvedValue();
  await phone.commands.scanTicket(getTicketPayload(guest));
  await phone.waitUntilSynced();
  jest.restoreAllMocks();

  phone.setNetwork('offline');
  await phone.restart();
  expect(phone.getPendingCount()).toBe(1);
  phone.setNetwork('online');
  await phone.waitUntilSynced();

  expect(await countScans(guest)).toBe(1);
  expect(await readConflicts(backend, event)).toEqual([]);
});

it('still refuses a synced ticket after an offline restart', async () => {
  const {guest, phone} = await openDoor();
  await phone.commands.scanTicket(getTicketPayload(guest));
  await phone.waitUntilSynced();

  phone.setNetwork('offline');
  await phone.restart();

  expect((await phone.commands.scanTicket(getTicketPayload(guest))).type).toBe(
    'alreadyCheckedIn',
  );
});

it('reports full storage and syncs the scan from memory', async () => {
  const {guest, phone} = await openDoor();
  jest
    .spyOn(phone.storage, 'setItem')
    .mockRejectedValue(new Error('SQLITE_FULL'));

  const result = await phone.commands.scanTicket(getTicketPayload(guest));
  await phone.waitUntilSynced();

  expect(result).toMatchObject({type: 'accepted', isSaved: false});
  expect(await countScans(guest)).toBe(1);
});

it('discards a roster with a corrupt chunk, downloads it again and keeps the queue', async () => {
  const {event, guest, phone} = await openDoor();
  phone.setNetwork('offline');
  await phone.commands.scanTicket(getTicketPayload(guest));
  phone.storedItems.set(
    findKeys(phone, `rosters/${event.id}/7`)[0],
    '{"formatVersion":1,"val',
  );

  await phone.restart();
  expect(phone.getRoster()).toBeNull();
  phone.setNetwork('online');
  await phone.waitUntilSynced();

  expect(await countScans(guest)).toBe(1);
  expect(phone.getRoster().guests).toHaveLength(1);
});

it('syncs the other entries when one is corrupt', async () => {
  const {guests, phone} = await openDoor(2);
  phone.setNetwork('offline');
  await Promise.all(
    guests.map(guest => phone.commands.scanTicket(getTicketPayload(guest))),
  );
  phone.storedItems.set(
    findKeys(phone, guests[0].id)[0],
    '{"formatVersion":1,"value":{"scans":7}}',
  );

  await phone.restart();
  phone.setNetwork('online');
  await phone.waitUntilSynced();

  expect(await Promise.all(guests.map(countScans))).toEqual([0, 1]);
});

it('clears the guests at sign-out and keeps the queue for that account alone', async () => {
  const {host, guest, phone} = await openDoor();
  phone.setNetwork('offline');
  await phone.commands.scanTicket(getTicketPayload(guest));

  await phone.signOut();
  await waitUntil(() => findKeys(phone, 'rosters').length === 0);
  phone.setNetwork('online');
  await phone.signIn(await createHost(backend));
  expect(phone.getPendingCount()).toBe(0);
  await phone.signOut();
  await phone.signIn(host);
  await phone.waitUntilSynced();

  expect(await countScans(guest)).toBe(1);
});

it('keeps a scan through an expired session', async () => {
  const {host, guest, phone} = await openDoor();
  phone.setNetwork('offline');
  await phone.commands.scanTicket(getTicketPayload(guest));
  await backend.services.auth.updateUser(host.userId, {disabled: true});
  phone.network.setState('online');
  await phone.auth.currentUser.getIdToken(true).catch(() => {});
  await waitUntil(() => phone.store.getState().session.account === null);

  await backend.services.auth.updateUser(host.userId, {disabled: false});
  await phone.signIn(host);
  phone.setNetwork('online');
  await phone.waitUntilSynced();

  expect(await countScans(guest)).toBe(1);
});

it('receives another phone’s check-in after its listener was dropped', async () => {
  const {host, event, guest, phone} = await openDoor();
  const otherPhone = await startPhone(host, event.id, 'Side');

  phone.network.dropConnections();
  await otherPhone.commands.scanTicket(getTicketPayload(guest));

  expect(await waitUntil(() => phone.getRoster().guests[0].checkedInBy)).toBe(
    'Side',
  );
});

it('stamps a scan with server time on a phone that is five hours slow, also after an offline restart', async () => {
  backend.clock.advance(5 * HOUR_MS);
  const {guest, phone} = await openDoor();
  await waitUntil(() => phone.store.getState().clock.offsetMs);
  phone.setNetwork('offline');
  await phone.restart();

  await phone.commands.scanTicket(getTicketPayload(guest));
  phone.setNetwork('online');
  await phone.waitUntilSynced();

  const {checkedInAt} = await readGuest(backend, guest);
  expect(Math.abs(checkedInAt - backend.clock.getCurrentTime())).toBeLessThan(
    2 * MINUTE_MS,
  );
});
