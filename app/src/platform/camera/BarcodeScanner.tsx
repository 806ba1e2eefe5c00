import {useState, type ReactElement} from 'react';
import {Linking} from 'react-native';
import {Button} from '../../components/ui/Button';
import {Loading} from '../../components/ui/Loading';
import {CameraPage} from './CameraPage';
import {CodeEntry} from './CodeEntry';
import {CodeReader} from './CodeReader';
import type {BarcodeScannerProps} from './props';
import {useCameraAccess} from './useCameraAccess';

const MESSAGES = {
  denied: 'The app may not use the camera. Type the code, or allow the camera.',
  no_camera: 'This device has no camera. Type the code instead.',
  typing: 'Type the number under the bars.',
};

export function BarcodeScanner(props: BarcodeScannerProps): ReactElement {
  // One page for every state: iOS drops a modal that opens as another closes.
  return (
    <CameraPage title="Scan a barcode" onClose={props.onClose}>
      <CameraOrKeyboard {...props} />
    </CameraPage>
  );
}

function CameraOrKeyboard(props: BarcodeScannerProps): ReactElement {
  const {device, unavailable} = useCameraAccess();
  const [typing, setTyping] = useState(false);

  if (unavailable || typing) {
    return (
      <CodeEntry {...props} message={MESSAGES[unavailable ?? 'typing']}>
        {unavailable === 'denied' && (
          <Button
            look="soft"
            label="Open phone settings"
            onPress={() => Linking.openSettings()}
          />
        )}
        {device && (
          <Button
            look="soft"
            label="Use the camera"
            onPress={() => setTyping(false)}
          />
        )}
      </CodeEntry>
    );
  }
  return device ? (
    <CodeReader
      device={device}
      onCode={props.onCode}
      onType={() => setTyping(true)}
    />
  ) : (
    <Loading label="Opening the camera" />
  );
}
