import {isReachable, selectAudience} from '@foyer/domain/messages';
import {collections} from '@foyer/domain/model';
import type {EventDraft} from '../eventChanges';
import {queueGuestNotification} from '../notifications/queueNotification';

/** Tells every guest who has not declined. A draft has nobody to tell. */
export async function notifyGuests(
  draft: EventDraft,
  type: 'eventChanged' | 'eventCancelled',
): Promise<void> {
  if (draft.event.publishedAt === null) {
    return;
  }
  const guests = await draft.list(collections.guests(draft.eventId));
  const recipients = selectAudience(guests, {type: 'everyone'}).filter(
    isReachable,
  );
  recipients.forEach(guest => queueGuestNotification(draft, guest, {type}));
}
