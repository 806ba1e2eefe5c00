import {useEffect, useState} from 'react';
import {
  getDefaultCameraDevice,
  useCameraPermission,
  type CameraDevice,
} from 'react-native-vision-camera';
import type {CameraUnavailable} from './props';

/** Neither is set while the camera loads or the system's question is showing. */
interface CameraAccess {
  device?: CameraDevice;
  unavailable?: CameraUnavailable;
}

/** Finds the back camera and, if there is one, asks for it once. */
export function useCameraAccess(): CameraAccess {
  // Not `useCameraDevice`, which cannot tell "loading" from "none".
  const [device, setDevice] = useState<CameraDevice | null>();
  useEffect(() => {
    getDefaultCameraDevice('back').then(
      found => setDevice(found ?? null),
      () => setDevice(null),
    );
  }, []);

  // After one refusal Android still allows asking, so the answer is noted here.
  const [answered, setAnswered] = useState(false);
  const {hasPermission, canRequestPermission, requestPermission} =
    useCameraPermission();
  const asking = Boolean(device) && canRequestPermission && !answered;
  useEffect(() => {
    if (asking) {
      const note = (): void => setAnswered(true);
      requestPermission().then(note, note);
    }
  }, [asking, requestPermission]);

  if (device === null) {
    return {unavailable: 'no_camera'};
  }
  if (device === undefined || asking) {
    return {};
  }
  return hasPermission ? {device} : {unavailable: 'denied'};
}
