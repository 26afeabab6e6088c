import {MINUTE_MS} from '@foyer/domain/time';
import {callOperation} from '../api/callOperation';
import {clockOffsetMeasured} from '../store/clockSlice';
import {observeState} from '../store/observeState';
import {combineTasks, type AccountSyncContext, type StopTask} from './context';

/** A slower round trip says too little about when the server read its clock. */
const MAX_ROUND_TRIP_MS = 10_000;

/** Measures the server clock offset at launch, on reconnect and on return from the background, where the clock can be changed. */
export function startClockSync({
  store,
  backend,
  device,
}: AccountSyncContext): StopTask {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  async function measureOffset() {
    clearTimeout(retryTimer);
    if (!store.getState().network.isOnline) {
      return;
    }
    const sentAt = Date.now();
    const response = await callOperation(backend, 'getServerTime', {}).catch(
      () => null,
    );
    const roundTripMs = Date.now() - sentAt;
    if (isStopped) {
      return;
    }
    if (response && Math.abs(roundTripMs) <= MAX_ROUND_TRIP_MS) {
      const offsetMs = Math.round(response.now - sentAt - roundTripMs / 2);
      // An offset within the measurement's own error would only make a correct clock worse.
      store.dispatch(
        clockOffsetMeasured(
          Math.abs(offsetMs) > roundTripMs / 2 + 1 ? offsetMs : 0,
        ),
      );
    } else {
      clearTimeout(retryTimer);
      retryTimer = setTimeout(measureOffset, MINUTE_MS);
    }
  }

  return combineTasks([
    observeState(store, state => state.network.isOnline, measureOffset),
    device.lifecycle.subscribe(isForeground => isForeground && measureOffset()),
    () => {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  ]);
}
