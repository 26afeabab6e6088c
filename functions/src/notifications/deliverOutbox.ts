import {paths, type Notification, type OutboxEntry} from '@foyer/domain/model';
import {HOUR_MS} from '@foyer/domain/time';
import type {Services} from '../services';
import {deliverEmail} from './deliverEmail';
import {deliverPush} from './deliverPush';
import {
  createDeliveryContext,
  LEASE_DURATION_MS,
  type DeliveryContext,
} from './deliveryContext';
import {recordDelivery} from './recordDelivery';

/** Firebase stops redelivering a trigger after 24 hours. */
const MAX_QUEUE_AGE_MS = 23 * HOUR_MS;

function leaseNotifications(services: Services, outboxId: string) {
  const {firestore, getCurrentTime} = services;
  return firestore.runTransaction(async transaction => {
    // Read in the transaction, because a concurrent sender can append a fallback email.
    const entry = (
      await transaction.get(firestore.doc(paths.outboxEntry(outboxId)))
    ).data() as OutboxEntry | undefined;
    if (entry === undefined) {
      return null;
    }
    const references = entry.notificationIds.map(id =>
      firestore.doc(paths.notification(id)),
    );
    const now = getCurrentTime();
    const queued = (await transaction.getAll(...references))
      .map(snapshot => snapshot.data() as Notification | undefined)
      .filter(
        (notification): notification is Notification =>
          notification?.status === 'queued',
      );
    const leased = queued.filter(
      ({leaseExpiresAt}) => leaseExpiresAt === null || leaseExpiresAt <= now,
    );
    for (const {id} of leased) {
      transaction.update(firestore.doc(paths.notification(id)), {
        leaseExpiresAt: now + LEASE_DURATION_MS,
      });
    }
    const context = await createDeliveryContext(services, entry);
    return {context, leased, contendedCount: queued.length - leased.length};
  });
}

async function deliverNotification(
  context: DeliveryContext,
  notification: Notification,
): Promise<void> {
  if (context.getCurrentTime() - notification.createdAt > MAX_QUEUE_AGE_MS) {
    await recordDelivery(context, notification, 'failed');
  } else if (notification.channel === 'email') {
    await deliverEmail(context, notification);
  } else {
    const fallbackEmail = await deliverPush(context, notification);
    if (fallbackEmail !== null) {
      await deliverEmail(context, fallbackEmail);
    }
  }
}

/**
 * Sends the queued notifications of one outbox entry, then deletes the entry.
 * Throws while any remains queued, which makes the platform redeliver the trigger.
 */
export async function deliverOutbox(
  services: Services,
  outboxId: string,
): Promise<void> {
  const lease = await leaseNotifications(services, outboxId);
  if (lease === null) {
    return;
  }
  const {context, leased, contendedCount} = lease;
  const results = await Promise.allSettled(
    leased.map(notification => deliverNotification(context, notification)),
  );

  const errors = results.flatMap(result =>
    result.status === 'rejected' ? [result.reason] : [],
  );
  if (errors.length > 0 || contendedCount > 0) {
    throw new Error(
      `Outbox delivery is incomplete: outboxId=${outboxId} errorCount=${errors.length} contendedCount=${contendedCount}`,
      {cause: errors[0]},
    );
  }
  await services.firestore.doc(paths.outboxEntry(outboxId)).delete();
}
