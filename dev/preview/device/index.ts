import type {Device} from '../../../src/device';
import {camera} from './camera';
import {files, pickers, sharing} from './files';
import * as system from './system';
import {views} from './views';

/** Browser stand-ins for the native adapters. */
export const browserDevice: Device = {
  ...system,
  camera,
  files,
  pickers,
  sharing,
  views,
  clipboard: {
    getText: () => navigator.clipboard.readText(),
    setText: text => navigator.clipboard.writeText(text),
  },
  // A desktop browser has no haptics, display timeout or launch screen.
  haptics: {trigger: () => undefined},
  keepAwake: {activate: () => () => undefined},
  hideLaunchScreen: async () => undefined,
  getDeviceName: () => 'Browser',
};
