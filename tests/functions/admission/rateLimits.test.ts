import {DAY_MS} from '@foyer/domain/time';
import {
  addGuest,
  addGuests,
  addTicketedGuest,
  buildEventDetails,
  createGuestUser,
  createPublishedEvent,
  createRequestId,
  registerGuest,
  setUpTestBackend,
} from '../../support';
import {countOutcomes, setUpEvent} from './helpers';

const backend = setUpTestBackend({deliversNotifications: false});

describe('rate limits', () => {
  it('resends a link 3 times a day', async () => {
    const {event} = await setUpEvent(backend);
    const {email} = await registerGuest(backend, event);
    const resendLink = () =>
      backend.call('resendGuestLink', {slug: event.slug, email});

    expect(await countOutcomes(Array.from({length: 5}, resendLink))).toEqual({
      accepted: 3,
      rate_limited: 2,
    });

    backend.clock.advance(DAY_MS);
    expect(await resendLink()).toBeNull();
  });

  it('resends a ticket 5 times a day', async () => {
    const {host, event, callAsHost} = await setUpEvent(backend);
    const {id: guestId} = await addTicketedGuest(host, event);

    const outcomes = await countOutcomes(
      Array.from({length: 6}, () => callAsHost('resendTicket', {guestId})),
    );

    expect(outcomes).toEqual({accepted: 5, rate_limited: 1});
  });

  it('sends 10 announcements a day', async () => {
    const {host, event, callAsHost} = await setUpEvent(backend);
    await addGuest(host, event);

    const outcomes = await countOutcomes(
      Array.from({length: 11}, () =>
        callAsHost('sendAnnouncement', {
          requestId: createRequestId(),
          audience: {type: 'everyone'},
          body: 'Doors open at six.',
        }),
      ),
    );

    expect(outcomes).toEqual({accepted: 10, rate_limited: 1});
  });

  it('sends 5 change notices a day', async () => {
    const {host, event, callAsHost} = await setUpEvent(backend);
    await addGuest(host, event);

    const outcomes = await countOutcomes(
      Array.from({length: 6}, (_, index) =>
        callAsHost('updateEvent', {
          details: buildEventDetails({venueName: `Room ${index}`}),
          notifyGuests: true,
        }),
      ),
    );

    expect(outcomes).toEqual({accepted: 5, rate_limited: 1});
  });

  it.each(['host', 'guest'])(
    'accepts 60 messages an hour from a %s in one thread',
    async role => {
      const {host, event, eventId} = await setUpEvent(backend);
      const user = await createGuestUser(backend);
      const {id: guestId} = await registerGuest(user, event);
      const sender = role === 'host' ? host : user;

      const outcomes = await countOutcomes(
        Array.from({length: 61}, () =>
          sender.call('sendMessage', {
            eventId,
            guestId,
            role,
            requestId: createRequestId(),
            body: 'Hello',
          }),
        ),
      );

      expect(outcomes).toEqual({accepted: 60, rate_limited: 1});
    },
  );

  it('limits the addresses that a host enters, across events and deletions', async () => {
    const {host, event, callAsHost} = await setUpEvent(
      backend,
      {},
      {guestLimitPerEvent: 2},
    );
    for (let round = 0; round < 4; round++) {
      const guests = await addGuests(host, event, 2);
      await callAsHost('deleteGuests', {guestIds: guests.map(({id}) => id)});
    }

    await expect(
      addGuest(host, await createPublishedEvent(host)),
    ).rejects.toMatchObject({reason: 'daily_address_limit_reached'});
  });

  it('limits the email that a host can cause through the public form', async () => {
    const {event, callAsHost} = await setUpEvent(
      backend,
      {},
      {guestLimitPerEvent: 1},
    );
    for (let round = 0; round < 20; round++) {
      const {id} = await registerGuest(backend, event);
      await callAsHost('deleteGuests', {guestIds: [id]});
    }

    await expect(registerGuest(backend, event)).rejects.toMatchObject({
      reason: 'daily_email_limit_reached',
    });
  });

  it('limits the waitlist to the guest limit of the plan', async () => {
    const {event} = await setUpEvent(
      backend,
      {capacity: 1, waitlistEnabled: true},
      {guestLimitPerEvent: 2},
    );

    const outcomes = await countOutcomes(
      Array.from({length: 5}, () =>
        registerGuest(backend, event, {joinWaitlist: true}),
      ),
    );

    expect(outcomes).toEqual({accepted: 3, event_full: 2});
  });
});
