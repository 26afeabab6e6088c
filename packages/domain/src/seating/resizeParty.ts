import type {SeatingTable} from '../model';
import {hasCircularSeats} from './geometry';
import {
  createPartyDoesNotFitError,
  findGuestTable,
  replaceSeats,
  type SeatingGuest,
} from './seatChanges';
import {
  clearSeats,
  countFreeSeats,
  fillSeats,
  selectAdjacentSeats,
  selectPartySeats,
} from './seatSelection';

function countPartySeats(
  seats: SeatingTable['seats'],
  guestId: string,
): number {
  return seats.filter(occupantId => occupantId === guestId).length;
}

function shrinkParty(
  table: SeatingTable,
  guest: SeatingGuest,
): SeatingTable['seats'] {
  const ownSeats = table.seats.map(guestId =>
    guestId === guest.id ? null : 'unavailable',
  );
  const keptIndexes =
    selectAdjacentSeats(ownSeats, hasCircularSeats(table), guest.partySize) ??
    [];
  return fillSeats(clearSeats(table.seats, [guest.id]), keptIndexes, guest.id);
}

function growParty(
  table: SeatingTable,
  guest: SeatingGuest,
): SeatingTable['seats'] {
  const availableSeats = clearSeats(table.seats, [guest.id]);
  let {seats} = table;
  // Widens the selection around the party's first seat until it has added enough free seats.
  for (
    let count = 1;
    countPartySeats(seats, guest.id) < guest.partySize;
    count++
  ) {
    const seatIndexes = selectPartySeats(
      availableSeats,
      hasCircularSeats(table),
      table.seats.indexOf(guest.id),
      count,
    );
    if (!seatIndexes) {
      throw createPartyDoesNotFitError(
        table,
        guest,
        guest.partySize - countFreeSeats(availableSeats),
      );
    }
    seats = fillSeats(seats, seatIndexes, guest.id);
  }
  return seats;
}

/** Gives a seated party `guest.partySize` seats at its table, keeping as many of its seats as it can. */
export function resizeParty(
  tables: readonly SeatingTable[],
  guest: SeatingGuest,
): readonly SeatingTable[] {
  const table = findGuestTable(tables, guest.id);
  if (!table || countPartySeats(table.seats, guest.id) === guest.partySize) {
    return tables;
  }
  const isShrinking = countPartySeats(table.seats, guest.id) > guest.partySize;
  return replaceSeats(
    tables,
    table,
    isShrinking ? shrinkParty(table, guest) : growParty(table, guest),
  );
}
