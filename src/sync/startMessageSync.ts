import {getErrorMessage, isTransientError} from '@foyer/domain/refusals';
import {callOperation} from '../api/callOperation';
import {getBackoffDelayMs} from '../api/requests';
import type {RootState} from '../store/createStore';
import {observeState} from '../store/observeState';
import {
  messageDequeued,
  messageErrorSet,
  type UnsentMessage,
} from '../store/unsentMessagesSlice';
import type {AccountSyncContext, StopTask} from './context';

function selectNextMessage({
  network,
  unsentMessages,
}: RootState): UnsentMessage | undefined {
  return network.isOnline
    ? unsentMessages.find(message => message.errorMessage === null)
    : undefined;
}

/** Sends queued messages one at a time, in order. The request ID makes a repeated send harmless. */
export function startMessageSync({
  store,
  backend,
}: AccountSyncContext): StopTask {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  async function sendMessage(message: UnsentMessage, failureCount: number) {
    const {eventId, guestId, role, requestId, body} = message;
    try {
      await callOperation(backend, 'sendMessage', {
        eventId,
        guestId,
        role,
        requestId,
        body,
      });
      store.dispatch(messageDequeued(requestId));
    } catch (error) {
      if (!isTransientError(error)) {
        store.dispatch(
          messageErrorSet({requestId, errorMessage: getErrorMessage(error)}),
        );
      } else if (
        !isStopped &&
        selectNextMessage(store.getState()) === message
      ) {
        clearTimeout(retryTimer);
        retryTimer = setTimeout(
          () => sendMessage(message, failureCount + 1),
          getBackoffDelayMs(failureCount + 1),
        );
      }
    }
  }

  const unsubscribe = observeState(store, selectNextMessage, message => {
    clearTimeout(retryTimer);
    if (message) {
      sendMessage(message, 0);
    }
  });

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribe();
  };
}
