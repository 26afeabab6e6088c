import type {Role} from './account';

/** `id` is the guest's ID. */
export type MessageThread = {
  id: string;
  eventId: string;
  guestName: string;
  lastMessageAt: number;
  lastMessagePreview: string;
  lastSenderRole: Role;
  hostUnread: number;
  guestUnread: number;
  /** A message has been read if its `sentAt` is not after the recipient's value. */
  hostReadAt: number | null;
  guestReadAt: number | null;
};

export type Message = {
  id: string;
  threadId: string;
  /** Lets the sender replace its unsent copy. */
  requestId: string;
  senderRole: Role;
  body: string;
  isAnnouncement: boolean;
  /** Strictly increasing within a thread. */
  sentAt: number;
};

export type NotificationType =
  | 'registration'
  | 'ticket'
  | 'message'
  | 'reminder'
  | 'invitation'
  | 'replyReminder'
  | 'waitlist'
  | 'guestLink'
  | 'cancellation'
  | 'eventChanged'
  | 'eventCancelled';

export type Notification = {
  id: string;
  eventId: string;
  /** The guest that it is sent to or, for a host, is about. */
  guestId: string | null;
  recipientRole: Role;
  /** Null for an email, so that the in-app list shows each notification once. */
  userId: string | null;
  /** Set only while an `eventCancelled` email is queued, because it outlives the guest record. */
  detachedRecipient: {name: string; address: string} | null;
  type: NotificationType;
  channel: 'email' | 'push';
  status: 'queued' | 'sent' | 'failed';
  title: string;
  body: string;
  /** A sender owns the notification until this time. */
  leaseExpiresAt: number | null;
  deliveredAt: number | null;
  readAt: number | null;
  createdAt: number;
};

export type OutboxEntry = {
  id: string;
  eventId: string;
  notificationIds: string[];
  createdAt: number;
};
