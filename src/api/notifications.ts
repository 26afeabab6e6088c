import {collections, paths, type Notification} from '@foyer/domain/model';
import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  updateDoc,
  where,
  writeBatch,
} from 'firebase/firestore';
import type {Backend} from './backend';
import {awaitRequest} from './requests';
import {
  subscribeToQuery,
  type Observer,
  type Unsubscribe,
} from './subscriptions';

const RECENT_NOTIFICATION_COUNT = 50;

export function subscribeToRecentNotifications(
  {firestore}: Backend,
  userId: string,
  observer: Observer<Notification[]>,
): Unsubscribe {
  return subscribeToQuery(
    query(
      collection(firestore, collections.notifications()),
      where('userId', '==', userId),
      where('channel', '==', 'push'),
      orderBy('createdAt', 'desc'),
      limit(RECENT_NOTIFICATION_COUNT),
    ),
    observer,
  );
}

export function subscribeToQueuedPushes(
  {firestore}: Backend,
  userId: string,
  observer: Observer<Notification[]>,
): Unsubscribe {
  return subscribeToQuery(
    query(
      collection(firestore, collections.notifications()),
      where('userId', '==', userId),
      where('channel', '==', 'push'),
      where('status', '==', 'queued'),
    ),
    observer,
  );
}

export function markNotificationDelivered(
  {firestore}: Backend,
  notificationId: string,
): Promise<void> {
  return awaitRequest(
    updateDoc(doc(firestore, paths.notification(notificationId)), {
      deliveredAt: Date.now(),
    }),
  );
}

export function markNotificationsRead(
  {firestore}: Backend,
  notificationIds: string[],
): Promise<void> {
  const batch = writeBatch(firestore);
  for (const notificationId of notificationIds) {
    batch.update(doc(firestore, paths.notification(notificationId)), {
      readAt: Date.now(),
    });
  }
  return awaitRequest(batch.commit());
}
