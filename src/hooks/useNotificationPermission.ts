import {useCallback, useEffect, useState} from 'react';
import type {NotificationPermission} from '../device';
import {useDevice} from '../services';

/** `permission` is null until read, and is read again after a visit to the system settings. */
export function useNotificationPermission() {
  const {notifications, lifecycle} = useDevice();
  const [permission, setPermission] = useState<NotificationPermission | null>(
    null,
  );

  useEffect(() => {
    const readPermission = () =>
      notifications.getPermission().then(setPermission);
    readPermission();
    return lifecycle.subscribe(readPermission);
  }, [notifications, lifecycle]);

  const requestPermission = useCallback(
    () => notifications.requestPermission().then(setPermission),
    [notifications],
  );
  return {permission, requestPermission};
}

/** Shows the system prompt, if it was never shown, once the user has something to be notified about. */
export function useNotificationPrompt(isRelevant: boolean) {
  const {permission, requestPermission} = useNotificationPermission();
  useEffect(() => {
    if (isRelevant && permission === 'notAsked') {
      requestPermission();
    }
  }, [isRelevant, permission, requestPermission]);
}
