import {setConnectionEnabled} from '../api/connection';
import {networkChanged} from '../store/networkSlice';
import {combineTasks, type StopTask, type SyncContext} from './context';
import {startSessionSync} from './startSessionSync';

function startNetworkSync({store, backend, device}: SyncContext): StopTask {
  return device.network.subscribe(isOnline => {
    if (isOnline !== store.getState().network.isOnline) {
      setConnectionEnabled(backend, isOnline);
      store.dispatch(networkChanged(isOnline));
    }
  });
}

/** Starts every background task of the app. */
export function startSync(context: SyncContext): StopTask {
  return combineTasks([startNetworkSync(context), startSessionSync(context)]);
}
