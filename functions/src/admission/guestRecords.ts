import {
  findExceededLimit,
  getHeadcount,
  getRemainingCapacity,
  trimCompanionNames,
  type Occupancy,
} from '@foyer/domain/admission';
import {MAX_CAPACITY, paths, type Guest, type Party} from '@foyer/domain/model';
import {RefusalError} from '@foyer/domain/refusals';
import type {EventDraft} from '../eventChanges';
import {getPlanLimits} from '../rateLimits';

type NewGuest = Party &
  Pick<
    Guest,
    'id' | 'accessToken' | 'userId' | 'categoryId' | 'source' | 'replyStatus'
  >;

export async function requireGuest(
  draft: EventDraft,
  guestId: string,
): Promise<Guest> {
  const guest = await draft.get(paths.guest(draft.eventId, guestId));
  if (guest === null) {
    throw new RefusalError('guest_not_found');
  }
  return guest;
}

export async function readOccupancy(draft: EventDraft): Promise<Occupancy> {
  const {guestLimitPerEvent} = await getPlanLimits(draft);
  const {headcount, guestCount} = draft.counters;
  return {
    capacity: draft.event.capacity,
    headcount,
    guestCount,
    guestLimit: guestLimitPerEvent,
  };
}

/** Raises the capacity just enough for `partySize` more people, so no waiting party gains a place. */
export function raiseCapacityFor(draft: EventDraft, partySize: number): void {
  const {capacity} = draft.event;
  const requiredCapacity = draft.counters.headcount + partySize;
  if (capacity !== null && capacity < requiredCapacity) {
    draft.updateEvent({capacity: Math.min(requiredCapacity, MAX_CAPACITY)});
  }
}

export async function assertCanAdmit(
  draft: EventDraft,
  partySize: number,
): Promise<void> {
  const occupancy = await readOccupancy(draft);
  const exceededLimit = findExceededLimit(occupancy, partySize);
  if (exceededLimit) {
    throw new RefusalError(exceededLimit, {guestLimit: occupancy.guestLimit});
  }
}

/** Adds `guest` to the counters with `sign` 1, and subtracts it with -1. */
export function countGuest(
  draft: EventDraft,
  guest: Guest,
  sign: 1 | -1,
): void {
  const {guestCount, headcount, notComingCount} = draft.counters;
  draft.updateCounters({
    guestCount: guestCount + sign,
    headcount: headcount + sign * getHeadcount(guest),
    notComingCount:
      notComingCount + (guest.replyStatus === 'notComing' ? sign : 0),
  });
}

/** The caller has checked the limits, and claims the email and the access token. */
export function insertGuest(draft: EventDraft, fields: NewGuest): void {
  const guest: Guest = {
    ...fields,
    eventId: draft.eventId,
    companionNames: trimCompanionNames(fields),
    invitedAt: null,
    ticketCode: null,
    ticketIssuedAt: null,
    seat: null,
    emailedSeat: null,
    lastEmailStatus: null,
    scans: {},
    checkedInAt: null,
    checkedInBy: null,
    arrivedCount: 0,
    createdAt: draft.now,
  };
  draft.set(paths.guest(draft.eventId, guest.id), guest);
  countGuest(draft, guest, 1);
}

export function assertCapacityFor(
  draft: EventDraft,
  addedHeadcount: number,
): void {
  if (
    addedHeadcount >
    getRemainingCapacity({
      capacity: draft.event.capacity,
      headcount: draft.counters.headcount,
    })
  ) {
    throw new RefusalError('event_full');
  }
}

export function setGuestNote(
  draft: EventDraft,
  guestId: string,
  note: string | null,
): void {
  const path = paths.guestNote(draft.eventId, guestId);
  if (note === null) {
    draft.delete(path);
  } else {
    draft.set(path, {id: guestId, note});
  }
}

export async function assertCategoryExists(
  draft: EventDraft,
  categoryId: string | null,
): Promise<void> {
  if (
    categoryId !== null &&
    (await draft.get(paths.category(draft.eventId, categoryId))) === null
  ) {
    throw new RefusalError('category_not_found');
  }
}
