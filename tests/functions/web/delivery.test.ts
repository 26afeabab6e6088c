import {collections, paths} from '@foyer/domain/model';
import {HOUR_MS} from '@foyer/domain/time';
import {createInAppPushSender} from '../../../functions/src/notifications/inAppPushSender';
import {
  addGuests,
  addTicketedGuest,
  createGuestUser,
  createHost,
  createPublishedEvent,
  createRequestId,
  createUniqueEmail,
  readEmails,
  registerGuest,
  setUpTestBackend,
} from '../../support';

const backend = setUpTestBackend({deliversNotifications: false});

afterEach(() => backend.outbox.flush());

async function createEvent() {
  const host = await createHost(backend);
  return {host, event: await createPublishedEvent(host)};
}

/** One trigger attempt for each outbox entry, without redelivery. */
async function runTriggers() {
  const entries = await backend.readCollection(collections.outbox());
  const results = await Promise.allSettled(
    entries.map(({id}) => backend.outbox.runTrigger(id)),
  );
  return results.map(({status}) => status);
}

async function readNotifications(filter) {
  const notifications = await backend.readCollection(
    collections.notifications(),
  );
  return notifications.filter(notification =>
    Object.entries(filter).every(([key, value]) => notification[key] === value),
  );
}

const readEmailStatus = async ({eventId, id}) =>
  (await backend.readDocument(paths.guest(eventId, id))).lastEmailStatus;
const updateProfile = ({userId}, fields) =>
  backend.firestore.doc(paths.user(userId)).update(fields);
const listPushes = ({userId}) =>
  backend.pushSender.messages.filter(message => message.userId === userId);

describe('email', () => {
  it('loses nothing in an SMTP outage', async () => {
    const {event} = await createEvent();
    backend.inbox.setAvailable(false);
    const guest = await registerGuest(backend, event);

    expect(await runTriggers()).toEqual(['rejected']);
    expect(await readEmailStatus(guest)).toBe('queued');

    backend.inbox.setAvailable(true);
    expect(await readEmails(backend, guest.email)).toHaveLength(1);
    expect(await readEmailStatus(guest)).toBe('sent');
  });

  it('sends once for simultaneous and repeated triggers', async () => {
    const {event} = await createEvent();
    const guest = await registerGuest(backend, event);

    await Promise.all([runTriggers(), runTriggers(), backend.outbox.flush()]);
    await backend.outbox.redeliverAll();

    expect(await readEmails(backend, guest.email)).toHaveLength(1);
  });

  it('repeats only the unsent part of an outbox entry', async () => {
    const {host, event} = await createEvent();
    const guest = await registerGuest(backend, event);
    backend.inbox.setAvailable(false);
    await runTriggers();
    backend.inbox.setAvailable(true);

    expect(await readEmails(backend, guest.email)).toHaveLength(1);
    expect(listPushes(host)).toHaveLength(1);
  });

  it('takes over from a crashed sender once its lease has expired', async () => {
    const {event} = await createEvent();
    const guest = await registerGuest(backend, event);
    const [{id}] = await readNotifications({
      guestId: guest.id,
      channel: 'email',
    });
    await backend.firestore
      .doc(paths.notification(id))
      .update({leaseExpiresAt: Date.now() + HOUR_MS});

    expect(await runTriggers()).toEqual(['rejected']);
    backend.clock.advance(HOUR_MS);
    expect(await readEmails(backend, guest.email)).toHaveLength(1);
  });

  it('records an SMTP 5xx as failed, without a retry', async () => {
    const {event} = await createEvent();
    const guest = await registerGuest(backend, event);
    backend.inbox.rejectedAddresses.add(guest.email);

    expect(await runTriggers()).toEqual(['fulfilled']);
    expect(await readEmailStatus(guest)).toBe('failed');
  });

  it('gives up after 23 hours', async () => {
    const {event} = await createEvent();
    const guest = await registerGuest(backend, event);
    backend.clock.advance(23 * HOUR_MS + 1000);

    expect(await readEmails(backend, guest.email)).toEqual([]);
    expect(await readEmailStatus(guest)).toBe('failed');
  });

  it('uses the address as it is at send time', async () => {
    const {host, event} = await createEvent();
    const guest = await registerGuest(backend, event);
    const email = createUniqueEmail();
    await host.call('updateGuest', {
      eventId: event.id,
      guestId: guest.id,
      details: {email},
    });

    expect(await readEmails(backend, guest.email)).toEqual([]);
    expect(
      (await readEmails(backend, email)).map(({subject}) => subject),
    ).toContain('You’re registered for Spring Seminar');
  });

  it('sends no ticket to a guest who was deleted meanwhile', async () => {
    const {host, event} = await createEvent();
    const guest = await addTicketedGuest(host, event);
    await host.call('deleteGuests', {eventId: event.id, guestIds: [guest.id]});

    expect(await readEmails(backend, guest.email)).toEqual([]);
  });

  it('delivers more invitations than one outbox entry holds', async () => {
    const {host, event} = await createEvent();
    const guests = await addGuests(host, event, 120);
    await host.call('sendInvitations', {eventId: event.id});
    const emailCount = backend.inbox.emails.length;

    await backend.outbox.flush();

    expect(
      backend.inbox.emails
        .slice(emailCount)
        .map(({to}) => to)
        .sort(),
    ).toEqual(guests.map(({email}) => email).sort());
    expect(await backend.readCollection(collections.outbox())).toEqual([]);
  });
});

describe('push', () => {
  async function createThread() {
    const {host, event} = await createEvent();
    const user = await createGuestUser(backend);
    const guest = await registerGuest(user, event);
    await backend.outbox.flush();
    const sendMessage = (sender, role) =>
      sender.call('sendMessage', {
        eventId: event.id,
        guestId: guest.id,
        role,
        requestId: createRequestId(),
        body: 'Hello',
      });
    const readMessageEmails = async ({email}) =>
      (await readEmails(backend, email)).filter(({text}) =>
        text.includes('> Hello'),
      );
    return {host, user, guest, sendMessage, readMessageEmails};
  }

  it('accompanies a confirmation email', async () => {
    const {user} = await createThread();

    expect(listPushes(user)).toMatchObject([
      {title: 'You’re registered for Spring Seminar'},
    ]);
    expect(await readEmails(backend, user.email)).toHaveLength(1);
  });

  it('replaces the email for a message', async () => {
    const {host, user, sendMessage, readMessageEmails} = await createThread();
    await sendMessage(host, 'host');

    expect(await readMessageEmails(user)).toEqual([]);
    expect(listPushes(user).at(-1).body).toBe('Hello');
  });

  it('is marked failed and falls back to email when it is switched off', async () => {
    const {host, user, guest, sendMessage, readMessageEmails} =
      await createThread();
    await updateProfile(user, {pushEnabled: false});
    await sendMessage(host, 'host');

    expect(await readMessageEmails(user)).toHaveLength(1);
    expect(
      await readNotifications({
        guestId: guest.id,
        type: 'message',
        channel: 'push',
      }),
    ).toMatchObject([{status: 'failed'}]);
  });

  it('falls back to one email for the host when push and SMTP fail together', async () => {
    const {host, user, sendMessage, readMessageEmails} = await createThread();
    backend.pushSender.setAvailable(false);
    backend.inbox.setAvailable(false);
    await sendMessage(user, 'guest');
    await runTriggers();
    backend.inbox.setAvailable(true);

    expect(await readMessageEmails(host)).toHaveLength(1);
  });

  it('does not fall back when message emails are switched off', async () => {
    const {host, user, sendMessage, readMessageEmails} = await createThread();
    await updateProfile(user, {
      pushEnabled: false,
      messageEmailsEnabled: false,
    });
    await sendMessage(host, 'host');

    expect(await readMessageEmails(user)).toEqual([]);
  });

  it('sends the host nothing when registration alerts are switched off', async () => {
    const {host, event} = await createEvent();
    await updateProfile(host, {registrationAlertsEnabled: false});
    await registerGuest(backend, event);

    expect(await readEmails(backend, host.email)).toEqual([]);
    expect(listPushes(host)).toEqual([]);
  });
});

describe('the in-app push sender', () => {
  async function queuePush() {
    const {host, event} = await createEvent();
    await registerGuest(backend, event);
    const [{id}] = await readNotifications({userId: host.userId});
    return {
      id,
      send: timeoutMs =>
        createInAppPushSender(backend.firestore, timeoutMs).send(
          host.userId,
          'Title',
          'Body',
          {notificationId: id},
        ),
    };
  }

  it('reports sent once the app acknowledges', async () => {
    const {id, send} = await queuePush();

    const result = send(60_000);
    await backend.firestore
      .doc(paths.notification(id))
      .update({deliveredAt: Date.now()});

    expect(await result).toBe('sent');
  });

  it('reports failed when no app acknowledges', async () => {
    const {send} = await queuePush();

    expect(await send(200)).toBe('failed');
  });
});
