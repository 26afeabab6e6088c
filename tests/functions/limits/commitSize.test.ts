import {MEGABYTE, paths} from '@foyer/domain/model';
import {WriteBatch} from 'firebase-admin/firestore';
import {fieldOverrides, indexes} from '../../../firestore.indexes.json';
import {DEFAULT_CHUNK_SIZE} from '../../../functions/src/jobs';
import {addGuests, setUpTestBackend} from '../../support';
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
    Buffer.byteLength(JSON.stringify(data)) +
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

it('keeps a full chunk of tickets within one commit’s limit', async () => {
  const sampleSize = 20;
  const {host, event, eventId, callAsHost} = await setUpEvent(backend, {
    title: '王'.repeat(120),
  });
  for (const {id} of await addGuests(host, event, sampleSize)) {
    await backend.firestore
      .doc(paths.guest(eventId, id))
      .update({replyStatus: 'coming', userId: host.userId});
  }

  const commitBytes = await measureLargestCommit(() =>
    callAsHost('updateEventOptions', {seatingMode: 'open'}),
  );

  // The other half is for earlier changes of the same batch.
  expect((commitBytes / sampleSize) * DEFAULT_CHUNK_SIZE).toBeLessThan(
    MAX_COMMIT_BYTES / 2,
  );
});
