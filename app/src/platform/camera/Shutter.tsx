import CameraIcon from 'lucide-react-native/icons/camera';
import {useState, type ReactElement} from 'react';
import {
  CommonResolutions,
  usePhotoOutput,
  type CameraDevice,
} from 'react-native-vision-camera';
import {Button} from '../../components/ui/Button';
import {Problem} from '../../components/ui/Problem';
import {Viewfinder} from './Viewfinder';

interface Props {
  device: CameraDevice;
  onPhoto(path: string): void;
}

/** Takes one photo, into a temporary file. */
export function Shutter({device, onPhoto}: Props): ReactElement {
  const output = usePhotoOutput({
    containerFormat: 'jpeg',
    // The smallest usual size above the 1600 px that are kept.
    targetResolution: CommonResolutions.FHD_4_3,
  });
  const [state, setState] = useState<'aiming' | 'taking' | 'failed'>('aiming');

  function take(): void {
    setState('taking');
    output.capturePhotoToFile({}, {}).then(
      photo => onPhoto(photo.filePath),
      () => setState('failed'),
    );
  }

  return (
    <Viewfinder
      device={device}
      output={output}
      renderAction={running => (
        <Button
          look="brand"
          label="Take photo"
          icon={CameraIcon}
          disabled={!running}
          busy={state === 'taking'}
          onPress={take}
        />
      )}>
      {state === 'failed' && (
        <Problem message="The photo was not taken. Try again." />
      )}
    </Viewfinder>
  );
}
