import type {Event} from '@foyer/domain/model';
import {MINUTE_MS} from '@foyer/domain/time';
import {callOperation} from '../api/callOperation';
import {subscribeToHostEvents} from '../api/hostEvents';
import {hostEventsReceived} from '../store/eventsSlice';
import type {AccountSyncContext, StopTask} from './context';

/** Keeps the host's events current, and resumes deletions that stopped halfway. */
export function startHostEventsSync({
  store,
  backend,
  userId,
}: AccountSyncContext): StopTask {
  let markedEvents: Event[] | null = null;

  function resumeDeletions() {
    for (const {id, title} of markedEvents ?? []) {
      // The event is already hidden. After a failure, the next interval tries again.
      callOperation(backend, 'deleteEvent', {
        eventId: id,
        confirmationTitle: title,
      }).catch(() => {});
    }
  }

  const timer = setInterval(resumeDeletions, MINUTE_MS);
  const unsubscribe = subscribeToHostEvents(backend, userId, {
    onData(events) {
      const isFirstSnapshot = markedEvents === null;
      markedEvents = events.filter(event => event.deletedAt !== null);
      store.dispatch(hostEventsReceived(events));
      if (isFirstSnapshot) {
        resumeDeletions();
      }
    },
  });

  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}
