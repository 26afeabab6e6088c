import type {User} from '@foyer/domain/model';
import {sendVerificationEmail} from '../../api/auth';
import {useOperationCaller} from '../../hooks/useOperation';
import {useBackend} from '../../services';
import {useAppDispatch} from '../../store/hooks';
import {profileReceived} from '../../store/sessionSlice';

/** Returns the step of sign-up that follows the creation of the Auth user. */
export function useCompleteSignUp() {
  const backend = useBackend();
  const dispatch = useAppDispatch();
  const callOperation = useOperationCaller();
  return async function completeSignUp({
    name,
    role,
  }: Pick<User, 'name' | 'role'>) {
    dispatch(
      profileReceived(await callOperation('createProfile', {name, role})),
    );
    // A failure must not fail the sign-up: EmailVerificationNotice can send the email again.
    sendVerificationEmail(backend).catch(() => {});
  };
}
