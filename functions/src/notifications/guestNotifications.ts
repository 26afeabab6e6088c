import {collections} from '@foyer/domain/model';
import type {Firestore, QueryDocumentSnapshot} from 'firebase-admin/firestore';
import {deleteDocuments} from '../documents';

/** Firestore's limit for an `in` filter. */
const MAX_FILTER_VALUE_COUNT = 30;
const RECIPIENT_FIELDS = ['guestId', 'userId', 'recipientRole'];

/** Returns the `RECIPIENT_FIELDS` of the notifications to and about `guestIds`, which hold their names and messages. */
export async function findGuestNotifications(
  firestore: Firestore,
  eventId: string,
  guestIds: readonly string[],
): Promise<QueryDocumentSnapshot[]> {
  if (guestIds.length === 0) {
    return [];
  }
  if (guestIds.length <= MAX_FILTER_VALUE_COUNT) {
    const snapshot = await firestore
      .collection(collections.notifications())
      .where('eventId', '==', eventId)
      .where('guestId', 'in', guestIds)
      .select(...RECIPIENT_FIELDS)
      .get();
    return snapshot.docs;
  }
  const selectedIds = new Set(guestIds);
  const snapshot = await firestore
    .collection(collections.notifications())
    .where('eventId', '==', eventId)
    .select(...RECIPIENT_FIELDS)
    .get();
  return snapshot.docs.filter(document =>
    selectedIds.has(document.get('guestId')),
  );
}

export async function deleteGuestNotifications(
  firestore: Firestore,
  eventId: string,
  guestIds: readonly string[],
): Promise<void> {
  const documents = await findGuestNotifications(firestore, eventId, guestIds);
  await deleteDocuments(
    firestore,
    documents.map(({ref}) => ref),
  );
}

/** Deletes what the account `userId` received while it was linked to `guestId`. */
export async function deleteAccountNotifications(
  firestore: Firestore,
  {eventId, guestId}: {eventId: string; guestId: string},
  userId: string,
): Promise<void> {
  const documents = await findGuestNotifications(firestore, eventId, [guestId]);
  await deleteDocuments(
    firestore,
    documents
      .filter(
        document =>
          document.get('userId') === userId &&
          document.get('recipientRole') === 'guest',
      )
      .map(({ref}) => ref),
  );
}
