import type {Message} from '@foyer/domain/model';
import {useCallback, useState} from 'react';
import {subscribeToMessages} from '../../api/messages';
import type {Resource} from '../../hooks/resource';
import {useSubscription, type Subscribe} from '../../hooks/useSubscription';

const PAGE_SIZE = 30;

/** A thread's messages, newest first. */
export function useThreadMessages(eventId: string, guestId: string) {
  const [{maxCount, previousMessages}, setPaging] = useState<{
    maxCount: number;
    previousMessages: Message[] | null;
  }>({maxCount: PAGE_SIZE, previousMessages: null});
  const subscribe = useCallback<Subscribe<Message[]>>(
    (backend, observer) =>
      subscribeToMessages(backend, {eventId, guestId, maxCount}, observer),
    [eventId, guestId, maxCount],
  );
  const resource = useSubscription(subscribe);

  // The shorter page stays on screen while the longer one loads.
  const isPaging =
    previousMessages !== null &&
    (resource.status === 'loading' || resource.status === 'offline');
  const messages: Resource<Message[]> = isPaging
    ? {status: 'ready', data: previousMessages}
    : resource;

  function loadEarlierMessages() {
    if (resource.status === 'ready' && resource.data.length === maxCount) {
      setPaging({
        maxCount: maxCount + PAGE_SIZE,
        previousMessages: resource.data,
      });
    }
  }

  return {messages, loadEarlierMessages};
}
