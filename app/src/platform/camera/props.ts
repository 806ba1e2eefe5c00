import type {PhotoSource} from '../../types/photos';

export type CameraUnavailable = 'denied' | 'no_camera';

/** The scanner covers the screen, toasts included, until it is unmounted. */
export interface BarcodeScannerProps {
  onCode: (code: string) => void;
  onClose: () => void;
}

/** The camera covers the screen. Unmount it when any of these is called. */
export interface PhotoCaptureProps {
  onPhoto: (source: PhotoSource) => void;
  onUnavailable: (reason: CameraUnavailable) => void;
  onClose: () => void;
}
