import {collections, paths} from '@foyer/domain/model';
import {
  addGuest,
  addTicketedGuest,
  addGuests,
  buildEventDetails,
  createDraftEvent,
  createGuestUser,
  createHost,
  createPublishedEvent,
  createRequestId,
  endEvent,
  readEmails,
  setUpTestBackend,
} from '../../support';
import {createPngBytes, sendUpload} from '../files/fileFixtures';

const DAY_MS = 86_400_000;

const backend = setUpTestBackend({instanceCount: 2});
let host;

beforeEach(async () => {
  host = await createHost(backend);
});

const requestCreation = (user, overrides = {}) =>
  user.call('createEvent', {
    requestId: createRequestId(),
    details: buildEventDetails(overrides),
  });
const requestUpdate = (event, changes, notifyGuests = false) =>
  host.call('updateEvent', {
    eventId: event.id,
    details: {...event, ...changes},
    notifyGuests,
  });

describe('createEvent', () => {
  it('creates a draft with a 10-character slug', async () => {
    const {eventId} = await requestCreation(host);

    expect(await backend.readDocument(paths.event(eventId))).toMatchObject({
      hostId: host.userId,
      publishedAt: null,
      formatVersion: 1,
      slug: expect.stringMatching(/^[A-Za-z0-9]{10}$/),
    });
  });

  it('returns the same event for a repeated request', async () => {
    const input = {requestId: createRequestId(), details: buildEventDetails()};
    const firstResult = await host.call('createEvent', input);

    expect(await host.call('createEvent', input)).toEqual(firstResult);
  });

  it('refuses a guest account', async () => {
    await expect(
      requestCreation(await createGuestUser(backend)),
    ).rejects.toMatchObject({reason: 'host_account_required'});
  });

  it('admits three active events out of five concurrent requests', async () => {
    const results = await Promise.allSettled(
      Array.from({length: 5}, () => requestCreation(host)),
    );

    expect(results.flatMap(result => result.reason?.reason ?? [])).toEqual([
      'event_limit_reached',
      'event_limit_reached',
    ]);
  });

  it('does not count an ended event against the plan', async () => {
    await endEvent(host, await createPublishedEvent(host));
    await requestCreation(host);
    await requestCreation(host);

    await expect(requestCreation(host)).resolves.toHaveProperty('eventId');
  });

  it.each([
    [{title: '  '}, 'details.title'],
    [{title: 'x'.repeat(121)}, 'details.title'],
    [{capacity: 0}, 'details.capacity'],
    [{capacity: 10_001}, 'details.capacity'],
    [{endAt: 1}, 'details.endAt'],
    [{timeZone: 'Mars/Olympus'}, 'details.timeZone'],
  ])('refuses %j and names the field', async (overrides, field) => {
    await expect(requestCreation(host, overrides)).rejects.toMatchObject({
      reason: 'invalid_input',
      details: {field},
    });
  });
});

describe('updateEvent', () => {
  it('refuses a capacity below the headcount, with that number', async () => {
    const event = await createPublishedEvent(host);
    await addGuest(host, event, {partySize: 4});

    await expect(requestUpdate(event, {capacity: 3})).rejects.toMatchObject({
      reason: 'capacity_below_headcount',
      details: {headcount: 4},
    });
  });

  it('refuses an ended event', async () => {
    const event = await createPublishedEvent(host);
    await endEvent(host, event);

    await expect(
      requestUpdate(event, {title: 'Renamed'}),
    ).rejects.toMatchObject({reason: 'event_ended'});
  });

  it('refuses dates that would lock the event at once', async () => {
    const event = await createPublishedEvent(host);

    await expect(
      requestUpdate(event, {
        startAt: Date.now() - 3 * DAY_MS,
        endAt: Date.now() - 2 * DAY_MS,
      }),
    ).rejects.toMatchObject({reason: 'event_in_past'});
  });

  it.each([
    [{venueName: 'City Library'}, true, 1],
    [{venueName: 'City Library'}, false, 0],
    [{title: 'Renamed'}, true, 0],
  ])(
    'with %j and notifyGuests=%s sends %i emails',
    async (changes, notifyGuests, emailCount) => {
      const event = await createPublishedEvent(host);
      const guest = await addGuest(host, event);

      await requestUpdate(event, changes, notifyGuests);

      expect(await readEmails(backend, guest.email)).toHaveLength(emailCount);
    },
  );
});

it('keeps the time of the first publication', async () => {
  const {id: eventId} = await createDraftEvent(host);
  await host.call('publishEvent', {eventId});
  const {publishedAt} = await backend.readDocument(paths.event(eventId));

  await host.call('publishEvent', {eventId});

  expect(publishedAt).toEqual(expect.any(Number));
  expect(await backend.readDocument(paths.event(eventId))).toMatchObject({
    publishedAt,
  });
});

describe('duplicateEvent', () => {
  async function duplicateEvent(event) {
    const {eventId} = await host.call('duplicateEvent', {
      eventId: event.id,
      requestId: createRequestId(),
      title: 'Autumn Seminar',
      startAt: Date.UTC(2090, 0, 1, 9),
    });
    return backend.readDocument(paths.event(eventId));
  }

  it('copies an ended event as a draft with its details, questions and duration', async () => {
    const questions = [
      {
        id: 'meal',
        label: 'Meal',
        type: 'text',
        choices: [],
        isRequired: false,
        scope: 'party',
        isArchived: false,
      },
    ];
    const event = await endEvent(
      host,
      await createPublishedEvent(host, {capacity: 50, questions}),
    );

    expect(await duplicateEvent(event)).toMatchObject({
      title: 'Autumn Seminar',
      capacity: 50,
      questions,
      endAt: Date.UTC(2090, 0, 1, 13),
      publishedAt: null,
    });
  });

  it('copies categories and tables but no guests', async () => {
    const event = await createPublishedEvent(host);
    await addGuests(host, event, [{category: 'Family'}]);
    await addTicketedGuest(host, event);

    const {id} = await duplicateEvent(event);

    expect(
      await backend.readCollection(collections.categories(id)),
    ).toMatchObject([{name: 'Family', eventId: id}]);
    expect(await backend.readCollection(collections.tables(id))).toMatchObject([
      {seats: Array(10).fill(null)},
    ]);
    expect(await backend.readCollection(collections.guests(id))).toEqual([]);
  });

  it('gives the copy a banner that outlives the original', async () => {
    const event = await createPublishedEvent(host);
    await sendUpload(host, event, await createPngBytes());

    const copy = await duplicateEvent(event);
    await host.call('deleteEvent', {
      eventId: event.id,
      confirmationTitle: event.title,
    });

    expect(backend.fileServer.files.has(copy.bannerKey)).toBe(true);
  });
});
