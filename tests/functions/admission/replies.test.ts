import {paths} from '@foyer/domain/model';
import {
  addGuest,
  addGuests,
  addTable,
  createDraftEvent,
  createGuestUser,
  registerGuest,
  seatGuest,
  setUpTestBackend,
} from '../../support';
import {expectConsistentEvent, MEAL_QUESTION, setUpEvent} from './helpers';

const backend = setUpTestBackend({deliversNotifications: false});

/** An imported party of 2 whose page a guest account has linked. */
async function setUpInvitedGuest(eventFields = {}) {
  const context = await setUpEvent(backend, eventFields);
  const [guest] = await addGuests(context.host, context.event, [
    {partySize: 2, companionNames: ['Rui']},
  ]);
  const user = await createGuestUser(backend);
  await user.call('linkGuestPage', {accessToken: guest.accessToken});
  const sendReply = (replyStatus, input = {}) =>
    user.call('setReply', {
      eventId: guest.eventId,
      guestId: guest.id,
      replyStatus,
      ...input,
    });
  return {...context, guest, sendReply};
}

describe('setReply', () => {
  it('confirms with a smaller party and its answers', async () => {
    const {eventId, guest, sendReply, readGuest, listEmailTypes} =
      await setUpInvitedGuest({questions: [MEAL_QUESTION]});

    await sendReply('coming', {
      partySize: 1,
      answers: {meal: ['fish', 'beef']},
    });

    expect(await readGuest(guest)).toMatchObject({
      replyStatus: 'coming',
      partySize: 1,
      companionNames: [],
      answers: {meal: ['fish']},
    });
    expect(await listEmailTypes()).toEqual(['registration']);
    await expectConsistentEvent(backend, eventId);
  });

  it('requires the answers of a guest but not of the host', async () => {
    const {guest, sendReply, callAsHost, readGuest} = await setUpInvitedGuest({
      questions: [MEAL_QUESTION],
    });

    await expect(sendReply('coming')).rejects.toMatchObject({
      reason: 'invalid_input',
    });
    await callAsHost('setReply', {guestId: guest.id, replyStatus: 'coming'});

    expect(await readGuest(guest)).toMatchObject({replyStatus: 'coming'});
  });

  it('does not let a guest enlarge the party', async () => {
    const {sendReply} = await setUpInvitedGuest();

    await expect(sendReply('coming', {partySize: 3})).rejects.toMatchObject({
      reason: 'party_too_large',
    });
  });

  it('keeps a cancelled guest listed without seat, ticket or capacity, and tells the host', async () => {
    const {host, event, guest, sendReply, readGuest, readCounters} =
      await setUpInvitedGuest({questions: [MEAL_QUESTION]});
    await seatGuest(host, guest, await addTable(host, event));

    await sendReply('notComing');

    const notifications = await backend.firestore
      .collection('notifications')
      .where('userId', '==', host.userId)
      .get();
    expect(await readGuest(guest)).toMatchObject({
      replyStatus: 'notComing',
      ticketCode: null,
      seat: null,
    });
    expect(await readCounters()).toMatchObject({
      guestCount: 1,
      headcount: 0,
      seatedGuestCount: 0,
    });
    expect(
      notifications.docs.map(notification => notification.get('title')),
    ).toEqual(['Guest 1 +1 can’t come']);
  });

  it('lets a cancelled guest return only if there is room', async () => {
    const {event, sendReply, readCounters} = await setUpInvitedGuest({
      capacity: 2,
    });
    await sendReply('notComing');
    await registerGuest(backend, event);

    await expect(sendReply('coming')).rejects.toMatchObject({
      reason: 'event_full',
    });
    await sendReply('coming', {partySize: 1});

    expect(await readCounters()).toMatchObject({
      headcount: 2,
      notComingCount: 0,
    });
  });

  it('issues a new code to a guest who returns to an open event', async () => {
    const {guest, sendReply, readGuest} = await setUpInvitedGuest({
      seatingMode: 'open',
    });

    await sendReply('notComing');
    await sendReply('coming');

    expect([null, guest.ticketCode]).not.toContain(
      (await readGuest(guest)).ticketCode,
    );
  });

  it('refuses to cancel a party that is checked in', async () => {
    const {eventId, guest, sendReply} = await setUpInvitedGuest();
    await backend.firestore
      .doc(paths.guest(eventId, guest.id))
      .update({checkedInAt: 1});

    await expect(sendReply('notComing')).rejects.toMatchObject({
      reason: 'guest_checked_in',
    });
  });
});

describe('invitations', () => {
  it('invites each added guest with an email once', async () => {
    const {host, event, callAsHost} = await setUpEvent(backend);
    await addGuests(host, event, [{}, {}, {email: null}]);
    await registerGuest(backend, event);

    expect(await callAsHost('sendInvitations')).toEqual({sentCount: 2});
    expect(await callAsHost('sendInvitations')).toEqual({sentCount: 0});
  });

  it('refuses to invite to a draft', async () => {
    const {host} = await setUpEvent(backend);
    const {id: eventId} = await createDraftEvent(host);

    await expect(host.call('sendInvitations', {eventId})).rejects.toMatchObject(
      {reason: 'event_not_published'},
    );
  });

  it('reminds only invited guests without a reply, once a day', async () => {
    const {host, event, callAsHost} = await setUpEvent(backend);
    const [repliedGuest] = await addGuests(host, event, 2);
    await callAsHost('sendInvitations');
    await callAsHost('setReply', {
      guestId: repliedGuest.id,
      replyStatus: 'coming',
    });
    await addGuest(host, event);

    expect(await callAsHost('sendReplyReminders')).toEqual({sentCount: 1});
    await expect(callAsHost('sendReplyReminders')).rejects.toMatchObject({
      reason: 'reply_reminder_already_sent',
    });
  });
});
