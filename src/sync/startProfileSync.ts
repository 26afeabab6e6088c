import {paths} from '@foyer/domain/model';
import {signOut} from '../api/auth';
import {subscribeToDocument} from '../api/subscriptions';
import {accountDeleted, profileReceived} from '../store/sessionSlice';
import type {AccountSyncContext, StopTask, SyncContext} from './context';

/** Unlike a plain sign-out, this also removes the account's durable values. */
export function signOutDeletedAccount({
  store,
  backend,
}: Pick<SyncContext, 'store' | 'backend'>): Promise<void> {
  store.dispatch(accountDeleted());
  return signOut(backend);
}

/** Keeps the profile current, and signs out when another phone deletes the account. */
export function startProfileSync(context: AccountSyncContext): StopTask {
  const {store, backend, userId} = context;
  // The store's profile is no substitute: during sign-up it can arrive before an older, empty snapshot.
  let hasProfileExisted = store.getState().session.profile !== null;

  return subscribeToDocument(backend, paths.user(userId), {
    onData(profile) {
      if (profile === null && hasProfileExisted) {
        // After a failure, Auth signs the deleted user out at its next token refresh.
        signOutDeletedAccount(context).catch(() => {});
        return;
      }
      hasProfileExisted = profile !== null;
      store.dispatch(profileReceived(profile));
    },
  });
}
