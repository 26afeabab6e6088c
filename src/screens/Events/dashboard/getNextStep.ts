import {formatCount, type Event} from '@foyer/domain/model';
import {getUnseatedCount, type GuestCounts} from '../guestCounts';

export type NextStep = {
  title: string;
  description: string;
  route: 'Guests' | 'Invitations' | 'Seating' | 'EventOptions';
  /** Nobody is seated yet, so the host may not want a seating plan at all. */
  offersOpenSeating?: boolean;
};

/** What stands between the guests and their tickets, or null when nothing does. */
export function getNextStep(
  {
    seatingMode,
    ticketsHeld,
    publishedAt,
  }: Pick<Event, 'seatingMode' | 'ticketsHeld' | 'publishedAt'>,
  counters: GuestCounts,
  uninvitedCount: number,
): NextStep | null {
  const isDraft = publishedAt === null;
  const offersOpenSeating =
    seatingMode === 'assigned' && counters.seatedGuestCount === 0;
  if (counters.guestCount === 0) {
    return {
      title: 'Add your first guests',
      description: isDraft
        ? 'Add them by hand or import a list.'
        : 'Share the link, add them by hand or import a list.',
      route: 'Guests',
      offersOpenSeating,
    };
  }
  // Seating emails a ticket, which should not be the first that a guest hears of the event.
  if (uninvitedCount > 0 && counters.seatedGuestCount === 0) {
    return {
      title: `Invite ${formatCount(uninvitedCount, 'guest')}`,
      description: 'Each gets an email to confirm or decline.',
      route: 'Invitations',
      offersOpenSeating,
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
      offersOpenSeating,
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
