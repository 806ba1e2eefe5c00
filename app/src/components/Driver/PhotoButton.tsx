import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import {useState, type ReactElement} from 'react';
import {attachPhoto} from '../../features/delivery/photos';
import {PhotoCapture} from '../../platform/camera/PhotoCapture';
import type {CameraUnavailable} from '../../platform/camera/props';
import {useDispatcher} from '../../store/hooks';
import type {PhotoSource} from '../../types/photos';
import {useOrderFields} from '../OrderDetail/useOrderFields';
import {Button} from '../ui/Button';
import {Problem} from '../ui/Problem';

type Step = 'idle' | 'aiming' | 'keeping' | 'not_kept' | CameraUnavailable;

const WHY_DISABLED: Partial<Record<Step, string>> = {
  denied: 'The app may not use the camera',
  no_camera: 'This device has no camera',
};

/** Stays pressable when the camera is denied, for when the user has allowed it since. */
export function PhotoButton({
  orderId,
  label,
}: {
  orderId: string;
  label: string;
}): ReactElement {
  const dispatch = useDispatcher();
  const order = useOrderFields(orderId, 'id', 'number');
  const [step, setStep] = useState<Step>('idle');
  const whyDisabled = WHY_DISABLED[step];

  async function keep(source: PhotoSource): Promise<void> {
    setStep('keeping');
    setStep((await dispatch(attachPhoto(order, source))) ? 'idle' : 'not_kept');
  }

  return (
    <>
      <Button
        small={!whyDisabled}
        look={whyDisabled ? 'plain' : 'raised'}
        icon={whyDisabled ? CameraOff : Camera}
        label={whyDisabled ? 'Photo disabled' : label}
        note={whyDisabled}
        busy={step === 'keeping'}
        onPress={() => setStep('aiming')}
      />
      {step === 'not_kept' && (
        <Problem message="The photo could not be saved. Take it again, or free some space." />
      )}
      {step === 'aiming' && (
        <PhotoCapture
          onPhoto={keep}
          onUnavailable={setStep}
          onClose={() => setStep('idle')}
        />
      )}
    </>
  );
}
