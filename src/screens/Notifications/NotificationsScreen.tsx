import type {Notification} from '@foyer/domain/model';
import CheckCheck from 'lucide-react-native/icons/check-check';
import {markNotificationsRead} from '../../api/notifications';
import {
  EmptyState,
  IconButton,
  OfflineNotice,
  ResourceView,
  Screen,
  useToast,
} from '../../components';
import {getResourceData} from '../../hooks/resource';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useIsOnline} from '../../hooks/useIsOnline';
import {openNotification} from '../../navigation/openNotification';
import {useBackend} from '../../services';
import {NotificationRow} from './NotificationRow';
import {getUnreadIds, useNotifications} from './useNotifications';

export function NotificationsScreen() {
  const backend = useBackend();
  const toast = useToast();
  const now = useCurrentTime();
  const isOnline = useIsOnline();
  const resource = useNotifications();
  const unreadIds = getUnreadIds(getResourceData(resource));

  function markRead(notificationIds: string[]) {
    markNotificationsRead(backend, notificationIds).catch(toast.showError);
  }

  function handlePress(notification: Notification) {
    if (notification.readAt === null && isOnline) {
      markRead([notification.id]);
    }
    openNotification(notification);
  }

  return (
    <Screen
      title="Notifications"
      subtitle={unreadIds.length > 0 ? `${unreadIds.length} new` : undefined}
      actions={
        unreadIds.length > 0 && (
          <IconButton
            icon={CheckCheck}
            label="Mark all as read"
            isDisabled={!isOnline}
            onPress={() => markRead(unreadIds)}
          />
        )
      }>
      <ResourceView resource={resource}>
        {notifications => (
          <>
            {!isOnline && <OfflineNotice />}
            {notifications.length === 0 && (
              <EmptyState
                illustration="notifications"
                title="Nothing new"
                message="Registrations, tickets and messages will show up here."
              />
            )}
            {notifications.map(notification => (
              <NotificationRow
                key={notification.id}
                notification={notification}
                now={now}
                onPress={() => handlePress(notification)}
              />
            ))}
          </>
        )}
      </ResourceView>
    </Screen>
  );
}
