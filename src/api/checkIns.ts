import {
  applyScans,
  detectConflicts,
  type CheckInCounts,
  type QueueEntry,
} from '@foyer/domain/checkIn';
import {
  collections,
  paths,
  type CheckInConflict,
  type Guest,
  type RevokedTicket,
} from '@foyer/domain/model';
import {
  collection,
  doc,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  runTransaction,
  setDoc,
  updateDoc,
  where,
  type Query,
  type QueryConstraint,
} from 'firebase/firestore';
import type {Backend} from './backend';
import {convertToRefusalError} from './errors';
import {awaitRequest} from './requests';
import type {Observer, Unsubscribe} from './subscriptions';

const TICKET_LOOKUP_TIMEOUT_MS = 1500;
const COUNT_POLL_INTERVAL_MS = 10_000;

const IS_CHECKED_IN = where('checkedInAt', '>', 0);
const HAS_TICKET = where('ticketCode', '>', '');

function buildGuestQuery(
  {firestore}: Backend,
  eventId: string,
  ...constraints: QueryConstraint[]
): Query {
  return query(
    collection(firestore, collections.guests(eventId)),
    ...constraints,
  );
}

async function fetchFirstGuest(guestQuery: Query): Promise<Guest | undefined> {
  const snapshot = await getDocsFromServer(query(guestQuery, limit(1)));
  return snapshot.docs[0]?.data() as Guest | undefined;
}

/** Merges `entries` into their guests and records their conflicts, atomically. Resolves with the guests that exist. */
export function commitCheckIns(
  {firestore}: Backend,
  entries: readonly QueueEntry[],
): Promise<Guest[]> {
  const request = runTransaction(firestore, async transaction => {
    const reads = await Promise.all(
      entries.map(async entry => ({
        entry,
        snapshot: await transaction.get(
          doc(firestore, paths.guest(entry.eventId, entry.guestId)),
        ),
      })),
    );
    return reads.flatMap(({entry, snapshot}) => {
      const storedGuest = snapshot.exists() ? (snapshot.data() as Guest) : null;
      for (const conflict of detectConflicts(storedGuest, entry)) {
        transaction.set(
          doc(firestore, paths.checkInConflict(entry.eventId, conflict.id)),
          conflict,
        );
      }
      if (storedGuest === null) {
        return [];
      }
      const guest = applyScans(storedGuest, entry.scans);
      if (guest !== storedGuest) {
        const {scans, checkedInAt, checkedInBy, arrivedCount} = guest;
        transaction.update(snapshot.ref, {
          scans,
          checkedInAt,
          checkedInBy,
          arrivedCount,
        });
      }
      return [guest];
    });
  });
  return awaitRequest(request);
}

/** Sets the event's `firstCheckInAt` to its earliest check-in, or to null if it has none. */
export async function refreshFirstCheckIn(
  backend: Backend,
  eventId: string,
): Promise<void> {
  const eventReference = doc(backend.firestore, paths.event(eventId));
  const request = runTransaction(backend.firestore, async transaction => {
    const event = await transaction.get(eventReference);
    const firstGuest = await fetchFirstGuest(
      buildGuestQuery(backend, eventId, IS_CHECKED_IN, orderBy('checkedInAt')),
    );
    const firstCheckInAt = firstGuest?.checkedInAt ?? null;
    if (!event.exists() || event.get('firstCheckInAt') === firstCheckInAt) {
      return false;
    }
    transaction.update(eventReference, {firstCheckInAt});
    return firstCheckInAt === null;
  });
  // A client transaction cannot lock a query, so another phone may have checked someone in since.
  const wasCleared = await awaitRequest(request);
  if (wasCleared) {
    await refreshFirstCheckIn(backend, eventId);
  }
}

export function saveConflict(
  {firestore}: Backend,
  eventId: string,
  conflict: CheckInConflict,
): Promise<void> {
  return awaitRequest(
    setDoc(
      doc(firestore, paths.checkInConflict(eventId, conflict.id)),
      conflict,
    ),
  );
}

export function setConflictResolvedAt(
  {firestore}: Backend,
  eventId: string,
  conflictId: string,
  resolvedAt: number | null,
): Promise<void> {
  return awaitRequest(
    updateDoc(doc(firestore, paths.checkInConflict(eventId, conflictId)), {
      resolvedAt,
    }),
  );
}

/** Each list has the one matching document, or none. */
export async function lookUpTicket(
  backend: Backend,
  eventId: string,
  ticketCode: string,
): Promise<{guests: Guest[]; revokedTickets: RevokedTicket[]}> {
  const [guest, revokedTicket] = await awaitRequest(
    Promise.all([
      fetchFirstGuest(
        buildGuestQuery(
          backend,
          eventId,
          where('ticketCode', '==', ticketCode),
        ),
      ),
      getDocFromServer(
        doc(backend.firestore, paths.revokedTicket(eventId, ticketCode)),
      ),
    ]),
    TICKET_LOOKUP_TIMEOUT_MS,
  );
  return {
    guests: guest ? [guest] : [],
    revokedTickets: revokedTicket.exists()
      ? [revokedTicket.data() as RevokedTicket]
      : [],
  };
}

/** Downloads no guest. */
async function fetchCheckInCounts(
  backend: Backend,
  eventId: string,
): Promise<CheckInCounts> {
  const countGuests = async (...constraints: QueryConstraint[]) =>
    (
      await getCountFromServer(
        buildGuestQuery(backend, eventId, ...constraints),
      )
    ).data().count;
  const [checkedInCount, ticketCount, checkedInTicketCount] =
    await awaitRequest(
      Promise.all([
        countGuests(IS_CHECKED_IN),
        countGuests(HAS_TICKET),
        countGuests(IS_CHECKED_IN, HAS_TICKET),
      ]),
    );
  return {checkedInCount, ticketCount, checkedInTicketCount};
}

/** Queries the counts now, and again every 10 s after a failure or if `isRepeated`. */
export function pollCheckInCounts(
  backend: Backend,
  eventId: string,
  observer: Observer<CheckInCounts>,
  {isRepeated}: {isRepeated: boolean},
): Unsubscribe {
  let isStopped = false;
  const timer = setInterval(queryCounts, COUNT_POLL_INTERVAL_MS);

  async function queryCounts() {
    try {
      const counts = await fetchCheckInCounts(backend, eventId);
      if (!isRepeated) {
        clearInterval(timer);
      }
      if (!isStopped) {
        observer.onData(counts);
      }
    } catch (error) {
      if (!isStopped) {
        observer.onError?.(convertToRefusalError(error));
      }
    }
  }

  queryCounts();
  return () => {
    isStopped = true;
    clearInterval(timer);
  };
}
