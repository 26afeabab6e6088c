import {isEventEnded} from '@foyer/domain/events';
import {collections, paths} from '@foyer/domain/model';
import {isRefusal} from '@foyer/domain/refusals';
import {commitEventChange, type EventDraft} from '../eventChanges';
import {findGuestNotifications} from '../notifications/guestNotifications';
import type {Services} from '../services';
import {removeGuests} from './deleteGuests';
import {admitFromWaitlist, removeWaitlistEntry} from './waitlist';

const ANONYMOUS_GUEST_NAME = 'Deleted guest';

/** The records that outlive a deleted guest keep their meaning but lose the person's details. */
async function removePersonalData(
  draft: EventDraft,
  services: Services,
  guestIds: readonly string[],
): Promise<void> {
  const {eventId} = draft;
  const isAffected = ({guestId}: {guestId: string}) =>
    guestIds.includes(guestId);
  for (const {id} of (
    await draft.list(collections.revokedTickets(eventId))
  ).filter(isAffected)) {
    draft.update(paths.revokedTicket(eventId, id), {
      guestName: ANONYMOUS_GUEST_NAME,
    });
  }
  for (const {id} of (
    await draft.list(collections.checkInConflicts(eventId))
  ).filter(isAffected)) {
    draft.update(paths.checkInConflict(eventId, id), {
      guestName: ANONYMOUS_GUEST_NAME,
      email: null,
      phone: null,
    });
  }
  const notifications = await findGuestNotifications(
    services.firestore,
    eventId,
    guestIds,
  );
  notifications.forEach(({id}) => draft.delete(paths.notification(id)));
}

/** Deletes the guests and waitlist entries linked to `userId`, also from an ended event. */
export async function removeAccountRegistrations(
  services: Services,
  eventId: string,
  userId: string,
): Promise<void> {
  async function removeRegistrations(draft: EventDraft): Promise<void> {
    const accountPath = paths.guestAccount(eventId, userId);
    const guestIds = (await draft.get(accountPath))?.guestIds ?? [];
    const entries = await draft.getAll(
      guestIds.map(guestId => paths.waitlistEntry(eventId, guestId)),
    );
    for (const entry of entries.filter(candidate => candidate !== null)) {
      await removeWaitlistEntry(draft, entry);
    }
    await removeGuests(draft, guestIds);
    await removePersonalData(draft, services, guestIds);
    draft.delete(accountPath);
    if (!isEventEnded(draft.event, draft.now)) {
      await admitFromWaitlist(draft);
    }
  }

  try {
    await commitEventChange(services, eventId, removeRegistrations, {
      allowEnded: true,
    });
  } catch (error) {
    // The event's own deletion removes its guests.
    if (!isRefusal(error, 'event_not_found')) {
      throw error;
    }
  }
}
