import {hasScheduleOrVenueChanged, isEventEnded} from '@foyer/domain/events';
import type {ParsedInput} from '@foyer/domain/operations';
import {RefusalError} from '@foyer/domain/refusals';
import {admitFromWaitlist} from '../admission/waitlist';
import {commitJob} from '../jobs';
import {consumeRateLimit} from '../rateLimits';
import type {Services} from '../services';
import {changeNoticeJob, listNoticeRecipientIds} from './notices';

export async function updateEvent(
  input: ParsedInput<'updateEvent'>,
  services: Services,
): Promise<null> {
  const {eventId, details} = input;
  await commitJob(services, eventId, changeNoticeJob, async draft => {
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
    const guestIds = shouldNotify ? await listNoticeRecipientIds(draft) : [];
    if (guestIds.length > 0) {
      await consumeRateLimit(draft, 'eventChangeNotices');
    }
    await admitFromWaitlist(draft);
    return {guestIds, input: null};
  });
  return null;
}
