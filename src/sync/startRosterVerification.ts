import {countCheckIns} from '@foyer/domain/checkIn';
import {shallowEqual} from 'react-redux';
import {pollCheckInCounts} from '../api/checkIns';
import {setConnectionEnabled} from '../api/connection';
import type {StopTask, SyncContext} from './context';

/** The time that a working listener gets to deliver what a count query has already seen. */
const LISTENER_TIMEOUT_MS = 2000;

/**
 * Compares the server's counts with the roster every 10 s. A listener that has silently stopped is
 * reconnected, and resumes with only the documents that changed.
 */
export function startRosterVerification(
  {store, backend}: Pick<SyncContext, 'store' | 'backend'>,
  eventId: string,
): StopTask {
  const getGuests = () =>
    store.getState().rosters.cached[eventId]?.documents.guests;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  const stopPolling = pollCheckInCounts(
    backend,
    eventId,
    {
      onData(serverCounts) {
        const guests = getGuests();
        if (!guests || shallowEqual(serverCounts, countCheckIns(guests))) {
          return;
        }
        clearTimeout(reconnectTimer);
        reconnectTimer = setTimeout(() => {
          if (getGuests() === guests) {
            setConnectionEnabled(backend, false);
            setConnectionEnabled(backend, true);
          }
        }, LISTENER_TIMEOUT_MS);
      },
    },
    {isRepeated: true},
  );
  return () => {
    clearTimeout(reconnectTimer);
    stopPolling();
  };
}
