import {formatCount} from '@foyer/domain/model';

/** "39 of 40 places taken". */
export function formatPlacesTaken(headcount: number, capacity: number): string {
  return `${headcount.toLocaleString('en-GB')} of ${formatCount(capacity, 'place')} taken`;
}
