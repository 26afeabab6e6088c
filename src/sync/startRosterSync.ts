import {isEventEnded} from '@foyer/domain/events';
import {DAY_MS, MINUTE_MS} from '@foyer/domain/time';
import {subscribeToRoster} from '../api/roster';
import {getCorrectedTime} from '../store/clockSlice';
import type {RootState} from '../store/createStore';
import {observeState} from '../store/observeState';
import {
  rosterConnectionLost,
  rosterConnectionReset,
  rosterEvicted,
  rosterReceived,
} from '../store/rostersSlice';
import {combineTasks, type AccountSyncContext, type StopTask} from './context';

const PREFETCH_WINDOW_MS = 7 * DAY_MS;
/** Listeners outlive their last screen by this long, so moving between screens downloads nothing. */
const IDLE_TIMEOUT_MS = 5 * MINUTE_MS;

type RosterListener = {
  unsubscribe: StopTask;
  idleSince: number | null;
  hasFailed: boolean;
};

function getOpenEvents(state: RootState) {
  return state.events.items?.filter(
    event => !isEventEnded(event, getCorrectedTime(state)),
  );
}

function getRequiredEventIds(state: RootState): string[] {
  const retainedIds = Object.entries(state.rosters.referenceCounts).flatMap(
    ([eventId, count]) => (count > 0 ? [eventId] : []),
  );
  const upcomingEvents = getOpenEvents(state)?.filter(
    event => event.startAt <= getCorrectedTime(state) + PREFETCH_WINDOW_MS,
  );
  return [...retainedIds, ...(upcomingEvents ?? []).map(event => event.id)];
}

/** Keeps live the rosters that a screen shows and those of the next seven days. */
export function startRosterSync({
  store,
  backend,
}: AccountSyncContext): StopTask {
  const listeners = new Map<string, RosterListener>();

  function attachListener(eventId: string) {
    const listener: RosterListener = {
      idleSince: null,
      hasFailed: false,
      unsubscribe: subscribeToRoster(backend, eventId, {
        onData: change =>
          store.dispatch(
            rosterReceived({
              eventId,
              change,
              receivedAt: getCorrectedTime(store.getState()),
            }),
          ),
        onStale: () =>
          store.dispatch(
            rosterConnectionLost({eventId, connection: {status: 'stale'}}),
          ),
        onError({reason}) {
          store.dispatch(
            rosterConnectionLost({
              eventId,
              connection: {status: 'failed', reason},
            }),
          );
          listener.hasFailed = true;
        },
      }),
    };
    listeners.set(eventId, listener);
  }

  function detachListener(eventId: string) {
    listeners.get(eventId)?.unsubscribe();
    listeners.delete(eventId);
    store.dispatch(rosterConnectionReset(eventId));
  }

  function updateListeners() {
    const state = store.getState();
    const requiredIds = new Set(getRequiredEventIds(state));
    const openEvents = getOpenEvents(state);
    const isClosed = (eventId: string) =>
      !requiredIds.has(eventId) &&
      openEvents?.every(event => event.id !== eventId);

    for (const [eventId, listener] of listeners) {
      listener.idleSince = requiredIds.has(eventId)
        ? null
        : (listener.idleSince ?? Date.now());
      const isIdle =
        listener.idleSince !== null &&
        Date.now() - listener.idleSince >= IDLE_TIMEOUT_MS;
      const isRetryRequested =
        listener.hasFailed && !store.getState().rosters.connections[eventId];
      if (isRetryRequested || isIdle || isClosed(eventId)) {
        detachListener(eventId);
      }
    }
    [...requiredIds]
      .filter(eventId => !listeners.has(eventId))
      .forEach(attachListener);
    Object.keys(state.rosters.cached)
      .filter(isClosed)
      .forEach(eventId => store.dispatch(rosterEvicted(eventId)));
  }

  const timer = setInterval(updateListeners, MINUTE_MS);
  return combineTasks([
    observeState(
      store,
      state => state.rosters.referenceCounts,
      updateListeners,
    ),
    observeState(store, state => state.rosters.connections, updateListeners),
    observeState(store, state => state.events.items, updateListeners),
    () => clearInterval(timer),
    () => listeners.forEach(listener => listener.unsubscribe()),
  ]);
}
