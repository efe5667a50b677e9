import { requireOptionalNativeModule } from 'expo';
import { Image, type ImageRef as DecodedRef } from 'expo-image';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import type { Size } from '@/domain/report/photoRules';

/** Decoded pixels, upright and with no EXIF. They stay in memory until released. */
export interface Picture extends Size {
  /** Give one side, and the other follows. */
  resized(size: Partial<Size>): Promise<Picture>;
  /** Gives the URI of a work file, in which whatever was clear is white. */
  saveJpeg(quality: number): Promise<string>;
  release(): void;
}

/** In modules/white-ground, for Android alone: iOS lays a JPEG on white by itself. */
const whiteGround = requireOptionalNativeModule<{ paintBehind(image: ImageRef): Promise<void> }>(
  'WhiteGround',
);

async function saveJpeg(image: ImageRef, compress: number): Promise<string> {
  await whiteGround?.paintBehind(image);
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress })).uri;
}

async function render(source: string | DecodedRef | ImageRef, size?: Partial<Size>): Promise<Picture> {
  const context = ImageManipulator.manipulate(source);
  try {
    const image = await (size ? context.resize(size) : context).renderAsync();
    return {
      width: image.width,
      height: image.height,
      resized: (smaller) => render(image, smaller),
      saveJpeg: (quality) => saveJpeg(image, quality),
      release: () => image.release(),
    };
  } finally {
    context.release();
  }
}

/**
 * Decodes no more than is needed for that long side: the manipulator's own loader would take 800 MB for 200
 * megapixels. Rejects what is not a picture.
 */
export async function openPicture(uri: string, longSidePx: number): Promise<Picture> {
  const decoded = await Image.loadAsync(uri, { maxWidth: longSidePx, maxHeight: longSidePx });
  try {
    // Android's manipulator refuses a decoded animation, and takes its first frame from the file.
    return await render(decoded).catch(() => render(uri));
  } finally {
    decoded.release();
  }
}

/** expo-image keeps on disk what it decodes. On iOS that is the original, with its EXIF. */
export const forgetOpenedPictures = (): Promise<unknown> => Image.clearDiskCache();
