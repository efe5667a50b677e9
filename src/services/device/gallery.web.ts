import type { PickedPhoto } from '@/domain/report/photoRules';

function measure(file: File): Promise<PickedPhoto> {
  const uri = URL.createObjectURL(file);
  const image = new Image();
  return new Promise((resolve) => {
    image.onload = image.onerror = () =>
      resolve({
        uri,
        fileName: file.name,
        fileSize: file.size,
        width: image.naturalWidth,
        height: image.naturalHeight,
      });
    image.src = uri;
  });
}

/** expo-image-picker's web build fails the whole pick when one file is not a picture. */
export function chooseFiles(attributes: { multiple?: boolean; capture?: string }): Promise<PickedPhoto[]> {
  const input = Object.assign(
    document.createElement('input'),
    { type: 'file', accept: 'image/*', hidden: true },
    attributes,
  );
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(Promise.all([...(input.files ?? [])].map(measure)));
    };
    input.click();
  });
}

export const pickFromGallery = (): Promise<PickedPhoto[]> => chooseFiles({ multiple: true });

export const pickedBeforeKill = async (): Promise<PickedPhoto[]> => [];
