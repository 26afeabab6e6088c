import {collections, type Guest} from '@foyer/domain/model';
import {
  collection,
  connectFirestoreEmulator,
  getDocs,
  getFirestore,
} from 'firebase/firestore/lite';
import type {SeedContext} from './context';

/** Uses the REST client: the emulator can corrupt the full SDK's listen stream, and `getDocs` then resolves empty. */
export async function readGuests(
  {hostClient, settings}: SeedContext,
  eventId: string,
): Promise<Guest[]> {
  const firestore = getFirestore(hostClient.auth.app);
  const [host = '', port] = settings.firestoreEmulatorHost.split(':');
  connectFirestoreEmulator(firestore, host, Number(port));
  const snapshot = await getDocs(
    collection(firestore, collections.guests(eventId)),
  );
  return snapshot.docs.map(document => document.data() as Guest);
}
