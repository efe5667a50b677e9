import { lazy, Suspense, type ReactElement } from 'react';
import type { PickedPhoto } from '@/domain/report/photoRules';

export interface CameraCaptureProps {
  onPhoto: (photo: PickedPhoto) => void;
  onClose: () => void;
}

const Viewfinder = lazy(async () => ({ default: (await import('./Viewfinder')).Viewfinder }));

/** Opens the camera for as long as it is mounted. The camera library is loaded only then. */
export function CameraCapture(props: CameraCaptureProps): ReactElement {
  return (
    <Suspense>
      <Viewfinder {...props} />
    </Suspense>
  );
}
