import type {CameraOutput} from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';

// A new array on each render would rebuild the camera session.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

/** Android's decoder, ML Kit. `onCodes` receives one frame's codes; a code that is not text is `undefined`. */
export function useQrCodeOutput(
  onCodes: (codes: (string | undefined)[]) => void,
): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: barcodes =>
      onCodes(barcodes.map(barcode => barcode.rawValue)),
    // This error concerns one frame, and the next frame is decoded anyway.
    onError: () => undefined,
  });
}
