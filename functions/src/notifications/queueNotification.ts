import type {
  Event,
  Guest,
  Notification,
  NotificationType,
} from '@foyer/domain/model';
import {createId} from '../identifiers';
import {NOTIFICATION_TEXT} from './notificationText';

type NotificationDraft = {
  readonly event: Event;
  readonly now: number;
  addNotification(notification: Notification): void;
};

type NotificationContent = Pick<
  Notification,
  'type' | 'guestId' | 'recipientRole' | 'title' | 'body'
>;
type Addressing = Pick<
  Notification,
  'channel' | 'userId' | 'detachedRecipient'
>;

function addNotification(
  draft: NotificationDraft,
  content: NotificationContent,
  addressing: Addressing,
): void {
  draft.addNotification({
    id: createId(),
    eventId: draft.event.id,
    ...content,
    ...addressing,
    status: 'queued',
    leaseExpiresAt: null,
    deliveredAt: null,
    readAt: null,
    createdAt: draft.now,
  });
}

/** Queues a push for a linked account and an email. With both, a message is emailed only if its push fails. */
export function queueGuestNotification(
  draft: NotificationDraft,
  guest: Pick<Guest, 'id' | 'name' | 'email' | 'userId'>,
  {type, body}: {type: NotificationType; body?: string | null},
): void {
  const text = NOTIFICATION_TEXT[type];
  const content: NotificationContent = {
    type,
    guestId: guest.id,
    recipientRole: 'guest',
    title: text.getTitle(draft.event),
    body: body || text.body,
  };
  if (guest.userId !== null) {
    addNotification(draft, content, {
      channel: 'push',
      userId: guest.userId,
      detachedRecipient: null,
    });
  }
  if (guest.email !== null && (guest.userId === null || type !== 'message')) {
    const detachedRecipient =
      type === 'eventCancelled'
        ? {name: guest.name, address: guest.email}
        : null;
    addNotification(draft, content, {
      channel: 'email',
      userId: null,
      detachedRecipient,
    });
  }
}

/** Queues a push. Delivery applies the host's switches and the email fallback. */
export function queueHostNotification(
  draft: NotificationDraft,
  {type, guestId, title, body}: Omit<NotificationContent, 'recipientRole'>,
): void {
  addNotification(
    draft,
    {type, guestId, title, body, recipientRole: 'host'},
    {channel: 'push', userId: draft.event.hostId, detachedRecipient: null},
  );
}
