export type NotificationPermission = 'notAsked' | 'granted' | 'denied';

export type NotificationData = Record<string, string>;

export interface LocalNotification {
  /** Displaying the same `id` again replaces the earlier notification. */
  id: string;
  title: string;
  body: string;
  data: NotificationData;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  display(notification: LocalNotification): Promise<void>;
  /** Also reports, once, a press that launched the app. */
  subscribeToPress(listener: (data: NotificationData) => void): () => void;
}
