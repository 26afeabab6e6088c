import type {GuestAccount} from '@foyer/domain/model';
import {collectionGroup, query, where} from 'firebase/firestore';
import type {Backend} from './backend';
import {
  subscribeToQuery,
  type Observer,
  type Unsubscribe,
} from './subscriptions';

/** One document for each event in which `userId` has a registration. */
export function subscribeToGuestAccounts(
  {firestore}: Backend,
  userId: string,
  observer: Observer<GuestAccount[]>,
): Unsubscribe {
  return subscribeToQuery(
    query(
      collectionGroup(firestore, 'guestAccounts'),
      where('userId', '==', userId),
    ),
    observer,
  );
}
