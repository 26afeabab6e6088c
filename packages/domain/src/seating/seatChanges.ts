import {MAX_SEAT_COUNT, type Guest, type SeatingTable} from '../model';
import {RefusalError} from '../refusals';
import {hasCircularSeats} from './geometry';
import type {Placement, SeatAssignment} from './schemas';
import {
  clearSeats,
  countFreeSeats,
  fillSeats,
  selectPartySeats,
} from './seatSelection';

// Each function returns the next tables and keeps the identity of unchanged ones. The server and
// the app's optimistic state run the same functions, and repeating one changes nothing.

export type SeatingGuest = Pick<
  Guest,
  'id' | 'name' | 'partySize' | 'categoryId' | 'replyStatus'
>;
export type GuestLookup = ReadonlyMap<string, SeatingGuest>;
type Tables = readonly SeatingTable[];

export function canBeSeated(guest: SeatingGuest): boolean {
  return guest.replyStatus !== 'notComing';
}

export function findGuestTable(
  tables: Tables,
  guestId: string,
): SeatingTable | undefined {
  return tables.find(table => table.seats.includes(guestId));
}

function requireSeatableGuest(
  guests: GuestLookup,
  guestId: string,
): SeatingGuest {
  const guest = guests.get(guestId);
  if (!guest) {
    throw new RefusalError('guest_not_found');
  }
  if (!canBeSeated(guest)) {
    throw new RefusalError('seating_guest_not_coming', {guestName: guest.name});
  }
  return guest;
}

function requireTable(tables: Tables, tableId: string): SeatingTable {
  const table = tables.find(({id}) => id === tableId);
  if (!table) {
    throw new RefusalError('plan_item_not_found');
  }
  return table;
}

export function replaceSeats(
  tables: Tables,
  target: SeatingTable,
  seats: SeatingTable['seats'],
): Tables {
  return tables.map(table => (table === target ? {...table, seats} : table));
}

export function createPartyDoesNotFitError(
  table: SeatingTable,
  guest: SeatingGuest,
  missingSeatCount: number,
): RefusalError {
  return new RefusalError('party_does_not_fit', {
    guestName: guest.name,
    tableId: table.id,
    tableLabel: table.label,
    missingSeatCount,
    addableSeatCount: MAX_SEAT_COUNT - table.seatCount,
  });
}

function seatParty(
  tables: Tables,
  tableId: string,
  seatIndex: number,
  guest: SeatingGuest,
): Tables {
  const table = requireTable(tables, tableId);
  const seatIndexes = selectPartySeats(
    table.seats,
    hasCircularSeats(table),
    seatIndex,
    guest.partySize,
  );
  if (!seatIndexes) {
    throw createPartyDoesNotFitError(
      table,
      guest,
      guest.partySize - countFreeSeats(table.seats),
    );
  }
  return replaceSeats(
    tables,
    table,
    fillSeats(table.seats, seatIndexes, guest.id),
  );
}

export function unseatParties(
  tables: Tables,
  guestIds: readonly string[],
): Tables {
  const guestIdSet = new Set<string | null>(guestIds);
  return tables.map(table =>
    table.seats.some(guestId => guestIdSet.has(guestId))
      ? {...table, seats: clearSeats(table.seats, guestIds)}
      : table,
  );
}

/** Seats or moves a party, or swaps it with the party on the target seat. */
export function applySeatAssignment(
  tables: Tables,
  {guestId, tableId, seatIndex, swapGuestId}: SeatAssignment,
  guests: GuestLookup,
): Tables {
  const guest = requireSeatableGuest(guests, guestId);
  const occupantId = requireTable(tables, tableId).seats[seatIndex];
  if (occupantId === undefined) {
    throw new RefusalError('seat_not_found');
  }
  if (occupantId === guestId) {
    return tables;
  }
  if (occupantId === null) {
    return seatParty(
      unseatParties(tables, [guestId]),
      tableId,
      seatIndex,
      guest,
    );
  }
  const sourceTable = findGuestTable(tables, guestId);
  if (occupantId !== swapGuestId || !sourceTable) {
    // At a table without room, the shortage is the more useful refusal: the host can add seats.
    seatParty(unseatParties(tables, [guestId]), tableId, seatIndex, guest);
    throw new RefusalError('seat_taken');
  }
  const withGuest = seatParty(
    unseatParties(tables, [guestId, occupantId]),
    tableId,
    seatIndex,
    guest,
  );
  return seatParty(
    withGuest,
    sourceTable.id,
    sourceTable.seats.indexOf(guestId),
    requireSeatableGuest(guests, occupantId),
  );
}

/** Seats unseated parties on exactly the given free seats. Any mismatch refuses all of them. */
export function applyPlacements(
  tables: Tables,
  placements: readonly Placement[],
  guests: GuestLookup,
): Tables {
  const tablesById = new Map(tables.map(table => [table.id, table]));
  const seatedGuestIds = new Set(tables.flatMap(table => table.seats));
  for (const {guestId, tableId, seatIndexes} of placements) {
    const table = tablesById.get(tableId);
    if (table && seatIndexes.every(index => table.seats[index] === guestId)) {
      continue;
    }
    const guest = guests.get(guestId);
    const hasValidParty =
      guest &&
      canBeSeated(guest) &&
      guest.partySize === new Set(seatIndexes).size;
    if (
      !table ||
      !hasValidParty ||
      seatedGuestIds.has(guestId) ||
      seatIndexes.some(index => table.seats[index] !== null)
    ) {
      throw new RefusalError('proposal_stale');
    }
    tablesById.set(tableId, {
      ...table,
      seats: fillSeats(table.seats, seatIndexes, guestId),
    });
    seatedGuestIds.add(guestId);
  }
  return [...tablesById.values()];
}
