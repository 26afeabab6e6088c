import {paths} from '@foyer/domain/model';
import {isRefusal} from '@foyer/domain/refusals';
import {useCallback} from 'react';
import {subscribeToGuestAccounts} from '../api/guestAccounts';
import {useAppSelector} from '../store/hooks';
import {selectRegistrations, type Registration} from '../store/ticketsSlice';
import type {Resource} from './resource';
import {useIsOnline} from './useIsOnline';
import {useSession} from './useSession';
import {useDocument, useSubscription, type Subscribe} from './useSubscription';

/** The account's registrations by start time, from the persisted store. */
export function useRegistrations(): Resource<Registration[]> {
  const registrations = useAppSelector(selectRegistrations);
  const linkedEvents = useAppSelector(state => state.tickets.linkedEvents);
  const userId = useSession().account?.userId ?? '';
  const isOnline = useIsOnline();
  // Until the store is filled, sharing its listener's query exposes the offline and error states.
  const subscribe = useCallback<Subscribe<unknown>>(
    (backend, observer) => subscribeToGuestAccounts(backend, userId, observer),
    [userId],
  );
  const firstLoad = useSubscription(
    linkedEvents === null && userId ? subscribe : null,
  );

  if (linkedEvents === null) {
    return firstLoad.status === 'ready' ? {status: 'loading'} : firstLoad;
  }
  const expectsRegistration = Object.values(linkedEvents).some(
    ({event, guestIds}) => event !== 'deleted' && guestIds.length > 0,
  );
  if (registrations.length === 0 && expectsRegistration) {
    return isOnline ? {status: 'loading'} : {status: 'offline'};
  }
  return {status: 'ready', data: registrations};
}

/** The data is null if the registration or its event no longer exists. */
export function useRegistration(
  eventId: string,
  guestId: string,
): Resource<Registration | null> {
  const registration = useAppSelector(selectRegistrations).find(
    ({event, registrant}) => event.id === eventId && registrant.id === guestId,
  );
  const linkedEvent = useAppSelector(
    state => state.tickets.linkedEvents?.[eventId],
  );
  const userId = useSession().account?.userId;
  const isOnline = useIsOnline();
  const isLinked = linkedEvent?.guestIds.includes(guestId) ?? false;
  // The store may lag behind a new link, so only the server can say that there is none.
  const account = useDocument(
    isLinked || !userId ? null : paths.guestAccount(eventId, userId),
  );

  if (registration) {
    return {status: 'ready', data: registration};
  }
  const isMissing =
    linkedEvent?.event === 'deleted' ||
    (account.status === 'error' &&
      isRefusal(account.error, 'permission_denied')) ||
    (account.status === 'ready' && !account.data?.guestIds.includes(guestId));
  if (isMissing) {
    return {status: 'ready', data: null};
  }
  if (account.status === 'error' || account.status === 'offline') {
    return account;
  }
  return isOnline ? {status: 'loading'} : {status: 'offline'};
}
