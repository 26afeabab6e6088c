import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObject,
  type ScannedObjectType,
} from 'react-native-vision-camera';
import useLatestCallback from 'use-latest-callback';

// A new array on each render would rebuild the camera session.
const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

/** iOS's decoder, AVFoundation. ML Kit is not linked; see react-native.config.js. */
export function useQrCodeOutput(
  onCodes: (codes: (string | undefined)[]) => void,
): CameraOutput {
  // The library replaces a changed callback without synchronizing with its decoding queue.
  const onObjectsScanned = useLatestCallback((objects: ScannedObject[]) =>
    onCodes(objects.filter(isScannedCode).map(code => code.value)),
  );
  return useObjectOutput({types: OBJECT_TYPES, onObjectsScanned});
}
