import {entriesQueued} from '../store/checkInQueueSlice';
import {rostersRestored} from '../store/rostersSlice';
import {readQueue} from './checkInQueue';
import {combineTasks, type AccountSyncContext, type StopTask} from './context';
import {startRosterPersistence} from './rosterPersistence';
import {createRosterStorage} from './rosterStorage';
import {startCheckInSync} from './startCheckInSync';
import {startClockSync} from './startClockSync';
import {startRosterSync} from './startRosterSync';

/** Restores the check-in queue and the rosters, then keeps both in sync with the server. */
export function startDoorSync(context: AccountSyncContext): StopTask {
  const {store, device, userId} = context;
  const rosterStorage = createRosterStorage(device.storage, userId);
  const stopTasks = [startClockSync(context)];
  let isStopped = false;

  async function restoreAndStartTasks() {
    // Unreadable storage must not keep an online host from the door.
    const [entries, rosters] = await Promise.all([
      readQueue(context).catch(() => []),
      rosterStorage.readRosters().catch(() => ({})),
    ]);
    if (isStopped) {
      return;
    }
    // No scan is possible without a roster, so none can overwrite an entry that is not yet restored.
    store.dispatch(entriesQueued(entries));
    store.dispatch(rostersRestored(rosters));
    const persistence = startRosterPersistence(context, rosterStorage);
    stopTasks.push(
      persistence.stop,
      startRosterSync(context),
      startCheckInSync(context, persistence.flushRosters),
    );
  }

  restoreAndStartTasks();
  return () => {
    isStopped = true;
    combineTasks(stopTasks)();
  };
}
