import {paths, type Guest, type Message} from '@foyer/domain/model';
import type {EventDraft} from '../eventChanges';
import {
  queueGuestNotification,
  queueHostNotification,
} from '../notifications/queueNotification';

const PREVIEW_LENGTH = 120;

type NewMessage = Pick<
  Message,
  'id' | 'requestId' | 'senderRole' | 'body' | 'isAnnouncement'
>;

/** Adds a message to the guest's thread, creating the thread if needed, and notifies the recipient. */
export async function appendMessage(
  draft: EventDraft,
  guest: Guest,
  message: NewMessage,
): Promise<void> {
  const {eventId} = draft;
  const {body, senderRole} = message;
  const threadPath = paths.thread(eventId, guest.id);
  const thread = await draft.get(threadPath);
  const sentAt = Math.max(draft.now, (thread?.lastMessageAt ?? 0) + 1);

  draft.set(paths.message(eventId, guest.id, message.id), {
    ...message,
    threadId: guest.id,
    sentAt,
  });
  draft.set(threadPath, {
    id: guest.id,
    eventId,
    guestName: guest.name,
    lastMessageAt: sentAt,
    lastMessagePreview: Array.from(body.replace(/\s+/g, ' '))
      .slice(0, PREVIEW_LENGTH)
      .join(''),
    lastSenderRole: senderRole,
    hostUnread: (thread?.hostUnread ?? 0) + (senderRole === 'guest' ? 1 : 0),
    guestUnread: (thread?.guestUnread ?? 0) + (senderRole === 'host' ? 1 : 0),
    hostReadAt: thread?.hostReadAt ?? null,
    guestReadAt: thread?.guestReadAt ?? null,
  });

  if (senderRole === 'host') {
    queueGuestNotification(draft, guest, {type: 'message', body});
  } else {
    queueHostNotification(draft, {
      type: 'message',
      guestId: guest.id,
      title: `${guest.name} · ${draft.event.title}`,
      body,
    });
  }
}
