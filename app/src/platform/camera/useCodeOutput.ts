import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';

/** iOS reports a UPC-A code as EAN-13. */
const types: ScannedObjectType[] = [
  'ean-13',
  'ean-8',
  'upc-e',
  'code-128',
  'code-39',
  'code-93',
  'itf-14',
  'interleaved-2-of-5',
  'data-matrix',
  'qr',
];

/** Reports the codes in each frame. iOS reads them with its own detector. */
export function useCodeOutput(
  onFrame: (codes: string[]) => void,
): CameraOutput {
  return useObjectOutput({
    types,
    onObjectsScanned: objects =>
      onFrame(objects.filter(isScannedCode).flatMap(code => code.value || [])),
  });
}
