import type {ReactElement} from 'react';
import {CameraPage} from './CameraPage';
import {CodeEntry} from './CodeEntry';
import type {BarcodeScannerProps} from './props';

export function BarcodeScanner(props: BarcodeScannerProps): ReactElement {
  return (
    <CameraPage title="Scan a barcode" onClose={props.onClose}>
      <CodeEntry
        {...props}
        message="Use a handheld scanner, or type the number under the bars."
      />
    </CameraPage>
  );
}
