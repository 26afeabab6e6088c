import {HOUR_MS} from '@foyer/domain/time';
import {
  addGuests,
  addTable,
  createGuestUser,
  createRequestId,
  registerGuest,
  seatGuest,
  setUpTestBackend,
} from '../../support';
import {countOutcomes, setUpEvent} from '../admission/helpers';

const backend = setUpTestBackend({deliversNotifications: false});

const sendHostMessage = (callAsHost, guest) =>
  callAsHost('sendMessage', {
    guestId: guest.id,
    role: 'host',
    requestId: createRequestId(),
    body: 'Hello',
  });

it('still registers and seats guests once the host’s messages have used up their quota', async () => {
  const {host, event, callAsHost} = await setUpEvent(
    backend,
    {},
    {guestLimitPerEvent: 2},
  );
  const [firstGuest] = await addGuests(host, event, 1);
  expect(
    await countOutcomes(
      Array.from({length: 41}, () => sendHostMessage(callAsHost, firstGuest)),
    ),
  ).toEqual({accepted: 40, daily_email_limit_reached: 1});

  const guest = await seatGuest(
    host,
    await registerGuest(backend, event),
    await addTable(host, event),
  );

  expect(guest.ticketCode).toHaveLength(32);
});

it('counts a ticket once for a guest who also gets its push', async () => {
  const {event, callAsHost} = await setUpEvent(
    backend,
    {seatingMode: 'open'},
    {guestLimitPerEvent: 1},
  );
  const user = await createGuestUser(backend);
  for (let round = 0; round < 19; round++) {
    await callAsHost('deleteGuests', {
      guestIds: [(await registerGuest(user, event)).id],
    });
  }

  expect((await registerGuest(user, event)).replyStatus).toBe('coming');
});

it('lets an address join a waitlist 3 times a day', async () => {
  const {event, eventId} = await setUpEvent(backend, {
    capacity: 1,
    waitlistEnabled: true,
  });
  await registerGuest(backend, event);
  const user = await createGuestUser(backend);
  const joinWaitlist = () => registerGuest(user, event, {joinWaitlist: true});
  for (let round = 0; round < 3; round++) {
    await user.call('leaveWaitlist', {
      eventId,
      guestId: (await joinWaitlist()).id,
    });
  }

  await expect(joinWaitlist()).rejects.toMatchObject({reason: 'rate_limited'});
});

it('accepts 10 replies a day from a guest', async () => {
  const {event, eventId} = await setUpEvent(backend);
  const user = await createGuestUser(backend);
  const {id: guestId} = await registerGuest(user, event);
  const sendReply = () =>
    user.call('setReply', {eventId, guestId, replyStatus: 'coming'});
  await Promise.all(Array.from({length: 10}, sendReply));

  backend.clock.advance(2 * HOUR_MS);

  await expect(sendReply()).rejects.toMatchObject({reason: 'rate_limited'});
});

it('fits one day of a 300-guest wedding in the Basic plan', async () => {
  const {host, event, callAsHost, listEmailTypes} = await setUpEvent(backend, {
    seatingMode: 'open',
  });
  const guests = await addGuests(host, event, 300);
  await callAsHost('sendInvitations');
  await callAsHost('sendReplyReminders');
  await Promise.all(
    guests.map(({id}) =>
      callAsHost('setReply', {guestId: id, replyStatus: 'coming'}),
    ),
  );
  for (const body of ['Parking', 'Dress code', 'Shuttle']) {
    await callAsHost('sendAnnouncement', {
      requestId: createRequestId(),
      audience: {type: 'everyone'},
      body,
    });
  }
  await callAsHost('sendArrivalReminders', {
    requestId: createRequestId(),
    guestIds: guests.map(({id}) => id),
  });

  expect(await listEmailTypes()).toHaveLength(2100);
}, 120_000);
