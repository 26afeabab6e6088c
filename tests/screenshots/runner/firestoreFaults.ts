import {readFile} from 'node:fs/promises';
import {requestJson} from '../../../dev/fetchOrThrow';
import type {TestBackend} from '../../support/startTestBackend';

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
