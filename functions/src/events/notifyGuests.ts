import {selectAudience} from '@foyer/domain/messages';
import {collections} from '@foyer/domain/model';
import type {EventDraft} from '../eventChanges';
import {queueGuestNotification} from '../notifications/queueNotification';

/** Tells every guest who has not declined, and every waiting party. A draft has nobody to tell. */
export async function notifyGuests(
  draft: EventDraft,
  type: 'eventChanged' | 'eventCancelled',
): Promise<void> {
  if (draft.event.publishedAt === null) {
    return;
  }
  const [guests, waitlist] = await Promise.all([
    draft.list(collections.guests(draft.eventId)),
    draft.list(collections.waitlist(draft.eventId)),
  ]);
  for (const recipient of [
    ...selectAudience(guests, {type: 'everyone'}),
    ...waitlist,
  ]) {
    queueGuestNotification(draft, recipient, {type});
  }
}
