import type {
  Event,
  EventCounters,
  Guest,
  Party,
  Plan,
  WaitlistEntry,
} from '../model';
import {foldText} from '../search';

export type Occupancy = {
  capacity: number | null;
  headcount: number;
  guestLimit: number;
  guestCount: number;
};

export type LimitRefusal = 'event_full' | 'guest_limit_reached';

export function getRemainingCapacity({
  capacity,
  headcount,
}: Pick<Occupancy, 'capacity' | 'headcount'>): number {
  return capacity === null ? Infinity : Math.max(0, capacity - headcount);
}

/** The people that a guest adds to the headcount. */
export function getHeadcount({
  replyStatus,
  partySize,
}: Pick<Guest, 'replyStatus' | 'partySize'>): number {
  return replyStatus === 'notComing' ? 0 : partySize;
}

/** Returns the limit that one more guest record with `partySize` people would exceed. */
export function findExceededLimit(
  occupancy: Occupancy,
  partySize: number,
): LimitRefusal | null {
  if (partySize > getRemainingCapacity(occupancy)) {
    return 'event_full';
  }
  return occupancy.guestCount >= occupancy.guestLimit
    ? 'guest_limit_reached'
    : null;
}

/** What self-registration does for a party of `partySize` at a published event that has not ended. */
export function getRegistrationState(
  event: Pick<Event, 'registrationOpen' | 'capacity' | 'waitlistEnabled'>,
  {headcount, guestCount, waitlistCount}: EventCounters,
  {guestLimitPerEvent: guestLimit}: Pick<Plan, 'guestLimitPerEvent'>,
  partySize = 1,
): 'open' | 'waitlist' | 'full' | 'closed' {
  if (!event.registrationOpen) {
    return 'closed';
  }
  if (
    findExceededLimit(
      {capacity: event.capacity, headcount, guestCount, guestLimit},
      partySize,
    ) === null
  ) {
    return 'open';
  }
  return event.waitlistEnabled && waitlistCount < guestLimit
    ? 'waitlist'
    : 'full';
}

/** Selects in order of arrival. A party that does not fit keeps its position and blocks nobody. */
export function selectAdmissibleEntries(
  entries: readonly WaitlistEntry[],
  initialOccupancy: Occupancy,
): WaitlistEntry[] {
  const occupancy = {...initialOccupancy};
  return [...entries]
    .sort((first, second) => first.sequenceNumber - second.sequenceNumber)
    .filter(({partySize}) => {
      if (findExceededLimit(occupancy, partySize) !== null) {
        return false;
      }
      occupancy.headcount += partySize;
      occupancy.guestCount += 1;
      return true;
    });
}

type Contact = Pick<Party, 'name' | 'email' | 'phone'>;

export type ImportDecision<Existing, Row> =
  | {status: 'admitted'}
  | {status: 'existing_guest'; guest: Existing}
  | {status: 'repeated_row'; row: Row}
  | {status: LimitRefusal};

function getNameAndPhoneKey({name, phone}: Contact): string {
  return `${foldText(name).replace(/\s+/g, ' ')}\n${phone?.replace(/\D/g, '') ?? ''}`;
}

/** Finds a contact by email or, if it has none, by name and phone. */
function createContactIndex<T extends Contact>() {
  const contacts = new Map<string, T>();
  return {
    add(contact: T): void {
      if (contact.email !== null) {
        contacts.set(contact.email, contact);
      }
      contacts.set(getNameAndPhoneKey(contact), contact);
    },
    find: (contact: Contact): T | undefined =>
      contacts.get(contact.email ?? getNameAndPhoneKey(contact)),
  };
}

/**
 * Decides each of `rows` in order. The import preview and the server both call it.
 * `existingParties` holds the event's guests and waitlist entries.
 */
export function decideImport<
  Existing extends Contact,
  Row extends Contact & Pick<Party, 'partySize'>,
>(
  rows: readonly Row[],
  existingParties: readonly Existing[],
  initialOccupancy: Occupancy,
): ImportDecision<Existing, Row>[] {
  const occupancy = {...initialOccupancy};
  const existingIndex = createContactIndex<Existing>();
  const admittedIndex = createContactIndex<Row>();
  existingParties.forEach(existingIndex.add);

  return rows.map(row => {
    const guest = existingIndex.find(row);
    if (guest) {
      return {status: 'existing_guest', guest};
    }
    const earlierRow = admittedIndex.find(row);
    if (earlierRow) {
      return {status: 'repeated_row', row: earlierRow};
    }
    const exceededLimit = findExceededLimit(occupancy, row.partySize);
    if (exceededLimit) {
      return {status: exceededLimit};
    }
    admittedIndex.add(row);
    occupancy.headcount += row.partySize;
    occupancy.guestCount += 1;
    return {status: 'admitted'};
  });
}
