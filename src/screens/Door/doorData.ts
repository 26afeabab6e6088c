import {getOpenConflicts} from '@foyer/domain/checkIn';
import type {
  Category,
  CheckInConflict,
  Event,
  Guest,
  SeatLocation,
} from '@foyer/domain/model';
import type {Roster} from '../../hooks/useRoster';

export type DoorData = {event: Event; roster: Roster};

/** Undefined for open seating, where tables of an earlier plan may remain. */
export function getGuestSeat(
  {event, roster}: DoorData,
  guest: Guest,
): SeatLocation | undefined {
  return event.seatingMode === 'open'
    ? undefined
    : roster.seatsByGuestId.get(guest.id);
}

export function getGuestCategory(
  roster: Roster,
  guest: Guest,
): Category | undefined {
  return roster.categories.find(category => category.id === guest.categoryId);
}

export function listOpenConflicts(roster: Roster): CheckInConflict[] {
  return getOpenConflicts(roster.checkInConflicts, roster.guestsById);
}

/** "With Jonas, Mia", or null without named companions. */
export function formatCompanions({companionNames}: Guest): string | null {
  const names = companionNames.filter(Boolean);
  return names.length > 0 ? `With ${names.join(', ')}` : null;
}

export function joinDetails(
  ...details: (string | false | null | undefined)[]
): string {
  return details.filter(Boolean).join(' · ');
}
