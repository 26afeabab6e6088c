import {collections, type Event} from '@foyer/domain/model';
import {collection, query, where} from 'firebase/firestore';
import type {Backend} from './backend';
import {
  subscribeToQuery,
  type Observer,
  type Unsubscribe,
} from './subscriptions';

/** Includes events that are marked for deletion. */
export function subscribeToHostEvents(
  {firestore}: Backend,
  hostId: string,
  observer: Observer<Event[]>,
): Unsubscribe {
  return subscribeToQuery(
    query(
      collection(firestore, collections.events()),
      where('hostId', '==', hostId),
    ),
    observer,
  );
}
