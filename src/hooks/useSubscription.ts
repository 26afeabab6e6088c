import type {CollectionPath, DocumentPath} from '@foyer/domain/model';
import {useCallback, useEffect, useState} from 'react';
import type {Backend} from '../api/backend';
import {
  subscribeToCollection,
  subscribeToDocument,
  type Observer,
  type Unsubscribe,
} from '../api/subscriptions';
import {useBackend} from '../services';
import {LOADING, OFFLINE, type Resource} from './resource';
import {useIsOnline} from './useIsOnline';

export type Subscribe<T> = (
  backend: Backend,
  observer: Observer<T>,
) => Unsubscribe;

/** A query is stale at once if another listener has cached some of its documents, even with a working connection. */
const STALE_TIMEOUT_MS = 3000;

/** `subscribe` must be memoized; null stays loading. Loaded data remains while offline. */
export function useSubscription<T>(
  subscribe: Subscribe<T> | null,
): Resource<T> {
  const backend = useBackend();
  const isOnline = useIsOnline();
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<{
    source: Subscribe<T>;
    resource: Resource<T>;
  } | null>(null);

  useEffect(() => {
    if (subscribe === null) {
      return;
    }
    let hasData = false;
    let staleTimer: ReturnType<typeof setTimeout> | undefined;
    const setResource = (resource: Resource<T>) => {
      clearTimeout(staleTimer);
      setResult({source: subscribe, resource});
    };
    const retry = () => {
      setResult(null);
      setAttemptCount(attemptCount + 1);
    };
    const unsubscribe = subscribe(backend, {
      onData(data) {
        hasData = true;
        setResource({status: 'ready', data});
      },
      onError: error => setResource({status: 'error', error, retry}),
      onStale() {
        if (!hasData) {
          clearTimeout(staleTimer);
          staleTimer = setTimeout(() => setResource(OFFLINE), STALE_TIMEOUT_MS);
        }
      },
    });
    return () => {
      clearTimeout(staleTimer);
      unsubscribe();
    };
  }, [backend, subscribe, attemptCount]);

  if (result?.source === subscribe) {
    return result.resource;
  }
  return isOnline ? LOADING : OFFLINE;
}

/** The data is null for a missing document. A null `path` stays loading. */
export function useDocument<T>(
  path: DocumentPath<T> | null,
): Resource<T | null> {
  const subscribe = useCallback<Subscribe<T | null>>(
    (backend, observer) =>
      path === null ? () => {} : subscribeToDocument(backend, path, observer),
    [path],
  );
  return useSubscription(subscribe);
}

export function useCollection<T>(
  path: CollectionPath<T> | null,
): Resource<T[]> {
  const subscribe = useCallback<Subscribe<T[]>>(
    (backend, observer) =>
      path === null ? () => {} : subscribeToCollection(backend, path, observer),
    [path],
  );
  return useSubscription(subscribe);
}
