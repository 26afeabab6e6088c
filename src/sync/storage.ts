import type {Storage} from '../device';

const STORAGE_FORMAT_VERSION = 1;
const CACHE_PREFIX = 'foyer/cache/';

export const SESSION_KEY = `${CACHE_PREFIX}session`;

/** For a copy of server data. Sign-out removes it. */
export function buildCacheKey(userId: string, name: string): string {
  return `${CACHE_PREFIX}${userId}/${name}`;
}

/** For data that exists nowhere else. It outlives sign-out and returns with its account. */
export function buildDurableKey(userId: string, name: string): string {
  return `foyer/durable/${userId}/${name}`;
}

export function writeStoredValue(
  storage: Storage,
  key: string,
  value: unknown,
): Promise<void> {
  return storage.setItem(
    key,
    JSON.stringify({formatVersion: STORAGE_FORMAT_VERSION, value}),
  );
}

/** Resolves null for a missing, unreadable or corrupt value, so that the app still launches. */
export async function readStoredValue<T>(
  storage: Storage,
  key: string,
): Promise<T | null> {
  try {
    const stored = JSON.parse((await storage.getItem(key)) ?? 'null');
    return stored?.formatVersion === STORAGE_FORMAT_VERSION
      ? stored.value
      : null;
  } catch {
    return null;
  }
}

export async function clearCache(storage: Storage): Promise<void> {
  const keys = await storage.getAllKeys();
  await Promise.all(
    keys
      .filter(key => key.startsWith(CACHE_PREFIX))
      .map(key => storage.removeItem(key)),
  );
}
