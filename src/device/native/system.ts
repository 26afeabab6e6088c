import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import NativeClipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {AppState, Linking, Platform} from 'react-native';
import {trigger} from 'react-native-haptic-feedback';
import type {
  Clipboard,
  Haptics,
  KeepAwake,
  Lifecycle,
  Links,
  Network,
  Storage,
} from '../system';

const MAPS_URL_PREFIX =
  Platform.OS === 'ios' ? 'https://maps.apple.com/?q=' : 'geo:0,0?q=';

const HAPTIC_TYPES = {
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  error: 'notificationError',
  selection: 'selection',
} as const;

// By default NetInfo polls a Google URL to test reachability.
NetInfo.configure({reachabilityShouldRun: () => false});

/** The library excludes its database from iCloud backups. */
export const storage: Storage = createAsyncStorage('foyer');

export const network: Network = {
  subscribe: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};

export const links: Links = {
  getInitialUrl: () => Linking.getInitialURL(),
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', event =>
      listener(event.url),
    );
    return () => subscription.remove();
  },
  openUrl: url => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
  openMaps: query =>
    Linking.openURL(MAPS_URL_PREFIX + encodeURIComponent(query)),
};

export const clipboard: Clipboard = {
  getText: () => NativeClipboard.getString(),
  setText: text => NativeClipboard.setString(text),
};

export const haptics: Haptics = {
  trigger: feedback => trigger(HAPTIC_TYPES[feedback]),
};

export const keepAwake: KeepAwake = {
  activate() {
    activateKeepAwake();
    return deactivateKeepAwake;
  },
};

export const lifecycle: Lifecycle = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state => {
      // iOS is `inactive` under a permission dialog, which is still foreground.
      if (state !== 'inactive') {
        listener(state === 'active');
      }
    });
    return () => subscription.remove();
  },
};

export function getDeviceName(): string {
  if (Platform.OS === 'android') {
    return Platform.constants.Model;
  }
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}
