import type {Event} from '@foyer/domain/model';
import {useMemo} from 'react';
import {subscribeToHostEvents} from '../api/hostEvents';
import {useAppSelector} from '../store/hooks';
import type {Resource} from './resource';
import {useFirstLoad} from './useFirstLoad';

export function useHostEvents(): Resource<Event[]> {
  const events = useAppSelector(state => state.events.items);
  const firstLoad = useFirstLoad(subscribeToHostEvents, events !== null);
  return useMemo(
    () => (events === null ? firstLoad : {status: 'ready', data: events}),
    [events, firstLoad],
  );
}
