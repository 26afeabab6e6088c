import type {Registrant} from '@foyer/domain/guestView';
import {paths} from '@foyer/domain/model';
import type {Firestore} from 'firebase-admin/firestore';

/** One read of both documents, so that an admission from the waitlist cannot hide the party. */
export async function readRegistrant(
  firestore: Firestore,
  eventId: string,
  guestId: string,
): Promise<Registrant | null> {
  const snapshots = await firestore.getAll(
    firestore.doc(paths.guest(eventId, guestId)),
    firestore.doc(paths.waitlistEntry(eventId, guestId)),
  );
  return (
    (snapshots.find(snapshot => snapshot.exists)?.data() as
      Registrant | undefined) ?? null
  );
}
