import {collections} from '@foyer/domain/model';
import {uploadFile} from '../../../dev/uploadFile';
import {
  addTicketedGuest,
  createDraftEvent,
  addGuests,
  createGuestUser,
  createHost,
  createRequestId,
  createUniqueEmail,
  readEmails,
  registerGuest,
  setUpTestBackend,
} from '../../support';
import {getGuestPageUrl, requestPage} from '../../support/webPages';
import {createSeatedWedding} from '../../support/weddingFixtures';
import {setUpEvent} from '../admission/helpers';

const backend = setUpTestBackend({deliversNotifications: false});

async function listNotifications(predicate) {
  return (await backend.readCollection(collections.notifications())).filter(
    predicate,
  );
}

it('hides the floor plan from a ticket holder while tickets are held', async () => {
  const {host, event, guest} = await createSeatedWedding(backend);
  await host.call('holdTickets', {eventId: event.id});

  const {text} = await requestPage(getGuestPageUrl(backend, guest));

  expect(text).toContain('Show this code at the door.');
  expect(text).not.toContain('Head table');
});

it('gives a waiting party a file link only after its admission', async () => {
  const {host, event, eventId, callAsHost} = await setUpEvent(backend, {
    capacity: 1,
    waitlistEnabled: true,
  });
  await registerGuest(backend, event);
  const user = await createGuestUser(backend);
  const entry = await registerGuest(user, event, {joinWaitlist: true});
  await uploadFile(backend.settings, host.idToken, {
    eventId,
    name: 'Menu',
    bytes: Buffer.from('%PDF-1.7\n%%EOF\n'),
  });
  const [file] = await backend.readCollection(collections.files(eventId));
  const getFileUrl = () => user.call('getFileUrl', {eventId, fileId: file.id});

  await expect(getFileUrl()).rejects.toMatchObject({
    reason: 'permission_denied',
  });
  await callAsHost('admitWaitingParty', {
    guestId: entry.id,
    raiseCapacity: true,
  });
  expect((await fetch((await getFileUrl()).url)).status).toBe(200);
});

it('emails the tickets of a draft only when it is published', async () => {
  const host = await createHost(backend);
  const event = await createDraftEvent(host);
  const {email} = await addTicketedGuest(host, event);
  expect(await readEmails(backend, email)).toHaveLength(0);

  await host.call('publishEvent', {eventId: event.id});
  await host.call('publishEvent', {eventId: event.id});

  expect(await readEmails(backend, email)).toMatchObject([
    {subject: 'Your ticket for Spring Seminar'},
  ]);
});

it('deletes only the selected guests’ notifications when more than 30 are deleted', async () => {
  const {host, event, eventId, callAsHost} = await setUpEvent(backend);
  const [keptGuest, ...deletedGuests] = await addGuests(host, event, 32);
  await callAsHost('sendInvitations', {});

  await callAsHost('deleteGuests', {guestIds: deletedGuests.map(({id}) => id)});

  expect(
    await listNotifications(notification => notification.eventId === eventId),
  ).toMatchObject([{guestId: keptGuest.id}]);
});

it('keeps a thread whose ID lies between those of more than 30 deleted guests', async () => {
  const {host, event, eventId, callAsHost} = await setUpEvent(backend);
  const guestIds = (await addGuests(host, event, 32)).map(({id}) => id).sort();
  const keptId = guestIds[15];
  await callAsHost('sendAnnouncement', {
    requestId: createRequestId(),
    audience: {type: 'everyone'},
    body: 'Doors open at six',
  });

  await callAsHost('deleteGuests', {
    guestIds: guestIds.filter(id => id !== keptId),
  });

  const threads = await Promise.all(
    guestIds.map(id =>
      backend.readCollection(collections.messages(eventId, id)),
    ),
  );
  expect(guestIds.filter((_, index) => threads[index].length > 0)).toEqual([
    keptId,
  ]);
});

it('deletes the notifications that hold a deleted guest’s name and messages', async () => {
  const {event, eventId, callAsHost} = await setUpEvent(backend);
  const user = await createGuestUser(backend);
  const guest = await registerGuest(user, event);
  const otherGuest = await registerGuest(backend, event);
  await user.call('sendMessage', {
    eventId,
    guestId: guest.id,
    role: 'guest',
    requestId: createRequestId(),
    body: 'I use a wheelchair',
  });

  await callAsHost('deleteGuests', {guestIds: [guest.id]});

  expect(await listNotifications(({guestId}) => guestId === guest.id)).toEqual(
    [],
  );
  expect(
    await listNotifications(({guestId}) => guestId === otherGuest.id),
  ).toHaveLength(2);
});

it('leaves the previous account no notification after an email change', async () => {
  const {event, callAsHost} = await setUpEvent(backend);
  const user = await createGuestUser(backend);
  const {id: guestId} = await registerGuest(user, event);
  await callAsHost('sendMessage', {
    guestId,
    role: 'host',
    requestId: createRequestId(),
    body: 'The gate code is 4711',
  });

  await callAsHost('updateGuest', {
    guestId,
    details: {email: createUniqueEmail()},
  });

  expect(await listNotifications(({userId}) => userId === user.userId)).toEqual(
    [],
  );
});
