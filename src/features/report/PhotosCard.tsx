import { useEffect, useState, type ReactElement } from 'react';
import { MAX_PHOTOS } from '@contract/limits';
import { CameraCapture } from '@/components/camera/CameraCapture';
import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { hideToast, showToast } from '@/components/toasts/showToast';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { Columns } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { usePermission } from '@/hooks/usePermission';
import { readCameraPermission, requestCameraPermission } from '@/services/device/cameraPermission';
import { pickFromGallery } from '@/services/device/gallery';
import { addPhotos, makeRoomForPhotos, removePhoto } from '@/core/drafting/draftPhotos';
import { useDraft } from '@/stores/draft';

const NONE: string[] = [];

export function PhotosCard(): ReactElement {
  const { t } = useFormat();
  const names = useDraft((state) => state.draft?.photos ?? NONE);
  const isAdding = useDraft((state) => state.photosInHand > 0);
  const problems = useDraft((state) => state.photoProblems);
  const [cameraPermission, askForCamera] = usePermission(readCameraPermission, requestCameraPermission);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const removed = t('report.photos.removed');
  // Once the form is sent or discarded, there is nothing to undo.
  useEffect(() => () => hideToast(removed), [removed]);

  async function openCamera(): Promise<void> {
    if (makeRoomForPhotos() > 0) setIsCameraOpen((await askForCamera()) === 'granted');
  }
  function openGallery(): void {
    const room = makeRoomForPhotos();
    if (room > 0)
      pickFromGallery(room).then(addPhotos, () =>
        showToast(t('report.photos.galleryFailed'), undefined, 'top'),
      );
  }
  async function remove(index: number): Promise<void> {
    const undo = await removePhoto(names[index]!);
    showToast(removed, { label: t('common.undo'), onPress: undo }, 'top');
  }

  const count = (
    <Text variant="caption" color="muted">
      {t('report.photos.count', { number: names.length, max: MAX_PHOTOS })}
    </Text>
  );
  return (
    <Card title={t('report.photos.title')} aside={count}>
      {(names.length > 0 || isAdding) && (
        <PhotoGrid
          photos={names.map((name) => ({ name }))}
          isAdding={isAdding}
          onRemove={remove}
          testID="report-photo"
        />
      )}
      {/* Above the buttons: under them, the Submit bar could hide the answer to a tap. */}
      {problems.map((problem, index) => (
        <FieldError
          key={index}
          message={
            problem.reason === 'tooMany'
              ? t('report.photos.tooMany')
              : `${problem.fileName ?? t('report.photos.unnamed')}: ${t(`report.photos.${problem.reason}`)}`
          }
        />
      ))}
      <Columns>
        {cameraPermission !== 'denied' && (
          <Button
            icon="camera-outline"
            label={t('report.photos.camera')}
            onPress={openCamera}
            testID="report-camera"
          />
        )}
        <Button
          icon="images-outline"
          label={t('report.photos.gallery')}
          onPress={openGallery}
          testID="report-gallery"
        />
      </Columns>
      {cameraPermission === 'denied' && (
        <>
          <Text variant="label" color="secondary">
            {t('report.photos.cameraDenied')}
          </Text>
          <Button
            kind="link"
            label={t('report.photos.allowCamera')}
            onPress={openCamera}
            testID="allow-camera"
          />
        </>
      )}
      {isCameraOpen && (
        <CameraCapture onPhoto={(photo) => addPhotos([photo])} onClose={() => setIsCameraOpen(false)} />
      )}
    </Card>
  );
}
