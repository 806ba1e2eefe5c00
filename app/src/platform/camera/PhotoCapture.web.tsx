import {useEffect, useEffectEvent, useRef, type ReactElement} from 'react';
import type {PhotoCaptureProps} from './props';

async function isCameraBlocked(): Promise<boolean> {
  // Over plain HTTP a browser says "denied" without having asked anyone.
  if (!window.isSecureContext) {
    return false;
  }
  return navigator.permissions.query({name: 'camera'}).then(
    ({state}) => state === 'denied',
    // Not every browser knows this permission.
    () => false,
  );
}

/** Opens the file chooser, which in a phone's browser is the camera. */
export function PhotoCapture({
  onPhoto,
  onUnavailable,
  onClose,
}: PhotoCaptureProps): ReactElement {
  const chooser = useRef<HTMLInputElement>(null);
  const close = useEffectEvent(onClose);
  const giveUp = useEffectEvent(onUnavailable);

  useEffect(() => {
    // React has no `onCancel` for inputs.
    chooser.current!.oncancel = () => close();
    isCameraBlocked()
      .then(blocked =>
        blocked ? giveUp('denied') : chooser.current?.showPicker(),
      )
      // A browser opens the chooser only soon after a tap.
      .catch(() => close());
  }, []);

  return (
    <input
      hidden
      ref={chooser}
      type="file"
      accept="image/*"
      capture="environment"
      onChange={({target}) => {
        const file = target.files?.[0];
        return file ? onPhoto(file) : onClose();
      }}
    />
  );
}
