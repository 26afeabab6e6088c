import {setTimeout as sleep} from 'node:timers/promises';
import {paths, type DocumentPath} from '@foyer/domain/model';
import type {Firestore} from 'firebase-admin/firestore';
import {readDocument} from '../documents';

const MAX_RETRY_JITTER_MS = 20;
/** Bounds the delay that an instance causes by stopping while it has priority. */
const PRIORITY_TIMEOUT_MS = 2000;

/**
 * An instance that loses a race retries with a larger, slower batch, and would lose again. It
 * therefore asks instances with newer requests to wait. This is advisory: the counters'
 * precondition alone keeps commits correct.
 */
export type CommitPriority = {queuedAt: number; expiresAt: number};

export function getPriorityPath(eventId: string): DocumentPath<CommitPriority> {
  return `${paths.event(eventId)}/locks/commitPriority`;
}

export function hasPriorityOver(
  priority: CommitPriority | null,
  queuedAt: number,
): boolean {
  return (
    priority !== null &&
    priority.queuedAt < queuedAt &&
    priority.expiresAt > Date.now()
  );
}

/** Waits for instances whose requests were queued before `queuedAt`, then records its own claim. */
export async function acquirePriority(
  firestore: Firestore,
  eventId: string,
  queuedAt: number,
): Promise<void> {
  const path = getPriorityPath(eventId);
  while (hasPriorityOver(await readDocument(firestore, path), queuedAt)) {
    await sleep(Math.random() * MAX_RETRY_JITTER_MS);
  }
  const priority: CommitPriority = {
    queuedAt,
    expiresAt: Date.now() + PRIORITY_TIMEOUT_MS,
  };
  await firestore.doc(path).set(priority);
}
