import type {CameraOutput} from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';

const barcodeFormats: TargetBarcodeFormat[] = [
  'ean-13',
  'ean-8',
  'upc-a',
  'upc-e',
  'code-128',
  'code-39',
  'code-93',
  'itf',
  'data-matrix',
  'qr-code',
];

/** The scanner package is linked only on Android, and throws on import elsewhere. */
export function useCodeOutput(
  onFrame: (codes: string[]) => void,
): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats,
    onBarcodeScanned: codes =>
      onFrame(codes.flatMap(code => code.rawValue || [])),
    // One frame could not be read, and the next is on its way.
    onError: () => onFrame([]),
  });
}
