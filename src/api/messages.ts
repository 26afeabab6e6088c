import {
  collections,
  type Message,
  type MessageThread,
} from '@foyer/domain/model';
import {collection, limit, orderBy, query, where} from 'firebase/firestore';
import type {Backend} from './backend';
import {
  subscribeToQuery,
  type Observer,
  type Unsubscribe,
} from './subscriptions';

/** Reports the newest `maxCount` messages, newest first. */
export function subscribeToMessages(
  {firestore}: Backend,
  {
    eventId,
    guestId,
    maxCount,
  }: {eventId: string; guestId: string; maxCount: number},
  observer: Observer<Message[]>,
): Unsubscribe {
  return subscribeToQuery(
    query(
      collection(firestore, collections.messages(eventId, guestId)),
      orderBy('sentAt', 'desc'),
      limit(maxCount),
    ),
    observer,
  );
}

export function subscribeToUnreadThreads(
  {firestore}: Backend,
  eventId: string,
  observer: Observer<MessageThread[]>,
): Unsubscribe {
  return subscribeToQuery(
    query(
      collection(firestore, collections.threads(eventId)),
      where('hostUnread', '>', 0),
    ),
    observer,
  );
}
