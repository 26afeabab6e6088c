import BootSplash from 'react-native-bootsplash';
import type {Device} from '..';
import {camera} from './camera';
import {DateTimePicker} from './DateTimePicker';
import {canWebViewDisplay, PdfView, WebView} from './documentViews';
import {files} from './files';
import {notifications} from './notifications';
import {pickers} from './pickers';
import {sharing} from './sharing';
import * as system from './system';

export const nativeDevice: Device = {
  ...system,
  camera,
  files,
  notifications,
  pickers,
  sharing,
  views: {DateTimePicker, PdfView, WebView, canWebViewDisplay},
  hideLaunchScreen: () => BootSplash.hide({fade: true}),
};
