import {readFile} from 'node:fs/promises';
import {requestJson} from '../../../dev/fetchOrThrow';
import type {TestBackend} from '../../support/startTestBackend';
import type {SceneContext} from './scene';

function setRules({settings}: TestBackend, content: string) {
  return requestJson(
    'PUT',
    `http://${settings.firestoreEmulatorHost}/emulator/v1/projects/${settings.projectId}:securityRules`,
    {rules: {files: [{content}]}},
  );
}

/** Fails the listeners of every collection but `users` during `run`. A lost connection only makes a listener stale. */
export async function runWithFailingListeners(
  backend: TestBackend,
  run: () => Promise<void>,
) {
  await setRules(
    backend,
    `rules_version = '2';
    service cloud.firestore {
      match /databases/{database}/documents/users/{userId} { allow read; }
    }`,
  );
  try {
    await run();
  } finally {
    await setRules(backend, await readFile('firestore.rules', 'utf8'));
  }
}

/** Captures the error state of the screen that `openScreen` opens, then its loading state. */
export function captureErrorAndLoading(
  {backend, waitForText, capture, holdServer, press}: SceneContext,
  openScreen: () => Promise<void>,
) {
  return runWithFailingListeners(backend, async () => {
    await openScreen();
    await waitForText('This didn’t load');
    await capture('error');
    await holdServer();
    await press('Try again');
    await capture('loading');
  });
}
