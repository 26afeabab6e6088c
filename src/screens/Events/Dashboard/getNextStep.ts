import {formatCount, type Event, type EventCounters} from '@foyer/domain/model';
import {getUnseatedCount} from '../guestCounts';

export type NextStep = {
  title: string;
  description: string;
  route: 'Guests' | 'Seating' | 'EventOptions';
};

/** What stands between the guests and their tickets, or null when nothing does. */
export function getNextStep(
  {seatingMode, ticketsHeld}: Pick<Event, 'seatingMode' | 'ticketsHeld'>,
  counters: EventCounters,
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
