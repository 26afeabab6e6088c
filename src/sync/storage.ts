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

const lastWritesByStorage = new WeakMap<Storage, Map<string, Promise<void>>>();

/** AsyncStorage does not order concurrent writes, so each waits for the previous one to `key`. */
async function writeInOrder(
  storage: Storage,
  key: string,
  write: () => Promise<void>,
): Promise<void> {
  const lastWrites =
    lastWritesByStorage.get(storage) ?? new Map<string, Promise<void>>();
  lastWritesByStorage.set(storage, lastWrites);
  const result = lastWrites.get(key)?.then(write, write) ?? write();
  lastWrites.set(key, result);
  try {
    await result;
  } finally {
    if (lastWrites.get(key) === result) {
      lastWrites.delete(key);
    }
  }
}

export function writeStoredValue(
  storage: Storage,
  key: string,
  value: unknown,
): Promise<void> {
  return writeInOrder(storage, key, () =>
    storage.setItem(
      key,
      JSON.stringify({formatVersion: STORAGE_FORMAT_VERSION, value}),
    ),
  );
}

export function removeStoredValue(
  storage: Storage,
  key: string,
): Promise<void> {
  return writeInOrder(storage, key, () => storage.removeItem(key));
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

/** Includes keys whose first write is still in progress. */
export async function listStoredKeys(
  storage: Storage,
  prefix: string,
): Promise<string[]> {
  const pendingKeys = [...(lastWritesByStorage.get(storage)?.keys() ?? [])];
  const keys = new Set([...pendingKeys, ...(await storage.getAllKeys())]);
  return [...keys].filter(key => key.startsWith(prefix));
}

async function removeStoredValues(
  storage: Storage,
  prefix: string,
): Promise<void> {
  const keys = await listStoredKeys(storage, prefix);
  await Promise.all(keys.map(key => removeStoredValue(storage, key)));
}

export function clearCache(storage: Storage): Promise<void> {
  return removeStoredValues(storage, CACHE_PREFIX);
}

/** For a deleted account, whose unsent check-ins, messages and seating edits can never be sent. */
export function clearDurableValues(
  storage: Storage,
  userId: string,
): Promise<void> {
  return removeStoredValues(storage, buildDurableKey(userId, ''));
}
