import type {EventCounters} from '@foyer/domain/model';
import type {Roster} from '../../hooks/useRoster';

export type GuestCounts = Omit<EventCounters, 'waitlistCount' | 'revision'> & {
  /** Absent when counted from the roster, which has no waitlist. */
  waitlistCount?: number;
};

export function countRosterGuests({
  guests,
  seatsByGuestId,
}: Roster): GuestCounts {
  const registeredGuests = guests.filter(
    ({replyStatus}) => replyStatus !== 'notComing',
  );
  return {
    guestCount: guests.length,
    notComingCount: guests.length - registeredGuests.length,
    headcount: registeredGuests.reduce(
      (sum, {partySize}) => sum + partySize,
      0,
    ),
    seatedGuestCount: seatsByGuestId.size,
  };
}

/** Guests who have not declined. */
export function getRegisteredCount({
  guestCount,
  notComingCount,
}: GuestCounts): number {
  return guestCount - notComingCount;
}

export function getUnseatedCount(counters: GuestCounts): number {
  return getRegisteredCount(counters) - counters.seatedGuestCount;
}
