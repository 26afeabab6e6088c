import type {OccasionType} from './event';
import type {Party} from './guest';
import type {SeatLocation} from './seating';

export const OCCASION_LABELS: Record<OccasionType, string> = {
  wedding: 'Wedding',
  birthday: 'Birthday',
  seminar: 'Seminar',
  meeting: 'Meeting',
  social: 'Social',
  other: 'Event',
};

/** "1 guest", "2,000 guests". */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${count.toLocaleString('en-GB')} ${count === 1 ? singular : plural}`;
}

/** "Ana Ribeiro +1". */
export function formatPartyName({
  name,
  partySize,
}: Pick<Party, 'name' | 'partySize'>): string {
  return partySize > 1 ? `${name} +${partySize - 1}` : name;
}

/** "1–2, 8" for the ascending `seatIndexes` [0, 1, 7]. */
export function formatSeatNumbers(seatIndexes: readonly number[]): string {
  const ranges: {first: number; last: number}[] = [];
  for (const seatIndex of seatIndexes) {
    const seatNumber = seatIndex + 1;
    const previousRange = ranges.at(-1);
    if (previousRange?.last === seatNumber - 1) {
      previousRange.last = seatNumber;
    } else {
      ranges.push({first: seatNumber, last: seatNumber});
    }
  }
  return ranges
    .map(({first, last}) => (first === last ? `${first}` : `${first}–${last}`))
    .join(', ');
}

/** "Table 3, seats 3–4". */
export function formatSeatLocation({
  tableLabel,
  seatIndexes,
}: SeatLocation): string {
  const noun = seatIndexes.length === 1 ? 'seat' : 'seats';
  return `${tableLabel}, ${noun} ${formatSeatNumbers(seatIndexes)}`;
}

/** Splits "Table 3" or "Row A" into a caption and a short value for tickets and scan cards. */
export function splitTableLabel(tableLabel: string): {
  caption: string;
  value: string;
} {
  const [, caption = 'Table', value = tableLabel] =
    /^(Table|Row) (.+)$/.exec(tableLabel) ?? [];
  return {caption, value};
}
