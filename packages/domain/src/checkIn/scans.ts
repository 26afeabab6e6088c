import type {CheckInFields, Guest, Scan} from '../model';

export type Scans = CheckInFields['scans'];

/**
 * Returns the union of both sets, in which an undone scan stays undone. Nothing else of a scan ever
 * changes, so phones converge whatever the order or repetition of their writes.
 */
export function mergeScans(storedScans: Scans, addedScans: Scans): Scans {
  const mergedScans = {...storedScans};
  for (const [scanId, scan] of Object.entries(addedScans)) {
    if (!mergedScans[scanId] || scan.isUndone) {
      mergedScans[scanId] = scan;
    }
  }
  return mergedScans;
}

/** Returns the scans that are not undone, earliest first. */
export function getActiveScans(scans: Scans): (Scan & {id: string})[] {
  return Object.entries(scans)
    .filter(([, scan]) => !scan.isUndone)
    .map(([id, scan]) => ({...scan, id}))
    .sort(
      (left, right) =>
        left.scannedAt - right.scannedAt || (left.id < right.id ? -1 : 1),
    );
}

export function sumArrivedCounts(scans: Scans): number {
  return getActiveScans(scans).reduce(
    (sum, scan) => sum + scan.arrivedCount,
    0,
  );
}

/** Returns an undone copy of each scan of `scanIds`, to merge into `scans`. */
export function buildUndoScans(
  scans: Scans,
  scanIds: readonly string[],
): Scans {
  return Object.fromEntries(
    Object.entries(scans)
      .filter(([scanId]) => scanIds.includes(scanId))
      .map(([scanId, scan]) => [scanId, {...scan, isUndone: true}]),
  );
}

export function deriveCheckInFields(
  scans: Scans,
  partySize: number,
): CheckInFields {
  const [earliestScan] = getActiveScans(scans);
  return {
    scans,
    checkedInAt: earliestScan?.scannedAt ?? null,
    checkedInBy: earliestScan?.deviceName ?? null,
    arrivedCount: Math.min(sumArrivedCounts(scans), partySize),
  };
}

/** Returns `guest` itself if it already holds every scan and undo of `scans`. */
export function applyScans(guest: Guest, scans: Scans): Guest {
  const mergedScans = mergeScans(guest.scans, scans);
  const isChanged = Object.keys(scans).some(
    scanId => guest.scans[scanId]?.isUndone !== mergedScans[scanId]?.isUndone,
  );
  return isChanged
    ? {...guest, ...deriveCheckInFields(mergedScans, guest.partySize)}
    : guest;
}

/** True if separate scans admitted more people than the party has. */
export function hasDoubleEntry({
  scans,
  partySize,
}: Pick<Guest, 'scans' | 'partySize'>): boolean {
  return (
    getActiveScans(scans).length > 1 && sumArrivedCounts(scans) > partySize
  );
}
