import {formatCount, type Event} from '@foyer/domain/model';
import {getUnseatedCount, type GuestCounts} from '../guestCounts';

export type NextStep = {
  title: string;
  description: string;
  route: 'Guests' | 'Seating' | 'EventOptions';
  /** Nobody is seated yet, so the host may not want a seating plan at all. */
  offersOpenSeating?: boolean;
};

/** What stands between the guests and their tickets, or null when nothing does. */
export function getNextStep(
  {seatingMode, ticketsHeld}: Pick<Event, 'seatingMode' | 'ticketsHeld'>,
  counters: GuestCounts,
): NextStep | null {
  if (counters.guestCount === 0) {
    return {
      title: 'Add your first guests',
      description: 'Share the link, add them by hand or import a list.',
      route: 'Guests',
    };
  }
  const unseatedCount = getUnseatedCount(counters);
  if (seatingMode === 'assigned' && unseatedCount > 0) {
    return {
      title: `Seat ${formatCount(unseatedCount, 'guest')}`,
      description: ticketsHeld
        ? 'Tickets are on hold while you plan.'
        : 'Each gets a ticket once they have a seat.',
      route: 'Seating',
      offersOpenSeating: counters.seatedGuestCount === 0,
    };
  }
  return ticketsHeld
    ? {
        title: 'Send the tickets',
        description: 'They’re on hold until you do.',
        route: 'EventOptions',
      }
    : null;
}
