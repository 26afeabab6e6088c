import {collections, paths} from '@foyer/domain/model';
import {
  addGuest,
  addGuests,
  addTicketedGuest,
  createGuestUser,
  createHost,
  createPublishedEvent,
  createRequestId,
  endEvent,
  readEmails,
  registerGuest,
  setUpTestBackend,
} from '../../support';

const backend = setUpTestBackend();
let host;
let event;
let user;
let guest;

beforeEach(async () => {
  host = await createHost(backend);
  event = await createPublishedEvent(host);
  user = await createGuestUser(backend);
  guest = await registerGuest(user, event);
});

function sendMessage(sender, overrides = {}) {
  return sender.call('sendMessage', {
    eventId: event.id,
    guestId: guest.id,
    role: 'guest',
    requestId: createRequestId(),
    body: 'Is parking available?',
    ...overrides,
  });
}

const readThread = () => backend.readDocument(paths.thread(event.id, guest.id));
const readMessages = ({id} = guest) =>
  backend.readCollection(collections.messages(event.id, id));

describe('sendMessage', () => {
  it('counts each concurrent message as unread for the recipient', async () => {
    await Promise.all([
      sendMessage(user),
      sendMessage(user),
      sendMessage(host, {role: 'host'}),
    ]);

    expect(await readThread()).toMatchObject({hostUnread: 2, guestUnread: 1});
  });

  it('stores a repeated request once', async () => {
    await sendMessage(user, {requestId: 'same'});
    await sendMessage(user, {requestId: 'same'});

    expect(await readMessages()).toHaveLength(1);
  });

  it('emails the host when the push fails', async () => {
    backend.pushSender.setAvailable(false);

    await sendMessage(user);

    expect(await readEmails(backend, host.email)).toMatchObject([
      {text: expect.stringContaining('Is parking available?')},
    ]);
  });

  it('refuses a guest who claims the host role', async () => {
    await expect(sendMessage(user, {role: 'host'})).rejects.toMatchObject({
      reason: 'permission_denied',
    });
  });

  it('refuses a host who claims the guest role', async () => {
    await expect(sendMessage(host)).rejects.toMatchObject({
      reason: 'permission_denied',
    });
  });

  it('refuses another guest of the event', async () => {
    const otherUser = await createGuestUser(backend);
    await registerGuest(otherUser, event);

    await expect(sendMessage(otherUser)).rejects.toMatchObject({
      reason: 'permission_denied',
    });
  });

  it('refuses 2,001 characters', async () => {
    await expect(
      sendMessage(user, {body: 'x'.repeat(2001)}),
    ).rejects.toMatchObject({
      details: {message: 'Use at most 2,000 characters'},
    });
  });

  it('refuses an ended event', async () => {
    await endEvent(host, event);

    await expect(sendMessage(user)).rejects.toMatchObject({
      reason: 'event_ended',
    });
  });
});

it('clears only the reader’s unread count', async () => {
  await sendMessage(user);
  await sendMessage(host, {role: 'host'});

  await host.call('markThreadRead', {
    eventId: event.id,
    guestId: guest.id,
    role: 'host',
  });

  expect(await readThread()).toMatchObject({hostUnread: 0, guestUnread: 1});
});

describe('sendAnnouncement', () => {
  const sendAnnouncement = (audience, requestId = createRequestId()) =>
    host.call('sendAnnouncement', {
      eventId: event.id,
      requestId,
      audience,
      body: 'Doors open at six',
    });

  it('lands once in each guest’s own thread, also when repeated', async () => {
    const otherGuest = await addGuest(host, event);

    await sendAnnouncement({type: 'everyone'}, 'same');
    await sendAnnouncement({type: 'everyone'}, 'same');

    expect(await readMessages(guest)).toMatchObject([
      {body: 'Doors open at six', isAnnouncement: true},
    ]);
    expect(await readMessages(otherGuest)).toHaveLength(1);
  });

  it('reaches only the chosen category', async () => {
    const [relative] = await addGuests(host, event, [
      {category: 'Family'},
      {category: 'Work'},
    ]);

    await sendAnnouncement({type: 'category', categoryId: relative.categoryId});

    expect(
      await backend.readCollection(collections.threads(event.id)),
    ).toMatchObject([{id: relative.id}]);
  });

  it('reaches only ticket holders who have not arrived', async () => {
    const absentGuest = await addTicketedGuest(host, event);
    const arrivedGuest = await addTicketedGuest(host, event);
    await backend.firestore
      .doc(paths.guest(event.id, arrivedGuest.id))
      .update({checkedInAt: Date.now()});

    await sendAnnouncement({type: 'notArrived'});

    expect(
      await backend.readCollection(collections.threads(event.id)),
    ).toMatchObject([{id: absentGuest.id}]);
  });

  it('refuses an empty audience', async () => {
    await expect(sendAnnouncement({type: 'notArrived'})).rejects.toMatchObject({
      reason: 'no_recipients',
    });
  });
});
