import type {CheckInConflict, Guest} from '../model';
import type {QueueEntry} from './queueEntry';
import {
  applyScans,
  getActiveScans,
  hasDoubleEntry,
  sumArrivedCounts,
} from './scans';

/** Returns null if every scan of `entry` is undone, since nobody then entered. */
export function buildConflict(
  type: CheckInConflict['type'],
  entry: QueueEntry,
  reason: string | null = null,
): CheckInConflict | null {
  const [scan] = getActiveScans(entry.scans);
  if (!scan) {
    return null;
  }
  return {
    // A replay overwrites its own record.
    id: `${type}-${entry.guestId}`,
    type,
    guestId: entry.guestId,
    guestName: entry.guestName,
    email: entry.walkIn?.email ?? null,
    phone: entry.walkIn?.phone ?? null,
    scannedAt: scan.scannedAt,
    arrivedCount: sumArrivedCounts(entry.scans),
    deviceName: scan.deviceName,
    reason,
    resolvedAt: null,
  };
}

/** Returns the conflicts that syncing `entry` causes. `storedGuest` is null for a deleted guest. */
export function detectConflicts(
  storedGuest: Guest | null,
  entry: QueueEntry,
): CheckInConflict[] {
  const types: CheckInConflict['type'][] = [];
  if (storedGuest === null) {
    types.push('deletedGuest');
  } else if (
    getActiveScans(entry.scans).some(scan => !storedGuest.scans[scan.id])
  ) {
    if (
      entry.ticketCode !== null &&
      entry.ticketCode !== storedGuest.ticketCode
    ) {
      types.push('revokedTicket');
    }
    if (hasDoubleEntry(applyScans(storedGuest, entry.scans))) {
      types.push('doubleEntry');
    }
  }
  return types.flatMap(type => buildConflict(type, entry) ?? []);
}

/** Returns, latest first, the conflicts that are neither resolved nor settled by a later change. */
export function getOpenConflicts(
  conflicts: readonly CheckInConflict[],
  guestsById: ReadonlyMap<string, Guest>,
): CheckInConflict[] {
  return conflicts
    .filter(
      conflict =>
        conflict.resolvedAt === null &&
        !isConflictSettled(conflict, guestsById.get(conflict.guestId)),
    )
    .sort((left, right) => right.scannedAt - left.scannedAt);
}

function isConflictSettled(
  {type}: CheckInConflict,
  guest: Guest | undefined,
): boolean {
  if (!guest) {
    return type === 'doubleEntry';
  }
  switch (type) {
    case 'doubleEntry':
      return !hasDoubleEntry(guest);
    case 'revokedTicket':
      return guest.checkedInAt === null;
    case 'refusedWalkIn':
      return true;
    case 'refusedScan':
      return guest.checkedInAt !== null;
    case 'deletedGuest':
      return false;
  }
}
