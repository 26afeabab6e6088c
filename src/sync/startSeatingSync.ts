import {getErrorMessage} from '@foyer/domain/refusals';
import {callOperation} from '../api/callOperation';
import {seatingEditRefused, seatingEditSaved} from '../store/seatingQueueSlice';
import {
  savedSeatingEditsCleared,
  seatingRetryScheduled,
} from '../store/seatingSyncSlice';
import {combineTasks, type AccountSyncContext, type StopTask} from './context';
import {startQueueSync} from './startQueueSync';

/** How long a saved edit stays applied locally if the listener never shows its result. */
const LISTENER_TIMEOUT_MS = 15_000;

/** Saves queued seating edits from any screen, including those of an earlier launch. */
export function startSeatingSync({
  store,
  backend,
}: AccountSyncContext): StopTask {
  let listenerTimer: ReturnType<typeof setTimeout> | undefined;
  return combineTasks([
    startQueueSync(store, {
      selectFirstItem: state => state.seatingQueue[0],
      sendItem: ({eventId, edit}) =>
        callOperation(backend, edit.name, {eventId, ...edit.input}),
      onSent(queuedEdit) {
        store.dispatch(seatingEditSaved(queuedEdit));
        clearTimeout(listenerTimer);
        listenerTimer = setTimeout(
          () => store.dispatch(savedSeatingEditsCleared()),
          LISTENER_TIMEOUT_MS,
        );
      },
      onRefused: (queuedEdit, error) =>
        store.dispatch(
          seatingEditRefused({
            ...queuedEdit,
            errorMessage: getErrorMessage(error),
          }),
        ),
      onTransientFailure: () => store.dispatch(seatingRetryScheduled()),
    }),
    () => clearTimeout(listenerTimer),
  ]);
}
