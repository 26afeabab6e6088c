import type {CollectionPath, DocumentPath} from '@foyer/domain/model';
import type {RefusalError} from '@foyer/domain/refusals';
import {
  collection,
  doc,
  onSnapshot,
  type DocumentSnapshot,
  type Query,
  type QuerySnapshot,
  type SnapshotMetadata,
} from 'firebase/firestore';
import type {Backend} from './backend';
import {convertToRefusalError} from './errors';
import {getBackoffDelayMs} from './requests';

export type Unsubscribe = () => void;

export type Observer<T> = {
  /** Receives only data that the server has confirmed as current. */
  onData: (data: T) => void;
  /** The listener has no connection to the server. */
  onStale?: () => void;
  /** The listener failed and will be attached again after a backoff. */
  onError?: (error: RefusalError) => void;
};

type AttachListener<Snapshot> = (
  onNext: (snapshot: Snapshot) => void,
  onError: (error: Error) => void,
) => Unsubscribe;

const LISTEN_OPTIONS = {includeMetadataChanges: true};

function subscribeWithRetry<Snapshot extends {metadata: SnapshotMetadata}>(
  attachListener: AttachListener<Snapshot>,
  observer: Observer<Snapshot>,
): Unsubscribe {
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let detachListener = attachListener(handleSnapshot, handleError);

  function handleSnapshot(snapshot: Snapshot) {
    // A fromCache snapshot is empty after an offline launch and must not replace persisted data.
    if (snapshot.metadata.fromCache) {
      observer.onStale?.();
      return;
    }
    failureCount = 0;
    observer.onData(snapshot);
  }

  function handleError(error: Error) {
    failureCount += 1;
    retryTimer = setTimeout(() => {
      detachListener = attachListener(handleSnapshot, handleError);
    }, getBackoffDelayMs(failureCount));
    observer.onError?.(convertToRefusalError(error));
  }

  return () => {
    clearTimeout(retryTimer);
    detachListener();
  };
}

export function subscribeToSnapshots(
  query: Query,
  observer: Observer<QuerySnapshot>,
): Unsubscribe {
  return subscribeWithRetry(
    (onNext, onError) => onSnapshot(query, LISTEN_OPTIONS, onNext, onError),
    observer,
  );
}

export function subscribeToQuery<T>(
  query: Query,
  observer: Observer<T[]>,
): Unsubscribe {
  return subscribeToSnapshots(query, {
    ...observer,
    onData: snapshot =>
      observer.onData(snapshot.docs.map(document => document.data() as T)),
  });
}

export function subscribeToCollection<T>(
  {firestore}: Backend,
  path: CollectionPath<T>,
  observer: Observer<T[]>,
): Unsubscribe {
  return subscribeToQuery(collection(firestore, path), observer);
}

export function subscribeToDocument<T>(
  {firestore}: Backend,
  path: DocumentPath<T>,
  observer: Observer<T | null>,
): Unsubscribe {
  const reference = doc(firestore, path);
  return subscribeWithRetry<DocumentSnapshot>(
    (onNext, onError) => onSnapshot(reference, LISTEN_OPTIONS, onNext, onError),
    {
      ...observer,
      onData: snapshot =>
        observer.onData(snapshot.exists() ? (snapshot.data() as T) : null),
    },
  );
}
