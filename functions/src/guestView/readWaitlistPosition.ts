import {collections, type WaitlistEntry} from '@foyer/domain/model';
import type {Firestore} from 'firebase-admin/firestore';

/** The first waiting party has position 1. */
export async function readWaitlistPosition(
  firestore: Firestore,
  {eventId, sequenceNumber}: WaitlistEntry,
): Promise<number> {
  const snapshot = await firestore
    .collection(collections.waitlist(eventId))
    .where('sequenceNumber', '<', sequenceNumber)
    .count()
    .get();
  return snapshot.data().count + 1;
}
