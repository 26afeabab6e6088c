import type {NotificationData} from './notifications';

type PressListener = (data: NotificationData) => void;

/**
 * Delivers each notification press once. A press that launches the app arrives
 * before any listener exists, and from two sources.
 */
export function createPressRelay() {
  const listeners = new Set<PressListener>();
  const reportedIds = new Set<string>();
  let pendingData: NotificationData | null = null;

  return {
    report(notificationId: string, data: NotificationData) {
      if (reportedIds.has(notificationId)) {
        return;
      }
      reportedIds.add(notificationId);
      pendingData = listeners.size === 0 ? data : null;
      listeners.forEach(listener => listener(data));
    },

    subscribe(listener: PressListener) {
      listeners.add(listener);
      if (pendingData) {
        listener(pendingData);
        pendingData = null;
      }
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
