import {hasScheduleOrVenueChanged, isEventEnded} from '@foyer/domain/events';
import type {ParsedInput} from '@foyer/domain/operations';
import {RefusalError} from '@foyer/domain/refusals';
import {admitFromWaitlist} from '../admission/waitlist';
import {commitEventChange} from '../eventChanges';
import {consumeRateLimit} from '../rateLimits';
import type {Services} from '../services';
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

export function publishEvent(
  {eventId}: ParsedInput<'publishEvent'>,
  services: Services,
): Promise<null> {
  return commitEventChange(services, eventId, draft => {
    draft.updateEvent({publishedAt: draft.event.publishedAt ?? draft.now});
    return null;
  });
}
