import {formatCount, type SeatingTable} from '@foyer/domain/model';
import {countFreeSeats} from '@foyer/domain/seating';
import type {UnseatedReason} from '@foyer/domain/solver';

export const UNSEATED_REASON_LABELS: Record<UnseatedReason, string> = {
  contradictory_rules: 'Their seating rules contradict each other',
  party_too_large: 'Their party is bigger than any table',
  group_too_large: 'Their keep-together group is bigger than any table',
  partner_table_unavailable:
    'They must sit with someone whose table is full or reserved',
  apart_rules: 'Every table with room has someone they must be apart from',
  no_free_seats: 'No table has enough free seats',
};

/** "5 of 8". */
function formatOccupancy(table: SeatingTable): string {
  return `${table.seatCount - countFreeSeats(table.seats)} of ${table.seatCount}`;
}

/** The line below a table's label on the plan. */
export function formatTableDetail(table: SeatingTable): string {
  const isEmpty = countFreeSeats(table.seats) === table.seatCount;
  return table.isReserved && isEmpty ? 'Reserved' : formatOccupancy(table);
}

/** "5 of 8 seats taken · Reserved". */
export function formatTableSummary(table: SeatingTable): string {
  return `${formatOccupancy(table)} seats taken${table.isReserved ? ' · Reserved' : ''}`;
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
