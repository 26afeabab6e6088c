import {
  addGuest,
  createRequestId,
  registerGuest,
  setUpTestBackend,
} from '../../support';
import {countOutcomes, expectConsistentEvent, setUpEvent} from './helpers';

const backend = setUpTestBackend({
  instanceCount: 3,
  deliversNotifications: false,
});

const repeatRequest = (count, sendRequest) =>
  Array.from({length: count}, (_, index) => sendRequest(index));

describe('simultaneous requests to three instances', () => {
  it('admits 5 of 20 registrations at capacity 5, with 5 emails', async () => {
    const {event} = await setUpEvent(backend, {capacity: 5});

    const outcomes = await countOutcomes(
      repeatRequest(20, index =>
        registerGuest(backend, event, {email: `rush${index}@example.test`}),
      ),
    );
    await backend.outbox.flush();

    expect(outcomes).toEqual({accepted: 5, event_full: 15});
    expect(
      backend.inbox.emails.filter(({to}) => to.startsWith('rush')),
    ).toHaveLength(5);
    await expectConsistentEvent(backend, event.id);
  });

  it('accepts one of 12 registrations of the same email', async () => {
    const {event} = await setUpEvent(backend);

    const outcomes = await countOutcomes(
      repeatRequest(12, () =>
        registerGuest(backend, event, {email: 'ana@example.test'}),
      ),
    );

    expect(outcomes).toEqual({accepted: 1, already_registered: 11});
  });

  it('registers a double submit once', async () => {
    const {event, listEmailTypes} = await setUpEvent(backend);
    const request = {requestId: createRequestId(), email: 'ana@example.test'};

    const outcomes = await countOutcomes(
      repeatRequest(6, () => registerGuest(backend, event, request)),
    );

    expect(outcomes).toEqual({accepted: 6});
    expect(await listEmailTypes()).toEqual(['registration']);
  });

  it('holds the plan limit', async () => {
    const {host, event} = await setUpEvent(
      backend,
      {},
      {guestLimitPerEvent: 4},
    );

    const outcomes = await countOutcomes(
      repeatRequest(12, () => addGuest(host, event)),
    );

    expect(outcomes).toEqual({accepted: 4, guest_limit_reached: 8});
  });

  it('gives each cancelled place to one waiting party', async () => {
    const {event, callAsHost, readCounters} = await setUpEvent(backend, {
      capacity: 10,
      waitlistEnabled: true,
    });
    const guests = await Promise.all(
      repeatRequest(10, () => registerGuest(backend, event)),
    );

    const outcomes = await countOutcomes([
      ...repeatRequest(15, () =>
        registerGuest(backend, event, {joinWaitlist: true}),
      ),
      ...guests.map(({id}) =>
        callAsHost('setReply', {guestId: id, replyStatus: 'notComing'}),
      ),
    ]);

    expect(outcomes).toEqual({accepted: 25});
    expect(await readCounters()).toMatchObject({
      headcount: 10,
      notComingCount: 10,
      waitlistCount: 5,
    });
    await expectConsistentEvent(backend, event.id);
  });

  it('accepts 300 guests from one network address on the basic plan', async () => {
    const {event} = await setUpEvent(backend);

    const outcomes = await countOutcomes(
      repeatRequest(300, () => registerGuest(backend, event)),
    );

    expect(outcomes).toEqual({accepted: 300});
    await expectConsistentEvent(backend, event.id);
  });
});
