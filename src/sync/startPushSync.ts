import type {Notification} from '@foyer/domain/model';
import {isPushAllowed} from '@foyer/domain/notifications';
import {
  markNotificationDelivered,
  subscribeToQueuedPushes,
} from '../api/notifications';
import type {AccountSyncContext, StopTask} from './context';

/** Displays the account's queued pushes and acknowledges each. The server emails those left unacknowledged. */
export function startPushSync({
  store,
  backend,
  device,
  userId,
}: AccountSyncContext): StopTask {
  const handledIds = new Set<string>();

  async function displayPush(notification: Notification) {
    const {id, title, body, type, eventId, guestId, recipientRole} =
      notification;
    const {profile} = store.getState().session;
    if (
      profile === null ||
      !isPushAllowed(profile, notification) ||
      (await device.notifications.getPermission()) !== 'granted'
    ) {
      return;
    }
    await device.notifications.display({
      id,
      title,
      body,
      data: {type, eventId, guestId: guestId ?? '', recipientRole},
    });
    await markNotificationDelivered(backend, id);
  }

  return subscribeToQueuedPushes(backend, userId, {
    onData(notifications) {
      for (const notification of notifications) {
        if (
          notification.deliveredAt === null &&
          !handledIds.has(notification.id)
        ) {
          handledIds.add(notification.id);
          displayPush(notification).catch(() => {});
        }
      }
    },
  });
}
