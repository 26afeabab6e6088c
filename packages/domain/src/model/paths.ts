import type {Plan, User} from './account';
import type {Event, EventCounters, EventFile, SlugRecord} from './event';
import type {
  AccessTokenRecord,
  Category,
  CheckInConflict,
  EmailClaim,
  Guest,
  GuestAccount,
  GuestNote,
  RevokedTicket,
  WaitlistEntry,
} from './guest';
import type {
  Message,
  MessageThread,
  Notification,
  OutboxEntry,
} from './messaging';
import type {Landmark, SeatingRule, SeatingTable} from './seating';

/** A Firestore path that carries its document type for the compiler. */
export type DocumentPath<T = unknown> = string & {readonly documentType?: T};
export type CollectionPath<T = unknown> = string & {readonly itemType?: T};

export const collections = {
  events: (): CollectionPath<Event> => 'events',
  notifications: (): CollectionPath<Notification> => 'notifications',
  outbox: (): CollectionPath<OutboxEntry> => 'outbox',
  accessTokens: (): CollectionPath<AccessTokenRecord> => 'accessTokens',
  guests: (eventId: string): CollectionPath<Guest> =>
    `events/${eventId}/guests`,
  waitlist: (eventId: string): CollectionPath<WaitlistEntry> =>
    `events/${eventId}/waitlist`,
  guestNotes: (eventId: string): CollectionPath<GuestNote> =>
    `events/${eventId}/guestNotes`,
  categories: (eventId: string): CollectionPath<Category> =>
    `events/${eventId}/categories`,
  tables: (eventId: string): CollectionPath<SeatingTable> =>
    `events/${eventId}/tables`,
  landmarks: (eventId: string): CollectionPath<Landmark> =>
    `events/${eventId}/landmarks`,
  seatingRules: (eventId: string): CollectionPath<SeatingRule> =>
    `events/${eventId}/seatingRules`,
  revokedTickets: (eventId: string): CollectionPath<RevokedTicket> =>
    `events/${eventId}/revokedTickets`,
  checkInConflicts: (eventId: string): CollectionPath<CheckInConflict> =>
    `events/${eventId}/checkInConflicts`,
  files: (eventId: string): CollectionPath<EventFile> =>
    `events/${eventId}/files`,
  threads: (eventId: string): CollectionPath<MessageThread> =>
    `events/${eventId}/threads`,
  messages: (eventId: string, guestId: string): CollectionPath<Message> =>
    `events/${eventId}/threads/${guestId}/messages`,
};

function joinPath<T>(
  collectionPath: CollectionPath<T>,
  id: string,
): DocumentPath<T> {
  return `${collectionPath}/${id}`;
}

export const paths = {
  user: (userId: string): DocumentPath<User> => `users/${userId}`,
  plan: (userId: string): DocumentPath<Plan> => `plans/${userId}`,
  slug: (slug: string): DocumentPath<SlugRecord> => `slugs/${slug}`,
  accessToken: (accessToken: string) =>
    joinPath(collections.accessTokens(), accessToken),
  notification: (id: string) => joinPath(collections.notifications(), id),
  outboxEntry: (id: string) => joinPath(collections.outbox(), id),
  event: (eventId: string) => joinPath(collections.events(), eventId),
  counters: (eventId: string): DocumentPath<EventCounters> =>
    `events/${eventId}/counters/totals`,
  guestAccount: (eventId: string, userId: string): DocumentPath<GuestAccount> =>
    `events/${eventId}/guestAccounts/${userId}`,
  /** `claimId` is a hash of the email, which may contain a slash. */
  emailClaim: (eventId: string, claimId: string): DocumentPath<EmailClaim> =>
    `events/${eventId}/emailClaims/${claimId}`,
  guest: (eventId: string, guestId: string) =>
    joinPath(collections.guests(eventId), guestId),
  waitlistEntry: (eventId: string, guestId: string) =>
    joinPath(collections.waitlist(eventId), guestId),
  guestNote: (eventId: string, guestId: string) =>
    joinPath(collections.guestNotes(eventId), guestId),
  category: (eventId: string, id: string) =>
    joinPath(collections.categories(eventId), id),
  table: (eventId: string, id: string) =>
    joinPath(collections.tables(eventId), id),
  landmark: (eventId: string, id: string) =>
    joinPath(collections.landmarks(eventId), id),
  seatingRule: (eventId: string, id: string) =>
    joinPath(collections.seatingRules(eventId), id),
  revokedTicket: (eventId: string, ticketCode: string) =>
    joinPath(collections.revokedTickets(eventId), ticketCode),
  checkInConflict: (eventId: string, id: string) =>
    joinPath(collections.checkInConflicts(eventId), id),
  file: (eventId: string, id: string) =>
    joinPath(collections.files(eventId), id),
  thread: (eventId: string, guestId: string) =>
    joinPath(collections.threads(eventId), guestId),
  message: (eventId: string, guestId: string, id: string) =>
    joinPath(collections.messages(eventId, guestId), id),
};
