import type { Picture } from './picture';

// expo-image-manipulator's web build resamples in JavaScript and encodes a full-size PNG at each step.

async function saveJpeg(bitmap: ImageBitmap, quality: number): Promise<string> {
  const { width, height } = bitmap;
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d')!;
  // A JPEG would turn clear pixels black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(bitmap, 0, 0);
  const jpeg = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve, 'image/jpeg', quality));
  if (!jpeg) throw new Error('The picture could not be encoded');
  return URL.createObjectURL(jpeg);
}

async function render(source: Blob | ImageBitmap, options?: ImageBitmapOptions): Promise<Picture> {
  const bitmap = await createImageBitmap(source, options);
  return {
    width: bitmap.width,
    height: bitmap.height,
    resized: ({ width, height }) =>
      render(bitmap, { resizeWidth: width, resizeHeight: height, resizeQuality: 'high' }),
    saveJpeg: (quality) => saveJpeg(bitmap, quality),
    release: () => bitmap.close(),
  };
}

export const openPicture = async (uri: string): Promise<Picture> => render(await (await fetch(uri)).blob());

export const forgetOpenedPictures = async (): Promise<void> => undefined;
