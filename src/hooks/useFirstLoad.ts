import {useCallback} from 'react';
import type {Backend} from '../api/backend';
import type {Observer, Unsubscribe} from '../api/subscriptions';
import {useAppSelector} from '../store/hooks';
import {LOADING, type Resource} from './resource';
import {useSubscription, type Subscribe} from './useSubscription';

type SubscribeAsUser<T> = (
  backend: Backend,
  userId: string,
  observer: Observer<T>,
) => Unsubscribe;

/**
 * The loading, offline or error state of data that a sync task has not stored yet.
 * `subscribeAsUser` is that task's query, so Firestore serves both with one listener.
 */
export function useFirstLoad<T>(
  subscribeAsUser: SubscribeAsUser<T>,
  isStored: boolean,
): Resource<never> {
  const userId = useAppSelector(state => state.session.account?.userId ?? '');
  const subscribe = useCallback<Subscribe<T>>(
    (backend, observer) => subscribeAsUser(backend, userId, observer),
    [subscribeAsUser, userId],
  );
  const resource = useSubscription(!isStored && userId ? subscribe : null);
  return resource.status === 'ready' ? LOADING : resource;
}
