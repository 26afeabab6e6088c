import {observeState} from '../store/observeState';
import {rosterSaved} from '../store/rostersSlice';
import type {AccountSyncContext} from './context';
import type {RosterStorage} from './rosterStorage';

const SAVE_DELAY_MS = 500;

/** Mirrors the cached rosters to storage. `flushRosters` resolves once the current state has been attempted. */
export function startRosterPersistence(
  {store, userId}: AccountSyncContext,
  rosterStorage: RosterStorage,
) {
  const savedRosters = new Map(Object.entries(store.getState().rosters.cached));
  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  let lastSave = Promise.resolve();
  let isStopped = false;

  async function saveEvent(eventId: string) {
    const roster = store.getState().rosters.cached[eventId];
    if (isStopped || roster === savedRosters.get(eventId)) {
      return;
    }
    if (roster) {
      await rosterStorage.writeRoster(eventId, roster);
    }
    // Sign-out clears the cache, possibly before a write in progress has finished.
    if (!roster || store.getState().session.account?.userId !== userId) {
      await rosterStorage.removeRoster(eventId);
      savedRosters.delete(eventId);
    } else {
      savedRosters.set(eventId, roster);
      store.dispatch(rosterSaved({eventId, updatedAt: roster.updatedAt}));
    }
  }

  async function saveChanges() {
    const eventIds = new Set([
      ...savedRosters.keys(),
      ...Object.keys(store.getState().rosters.cached),
    ]);
    // With full storage the roster stays in memory and is not reported as saved; the next change writes again.
    await Promise.allSettled([...eventIds].map(saveEvent));
  }

  function flushRosters(): Promise<void> {
    clearTimeout(saveTimer);
    saveTimer = undefined;
    lastSave = lastSave.then(saveChanges);
    return lastSave;
  }

  const unsubscribe = observeState(
    store,
    state => state.rosters.cached,
    () => {
      saveTimer ??= setTimeout(flushRosters, SAVE_DELAY_MS);
    },
  );

  return {
    flushRosters,
    stop() {
      isStopped = true;
      clearTimeout(saveTimer);
      unsubscribe();
    },
  };
}
