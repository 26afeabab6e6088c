import type {SeatLocation} from './seating';

/** Each colour has a contrast of at least 4.5 with white text. */
export const CATEGORY_COLOURS = [
  '#7C3AED',
  '#0E7490',
  '#1565C0',
  '#BE185D',
  '#15803D',
  '#B45309',
  '#4338CA',
  '#B91C1C',
  '#4D7C0F',
  '#475569',
] as const;

export type Category = {
  id: string;
  eventId: string;
  name: string;
  colour: string;
  inChargeName: string | null;
  inChargePhone: string | null;
};

export type GuestSource = 'self' | 'manual' | 'csv' | 'walkIn';
export type ReplyStatus = 'coming' | 'notComing' | 'noReply';

/** Keyed by question ID: one value per party or per person, each a text or a choice ID. */
export type Answers = Record<string, string[]>;

export type Scan = {
  scannedAt: number;
  arrivedCount: number;
  deviceName: string;
  isUndone: boolean;
};

/** The only fields of a guest that the host's phone writes. */
export type CheckInFields = {
  /** Keyed by scan ID. */
  scans: Record<string, Scan>;
  /** `scannedAt` of the earliest scan that is not undone. */
  checkedInAt: number | null;
  /** `deviceName` of that scan. */
  checkedInBy: string | null;
  arrivedCount: number;
};

/** The details that a guest and a waitlist entry share. */
export type Party = {
  name: string;
  /** Trimmed and lower-cased. */
  email: string | null;
  phone: string | null;
  partySize: number;
  companionNames: string[];
  answers: Answers;
};

export type Guest = Party &
  CheckInFields & {
    id: string;
    eventId: string;
    userId: string | null;
    categoryId: string | null;
    source: GuestSource;
    replyStatus: ReplyStatus;
    invitedAt: number | null;
    accessToken: string;
    ticketCode: string | null;
    ticketIssuedAt: number | null;
    /** The seats printed on the ticket; null without one. `SeatingTable.seats` is the plan itself. */
    seat: SeatLocation | null;
    /** `seat` as of the last ticket email. */
    emailedSeat: SeatLocation | null;
    lastEmailStatus: 'queued' | 'sent' | 'failed' | null;
    createdAt: number;
  };

/** Its ID and access token become the guest's on admission, so emailed links stay valid. */
export type WaitlistEntry = Party & {
  id: string;
  eventId: string;
  userId: string | null;
  accessToken: string;
  /** Ascending order of arrival; `createdAt` is equal within a batch. */
  sequenceNumber: number;
  createdAt: number;
};

/** Stored apart from the guest, because Firestore rules cannot hide one field. */
export type GuestNote = {id: string; note: string};

/** Grants an account read access to an event. `guestIds` includes waitlist entries. */
export type GuestAccount = {
  userId: string;
  eventId: string;
  guestIds: string[];
};

export type EmailClaim = {eventId: string; email: string; guestId: string};

export type AccessTokenRecord = {eventId: string; guestId: string};

/** `id` is the revoked ticket code. */
export type RevokedTicket = {
  id: string;
  guestId: string;
  guestName: string;
  revokedAt: number;
};

export type CheckInConflict = {
  id: string;
  type:
    | 'doubleEntry'
    | 'revokedTicket'
    | 'deletedGuest'
    | 'refusedWalkIn'
    | 'refusedScan';
  guestId: string;
  guestName: string;
  /** The contact details of a refused walk-in. */
  email: string | null;
  phone: string | null;
  scannedAt: number;
  arrivedCount: number;
  deviceName: string;
  /** The server's refusal reason, for the refused types. */
  reason: string | null;
  resolvedAt: number | null;
};
