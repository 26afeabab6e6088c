import {collections, paths} from '@foyer/domain/model';
import {MINUTE_MS} from '@foyer/domain/time';
import {createDoorEvent} from '../../door/doorFixtures';
import {createRequestId, endEvent, setUpTestBackend} from '../../support';

const backend = setUpTestBackend({deliversNotifications: false});

async function createReminderEvent(rowsOrCount) {
  const {host, event, guests} = await createDoorEvent(backend, rowsOrCount);
  const sendReminders = (recipients = guests, requestId = createRequestId()) =>
    host.call('sendArrivalReminders', {
      requestId,
      eventId: event.id,
      guestIds: recipients.map(guest => guest.id),
    });
  async function readRemindedIds() {
    const notifications = await backend.readCollection(
      collections.notifications(),
    );
    return notifications
      .filter(({eventId, type}) => eventId === event.id && type === 'reminder')
      .map(({guestId}) => guestId);
  }
  return {host, event, guests, sendReminders, readRemindedIds};
}

it('reminds only listed guests who have not arrived and can be reached', async () => {
  const {event, guests, sendReminders, readRemindedIds} =
    await createReminderEvent([
      {},
      {},
      {email: null, phone: '07700900123'},
      {},
    ]);
  await backend.firestore
    .doc(paths.guest(event.id, guests[1].id))
    .update({checkedInAt: Date.now()});

  expect(
    await sendReminders([...guests.slice(0, 3), guests[0], {id: 'deleted'}]),
  ).toEqual({recipientCount: 1});
  expect(await readRemindedIds()).toEqual([guests[0].id]);
});

it('answers a repeated request without sending again', async () => {
  const {guests, sendReminders, readRemindedIds} = await createReminderEvent(2);
  const requestId = createRequestId();

  const results = await Promise.all([
    sendReminders(guests, requestId),
    sendReminders(guests, requestId),
  ]);

  expect(results).toEqual([{recipientCount: 2}, {recipientCount: 2}]);
  expect(await readRemindedIds()).toHaveLength(2);
});

it('skips a guest who was reminded in the last 15 minutes', async () => {
  const {guests, sendReminders} = await createReminderEvent(3);
  await sendReminders([guests[0]]);

  expect(await sendReminders()).toEqual({recipientCount: 2});
  await expect(sendReminders()).rejects.toMatchObject({
    reason: 'already_reminded',
  });
});

it('refuses a sixth reminder to all in one day', async () => {
  const {sendReminders} = await createReminderEvent(2);
  for (let count = 0; count < 5; count++) {
    await sendReminders();
    backend.clock.advance(15 * MINUTE_MS);
  }

  await expect(sendReminders()).rejects.toMatchObject({reason: 'rate_limited'});
});

it('refuses when nobody can be reached', async () => {
  const {sendReminders} = await createReminderEvent([
    {email: null, phone: '07700900123'},
  ]);

  await expect(sendReminders()).rejects.toMatchObject({
    reason: 'no_recipients',
  });
});

it('refuses after the event has ended', async () => {
  const {host, event, sendReminders} = await createReminderEvent(1);
  await endEvent(host, event);

  await expect(sendReminders()).rejects.toMatchObject({reason: 'event_ended'});
});
