import {signInWithEmailAndPassword, signOut} from 'firebase/auth';
import {connectAsAccount} from '../../dev/connectAsAccount';
import type {Device, Storage} from '../../src/device';
import {selectQueueEntries} from '../../src/store/checkInQueueSlice';
import {createStore} from '../../src/store/createStore';
import {
  selectIsRosterLive,
  selectRoster,
} from '../../src/store/rosterSelectors';
import {rosterRetained} from '../../src/store/rostersSlice';
import {createCheckInCommands} from '../../src/sync/checkInCommands';
import {startSync} from '../../src/sync/startSync';
import {waitUntil, type TestUser} from '../support';
import {startNetworkSwitch, type NetworkState} from '../support/networkSwitch';
import '../support/recoverCorruptStreams';

export type HeadlessPhone = Awaited<ReturnType<typeof startHeadlessPhone>>;

/** The app's store and sync tasks with an open scanner, without React Native. */
export async function startHeadlessPhone(
  host: TestUser,
  eventId: string,
  deviceName = 'Test phone',
) {
  const network = await startNetworkSwitch(host.backend.settings);
  const backend = await connectAsAccount(network.settings, host);
  const storedItems = new Map<string, string>();
  const storage: Storage = {
    getItem: async key => storedItems.get(key) ?? null,
    async setItem(key, value) {
      storedItems.set(key, value);
    },
    async removeItem(key) {
      storedItems.delete(key);
    },
    getAllKeys: async () => [...storedItems.keys()],
  };
  let isOnline = true;
  let reportNetwork = (_isOnline: boolean) => {};
  const device = {
    storage,
    files: {deleteCachedFiles: async () => {}},
    getDeviceName: () => deviceName,
    lifecycle: {subscribe: () => () => {}},
    network: {
      subscribe(listener) {
        reportNetwork = listener;
        listener(isOnline);
        return () => {};
      },
    },
  } as Device;

  async function launch() {
    const store = createStore();
    const stopSync = startSync({store, backend, device});
    await waitUntil(() => store.getState().rosters.isRestored);
    store.dispatch(rosterRetained(eventId));
    return {
      store,
      stopSync,
      commands: createCheckInCommands(
        {store, backend, device, userId: host.userId},
        eventId,
      ),
    };
  }

  const phone = {
    ...(await launch()),
    storage,
    storedItems,
    getRoster: () => selectRoster(phone.store.getState(), eventId),
    getPendingCount: () => selectQueueEntries(phone.store.getState()).length,
    waitUntilSynced: (): Promise<boolean> =>
      waitUntil(
        () =>
          phone.getPendingCount() === 0 &&
          selectIsRosterLive(phone.store.getState(), eventId),
        60_000,
      ),
    auth: backend.auth,
    /** Changes connectivity without telling the app. */
    network,
    setNetwork(state: NetworkState) {
      network.setState(state);
      isOnline = state !== 'offline';
      reportNetwork(isOnline);
    },
    /** Discards the store. A request in progress may still commit, as when the app is killed. */
    async restart() {
      phone.stopSync();
      network.dropConnections();
      // A new process starts with Firestore's network enabled.
      reportNetwork(true);
      Object.assign(phone, await launch());
    },
    async signOut() {
      await signOut(backend.auth);
      await waitUntil(() => phone.store.getState().session.account === null);
    },
    async signIn(user: TestUser) {
      await signInWithEmailAndPassword(backend.auth, user.email, user.password);
      await waitUntil(() => phone.store.getState().rosters.isRestored);
      phone.store.dispatch(rosterRetained(eventId));
    },
    async stop() {
      phone.stopSync();
      network.dropConnections();
      await backend.close();
      await network.stop();
    },
  };
  await waitUntil(
    () =>
      phone.store.getState().rosters.savedAt[eventId] &&
      phone.store.getState().events.items,
    120_000,
  );
  return phone;
}
