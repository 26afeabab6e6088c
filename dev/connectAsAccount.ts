import {randomUUID} from 'node:crypto';
import {deleteApp} from 'firebase/app';
import {inMemoryPersistence, signInWithEmailAndPassword} from 'firebase/auth';
import type {BackendSettings} from './backendSettings';
import {connectToEmulators} from './connectToEmulators';

/** The app's Firebase instances for `account`, or signed out, so that the rules apply. */
export async function connectAsAccount(
  settings: BackendSettings,
  account: {email: string; password: string} | null,
) {
  const client = connectToEmulators(
    settings,
    inMemoryPersistence,
    randomUUID(),
  );
  if (account) {
    await signInWithEmailAndPassword(
      client.auth,
      account.email,
      account.password,
    );
  }
  return {...client, close: () => deleteApp(client.auth.app)};
}
