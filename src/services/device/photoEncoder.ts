import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { MAX_PHOTO_BYTES } from '@contract/limits';
import {
  PHOTO_LONG_SIDE_PX,
  PHOTO_QUALITIES,
  shrinkTo,
  SMALL_COPY_LONG_SIDE_PX,
} from '@/domain/report/photoRules';
import { discardWorkFile, workFileBytes } from './photoFiles';

export interface EncodedPhoto {
  fullUri: string;
  smallUri: string;
}

async function render(
  source: string | ImageRef,
  size?: { width?: number; height?: number },
): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    return await (size ? context.resize(size) : context).renderAsync();
  } finally {
    context.release();
  }
}

/** Takes over `image`. The size comes from the decoded picture, which is upright; a picker's may be 0 or turned. */
async function shrunk(image: ImageRef, longSidePx: number): Promise<ImageRef> {
  const size = shrinkTo(image, longSidePx);
  if (!size) return image;
  try {
    return await render(image, size);
  } finally {
    image.release();
  }
}

const saveJpeg = async (image: ImageRef, compress: number): Promise<string> =>
  (await image.saveAsync({ format: SaveFormat.JPEG, compress })).uri;

/**
 * Re-encodes from pixels, even a small photo, so that no EXIF leaves the phone. Gives undefined when the
 * lowest quality is still over the limit, and rejects what is not a picture.
 */
export async function encodePhoto(uri: string): Promise<EncodedPhoto | undefined> {
  let image = await shrunk(await render(uri), PHOTO_LONG_SIDE_PX);
  try {
    for (const quality of PHOTO_QUALITIES) {
      const fullUri = await saveJpeg(image, quality);
      if ((await workFileBytes(fullUri)) <= MAX_PHOTO_BYTES) {
        image = await shrunk(image, SMALL_COPY_LONG_SIDE_PX);
        return { fullUri, smallUri: await saveJpeg(image, quality) };
      }
      await discardWorkFile(fullUri);
    }
    return undefined;
  } finally {
    image.release();
  }
}
