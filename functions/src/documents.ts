import {
  paths,
  type CollectionPath,
  type DocumentPath,
  type Event,
} from '@foyer/domain/model';
import {RefusalError} from '@foyer/domain/refusals';
import {
  FieldPath,
  type DocumentReference,
  type Firestore,
} from 'firebase-admin/firestore';

const DELETE_BATCH_SIZE = 500;

export async function readDocument<T>(
  firestore: Firestore,
  path: DocumentPath<T>,
): Promise<T | null> {
  const snapshot = await firestore.doc(path).get();
  return snapshot.exists ? (snapshot.data() as T) : null;
}

export async function readCollection<T>(
  firestore: Firestore,
  path: CollectionPath<T>,
): Promise<T[]> {
  const snapshot = await firestore.collection(path).get();
  return snapshot.docs.map(document => document.data() as T);
}

/** Refuses an event that is missing or marked for deletion. */
export async function readEvent(
  firestore: Firestore,
  eventId: string,
): Promise<Event> {
  const event = await readDocument(firestore, paths.event(eventId));
  if (event === null || event.deletedAt !== null) {
    throw new RefusalError('event_not_found');
  }
  return event;
}

/** The messages below the documents from `firstPath` to `lastPath`, inclusive, in path order. */
export function queryMessagesBetween(
  firestore: Firestore,
  firstPath: string,
  lastPath: string,
) {
  return firestore
    .collectionGroup('messages')
    .orderBy(FieldPath.documentId())
    .startAt(firstPath)
    .endAt(`${lastPath}/\uf8ff/\uf8ff`);
}

/** Uses batches, because a BulkWriter is throttled to 500 writes a second. */
export async function deleteDocuments(
  firestore: Firestore,
  references: DocumentReference[],
): Promise<void> {
  for (let start = 0; start < references.length; start += DELETE_BATCH_SIZE) {
    const batch = firestore.batch();
    references
      .slice(start, start + DELETE_BATCH_SIZE)
      .forEach(reference => batch.delete(reference));
    await batch.commit();
  }
}
