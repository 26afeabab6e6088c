import {RefusalError} from '@foyer/domain/refusals';
import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  reauthenticateWithCredential,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut as signOutOfAuth,
  type User,
} from 'firebase/auth';
import {isInvalidCredentialError} from './authErrors';
import type {Backend} from './backend';
import {applyTimeout} from './requests';

type Credentials = {email: string; password: string};

function getCurrentUser({auth}: Backend): User {
  if (auth.currentUser === null) {
    throw new RefusalError('unauthenticated');
  }
  return auth.currentUser;
}

export async function signIn(
  {auth}: Backend,
  {email, password}: Credentials,
): Promise<void> {
  await applyTimeout(signInWithEmailAndPassword(auth, email, password));
}

/** Creates the Auth user and signs in. A retry after the user was created succeeds without a second request. */
export async function createAuthUser(
  {auth}: Backend,
  {email, password}: Credentials,
): Promise<void> {
  if (auth.currentUser?.email !== email) {
    await applyTimeout(createUserWithEmailAndPassword(auth, email, password));
  }
}

export function signOut({auth}: Backend): Promise<void> {
  return applyTimeout(signOutOfAuth(auth));
}

/** Also resolves for an unknown `email`, so that the result does not reveal who has an account. */
export async function requestPasswordReset(
  {auth}: Backend,
  email: string,
): Promise<void> {
  try {
    await applyTimeout(sendPasswordResetEmail(auth, email));
  } catch (error) {
    if (!isInvalidCredentialError(error)) {
      throw error;
    }
  }
}

export async function sendVerificationEmail(backend: Backend): Promise<void> {
  await applyTimeout(sendEmailVerification(getCurrentUser(backend)));
}

/** Resolves to whether the email is verified. The token's `email_verified` claim is stale until it is refreshed. */
export async function refreshEmailVerification(
  backend: Backend,
): Promise<boolean> {
  const user = getCurrentUser(backend);
  // The token goes first: reload() notifies listeners, whose requests must carry the new claim.
  await applyTimeout(user.getIdToken(true));
  await applyTimeout(user.reload());
  return user.emailVerified;
}

export async function reauthenticate(
  backend: Backend,
  password: string,
): Promise<void> {
  const user = getCurrentUser(backend);
  await applyTimeout(
    reauthenticateWithCredential(
      user,
      EmailAuthProvider.credential(user.email ?? '', password),
    ),
  );
}
