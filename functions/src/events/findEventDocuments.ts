import {
  collections,
  paths,
  type Event,
  type OutboxEntry,
} from '@foyer/domain/model';
import type {DocumentReference, Firestore} from 'firebase-admin/firestore';
import {queryMessagesBetween} from '../documents';

export async function findChildDocuments(
  eventReference: DocumentReference,
): Promise<DocumentReference[]> {
  const {firestore, path} = eventReference;
  // Messages are the only second-level collection.
  const messages = queryMessagesBetween(firestore, path, path);
  const queries = [messages, ...(await eventReference.listCollections())];
  const snapshots = await Promise.all(
    queries.map(query => query.select().get()),
  );
  return snapshots.flatMap(snapshot =>
    snapshot.docs.map(document => document.ref),
  );
}

/** Returns the event's documents in top-level collections, except the notices of its cancellation. */
export async function findExternalDocuments(
  firestore: Firestore,
  event: Event,
): Promise<DocumentReference[]> {
  const findByEvent = async (path: string) =>
    (
      await firestore
        .collection(path)
        .where('eventId', '==', event.id)
        .select('type', 'notificationIds')
        .get()
    ).docs;
  const [accessTokens, notifications, outboxEntries] = await Promise.all([
    findByEvent(collections.accessTokens()),
    findByEvent(collections.notifications()),
    findByEvent(collections.outbox()),
  ]);
  const noticeIds = new Set(
    notifications
      .filter(document => document.get('type') === 'eventCancelled')
      .map(document => document.id),
  );
  return [
    ...accessTokens,
    ...notifications.filter(document => !noticeIds.has(document.id)),
    ...outboxEntries.filter(
      document =>
        !(document.data() as OutboxEntry).notificationIds.some(id =>
          noticeIds.has(id),
        ),
    ),
  ]
    .map(document => document.ref)
    .concat(firestore.doc(paths.slug(event.slug)));
}
