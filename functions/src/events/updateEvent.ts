import {hasScheduleOrVenueChanged, isEventEnded} from '@foyer/domain/events';
import {collections} from '@foyer/domain/model';
import type {ParsedInput} from '@foyer/domain/operations';
import {RefusalError} from '@foyer/domain/refusals';
import {admitFromWaitlist} from '../admission/waitlist';
import {commitEventChange, type EventDraft} from '../eventChanges';
import {consumeRateLimit} from '../rateLimits';
import type {Services} from '../services';
import {queueTicket} from '../tickets';
import {notifyGuests} from './notifyGuests';

export function updateEvent(
  input: ParsedInput<'updateEvent'>,
  services: Services,
): Promise<null> {
  const {eventId, details} = input;
  return commitEventChange(services, eventId, async draft => {
    const {headcount} = draft.counters;
    if (details.capacity !== null && details.capacity < headcount) {
      throw new RefusalError('capacity_below_headcount', {headcount});
    }
    // A mistyped date would otherwise make the event read-only for good.
    if (isEventEnded(details, draft.now)) {
      throw new RefusalError('event_in_past');
    }

    const shouldNotify =
      input.notifyGuests && hasScheduleOrVenueChanged(draft.event, details);
    draft.updateEvent(details);
    if (shouldNotify) {
      await consumeRateLimit(draft, 'eventChangeNotices');
      await notifyGuests(draft, 'eventChanged');
    }
    await admitFromWaitlist(draft);
    return null;
  });
}

/** Seating a draft's guests issues their tickets without emailing them. */
async function queueDraftTickets(draft: EventDraft): Promise<void> {
  if (draft.event.ticketsHeld) {
    return;
  }
  const guests = await draft.list(collections.guests(draft.eventId));
  guests
    .filter(({seat, emailedSeat}) => seat !== null && emailedSeat === null)
    .forEach(guest => queueTicket(draft, guest));
}

export function publishEvent(
  {eventId}: ParsedInput<'publishEvent'>,
  services: Services,
): Promise<null> {
  return commitEventChange(services, eventId, async draft => {
    if (draft.event.publishedAt === null) {
      draft.updateEvent({publishedAt: draft.now});
      await queueDraftTickets(draft);
    }
    return null;
  });
}
