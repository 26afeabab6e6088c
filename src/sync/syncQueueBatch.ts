import {
  applyScans,
  buildConflict,
  type QueueEntry,
  type WalkIn,
} from '@foyer/domain/checkIn';
import type {Guest} from '@foyer/domain/model';
import {
  isRefusal,
  isTransientError,
  RefusalError,
} from '@foyer/domain/refusals';
import {callOperation} from '../api/callOperation';
import {
  commitCheckIns,
  refreshFirstCheckIn,
  saveConflict,
} from '../api/checkIns';
import {selectEventEntries} from '../store/checkInQueueSlice';
import {selectHostEvent} from '../store/eventsSlice';
import {selectIsRosterLive} from '../store/rosterSelectors';
import {rosterPatched} from '../store/rostersSlice';
import type {AccountSyncContext} from './context';

/** The rules see a racing transaction's stale write before its precondition does, and the SDK does not retry that. */
const MAX_DENIED_ATTEMPT_COUNT = 4;

/** Without this, a guest would show as not arrived between the dequeue and the listener's snapshot. */
function applyConfirmedGuests(
  {store}: AccountSyncContext,
  eventId: string,
  confirmedGuests: Guest[],
) {
  const cachedGuests =
    store.getState().rosters.cached[eventId]?.documents.guests ?? [];
  const guests = confirmedGuests.flatMap(confirmed => {
    const cached = cachedGuests.find(guest => guest.id === confirmed.id);
    if (cached) {
      return [applyScans(cached, confirmed.scans)];
    }
    return confirmed.source === 'walkIn' ? [confirmed] : [];
  });
  store.dispatch(rosterPatched({eventId, documents: {guests}}));
}

function getEarliestScanTime(entries: readonly QueueEntry[]): number {
  return entries
    .flatMap(entry => Object.values(entry.scans))
    .reduce((time, scan) => Math.min(time, scan.scannedAt), Infinity);
}

function needsFirstCheckInRefresh(
  context: AccountSyncContext,
  eventId: string,
  entries: readonly QueueEntry[],
): boolean {
  if (
    entries.some(entry =>
      Object.values(entry.scans).some(scan => scan.isUndone),
    )
  ) {
    return true;
  }
  const state = context.store.getState();
  const scannedAt = getEarliestScanTime(entries);
  // Concurrent batches would contend for the event document, so the one with the earliest scan writes it.
  if (
    scannedAt >
    getEarliestScanTime(Object.values(selectEventEntries(state, eventId)))
  ) {
    return false;
  }
  const firstCheckInAt =
    selectHostEvent(context.store.getState(), eventId)?.firstCheckInAt ??
    Infinity;
  return scannedAt < firstCheckInAt || !selectIsRosterLive(state, eventId);
}

async function commitEntries(
  context: AccountSyncContext,
  eventId: string,
  entries: readonly QueueEntry[],
) {
  applyConfirmedGuests(
    context,
    eventId,
    await commitCheckIns(context.backend, entries),
  );
  if (needsFirstCheckInRefresh(context, eventId, entries)) {
    await refreshFirstCheckIn(context.backend, eventId);
  }
}

/** Hands a permanently refused entry to the host as a conflict. */
async function recordRefusal(
  context: AccountSyncContext,
  type: 'refusedWalkIn' | 'refusedScan',
  entry: QueueEntry,
  error: unknown,
) {
  if (!(error instanceof RefusalError) || isTransientError(error)) {
    throw error;
  }
  const isEventDeleted =
    context.store.getState().events.items !== null &&
    !selectHostEvent(context.store.getState(), entry.eventId);
  const conflict = buildConflict(type, entry, error.reason);
  if (conflict && !isEventDeleted) {
    await saveConflict(context.backend, entry.eventId, conflict);
  }
}

async function syncSingleEntry(
  context: AccountSyncContext,
  entry: QueueEntry,
  attemptCount = 1,
): Promise<void> {
  try {
    await commitEntries(context, entry.eventId, [entry]);
  } catch (error) {
    if (
      isRefusal(error, 'permission_denied') &&
      attemptCount < MAX_DENIED_ATTEMPT_COUNT
    ) {
      await syncSingleEntry(context, entry, attemptCount + 1);
    } else {
      await recordRefusal(context, 'refusedScan', entry, error);
    }
  }
}

async function syncWalkIn(
  context: AccountSyncContext,
  entry: QueueEntry,
  details: WalkIn,
) {
  const {eventId, guestId, raiseCapacity = false} = entry;
  const arrivedAt = getEarliestScanTime([entry]);
  try {
    await callOperation(context.backend, 'addGuest', {
      eventId,
      requestId: guestId,
      details,
      source: 'walkIn',
      arrivedAt,
      raiseCapacity,
    });
  } catch (error) {
    await recordRefusal(context, 'refusedWalkIn', entry, error);
    return;
  }
  await syncSingleEntry(context, entry);
}

/**
 * Resolves with the entries that the server now holds, as a check-in or as a conflict.
 * `entries` is one walk-in, or other entries of one event.
 */
export async function syncQueueBatch(
  context: AccountSyncContext,
  entries: readonly QueueEntry[],
): Promise<readonly QueueEntry[]> {
  const [firstEntry] = entries;
  if (!firstEntry) {
    return [];
  }
  try {
    await (firstEntry.walkIn
      ? syncWalkIn(context, firstEntry, firstEntry.walkIn)
      : commitEntries(context, firstEntry.eventId, entries));
    return entries;
  } catch (error) {
    if (firstEntry.walkIn || isTransientError(error)) {
      return [];
    }
    const results = await Promise.allSettled(
      entries.map(entry => syncSingleEntry(context, entry)),
    );
    return entries.filter((_, index) => results[index]?.status === 'fulfilled');
  }
}
