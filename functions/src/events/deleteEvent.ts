import {isEventEnded, isTitleConfirmed} from '@foyer/domain/events';
import {
  collections,
  paths,
  type Event,
  type OutboxEntry,
} from '@foyer/domain/model';
import type {ParsedInput} from '@foyer/domain/operations';
import {isRefusal, RefusalError} from '@foyer/domain/refusals';
import {
  FieldPath,
  type DocumentReference,
  type Firestore,
} from 'firebase-admin/firestore';
import {deleteDocuments, readDocument} from '../documents';
import {commitEventChange} from '../eventChanges';
import {deleteEventObjects} from '../files/storedObjects';
import type {Services} from '../services';
import {notifyGuests} from './notifyGuests';

async function markEventDeleted(
  services: Services,
  eventId: string,
  shouldNotify: boolean,
): Promise<void> {
  try {
    await commitEventChange(
      services,
      eventId,
      async draft => {
        if (shouldNotify && !isEventEnded(draft.event, draft.now)) {
          await notifyGuests(draft, 'eventCancelled');
        }
        draft.updateEvent({deletedAt: draft.now});
      },
      {allowEnded: true},
    );
  } catch (error) {
    // An earlier attempt has already marked it.
    if (!isRefusal(error, 'event_not_found')) {
      throw error;
    }
  }
}

async function findChildDocuments(
  eventReference: DocumentReference,
): Promise<DocumentReference[]> {
  // Messages are the only second-level collection. Their paths sort within this range.
  const messages = eventReference.firestore
    .collectionGroup('messages')
    .orderBy(FieldPath.documentId())
    .startAt(eventReference.path)
    .endAt(`${eventReference.path}/\uf8ff/\uf8ff`);
  const queries = [messages, ...(await eventReference.listCollections())];
  const snapshots = await Promise.all(
    queries.map(query => query.select().get()),
  );
  return snapshots.flatMap(snapshot =>
    snapshot.docs.map(document => document.ref),
  );
}

/** Returns the event's documents in top-level collections, except the notices of its cancellation. */
async function findExternalDocuments(
  firestore: Firestore,
  event: Event,
): Promise<DocumentReference[]> {
  const findByEvent = async (path: string) =>
    (await firestore.collection(path).where('eventId', '==', event.id).get())
      .docs;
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

/** Safe to repeat: the event document goes last, so an interrupted deletion can be found and resumed. */
export async function removeEvent(
  services: Services,
  event: Event,
  {shouldNotify}: {shouldNotify: boolean},
): Promise<void> {
  const {firestore} = services;
  const eventReference = firestore.doc(paths.event(event.id));

  await markEventDeleted(services, event.id, shouldNotify);
  await deleteEventObjects(services, event.id);
  await deleteDocuments(firestore, await findChildDocuments(eventReference));
  await deleteDocuments(
    firestore,
    await findExternalDocuments(firestore, event),
  );
  await eventReference.delete();
}

export async function deleteEvent(
  input: ParsedInput<'deleteEvent'>,
  services: Services,
): Promise<null> {
  const event = await readDocument(
    services.firestore,
    paths.event(input.eventId),
  );
  if (event !== null) {
    if (!isTitleConfirmed(event.title, input.confirmationTitle)) {
      throw new RefusalError('title_mismatch');
    }
    await removeEvent(services, event, {shouldNotify: input.notifyGuests});
  }
  return null;
}
