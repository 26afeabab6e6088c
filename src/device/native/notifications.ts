import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {createPressRelay} from '../createPressRelay';
import type {
  NotificationData,
  NotificationPermission,
  Notifications,
} from '../notifications';
import {storage} from './system';

const PERMISSION_REQUESTED_KEY = 'device.notificationPermissionRequested';
const CHANNEL = {
  id: 'event-updates',
  name: 'Tickets and messages',
  importance: AndroidImportance.HIGH,
};

const pressRelay = createPressRelay();

function reportPress(notification: Notification | undefined) {
  if (notification?.id) {
    // `display` is the only writer of `data`.
    const data = (notification.data ?? {}) as NotificationData;
    pressRelay.report(notification.id, data);
  }
}

async function handleEvent({type, detail}: Event) {
  if (type === EventType.PRESS) {
    reportPress(detail.notification);
  }
}

// notifee requires its background handler before the root component mounts.
notifee.onBackgroundEvent(handleEvent);
notifee.onForegroundEvent(handleEvent);

async function getPermission(): Promise<NotificationPermission> {
  const {authorizationStatus} = await notifee.getNotificationSettings();
  if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
    return 'granted';
  }
  // Android 13 and later report DENIED before the first request too.
  const wasRequested =
    Platform.OS === 'android'
      ? (await storage.getItem(PERMISSION_REQUESTED_KEY)) !== null
      : authorizationStatus === AuthorizationStatus.DENIED;
  return wasRequested ? 'denied' : 'notAsked';
}

/** Android renders a notification's text as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;
}

export const notifications: Notifications = {
  getPermission,

  async requestPermission() {
    await notifee.requestPermission();
    await storage.setItem(PERMISSION_REQUESTED_KEY, 'true');
    return getPermission();
  },

  async display({id, title, body, data}) {
    await notifee.displayNotification({
      id,
      title: escapeText(title),
      body: escapeText(body),
      data,
      android: {
        channelId: await notifee.createChannel(CHANNEL),
        smallIcon: 'ic_notification',
        pressAction: {id: 'default'},
      },
      ios: {sound: 'default'},
    });
  },

  subscribeToPress(listener) {
    notifee
      .getInitialNotification()
      .then(initial => reportPress(initial?.notification));
    return pressRelay.subscribe(listener);
  },
};
