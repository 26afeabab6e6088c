import {paths, type Notification, type User} from '@foyer/domain/model';
import {
  isEmailFallbackAllowed,
  isPushAllowed,
} from '@foyer/domain/notifications';
import {FieldValue} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import {readDocument} from '../documents';
import {deriveId} from '../identifiers';
import {LEASE_DURATION_MS, type DeliveryContext} from './deliveryContext';
import {recordStatus} from './recordDelivery';

async function sendPush(
  {pushSender}: DeliveryContext,
  user: User,
  notification: Notification,
): Promise<'sent' | 'failed'> {
  if (!isPushAllowed(user, notification)) {
    return 'failed';
  }
  const {id, type, eventId, guestId, recipientRole, title, body} = notification;
  const data = {
    notificationId: id,
    type,
    eventId,
    recipientRole,
    ...(guestId !== null && {guestId}),
  };
  try {
    return await pushSender.send(user.id, title, body, data);
  } catch (error) {
    // A late push is of little use, so an error falls back to email like any other failure.
    logger.warn(`Push failed: notificationId=${id}`, error);
    return 'failed';
  }
}

/** One commit, so that a crash cannot record the failed push without its email. */
async function queueFallbackEmail(
  {firestore, outboxId, getCurrentTime}: DeliveryContext,
  push: Notification,
): Promise<Notification> {
  const email: Notification = {
    ...push,
    id: deriveId('fallbackEmail', push.id),
    channel: 'email',
    userId: null,
    leaseExpiresAt: getCurrentTime() + LEASE_DURATION_MS,
  };
  await firestore
    .batch()
    .update(firestore.doc(paths.notification(push.id)), {
      status: 'failed',
      leaseExpiresAt: null,
    })
    .create(firestore.doc(paths.notification(email.id)), email)
    .update(firestore.doc(paths.outboxEntry(outboxId)), {
      notificationIds: FieldValue.arrayUnion(email.id),
    })
    .commit();
  return email;
}

/** Returns the fallback email, already leased, if the push failed and one is due. */
export async function deliverPush(
  context: DeliveryContext,
  push: Notification,
): Promise<Notification | null> {
  const user =
    push.userId === null
      ? null
      : await readDocument(context.firestore, paths.user(push.userId));
  const status = user === null ? 'failed' : await sendPush(context, user, push);
  if (
    status === 'failed' &&
    user !== null &&
    isEmailFallbackAllowed(user, push)
  ) {
    return queueFallbackEmail(context, push);
  }
  await recordStatus(context, push, status);
  return null;
}
