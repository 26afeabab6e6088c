import {z} from 'zod';
import {partySizeSchema} from '../admission/partySchemas';
import {
  createOptionalSchema,
  emailSchema,
  nameSchema,
  phoneSchema,
  type Guest,
} from '../model';
import {deriveCheckInFields, mergeScans} from './scans';

export const walkInSchema = z.object({
  name: nameSchema,
  email: createOptionalSchema(emailSchema),
  phone: createOptionalSchema(phoneSchema),
  partySize: partySizeSchema,
});
export type WalkIn = z.output<typeof walkInSchema>;

/** Everything that one phone has yet to sync for one guest. */
export const queueEntrySchema = z.object({
  eventId: z.string(),
  guestId: z.string(),
  guestName: z.string(),
  /** The scanned code; null for a manual check-in, an undo or a walk-in. */
  ticketCode: z.string().nullable(),
  /** Set if the guest has to be created first. */
  walkIn: walkInSchema.nullable(),
  /** Lets the walk-in raise the capacity of a full event. */
  raiseCapacity: z.boolean().optional(),
  scans: z.record(
    z.string(),
    z.object({
      scannedAt: z.number(),
      arrivedCount: z.int(),
      deviceName: z.string(),
      isUndone: z.boolean(),
    }),
  ),
});
export type QueueEntry = z.output<typeof queueEntrySchema>;

export function getQueueEntryKey({
  eventId,
  guestId,
}: Pick<QueueEntry, 'eventId' | 'guestId'>): string {
  return `${eventId}/${guestId}`;
}

export function mergeQueueEntries(
  queuedEntry: QueueEntry | undefined,
  addedEntry: QueueEntry,
): QueueEntry {
  if (!queuedEntry) {
    return addedEntry;
  }
  return {
    ...addedEntry,
    ticketCode: addedEntry.ticketCode ?? queuedEntry.ticketCode,
    walkIn: addedEntry.walkIn ?? queuedEntry.walkIn,
    raiseCapacity: addedEntry.raiseCapacity ?? queuedEntry.raiseCapacity,
    scans: mergeScans(queuedEntry.scans, addedEntry.scans),
  };
}

/** The guest that lists show until the server has created the walk-in. */
export function buildWalkInGuest(
  {eventId, guestId, scans}: QueueEntry,
  walkIn: WalkIn,
): Guest {
  const checkInFields = deriveCheckInFields(scans, walkIn.partySize);
  return {
    ...walkIn,
    ...checkInFields,
    id: guestId,
    eventId,
    companionNames: [],
    answers: {},
    userId: null,
    categoryId: null,
    source: 'walkIn',
    replyStatus: 'coming',
    invitedAt: null,
    accessToken: '',
    ticketCode: null,
    ticketIssuedAt: null,
    seat: null,
    emailedSeat: null,
    lastEmailStatus: null,
    createdAt: checkInFields.checkedInAt ?? 0,
  };
}
