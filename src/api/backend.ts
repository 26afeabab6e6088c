import type {Auth} from 'firebase/auth';
import {
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
  type Firestore,
} from 'firebase/firestore';
import {getFunctions, type Functions} from 'firebase/functions';

export type Backend = {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
  uploadUrl: string;
  publicBaseUrl: string;
};

type BackendOptions = {
  /** Initialized by the entry point, which chooses its persistence. */
  auth: Auth;
  /** The URL under which each function is served by name, without a trailing slash. */
  functionsBaseUrl: string;
  publicBaseUrl: string;
};

export function createBackend({
  auth,
  functionsBaseUrl,
  publicBaseUrl,
}: BackendOptions): Backend {
  // Eager collection drops a document with its last listener, so none remains after sign-out.
  const localCache = memoryLocalCache({
    garbageCollector: memoryEagerGarbageCollector(),
  });
  return {
    auth,
    firestore: initializeFirestore(auth.app, {localCache}),
    functions: getFunctions(auth.app, functionsBaseUrl),
    uploadUrl: `${functionsBaseUrl}/uploadFile`,
    publicBaseUrl,
  };
}
