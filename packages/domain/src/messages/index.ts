import {z} from 'zod';
import {isNotArrived} from '../checkIn/attendance';
import {
  createTextSchema,
  idSchema,
  MAX_MESSAGE_LENGTH,
  type Guest,
  type Message,
  type MessageThread,
  type Role,
} from '../model';

export const messageBodySchema = createTextSchema(MAX_MESSAGE_LENGTH).min(
  1,
  'Write a message',
);

export const audienceSchema = z.discriminatedUnion('type', [
  z.object({type: z.literal('everyone')}),
  z.object({type: z.literal('notArrived')}),
  z.object({type: z.literal('category'), categoryId: idSchema}),
]);

export type Audience = z.output<typeof audienceSchema>;

function isInAudience(guest: Guest, audience: Audience): boolean {
  switch (audience.type) {
    case 'everyone':
      return true;
    case 'notArrived':
      return isNotArrived(guest);
    case 'category':
      return guest.categoryId === audience.categoryId;
  }
}

/** Guests who are not coming are in no audience. */
export function selectAudience(
  guests: readonly Guest[],
  audience: Audience,
): Guest[] {
  return guests.filter(
    guest => guest.replyStatus !== 'notComing' && isInAudience(guest, audience),
  );
}

export function getUnreadCount(
  thread: MessageThread,
  readerRole: Role,
): number {
  return readerRole === 'host' ? thread.hostUnread : thread.guestUnread;
}

export function isMessageRead(
  message: Message,
  thread: MessageThread,
): boolean {
  const recipientReadAt =
    message.senderRole === 'host' ? thread.guestReadAt : thread.hostReadAt;
  return recipientReadAt !== null && message.sentAt <= recipientReadAt;
}
