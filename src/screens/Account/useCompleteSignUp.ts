import type {User} from '@foyer/domain/model';
import {sendVerificationEmail} from '../../api/auth';
import {useOperationCaller} from '../../hooks/useOperation';
import {useBackend} from '../../services';

/** Returns the step of sign-up that follows the creation of the Auth user. */
export function useCompleteSignUp() {
  const backend = useBackend();
  const callOperation = useOperationCaller();
  return async function completeSignUp({
    name,
    role,
  }: Pick<User, 'name' | 'role'>) {
    await callOperation('createProfile', {name, role});
    // A failure must not fail the sign-up: EmailVerificationNotice can send the email again.
    sendVerificationEmail(backend).catch(() => {});
  };
}
