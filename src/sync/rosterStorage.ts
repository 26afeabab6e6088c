import {shallowEqual} from 'react-redux';
import {
  ROSTER_COLLECTION_NAMES,
  type RosterChange,
  type RosterDocuments,
} from '../api/roster';
import type {Storage} from '../device';
import {applyRosterChange, EMPTY_ROSTER_DOCUMENTS} from '../store/rosterData';
import type {CachedRoster} from '../store/rostersSlice';
import {
  buildCacheKey,
  listStoredKeys,
  readStoredValue,
  removeStoredValue,
  writeStoredValue,
} from './storage';

/** Android cannot read a value above 2 MB. At 10,000 guests this leaves 13 kB for each. */
const CHUNK_COUNT = 64;
const CHUNK_INDEXES = Array.from({length: CHUNK_COUNT}, (_, index) => index);
const MANIFEST_NAME = 'manifest';

type Chunk = Record<keyof RosterDocuments, {id: string}[]>;
type Manifest = {updatedAt: number};

/** A document's chunk depends on its ID alone, so an interrupted save neither drops nor repeats it. */
function getChunkIndex(id: string): number {
  let hash = 0;
  for (let index = Math.max(0, id.length - 4); index < id.length; index++) {
    hash = hash * 31 + id.charCodeAt(index);
  }
  return hash % CHUNK_COUNT;
}

function splitIntoChunks(documents: RosterDocuments): Chunk[] {
  const chunks = CHUNK_INDEXES.map(
    () =>
      Object.fromEntries(
        ROSTER_COLLECTION_NAMES.map(name => [name, []]),
      ) as unknown as Chunk,
  );
  for (const name of ROSTER_COLLECTION_NAMES) {
    for (const document of documents[name]) {
      chunks[getChunkIndex(document.id)]?.[name].push(document);
    }
  }
  return chunks;
}

function joinChunks(chunks: Chunk[]): RosterDocuments {
  const changes = ROSTER_COLLECTION_NAMES.map(name => [
    name,
    {
      isComplete: true,
      documents: chunks.flatMap(chunk => chunk[name]),
      removedIds: [],
    },
  ]);
  return applyRosterChange(
    EMPTY_ROSTER_DOCUMENTS,
    Object.fromEntries(changes) as RosterChange,
  );
}

function isChunk(value: Chunk | null): value is Chunk {
  return ROSTER_COLLECTION_NAMES.every(name => Array.isArray(value?.[name]));
}

function isSameChunk(chunk: Chunk, savedChunk: Chunk | undefined): boolean {
  return ROSTER_COLLECTION_NAMES.every(name =>
    shallowEqual(chunk[name], savedChunk?.[name]),
  );
}

export function createRosterStorage(storage: Storage, userId: string) {
  const keyPrefix = buildCacheKey(userId, 'rosters/');
  const buildKey = (eventId: string, name: string | number) =>
    `${keyPrefix}${eventId}/${name}`;
  const savedChunksByEventId = new Map<string, Chunk[]>();

  /** Resolves null unless every chunk is readable: a partial list would refuse valid tickets. */
  async function readRoster(eventId: string): Promise<CachedRoster | null> {
    const manifest = await readStoredValue<Manifest>(
      storage,
      buildKey(eventId, MANIFEST_NAME),
    );
    const chunks = await Promise.all(
      CHUNK_INDEXES.map(index =>
        readStoredValue<Chunk>(storage, buildKey(eventId, index)),
      ),
    );
    if (!manifest || !chunks.every(isChunk)) {
      return null;
    }
    const documents = joinChunks(chunks);
    savedChunksByEventId.set(eventId, splitIntoChunks(documents));
    return {documents, updatedAt: manifest.updatedAt};
  }

  async function removeRoster(eventId: string): Promise<void> {
    savedChunksByEventId.delete(eventId);
    await Promise.all(
      [MANIFEST_NAME, ...CHUNK_INDEXES].map(name =>
        removeStoredValue(storage, buildKey(eventId, name)),
      ),
    );
  }

  return {
    removeRoster,

    async readRosters(): Promise<Record<string, CachedRoster>> {
      const keys = await listStoredKeys(storage, keyPrefix);
      const eventIds = new Set(
        keys.map(key => key.slice(keyPrefix.length, key.lastIndexOf('/'))),
      );
      const rosters: Record<string, CachedRoster> = {};
      for (const eventId of eventIds) {
        const roster = await readRoster(eventId);
        if (roster) {
          rosters[eventId] = roster;
        } else {
          await removeRoster(eventId);
        }
      }
      return rosters;
    },

    /** Writes only the chunks that changed since the last read or write. */
    async writeRoster(
      eventId: string,
      {documents, updatedAt}: CachedRoster,
    ): Promise<void> {
      const chunks = splitIntoChunks(documents);
      const savedChunks = savedChunksByEventId.get(eventId);
      await Promise.all(
        chunks.map((chunk, index) =>
          isSameChunk(chunk, savedChunks?.[index])
            ? null
            : writeStoredValue(storage, buildKey(eventId, index), chunk),
        ),
      );
      await writeStoredValue(storage, buildKey(eventId, MANIFEST_NAME), {
        updatedAt,
      } satisfies Manifest);
      savedChunksByEventId.set(eventId, chunks);
    },
  };
}

export type RosterStorage = ReturnType<typeof createRosterStorage>;
