import {buildTicketPayload} from '@foyer/domain/checkIn';
import {
  paths,
  type CheckInConflict,
  type Event,
  type Guest,
} from '@foyer/domain/model';
import {MINUTE_MS} from '@foyer/domain/time';
import {createDoorEvent, getTicketPayload} from '../door/doorFixtures';
import {
  addGuest,
  addTable,
  endEvent,
  seatGuest,
  type TestBackend,
} from '../support';
import type {SceneContext, Scenes} from './runner/scene';

const LONG_NAME =
  'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Cruz 王小明';
const GUEST_ROWS = [
  {name: 'Ana Ribeiro', category: 'Friends', partySize: 2},
  {name: 'Chen Wei', category: 'Work'},
  {name: 'Grace Mensah', category: 'Family', partySize: 4},
  {name: LONG_NAME, category: 'Family', partySize: 3, phone: '07700900127'},
  {name: 'Inés Muñoz', category: 'Friends', phone: '07700900123'},
  {name: 'Noor Patel', category: 'Work'},
  {name: 'Sam Keller', category: 'Friends', email: null, phone: '07700900124'},
  {name: 'Adam Novak', category: 'Family'},
  {name: 'Émile Laurent', category: 'Friends'},
  {name: 'Kofi Boateng', category: 'Family'},
];

function storeScans(
  backend: TestBackend,
  guest: Guest,
  arrivedCounts: number[],
  minutesAgo: number,
) {
  const checkedInAt = Date.now() - minutesAgo * MINUTE_MS;
  const scans = arrivedCounts.map((arrivedCount, index) => [
    `scan${index}`,
    {
      scannedAt: checkedInAt + index * 2 * MINUTE_MS,
      arrivedCount,
      deviceName: index ? 'iPhone' : 'Pixel 8',
      isUndone: false,
    },
  ]);
  return backend.firestore.doc(paths.guest(guest.eventId, guest.id)).update({
    scans: Object.fromEntries(scans),
    checkedInAt,
    checkedInBy: 'Pixel 8',
    arrivedCount: arrivedCounts[0],
  });
}

function storeConflict(
  backend: TestBackend,
  event: Event,
  fields: Pick<CheckInConflict, 'type' | 'guestId' | 'guestName'> &
    Partial<CheckInConflict>,
) {
  const conflict = {
    id: fields.type,
    email: null,
    phone: null,
    scannedAt: Date.now(),
    arrivedCount: 1,
    deviceName: 'iPhone',
    reason: null,
    resolvedAt: null,
    ...fields,
  };
  return backend.firestore
    .doc(paths.checkInConflict(event.id, conflict.id))
    .set(conflict);
}

async function openWedding({backend, openApp}: SceneContext, route: string) {
  const {
    host,
    event,
    guests: addedGuests,
  } = await createDoorEvent(backend, GUEST_ROWS, {
    title: 'Amara & Jonas',
    seatingMode: 'assigned',
  });
  const guests = [];
  for (const [index, guest] of addedGuests.entries()) {
    const table = await addTable(
      host,
      event,
      index === 3 ? {label: 'Friends of the bride’s family'} : {},
    );
    guests.push(await seatGuest(host, guest, table, 2));
  }
  await storeScans(backend, guests[1], [1], 18);
  await storeScans(backend, guests[2], [2], 11);
  await storeScans(backend, guests[7], [1, 1], 25);
  await storeScans(backend, guests[8], [1], 7);
  await storeScans(backend, guests[9], [1], 3);
  await openApp({user: host, route, params: {eventId: event.id}});
  return {host, event, guests};
}

export const scenes: Scenes = {
  async scanner(context) {
    const {capture, waitForText, showQrCode, setOffline, press} = context;
    const {guests} = await openWedding(context, 'Scanner');
    async function captureScan(
      content: string,
      expectedText: string,
      stateName: string,
    ) {
      await showQrCode(content);
      await waitForText(expectedText);
      await capture(stateName);
    }
    await waitForText('Up to date');
    await capture('idle');
    await captureScan(getTicketPayload(guests[0]), 'Ana Ribeiro', 'accepted');
    await press('Undo');
    await waitForText('Check-in undone');
    await capture('undone');
    await setOffline();
    await captureScan(getTicketPayload(guests[3]), LONG_NAME, 'long-name');
    await captureScan(
      getTicketPayload(guests[1]),
      'Already checked in',
      'repeat-offline',
    );
    await captureScan(
      getTicketPayload(guests[2]),
      'still to come',
      'latecomers',
    );
    await captureScan(
      buildTicketPayload(guests[0].eventId, 'unknown'),
      'Not valid',
      'not-valid',
    );
    await press('Recent scans');
    await waitForText('latest first');
    await capture('recent');
  },

  async manual(context) {
    const {capture, waitForText, press, page} = context;
    await openWedding(context, 'Scanner');
    await press('Find by name');
    await waitForText('Adam Novak');
    await capture('search');
    await page.getByPlaceholder('Name, email or phone').fill('Omar Haddad');
    await waitForText('Nobody matches');
    await capture('no-match');
    await press('Add as a walk-in');
    await waitForText('Party size');
    await capture('walk-in');
    await press('Add and check in');
    await waitForText('No seat yet');
    await capture('walk-in-accepted');
  },

  async camera(context) {
    await context.blockCamera();
    await openWedding(context, 'Scanner');
    await context.waitForText('Camera access is off');
    await context.capture('blocked');
  },

  async unavailable({
    backend,
    openApp,
    navigate,
    setOffline,
    waitForText,
    capture,
  }) {
    const {host, event} = await createDoorEvent(backend, 1);
    await openApp({user: host});
    await waitForText(event.title);
    await setOffline();
    await navigate('Scanner', {eventId: event.id});
    await waitForText('isn’t on this phone');
    await capture('no-list');
    await endEvent(host, event);
    await setOffline(false);
    await waitForText('This event has ended');
    await capture('ended');
    await navigate('Attendance', {eventId: event.id});
    await waitForText('1 not arrived');
    await capture('attendance-ended');
  },

  async attendance(context) {
    const {backend, capture, waitForText, press, setOffline} = context;
    const {host, event, guests} = await openWedding(context, 'Attendance');
    await waitForText('5 not arrived');
    await capture('filled');
    await press('Remind all not arrived');
    await waitForText('Reaches');
    await capture('reminder');
    await press('Close');
    await storeScans(
      backend,
      await addGuest(host, event, {name: 'Omar Haddad'}),
      [1],
      1,
    );
    await storeConflict(backend, event, {
      type: 'doubleEntry',
      guestId: guests[7].id,
      guestName: guests[7].name,
    });
    await storeConflict(backend, event, {
      type: 'refusedWalkIn',
      guestId: 'walkIn',
      guestName: 'Lena Fischer',
      arrivedCount: 2,
      reason: 'event_full',
    });
    await storeConflict(backend, event, {
      type: 'revokedTicket',
      guestId: guests[8].id,
      guestName: guests[8].name,
    });
    await waitForText('3 check-ins to review');
    await setOffline();
    await waitForText('You’re offline');
    await capture('offline', {height: 1250});
    await setOffline(false);
    await press('3 check-ins to review');
    await waitForText('Double entry');
    await capture('conflicts');
  },

  async empty({backend, openApp, navigate, waitForText, capture}) {
    const {host, event} = await createDoorEvent(backend, 0, {
      seatingMode: 'assigned',
    });
    await openApp({
      user: host,
      route: 'Attendance',
      params: {eventId: event.id},
    });
    await waitForText('No tickets yet');
    await capture('attendance');
    await navigate('CheckInConflicts', {eventId: event.id});
    await waitForText('Nothing to review');
    await capture('conflicts');
  },
};
