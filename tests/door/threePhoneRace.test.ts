import {setTimeout as delay} from 'node:timers/promises';
import {collections, paths} from '@foyer/domain/model';
import fc from 'fast-check';
import {setUpTestBackend, waitUntil} from '../support';
import {
  createDoorEvent,
  getTicketPayload,
  readConflicts,
  readGuest,
} from './doorFixtures';
import {setUpPhones} from './setUpPhones';

const GUEST_COUNT = 6;
const backend = setUpTestBackend({deliversNotifications: false});
const startPhone = setUpPhones();

const stepArbitrary = fc.record({
  type: fc.constantFrom(
    'scan',
    'scan',
    'scan',
    'undo',
    'disconnect',
    'connect',
    'restart',
    'loseResponses',
  ),
  phoneIndex: fc.nat(2),
  guestIndex: fc.nat(GUEST_COUNT - 1),
  delayMs: fc.nat(40),
});

async function openThreeDoors(guestCount) {
  const {host, event, guests} = await createDoorEvent(backend, guestCount);
  const phones = await Promise.all(
    ['A', 'B', 'C'].map(name => startPhone(host, event.id, name)),
  );
  return {event, guests, phones};
}

async function reconnectAll(phones) {
  phones.forEach(phone => phone.setNetwork('online'));
  await Promise.all(phones.map(phone => phone.waitUntilSynced()));
}

it('keeps the earliest scan when three phones sync the same ticket at once', async () => {
  const {
    event,
    guests: [guest],
    phones,
  } = await openThreeDoors(1);
  phones.forEach(phone => phone.setNetwork('offline'));
  for (const phone of [phones[1], phones[2], phones[0]]) {
    await phone.commands.scanTicket(getTicketPayload(guest));
    await delay(200);
  }

  await reconnectAll(phones);

  const {scans, checkedInBy} = await readGuest(backend, guest);
  expect(Object.keys(scans)).toHaveLength(3);
  expect(checkedInBy).toBe('B');
  expect(await readConflicts(backend, event)).toMatchObject([
    {type: 'doubleEntry'},
  ]);
});

it.each([1, 2, 3])(
  'converges on the emulator after the random steps of seed %i',
  async seed => {
    const {event, guests, phones} = await openThreeDoors(GUEST_COUNT);
    const expectedScans = new Map(guests.map(guest => [guest.id, {}]));

    for (const {type, phoneIndex, guestIndex, delayMs} of fc.sample(
      stepArbitrary,
      {seed, numRuns: 60},
    )) {
      const phone = phones[phoneIndex];
      const guest = guests[guestIndex];
      const getDisplayedGuest = () =>
        phone.getRoster().guestsById.get(guest.id);
      const steps = {
        scan: () => phone.commands.scanTicket(getTicketPayload(guest)),
        undo: () => phone.commands.undoScans(getDisplayedGuest()),
        disconnect: () => phone.setNetwork('offline'),
        connect: () => phone.setNetwork('online'),
        restart: () => phone.restart(),
        loseResponses: () => phone.network.dropConnections(),
      };
      await steps[type]();
      for (const [scanId, scan] of Object.entries(getDisplayedGuest().scans)) {
        const scans = expectedScans.get(guest.id);
        scans[scanId] = {
          ...scan,
          isUndone: scan.isUndone || scans[scanId]?.isUndone === true,
        };
      }
      await delay(delayMs);
    }
    await reconnectAll(phones);

    const storedGuests = await backend.readCollection(
      collections.guests(event.id),
    );
    for (const {id, scans, checkedInAt} of storedGuests) {
      const times = Object.values(expectedScans.get(id)).flatMap(scan =>
        scan.isUndone ? [] : [scan.scannedAt],
      );
      expect(scans).toEqual(expectedScans.get(id));
      expect(checkedInAt).toBe(times.length > 0 ? Math.min(...times) : null);
      await waitUntil(() =>
        phones.every(
          phone =>
            phone.getRoster().guestsById.get(id).checkedInAt === checkedInAt,
        ),
      );
    }
    const {firstCheckInAt} = await backend.readDocument(paths.event(event.id));
    expect(firstCheckInAt !== null).toBe(
      storedGuests.some(guest => guest.checkedInAt !== null),
    );
  },
);
