import {isEventEnded, LOCK_DELAY_MS} from '@foyer/domain/events';
import {
  collections,
  EVENT_FORMAT_VERSION,
  INITIAL_EVENT_COUNTERS,
  paths,
  type Event,
  type Plan,
  type User,
} from '@foyer/domain/model';
import {RefusalError} from '@foyer/domain/refusals';
import type {DocumentData, Transaction} from 'firebase-admin/firestore';
import {createSlug} from '../identifiers';
import type {Services} from '../services';

type NewEvent = Omit<
  Event,
  | 'formatVersion'
  | 'slug'
  | 'bannerKey'
  | 'firstCheckInAt'
  | 'deletedAt'
  | 'createdAt'
>;

async function countActiveEvents(
  {firestore, getCurrentTime}: Services,
  transaction: Transaction,
  hostId: string,
): Promise<number> {
  const snapshot = await transaction.get(
    firestore
      .collection(collections.events())
      .where('hostId', '==', hostId)
      .where('endAt', '>', getCurrentTime() - LOCK_DELAY_MS),
  );
  return snapshot.docs.filter(document => document.get('deletedAt') === null)
    .length;
}

/**
 * Stores an event with its counters, slug and `childDocuments` (keyed by path), within the host's plan.
 * If `newEvent.id` exists, the request is a retry and that event is returned.
 */
export function insertEvent(
  services: Services,
  newEvent: NewEvent,
  childDocuments = new Map<string, DocumentData>(),
): Promise<Event> {
  const {firestore, getCurrentTime} = services;
  const {id, hostId} = newEvent;
  const eventReference = firestore.doc(paths.event(id));
  const planReference = firestore.doc(paths.plan(hostId));

  return firestore.runTransaction(async transaction => {
    const snapshots = await transaction.getAll(
      eventReference,
      firestore.doc(paths.user(hostId)),
      planReference,
    );
    const [existingEvent, user, plan] = snapshots.map(snapshot =>
      snapshot.data(),
    ) as [Event?, User?, Plan?];
    if (existingEvent) {
      return existingEvent;
    }
    if (user?.role !== 'host' || !plan) {
      throw new RefusalError('host_account_required');
    }
    if (isEventEnded(newEvent, getCurrentTime())) {
      throw new RefusalError('event_in_past');
    }
    if (
      (await countActiveEvents(services, transaction, hostId)) >=
      plan.eventLimit
    ) {
      throw new RefusalError('event_limit_reached', {
        eventLimit: plan.eventLimit,
      });
    }

    const event: Event = {
      ...newEvent,
      formatVersion: EVENT_FORMAT_VERSION,
      slug: createSlug(),
      bannerKey: null,
      firstCheckInAt: null,
      deletedAt: null,
      createdAt: getCurrentTime(),
    };
    // Writing the plan serializes one host's concurrent creations.
    transaction.set(planReference, plan);
    transaction.create(eventReference, event);
    transaction.create(
      firestore.doc(paths.counters(id)),
      INITIAL_EVENT_COUNTERS,
    );
    transaction.create(firestore.doc(paths.slug(event.slug)), {eventId: id});
    childDocuments.forEach((document, path) =>
      transaction.create(firestore.doc(path), document),
    );
    return event;
  });
}
