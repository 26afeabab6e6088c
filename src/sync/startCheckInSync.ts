import {getQueueEntryKey, type QueueEntry} from '@foyer/domain/checkIn';
import {getBackoffDelayMs} from '../api/requests';
import {
  selectQueueEntries,
  syncFailingChanged,
} from '../store/checkInQueueSlice';
import {observeState} from '../store/observeState';
import {dequeueEntries} from './checkInQueue';
import {combineTasks, type AccountSyncContext, type StopTask} from './context';
import {syncQueueBatch} from './syncQueueBatch';

/** Each write's rule reads the same event document, which counts once towards the rules' access limit. */
const BATCH_SIZE = 50;
const MAX_CONCURRENT_BATCH_COUNT = 4;

/** Scans go first, because a walk-in also needs the functions to answer. */
function getNextBatch(entries: QueueEntry[]): QueueEntry[] {
  const scanEntries = entries.filter(entry => entry.walkIn === null);
  const eventId = scanEntries[0]?.eventId;
  return eventId === undefined
    ? entries.slice(0, 1)
    : scanEntries
        .filter(entry => entry.eventId === eventId)
        .slice(0, BATCH_SIZE);
}

/** Drains the queue while online. Failed entries wait for a backoff; the others do not wait for them. */
export function startCheckInSync(
  context: AccountSyncContext,
  saveRosters: () => Promise<void>,
): StopTask {
  const {store} = context;
  const activeKeys = new Set<string>();
  const failedEntries = new Set<QueueEntry>();
  let activeBatchCount = 0;
  let failureCount = 0;
  let startTimer: ReturnType<typeof setTimeout> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function startBatches() {
    startTimer = undefined;
    while (
      activeBatchCount < MAX_CONCURRENT_BATCH_COUNT &&
      store.getState().network.isOnline
    ) {
      const batch = getNextBatch(
        selectQueueEntries(store.getState()).filter(
          entry =>
            !activeKeys.has(getQueueEntryKey(entry)) &&
            !failedEntries.has(entry),
        ),
      );
      if (batch.length === 0) {
        return;
      }
      runBatch(batch);
    }
  }

  // A timer lets the scan card render before any network work starts.
  function scheduleBatches() {
    startTimer ??= setTimeout(startBatches, 0);
  }

  function retryFailedEntries() {
    clearTimeout(retryTimer);
    retryTimer = undefined;
    failedEntries.clear();
    scheduleBatches();
  }

  function updateBackoff(hasBatchFailed: boolean) {
    if (hasBatchFailed && retryTimer === undefined) {
      failureCount += 1;
      retryTimer = setTimeout(
        retryFailedEntries,
        getBackoffDelayMs(failureCount),
      );
    } else if (failedEntries.size === 0 && activeBatchCount === 0) {
      failureCount = 0;
    }
    store.dispatch(syncFailingChanged(failureCount > 0));
  }

  async function runBatch(batch: QueueEntry[]) {
    activeBatchCount += 1;
    batch.forEach(entry => activeKeys.add(getQueueEntryKey(entry)));
    const syncedEntries = await syncQueueBatch(context, batch);
    // The stored roster must hold a check-in before the stored queue drops it.
    await saveRosters();
    if (isStopped) {
      return;
    }
    activeBatchCount -= 1;
    batch.forEach(entry => activeKeys.delete(getQueueEntryKey(entry)));
    batch
      .filter(entry => !syncedEntries.includes(entry))
      .forEach(entry => failedEntries.add(entry));
    dequeueEntries(context, syncedEntries);
    updateBackoff(syncedEntries.length < batch.length);
    scheduleBatches();
  }

  return combineTasks([
    observeState(store, selectQueueEntries, scheduleBatches),
    observeState(store, state => state.network.isOnline, retryFailedEntries),
    // A listener that reconnects shows that the server is reachable again.
    observeState(
      store,
      state =>
        Object.values(state.rosters.connections).some(
          ({status}) => status === 'live',
        ),
      retryFailedEntries,
    ),
    () => {
      isStopped = true;
      clearTimeout(startTimer);
      clearTimeout(retryTimer);
    },
  ]);
}
