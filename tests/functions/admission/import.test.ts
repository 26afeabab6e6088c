import {collections} from '@foyer/domain/model';
import {addGuests, createRequestId, setUpTestBackend} from '../../support';
import {expectConsistentEvent, setUpEvent} from './helpers';

const backend = setUpTestBackend({deliversNotifications: false});

const ROWS = [
  {name: 'Chen Wei', email: 'chen@example.test', category: 'Family'},
  {name: 'Mei Chen', email: 'CHEN@example.test', category: 'Choir'},
  {name: 'Omar Haddad', phone: '07700 900123', category: 'family'},
];

const buildRequest = (overrides = {}) => ({
  requestId: createRequestId(),
  rows: ROWS,
  createCategories: true,
  ...overrides,
});
const listCategoryNames = async eventId =>
  (await backend.readCollection(collections.categories(eventId))).map(
    ({name}) => name,
  );

describe('importGuests', () => {
  it('adds rows, reports a repeated email with its guest and emails nobody', async () => {
    const {eventId, callAsHost, listEmailTypes} = await setUpEvent(backend);

    const result = await callAsHost('importGuests', buildRequest());

    expect(result).toMatchObject({
      addedCount: 2,
      createdCategoryCount: 1,
      skippedRows: [{rowIndex: 1, reason: 'repeated_row'}],
    });
    expect(result.guestIds[1]).toBe(result.guestIds[0]);
    expect(await listCategoryNames(eventId)).toEqual(['Family']);
    expect(await listEmailTypes()).toEqual([]);
    await expectConsistentEvent(backend, eventId);
  });

  it('creates no category without confirmation', async () => {
    const {eventId, callAsHost} = await setUpEvent(backend);

    await callAsHost('importGuests', buildRequest({createCategories: false}));

    expect(await listCategoryNames(eventId)).toEqual([]);
  });

  it('reports the same counts when a request is delivered twice', async () => {
    const {callAsHost, listGuests} = await setUpEvent(backend);
    const request = buildRequest();
    await callAsHost('importGuests', request);

    expect(await callAsHost('importGuests', request)).toMatchObject({
      addedCount: 2,
      createdCategoryCount: 1,
    });
    expect(await listGuests()).toHaveLength(2);
  });

  it('adds nobody when the same file is imported again', async () => {
    const {callAsHost} = await setUpEvent(backend);
    await callAsHost('importGuests', buildRequest());

    expect(await callAsHost('importGuests', buildRequest())).toMatchObject({
      addedCount: 0,
      createdCategoryCount: 0,
    });
  });

  it('skips the rows beyond capacity', async () => {
    const {callAsHost} = await setUpEvent(backend, {capacity: 1});

    const {skippedRows} = await callAsHost('importGuests', buildRequest());

    expect(skippedRows).toContainEqual({rowIndex: 2, reason: 'event_full'});
  });

  it('accepts a row without contact details only on request', async () => {
    const {callAsHost} = await setUpEvent(backend);
    const rows = [{name: 'Lena Fischer'}];

    await expect(
      callAsHost('importGuests', buildRequest({rows})),
    ).rejects.toMatchObject({reason: 'invalid_input'});
    expect(
      await callAsHost(
        'importGuests',
        buildRequest({rows, allowMissingContact: true}),
      ),
    ).toMatchObject({addedCount: 1});
  });

  it('commits 2,000 rows', async () => {
    const {host, event, readCounters} = await setUpEvent(
      backend,
      {},
      {guestLimitPerEvent: 2000},
    );

    await addGuests(host, event, 2000);

    expect(await readCounters()).toMatchObject({
      guestCount: 2000,
      headcount: 2000,
    });
  });
});

describe('addToParties', () => {
  it('adds a companion once, after the unnamed ones', async () => {
    const {host, event, callAsHost, readGuest} = await setUpEvent(backend);
    const [guest] = await addGuests(host, event, [{partySize: 2}]);
    const additions = [{guestId: guest.id, name: 'Mei Chen'}];

    await callAsHost('addToParties', {additions});
    await callAsHost('addToParties', {additions});

    expect(await readGuest(guest)).toMatchObject({
      partySize: 3,
      companionNames: ['', 'Mei Chen'],
    });
    await expectConsistentEvent(backend, event.id);
  });

  it('reports an addition beyond capacity and keeps the others', async () => {
    const {host, event, callAsHost} = await setUpEvent(backend, {capacity: 2});
    const [{id: guestId}] = await addGuests(host, event, 1);

    const result = await callAsHost('addToParties', {
      additions: [
        {guestId, name: 'Mei'},
        {guestId, name: 'Bo'},
      ],
    });

    expect(result).toEqual({
      addedCount: 1,
      refusedAdditions: [
        {additionIndex: 1, reason: 'event_full', message: 'Event is full'},
      ],
    });
    await expectConsistentEvent(backend, event.id);
  });
});
