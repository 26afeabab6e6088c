import {isEventEnded} from '@foyer/domain/events';
import {paths, type DocumentPath, type OutboxEntry} from '@foyer/domain/model';
import {RefusalError} from '@foyer/domain/refusals';
import {
  GrpcStatus,
  type Firestore,
  type WriteBatch,
} from 'firebase-admin/firestore';
import {createId} from '../identifiers';
import {usagePaths} from '../rateLimits';
import {consumeEmailQuotas} from '../rateLimits/consumeEmailQuotas';
import {
  getPriorityPath,
  hasPriorityOver,
  type CommitPriority,
} from './commitPriority';
import {DocumentReader} from './DocumentReader';
import {EventDraft} from './EventDraft';
import {mergeWrites, type StagedWrite, type StagedWrites} from './stagedWrites';

const NOTIFICATIONS_PER_OUTBOX_ENTRY = 100;
/** Further changes wait for the next batch, which keeps a commit below Firestore's 10 MiB. */
const WRITE_COUNT_THRESHOLD = 2000;
const CONFLICT_CODES: unknown[] = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
];

/** By default, an event that has ended or is marked for deletion refuses every change. */
export type EventStateOptions = {allowEnded?: boolean; allowDeleted?: boolean};

/** At commit, an update of a missing document would fail the whole batch on every retry. */
async function assertUpdateTargetsExist(draft: EventDraft): Promise<void> {
  const updatedPaths = [...draft.writes]
    .filter(([, write]) => write.type === 'update')
    .map(([path]) => path);
  const missingIndex = (await draft.getAll(updatedPaths)).indexOf(null);
  if (missingIndex >= 0) {
    throw new Error(
      `Cannot update a missing document: path=${updatedPaths[missingIndex]}`,
    );
  }
}

/** One attempt to commit several changes of an event atomically. */
export class EventBatch {
  private readonly reader: DocumentReader;
  private readonly writes: StagedWrites = new Map();
  private readonly notificationIds: string[] = [];

  constructor(
    private readonly firestore: Firestore,
    private readonly eventId: string,
    private readonly now: number,
    /** When the batch's oldest change was queued. */
    private readonly queuedAt: number,
  ) {
    this.reader = new DocumentReader(firestore);
  }

  get isFull(): boolean {
    return this.writes.size >= WRITE_COUNT_THRESHOLD;
  }

  get mustYield(): boolean {
    return hasPriorityOver(this.priority, this.queuedAt);
  }

  /** Most changes read these, but their paths are unknown until the event has been loaded once. */
  get hostPaths(): DocumentPath[] {
    const hostId: string | undefined = this.reader.getCached(
      paths.event(this.eventId),
    )?.data.hostId;
    return hostId === undefined
      ? []
      : [paths.plan(hostId), usagePaths.host(hostId)];
  }

  private get priority(): CommitPriority | null {
    const stored = this.reader.getCached(getPriorityPath(this.eventId));
    return stored ? (stored.data as CommitPriority) : null;
  }

  /** Must precede every other read: the counters' precondition protects only later reads. */
  async load(prefetchPaths: readonly DocumentPath[]): Promise<void> {
    await this.reader.loadDocuments([
      paths.counters(this.eventId),
      paths.event(this.eventId),
      getPriorityPath(this.eventId),
      ...prefetchPaths,
    ]);
  }

  /** Stages the writes of `change`, or none of them if it throws. */
  async applyChange<Result>(
    change: (draft: EventDraft) => Result | Promise<Result>,
    {allowEnded, allowDeleted}: EventStateOptions,
  ): Promise<Result> {
    const draft = new EventDraft(
      this.eventId,
      this.now,
      this.reader,
      this.writes,
    );
    if (!allowDeleted && draft.event.deletedAt !== null) {
      throw new RefusalError('event_not_found');
    }
    if (!allowEnded && isEventEnded(draft.event, this.now)) {
      throw new RefusalError('event_ended');
    }
    const result = await change(draft);
    await assertUpdateTargetsExist(draft);

    // Every email to a guest passes through here, so no operation can exceed the host's quota.
    await consumeEmailQuotas(draft);

    if (draft.writes.size > 0) {
      // Firestore keeps the update time of a document whose content is unchanged.
      draft.updateCounters({revision: draft.counters.revision + 1});
    }
    for (const [path, write] of draft.writes) {
      this.writes.set(path, mergeWrites(this.writes.get(path), write));
    }
    this.notificationIds.push(...draft.notifications.map(({id}) => id));
    return result;
  }

  async commit(): Promise<'committed' | 'conflict'> {
    if (this.writes.size === 0 && !(await this.hasConsistentReads())) {
      return 'conflict';
    }
    if (this.priority !== null && this.priority.queuedAt <= this.queuedAt) {
      // The claim is this batch's own, or has expired.
      this.writes.set(getPriorityPath(this.eventId), {type: 'delete'});
    }
    if (this.writes.size === 0) {
      return 'committed';
    }
    const writeBatch = this.firestore.batch();
    for (const [path, write] of this.writes) {
      this.appendWrite(writeBatch, path, write);
    }
    for (const entry of this.buildOutboxEntries()) {
      writeBatch.create(this.firestore.doc(paths.outboxEntry(entry.id)), entry);
    }
    try {
      await writeBatch.commit();
      return 'committed';
    } catch (error) {
      if (CONFLICT_CODES.includes((error as {code?: unknown}).code)) {
        return 'conflict';
      }
      throw error;
    }
  }

  private appendWrite(
    writeBatch: WriteBatch,
    path: string,
    write: StagedWrite,
  ): void {
    const reference = this.firestore.doc(path);
    const stored = this.reader.getCached(path);
    if (write.type === 'delete') {
      writeBatch.delete(reference);
    } else if (write.type === 'set' && stored === null) {
      writeBatch.create(reference, write.data);
    } else if (write.type === 'set') {
      writeBatch.set(reference, write.data);
    } else if (stored && this.needsPrecondition(path)) {
      writeBatch.update(reference, write.data, {
        lastUpdateTime: stored.updateTime,
      });
    } else {
      writeBatch.update(reference, write.data);
    }
  }

  /** The counters guard the event's own documents. Other events' batches can write any other. */
  private needsPrecondition(path: string): boolean {
    return (
      path === paths.counters(this.eventId) ||
      !path.startsWith(paths.event(this.eventId))
    );
  }

  /** Without a commit, nothing else detects a write between two of this batch's reads. */
  private async hasConsistentReads(): Promise<boolean> {
    const countersPath = paths.counters(this.eventId);
    const stored = this.reader.getCached(countersPath);
    if (!stored || this.reader.requestCount === 1) {
      return true;
    }
    const {updateTime} = await this.firestore.doc(countersPath).get();
    return updateTime?.isEqual(stored.updateTime) ?? false;
  }

  private buildOutboxEntries(): OutboxEntry[] {
    const entries: OutboxEntry[] = [];
    for (
      let start = 0;
      start < this.notificationIds.length;
      start += NOTIFICATIONS_PER_OUTBOX_ENTRY
    ) {
      entries.push({
        id: createId(),
        eventId: this.eventId,
        notificationIds: this.notificationIds.slice(
          start,
          start + NOTIFICATIONS_PER_OUTBOX_ENTRY,
        ),
        createdAt: this.now,
      });
    }
    return entries;
  }
}
