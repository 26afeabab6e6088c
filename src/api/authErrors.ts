import {getErrorMessage} from '@foyer/domain/refusals';
import {FirebaseError} from 'firebase/app';

const INVALID_CREDENTIAL_MESSAGE =
  'That email and password don’t match. Try again, or reset your password.';

const MESSAGES_BY_CODE: Record<string, string> = {
  'auth/invalid-credential': INVALID_CREDENTIAL_MESSAGE,
  'auth/user-not-found': INVALID_CREDENTIAL_MESSAGE,
  'auth/wrong-password': INVALID_CREDENTIAL_MESSAGE,
  'auth/email-already-in-use':
    'This email already has an account. Sign in instead.',
  'auth/invalid-email': 'Enter a complete email address.',
  'auth/weak-password': 'Choose a stronger password.',
  'auth/password-does-not-meet-requirements': 'Choose a stronger password.',
  'auth/user-disabled': 'This account has been suspended.',
  'auth/user-token-expired': 'Sign in again to continue.',
  'auth/too-many-requests':
    'That’s too many tries. Wait a few minutes, then try again.',
  'auth/network-request-failed':
    'Foyer can’t be reached. Check your connection and try again.',
};

/** Like `getErrorMessage`, and also covers Firebase Auth's errors. */
export function getAuthErrorMessage(error: unknown): string {
  return (
    (error instanceof FirebaseError && MESSAGES_BY_CODE[error.code]) ||
    getErrorMessage(error)
  );
}

export function isInvalidCredentialError(error: unknown): boolean {
  return getAuthErrorMessage(error) === INVALID_CREDENTIAL_MESSAGE;
}
