import type {Notification, NotificationType} from '@foyer/domain/model';
import type {EventDraft} from '../eventChanges/EventDraft';
import {consumeRateLimit} from '.';

/** These have their own quota, so that announcements cannot block registration or seating. */
const TRANSACTIONAL_TYPES: readonly NotificationType[] = [
  'registration',
  'ticket',
  'waitlist',
  'guestLink',
  'eventCancelled',
];

/** A message's push counts, because it becomes an email if it fails. */
function isGuestEmail({recipientRole, channel, type}: Notification): boolean {
  return (
    recipientRole === 'guest' && (channel === 'email' || type === 'message')
  );
}

/** Counts the emails that `draft` has queued against the host's daily quotas, or refuses. */
export async function consumeEmailQuotas(draft: EventDraft): Promise<void> {
  const emails = draft.notifications.filter(isGuestEmail);
  const transactionalCount = emails.filter(({type}) =>
    TRANSACTIONAL_TYPES.includes(type),
  ).length;
  await consumeRateLimit(draft, 'transactionalEmails', {
    amount: transactionalCount,
  });
  await consumeRateLimit(draft, 'hostInitiatedEmails', {
    amount: emails.length - transactionalCount,
  });
}
