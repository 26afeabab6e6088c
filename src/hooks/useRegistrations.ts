import {paths} from '@foyer/domain/model';
import {isRefusal} from '@foyer/domain/refusals';
import {subscribeToGuestAccounts} from '../api/guestAccounts';
import {useAppSelector} from '../store/hooks';
import {selectRegistrations, type Registration} from '../store/ticketsSlice';
import {LOADING, OFFLINE, type Resource} from './resource';
import {useFirstLoad} from './useFirstLoad';
import {useIsOnline} from './useIsOnline';
import {useSession} from './useSession';
import {useDocument} from './useSubscription';

/** The account's registrations by start time, from the persisted store. */
export function useRegistrations(): Resource<Registration[]> {
  const registrations = useAppSelector(selectRegistrations);
  const linkedEvents = useAppSelector(state => state.tickets.linkedEvents);
  const isOnline = useIsOnline();
  const firstLoad = useFirstLoad(
    subscribeToGuestAccounts,
    linkedEvents !== null,
  );

  if (linkedEvents === null) {
    return firstLoad;
  }
  const expectsRegistration = Object.values(linkedEvents).some(
    ({event, guestIds}) => event !== 'deleted' && guestIds.length > 0,
  );
  if (registrations.length === 0 && expectsRegistration) {
    return isOnline ? LOADING : OFFLINE;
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
  return isOnline ? LOADING : OFFLINE;
}
