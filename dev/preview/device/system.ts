import type {
  Lifecycle,
  Links,
  Network,
  NotificationData,
  NotificationPermission,
  Notifications,
  Storage,
} from '../../../src/device';

function subscribeToEvents(
  target: EventTarget,
  types: string[],
  listener: () => void,
) {
  const controller = new AbortController();
  for (const type of types) {
    target.addEventListener(type, listener, {signal: controller.signal});
  }
  return () => controller.abort();
}

async function openUrl(url: string) {
  window.open(url, '_blank', 'noopener');
}

export const storage: Storage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
  getAllKeys: async () => Object.keys(localStorage),
};

export const network: Network = {
  subscribe(listener) {
    const reportState = () => listener(navigator.onLine);
    reportState();
    return subscribeToEvents(window, ['online', 'offline'], reportState);
  },
};

export const lifecycle: Lifecycle = {
  subscribe: listener =>
    subscribeToEvents(document, ['visibilitychange'], () =>
      listener(!document.hidden),
    ),
};

/** `?link=<url>` launches the app with that link. */
export const links: Links = {
  getInitialUrl: async () => new URLSearchParams(location.search).get('link'),
  subscribe: () => () => undefined,
  openUrl,
  openSettings: async () =>
    console.info('On a phone, this opens the system settings.'),
  openMaps: query =>
    openUrl(
      `https://www.openstreetmap.org/search?${new URLSearchParams({query})}`,
    ),
};

const pressListeners = new Set<(data: NotificationData) => void>();

async function getPermission(): Promise<NotificationPermission> {
  const {permission} = Notification;
  return permission === 'default' ? 'notAsked' : permission;
}

export const notifications: Notifications = {
  getPermission,
  requestPermission: () => Notification.requestPermission().then(getPermission),
  async display({id, title, body, data}) {
    const notification = new Notification(title, {body, tag: id});
    notification.onclick = () =>
      pressListeners.forEach(listener => listener(data));
  },
  subscribeToPress(listener) {
    pressListeners.add(listener);
    return () => pressListeners.delete(listener);
  },
};
