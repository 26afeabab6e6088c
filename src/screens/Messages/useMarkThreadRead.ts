import {getUnreadCount} from '@foyer/domain/messages';
import type {MessageThread, Role} from '@foyer/domain/model';
import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useOperationCaller} from '../../hooks/useOperation';
import {useDevice} from '../../services';

/** Marks `thread` read while it is on screen. */
export function useMarkThreadRead(
  thread: MessageThread | null,
  role: Role,
): void {
  const {lifecycle} = useDevice();
  const callOperation = useOperationCaller();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const [isForeground, setIsForeground] = useState(true);

  useEffect(() => lifecycle.subscribe(setIsForeground), [lifecycle]);

  useEffect(() => {
    if (
      thread &&
      getUnreadCount(thread, role) > 0 &&
      isFocused &&
      isForeground &&
      isOnline
    ) {
      // After a failure the badge stays, and the next visit tries again.
      callOperation('markThreadRead', {
        eventId: thread.eventId,
        guestId: thread.id,
        role,
      }).catch(() => {});
    }
  }, [callOperation, thread, role, isFocused, isForeground, isOnline]);
}
