import {useEffect, useEffectEvent, type ReactElement} from 'react';
import {CameraPage} from './CameraPage';
import type {PhotoCaptureProps} from './props';
import {Shutter} from './Shutter';
import {useCameraAccess} from './useCameraAccess';

export function PhotoCapture({
  onPhoto,
  onUnavailable,
  onClose,
}: PhotoCaptureProps): ReactElement | null {
  const {device, unavailable} = useCameraAccess();
  const giveUp = useEffectEvent(onUnavailable);
  useEffect(() => {
    if (unavailable) {
      giveUp(unavailable);
    }
  }, [unavailable]);

  return device ? (
    <CameraPage title="Delivery photo" onClose={onClose}>
      <Shutter device={device} onPhoto={onPhoto} />
    </CameraPage>
  ) : null;
}
