import type {Category, Guest} from '../model';

export type CheckInCounts = {
  /** Guests who are checked in, with or without a ticket. */
  checkedInCount: number;
  /** Guests who hold a ticket. */
  ticketCount: number;
  /** Guests who hold a ticket and are checked in. */
  checkedInTicketCount: number;
};

export type CategoryAttendance = CheckInCounts & {
  /** Null for the uncategorised guests. */
  category: Category | null;
};

export type Attendance = CheckInCounts & {
  /** Sum of the ticket holders' party sizes. */
  expectedHeadcount: number;
  /** People of those parties who have arrived. */
  arrivedHeadcount: number;
  /** People who arrived with a guest who has no ticket. */
  ticketlessHeadcount: number;
  /** Categories that have ticket holders. Empty if no ticket holder has a category. */
  categories: CategoryAttendance[];
  notArrivedGuests: Guest[];
};

export function isNotArrived(
  guest: Pick<Guest, 'ticketCode' | 'checkedInAt'>,
): boolean {
  return guest.ticketCode !== null && guest.checkedInAt === null;
}

export function countCheckIns(guests: readonly Guest[]): CheckInCounts {
  const counts = {checkedInCount: 0, ticketCount: 0, checkedInTicketCount: 0};
  for (const {ticketCode, checkedInAt} of guests) {
    counts.checkedInCount += Number(checkedInAt !== null);
    counts.ticketCount += Number(ticketCode !== null);
    counts.checkedInTicketCount += Number(
      ticketCode !== null && checkedInAt !== null,
    );
  }
  return counts;
}

/** A whole percentage that is 100 only when every ticket holder is in. */
export function getAttendancePercentage({
  checkedInTicketCount,
  ticketCount,
}: CheckInCounts): number {
  if (ticketCount === 0) {
    return 0;
  }
  const percentage = Math.round((100 * checkedInTicketCount) / ticketCount);
  return checkedInTicketCount < ticketCount
    ? Math.min(percentage, 99)
    : percentage;
}

function sumArrivedPeople(guests: readonly Guest[]): number {
  // The host can reduce a party after it arrived.
  return guests.reduce(
    (sum, guest) => sum + Math.min(guest.arrivedCount, guest.partySize),
    0,
  );
}

function countByCategory(
  ticketHolders: readonly Guest[],
  categories: readonly Category[],
): CategoryAttendance[] {
  const guestsByCategoryId = new Map<string | null, Guest[]>(
    categories.map(category => [category.id, []]),
  );
  const uncategorisedGuests: Guest[] = [];
  for (const guest of ticketHolders) {
    (guestsByCategoryId.get(guest.categoryId) ?? uncategorisedGuests).push(
      guest,
    );
  }
  if (uncategorisedGuests.length === ticketHolders.length) {
    return [];
  }
  return [
    ...categories.map(category => ({
      category,
      ...countCheckIns(guestsByCategoryId.get(category.id) ?? []),
    })),
    {category: null, ...countCheckIns(uncategorisedGuests)},
  ].filter(({ticketCount}) => ticketCount > 0);
}

export function computeAttendance(
  guests: readonly Guest[],
  categories: readonly Category[],
): Attendance {
  const ticketHolders = guests.filter(guest => guest.ticketCode !== null);
  const arrivedHeadcount = sumArrivedPeople(ticketHolders);
  return {
    ...countCheckIns(guests),
    expectedHeadcount: ticketHolders.reduce(
      (sum, guest) => sum + guest.partySize,
      0,
    ),
    arrivedHeadcount,
    ticketlessHeadcount: sumArrivedPeople(guests) - arrivedHeadcount,
    categories: countByCategory(ticketHolders, categories),
    notArrivedGuests: ticketHolders.filter(isNotArrived),
  };
}
