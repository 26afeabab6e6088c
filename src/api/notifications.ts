import {collections, paths, type Notification} from '@foyer/domain/model';
import {
  collection,
  doc,
  limit,
  orderBy,
  query,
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
const PUSH_FILTER = where('channel', '==', 'push');

export function subscribeToRecentNotifications(
  {firestore}: Backend,
  userId: string,
  observer: Observer<Notification[]>,
): Unsubscribe {
  return subscribeToQuery(
    query(
      collection(firestore, collections.notifications()),
      where('userId', '==', userId),
      PUSH_FILTER,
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
      PUSH_FILTER,
      where('status', '==', 'queued'),
    ),
    observer,
  );
}

function setTimestamps(
  {firestore}: Backend,
  notificationIds: string[],
  field: 'deliveredAt' | 'readAt',
): Promise<void> {
  const batch = writeBatch(firestore);
  for (const notificationId of notificationIds) {
    batch.update(doc(firestore, paths.notification(notificationId)), {
      [field]: Date.now(),
    });
  }
  return awaitRequest(batch.commit());
}

export function markNotificationDelivered(
  backend: Backend,
  notificationId: string,
): Promise<void> {
  return setTimestamps(backend, [notificationId], 'deliveredAt');
}

export function markNotificationsRead(
  backend: Backend,
  notificationIds: string[],
): Promise<void> {
  return setTimestamps(backend, notificationIds, 'readAt');
}
