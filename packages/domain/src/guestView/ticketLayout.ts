import {formatSeatNumbers, splitTableLabel, type Guest} from '../model';

const MAX_SHORT_TITLE_LENGTH = 48;
const MAX_SHORT_VALUE_LENGTH = 6;

export type TicketField = {caption: string; value: string};

/** The captioned values printed beside the guest's name: table and seats, or the party size without assigned seats. */
export function getTicketFields({
  seat,
  partySize,
}: Pick<Guest, 'seat' | 'partySize'>): TicketField[] {
  if (seat === null) {
    return [{caption: 'Admits', value: `${partySize}`}];
  }
  return [
    splitTableLabel(seat.tableLabel),
    {
      caption: seat.seatIndexes.length === 1 ? 'Seat' : 'Seats',
      value: formatSeatNumbers(seat.seatIndexes),
    },
  ];
}

/** A long value, such as "Head table", uses the smaller font size of a name. */
export function isLongTicketValue(value: string): boolean {
  return value.length > MAX_SHORT_VALUE_LENGTH;
}

/** A long title uses a smaller font size on covers and in emails. */
export function isLongTitle(title: string): boolean {
  return title.length > MAX_SHORT_TITLE_LENGTH;
}
