import {
  collections,
  type Category,
  type CheckInConflict,
  type Guest,
  type Landmark,
  type RevokedTicket,
  type SeatingTable,
} from '@foyer/domain/model';
import {collection, type QuerySnapshot} from 'firebase/firestore';
import type {Backend} from './backend';
import {
  subscribeToSnapshots,
  type Observer,
  type Unsubscribe,
} from './subscriptions';

/** The collections of an event that a host's phone keeps for offline use. */
export type RosterDocuments = {
  guests: Guest[];
  tables: SeatingTable[];
  landmarks: Landmark[];
  categories: Category[];
  revokedTickets: RevokedTicket[];
  checkInConflicts: CheckInConflict[];
};

export type RosterCollectionName = keyof RosterDocuments;

export const ROSTER_COLLECTION_NAMES: readonly RosterCollectionName[] = [
  'guests',
  'tables',
  'landmarks',
  'categories',
  'revokedTickets',
  'checkInConflicts',
];

export type CollectionChange<T> = {
  /** If true, `documents` is the whole collection; otherwise only those added or modified. */
  isComplete: boolean;
  documents: T[];
  removedIds: string[];
};

export type RosterChange = {
  [Name in RosterCollectionName]?: CollectionChange<
    RosterDocuments[Name][number]
  >;
};

function readWholeCollection(
  snapshot: QuerySnapshot,
): CollectionChange<unknown> {
  return {
    isComplete: true,
    documents: snapshot.docs.map(document => document.data()),
    removedIds: [],
  };
}

function readDocumentChanges(
  snapshot: QuerySnapshot,
): CollectionChange<unknown> {
  const changes = snapshot.docChanges();
  return {
    isComplete: false,
    documents: changes
      .filter(({type}) => type !== 'removed')
      .map(({doc}) => doc.data()),
    removedIds: changes
      .filter(({type}) => type === 'removed')
      .map(({doc}) => doc.id),
  };
}

/**
 * Reports nothing until every collection is current, so a partial download is never taken for a
 * roster. After that it reports only changed documents, until a listener loses its connection.
 */
export function subscribeToRoster(
  {firestore}: Backend,
  eventId: string,
  observer: Observer<RosterChange>,
): Unsubscribe {
  const staleNames = new Set(ROSTER_COLLECTION_NAMES);
  const heldSnapshots = new Map<RosterCollectionName, QuerySnapshot>();

  function handleSnapshot(name: RosterCollectionName, snapshot: QuerySnapshot) {
    if (staleNames.size === 0) {
      observer.onData({[name]: readDocumentChanges(snapshot)});
      return;
    }
    staleNames.delete(name);
    heldSnapshots.set(name, snapshot);
    if (staleNames.size === 0) {
      const changes = [...heldSnapshots].map(([heldName, held]) => [
        heldName,
        readWholeCollection(held),
      ]);
      heldSnapshots.clear();
      observer.onData(Object.fromEntries(changes));
    }
  }

  const unsubscribes = ROSTER_COLLECTION_NAMES.map(name =>
    subscribeToSnapshots(collection(firestore, collections[name](eventId)), {
      onData: snapshot => handleSnapshot(name, snapshot),
      onStale() {
        staleNames.add(name);
        observer.onStale?.();
      },
      onError(error) {
        staleNames.add(name);
        observer.onError?.(error);
      },
    }),
  );
  return () => unsubscribes.forEach(unsubscribe => unsubscribe());
}
