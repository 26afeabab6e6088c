import {collections, paths} from '@foyer/domain/model';
import type {
  DocumentData,
  DocumentSnapshot,
  Firestore,
  Timestamp,
} from 'firebase-admin/firestore';
import {queryMessagesBetween} from '../documents';

type StoredDocument = {data: DocumentData; updateTime: Timestamp} | null;

/** Reads each document and collection at most once for one commit attempt. */
export class DocumentReader {
  private readonly documents = new Map<string, StoredDocument>();
  private readonly listings = new Map<string, string[]>();
  requestCount = 0;

  constructor(private readonly firestore: Firestore) {}

  /** Null if the document is missing; undefined if it has not been read. */
  getCached(path: string): StoredDocument | undefined {
    return this.documents.get(path);
  }

  hasListing(collectionPath: string): boolean {
    return this.listings.has(collectionPath);
  }

  async loadDocuments(documentPaths: readonly string[]): Promise<void> {
    const unreadPaths = new Set(
      documentPaths.filter(path => !this.documents.has(path)),
    );
    if (unreadPaths.size === 0) {
      return;
    }
    this.requestCount += 1;
    const references = [...unreadPaths].map(path => this.firestore.doc(path));
    this.cacheSnapshots(await this.firestore.getAll(...references));
  }

  /** Returns the paths of the collection's documents. */
  async loadCollection(collectionPath: string): Promise<string[]> {
    let documentPaths = this.listings.get(collectionPath);
    if (documentPaths === undefined) {
      this.requestCount += 1;
      const {docs} = await this.firestore.collection(collectionPath).get();
      this.cacheSnapshots(docs);
      documentPaths = docs.map(snapshot => snapshot.ref.path);
      this.listings.set(collectionPath, documentPaths);
    }
    return documentPaths;
  }

  /** Uses one query, which also reads the threads whose IDs lie between those of `guestIds`. */
  async loadMessages(
    eventId: string,
    guestIds: readonly string[],
  ): Promise<void> {
    const threadPaths = guestIds.map(id => paths.thread(eventId, id)).sort();
    this.requestCount += 1;
    const {docs} = await queryMessagesBetween(
      this.firestore,
      threadPaths[0]!,
      threadPaths.at(-1)!,
    ).get();
    this.cacheSnapshots(docs);
    const listings = new Map<string, string[]>(
      guestIds.map(id => [collections.messages(eventId, id), []]),
    );
    docs.forEach(({ref}) => listings.get(ref.parent.path)?.push(ref.path));
    listings.forEach((messagePaths, path) =>
      this.listings.set(path, messagePaths),
    );
  }

  private cacheSnapshots(snapshots: DocumentSnapshot[]): void {
    for (const snapshot of snapshots) {
      const {ref, updateTime} = snapshot;
      // The first read supplies the precondition, so a later one must not replace it.
      if (!this.documents.has(ref.path)) {
        const data = snapshot.data();
        this.documents.set(
          ref.path,
          data && updateTime ? {data, updateTime} : null,
        );
      }
    }
  }
}
