import {paths, type Guest} from '@foyer/domain/model';
import type {EventDraft} from '../eventChanges';

/** Returns each guest once, in the order of `guestIds`, and omits deleted ones. */
export async function readGuests(
  draft: EventDraft,
  guestIds: readonly string[],
): Promise<Guest[]> {
  const guests = await draft.getAll(
    [...new Set(guestIds)].map(guestId => paths.guest(draft.eventId, guestId)),
  );
  return guests.filter(guest => guest !== null);
}
