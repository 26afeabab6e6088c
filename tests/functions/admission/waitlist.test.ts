import {paths} from '@foyer/domain/model';
import {
  buildEventDetails,
  createGuestUser,
  registerGuest,
  setUpTestBackend,
} from '../../support';
import {expectConsistentEvent, setUpEvent} from './helpers';

const backend = setUpTestBackend({deliversNotifications: false});

/** Fills an event of `capacity` with Zoe's party, then puts one party per entry on the waitlist. */
async function setUpFullEvent(capacity, partySizesByName) {
  const context = await setUpEvent(backend, {capacity, waitlistEnabled: true});
  const admittedGuest = await registerGuest(backend, context.event, {
    name: 'Zoe',
    partySize: capacity,
  });
  const entries = [];
  for (const [name, partySize] of Object.entries(partySizesByName)) {
    entries.push(
      await registerGuest(backend, context.event, {
        name,
        partySize,
        joinWaitlist: true,
      }),
    );
  }
  return {...context, admittedGuest, entries};
}

describe('waitlist', () => {
  it('admits the earliest after a cancellation, then the second after capacity rises', async () => {
    const {event, admittedGuest, callAsHost, listGuestNames} =
      await setUpFullEvent(1, {First: 1, Second: 1, Third: 1});

    await callAsHost('setReply', {
      guestId: admittedGuest.id,
      replyStatus: 'notComing',
    });
    expect(await listGuestNames()).toEqual(['First', 'Zoe']);

    await callAsHost('updateEvent', {
      details: buildEventDetails({...event, capacity: 2}),
    });
    expect(await listGuestNames()).toEqual(['First', 'Second', 'Zoe']);
    await expectConsistentEvent(backend, event.id);
  });

  it('skips a party that does not fit and admits as many as do', async () => {
    const {admittedGuest, callAsHost, listGuestNames} = await setUpFullEvent(
      4,
      {Large: 3, Small: 1, Later: 1, Last: 1},
    );

    await callAsHost('updateGuest', {
      guestId: admittedGuest.id,
      details: {partySize: 2},
    });

    expect(await listGuestNames()).toEqual(['Later', 'Small', 'Zoe']);
  });

  it('emails an admitted party and keeps its link', async () => {
    const {admittedGuest, entries, callAsHost, readGuest, listEmailTypes} =
      await setUpFullEvent(1, {First: 1});

    await callAsHost('deleteGuests', {guestIds: [admittedGuest.id]});

    expect(await readGuest(entries[0])).toMatchObject({
      accessToken: entries[0].accessToken,
    });
    expect(await listEmailTypes(entries[0])).toEqual([
      'registration',
      'waitlist',
    ]);
  });

  it('offers the waitlist without joining it unasked', async () => {
    const {event} = await setUpFullEvent(1, {});

    await expect(registerGuest(backend, event)).rejects.toMatchObject({
      reason: 'event_full',
      details: {state: 'waitlist'},
    });
  });

  it('refuses to join while the waitlist is off', async () => {
    const {event, callAsHost} = await setUpFullEvent(1, {});
    await callAsHost('updateEventOptions', {waitlistEnabled: false});

    await expect(
      registerGuest(backend, event, {joinWaitlist: true}),
    ).rejects.toMatchObject({reason: 'event_full'});
  });

  it('admits beyond capacity only when the host raises it', async () => {
    const {entries, callAsHost, readEvent, listGuestNames} =
      await setUpFullEvent(2, {First: 1, Second: 3});
    const guestId = entries[1].id;

    await expect(
      callAsHost('admitWaitingParty', {guestId}),
    ).rejects.toMatchObject({reason: 'event_full'});
    await callAsHost('admitWaitingParty', {guestId, raiseCapacity: true});

    expect(await readEvent()).toMatchObject({capacity: 5});
    expect(await listGuestNames()).toEqual(['Second', 'Zoe']);
  });

  it('raises the capacity once for a repeated walk-in, and admits no waiting party', async () => {
    const {callAsHost, readEvent, listGuestNames} = await setUpFullEvent(2, {
      Ana: 1,
    });
    const walkIn = {
      requestId: 'walkIn',
      source: 'walkIn',
      details: {name: 'Omar', partySize: 2},
      raiseCapacity: true,
    };

    await callAsHost('addGuest', walkIn);
    await callAsHost('addGuest', walkIn);

    expect((await readEvent()).capacity).toBe(4);
    expect(await listGuestNames()).toEqual(['Omar', 'Zoe']);
  });

  it('lets a waiting guest leave, which frees the email and the account link', async () => {
    const {event, eventId} = await setUpFullEvent(1, {});
    const user = await createGuestUser(backend);
    const entry = await registerGuest(user, event, {joinWaitlist: true});

    await user.call('leaveWaitlist', {eventId, guestId: entry.id});

    expect(
      await backend.readDocument(paths.guestAccount(eventId, user.userId)),
    ).toBeNull();
    await expectConsistentEvent(backend, eventId);
  });
});
