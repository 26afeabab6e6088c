import {paths} from '@foyer/domain/model';
import {getResourceData} from '../../hooks/resource';
import {useDocument} from '../../hooks/useSubscription';

/** The host's messages that the guest has not read; 0 until it is known. */
export function useGuestUnreadCount(eventId: string, guestId: string): number {
  return (
    getResourceData(useDocument(paths.thread(eventId, guestId)))?.guestUnread ??
    0
  );
}
