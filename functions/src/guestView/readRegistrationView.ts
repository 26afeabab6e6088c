import {
  getRegistrationState,
  getRemainingCapacity,
} from '@foyer/domain/admission';
import {isEventEnded} from '@foyer/domain/events';
import {toPublicEvent, type RegistrationView} from '@foyer/domain/guestView';
import {
  BASIC_PLAN_LIMITS,
  idSchema,
  INITIAL_EVENT_COUNTERS,
  paths,
} from '@foyer/domain/model';
import {readDocument} from '../documents';
import type {Services} from '../services';

export async function readRegistrationView(
  {firestore, getCurrentTime}: Services,
  slug: string,
): Promise<RegistrationView> {
  const record = idSchema.safeParse(slug).success
    ? await readDocument(firestore, paths.slug(slug))
    : null;
  const event =
    record && (await readDocument(firestore, paths.event(record.eventId)));
  if (event === null || event.deletedAt !== null) {
    return {state: 'unknown', event: null};
  }
  if (event.publishedAt === null) {
    return {state: 'draft', event: null};
  }

  const [counters, plan] = await Promise.all([
    readDocument(firestore, paths.counters(event.id)),
    readDocument(firestore, paths.plan(event.hostId)),
  ]);
  const totals = counters ?? INITIAL_EVENT_COUNTERS;
  return {
    state: isEventEnded(event, getCurrentTime())
      ? 'ended'
      : getRegistrationState(event, totals, plan ?? BASIC_PLAN_LIMITS),
    event: toPublicEvent(event),
    remainingCapacity:
      event.capacity === null
        ? null
        : getRemainingCapacity({
            capacity: event.capacity,
            headcount: totals.headcount,
          }),
  };
}
