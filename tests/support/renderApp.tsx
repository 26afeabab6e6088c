/*
 * const app = await renderApp(backend, {user: host, route: 'Scanner', params: {eventId}});
 *
 * Query with `screen`, or with `app.view` when a test has two phones; `navigate`
 * reaches the phone launched last. Each phone is closed after its test.
 */
import {randomUUID} from 'node:crypto';
import {act, render, waitFor} from '@testing-library/react-native';
import {deleteApp} from 'firebase/app';
import {
  getReactNativePersistence,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import {connectToEmulators} from '../../dev/connectToEmulators';
import {App} from '../../src/App';
import {navigationRef} from '../../src/navigation/navigationRef';
import type {RouteName} from '../../src/navigation/routes';
import {createFakeDevice} from './fakeDevice';
import './recoverCorruptStreams';
import {startNetworkSwitch, type NetworkState} from './networkSwitch';
import type {TestBackend} from './startTestBackend';

type LaunchOptions = {
  route?: RouteName;
  params?: object;
  device?: Parameters<typeof createFakeDevice>[0];
  /** Runs before the first render, for example to replace `device.storage.setItem`. */
  prepareDevice?: (device: ReturnType<typeof createFakeDevice>) => void;
};

type RenderOptions = LaunchOptions & {user?: {email: string; password: string}};

const cleanups: (() => Promise<void>)[] = [];

afterEach(async () => {
  for (const cleanup of cleanups.splice(0)) {
    await cleanup();
  }
});

function waitForRoute(route: RouteName) {
  return waitFor(() =>
    expect(navigationRef.current?.getRootState()?.routeNames).toContain(route),
  );
}

async function navigate(route: RouteName, params?: object) {
  await waitForRoute(route);
  await act(async () => navigationRef.navigate(route as never, params));
}

export async function renderApp(
  backend: Pick<TestBackend, 'settings'>,
  options: RenderOptions = {},
) {
  const network = await startNetworkSwitch(backend.settings);
  // Auth's storage key contains the app name, so a restart must reuse it.
  const appName = randomUUID();
  const storedItems = options.device?.storedItems ?? new Map<string, string>();
  let isOnline = true;

  async function launchApp(launchOptions: RenderOptions) {
    const {user, route, params, prepareDevice} = launchOptions;
    const device = createFakeDevice({
      isOnline,
      ...options.device,
      ...launchOptions.device,
      storedItems,
    });
    prepareDevice?.(device);
    const persistence = getReactNativePersistence(device.storage);
    const client = connectToEmulators(network.settings, persistence, appName);
    if (user) {
      await signInWithEmailAndPassword(client.auth, user.email, user.password);
    }
    // Listeners update state at any time, which React would report as a missing act().
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    const view = render(<App backend={client} device={device} />);
    Object.assign(app, {device, client, view});
    await (user
      ? waitForRoute('Settings')
      : waitFor(() => expect(navigationRef.isReady()).toBe(true)));
    if (route) {
      await navigate(route, params);
    }
  }

  async function quitApp() {
    const {view, client} = app;
    Object.assign(app, {view: undefined, client: undefined});
    view?.unmount();
    network.dropConnections();
    if (client) {
      await deleteApp(client.auth.app);
    }
  }

  const app = {
    /** `device`, `client` (the app's Firebase instances) and `view` are replaced by a restart. */
    device: undefined,
    client: undefined,
    view: undefined,
    navigate,
    goBack: () => act(async () => navigationRef.goBack()),
    getRouteName: () => navigationRef.current?.getCurrentRoute()?.name,
    /** Only `offline` is reported to the app; an unresponsive server looks online. */
    async setNetwork(state: NetworkState) {
      network.setState(state);
      isOnline = state !== 'offline';
      await act(async () => app.device.setOnline(isOnline));
    },
    /** Closes every open connection without telling the app. */
    dropConnections: network.dropConnections,
    quit: quitApp,
    /** Relaunches with the same storage and network state. */
    async restart(launchOptions: LaunchOptions = {}) {
      await quitApp();
      await launchApp(launchOptions);
    },
  };

  cleanups.push(async () => {
    await quitApp();
    await network.stop();
  });
  await launchApp(options);
  return app;
}
