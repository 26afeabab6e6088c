import {setTimeout as sleep} from 'node:timers/promises';
import type {DocumentPath} from '@foyer/domain/model';
import {RefusalError} from '@foyer/domain/refusals';
import type {Firestore} from 'firebase-admin/firestore';
import type {Services} from '../services';
import {EventBatch} from './EventBatch';
import type {EventDraft} from './EventDraft';

const MAX_BATCH_SIZE = 500;
const MAX_RETRY_JITTER_MS = 20;
const RETRY_TIMEOUT_MS = 20_000;

type BatchServices = Pick<Services, 'firestore' | 'getCurrentTime'>;

type ChangeOptions = {
  /** Documents that the change reads. A batch loads those of all its changes in one request. */
  prefetch?: readonly DocumentPath[];
  allowEnded?: boolean;
};

type PendingChange = {
  prefetch: readonly DocumentPath[];
  /** On the monotonic clock of `performance.now()`. */
  deadline: number;
  /** Returns the function that fulfils the request after the commit. */
  apply: (batch: EventBatch) => Promise<() => void>;
  reject: (error: unknown) => void;
};

/** An event has a queue only while `drainQueue` runs for it. */
const queuesByClient = new WeakMap<Firestore, Map<string, PendingChange[]>>();

/**
 * Runs `change` after the event's earlier changes and resolves once its writes are committed.
 * A conflict with another instance runs it again, so it must have no effect outside `draft`.
 * It must not await another change of the same event, which would deadlock.
 */
export function commitEventChange<Result>(
  services: BatchServices,
  eventId: string,
  change: (draft: EventDraft) => Result | Promise<Result>,
  {prefetch = [], allowEnded = false}: ChangeOptions = {},
): Promise<Result> {
  return new Promise((resolve, reject) => {
    enqueueChange(services, eventId, {
      prefetch,
      deadline: performance.now() + RETRY_TIMEOUT_MS,
      apply: async batch => {
        const result = await batch.applyChange(change, allowEnded);
        return () => resolve(result);
      },
      reject,
    });
  });
}

function enqueueChange(
  services: BatchServices,
  eventId: string,
  change: PendingChange,
): void {
  const queues =
    queuesByClient.get(services.firestore) ??
    new Map<string, PendingChange[]>();
  queuesByClient.set(services.firestore, queues);
  const runningQueue = queues.get(eventId);
  if (runningQueue) {
    runningQueue.push(change);
    return;
  }
  const queue = [change];
  queues.set(eventId, queue);
  drainQueue(services, eventId, queue, () => queues.delete(eventId));
}

/** Never rejects. `onEmpty` runs synchronously after the last check, so no change is left queued. */
async function drainQueue(
  services: BatchServices,
  eventId: string,
  queue: PendingChange[],
  onEmpty: () => void,
): Promise<void> {
  while (queue.length > 0) {
    const changes = queue.splice(0, MAX_BATCH_SIZE);
    try {
      queue.unshift(...(await runBatch(services, eventId, changes)));
    } catch (error) {
      changes.forEach(change => change.reject(error));
    }
  }
  onEmpty();
}

/** Returns the changes that still have to run. */
async function runBatch(
  {firestore, getCurrentTime}: BatchServices,
  eventId: string,
  changes: PendingChange[],
): Promise<PendingChange[]> {
  const batch = new EventBatch(firestore, eventId, getCurrentTime());
  await batch.load(changes.flatMap(change => change.prefetch));

  // A refusal also waits for the commit, because it may depend on a write that then conflicts.
  const settlers: (() => void)[] = [];
  for (const change of changes) {
    if (batch.isFull) {
      break;
    }
    settlers.push(
      await change.apply(batch).catch(error => () => change.reject(error)),
    );
  }

  if ((await batch.commit()) === 'committed') {
    settlers.forEach(settle => settle());
    return changes.slice(settlers.length);
  }
  await sleep(Math.random() * MAX_RETRY_JITTER_MS);
  return rejectExpiredChanges(changes);
}

/** Returns the changes that have not expired. */
function rejectExpiredChanges(changes: PendingChange[]): PendingChange[] {
  const now = performance.now();
  changes
    .filter(({deadline}) => deadline <= now)
    .forEach(change => change.reject(new RefusalError('unavailable')));
  return changes.filter(({deadline}) => deadline > now);
}
