import {slicesRestored, type RootState} from '../store/createStore';
import {observeState} from '../store/observeState';
import {sliceWriteSettled} from '../store/storageSlice';
import {
  combineTasks,
  type AccountSyncContext,
  type StopTask,
  type SyncContext,
} from './context';
import {
  buildCacheKey,
  buildDurableKey,
  readStoredValue,
  SESSION_KEY,
  writeStoredValue,
} from './storage';

/** Slices that are small enough to be stored whole on every change. */
const PERSISTED_SLICES = [
  {name: 'clock', buildKey: buildCacheKey},
  {name: 'events', buildKey: buildCacheKey},
  {name: 'seatingQueue', buildKey: buildDurableKey},
  {name: 'tickets', buildKey: buildCacheKey},
  {name: 'unsentMessages', buildKey: buildDurableKey},
] as const;

export async function restoreSlices({
  store,
  device,
  userId,
}: AccountSyncContext): Promise<void> {
  const entries = await Promise.all(
    PERSISTED_SLICES.map(async ({name, buildKey}) => [
      name,
      await readStoredValue(device.storage, buildKey(userId, name)),
    ]),
  );
  store.dispatch(
    slicesRestored(
      Object.fromEntries(entries.filter(([, value]) => value !== null)),
    ),
  );
}

function persistSlice(
  {store, device}: SyncContext,
  name: keyof RootState,
  key: string,
): StopTask {
  const reportWrite = (hasFailed: boolean) =>
    store.dispatch(sliceWriteSettled({name, hasFailed}));
  return observeState(
    store,
    state => state[name],
    value => {
      // With full storage the app keeps working from memory, and the next change writes again.
      writeStoredValue(device.storage, key, value).then(
        () => reportWrite(false),
        () => reportWrite(true),
      );
    },
  );
}

export function startPersistence(context: AccountSyncContext): StopTask {
  return combineTasks([
    persistSlice(context, 'session', SESSION_KEY),
    ...PERSISTED_SLICES.map(({name, buildKey}) =>
      persistSlice(context, name, buildKey(context.userId, name)),
    ),
  ]);
}
