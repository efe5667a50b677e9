import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import type { Size } from '@/domain/report/photoRules';

/** Decoded pixels, upright and with no EXIF. They stay in memory until released. */
export interface Picture extends Size {
  /** Give one side, and the other follows. */
  resized(size: Partial<Size>): Promise<Picture>;
  /** Gives the URI of a work file. */
  saveJpeg(quality: number): Promise<string>;
  release(): void;
}

async function render(source: string | ImageRef, size?: Partial<Size>): Promise<Picture> {
  const context = ImageManipulator.manipulate(source);
  try {
    const image = await (size ? context.resize(size) : context).renderAsync();
    return {
      width: image.width,
      height: image.height,
      resized: (smaller) => render(image, smaller),
      saveJpeg: async (compress) => (await image.saveAsync({ format: SaveFormat.JPEG, compress })).uri,
      release: () => image.release(),
    };
  } finally {
    context.release();
  }
}

/** Rejects what is not a picture. */
export const openPicture = (uri: string): Promise<Picture> => render(uri);
