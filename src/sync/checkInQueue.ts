import {
  getQueueEntryKey,
  mergeQueueEntries,
  queueEntrySchema,
  type QueueEntry,
} from '@foyer/domain/checkIn';
import type {Storage} from '../device';
import {
  entriesDequeued,
  entriesQueued,
  selectEventEntries,
} from '../store/checkInQueueSlice';
import type {AccountSyncContext} from './context';
import {buildDurableKey, readStoredValue, writeStoredValue} from './storage';

// One key per entry: a scan writes a few hundred bytes however long the queue is, and a corrupt value loses one entry.
function buildKeyPrefix(userId: string): string {
  return buildDurableKey(userId, 'checkInQueue/');
}

const lastWrites = new WeakMap<Storage, Promise<unknown>>();

/** AsyncStorage does not order concurrent writes, and a removal must not overtake a later entry. */
function writeInOrder(
  storage: Storage,
  write: () => Promise<unknown>,
): Promise<boolean> {
  const result = (lastWrites.get(storage) ?? Promise.resolve())
    .then(write)
    .then(
      () => true,
      () => false,
    );
  lastWrites.set(storage, result);
  return result;
}

export async function readQueue({
  device: {storage},
  userId,
}: AccountSyncContext): Promise<QueueEntry[]> {
  const keys = (await storage.getAllKeys()).filter(key =>
    key.startsWith(buildKeyPrefix(userId)),
  );
  const values = await Promise.all(
    keys.map(key => readStoredValue(storage, key)),
  );
  return values.flatMap(value => queueEntrySchema.safeParse(value).data ?? []);
}

/** Resolves false if storage refused the entry, which then syncs from memory. */
export function enqueueEntry(
  {store, device: {storage}, userId}: AccountSyncContext,
  addedEntry: QueueEntry,
): Promise<boolean> {
  const queuedEntry = selectEventEntries(store.getState(), addedEntry.eventId)[
    addedEntry.guestId
  ];
  const entry = mergeQueueEntries(queuedEntry, addedEntry);
  const write = writeInOrder(storage, () =>
    writeStoredValue(
      storage,
      buildKeyPrefix(userId) + getQueueEntryKey(entry),
      entry,
    ),
  );
  store.dispatch(entriesQueued([entry]));
  return write;
}

/** Keeps an entry that changed during its sync. An entry that stays in storage is replayed, which is harmless. */
export function dequeueEntries(
  {store, device: {storage}, userId}: AccountSyncContext,
  syncedEntries: readonly QueueEntry[],
): void {
  const entries = syncedEntries.filter(
    entry =>
      selectEventEntries(store.getState(), entry.eventId)[entry.guestId] ===
      entry,
  );
  writeInOrder(storage, () =>
    Promise.all(
      entries.map(entry =>
        storage.removeItem(buildKeyPrefix(userId) + getQueueEntryKey(entry)),
      ),
    ),
  );
  store.dispatch(entriesDequeued(entries));
}
