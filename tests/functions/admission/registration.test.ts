import {
  addGuest,
  createDraftEvent,
  createGuestUser,
  createRequestId,
  endEvent,
  registerGuest,
  setUpTestBackend,
} from '../../support';
import {expectConsistentEvent, MEAL_QUESTION, setUpEvent} from './helpers';

const backend = setUpTestBackend({deliversNotifications: false});

const buildRequest = ({slug}) => ({
  slug,
  requestId: createRequestId(),
  name: 'Ana Lee',
  email: 'ana.lee@example.test',
});

describe('registerGuest', () => {
  it('stores a self-registered guest and queues the confirmation', async () => {
    const {event, listEmailTypes} = await setUpEvent(backend);

    const guest = await registerGuest(backend, event, {
      email: ' Ana.Lee@example.test',
      partySize: 2,
      companionNames: ['Rui', 'Beyond the party'],
    });

    expect(guest).toMatchObject({
      email: 'ana.lee@example.test',
      source: 'self',
      replyStatus: 'coming',
      companionNames: ['Rui'],
      ticketCode: null,
      userId: null,
    });
    expect(await listEmailTypes()).toEqual(['registration']);
    await expectConsistentEvent(backend, event.id);
  });

  it('does not return the access token', async () => {
    const {event} = await setUpEvent(backend);

    const result = await backend.call('registerGuest', buildRequest(event));

    expect(Object.keys(result).sort()).toEqual([
      'eventId',
      'guestId',
      'status',
    ]);
  });

  it('keeps one guest for an email given by form, by hand and by CSV', async () => {
    const {host, event, callAsHost, listGuests} = await setUpEvent(backend);
    await registerGuest(backend, event, {email: 'Ana.Lee@example.test'});
    const email = 'ana.lee@example.test ';

    await expect(registerGuest(backend, event, {email})).rejects.toMatchObject({
      reason: 'already_registered',
    });
    await expect(addGuest(host, event, {email})).rejects.toMatchObject({
      reason: 'duplicate_email',
    });
    await callAsHost('importGuests', {
      requestId: createRequestId(),
      rows: [{name: 'Ana', email}],
    });

    expect(await listGuests()).toHaveLength(1);
  });

  it('refuses a party of 3 and accepts a party of 2 with 4 of 6 taken', async () => {
    const {event, readCounters} = await setUpEvent(backend, {capacity: 6});
    await registerGuest(backend, event, {partySize: 4});

    await expect(
      registerGuest(backend, event, {partySize: 3}),
    ).rejects.toMatchObject({reason: 'event_full'});
    await registerGuest(backend, event, {partySize: 2});

    expect(await readCounters()).toMatchObject({guestCount: 2, headcount: 6});
  });

  it('reports the plan limit as event_full to a guest and as guest_limit_reached to the host', async () => {
    const {host, event} = await setUpEvent(
      backend,
      {},
      {guestLimitPerEvent: 1},
    );
    await registerGuest(backend, event);

    await expect(registerGuest(backend, event)).rejects.toMatchObject({
      reason: 'event_full',
    });
    await expect(addGuest(host, event)).rejects.toMatchObject({
      reason: 'guest_limit_reached',
      details: {guestLimit: 1},
    });
  });

  it('registers once when the response is lost and the request repeated', async () => {
    const {event, listEmailTypes} = await setUpEvent(backend, {capacity: 1});
    const request = buildRequest(event);
    backend.dropNextResponse('registerGuest');
    await expect(backend.call('registerGuest', request)).rejects.toBeDefined();

    const result = await backend.call('registerGuest', request);

    expect(result.status).toBe('registered');
    expect(await listEmailTypes()).toEqual(['registration']);
  });

  it('treats a reused request ID with other input as a new request', async () => {
    const {event, listGuestNames} = await setUpEvent(backend);
    const request = buildRequest(event);

    await backend.call('registerGuest', request);
    await backend.call('registerGuest', {
      ...request,
      name: 'Rui Lee',
      email: 'rui@example.test',
    });

    expect(await listGuestNames()).toEqual(['Ana Lee', 'Rui Lee']);
  });

  it('stops only self-registration while registration is closed', async () => {
    const {host, event} = await setUpEvent(backend, {registrationOpen: false});

    await expect(registerGuest(backend, event)).rejects.toMatchObject({
      reason: 'registration_closed',
    });
    expect(await addGuest(host, event)).toMatchObject({source: 'manual'});
  });

  it('refuses a draft, an ended event and an unknown slug', async () => {
    const {host, event} = await setUpEvent(backend);
    await endEvent(host, event);

    await expect(
      registerGuest(backend, await createDraftEvent(host)),
    ).rejects.toMatchObject({reason: 'registration_closed'});
    await expect(registerGuest(backend, event)).rejects.toMatchObject({
      reason: 'registration_closed',
    });
    await expect(
      registerGuest(backend, {slug: 'unknown123'}),
    ).rejects.toMatchObject({reason: 'event_not_found'});
  });

  it('refuses a party above maxPartySize', async () => {
    const {event} = await setUpEvent(backend, {maxPartySize: 2});

    await expect(
      registerGuest(backend, event, {partySize: 3}),
    ).rejects.toMatchObject({reason: 'party_too_large'});
  });

  it('requires an answer from each person to a required question', async () => {
    const {event} = await setUpEvent(backend, {questions: [MEAL_QUESTION]});

    await expect(
      registerGuest(backend, event, {partySize: 2, answers: {meal: ['fish']}}),
    ).rejects.toMatchObject({
      reason: 'invalid_input',
      details: {
        field: 'answers.meal.1',
        message: 'Choose an option for “Meal”',
      },
    });
  });

  it("uses a signed-in caller's email and links the account", async () => {
    const {event} = await setUpEvent(backend);
    const user = await createGuestUser(backend);

    const guest = await registerGuest(user, event, {
      email: 'someone.else@example.test',
    });

    expect(guest).toMatchObject({email: user.email, userId: user.userId});
    await expectConsistentEvent(backend, event.id);
  });

  it('issues the ticket with one email in an open event', async () => {
    const {event, listEmailTypes} = await setUpEvent(backend, {
      seatingMode: 'open',
    });

    const guest = await registerGuest(backend, event);

    expect(guest).toMatchObject({
      ticketCode: expect.stringMatching(/^[0-9a-f]{32}$/),
      seat: null,
    });
    expect(await listEmailTypes()).toEqual(['ticket']);
  });
});

describe('resendGuestLink', () => {
  it('emails a registered address and ignores an unknown one', async () => {
    const {event, listEmailTypes} = await setUpEvent(backend);
    const {email} = await registerGuest(backend, event);

    await backend.call('resendGuestLink', {slug: event.slug, email});
    await backend.call('resendGuestLink', {
      slug: event.slug,
      email: 'unknown@example.test',
    });

    expect(await listEmailTypes()).toEqual(['guestLink', 'registration']);
  });
});
