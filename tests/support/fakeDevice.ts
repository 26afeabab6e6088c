import type {
  CameraPermission,
  Device,
  HapticFeedback,
  LocalNotification,
  NotificationData,
  NotificationPermission,
} from '../../src/device';
import {createFakeFiles} from './fakeDeviceFiles';
import {createFakeViews, type FakeViewState} from './fakeDeviceViews';

const MAX_STORED_VALUE_BYTES = 2_000_000;

const DEFAULT_STATE = {
  isOnline: true,
  initialUrl: null as string | null,
  deviceName: 'Test phone',
  clipboardText: '',
  cameraPermission: 'granted' as CameraPermission,
  /** The result of the next camera permission request. */
  cameraPermissionAnswer: 'granted' as CameraPermission,
  notificationPermission: 'granted' as NotificationPermission,
  notificationPermissionAnswer: 'granted' as NotificationPermission,
};

type FakeDeviceOptions = Partial<typeof DEFAULT_STATE> & {
  /** Pass another fake's `storedItems` to simulate a restart. */
  storedItems?: Map<string, string>;
};

function createEmitter<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit: (value: Value) => listeners.forEach(listener => listener(value)),
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

/**
 * A `Device` with test controls and records. Wrap a control that reaches a
 * mounted component, such as `scanCode`, in `act`.
 */
export function createFakeDevice({
  storedItems = new Map(),
  ...overrides
}: FakeDeviceOptions = {}) {
  const state = {
    ...DEFAULT_STATE,
    ...overrides,
    openSettingsCount: 0,
    isKeptAwake: false,
    isLaunchScreenVisible: true,
  };
  const viewState: FakeViewState = {
    scanner: null,
    documentView: null,
    dateTimeResults: [],
  };
  const openedUrls: string[] = [];
  const mapQueries: string[] = [];
  const hapticFeedbacks: HapticFeedback[] = [];
  const displayedNotifications: LocalNotification[] = [];
  const networkChanges = createEmitter<boolean>();
  const foregroundChanges = createEmitter<boolean>();
  const incomingLinks = createEmitter<string>();
  const notificationPresses = createEmitter<NotificationData>();
  const {ScannerView, ...views} = createFakeViews(viewState);
  const fakeFiles = createFakeFiles();

  const device: Device = {
    ...fakeFiles.adapters,
    camera: {
      ScannerView,
      getPermission: async () => state.cameraPermission,
      async requestPermission() {
        if (['notAsked', 'denied'].includes(state.cameraPermission)) {
          state.cameraPermission = state.cameraPermissionAnswer;
        }
        return state.cameraPermission;
      },
    },
    clipboard: {
      getText: async () => state.clipboardText,
      setText(text) {
        state.clipboardText = text;
      },
    },
    haptics: {trigger: feedback => hapticFeedbacks.push(feedback)},
    keepAwake: {
      activate() {
        state.isKeptAwake = true;
        return () => {
          state.isKeptAwake = false;
        };
      },
    },
    lifecycle: {subscribe: foregroundChanges.subscribe},
    links: {
      getInitialUrl: async () => state.initialUrl,
      subscribe: incomingLinks.subscribe,
      async openUrl(url) {
        openedUrls.push(url);
      },
      async openSettings() {
        state.openSettingsCount += 1;
      },
      async openMaps(query) {
        mapQueries.push(query);
      },
    },
    network: {
      subscribe(listener) {
        listener(state.isOnline);
        return networkChanges.subscribe(listener);
      },
    },
    notifications: {
      getPermission: async () => state.notificationPermission,
      async requestPermission() {
        if (state.notificationPermission === 'notAsked') {
          state.notificationPermission = state.notificationPermissionAnswer;
        }
        return state.notificationPermission;
      },
      async display(notification) {
        displayedNotifications.push(notification);
      },
      subscribeToPress: notificationPresses.subscribe,
    },
    storage: {
      getItem: async key => storedItems.get(key) ?? null,
      async setItem(key, value) {
        if (Buffer.byteLength(value) > MAX_STORED_VALUE_BYTES) {
          throw new Error(`The value of "${key}" exceeds Android's 2 MB limit`);
        }
        storedItems.set(key, value);
      },
      async removeItem(key) {
        storedItems.delete(key);
      },
      getAllKeys: async () => [...storedItems.keys()],
    },
    views: {
      ...views,
      canWebViewDisplay: mimeType => mimeType.startsWith('image/'),
    },
    getDeviceName: () => state.deviceName,
    async hideLaunchScreen() {
      state.isLaunchScreenVisible = false;
    },
  };

  return {
    ...device,
    ...fakeFiles.controls,
    /** Mutable: assign a permission or the clipboard text directly. */
    state,
    viewState,
    storedItems,
    openedUrls,
    mapQueries,
    hapticFeedbacks,
    displayedNotifications,
    /** Delivers one camera frame; an inactive scanner receives none. */
    scanCode(code: string) {
      if (!viewState.scanner) {
        throw new Error(`scanCode("${code}") needs a mounted ScannerView`);
      }
      if (viewState.scanner.isActive) {
        viewState.scanner.onCode(code);
      }
    },
    /** Changes the reported state only; it blocks no request. */
    setOnline(isOnline: boolean) {
      state.isOnline = isOnline;
      networkChanges.emit(isOnline);
    },
    queueDateTime: (value: number | null) =>
      viewState.dateTimeResults.push(value),
    setForeground: foregroundChanges.emit,
    receiveLink: incomingLinks.emit,
    pressNotification: notificationPresses.emit,
  };
}
