import {isTransientError} from '@foyer/domain/refusals';
import {getBackoffDelayMs} from '../api/requests';
import type {AppStore, RootState} from '../store/createStore';
import {observeState} from '../store/observeState';
import type {StopTask} from './context';

type Queue<Item> = {
  selectFirstItem: (state: RootState) => Item | undefined;
  /** Must be idempotent, because a lost response causes a retry. */
  sendItem: (item: Item) => Promise<unknown>;
  /** After `onSent` or `onRefused`, `selectFirstItem` must no longer return `item`. */
  onSent: (item: Item) => void;
  onRefused: (item: Item, error: unknown) => void;
  onTransientFailure?: () => void;
};

/** Sends a queue's items in order while online, and retries a transient failure with backoff. */
export function startQueueSync<Item>(
  store: AppStore,
  queue: Queue<Item>,
): StopTask {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isSending = false;
  let isStopped = false;

  const selectNextItem = (state: RootState) =>
    state.network.isOnline ? queue.selectFirstItem(state) : undefined;

  async function sendNextItem(failureCount = 0) {
    clearTimeout(retryTimer);
    const item = selectNextItem(store.getState());
    // A second request for an item could reach the server after the next item and revert it.
    if (item === undefined || isSending) {
      return;
    }
    isSending = true;
    const failure = await queue.sendItem(item).then(
      () => null,
      (error: unknown) => ({error}),
    );
    isSending = false;
    if (isStopped) {
      return;
    }
    if (failure && isTransientError(failure.error)) {
      retryTimer = setTimeout(
        () => sendNextItem(failureCount + 1),
        getBackoffDelayMs(failureCount + 1),
      );
      queue.onTransientFailure?.();
      return;
    }
    if (failure) {
      queue.onRefused(item, failure.error);
    } else {
      queue.onSent(item);
    }
    sendNextItem();
  }

  const unsubscribe = observeState(store, selectNextItem, () => sendNextItem());
  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribe();
  };
}
