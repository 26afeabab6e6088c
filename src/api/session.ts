import {onIdTokenChanged} from 'firebase/auth';
import type {Backend} from './backend';
import type {Unsubscribe} from './subscriptions';

export type Account = {userId: string; email: string; isEmailVerified: boolean};

/** Also fires on a token refresh, which is when `isEmailVerified` changes. */
export function subscribeToAccount(
  {auth}: Backend,
  listener: (account: Account | null) => void,
): Unsubscribe {
  return onIdTokenChanged(auth, user =>
    listener(
      user && {
        userId: user.uid,
        email: user.email ?? '',
        isEmailVerified: user.emailVerified,
      },
    ),
  );
}
