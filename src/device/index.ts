import type {Camera} from './camera';
import type {Files, Pickers, Sharing} from './files';
import type {Notifications} from './notifications';
import type {
  Clipboard,
  Haptics,
  KeepAwake,
  Lifecycle,
  Links,
  Network,
  Storage,
} from './system';
import type {Views} from './views';

export type * from './camera';
export type * from './files';
export type * from './notifications';
export type * from './system';
export type * from './views';

/** Everything that needs native code. An entry point passes it to `App`. */
export interface Device {
  camera: Camera;
  clipboard: Clipboard;
  files: Files;
  haptics: Haptics;
  keepAwake: KeepAwake;
  lifecycle: Lifecycle;
  links: Links;
  network: Network;
  notifications: Notifications;
  pickers: Pickers;
  sharing: Sharing;
  storage: Storage;
  views: Views;
  /** The model, such as "Pixel 8" or "iPhone"; it is not unique. */
  getDeviceName(): string;
  hideLaunchScreen(): Promise<void>;
}
