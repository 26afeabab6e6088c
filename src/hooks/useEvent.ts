import {isEventEnded} from '@foyer/domain/events';
import {paths, type Event} from '@foyer/domain/model';
import {isRefusal, RefusalError} from '@foyer/domain/refusals';
import {useMemo} from 'react';
import {selectHostEvent} from '../store/eventsSlice';
import {useAppSelector} from '../store/hooks';
import {getResourceData, type Resource} from './resource';
import {useCurrentTime} from './useCurrentTime';
import {useDocument} from './useSubscription';

const NOT_FOUND = {
  status: 'error',
  error: new RefusalError('event_not_found'),
  retry: () => {},
} as const;

/** A host's own event comes from the persisted store, so it is available offline. */
export function useEvent(eventId: string): Resource<Event> {
  const storedEvent = useAppSelector(state => selectHostEvent(state, eventId));
  const document = useDocument(storedEvent ? null : paths.event(eventId));

  return useMemo(() => {
    if (storedEvent) {
      return {status: 'ready', data: storedEvent};
    }
    if (document.status === 'ready') {
      return document.data?.deletedAt === null
        ? {status: 'ready', data: document.data}
        : NOT_FOUND;
    }
    // The rules refuse a read of a deleted event.
    return document.status === 'error' &&
      isRefusal(document.error, 'permission_denied')
      ? NOT_FOUND
      : document;
  }, [storedEvent, document]);
}

export function useIsEventReadOnly(eventId: string): boolean {
  const event = getResourceData(useEvent(eventId));
  const now = useCurrentTime();
  return event !== null && isEventEnded(event, now);
}
