import {getEventStatus} from '@foyer/domain/events';
import {collections, paths} from '@foyer/domain/model';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '@foyer/domain/time';
import {clockOffsetMeasured} from '../../src/store/clockSlice';
import {rosterReleased} from '../../src/store/rostersSlice';
import {
  addGuest,
  createPublishedEvent,
  setUpTestBackend,
  updateStoredEvent,
  waitUntil,
} from '../support';
import {
  createDoorEvent,
  getTicketPayload,
  readConflicts,
  readGuest,
} from './doorFixtures';
import {setUpPhones} from './setUpPhones';

const backend = setUpTestBackend({deliversNotifications: false});
const startPhone = setUpPhones();
const WALK_IN = {
  name: 'Omar Haddad',
  email: 'omar@example.test',
  phone: null,
  partySize: 2,
};

async function reconnect(phone) {
  phone.setNetwork('online');
  await phone.waitUntilSynced();
}

async function readEventStatus(event) {
  return getEventStatus(
    await backend.readDocument(paths.event(event.id)),
    Date.now(),
  );
}

it('keeps the earlier of two offline scans that sync in the other order, and lists the double entry', async () => {
  const {
    host,
    event,
    guests: [guest],
  } = await createDoorEvent(backend, 1);
  const [front, side] = await Promise.all(
    ['Front', 'Side'].map(name => startPhone(host, event.id, name)),
  );
  front.setNetwork('offline');
  side.setNetwork('offline');
  side.store.dispatch(clockOffsetMeasured(-38 * MINUTE_MS));
  front.store.dispatch(clockOffsetMeasured(-40 * MINUTE_MS));
  await side.commands.scanTicket(getTicketPayload(guest));
  await front.commands.scanTicket(getTicketPayload(guest));
  const {checkedInAt} = front.getRoster().guestsById.get(guest.id);

  await reconnect(side);
  await reconnect(front);

  expect(await readGuest(backend, guest)).toMatchObject({
    checkedInAt,
    checkedInBy: 'Front',
    arrivedCount: 1,
  });
  expect(await readConflicts(backend, event)).toMatchObject([
    {type: 'doubleEntry', guestId: guest.id},
  ]);
  expect(
    (await backend.readDocument(paths.event(event.id))).firstCheckInAt,
  ).toBe(checkedInAt);
});

it('drains a scan of a ticket that was revoked after it was cached, and lists it', async () => {
  const {
    host,
    event,
    guests: [guest],
  } = await createDoorEvent(backend, 1);
  const phone = await startPhone(host, event.id);
  phone.setNetwork('offline');
  await host.call('setReply', {
    eventId: event.id,
    guestId: guest.id,
    replyStatus: 'notComing',
  });
  await phone.commands.scanTicket(getTicketPayload(guest));

  await reconnect(phone);

  expect(await readConflicts(backend, event)).toMatchObject([
    {type: 'revokedTicket', guestName: 'Guest 1'},
  ]);
  expect((await readGuest(backend, guest)).arrivedCount).toBe(1);
});

it('records a scan of a deleted guest as a conflict and syncs the rest', async () => {
  const {host, event, guests} = await createDoorEvent(backend, 2);
  const phone = await startPhone(host, event.id);
  phone.setNetwork('offline');
  await host.call('deleteGuests', {
    eventId: event.id,
    guestIds: [guests[0].id],
  });
  await Promise.all(
    guests.map(guest => phone.commands.scanTicket(getTicketPayload(guest))),
  );

  await reconnect(phone);

  expect(await readConflicts(backend, event)).toMatchObject([
    {type: 'deletedGuest', guestName: 'Guest 1'},
  ]);
  expect((await readGuest(backend, guests[1])).arrivedCount).toBe(1);
});

it('syncs a scan made before the event ended past a later one that the rules refuse', async () => {
  const {
    host,
    event,
    guests: [earlyGuest, lateGuest],
  } = await createDoorEvent(backend, 2);
  const phone = await startPhone(host, event.id);
  phone.setNetwork('offline');
  phone.store.dispatch(clockOffsetMeasured(0));
  await phone.commands.scanTicket(getTicketPayload(lateGuest));
  phone.store.dispatch(clockOffsetMeasured(-DAY_MS));
  await phone.commands.scanTicket(getTicketPayload(earlyGuest));
  await updateStoredEvent(host, event, {
    startAt: Date.now() - DAY_MS,
    endAt: Date.now() - 20 * HOUR_MS,
  });

  await reconnect(phone);

  expect((await readGuest(backend, earlyGuest)).arrivedCount).toBe(1);
  expect(await readConflicts(backend, event)).toMatchObject([
    {type: 'refusedScan', guestId: lateGuest.id},
  ]);
});

it('drops the queue and the roster of a deleted event', async () => {
  const {
    host,
    event,
    guests: [guest],
  } = await createDoorEvent(backend, 1);
  const phone = await startPhone(host, event.id);
  phone.setNetwork('offline');
  await phone.commands.scanTicket(getTicketPayload(guest));
  await host.call('deleteEvent', {
    eventId: event.id,
    confirmationTitle: event.title,
  });

  phone.setNetwork('online');
  await waitUntil(() => phone.getPendingCount() === 0);
  phone.store.dispatch(rosterReleased(event.id));

  await waitUntil(
    () => ![...phone.storedItems.keys()].some(key => key.includes(event.id)),
  );
  expect(await readConflicts(backend, event)).toEqual([]);
});

it('makes the event live on the first check-in and published again when it is undone', async () => {
  const {
    host,
    event,
    guests: [guest],
  } = await createDoorEvent(backend, 1);
  const phone = await startPhone(host, event.id);
  await phone.commands.scanTicket(getTicketPayload(guest));
  await phone.waitUntilSynced();
  expect(await readEventStatus(event)).toBe('live');

  await phone.commands.undoScans(phone.getRoster().guestsById.get(guest.id));
  await phone.waitUntilSynced();

  expect(await readEventStatus(event)).toBe('published');
});

it('adds an offline walk-in once when the response is lost', async () => {
  const {host, event} = await createDoorEvent(backend, 0);
  const phone = await startPhone(host, event.id);
  phone.setNetwork('offline');
  await phone.commands.addWalkIn(WALK_IN);
  backend.dropNextResponse('addGuest');

  await reconnect(phone);

  expect(
    await backend.readCollection(collections.guests(event.id)),
  ).toMatchObject([{name: 'Omar Haddad', source: 'walkIn', arrivedCount: 2}]);
  expect(phone.getRoster().guests).toHaveLength(1);
});

it('keeps a refused walk-in for the host and syncs the scans behind it', async () => {
  const {
    host,
    event,
    guests: [guest],
  } = await createDoorEvent(backend, 1, {capacity: 2});
  const phone = await startPhone(host, event.id);
  phone.setNetwork('offline');
  await phone.commands.addWalkIn(WALK_IN);
  await phone.commands.scanTicket(getTicketPayload(guest));

  await reconnect(phone);

  expect(await readConflicts(backend, event)).toMatchObject([
    {
      type: 'refusedWalkIn',
      reason: 'event_full',
      email: 'omar@example.test',
      arrivedCount: 2,
    },
  ]);
  expect((await readGuest(backend, guest)).arrivedCount).toBe(1);
});

it('caches the events of the next seven days without a screen, and no later one', async () => {
  const {host, event} = await createDoorEvent(backend, 1);
  const laterEvent = await createPublishedEvent(host, {
    startAt: Date.now() + 8 * DAY_MS,
  });
  const upcomingEvent = await createPublishedEvent(host, {
    startAt: Date.now() + 6 * DAY_MS,
  });
  await addGuest(host, upcomingEvent, {name: 'Chen Wei'});
  const phone = await startPhone(host, event.id);
  await waitUntil(
    () => phone.store.getState().rosters.savedAt[upcomingEvent.id],
  );

  phone.setNetwork('offline');
  await phone.restart();

  const {cached} = phone.store.getState().rosters;
  expect(cached[upcomingEvent.id].documents.guests).toMatchObject([
    {name: 'Chen Wei'},
  ]);
  expect(cached[laterEvent.id]).toBeUndefined();
});

it('keeps the identity of every other guest when another phone checks one in', async () => {
  const {host, event, guests} = await createDoorEvent(backend, 5);
  const [scanner, observer] = await Promise.all([
    startPhone(host, event.id),
    startPhone(host, event.id),
  ]);
  const previousGuests = observer.getRoster().guests;

  await scanner.commands.scanTicket(getTicketPayload(guests[2]));
  await waitUntil(() => observer.getRoster().guests[2].checkedInAt);

  expect(
    observer
      .getRoster()
      .guests.map((guest, index) => guest === previousGuests[index]),
  ).toEqual([true, true, false, true, true]);
});
