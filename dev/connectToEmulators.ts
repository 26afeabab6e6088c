import {initializeApp} from 'firebase/app';
import {connectAuthEmulator, initializeAuth} from 'firebase/auth';
import type {Persistence} from 'firebase/auth';
import {connectFirestoreEmulator} from 'firebase/firestore';
import {createBackend, type Backend} from '../src/api/backend';
import type {BackendSettings} from './backendSettings';

/** Several backends in one process each need their own `appName`. */
export function connectToEmulators(
  settings: BackendSettings,
  persistence: Persistence,
  appName?: string,
): Backend {
  const {projectId, authEmulatorHost, functionsUrl, publicBaseUrl} = settings;
  const app = initializeApp({projectId, apiKey: 'emulator'}, appName);
  const auth = initializeAuth(app, {persistence});
  connectAuthEmulator(auth, `http://${authEmulatorHost}`, {
    disableWarnings: true,
  });
  const backend = createBackend({
    auth,
    functionsBaseUrl: functionsUrl,
    publicBaseUrl,
  });
  const [host = '', port] = settings.firestoreEmulatorHost.split(':');
  connectFirestoreEmulator(backend.firestore, host, Number(port));
  return backend;
}
