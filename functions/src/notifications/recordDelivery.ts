import {paths, type DocumentPath, type Notification} from '@foyer/domain/model';
import {GrpcStatus, type Firestore} from 'firebase-admin/firestore';
import type {Services} from '../services';

/** The guest or the whole event can be deleted while a notification is being sent. */
async function updateIfPresent<T>(
  firestore: Firestore,
  path: DocumentPath<T>,
  fields: Partial<T>,
): Promise<void> {
  try {
    await firestore.doc(path).update(fields);
  } catch (error) {
    if ((error as {code?: number}).code !== GrpcStatus.NOT_FOUND) {
      throw error;
    }
  }
}

/** Stores the status and releases the lease. */
export async function recordStatus(
  {firestore}: Services,
  {id, detachedRecipient}: Notification,
  status: Notification['status'],
): Promise<void> {
  if (detachedRecipient !== null && status !== 'queued') {
    // It is the last record of a deleted event's guest.
    await firestore.doc(paths.notification(id)).delete();
  } else {
    await updateIfPresent(firestore, paths.notification(id), {
      status,
      leaseExpiresAt: null,
    });
  }
}

/** Also shows the host the status of an email to a guest. */
export async function recordDelivery(
  services: Services,
  notification: Notification,
  status: Notification['status'],
): Promise<void> {
  const {channel, recipientRole, eventId, guestId} = notification;
  await recordStatus(services, notification, status);
  if (channel === 'email' && recipientRole === 'guest' && guestId !== null) {
    await updateIfPresent(services.firestore, paths.guest(eventId, guestId), {
      lastEmailStatus: status,
    });
  }
}
