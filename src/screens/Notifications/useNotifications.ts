import type {Notification} from '@foyer/domain/model';
import {useCallback} from 'react';
import {subscribeToRecentNotifications} from '../../api/notifications';
import {useProfile} from '../../hooks/useSession';
import {useSubscription, type Subscribe} from '../../hooks/useSubscription';

export function useNotifications() {
  const userId = useProfile()?.id;
  const subscribe = useCallback<Subscribe<Notification[]>>(
    (backend, observer) =>
      userId === undefined
        ? () => {}
        : subscribeToRecentNotifications(backend, userId, observer),
    [userId],
  );
  return useSubscription(subscribe);
}

export function getUnreadIds(notifications: Notification[] | null): string[] {
  return (notifications ?? [])
    .filter(({readAt}) => readAt === null)
    .map(({id}) => id);
}
