import {
  getQueueEntryKey,
  mergeQueueEntries,
  queueEntrySchema,
  type QueueEntry,
} from '@foyer/domain/checkIn';
import {
  entriesDequeued,
  entriesQueued,
  selectEventEntries,
} from '../store/checkInQueueSlice';
import type {AccountSyncContext} from './context';
import {
  buildDurableKey,
  listStoredKeys,
  readStoredValue,
  removeStoredValue,
  writeStoredValue,
} from './storage';

// One key per entry: a scan writes a few hundred bytes however long the queue is, and a corrupt value loses one entry.
function buildKeyPrefix(userId: string): string {
  return buildDurableKey(userId, 'checkInQueue/');
}

function buildEntryKey(userId: string, entry: QueueEntry): string {
  return buildKeyPrefix(userId) + getQueueEntryKey(entry);
}

export async function readQueue({
  device: {storage},
  userId,
}: AccountSyncContext): Promise<QueueEntry[]> {
  const keys = await listStoredKeys(storage, buildKeyPrefix(userId));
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
  const write = writeStoredValue(storage, buildEntryKey(userId, entry), entry);
  store.dispatch(entriesQueued([entry]));
  return write.then(
    () => true,
    () => false,
  );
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
  for (const entry of entries) {
    removeStoredValue(storage, buildEntryKey(userId, entry)).catch(() => {});
  }
  store.dispatch(entriesDequeued(entries));
}
