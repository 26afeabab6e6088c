import type {MessageThread} from '@foyer/domain/model';
import {useCallback} from 'react';
import {subscribeToUnreadThreads} from '../api/messages';
import {getResourceData} from './resource';
import {useSubscription, type Subscribe} from './useSubscription';

/** The messages of an event that its host has not read; null until loaded. */
export function useUnreadMessageCount(eventId: string): number | null {
  const subscribe = useCallback<Subscribe<MessageThread[]>>(
    (backend, observer) => subscribeToUnreadThreads(backend, eventId, observer),
    [eventId],
  );
  const threads = getResourceData(useSubscription(subscribe));
  return threads?.reduce((sum, thread) => sum + thread.hostUnread, 0) ?? null;
}
