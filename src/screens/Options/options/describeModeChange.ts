import {canReceiveNotifications} from '@foyer/domain/admission';
import {formatCount, type SeatingMode} from '@foyer/domain/model';
import type {Roster} from '../../../hooks/useRoster';

/** What a switch to `seatingMode` does to tickets, or null if it affects nobody. */
export function describeModeChange(
  seatingMode: SeatingMode,
  {guests, seatsByGuestId}: Pick<Roster, 'guests' | 'seatsByGuestId'>,
): string | null {
  const ticketHolders = guests.filter(({ticketCode}) => ticketCode !== null);
  const sentences: (string | false)[] = [];
  if (seatingMode === 'open') {
    const newHolders = guests.filter(
      ({ticketCode, replyStatus}) =>
        ticketCode === null && replyStatus !== 'notComing',
    );
    const emailCount = newHolders.filter(
      guest => guest.replyStatus === 'coming' && canReceiveNotifications(guest),
    ).length;
    sentences.push(
      newHolders.length > 0 &&
        `${formatCount(newHolders.length, 'guest')} will get a ticket now.`,
      emailCount > 0 &&
        `We’ll email the ${emailCount} who said they’re coming.`,
      ticketHolders.length > 0 &&
        `${formatCount(ticketHolders.length, 'existing ticket')} will stay valid, without a seat.`,
      seatsByGuestId.size > 0 &&
        'Your seating plan is kept in case you switch back.',
    );
  } else {
    const seatedCount = ticketHolders.filter(({id}) =>
      seatsByGuestId.has(id),
    ).length;
    const unseatedCount = ticketHolders.length - seatedCount;
    sentences.push(
      unseatedCount > 0 &&
        `${formatCount(unseatedCount, 'ticket')} without a seat will stop working. Each guest gets a new one when you seat them.`,
      seatedCount > 0 &&
        `${formatCount(seatedCount, 'ticket')} with a seat will stay valid.`,
    );
  }
  return sentences.filter(Boolean).join(' ') || null;
}
