import type {Role} from '@foyer/domain/model';
import type {BackendSettings} from './backendSettings';
import {requestJson} from './fetchOrThrow';
import {createOperationCaller} from './operationClient';

const TEST_PASSWORD = 'foyer-demo';

type AccountDetails = {
  email: string;
  name: string;
  /** Null creates the Auth user without a profile. */
  role: Role | null;
  isEmailVerified?: boolean;
};

export type Account = Awaited<ReturnType<typeof createAccount>>;

/** Signs up on the Auth emulator and creates the profile through its operation. */
export async function createAccount(
  settings: BackendSettings,
  {email, name, role, isEmailVerified = true}: AccountDetails,
) {
  const accountsUrl = `http://${settings.authEmulatorHost}/identitytoolkit.googleapis.com/v1/accounts`;
  const credentials = {email, password: TEST_PASSWORD};
  await requestJson('POST', `${accountsUrl}:signUp`, {
    ...credentials,
    emailVerified: isEmailVerified,
  });
  const {localId, idToken} = await requestJson<{
    localId: string;
    idToken: string;
  }>('POST', `${accountsUrl}:signInWithPassword`, credentials);

  const call = createOperationCaller(settings.functionsUrl, idToken);
  if (role !== null) {
    await call('createProfile', {name, role});
  }
  return {...credentials, userId: localId, name, idToken, call};
}
