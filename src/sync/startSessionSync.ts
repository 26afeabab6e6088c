import type {User} from '@foyer/domain/model';
import {subscribeToAccount, type Account} from '../api/session';
import {
  accountUpdated,
  sessionEnded,
  sessionStarted,
  type SessionState,
} from '../store/sessionSlice';
import {combineTasks, type StopTask, type SyncContext} from './context';
import {restoreSlices, startPersistence} from './persistence';
import {startDoorSync} from './startDoorSync';
import {startHostEventsSync} from './startHostEventsSync';
import {startMessageSync} from './startMessageSync';
import {startProfileSync} from './startProfileSync';
import {startPushSync} from './startPushSync';
import {startSeatingSync} from './startSeatingSync';
import {startTicketSync} from './startTicketSync';
import {
  clearCache,
  clearDurableValues,
  readStoredValue,
  SESSION_KEY,
} from './storage';

const ACCOUNT_TASKS = [
  startPersistence,
  startProfileSync,
  startHostEventsSync,
  startDoorSync,
  startTicketSync,
  startMessageSync,
  startSeatingSync,
  startPushSync,
];

/** Runs the account's tasks while it is signed in. Launch uses the cached session, because Auth can take a minute to answer. */
export function startSessionSync(context: SyncContext): StopTask {
  const {store, backend, device} = context;
  let stopAccountTasks: StopTask | null = null;
  let isStopped = false;

  async function startSession(account: Account, profile: User | null) {
    const accountContext = {...context, userId: account.userId};
    await restoreSlices(accountContext);
    if (!isStopped) {
      store.dispatch(sessionStarted({account, profile}));
      stopAccountTasks = combineTasks(
        ACCOUNT_TASKS.map(startTask => startTask(accountContext)),
      );
    }
  }

  async function endSession() {
    const {account, isAccountDeleted} = store.getState().session;
    stopAccountTasks?.();
    stopAccountTasks = null;
    store.dispatch(sessionEnded());
    // If this fails, the next launch finds Auth signed out and clears the cache again.
    await Promise.allSettled([
      clearCache(device.storage),
      device.files.deleteCachedFiles(),
      account &&
        isAccountDeleted &&
        clearDurableValues(device.storage, account.userId),
    ]);
  }

  async function restoreSession() {
    const cachedSession = await readStoredValue<SessionState>(
      device.storage,
      SESSION_KEY,
    );
    if (!cachedSession?.account) {
      await endSession();
      return;
    }
    // Another app may read a shared file after the share sheet closes, so it is kept until the next launch.
    device.files.deleteCachedFiles().catch(() => {});
    await startSession(cachedSession.account, cachedSession.profile);
  }

  async function applyAccount(account: Account | null) {
    const currentAccount = store.getState().session.account;
    if (account && account.userId === currentAccount?.userId) {
      store.dispatch(accountUpdated(account));
      return;
    }
    if (currentAccount) {
      await endSession();
    }
    if (account) {
      await startSession(account, null);
    }
  }

  // Transitions are chained so that a sign-in never overlaps the previous sign-out.
  let lastTransition = restoreSession();
  const unsubscribe = subscribeToAccount(backend, account => {
    lastTransition = lastTransition.then(() => applyAccount(account));
  });

  return () => {
    isStopped = true;
    unsubscribe();
    stopAccountTasks?.();
  };
}
