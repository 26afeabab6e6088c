export const EVENT_FORMAT_VERSION = 1;

export const OCCASION_TYPES = [
  'wedding',
  'birthday',
  'seminar',
  'meeting',
  'social',
  'other',
] as const;
export type OccasionType = (typeof OCCASION_TYPES)[number];

export type SeatingMode = 'assigned' | 'open';

export type Question = {
  id: string;
  label: string;
  type: 'text' | 'choice';
  /** Empty for a text question. Answers store the choice ID, so renaming a choice keeps them. */
  choices: {id: string; label: string; isArchived: boolean}[];
  isRequired: boolean;
  scope: 'party' | 'person';
  /** An archived question is no longer asked; its answers remain readable. */
  isArchived: boolean;
};

/** All times in the model are milliseconds since the Unix epoch. */
export type Event = {
  id: string;
  formatVersion: number;
  hostId: string;
  title: string;
  occasionType: OccasionType;
  startAt: number;
  endAt: number;
  /** IANA name. Every time of this event is displayed in it. */
  timeZone: string;
  venueName: string;
  venueAddress: string | null;
  hostedBy: string | null;
  description: string;
  /** Maximum headcount. */
  capacity: number | null;
  registrationOpen: boolean;
  slug: string;
  bannerKey: string | null;
  seatingMode: SeatingMode;
  ticketsHeld: boolean;
  maxPartySize: number;
  waitlistEnabled: boolean;
  questions: Question[];
  publishedAt: number | null;
  firstCheckInAt: number | null;
  /** Set when deletion starts. The event is then hidden and refuses writes. */
  deletedAt: number | null;
  createdAt: number;
};

/** Every server change to an event's data writes this document, which serializes the changes. */
export type EventCounters = {
  /** Guest records, whatever their reply. The plan limit applies to it. */
  guestCount: number;
  /** Guest records whose reply is `notComing`. */
  notComingCount: number;
  /** Sum of the party sizes of guests whose reply is not `notComing`. */
  headcount: number;
  seatedGuestCount: number;
  /** Parties on the waitlist. */
  waitlistCount: number;
  revision: number;
};

export const INITIAL_EVENT_COUNTERS: EventCounters = {
  guestCount: 0,
  notComingCount: 0,
  headcount: 0,
  seatedGuestCount: 0,
  waitlistCount: 0,
  revision: 0,
};

export type SlugRecord = {eventId: string};

export type EventFile = {
  id: string;
  eventId: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
  storageKey: string;
  uploadedAt: number;
};
