import { Buffer } from 'node:buffer';
import { Platform } from 'react-native';
import sharp from 'sharp';
import { nativeCall, phone } from '../phone';
import { File, writeWorkFile } from './fileSystem';

export const SaveFormat = { JPEG: 'jpeg' };

/** What a cheap phone can spare for one picture. */
const MOST_BYTES = 40_000_000;
const isAndroid = Platform.OS === 'android';

/** Pixels alone, as in a Bitmap or a UIImage. It cannot be used after its release. */
export class ImageRef {
  static async of(image) {
    const pixels = await image.raw().toBuffer({ resolveWithObject: true });
    if (pixels.data.length > MOST_BYTES) throw new Error('OutOfMemoryError');
    return new ImageRef(pixels);
  }

  constructor({ data, info: { width, height, channels } }) {
    Object.assign(this, { data, width, height, channels });
    phone.imagesInMemory += 1;
  }

  pixels() {
    if (!this.data) throw new Error('Cannot use a shared object that was already released');
    return sharp(this.data, { raw: { width: this.width, height: this.height, channels: this.channels } });
  }

  saveAsync = nativeCall(async ({ format, compress = 1 }) => {
    const contents = await this.pixels()
      .flatten({ background: isAndroid && !this.isOnWhite ? 'black' : 'white' })
      .toFormat(format, { quality: Math.round(compress * 100) })
      .toBuffer();
    return { uri: writeWorkFile('ImageManipulator', contents) };
  });

  release() {
    if (this.data) phone.imagesInMemory -= 1;
    this.data = undefined;
  }
}

export const upright = (uri) => sharp(Buffer.from(new File(uri).bytesSync())).rotate();

/** The app's own module, in modules/white-ground. */
if (isAndroid)
  globalThis.expo.modules.WhiteGround = { paintBehind: nativeCall((image) => void (image.isOnWhite = true)) };

export const ImageManipulator = {
  manipulate(source) {
    if (source.isBitmap === false) throw new Error('The drawable cannot be converted to a bitmap');
    let size;
    return {
      // The real one enlarges, and stretches when given both sides.
      resize(wanted) {
        size = { ...wanted, fit: 'fill' };
        return this;
      },
      renderAsync: nativeCall(async () => {
        // A file is decoded whole, before any resizing.
        const whole = typeof source === 'string' && (await ImageRef.of(upright(source)));
        const image = (whole || source).pixels();
        if (whole) whole.release();
        if (size) image.resize(size.width && size.height ? size : { ...size, fit: 'inside' });
        return ImageRef.of(image);
      }),
      release() {},
    };
  },
};
