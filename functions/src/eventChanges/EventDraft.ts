import {
  collections,
  paths,
  type CollectionPath,
  type DocumentPath,
  type Event,
  type EventCounters,
  type Notification,
} from '@foyer/domain/model';
import {RefusalError} from '@foyer/domain/refusals';
import type {DocumentData} from 'firebase-admin/firestore';
import {posix} from 'node:path';
import type {DocumentReader} from './DocumentReader';
import {
  applyWrite,
  mergeWrites,
  type StagedWrite,
  type StagedWrites,
} from './stagedWrites';

/** The event's guests, tables and seating rules at one `revision`, by collection path, then document path. */
export type Listings = {
  revision: number;
  documents: Map<string, Map<string, DocumentData>>;
};

/**
 * One change's view of an event: the stored documents, then the writes of earlier changes in its
 * batch, then its own. Returned documents are shared with other changes and must not be mutated.
 */
export class EventDraft {
  /** Merged into the batch only if the change returns. */
  readonly writes: StagedWrites = new Map();
  readonly notifications: Notification[] = [];
  private reusedDocuments: Listings['documents'] = new Map();

  constructor(
    readonly eventId: string,
    readonly now: number,
    private readonly reader: DocumentReader,
    private readonly batchWrites: StagedWrites,
  ) {}

  get event(): Event {
    return this.resolveRequired(paths.event(this.eventId));
  }

  get counters(): EventCounters {
    return this.resolveRequired(paths.counters(this.eventId));
  }

  async get<T>(path: DocumentPath<T>): Promise<T | null> {
    const [document = null] = await this.getAll([path]);
    return document;
  }

  /** Uses one request, and caches the documents for later `get` calls. */
  async getAll<T>(
    documentPaths: readonly DocumentPath<T>[],
  ): Promise<(T | null)[]> {
    await this.reader.loadDocuments(
      documentPaths.filter(
        path => !this.isOverwritten(path) && !this.getReusedDocument(path),
      ),
    );
    return documentPaths.map(path => this.resolve(path));
  }

  async list<T>(collectionPath: CollectionPath<T>): Promise<T[]> {
    return [...(await this.listByPath(collectionPath)).values()];
  }

  /** Loads the messages of `guestIds` for later `list` calls. */
  prefetchMessages(guestIds: readonly string[]): Promise<void> {
    return this.reader.loadMessages(this.eventId, guestIds);
  }

  /** Must follow the change's last write. Includes only the collections that are already in memory. */
  async saveListings(): Promise<Listings> {
    const documents: Listings['documents'] = new Map();
    for (const path of [
      collections.guests(this.eventId),
      collections.tables(this.eventId),
      collections.seatingRules(this.eventId),
    ]) {
      if (this.reusedDocuments.has(path) || this.reader.hasListing(path)) {
        documents.set(path, await this.listByPath<DocumentData>(path));
      }
    }
    const revision = this.counters.revision + (this.writes.size > 0 ? 1 : 0);
    return {revision, documents};
  }

  /**
   * Reads from the `listings` of a committed change, unless another change has followed it.
   * They lack later check-ins and email statuses, whose writers keep the revision.
   */
  reuseListings({revision, documents}: Listings): void {
    if (revision === this.counters.revision) {
      this.reusedDocuments = documents;
    }
  }

  set<T extends DocumentData>(
    path: DocumentPath<T>,
    document: NoInfer<T>,
  ): void {
    this.stageWrite(path, {type: 'set', data: document});
  }

  /** Replaces top-level fields only, so a phone's concurrent check-in is kept. The document must exist. */
  update<T extends DocumentData>(
    path: DocumentPath<T>,
    fields: Partial<NoInfer<T>>,
  ): void {
    if (Object.keys(fields).length > 0) {
      this.stageWrite(path, {type: 'update', data: fields});
    }
  }

  delete(path: DocumentPath): void {
    this.stageWrite(path, {type: 'delete'});
  }

  updateEvent(fields: Partial<Event>): void {
    this.update(paths.event(this.eventId), fields);
  }

  updateCounters(fields: Partial<EventCounters>): void {
    this.update(paths.counters(this.eventId), fields);
  }

  /** Stores `notification`; the commit adds it to the outbox. */
  addNotification(notification: Notification): void {
    this.set(paths.notification(notification.id), notification);
    this.notifications.push(notification);
  }

  private async listByPath<T>(
    collectionPath: CollectionPath<T>,
  ): Promise<Map<string, T>> {
    const documentPaths = new Set(
      this.reusedDocuments.get(collectionPath)?.keys() ??
        (await this.reader.loadCollection(collectionPath)),
    );
    const prefix = `${collectionPath}/`;
    for (const path of [...this.batchWrites.keys(), ...this.writes.keys()]) {
      if (path.startsWith(prefix) && !path.includes('/', prefix.length)) {
        documentPaths.add(path);
      }
    }
    const documents = new Map<string, T>();
    for (const path of documentPaths) {
      const document = this.resolve<T>(path);
      if (document !== null) {
        documents.set(path, document);
      }
    }
    return documents;
  }

  private getReusedDocument(path: string): DocumentData | undefined {
    return this.reusedDocuments.get(posix.dirname(path))?.get(path);
  }

  private stageWrite(path: string, write: StagedWrite): void {
    this.writes.set(path, mergeWrites(this.writes.get(path), write));
  }

  private isOverwritten(path: string): boolean {
    return [this.batchWrites.get(path), this.writes.get(path)].some(
      write => write !== undefined && write.type !== 'update',
    );
  }

  private resolve<T>(path: DocumentPath<T>): T | null {
    const storedData =
      this.reader.getCached(path)?.data ?? this.getReusedDocument(path) ?? null;
    const batchData = applyWrite(storedData, this.batchWrites.get(path));
    return applyWrite(batchData, this.writes.get(path)) as T | null;
  }

  private resolveRequired<T>(path: DocumentPath<T>): T {
    const document = this.resolve(path);
    if (document === null) {
      throw new RefusalError('event_not_found');
    }
    return document;
  }
}
