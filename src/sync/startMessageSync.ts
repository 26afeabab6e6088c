import {getErrorMessage} from '@foyer/domain/refusals';
import {callOperation} from '../api/callOperation';
import {messageDequeued, messageErrorSet} from '../store/unsentMessagesSlice';
import type {AccountSyncContext, StopTask} from './context';
import {startQueueSync} from './startQueueSync';

/** Sends queued messages. The request ID makes a repeated send harmless. */
export function startMessageSync({
  store,
  backend,
}: AccountSyncContext): StopTask {
  return startQueueSync(store, {
    selectFirstItem: state =>
      state.unsentMessages.find(message => message.errorMessage === null),
    sendItem: ({eventId, guestId, role, requestId, body}) =>
      callOperation(backend, 'sendMessage', {
        eventId,
        guestId,
        role,
        requestId,
        body,
      }),
    onSent: ({requestId}) => store.dispatch(messageDequeued(requestId)),
    onRefused: ({requestId}, error) =>
      store.dispatch(
        messageErrorSet({requestId, errorMessage: getErrorMessage(error)}),
      ),
  });
}
