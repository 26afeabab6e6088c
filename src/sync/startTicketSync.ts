import type {Registrant} from '@foyer/domain/guestView';
import {paths, type GuestAccount} from '@foyer/domain/model';
import {isRefusal} from '@foyer/domain/refusals';
import {callOperation} from '../api/callOperation';
import {subscribeToGuestAccounts} from '../api/guestAccounts';
import {subscribeToDocument} from '../api/subscriptions';
import type {RootState} from '../store/createStore';
import {observeState} from '../store/observeState';
import {
  guestAccountsReceived,
  linkedEventReceived,
  registrantReceived,
} from '../store/ticketsSlice';
import {combineTasks, type AccountSyncContext, type StopTask} from './context';

function startLinkedEventSync(
  {store, backend}: AccountSyncContext,
  {eventId, guestIds}: GuestAccount,
): StopTask {
  // Admission moves a party from the waitlist to the guests under one ID, so a
  // missing document means nothing. A removal arrives through `guestIds`.
  const registrantObserver = {
    onData: (registrant: Registrant | null) =>
      registrant && store.dispatch(registrantReceived(registrant)),
  };
  return combineTasks([
    subscribeToDocument(backend, paths.event(eventId), {
      onData: event => store.dispatch(linkedEventReceived({eventId, event})),
      onError(error) {
        // The rules refuse a read of an event that is marked for deletion.
        if (isRefusal(error, 'permission_denied')) {
          store.dispatch(linkedEventReceived({eventId, event: null}));
        }
      },
    }),
    ...guestIds.flatMap(guestId => [
      subscribeToDocument(
        backend,
        paths.guest(eventId, guestId),
        registrantObserver,
      ),
      subscribeToDocument(
        backend,
        paths.waitlistEntry(eventId, guestId),
        registrantObserver,
      ),
    ]),
  ]);
}

function startRegistrationSync(context: AccountSyncContext): StopTask {
  const {store, backend, userId} = context;
  let stopEventTasks = combineTasks([]);
  const unsubscribe = subscribeToGuestAccounts(backend, userId, {
    onData(accounts) {
      store.dispatch(guestAccountsReceived(accounts));
      // Starting before stopping lets Firestore keep the unchanged listeners' targets.
      const stopPreviousTasks = stopEventTasks;
      stopEventTasks = combineTasks(
        accounts.map(account => startLinkedEventSync(context, account)),
      );
      stopPreviousTasks();
    },
  });
  return combineTasks([unsubscribe, () => stopEventTasks()]);
}

function canLinkByEmail({session, network}: RootState): boolean {
  return (
    network.isOnline &&
    session.profile !== null &&
    session.account?.isEmailVerified === true
  );
}

/** Links registrations made on the web or by a host, at launch and on each return to the app. */
function startEmailLinking({
  store,
  backend,
  device,
}: AccountSyncContext): StopTask {
  function linkRegistrations(isDue: boolean) {
    if (isDue && canLinkByEmail(store.getState())) {
      // After a failure, the next reconnect or return to the app tries again.
      callOperation(backend, 'linkRegistrations', {}).catch(() => {});
    }
  }
  return combineTasks([
    observeState(store, canLinkByEmail, linkRegistrations),
    device.lifecycle.subscribe(linkRegistrations),
  ]);
}

/** Keeps the account's tickets current in the store, which persists them for offline use. */
export function startTicketSync(context: AccountSyncContext): StopTask {
  return combineTasks([
    startRegistrationSync(context),
    startEmailLinking(context),
  ]);
}
