import type {Screens} from '../../navigation/routes';
import {NotificationsScreen} from './NotificationsScreen';

export const notificationScreens = {
  Notifications: NotificationsScreen,
} satisfies Screens;
