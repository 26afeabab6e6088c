import {
  buildDurableKey,
  clearCache,
  clearDurableValues,
  readStoredValue,
  SESSION_KEY,
  writeStoredValue,
} from './storage';

/** Its first write finishes after any write that starts in the same task. */
function createStorageWithSlowFirstWrite() {
  const items = new Map();
  let writeCount = 0;
  return {
    getItem: async key => items.get(key) ?? null,
    getAllKeys: async () => [...items.keys()],
    removeItem: async key => items.delete(key),
    async setItem(key, value) {
      if (writeCount++ === 0) {
        await new Promise(resolve => setTimeout(resolve, 0));
      }
      items.set(key, value);
    },
  };
}

it('keeps the later of two concurrent writes to a key', async () => {
  const storage = createStorageWithSlowFirstWrite();

  await Promise.all([
    writeStoredValue(storage, SESSION_KEY, 'first'),
    writeStoredValue(storage, SESSION_KEY, 'second'),
  ]);

  expect(await readStoredValue(storage, SESSION_KEY)).toBe('second');
});

it('clears a value whose write is still in progress', async () => {
  const storage = createStorageWithSlowFirstWrite();

  await Promise.all([
    writeStoredValue(storage, SESSION_KEY, 'account'),
    clearCache(storage),
  ]);

  expect(await storage.getAllKeys()).toEqual([]);
});

it('writes a key again after a failed write', async () => {
  const storage = createStorageWithSlowFirstWrite();
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));

  await Promise.allSettled([
    writeStoredValue(storage, SESSION_KEY, 'first'),
    writeStoredValue(storage, SESSION_KEY, 'second'),
  ]);

  expect(await readStoredValue(storage, SESSION_KEY)).toBe('second');
});

it("clears one account's durable values and keeps another's", async () => {
  const storage = createStorageWithSlowFirstWrite();
  await writeStoredValue(storage, buildDurableKey('ana', 'queue'), []);
  await writeStoredValue(storage, buildDurableKey('anabel', 'queue'), []);

  await clearDurableValues(storage, 'ana');

  expect(await storage.getAllKeys()).toEqual(['foyer/durable/anabel/queue']);
});
