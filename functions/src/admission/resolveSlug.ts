import {paths} from '@foyer/domain/model';
import {RefusalError} from '@foyer/domain/refusals';
import type {Firestore} from 'firebase-admin/firestore';
import {LRUCache} from 'lru-cache';
import {readDocument} from '../documents';

const MAX_CACHED_SLUG_COUNT = 1000;

const cachesByClient = new WeakMap<Firestore, LRUCache<string, string>>();

function createSlugCache(firestore: Firestore): LRUCache<string, string> {
  return new LRUCache({
    max: MAX_CACHED_SLUG_COUNT,
    ignoreFetchAbort: true,
    fetchMethod: async slug =>
      (await readDocument(firestore, paths.slug(slug)))?.eventId,
  });
}

/** Returns the event ID. A slug never changes its event, so simultaneous and later requests share one read. */
export async function resolveSlug(
  firestore: Firestore,
  slug: string,
): Promise<string> {
  const cache = cachesByClient.get(firestore) ?? createSlugCache(firestore);
  cachesByClient.set(firestore, cache);
  const eventId = await cache.fetch(slug);
  if (eventId === undefined) {
    throw new RefusalError('event_not_found');
  }
  return eventId;
}
