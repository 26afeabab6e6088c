import type {DocumentPath} from '@foyer/domain/model';
import {RefusalError} from '@foyer/domain/refusals';
import type {Firestore} from 'firebase-admin/firestore';
import type {Services} from '../services';
import {acquirePriority} from './commitPriority';
import {EventBatch, type EventStateOptions} from './EventBatch';
import type {EventDraft} from './EventDraft';

const MAX_BATCH_SIZE = 500;
const RETRY_TIMEOUT_MS = 20_000;

type BatchServices = Pick<Services, 'firestore' | 'getCurrentTime'>;

export type ChangeOptions = EventStateOptions & {
  /** Documents that the change reads. A batch loads those of all its changes in one request. */
  prefetch?: readonly DocumentPath[];
};

type PendingChange = {
  prefetch: readonly DocumentPath[];
  queuedAt: number;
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
  {prefetch = [], ...stateOptions}: ChangeOptions = {},
): Promise<Result> {
  return new Promise((resolve, reject) => {
    enqueueChange(services, eventId, {
      prefetch,
      queuedAt: Date.now(),
      apply: async batch => {
        const result = await batch.applyChange(change, stateOptions);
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
  {firestore, getCurrentTime}: BatchServices,
  eventId: string,
  queue: PendingChange[],
  onEmpty: () => void,
): Promise<void> {
  let previousBatch: EventBatch | undefined;
  while (queue[0]) {
    const {queuedAt} = queue[0];
    let changes = queue.splice(0, MAX_BATCH_SIZE);
    const batch = new EventBatch(
      firestore,
      eventId,
      getCurrentTime(),
      queuedAt,
    );
    try {
      await batch.load([
        ...(previousBatch?.hostPaths ?? []),
        ...changes.flatMap(change => change.prefetch),
      ]);
      previousBatch = batch;
      const settledCount = await runBatch(batch, changes);
      if (settledCount === 0) {
        changes = rejectExpiredChanges(changes);
        await (changes[0] &&
          acquirePriority(firestore, eventId, changes[0].queuedAt));
      }
      queue.unshift(...changes.slice(settledCount));
    } catch (error) {
      changes.forEach(change => change.reject(error));
    }
  }
  onEmpty();
}

/** Returns how many of `changes` it settled, from the first on: 0 after a conflict. */
async function runBatch(
  batch: EventBatch,
  changes: PendingChange[],
): Promise<number> {
  if (batch.mustYield) {
    return 0;
  }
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
  if ((await batch.commit()) === 'conflict') {
    return 0;
  }
  settlers.forEach(settle => settle());
  return settlers.length;
}

/** Returns the changes that have not expired. */
function rejectExpiredChanges(changes: PendingChange[]): PendingChange[] {
  const cutoff = Date.now() - RETRY_TIMEOUT_MS;
  changes
    .filter(({queuedAt}) => queuedAt <= cutoff)
    .forEach(change => change.reject(new RefusalError('unavailable')));
  return changes.filter(({queuedAt}) => queuedAt > cutoff);
}
