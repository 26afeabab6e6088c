import {getUnreadCount} from '@foyer/domain/messages';
import type {MessageThread, Role} from '@foyer/domain/model';
import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {markNotificationsRead} from '../../api/notifications';
import {getResourceData} from '../../hooks/resource';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useOperationCaller} from '../../hooks/useOperation';
import {useBackend, useDevice} from '../../services';
import {
  getUnreadIds,
  useNotifications,
} from '../Notifications/useNotifications';

/** Marks `thread` and its notifications read while it is on screen. After a failure the badges stay until the next visit. */
export function useMarkThreadRead(
  thread: MessageThread | null,
  role: Role,
): void {
  const backend = useBackend();
  const {lifecycle} = useDevice();
  const callOperation = useOperationCaller();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const notifications = getResourceData(useNotifications());
  const [isForeground, setIsForeground] = useState(true);
  const visibleThread = isFocused && isForeground && isOnline ? thread : null;
  // A refused write is rolled back to unread, which would otherwise repeat it without end.
  const [attemptedIds] = useState(() => new Set<string>());

  useEffect(() => lifecycle.subscribe(setIsForeground), [lifecycle]);

  useEffect(() => {
    if (visibleThread && getUnreadCount(visibleThread, role) > 0) {
      callOperation('markThreadRead', {
        eventId: visibleThread.eventId,
        guestId: visibleThread.id,
        role,
      }).catch(() => {});
    }
  }, [callOperation, visibleThread, role]);

  useEffect(() => {
    const notificationIds = getUnreadIds(
      (notifications ?? []).filter(
        ({id, type, eventId, guestId, recipientRole}) =>
          type === 'message' &&
          eventId === visibleThread?.eventId &&
          guestId === visibleThread.id &&
          recipientRole === role &&
          !attemptedIds.has(id),
      ),
    );
    if (notificationIds.length > 0) {
      notificationIds.forEach(id => attemptedIds.add(id));
      markNotificationsRead(backend, notificationIds).catch(() => {});
    }
  }, [attemptedIds, backend, notifications, visibleThread, role]);
}
