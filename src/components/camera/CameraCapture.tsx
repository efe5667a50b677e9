import { CameraView } from 'expo-camera';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { PickedPhoto } from '@/domain/report/photoRules';
import { useFormat } from '@/hooks/useFormat';
import { orElse } from '@/lib/async';
import { FullCover } from '../sheets/FullCover';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Columns } from '../ui/layout';

export interface CameraCaptureProps {
  onPhoto: (photo: PickedPhoto) => void;
  onClose: () => void;
}

/** Opens the camera for as long as it is mounted. */
export function CameraCapture({ onPhoto, onClose }: CameraCaptureProps): ReactElement {
  const { t } = useFormat();
  const camera = useRef<CameraView>(null);
  const [state, setState] = useState<'starting' | 'ready' | 'taking'>('starting');
  const [hasFailed, setHasFailed] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  async function take(): Promise<void> {
    setState('taking');
    const photo = camera.current && (await orElse(camera.current.takePictureAsync(), null));
    setState('ready');
    setHasFailed(!photo);
    if (!photo) return;
    onPhoto(photo);
    onClose();
  }

  const controls = (
    <>
      {hasFailed && <Banner tone="danger" title={t('report.photos.cameraFailed')} />}
      <Columns>
        <Button
          icon={isTorchOn ? 'flash-off-outline' : 'flash-outline'}
          label={t(isTorchOn ? 'report.photos.torchOff' : 'report.photos.torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
        <Button
          kind="primary"
          icon="camera"
          label={t('report.photos.take')}
          isBusy={state !== 'ready'}
          onPress={take}
          testID="camera-take"
        />
      </Columns>
    </>
  );

  return (
    <FullCover title={t('report.photos.camera')} onClose={onClose} controls={controls}>
      <CameraView
        ref={camera}
        style={StyleSheet.absoluteFill}
        enableTorch={isTorchOn}
        // With rotation lock on, iOS would save a photo on its side when the phone is turned.
        responsiveOrientationWhenOrientationLocked
        onCameraReady={() => setState('ready')}
        onMountError={() => setHasFailed(true)}
      />
    </FullCover>
  );
}
