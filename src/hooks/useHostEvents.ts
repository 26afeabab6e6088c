import type {Event} from '@foyer/domain/model';
import {useCallback, useMemo} from 'react';
import {subscribeToHostEvents} from '../api/hostEvents';
import {useAppSelector} from '../store/hooks';
import type {Resource} from './resource';
import {useSubscription, type Subscribe} from './useSubscription';

export function useHostEvents(): Resource<Event[]> {
  const events = useAppSelector(state => state.events.items);
  const hostId = useAppSelector(state => state.session.account?.userId ?? '');
  // Until the store has events, sharing its listener's query exposes the offline and error states.
  const subscribe = useCallback<Subscribe<Event[]>>(
    (backend, observer) => subscribeToHostEvents(backend, hostId, observer),
    [hostId],
  );
  const firstLoad = useSubscription(
    events === null && hostId ? subscribe : null,
  );

  return useMemo(() => {
    if (events !== null) {
      return {status: 'ready', data: events};
    }
    return firstLoad.status === 'ready' ? {status: 'loading'} : firstLoad;
  }, [events, firstLoad]);
}
