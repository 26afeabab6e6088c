import {formatCount, type SeatingTable} from '@foyer/domain/model';
import {countFreeSeats} from '@foyer/domain/seating';

/** 0 for the first seat of a party, 1 for the seat of its "+1", and so on. */
export function getCompanionNumber(
  {seats}: SeatingTable,
  seatIndex: number,
): number {
  return seats.slice(0, seatIndex).filter(id => id === seats[seatIndex]).length;
}

/** "5 of 8". */
function formatOccupancy(table: SeatingTable): string {
  return `${table.seatCount - countFreeSeats(table.seats)} of ${table.seatCount}`;
}

/** The line below a table's label on the plan. */
export function formatTableDetail(table: SeatingTable): string {
  const isEmpty = countFreeSeats(table.seats) === table.seatCount;
  return table.isReserved && isEmpty ? 'Reserved' : formatOccupancy(table);
}

function appendReserved(text: string, {isReserved}: SeatingTable): string {
  return isReserved ? `${text} · Reserved` : text;
}

/** "5 of 8 seats taken · Reserved". */
export function formatTableSummary(table: SeatingTable): string {
  return appendReserved(`${formatOccupancy(table)} seats taken`, table);
}

/** "3 seats free · Reserved", or "Full". */
export function formatFreeSeats(table: SeatingTable): string {
  const freeSeatCount = countFreeSeats(table.seats);
  return appendReserved(
    freeSeatCount > 0 ? `${formatCount(freeSeatCount, 'seat')} free` : 'Full',
    table,
  );
}

export function formatSaveStatus({
  isOnline,
  isRetrying,
  pendingCount,
}: {
  isOnline: boolean;
  isRetrying: boolean;
  pendingCount: number;
}): string {
  if (!isOnline) {
    return pendingCount > 0
      ? `Offline · ${formatCount(pendingCount, 'change')} to save`
      : 'Offline';
  }
  if (pendingCount > 0) {
    return isRetrying ? 'Retrying…' : 'Saving…';
  }
  return 'Saved';
}
