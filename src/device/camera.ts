import type {ComponentType} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

/**
 * `denied` can be requested again; `blocked` can be changed only in the system
 * settings; `noCamera` means that the device has no back camera.
 */
export type CameraPermission =
  'notAsked' | 'granted' | 'denied' | 'blocked' | 'noCamera';

export interface ScannerViewProps {
  /** The camera runs, and `onCode` is called, only while this is true. */
  isActive: boolean;
  isTorchOn: boolean;
  /** Called for every frame that holds a QR code, so one code repeats. */
  onCode: (code: string) => void;
  onError?: (error: Error) => void;
  style?: StyleProp<ViewStyle>;
}

export interface Camera {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  /** Render it only while the permission is `granted`. */
  ScannerView: ComponentType<ScannerViewProps>;
}
