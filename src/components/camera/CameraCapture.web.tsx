import { useEffect, useEffectEvent } from 'react';
import type { PickedPhoto } from '@/domain/report/photoRules';
import { chooseFiles } from '@/services/device/gallery.web';
import type { CameraCaptureProps } from './CameraCapture';

/** expo-camera's web build loads a script from a CDN, so a browser uses its own camera through a file input. */
export function CameraCapture({ onPhoto, onClose }: CameraCaptureProps): null {
  const finish = useEffectEvent(([photo]: PickedPhoto[]) => {
    onClose();
    if (photo) onPhoto(photo);
  });
  useEffect(() => void chooseFiles({ capture: 'environment' }).then((photos) => finish(photos)), []);
  return null;
}
