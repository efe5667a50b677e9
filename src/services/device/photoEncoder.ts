import { MAX_PHOTO_BYTES } from '@contract/limits';
import {
  PHOTO_LONG_SIDE_PX,
  PHOTO_QUALITIES,
  shrinkTo,
  SMALL_COPY_LONG_SIDE_PX,
} from '@/domain/report/photoRules';
import { succeeds } from '@/lib/async';
import { discardWorkFile, workFileBytes } from './photoFiles';
import { forgetOpenedPictures, openPicture, type Picture } from './picture';

export interface EncodedPhoto {
  fullUri: string;
  smallUri: string;
}

/** Takes over `image`. The size comes from the decoded picture, which is upright; a picker's may be 0 or turned. */
async function shrunk(image: Picture, longSidePx: number): Promise<Picture> {
  const size = shrinkTo(image, longSidePx);
  if (!size) return image;
  try {
    return await image.resized(size);
  } finally {
    image.release();
  }
}

/**
 * Re-encodes from pixels, even a small photo, so that no EXIF leaves the phone. Gives undefined when the
 * lowest quality is still over the limit, and rejects what is not a picture.
 */
export async function encodePhoto(uri: string): Promise<EncodedPhoto | undefined> {
  let image = await shrunk(await openPicture(uri, PHOTO_LONG_SIDE_PX), PHOTO_LONG_SIDE_PX);
  try {
    for (const quality of PHOTO_QUALITIES) {
      const fullUri = await image.saveJpeg(quality);
      if ((await workFileBytes(fullUri)) <= MAX_PHOTO_BYTES) {
        image = await shrunk(image, SMALL_COPY_LONG_SIDE_PX);
        return { fullUri, smallUri: await image.saveJpeg(quality) };
      }
      await discardWorkFile(fullUri);
    }
    return undefined;
  } finally {
    image.release();
    await succeeds(forgetOpenedPictures());
  }
}
