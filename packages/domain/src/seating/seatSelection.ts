export type Seats = readonly (string | null)[];

/**
 * The ascending seat indexes that a party takes when dropped on `targetIndex`: that seat, the free
 * seats that adjoin it, then the nearest other free seats. Null when fewer than `partySize` are free.
 */
export function selectPartySeats(
  seats: Seats,
  isCircular: boolean,
  targetIndex: number,
  partySize: number,
): number[] | null {
  'worklet';
  const adjoining: number[] = [];
  const separated: number[] = [];
  const isRunBroken = [false, false];
  for (let distance = 0; distance < seats.length; distance++) {
    for (let side = 0; side < 2; side++) {
      const unwrappedIndex =
        side === 0 ? targetIndex + distance : targetIndex - distance;
      const index = isCircular
        ? (unwrappedIndex + seats.length) % seats.length
        : unwrappedIndex;
      if (seats[index] === null) {
        (isRunBroken[side] ? separated : adjoining).push(index);
      } else {
        isRunBroken[side] = true;
      }
    }
  }
  const freeIndexes = [...new Set(adjoining.concat(separated))];
  return freeIndexes.length < partySize
    ? null
    : freeIndexes.slice(0, partySize).sort((first, second) => first - second);
}

/** `seats` with the seats of `guestIds` free. */
export function clearSeats(
  seats: Seats,
  guestIds: readonly (string | null)[],
): (string | null)[] {
  'worklet';
  return seats.map(guestId => (guestIds.includes(guestId) ? null : guestId));
}

export function fillSeats(
  seats: Seats,
  seatIndexes: readonly number[],
  guestId: string,
): (string | null)[] {
  return seats.map((occupantId, index) =>
    seatIndexes.includes(index) ? guestId : occupantId,
  );
}

export function countFreeSeats(seats: Seats): number {
  return seats.filter(guestId => guestId === null).length;
}

/** Distinct, in seat order. */
export function getSeatedGuestIds(seats: Seats): string[] {
  return [...new Set(seats.filter(guestId => guestId !== null))];
}

/** Maximal runs of consecutive free seat indexes. On a circular table one run may wrap. */
function getFreeRuns(seats: Seats, isCircular: boolean): number[][] {
  const startIndex = isCircular
    ? Math.max(
        0,
        seats.findIndex(guestId => guestId !== null),
      )
    : 0;
  const runs: number[][] = [[]];
  for (let offset = 0; offset < seats.length; offset++) {
    const index = (startIndex + offset) % seats.length;
    if (seats[index] === null) {
      runs.at(-1)?.push(index);
    } else {
      runs.push([]);
    }
  }
  return runs.filter(run => run.length > 0);
}

/** The start of the shortest free run that holds the party or, failing that, the seats around the longest. */
export function selectAdjacentSeats(
  seats: Seats,
  isCircular: boolean,
  partySize: number,
): number[] | null {
  const runs = getFreeRuns(seats, isCircular).sort(
    (first, second) => first.length - second.length,
  );
  const fittingRun = runs.find(run => run.length >= partySize);
  return fittingRun
    ? fittingRun.slice(0, partySize).sort((first, second) => first - second)
    : selectPartySeats(seats, isCircular, runs.at(-1)?.[0] ?? 0, partySize);
}
