import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import {useState, type ReactElement} from 'react';
import {BarcodeScanner} from '../../platform/camera/BarcodeScanner';
import {Button} from '../ui/Button';

export function ScanButton({
  onCode,
}: {
  onCode(code: string): void;
}): ReactElement {
  const [scanning, setScanning] = useState(false);
  return (
    <>
      <Button
        look="brand"
        label="Scan"
        icon={ScanBarcode}
        onPress={() => setScanning(true)}
      />
      {scanning && (
        <BarcodeScanner
          onCode={code => {
            setScanning(false);
            onCode(code);
          }}
          onClose={() => setScanning(false)}
        />
      )}
    </>
  );
}
