import {collections, MEGABYTE} from '@foyer/domain/model';
import {WriteBatch} from 'firebase-admin/firestore';
import {fieldOverrides, indexes} from '../../../firestore.indexes.json';
import {addGuests, createRequestId, setUpTestBackend} from '../../support';
import {setUpEvent} from '../admission/helpers';

// Production limits a commit's documents and index entries together. The emulator has no limit.
const MAX_COMMIT_BYTES = 10 * MEGABYTE;
const ENTRY_OVERHEAD_BYTES = 32;
const AUTOMATIC_INDEXES_PER_FIELD = 2;

const backend = setUpTestBackend({deliversNotifications: false});

function countIndexEntries(collectionId, data) {
  const isInCollection = ({collectionGroup}) =>
    collectionGroup === collectionId;
  const overrides = fieldOverrides.filter(isInCollection);
  const findOverride = name =>
    overrides.find(({fieldPath}) => fieldPath === name);
  return Object.keys(data).reduce(
    (count, name) =>
      count +
      ((findOverride(name) ?? findOverride('*'))?.indexes.length ??
        AUTOMATIC_INDEXES_PER_FIELD),
    indexes.filter(isInCollection).length,
  );
}

/** An index entry holds the document's name and its parent's. */
function estimateWriteBytes({path, parent}, data) {
  const entryBytes = path.length + parent.path.length + ENTRY_OVERHEAD_BYTES;
  return (
    path.length +
    JSON.stringify(data).length +
    countIndexEntries(parent.id, data) * entryBytes
  );
}

async function measureLargestCommit(runOperation) {
  const spies = ['create', 'set', 'update'].map(method =>
    jest.spyOn(WriteBatch.prototype, method),
  );
  await runOperation();
  const bytesByBatch = new Map();
  for (const spy of spies) {
    spy.mock.calls.forEach(([reference, data], index) => {
      const batch = spy.mock.contexts[index];
      bytesByBatch.set(
        batch,
        (bytesByBatch.get(batch) ?? 0) + estimateWriteBytes(reference, data),
      );
    });
    spy.mockRestore();
  }
  return Math.max(...bytesByBatch.values());
}

it('imports 2,000 rows within one commit’s limit', async () => {
  const {host, event} = await setUpEvent(
    backend,
    {},
    {guestLimitPerEvent: 2000},
  );

  const commitBytes = await measureLargestCommit(() =>
    addGuests(host, event, 2000),
  );

  expect(commitBytes).toBeGreaterThan(MEGABYTE);
  expect(commitBytes).toBeLessThan(MAX_COMMIT_BYTES);
}, 120_000);

it('invites every guest of a list that takes two commits', async () => {
  const {host, event, callAsHost, listEmailTypes} = await setUpEvent(
    backend,
    {},
    {guestLimitPerEvent: 2001},
  );
  await addGuests(host, event, 2001);

  expect(await callAsHost('sendInvitations')).toEqual({sentCount: 2001});
  expect(await listEmailTypes()).toHaveLength(2001);
}, 120_000);

it('sends every held ticket of a list that takes two commits', async () => {
  const {host, event, callAsHost, listEmailTypes} = await setUpEvent(
    backend,
    {ticketsHeld: true},
    {guestLimitPerEvent: 1001},
  );
  const guests = await addGuests(host, event, 1001);
  await backend.firestore
    .collection(collections.tables(event.id))
    .add({id: 'hall', label: 'Hall', seats: guests.map(({id}) => id)});

  expect(await callAsHost('sendTickets')).toEqual({
    sentCount: 1001,
    unreachableCount: 0,
  });
  expect(await listEmailTypes()).toHaveLength(1001);
}, 120_000);

it('announces once to a list that takes two commits', async () => {
  const {host, event, callAsHost, listEmailTypes} = await setUpEvent(
    backend,
    {},
    {guestLimitPerEvent: 301},
  );
  await addGuests(host, event, 301);
  const announcement = {
    requestId: createRequestId(),
    audience: {type: 'everyone'},
    body: 'Doors open at six.',
  };

  await callAsHost('sendAnnouncement', announcement);

  expect(await callAsHost('sendAnnouncement', announcement)).toEqual({
    recipientCount: 301,
  });
  expect(await listEmailTypes()).toHaveLength(301);
}, 120_000);
