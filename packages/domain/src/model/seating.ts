export const TABLE_SHAPES = ['round', 'long', 'row'] as const;
export type TableShape = (typeof TABLE_SHAPES)[number];

export type SeatingTable = {
  id: string;
  eventId: string;
  label: string;
  shape: TableShape;
  /** Centre, in plan units. */
  x: number;
  y: number;
  /** Degrees, clockwise. */
  rotation: number;
  seatCount: number;
  /** The guest ID on each seat, or null; the length is `seatCount`. A party of N appears N times. */
  seats: (string | null)[];
  /** Automatic seating skips a reserved table. */
  isReserved: boolean;
  /** Puts every seat of a long table on one side, as at a head table. Absent means false. */
  isOneSided?: boolean;
};

export const LANDMARK_TYPES = [
  'stage',
  'entrance',
  'danceFloor',
  'other',
] as const;
export type LandmarkType = (typeof LANDMARK_TYPES)[number];

export type Landmark = {
  id: string;
  eventId: string;
  type: LandmarkType;
  label: string;
  x: number;
  y: number;
  width: number;
  height: number;
  rotation: number;
};

export type SeatingRule = {
  id: string;
  type: 'together' | 'apart';
  guestIds: [string, string];
};

export type SeatLocation = {
  tableId: string;
  tableLabel: string;
  /** Zero-based and ascending. Users see each index plus 1. */
  seatIndexes: number[];
};

/** Maps each seated guest's ID to that party's seats. */
export function buildSeatIndex(
  tables: readonly SeatingTable[],
): Map<string, SeatLocation> {
  const seatsByGuestId = new Map<string, SeatLocation>();
  for (const table of tables) {
    table.seats.forEach((guestId, seatIndex) => {
      if (guestId === null) {
        return;
      }
      const location = seatsByGuestId.get(guestId) ?? {
        tableId: table.id,
        tableLabel: table.label,
        seatIndexes: [],
      };
      location.seatIndexes.push(seatIndex);
      seatsByGuestId.set(guestId, location);
    });
  }
  return seatsByGuestId;
}
