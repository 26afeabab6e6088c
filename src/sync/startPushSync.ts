import type {Notification, User} from '@foyer/domain/model';
import {isPushAllowed} from '@foyer/domain/notifications';
import {
  markNotificationDelivered,
  subscribeToQueuedPushes,
} from '../api/notifications';
import {observeState} from '../store/observeState';
import {combineTasks, type AccountSyncContext, type StopTask} from './context';

/** Displays the account's queued pushes and acknowledges each. The server emails those left unacknowledged. */
export function startPushSync({
  store,
  backend,
  device,
  userId,
}: AccountSyncContext): StopTask {
  const handledIds = new Set<string>();
  let queuedPushes: Notification[] = [];

  async function displayPush(profile: User, notification: Notification) {
    const {id, title, body, type, eventId, guestId, recipientRole} =
      notification;
    if (
      isPushAllowed(profile, notification) &&
      (await device.notifications.getPermission()) === 'granted'
    ) {
      await device.notifications.display({
        id,
        title,
        body,
        data: {type, eventId, guestId: guestId ?? '', recipientRole},
      });
      await markNotificationDelivered(backend, id);
    }
  }

  // After a sign-in, the pushes can arrive before the profile that holds the switches.
  function displayNewPushes() {
    const {profile} = store.getState().session;
    for (const notification of queuedPushes) {
      if (
        profile &&
        notification.deliveredAt === null &&
        !handledIds.has(notification.id)
      ) {
        handledIds.add(notification.id);
        displayPush(profile, notification).catch(() => {});
      }
    }
  }

  return combineTasks([
    observeState(store, state => state.session.profile, displayNewPushes),
    subscribeToQueuedPushes(backend, userId, {
      onData(notifications) {
        queuedPushes = notifications;
        displayNewPushes();
      },
    }),
  ]);
}
